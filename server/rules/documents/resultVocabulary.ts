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

export const FINDINGS = '(?:records?|history|offen[cs]es?|convictions?|findings?|match(?:es)?|hits?|(?<=(?:ing|able|adverse|derogatory|criminal|history) )information|charges?|issues?|flags?|alerts?|arrests?)';
const QUALIFIERS = '(?:(?:disqualifying|criminal|reportable|adverse|derogatory|relevant|matching|pending|or|sex|offender|history|arrest|conviction) )*';
const FOUND = '(?:found|located|identified|reported|returned|revealed|exists?|on file)';
const NO_FINDINGS = joinAlternatives(
  `(?:no|did not (?:reveal|find|identify|return|disclose) any) ${QUALIFIERS}${FINDINGS}(?: or ${QUALIFIERS}${FINDINGS})?(?: (?:was|were))?(?: ${FOUND})?`,
  `${QUALIFIERS}${FINDINGS}(?: ${FOUND})?:? (?:none|no|0)(?: ${FOUND})?$`,
  `nothing (?:(?:was )?${FOUND}|to report)`,
);
const PASS_WORD = joinAlternatives(
  '(?:all )?clear(?:ed)?|green light|satisfactory|suitable|favou?rable|eligible|pass(?:ed)?|approved',
  '(?:meets|met) (?:all )?(?:\\w+ )?(?:criteria|requirements|standards)|(?:all )?(?:criteria|requirements|standards) met',
);
const PASS_SCOPE = '(?: (?:to|for) (?:work|volunteer|coach|serve|participate|hire|employment|service|participation|youth|sports|athletes|with|children|minors|and|or|ing| )+)?';
const NEUTRAL_WORD = joinAlternatives('completed?|final|active|valid|current|closed|verified|issued|not (?:listed|found|ordered)|none(?: found)?');

const PASSING_PHRASE = new RegExp(`\\b${joinAlternatives(NO_FINDINGS, PASS_WORD + PASS_SCOPE)}\\b`, 'gi');
const NEUTRAL_PHRASE = new RegExp(`\\b${joinAlternatives(NEUTRAL_WORD, `background|check|screening|on|as of|you(?: are|'re)`)}\\b`, 'gi');

/** Contains failing words without being a failure. */
export const DENIAL = new RegExp(`\\b${joinAlternatives(
  NO_FINDINGS,
  'no (?:further |adverse )?(?:action|review)(?: is)?(?: required| needed)?|adverse action:? (?:none|not required)',
  '(?:may|might) not be complete',
)}\\b`, 'gi');

export const PASSING_STATEMENT = createWordPattern(
  NO_FINDINGS,
  '(?:has|have|and) (?:successfully )?passed|successfully passed|passed (?:a|the|all)',
  '(?:is|are|was|been|found|deemed) (?:hereby |therefore |to be )?(?:clear(?:ed)?|eligible|suitable|approved to (?:coach|volunteer|work))',
  `(?:came back|returned|received|(?:result|status|outcome|determination|rating)(?: of (?:the|this|that|your) (?:\\w+ )?\\w+)?(?: is| was| of|:)):? (?:as |an? )?${PASS_WORD}`,
  'with a clear (?:result|record|status)|meets all (?:\\w+ )?(?:criteria|requirements|standards)',
);

/** States a failing or undecided result outright. */
export const FAILING_VERDICT = createWordPattern(
  `(?:not|cannot|never|no longer|unable to|\\w+n't)(?: (?:yet|be|been|currently|fully|successfully|considered|deemed|found|to))* (?:clear(?:ed)?|eligible|pass(?:ed)?|approved|meet|met|recommended|qualified|suitable|completed?)`,
  'ineligible|disqualified|(?:red|yellow|amber) light|(?:under|in|needs|further|manual|requires|pending) review|(?:review|action) (?:required|needed)|needs attention|unclear',
  '(?:has been|have been|was|is hereby|is now) (?:revoked|rescinded|suspended|withdrawn|denied|cancell?ed|voided|superseded)|is no longer in (?:effect|force)',
  '(?:is|are|remains?) (?:still |currently |now )?(?:pending|in progress|incomplete|on hold|suspended)',
  '(?:(?:may|must|can) ?not|not permitted to|(?:prohibited|barred|banned) from) (?:work|coach|volunteer)(?:ing)?',
  '(?:is|was) (?:listed|registered|found) (?:on|in|as) (?:the|an?) (?:\\w+ ){0,3}(?:registry|offender|watch ?list)',
  `(?:an?|one|two|three|[1-9]) ${QUALIFIERS}${FINDINGS} (?:was|were|has been|have been) ${FOUND}|an? (?:arrest|conviction|charge|warrant) (?:on|dated|from) \\d+`,
);

/** Also occurs in the general terms that reports print. */
export const FAILING_WORD = new RegExp(`\\b${joinAlternatives(
  'consider|pending|suspended|cancell?ed|fail(?:ed)?|denied|declined|rejected|revoked|withdrawn|void|flagged|escalated|alert|adverse(?! media)|disputed|incomplete|inconclusive',
  'in progress|processing|on hold|awaiting|provisional(?:ly)?|conditional(?:ly)?|preliminary|interim|with (?:conditions|restrictions|exceptions?)|except|barred',
  'unsatisfactory|unsuitable|unfavou?rable|felony|misdemeanou?r|convicted|guilty',
  `(?:registered|(?:level|tier) \\w+) offender|${FINDINGS} (?:(?:was|were|has been|have been) )?${FOUND}|(?:possible|potential) (?:match|record)`,
  `(?:has|have|with|found|revealed|returned|identified|shows) (?:an?|one|two|three|\\d+) ${QUALIFIERS}${FINDINGS}`,
)}\\b|^(?:record|review|hit|match|listed|referred|discrepancy|positive|[1-9] ${FINDINGS})$`, 'i');

/** Classifies the value of a result field. Every word must be in the vocabulary for it to pass. */
export function classifyValue(text: string): Result['outcome'] | 'neutral' {
  const [date] = parseDates(text, 'unknown');
  const value = text.slice(0, date?.startIndex).trim();
  const remainder = value.replace(PASSING_PHRASE, ' ');
  if (FAILING_VERDICT.test(value) || FAILING_WORD.test(remainder.trim())) return 'failing';
  // A single stray character is an icon, such as a check mark.
  if (/[\p{L}\d]{2}/u.test(remainder.replace(NEUTRAL_PHRASE, ' '))) return 'unknown';
  if (remainder !== value) return 'passing';
  return /\p{L}{2}/u.test(value) ? 'neutral' : 'unknown';
}

export function createResult(cell: Cell, outcome: Result['outcome']): Fact<Result> {
  const words = cell.words.filter(({text}) => /\p{L}{2}|^\d$/u.test(text));
  return {value: {text: cell.text, outcome}, confidence: words.length > 0 ? getLowestConfidence(words) : 0};
}
