/** Joins regular expression sources into one non-capturing group. */
export const joinAlternatives = (...sources: string[]): string => `(?:${sources.join('|')})`;

/** Matches any of `sources` as whole words, ignoring case. */
export const createWordPattern = (...sources: string[]): RegExp => new RegExp(`\\b${joinAlternatives(...sources)}\\b`, 'i');

/** Roles of people who are named on a document without being its subject. */
export const THIRD_PARTY = createWordPattern(
  'by|request(?:er|or|ing)|client|employer|organi[sz]ation|account|attn|attention|cc|contact|recipient|prepared for|sent to|bill(?:ed)? to',
  'sign(?:ed|er|atory|ature)|sincerely|regards|witness|notary|authori[sz]\\w+|review(?:er|ing)|issuer|issuing|logged in|welcome',
  'director|officer|manager|administrator|admin|registrar|president|supervisor|coordinator|commissioner|secretary|analyst|specialist|agent',
  'investigator|chief|sheriff|clerk|official|representative|parent|guardian|spouse|title',
);

export const ORGANISATION_WORD = new RegExp(`^${joinAlternatives(
  'llc|inc|co|corp|ltd|company|league|club|association|academy|school|district|department|dept|bureau|agency|office|council|services?|solutions',
  'youth|sports?|athletics?|soccer|baseball|basketball|football|recreation|county|state|states|republic|national|federal|program|vetting|portal',
  'fc|united|ymca|cent(?:er|re)|foundation|partners|group|team|police|university',
)}$`, 'i');

/** Words of labels and headings, which are not part of a person's name. */
export const FORM_WORD = new RegExp(`^${joinAlternatives(
  'names?|ln|fn|surname|given|first|last|middle|family|dob|birth|born|dates?|sex|gender|address|ssn|phone|e-?mail|nationality|class|id|no|number',
  'reports?|reference|ref|order(?:ed)?|case|file|package|type|level|position|role|results?|status|overall|details?|information|summary|profile|copy',
  'background|checks?|screening|criminal|history|records?|search(?:es)?|registry|certificate|clearance|verification|licen[cs]e|card|passport',
  'issued?|iss|exp|expires?|expiry|expiration|valid|completed?|completion|requested|requester|signature|signed|clear|cleared|eligible|pending',
  'rights|notice|disclosure|consent|(?:mon|tues|wednes|thurs|fri|satur)day',
  'candidate|applicant|subject|volunteers?|employee|coach(?:es|ing)|employer|organi[sz]ation|the|of|for|and|has|is|was|by|on|to|this|your|specimen',
)}$`, 'i');

/** Form and organisation words that are also family names. */
export const FAMILY_NAME_HOMOGRAPH = /^(born|card|case|council|service|to)$/i;

/** Names a single search within a background check, whose result is not the overall one. */
export const SEARCH_NAME = /\b(search(es)?|registry|trace|watch ?list|county|national|federal|statewide|offender|ssn|database|drug|vehicle|identity|component|source|service)\b/i;

export const SALUTATION = /^(dear|hello|hi|to whom) /i;
