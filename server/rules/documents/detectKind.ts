import {type DocumentKind} from '@repside/contract/verification';
import {median} from 'es-toolkit';
import {STATE_NAMES} from '#server/data/stateNames';
import {findMrzDates} from './findMrzDates';
import {type Cell} from './textLayout';
import {createWordPattern} from './vocabulary';

/** `other` is a document that is recognisably neither kind, such as a membership card or a receipt. */
export type DetectedKind = DocumentKind | 'other';

const BACKGROUND_CHECK = createWordPattern(
  'background[ -]?(?:(?:re-?)?check(?:s|ed)?|screen(?:ing|ed)?|investigation|inquiry|review|vetting|report|search|verification|clearance|record|certificat(?:e|ion)|study)',
  'criminal[ -](?:history|records?|background|search|check|database|offender|conviction)|(?:county|national|federal|statewide) criminal|sex offender',
  'fingerprint(?:-based)? (?:clearance|(?:records? )?check)|fingerprints (?:taken|submitted)|police (?:check|clearance)|identity history summary|working with children check',
);
/** OCR splits the words of a title in spaced or ornate type. */
const UNSPACED_BACKGROUND_TITLE = /background(check|screening|clearance)/i;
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
const REPORTING_VERB = createWordPattern(
  'completed?|conducted|performed|undergone|underwent|passed|clear(?:ed)?|ran|run|finished|concluded|processed|carried out|searched|reviewed',
  'issued|results?|summary|returned|revealed|disclosed|show(?:s|ed)|found|located|came back',
);
const PRESCRIBING_VERB = createWordPattern(
  'must|should|only (?:if|where|when)|requires?|needs? an?|depends on|contingent|subject to|to order|tells me|says|claims',
  'does not (?:replace|include|constitute)|is not a|training|course',
);
/** As in "Background check required" or "Not a background check". */
const MERE_MENTION = createWordPattern('not (?:an?|included)|required?|requires|needed|next (?:on|step)|(?:add|get|order|start) (?:an?|your)|(?:vehicle|business|company) background');

const GOVERNMENT_ID = createWordPattern(
  `(?:\\w{1,2}river|operator|driving)'?s?'? ?licen[cs]e|passport card|permanent resident|employment authori[sz]ation|non-?driver|(?:state|real|military|tribal|national) id`,
);
/** Clubs and schools use these titles too. */
const GENERIC_ID = createWordPattern('(?:identification(?: and privilege)?|identity|id|(?:tribal|citizenship)) ?card|(?:provisional|enhanced) licen[cs]e|(?:photo|personal|government|tribal|state) (?:id|identification|card)|passport');
const GOVERNMENT = createWordPattern(
  'state|commonwealth|rep[uú]blica?|kingdom|dominion|(?:federation|union) of|nation|tribe|province|territory|tribal|united states|usa|department of|district of|dmv|motor vehicles?|uniformed services|government',
  'nationality|4[abd] ?(?:iss|exp)|hgt|eyes',
  ...Object.values(STATE_NAMES),
);
const PRIVATE_ISSUER = createWordPattern(
  'university|college|school|academy|association|club|league|gym|fitness|coach|hospital|health|insurance|mutual|bank|credit union|inc|llc',
  'youth|sports|soccer|swimming|hockey|baseball|basketball|football|volleyball|gymnastics|wrestling',
);

