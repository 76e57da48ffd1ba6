import {type LocalDate} from '@repside/contract/time';
import {type DocumentKind} from '@repside/contract/verification';
import {type Fact} from './facts';
import {type DateOrder, parseDates} from './parseDates';
import {type Cell, findNeighbour, getLowestConfidence, measureGap, sliceWords} from './textLayout';
import {joinAlternatives, SALUTATION} from './vocabulary';

/** A `heading` date is the day on which a letter was written. An `incidental` one has a label that says nothing about validity, such as "Printed". */
export type DateRole = 'birth' | 'expiry' | 'completion' | 'issue' | 'heading' | 'incidental' | 'unlabelled';

export type DateFact = Fact<LocalDate> & {role: DateRole};

const EXPIRY_LABEL = joinAlternatives(
  String.raw`exp\.?|expir\w+|caducidad|laps(?:es|ed)|end date|end of validity|ends|not valid after|void after`,
  String.raw`(?:valid|good|current|effect(?:ive)?|active|cleared|eligible|approved|force|runs|lasts|covered)(?: up)? (?:until|till?|through|thru|to)|until|^(?:through|thru)`,
  String.raw`(?:valid|cleared|eligible|approved)(?: \w+){1,6} (?:through|thru)`,
  String.raw`(?:renew(?:al)?|be renewed|(?:re-?check|re-?screen(?:ing)?|recertif\w+)(?= (?:is|due|required|by|on|before|date))|next (?:background )?(?:check|screening|renewal))(?: is)?(?: due| required)?(?: by|(?: on or)? before)?`,
);
const INCIDENTAL_EXPIRY_LABEL = joinAlternatives(
  `(?:links?|password|code|offer|invitation|commission|subscription|plan|account|membership|insurance|cpr|training|medical(?: cert\\w*)?) ${EXPIRY_LABEL}`,
  '(?:under ?)?(?:18|19|21) ?until|(?:year|season|trial) ends|renews',
  '(?:on file|retain(?:ed)?|keep|kept|stored?|available|download|access(?:ible)?|dispute|appeal)(?: \\w+){0,5} (?:until|through)',
);
const CHECK_NOUN = '(?:report|check|screen(?:ing)?|search|investigation|clearance|result|determination|decision|approval|response)';
const COMPLETION_LABEL = joinAlternatives(
  'complet(?:ed|ion)|conducted|performed|cleared|screened|checked|searched|processed|finali[sz]ed|finished|run|reported|adjudicated|verified|carried out',
  `concluded|determined|results?(?: returned| as of)|${CHECK_NOUN} date|date of (?:\\w+ ){0,2}${CHECK_NOUN}`,
  `closed|fulfilled|examined|vetted|passed|compl\\.|${CHECK_NOUN}[^.]* made`,
);
const LABEL_ENDING = String.raw`(?: (?:date|dt|on|is|was|of|as|at|the|this|end of(?: day)?|(?<=of (?:the |this )?)(?:${CHECK_NOUN}|certificate|card|approval)))*(?: ?\([^)]*\))?(?: ?/[^:]*)?[ :.,?(-]*$`;

/** Each pattern matches the end of the text before a date. The first that matches decides. */
const ROLE_PATTERNS = ([
  ['incidental', INCIDENTAL_EXPIRY_LABEL],
  ['birth', String.raw`d\.?[o0]\.?[b8]\.?|birth ?(?:date|day)?|born|naissance|nacimiento|^\d?po[bse]`],
  // Fields 4a and 4b of a licence are its issue and expiry dates.
  ['expiry', `${EXPIRY_LABEL}|^4b`],
  ['completion', COMPLETION_LABEL],
  ['issue', '[i1l]ss|^4a|issued?(?: at [\\w ,]+)?|issuance|effective(?: from)?|valid from|certified|approved|granted|awarded|given|dated|disseminated|(?:start|certificate) date'],
  ['incidental', '(?:re)?print(?:ed)?|generated|downloaded|exported|viewed|accessed|retrieved'],
  ['incidental', 'request(?:ed)?|order(?:ed)?|submitted|started|received|created|signed|sent|since|rev(?:ised)?'],
] as const).map(([role, source]) => ({role, pattern: new RegExp(String.raw`(?:^|[^a-z]|(?:\d|^[as])[a-d])${joinAlternatives(source)}${LABEL_ENDING}`, 'i')}));

/** "completed a background check on Jane Doe on" */
const COMPLETION_SENTENCE = /\b(completed|conducted|performed|passed|searched|finished|concluded|underwent|ran)\b(?:(?!\b(?:valid|expir|until|renew|end))[^;])* on (the )?$/i;
const RANGE_LABEL = /\b(valid(ity)?|effective|coverage|period|term)\b[^.]*$/i;
const PLAIN_DATE_LABEL = /^date:? ?$/i;
const RANGE_SEPARATOR = /^,? ?(-|to|through|thru|until) ?$/i;
/** The last of these nouns before a date is what the date belongs to. */
const OWN_NOUN = 'certific\\w+|clearance|check|screening|report|result|letter|determination|approval|eligibility|status|search|it';
const FOREIGN_NOUN = joinAlternatives(
  'link|licen[cs]e|contract|membership|subscription|policy|insurance|password|code|coupon',
  'offer|registration|permit|account|plan|id(?= [a-z]+\\b)|passport|visa|notary|(?:safesport|cpr|first aid|concussion|training|previous|prior|earlier)(?: \\w+)?',
);
const LAST_NOUN_IS_FOREIGN = new RegExp(`\\b(?:${FOREIGN_NOUN})\\b(?!.*\\b(?:${OWN_NOUN})\\b)[^.]*$`, 'i');
const WEEKDAY = /\b(mon|tues?|wed(nes)?|thu(rs)?|fri|sat(ur)?|sun)(day)?,? $/i;
const MAX_LABEL_WORD_COUNT = 12;
const MAX_LABEL_LENGTH = 30;

