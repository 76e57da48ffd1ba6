import {STATE_NAMES} from '#server/data/stateNames';
import {createWordPattern} from './vocabulary';

export const BACKGROUND_CHECK = createWordPattern(
  'background[ -]?(?:(?:re-?)?check(?:s|ed)?|screen(?:ing|ed)?|investigation|inquiry|review|vetting|report|search|verification|clearance|record|certificat(?:e|ion)|study)',
  'criminal[ -](?:history|records?|background|search|check|database|offender|conviction)|(?:county|national|federal|statewide) criminal|sex offender',
  'fingerprint(?:-based)? (?:clearance|(?:records? )?check)|fingerprints (?:taken|submitted)|police (?:check|clearance)',
  'identity history summary|working with children check',
);
/** OCR splits the words of a title in spaced or ornate type. */
export const UNSPACED_BACKGROUND_TITLE = /background(check|screening|clearance)/i;
/** Clinics, landlords and tax offices use these titles too, so they count only on a document without `OTHER_SCREENING`. */
export const GENERIC_SCREENING = createWordPattern(
  '(?:screening|clearance|vetting) (?:report|certificate|results?|summary|letter|notice|card|determination|status|record)',
  '(?:certificate of|notice of|coach|volunteer|your) (?:screening|clearance|vetting)',
);
export const OTHER_SCREENING = createWordPattern(
  'drugs?|alcohol|urine|medical(?:ly)?|physical|physician|patient|clinic|health|cardiac|concussion|tb|tuberculosis|vision|hearing',
  'tenant|rental|credit|tax|customs|academic|course|training',
);
/** Outside a title, a background check counts only in a sentence that reports it as done. */
export const REPORTING_VERB = createWordPattern(
  'completed?|conducted|performed|undergone|underwent|passed|clear(?:ed)?|ran|run|finished|concluded|processed|carried out|searched|reviewed',
  'issued|results?|summary|returned|revealed|disclosed|show(?:s|ed)|found|located|came back',
);
export const PRESCRIBING_VERB = createWordPattern(
  'must|should|only (?:if|where|when)|requires?|needs? an?|depends on|contingent|subject to|to order|tells me|says|claims',
  'does not (?:replace|include|constitute)|is not a|training|course',
);
/** As in "Background check required" or "Not a background check". */
export const MERE_MENTION = createWordPattern(
  'not (?:an?|included)|required?|requires|needed|next (?:on|step)|(?:add|get|order|start) (?:an?|your)|(?:vehicle|business|company) background',
);

export const GOVERNMENT_ID = createWordPattern(
  `(?:\\w{1,2}river|operator|driving)'?s?'? ?licen[cs]e|passport card|permanent resident|employment authori[sz]ation|non-?driver`,
  `(?:state|real|military|tribal|national) id`,
);
/** Clubs and schools use these titles too. */
export const GENERIC_ID = createWordPattern(
  '(?:identification(?: and privilege)?|identity|id|(?:tribal|citizenship)) ?card|(?:provisional|enhanced) licen[cs]e',
  '(?:photo|personal|government|tribal|state) (?:id|identification|card)|passport',
);
export const GOVERNMENT = createWordPattern(
  'state|commonwealth|rep[uú]blica?|kingdom|dominion|(?:federation|union) of|nation|tribe|province|territory|tribal|united states|usa',
  'department of|district of|dmv|motor vehicles?|uniformed services|government',
  'nationality|4[abd] ?(?:iss|exp)|hgt|eyes',
  ...Object.values(STATE_NAMES),
);
export const PRIVATE_ISSUER = createWordPattern(
  'university|college|school|academy|association|club|league|gym|fitness|coach|hospital|health|insurance|mutual|bank|credit union|inc|llc',
  'youth|sports|soccer|swimming|hockey|baseball|basketball|football|volleyball|gymnastics|wrestling',
);

export const OTHER_TITLE = createWordPattern(
  '(?:member(?:ship)?|student|employee|staff|faculty|library|insurance|loyalty|visitor|campus|voter) (?:card|badge|pass|identification|id card)',
  '^(?:student|employee|staff) id$|cpr|first aid|(?<!(?:results?|report) (?:and )?)receipt|invoice|order confirmation',
  '(?:consent|authori[sz]ation|application|request|disclosure|release) form',
  '(?:check|screening|licen[cs]e|passport) (?:consent|authori[sz]ation|application|renewal notice|training|awareness|policy)|application for',
  '(?:check|screening) (?:request|order|invitation)(?: received)?$',
  'disclosure and authori[sz]ation|course|training certificate|vehicle registration|registration card|temporary (?:permit|licen[cs]e|driver)',
  '^(?:drug (?:test|screen)|motor vehicle|driving record|(?:employment|education) verification)\\w* (?:results?|report)$',
  '^(?:resume|(?:work )?experience)$|credit (?:check|report|screening)|exemption|waiver',
  '(?:certificate|proof) of (?:liability|insurance|membership)|(?:volunteer|job|employment) application$',
  'self[- ](?:declaration|disclosure|attestation|certification)|disclosure statement|affidavit',
  '(?:fishing|hunting|boating|business|marriage) licen[cs]e',
);
/** With these words a document says that it is a novelty, a preview, or its holder's own statement. */
export const DISCLAIMER = createWordPattern(
  'novelty|souvenir|keepsake|replica|(?:movie|film|stage) prop|for (?:entertainment|amusement|demonstration)',
  '(?:approved|cleared) to order',
  'I (?:hereby |do |solemnly )*(?:declare|swear|affirm|attest|certify|state)[^.]{0,40} that I (?:have no|have never|have not|am not)',
  'I (?:hereby )?(?:authori[sz]e(?! release)|consent)',
);
/** Imitations say so, and letters and forms about an ID repeat its fields. */
export const NOT_AN_ID = createWordPattern(
  'not (?:an? |valid (?:for|as) (?:an? )?)(?:official |valid |legal |real )?(?:government(?:[- ]issued)? (?:document|id|identification)|identification|identity document)',
  'not issued by (?:an?|any|the) (?:government|state)',
  '^(?:student|faculty|staff)$|not for identification|^dear|^(?:from|subject)(?=:)|appl(?:ication|ying) for',
  'this (?:notice|letter|receipt|form|message)|will be mailed|renewal (?:notice|reminder)',
  '(?:my|your) (?:application|driver|passport)|agreement|checklist|discount|property report|check-in|boarding|flight|rental|(?<=\\$)\\d+',
);
/** An ID whose heading names no government has at least one of these, unlike a record of its details. */
export const CARD_FIELD = createWordPattern('[i1l]ss(?:ued?)?|4[abd]|[lf]n|exp|class|sex|hgt|height|eyes|dln?|restr\\w*|donor|[a-z]{2},? \\d{5}');
export const COURSE_COMPLETION = createWordPattern(
  '(?<!also |and )(?:passed|completed|attended) (?:the|an?|our) (?:(?!and )[\\w-]+ ){0,4}(?:course|training|workshop|exam)',
);