const OTHER_TITLE = createWordPattern(
  '(?:member(?:ship)?|student|employee|staff|faculty|library|insurance|loyalty|visitor|campus|voter) (?:card|badge|pass|identification|id card)',
  '^(?:student|employee|staff) id$|cpr|first aid|(?<!(?:results?|report) (?:and )?)receipt|invoice|order confirmation|(?:consent|authori[sz]ation|application|request|disclosure|release) form',
  '(?:check|screening|licen[cs]e|passport) (?:consent|authori[sz]ation|application|renewal notice|training|awareness|policy)|application for',
  '(?:check|screening) (?:request|order|invitation)(?: received)?$',
  'disclosure and authori[sz]ation|course|training certificate|vehicle registration|registration card|temporary (?:permit|licen[cs]e|driver)',
  '^(?:drug (?:test|screen)|motor vehicle|driving record|(?:employment|education) verification)\\w* (?:results?|report)$',
  '^(?:resume|(?:work )?experience)$|credit (?:check|report|screening)|exemption|waiver|(?:certificate|proof) of (?:liability|insurance|membership)|(?:volunteer|job|employment) application$|self[- ](?:declaration|disclosure|attestation|certification)|disclosure statement|affidavit|(?:fishing|hunting|boating|business|marriage) licen[cs]e',
);
/** With these words a document says that it is a novelty, a preview, or its holder's own statement. */
const DISCLAIMER = createWordPattern(
  'novelty|souvenir|keepsake|replica|(?:movie|film|stage) prop|for (?:entertainment|amusement|demonstration)',
  '(?:approved|cleared) to order',
  'I (?:hereby |do |solemnly )*(?:declare|swear|affirm|attest|certify|state)[^.]{0,40} that I (?:have no|have never|have not|am not)|I (?:hereby )?(?:authori[sz]e(?! release)|consent)',
);
/** Imitations say so, and letters and forms about an ID repeat its fields. */
const NOT_AN_ID = createWordPattern(
  'not (?:an? |valid (?:for|as) (?:an? )?)(?:official |valid |legal |real )?(?:government(?:[- ]issued)? (?:document|id|identification)|identification|identity document)',
  'not issued by (?:an?|any|the) (?:government|state)',
  '^(?:student|faculty|staff)$|not for identification|^dear|^(?:from|subject)(?=:)|appl(?:ication|ying) for|this (?:notice|letter|receipt|form|message)|will be mailed|renewal (?:notice|reminder)',
  '(?:my|your) (?:application|driver|passport)|agreement|checklist|discount|property report|check-in|boarding|flight|rental|(?<=\\$)\\d+',
);
/** An ID whose heading names no government has at least one of these, unlike a record of its details. */
const CARD_FIELD = createWordPattern('[i1l]ss(?:ued?)?|4[abd]|[lf]n|exp|class|sex|hgt|height|eyes|dln?|restr\\w*|donor|[a-z]{2},? \\d{5}');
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
    .map((text) => text.replace(/\b(not an?|with|show|present|bring) .*/i, '')).join(' ');
  const hasGovernmentIssuer = passages.some(({text}) => GOVERNMENT.test(text)) && !headings.some((text) => !/^\d/.test(text) && PRIVATE_ISSUER.test(text));
  const isGenericScreening = shortCells.some(({text}) => GENERIC_SCREENING.test(text) && !MERE_MENTION.test(text))
    && !passages.some(({text}) => OTHER_SCREENING.test(text));
  // A title can span several lines.
  const headingText = headings.filter((text) => !MERE_MENTION.test(text)).join(' ');
  const hasBackgroundTitle = BACKGROUND_CHECK.test(headingText) || UNSPACED_BACKGROUND_TITLE.test(headingText.replaceAll(' ', ''));
  const hasCardDetails = headings.some((text) => GOVERNMENT.test(text)) || passages.some(({text}) => CARD_FIELD.test(text));
  const hasIdTitle = (GOVERNMENT_ID.test(titleText) && hasCardDetails) || (GENERIC_ID.test(titleText) && hasGovernmentIssuer);
  const evidence: Record<DetectedKind, boolean> = {
    background: hasBackgroundTitle || isGenericScreening || passages.some(reportsBackgroundCheck),
    id: (hasIdTitle || findMrzDates(passages).length > 1) && ![titleText, ...passages.map(({text}) => text)].some((text) => NOT_AN_ID.test(text)),
    other: headings.some((text) => OTHER_TITLE.test(text)) || passages.some(({text}) => COURSE_COMPLETION.test(text) || DISCLAIMER.test(text)),
  };
  return (['id', 'background', 'other'] as const).filter((kind) => evidence[kind]);
}

/** A background report can mention a licence, but an ID never mentions a background check. */
export function isExpectedKind(detectedKinds: DetectedKind[], kind: DocumentKind): boolean {
  return detectedKinds.includes(kind) && !detectedKinds.includes('other') && (kind === 'background' || !detectedKinds.includes('background'));
}
