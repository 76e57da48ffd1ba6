import {type LocalDate} from '@repside/contract/time';
import {type Fact} from './facts';
import {type DateOrder, parseDates} from './parseDates';
import {type Cell, findNeighbour, getLowestConfidence, measureGap, sliceWords} from './textLayout';
import {joinAlternatives, SALUTATION} from './vocabulary';

/** `incidental` dates have a label that says nothing about validity, such as "Printed". */
export type DateRole = 'birth' | 'expiry' | 'completion' | 'issue' | 'incidental' | 'unlabelled';

export type DateFact = Fact<LocalDate> & {role: DateRole};

const EXPIRY_LABEL = joinAlternatives(
  String.raw`exp\.?|expir\w+|caducidad|laps(?:es|ed)|end date|ends|not valid after|void after`,
  String.raw`(?:valid|good|current|effect(?:ive)?|active|cleared|eligible|approved|force)(?: up)? (?:until|till?|through|thru|to)|until|^(?:through|thru)`,
  String.raw`(?:renew(?:al|s)?|be renewed|re-?check|re-?screen(?:ing)?|recertif\w+|next (?:background )?(?:check|screening|renewal))(?: is)?(?: due| required)?(?: by|(?: on or)? before)?`,
);
const INCIDENTAL_EXPIRY_LABEL = joinAlternatives(
  `(?:link|password|code|offer|invitation|commission|subscription|membership|insurance|cpr|training|medical(?: cert\\w*)?) ${EXPIRY_LABEL}`,
  '(?:under ?)?(?:18|19|21) ?until',
);
const CHECK_NOUN = '(?:report|check|screening|search|clearance|result|determination|decision|response)';
const COMPLETION_LABEL = joinAlternatives(
  'complet(?:ed|ion)|conducted|performed|cleared|screened|checked|searched|processed|finali[sz]ed|finished|run|reported|adjudicated|verified|carried out',
  `concluded|determined|results? returned|${CHECK_NOUN} date|date of (?:background )?${CHECK_NOUN}`,
);
const LABEL_ENDING = String.raw`(?: (?:date|dt|on|is|was|of|as|at|the|this|end of(?: day)?))*(?: ?\([^)]*\))?(?: ?/[^:]*)?[ :.,(-]*$`;

/** Each pattern matches the end of the text before a date. The first that matches decides. */
const ROLE_PATTERNS = ([
  ['incidental', INCIDENTAL_EXPIRY_LABEL],
  ['birth', String.raw`d\.?[o0]\.?[b8]\.?|birth ?(?:date|day)?|born|naissance|nacimiento|^\d?po[bse]`],
  // Fields 4a and 4b of a licence are its issue and expiry dates.
  ['expiry', `${EXPIRY_LABEL}|^4b`],
  ['completion', COMPLETION_LABEL],
  ['issue', '[i1l]ss|^4a|issued?|issuance|effective(?: from)?|valid from|certified|granted|awarded|given|dated|disseminated|(?:start|certificate) date'],
  ['incidental', '(?:re)?print(?:ed)?|generated|downloaded|exported|viewed|accessed|retrieved'],
  ['incidental', 'request(?:ed)?|order(?:ed)?|submitted|received|created|signed|sent|since|rev(?:ised)?'],
] as const).map(([role, source]) => ({role, pattern: new RegExp(String.raw`(?:^|[^a-z]|(?:\d|^[as])[a-d])${joinAlternatives(source)}${LABEL_ENDING}`, 'i')}));

/** "completed a background check on Jane Doe on" */
const COMPLETION_SENTENCE = /\b(completed|conducted|performed|passed|underwent|ran)\b(?:(?!\b(?:valid|expir|until|renew|end))[^;])* on (the )?$/i;
const RANGE_LABEL = /\b(valid(ity)?|effective|coverage|period|term)\b[^.]*$/i;
const RANGE_SEPARATOR = /^,? ?(-|to|through|thru|until) ?$/i;
const WEEKDAY = /\b(mon|tues?|wed(nes)?|thu(rs)?|fri|sat(ur)?|sun)(day)?,? $/i;
const MAX_LABEL_WORD_COUNT = 12;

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
  const isRecognised = (text: string): boolean => matchRole(text) !== undefined || RANGE_LABEL.test(text);
  // In a grid with labels above, the cell to the left can be a value that reads like a label, such as "Cleared".
  const isGrid = isLabel(left) && isLabel(vertical) && vertical.left > left.right && findNeighbour(cells, vertical, 'left') !== undefined;
  return (isGrid && /^(cleared|completed)$/i.test(leftText) ? [verticalText, leftText] : [leftText, verticalText]).find(isRecognised) ?? '';
}

/** Gives each date on a page the role that its label or sentence states. */
export function findDates(passages: Cell[], order: DateOrder): DateFact[] {
  const salutation = passages.find(({text}) => SALUTATION.test(text));
  return passages.flatMap((passage) => {
    const matches = parseDates(passage.text, order);
    const precedingTexts = matches.map((match, index) => {
      const text = passage.text.slice(matches[index - 1]?.endIndex ?? 0, match.startIndex).replace(WEEKDAY, '');
      const isLabelElsewhere = index === 0 && !/\p{L}{2}|^4[ab]\b/u.test(text);
      return isLabelElsewhere ? findLabelText(passages, passage, order) : text;
    });
    // The date above a letter's salutation is the day on which it was written.
    const isLetterDate = salutation !== undefined && passage.top < salutation.top && /^(date:? )?$/i.test(precedingTexts[0] ?? '');
    const defaultRole = isLetterDate ? 'incidental' : 'unlabelled';
    const startsRange = (index: number): boolean => RANGE_LABEL.test(precedingTexts[index] ?? '') && RANGE_SEPARATOR.test(precedingTexts[index + 1] ?? '');
    const getRole = (index: number): DateRole => {
      if (startsRange(index)) return 'issue';
      return startsRange(index - 1) ? 'expiry' : matchRole(precedingTexts[index] ?? '') ?? defaultRole;
    };
    return matches.flatMap(({date, startIndex, endIndex}, index) =>
      (date ? [{value: date, role: getRole(index), confidence: getLowestConfidence(sliceWords(passage, startIndex, endIndex))}] : []));
  });
}
