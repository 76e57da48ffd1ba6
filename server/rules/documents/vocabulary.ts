/** Joins regular expression sources into one non-capturing group. */
export const joinAlternatives = (...sources: string[]): string => `(?:${sources.join('|')})`;

/** Matches any of `sources` as whole words, ignoring case. */
export const createWordPattern = (...sources: string[]): RegExp => new RegExp(`\\b${joinAlternatives(...sources)}\\b`, 'i');

const RANKS = 'chief|sheriff|deputy|officer|lt|lieutenant|sgt|sergeant|capt|captain|col|colonel|det|detective|trooper';

export const JOB_TITLE = createWordPattern(
  RANKS,
  'director|manager|administrator|admin|registrar|president|supervisor|superintendent|coordinator|commissioner|secretary|analyst|specialist|agent',
  'investigator|researcher|examiner|adjudicator|technician|operator|custodian|clerk|official|representative|chair\\w*|treasurer|head of|ceo|notary|witness',
  'signature|signer|signatory',
);

/** Roles of people who are named on a document without being its subject. */
export const THIRD_PARTY = createWordPattern(
  JOB_TITLE.source,
  'by|from(?=:|$)|request(?:er|or|ing| of)|(?:requested|ordered) for(?=:)|behalf|client|customer|employer|organi[sz]ation|account|attn',
  'attention|cc|c/o|contact|recipient',
  'prepared for|(?:sent|copy|copied|released|delivered|bill(?:ed)?) to|shared with|signed|sincerely|regards|authori[sz](?:ed|ing)',
  'review(?:er|ing)|issuer|issuing',
  'logged in|welcome|emergency|translat\\w+|parent|guardian|spouse|sponsor|(?:personal|professional|character) references?|referee',
  'alias(?:es)?|aka|(?:other|former|maiden) names?',
);

export const THIRD_PARTY_PREDICATE = /^(?:has |had |who |is |as |the )*(?:request|order|ask|sign|authori[sz]|submit|review|witness|sponsor|on behalf)/;
/** In "a check for Ann Lee on Bo Ray", or "Ann Lee has completed a check on the person below", Ann Lee is not the subject. */
export const OTHER_SUBJECT = /(^|\b(check|screening|search) )(on|regarding) (the (person|individual|applicant|candidate|following|above|below)|\p{Lu}\p{L}+ \p{Lu})/u;

export const ORGANISATION_WORD = new RegExp(`^${joinAlternatives(
  'llc|inc|co|corp|ltd|company|league|club|association|academy|schools?|district|department|dept|bureau|agency|office|council|services?|solutions',
  'youth|sports?|athletics?|soccer|baseball|basketball|football|recreation|county|state|states|republic|national|federal|program|vetting|portal',
  'fc|united|ymca|cent(?:er|re)|foundation|partners|group|team|police|university|federation|alliance|union|conference|division|unit',
  'city|parish|parks|board|commission|institute|society|network|government',
  'softball|volleyball|hockey|lacrosse|tennis|rugby|swim(?:ming)?|aquatics?|wrestling|gymnastics|assurance|analytics|research|systems|associates|data|verify',
)}$`, 'i');

/** Words of labels and headings, which are not part of a person's name. */
export const FORM_WORD = new RegExp(`^${joinAlternatives(
  RANKS,
  'names?|ln|fn|surname|given|first|last|middle|family|dob|birth|born|dates?|sex|gender|address|ssn|phone|e-?mail|nationality|class|id|no|number',
  'reports?|reference|ref|order(?:ed)?|case|file|package|type|level|position|role|results?|status|overall|final|details?|information|summary|profile|copy',
  'background|checks?|screening|criminal|history|records?|search(?:es)?|registry|certificate|clearance|verification|licen[cs]e|card|passport|pass',
  'identification|identity|driver|donor|veteran|pm|[ecmp][sd]t|utc',
  'issued?|iss|exp|expires?|expiry|expiration|valid|completed?|completion|requested|requester|signature|signed|clear|cleared|passed|eligible|pending',
  'rights|notice|disclosure|consent|(?:mon|tues|wednes|thurs|fri|satur)day|dear|hello|hi|congratulations|section|part|po|pdf|download',
  'tue|wed|fri|january|feb(?:ruary)?|apr|july?|aug|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?',
  'candidate|applicant|subject|volunteers?|employee|coach(?:es|ing)|employer|organi[sz]ation|the|of|for|and|has|is|was|by|on|to|this|that|your|specimen',
)}$`, 'i');

/** Form and organisation words that are also family names. */
export const FAMILY_NAME_HOMOGRAPH = /^(born|card|case|council|dear|driver|parish|parks|sergeant|service|sheriff|to)$/i;

/** Names a single search within a background check, whose result is not the overall one. */
export const SEARCH_NAME = /\b(search(es)?|registry|trace|watch ?list|county|national|federal|statewide|offender|ssn|database|drug|vehicle|identity|component|source|service)\b/i;

export const SALUTATION = /^(dear|hello|hi|congratulations|to whom),? /i;
export const ADDRESSEE_LABEL = /^(dear|hello|hi|congratulations|to)[:,]?$/i;
