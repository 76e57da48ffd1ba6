import {type Fact} from './facts';
import {parseDates} from './parseDates';
import {type Cell, getLowestConfidence} from './textLayout';
import {createWordPattern, joinAlternatives} from './vocabulary';

export interface Result {
  text: string;
  /** `unknown` is a result whose value is missing or outside the vocabulary. */
  outcome: 'passing' | 'failing' | 'unknown';
}

/** A cell with more words is prose. */
export const MAX_VALUE_WORD_COUNT = 5;

export const FINDINGS = '(?:records?|history|offen[cs]es?|convictions?|findings?|match(?:es)?|hits?|(?<=(?:ing|able|adverse|derogatory|criminal|history) )information|(?<!at no )charges?|issues?|flags?|alerts?|(?<=(?:arrest|conviction) )data|arrests?|warrants?|registrations?|entries)';
const QUALIFIERS = '(?:(?:disqualifying|criminal|reportable|adverse|derogatory|relevant|matching|pending|or|sex|offender|history|arrest|conviction|prior|outstanding|registry|registration) )*';
const FOUND = '(?:found|located|identified|reported|returned|revealed|disclosed|exists?|on file)';
const NO_FINDINGS = joinAlternatives(
  `(?:no|d(?:id|oes) not (?:reveal|find|identify|return|disclose|show|have) an?y?) ${QUALIFIERS}${FINDINGS}(?:(?:,|,? or) ${QUALIFIERS}${FINDINGS})*(?: (?:was|were))?(?: ${FOUND})?`,
  `${QUALIFIERS}${FINDINGS}(?: ${FOUND})?:? (?:none|no|0)(?: ${FOUND})?$`,
  `nothing (?:(?:was )?${FOUND}|to report)`,
);
const PASS_WORD = joinAlternatives(
  '(?:all )?clear(?:ed)?|green light|satisfactory|suitable|favou?rable|eligible|qualified|pass(?:ed)?|approved',
  '(?:meets|met) (?:all )?(?:\\w+ )?(?:criteria|requirements|standards)|(?:all )?(?:criteria|requirements|standards) met',
);
const PASS_SCOPE = '(?: (?:to|for) (?:work|volunteer|coach|serve|participate|hire|employment|service|participation|youth|sports|athletes|with|children|minors|students|unsupervised|contact|and|or|ing| )+)?';
const NEUTRAL_WORD = joinAlternatives('completed?|final|active|valid|current|closed|verified|issued|not (?:listed|found|ordered)|none(?: found)?|no restrictions');

