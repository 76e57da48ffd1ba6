import {type DocumentKind} from '@repside/contract/verification';
import {median} from 'es-toolkit';
import {STATE_NAMES} from '#server/data/stateNames';
import {findMrzDates} from './findMrzDates';
import {type Cell} from './textLayout';
import {createWordPattern} from './vocabulary';

/** `other` is a document that is recognisably neither kind, such as a membership card or a receipt. */
export type DetectedKind = DocumentKind | 'other';

const BACKGROUND_CHECK = createWordPattern(
  'background[ -]?(?:check(?:s|ed)?|screen(?:ing|ed)?|investigation|report|search|verification|clearance|record|certificate|study)',
  'criminal[ -](?:history|records?|background|search|database|offender)|(?:county|national|federal|statewide) criminal|sex offender',
  'fingerprint(?:-based)? (?:clearance|(?:records? )?check)|police (?:check|clearance)|identity history summary|working with children check',
);
/** Clinics, landlords and tax offices use these titles too, so they count only on a document without `OTHER_SCREENING`. */
const GENERIC_SCREENING = createWordPattern(
  '(?:screening|clearance|vetting) (?:report|certificate|results?|summary|letter|notice|card|determination|status|record)',
  '(?:certificate of|notice of|coach|volunteer|your) (?:screening|clearance|vetting)',
);
const OTHER_SCREENING = createWordPattern(
  'drugs?|alcohol|urine|medical(?:ly)?|physical|physician|patient|clinic|health|cardiac|concussion|tb|tuberculosis|vision|hearing',
  'tenant|rental|credit|tax|customs|academic|course|training',
);
/** Outside a title, a background check counts only in a sentence that reports it as done. */
const REPORTING_VERB = createWordPattern('completed?|conducted|performed|undergone|underwent|passed|cleared|ran|run|finished|processed|carried out|results?|returned|revealed|found|came back');
const PRESCRIBING_VERB = createWordPattern('must|should|requires?|does not (?:replace|include|constitute)|is not a|training|course');
/** As in "Background check required" or "Not a background check". */
const MERE_MENTION = createWordPattern('not (?:an?|included)|required?|requires|needed');

const GOVERNMENT_ID = createWordPattern(`(?:driver|operator|driving)'?s?'? ?licen[cs]e|permanent resident|non-?driver|(?:state|real|military|tribal|national) id`);
/** Clubs and schools use these titles too. */
const GENERIC_ID = createWordPattern('(?:identification|identity|id) ?card|(?:provisional|enhanced) licen[cs]e|(?:photo|personal) (?:id|identification|card)|passport');
const GOVERNMENT = createWordPattern(
  'state|commonwealth|republic|kingdom|province|territory|tribal|united states|usa|department of|district of|dmv|motor vehicles|uniformed services|government',
  'nationality|4[abd] ?(?:iss|exp)|hgt|eyes',
  ...Object.values(STATE_NAMES),
);
const PRIVATE_ISSUER = createWordPattern('university|college|school|academy|association|club|league|gym|fitness|coach|hospital|inc|llc');

const OTHER_TITLE = createWordPattern(
  '(?:member(?:ship)?|student|employee|staff|faculty|library|insurance|loyalty|visitor|campus|voter) (?:card|badge|pass|identification|id card)',
  '^(?:student|employee|staff) id$|cpr|first aid|receipt|invoice|order confirmation|(?:consent|authori[sz]ation|application|request|disclosure|release) form',
  '(?:check|screening|licen[cs]e|passport) (?:consent|authori[sz]ation|application|renewal notice|training|awareness|policy)|application for',
  '(?:check|screening) (?:request|order|invitation)(?: received)?$',
  'disclosure and authori[sz]ation|course|training certificate|vehicle registration|temporary (?:permit|licen[cs]e|driver)',
);
const COURSE_COMPLETION = createWordPattern('(?<!also |and )(?:passed|completed|attended) (?:the|an?|our) (?:(?!and )[\\w-]+ ){0,4}(?:course|training|workshop|exam)');

const MAX_TITLE_WORD_COUNT = 8;
const HEADER_CELL_COUNT = 3;
const HEADING_SCALE = 1.2;

function reportsBackgroundCheck({text, words}: Cell): boolean {
  if (words.length <= MAX_TITLE_WORD_COUNT) return BACKGROUND_CHECK.test(text) && !MERE_MENTION.test(text);
  return text.split(/(?<=\p{L}{3}\.) /u).some((sentence) => BACKGROUND_CHECK.test(sentence) && REPORTING_VERB.test(sentence) && !PRESCRIBING_VERB.test(sentence));
}

/** The kinds for which a page has evidence. */
export function detectKinds(passages: Cell[]): DetectedKind[] {
  const shortCells = passages.filter(({words, text}) => words.length <= MAX_TITLE_WORD_COUNT && /\p{L}{3}/u.test(text));
  const headingHeight = HEADING_SCALE * median(passages.map(({textHeight}) => textHeight));
  const headings = shortCells.filter((cell, index) => index < HEADER_CELL_COUNT || cell.textHeight >= headingHeight).map(({text}) => text);
  // "Driver license number" is a field of some other form.
  const titleText = shortCells.map(({text}) => text).filter((text) => !/(licen[cs]e|passport) ?(number|no\b|#|:)/i.test(text))
    .map((text) => text.replace(/\bnot an? .*/i, '')).join(' ');
  const hasGovernmentIssuer = passages.some(({text}) => GOVERNMENT.test(text)) && !headings.some((text) => !/^\d/.test(text) && PRIVATE_ISSUER.test(text));
  const isGenericScreening = shortCells.some(({text}) => GENERIC_SCREENING.test(text) && !MERE_MENTION.test(text))
    && !passages.some(({text}) => OTHER_SCREENING.test(text));
  // A title can span several lines.
  const hasBackgroundTitle = BACKGROUND_CHECK.test(headings.filter((text) => !MERE_MENTION.test(text)).join(' '));
  const evidence: Record<DetectedKind, boolean> = {
    background: hasBackgroundTitle || isGenericScreening || passages.some(reportsBackgroundCheck),
    id: GOVERNMENT_ID.test(titleText) || (GENERIC_ID.test(titleText) && hasGovernmentIssuer) || findMrzDates(passages).length > 1,
    other: headings.some((text) => OTHER_TITLE.test(text)) || passages.some(({text}) => COURSE_COMPLETION.test(text)),
  };
  return (['id', 'background', 'other'] as const).filter((kind) => evidence[kind]);
}

/** A background report can mention a licence, but an ID never mentions a background check. */
export function isExpectedKind(detectedKinds: DetectedKind[], kind: DocumentKind): boolean {
  return detectedKinds.includes(kind) && !detectedKinds.includes('other') && (kind === 'background' || !detectedKinds.includes('background'));
}
