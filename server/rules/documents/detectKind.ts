import {type DocumentKind} from '@repside/contract/verification';
import {median} from 'es-toolkit';
import {STATE_NAMES} from '#server/data/stateNames';
import {type Word} from '#server/ports/FileReader';
import {findMrzDates} from './findMrzDates';
import {type Cell} from './textLayout';
import {joinAlternatives} from './vocabulary';

/** `other` is a document that is recognisably neither kind, such as a membership card or a receipt, or one that is marked as void. */
export type DetectedKind = DocumentKind | 'other';

const createPattern = (...sources: string[]): RegExp => new RegExp(`\\b${joinAlternatives(...sources)}\\b`, 'i');

const BACKGROUND_CHECK = createPattern(
  'background ?(?:checks?|screen(?:ing)?|investigation|report|search|verification|clearance|record)',
  'criminal (?:history|records?|background|search)|(?:screening|clearance|vetting) (?:report|certificate|results?|summary|letter)',
  'fingerprint clearance|police (?:check|clearance)|sex offender',
);
/** Outside a title, a background check counts only in a sentence that reports it as done. */
const REPORTING_VERB = createPattern('completed?|conducted|performed|undergone|underwent|passed|cleared|ran|run|finished|processed|carried out|results?|returned|revealed|found|came back');
const PRESCRIBING_VERB = createPattern('must|should|requires?|does not (?:replace|include|constitute)|is not a|training|course');

const GOVERNMENT_ID = createPattern(`(?:driver|operator|driving)'?s?'? ?licen[cs]e|permanent resident|non-?driver|(?:state|real|military|tribal|national) id`);
/** Clubs and schools use these titles too. */
const GENERIC_ID = createPattern('(?:identification|identity|id) ?card|(?:photo|personal) (?:id|identification)|passport');
const GOVERNMENT = createPattern(
  'state|commonwealth|republic|kingdom|united states|usa|department of|district of|dmv|motor vehicles|government|nationality|4[abd] ?(?:iss|exp)|hgt',
  ...Object.values(STATE_NAMES),
);
const PRIVATE_ISSUER = createPattern('university|college|school|academy|association|club|league|gym|fitness');

const OTHER_TITLE = createPattern(
  '(?:member(?:ship)?|student|employee|staff|faculty|library|insurance|loyalty|visitor|campus) (?:card|badge|pass|identification|id card)',
  '^(?:student|employee|staff) id$|cpr|first aid|receipt|invoice|order confirmation|(?:consent|authori[sz]ation|application|request|disclosure|release) form',
  '(?:check|screening|licen[cs]e|passport) (?:consent|authori[sz]ation|application|renewal notice|training|awareness|policy)|application for',
  'disclosure and authori[sz]ation|course|training certificate|vehicle registration|temporary (?:permit|licen[cs]e|driver)',
);
const INVALIDATION = createPattern('^(?:status:? )?(?:void(?:ed)?|revoked|cancell?ed|suspended|invalid|not valid)$');
/** Word stems with their OCR confusions, because the text under a stamp can hide some of its letters. */
const INVALIDATING_STAMP = /v[o0][il1][dbp]|rev[o0]k|v[o0]ked|cancel|suspend|(in|not)valid|expired|denied|reject|fail|pending|withdraw|draft|ineligib|not(clear|approv|eligib)/i;

const MAX_TITLE_WORD_COUNT = 8;
const HEADER_CELL_COUNT = 3;
const HEADING_SCALE = 1.2;

function reportsBackgroundCheck({text, words}: Cell): boolean {
  if (words.length <= MAX_TITLE_WORD_COUNT) return BACKGROUND_CHECK.test(text);
  return text.split(/(?<=\p{L}{3}\.) /u).some((sentence) => BACKGROUND_CHECK.test(sentence) && REPORTING_VERB.test(sentence) && !PRESCRIBING_VERB.test(sentence));
}

/** The kinds for which a page has evidence. */
export function detectKinds(passages: Cell[], stampWords: Word[]): DetectedKind[] {
  const shortCells = passages.filter(({words, text}) => words.length <= MAX_TITLE_WORD_COUNT && /\p{L}{3}/u.test(text));
  const headingHeight = HEADING_SCALE * median(passages.map(({textHeight}) => textHeight));
  const headings = shortCells.filter((cell, index) => index < HEADER_CELL_COUNT || cell.textHeight >= headingHeight).map(({text}) => text);
  // "Driver license number" is a field of some other form.
  const titleText = shortCells.map(({text}) => text).filter((text) => !/(licen[cs]e|passport) ?(number|no\b|#|:)/i.test(text)).join(' ');
  const hasGovernmentIssuer = passages.some(({text}) => GOVERNMENT.test(text)) && !headings.some((text) => !/^\d/.test(text) && PRIVATE_ISSUER.test(text));
  const isInvalidated = shortCells.some(({text}) => INVALIDATION.test(text)) || INVALIDATING_STAMP.test(stampWords.map(({text}) => text).join(''));
  const evidence: Record<DetectedKind, boolean> = {
    background: passages.some(reportsBackgroundCheck),
    id: GOVERNMENT_ID.test(titleText) || (GENERIC_ID.test(titleText) && hasGovernmentIssuer) || findMrzDates(passages).length > 1,
    other: headings.some((text) => OTHER_TITLE.test(text)) || isInvalidated,
  };
  return (['id', 'background', 'other'] as const).filter((kind) => evidence[kind]);
}

/** A background report can mention a licence, but an ID never mentions a background check. */
export function isExpectedKind(detectedKinds: DetectedKind[], kind: DocumentKind): boolean {
  return detectedKinds.includes(kind) && !detectedKinds.includes('other') && (kind === 'background' || !detectedKinds.includes('background'));
}