const SPANISH_PASS = / ?\/ ?(aprobad[oa]|apt[oa]|elegible|sin antecedentes)/i;
const PASSING_PHRASE = new RegExp(`\\b${joinAlternatives(NO_FINDINGS, PASS_WORD + PASS_SCOPE)}\\b`, 'gi');
const NEUTRAL_PHRASE = new RegExp(`\\b${joinAlternatives(NEUTRAL_WORD, `background|check|screening|on|as of|you(?: are|'re)`)}\\b`, 'gi');

/** A word within the scope of "no". A number, an article or a contrast ends that scope. */
const NEGATED_WORD = '(?:(?!(?:an?|one|two|three|but|however|except|other|than|besides|only|and|was|were|is|are) )[a-z-]+ )';

/** Contains failing words without being a failure. */
export const DENIAL = new RegExp(`\\b${joinAlternatives(
  `no ${NEGATED_WORD}{0,5}${FINDINGS} (?:(?:was|were|has been|have been) )?${FOUND}`,
  NO_FINDINGS,
  'no (?:further |adverse )?(?:action|review)(?: is)?(?: required| needed)?|adverse action:? (?:none|not required|not applicable|n/a)',
  '[a-z ]+: (?:none|0)$|not a registered (?:sex )?offender|0 (?:pending|flagged|failed)',
  '(?:may|might) not be complete|information (?:that )?is (?:inaccurate or )?incomplete',
)}\\b`, 'gi');

export const PASSING_STATEMENT = createWordPattern(
  NO_FINDINGS,
  '(?:has|you have|and|who|s?he|you|successfully) (?:passed|cleared)|(?:passed|cleared) (?:an?|the|all|our|its|his|her|their|your)',
  `(?:is|(?:you|results|searches|checks) (?:are|were)|you're|was|been(?= cleared)|found|deemed|determined|rated) (?:hereby |therefore |now |to be )?(?:clear(?:ed)?|eligible|suitable|(?:approved|qualified) to (?:coach|volunteer|work|serve))`,
  `(?:came back|returned|received|(?:result|status|outcome|determination|rating)(?: of (?:the|this|that|your) (?:\\w+ )?\\w+)?(?: is| was| of|:)):? (?:as |an? )?${PASS_WORD}`,
  `(?:check|screening) (?:has been|is|was) approved|result for [^:.]+: ${PASS_WORD}$`,
  '(?:with|has|received|returned) (?:an? )?(?:clear|clean|passing|satisfactory|favou?rable) (?:results?|record|status|criminal|background)',
  'meets all (?:\\w+ )?(?:criteria|requirements|standards)',
);

/** States a failing or undecided result outright. */
export const FAILING_VERDICT = createWordPattern(
  `(?:not|cannot|never|no longer|unable to|\\w+n't)(?: (?:yet|be|been|currently|fully|successfully|considered|deemed|found|to))* (?:clear(?:ed)?|eligible|pass(?:ed)?(?! (?:on )?to)|approved|meet|met|recommended|qualified|suitable|completed?|processed)`,
  'ineligible|disqualified|(?:red|yellow|amber) light|(?:under|in|needs|further|manual|requires|pending) review',
  '(?:review|action) (?:required|needed)|needs attention|unclear',
  '(?:has been|have been|was|is hereby|is now|clearance|certificate|approval|eligibility) (?:revoked|rescinded|suspended|withdrawn|denied|cancell?ed|voided|superseded)',
  'is no longer in (?:effect|force)|is (?:now|hereby) (?:null|void|invalid)',
  'no (?:search|check)(?:e?s)? (?:was|were|has been|have been) (?:performed|run|made|conducted)|too poor|illegible|unreadable|unclassifiable',
  'criminal (?:records|history|search) (?:was|were) not|(?:sent|issued) (?:by mistake|in error)',
  '(?:is|are|remains?) (?:still |currently |now )?(?:pending|in progress|incomplete|on hold|suspended)',
  '(?:(?:may|must|can) ?not|not permitted to|(?:prohibited|barred|banned) from) (?:work|coach|volunteer)(?:ing)?',
  '(?:is|was) (?:listed|registered|found) (?:on|in|as) (?:the|an?) (?:\\w+ ){0,3}(?:registry|offender|watch ?list)',
);

/** Reports that a search found something. */
export const FINDING_STATEMENT = createWordPattern(
  `(?:an?|one|two|three|[1-9]) ${QUALIFIERS}${FINDINGS} (?:was|were|has been|have been) ${FOUND}`,
  `an? (?:arrest|conviction|charge|warrant) (?:on|dated|from) \\d+`,
  `(?:found|located|revealed|returned|identified|disclosed|shows|showed) (?:an?|one|two|three|[1-9]) ${QUALIFIERS}${FINDINGS}`,
  `(?:other than|apart from|aside from|besides|except(?: for)?) (?:an?|one|two|the) (?:\\w+ ){0,2}(?:${FINDINGS}|cases?|felony|misdemeanou?r)`,
);

/** Also occurs in the general terms that reports print. */
export const FAILING_WORD = new RegExp(`\\b${joinAlternatives(
  'consider|pending|suspended|cancell?ed|fail(?:ed)?|denied|decline[ds]|rejected|revoked|withdrawn|void(?! after| without| where)',
  'flagged|escalated|alert|adverse(?! media)|disputed|incomplete|inconclusive',
  'in progress|(?<!of \\w+ )processing(?! (?:center|unit|fee|time))|running$|not started|queued|on hold|awaiting|provisional(?:ly)?',
  'conditional(?:ly)?|preliminary|interim|with (?:conditions|restrictions|exceptions?)|except|barred|restricted$',
  'unsatisfactory|unsuitable|unfavou?rable|rescinded|invalidated|retracted|annulled|surrendered|in queue',
  'felony|misdemeanou?r|convicted|guilty|assault|battery|theft|burglary|dui|dwi|parole|probation|arresting',
  '[1-9] (?:active|open|hits?|match(?:es)?)|refused|unavailable|do not (?:hire|place|accept)',
  '^(?:offen[cs]es?|charges?|convictions?|sanctions?|violations?|open cases|hold reason)(?=: (?!no|n/a|0))',
  `(?:registered|(?:level|tier) \\w+) offender|${FINDINGS} (?:(?:was|were|has been|have been) )?${FOUND}`,
  `(?:possible|potential) (?:match|record)|records? (?:is |are )?(?:attached|enclosed)`,
  `(?:has|have|with) (?:an?|one|two|three|\\d+) ${QUALIFIERS}${FINDINGS}`,
)}\\b|^(?:record|review|hit|match|listed|referred|discrepancy|positive|[1-9] ${FINDINGS})$`, 'i');

/** Classifies the value of a result field. Every word must be in the vocabulary for it to pass. */
export function classifyValue(text: string): Result['outcome'] | 'neutral' {
  const [date] = parseDates(text, 'unknown');
  const value = text.slice(0, date?.startIndex).replace(SPANISH_PASS, '').trim();
  const remainder = value.replace(PASSING_PHRASE, ' ');
  const textAfterDate = date ? text.slice(date.endIndex) : '';
  if (FAILING_VERDICT.test(value) || FAILING_WORD.test(remainder.trim()) || FAILING_WORD.test(textAfterDate.replace(DENIAL, ''))) return 'failing';
  // A single stray character is an icon, such as a check mark.
  if (/[\p{L}\d]{2}/u.test(remainder.replace(NEUTRAL_PHRASE, ' '))) return 'unknown';
  if (remainder !== value) return 'passing';
  return /\p{L}{2}/u.test(value) ? 'neutral' : 'unknown';
}

export function createResult(cell: Cell, outcome: Result['outcome']): Fact<Result> {
  const words = cell.words.filter(({text}) => /\p{L}{2}|^\d$/u.test(text));
  return {value: {text: cell.text, outcome}, confidence: words.length > 0 ? getLowestConfidence(words) : 0};
}