export const EXPIRY_MENTION = /\b(expir\w+|exp\b|(valid|good) (until|through|thru|to)\b|renew(al)? (by|due))/i;

/** Removes the expiry labels of other things, such as a notary's "commission expires". */
export const removeIncidentalExpiries = (text: string): string => text.replace(new RegExp(INCIDENTAL_EXPIRY_LABEL, 'gi'), '');

function matchRole(precedingText: string): DateRole | undefined {
  return ROLE_PATTERNS.find(({pattern}) => pattern.test(precedingText))?.role ?? (COMPLETION_SENTENCE.test(precedingText) ? 'completion' : undefined);
}

/** For a date that starts its cell: the label to its left, or else the nearer of the labels above and below it. */
function findLabelText(cells: Cell[], cell: Cell, order: DateOrder): string {
  const hasDate = (other: Cell | undefined): boolean => other !== undefined && parseDates(other.text, order).length > 0;
  const isLabel = (other: Cell | undefined): other is Cell => other !== undefined && other.words.length <= MAX_LABEL_WORD_COUNT && !hasDate(other);
  const left = findNeighbour(cells, cell, 'left');
  const above = findNeighbour(cells, cell, 'above');
  const below = findNeighbour(cells, cell, 'below');
  const isCaptioned = below && (!above || measureGap(cell, below, 'below') < 0.7 * measureGap(cell, above, 'above'));
  const vertical = isCaptioned ? below : above;
  // A label with a date to its right belongs to that date.
  const verticalText = isLabel(vertical) && !hasDate(findNeighbour(cells, vertical, 'right')) ? vertical.text : '';
  const leftText = isLabel(left) ? left.text : '';
  // A timeline has each date at the start of its line.
  const right = left ? undefined : findNeighbour(cells, cell, 'right');
  const rightText = isLabel(right) && !findNeighbour(cells, right, 'right') && (hasDate(above) || hasDate(below)) ? right.text : '';
  const isRecognised = (text: string): boolean => matchRole(text) !== undefined || RANGE_LABEL.test(text) || (PLAIN_DATE_LABEL.test(text) && !hasDate(below));
  // In a grid with labels above, the cell to the left can be a value that reads like a label, such as "Cleared".
  const isGrid = isLabel(left) && isLabel(vertical) && vertical.left > left.right && findNeighbour(cells, vertical, 'left') !== undefined;
  return (isGrid && /^(cleared|completed|passed|closed)$/i.test(leftText) ? [verticalText, leftText] : [leftText, verticalText, rightText]).find(isRecognised) ?? '';
}

/** Gives each date on a page the role that its label or sentence states. */
export function findDates(passages: Cell[], order: DateOrder, kind: DocumentKind): DateFact[] {
  const salutation = passages.find(({text}) => SALUTATION.test(text));
  return passages.flatMap((passage) => {
    const matches = parseDates(passage.text, order);
    const precedingTexts = matches.map((match, index) => {
      const text = passage.text.slice(matches[index - 1]?.endIndex ?? 0, match.startIndex).replace(WEEKDAY, '');
      const isLabelElsewhere = index === 0 && !/\p{L}{2}|^4[ab]\b/u.test(text);
      return isLabelElsewhere ? findLabelText(passages, passage, order) : text;
    });
    const isAboveSalutation = salutation !== undefined && passage.top < salutation.top && precedingTexts[0] === '';
    const defaultRole = isAboveSalutation || PLAIN_DATE_LABEL.test(precedingTexts[0] ?? '') ? 'heading' : 'unlabelled';
    const startsRange = (index: number): boolean => RANGE_LABEL.test(precedingTexts[index] ?? '') && RANGE_SEPARATOR.test(precedingTexts[index + 1] ?? '');
    const getRole = (index: number): DateRole => {
      if (startsRange(index)) return 'issue';
      const text = precedingTexts[index] ?? '';
      const role = startsRange(index - 1) ? 'expiry' : matchRole(text) ?? defaultRole;
      const isForeign = kind === 'background' && role !== 'birth' && (role === 'expiry' || text.length < MAX_LABEL_LENGTH) && LAST_NOUN_IS_FOREIGN.test(text);
      return isForeign ? 'incidental' : role;
    };
    return matches.flatMap(({date, startIndex, endIndex}, index) =>
      (date ? [{value: date, role: getRole(index), confidence: getLowestConfidence(sliceWords(passage, startIndex, endIndex))}] : []));
  });
}
