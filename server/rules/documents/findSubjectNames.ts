import {compact, minBy} from 'es-toolkit';
import {type Fact} from './facts';
import {createLabelPattern, findLabelledFields, type LabelledField} from './labelledValues';
import {readFullName, readName} from './readName';
import {type Cell, findNeighbour, sliceWords} from './textLayout';
import {joinAlternatives, SALUTATION, THIRD_PARTY} from './vocabulary';

const SUBJECT_ROLE = joinAlternatives(
  'candidate|applicant|subject|volunteer|employee|individual|person(?: of interest)?|party|consumer|(?:card ?|certificate |credential )?holder',
  'coach|trainer|(?:staff )?member|worker|bearer|licensee|participant|registrant|examinee',
);

const FULL_NAME_LABEL = createLabelPattern(joinAlternatives(
  `name of (?:the )?${SUBJECT_ROLE}(?: screened| checked)?`,
  `(?:(?:screened|screening|checked|cleared|report|record|search) )?${SUBJECT_ROLE}(?:'s)?(?: full| legal)*(?: name| screened| checked| searched| of (?:this |the )?(?:report|check|search|record))?`,
  '(?:full |legal |searched |inquiry )*name(?: searched| checked| screened| submitted| o[nf] (?:file|record|report))?',
  '(?:issued|awarded|presented|granted) to|(?:re|regarding|about|screened|record of|in the matter of)(?=:)',
));
const FAMILY_NAME_LABEL = createLabelPattern(`(?:${SUBJECT_ROLE} )?${joinAlternatives('(?:last|family) ?name|surname|last(?=:|$)|ln')}`);
const GIVEN_NAME_LABEL = createLabelPattern(`(?:${SUBJECT_ROLE} )?${joinAlternatives('(?:first|given|fore)(?: (?:and|&) middle)? ?names?|first(?=:|$)|fn')}`);
/** Without a colon, other labels also start headings and company names. */
const UNAMBIGUOUS_LABEL = /:|name|candidate|applicant|subject| to/i;
const SECTION_HEADING = /\b(details|information|info)\W*$/i;
const SECTION_ROW_COUNT = 4;

const SUBJECT_INTRODUCTION = new RegExp(joinAlternatives(
  '(?:certif(?:y|ies|ied)|confirms?|verif(?:y|ies)|attests?|acknowledges?|(?:inform|notify) you|advised?|known|report|declares?) that:? ',
  '(?:awarded|presented|issued|granted) to:? ',
  '(?<!requested |ordered )in the name of |^(?:re|subject): .*(?:check|screening|results?) - ',
  '(?:we|has|have) (?:screened|checked|vetted|cleared) ',
  String.raw`(?:checks?|screening|search|investigation|report|clearance|certificate|results?|review)(?: (?:was|were|has|have|been|conducted|completed|performed|run|carried|out))* (?:on|for|(?<!certificate )of|regarding|concerning|about):? (?:(?:the |your )?${SUBJECT_ROLE},? )?`,
), 'gi');
const SUBJECT_PREDICATE = /^(?:has |was |is )?(?:been |successfully |hereby )*(?:completed|passed|undergone|underwent|cleared|screened|eligible)\b/;
const THIRD_PARTY_PREDICATE = /^(?:has |had |who |is |as |the )*(?:request|order|sign|authori[sz]|submit|review|witness|sponsor|on behalf)/;
/** In "a check for Ann Lee on Bo Ray", or "Ann Lee has completed a check on the person below", Ann Lee is not the subject. */
const OTHER_SUBJECT = /(^|\b(check|screening|search) )(on|regarding) (the (person|individual|applicant|candidate|following|above|below)|\p{Lu}\p{L}+ \p{Lu})/u;

/** A plain "Name" can belong to a requester's section or a signature block. */
function describesThirdParty(cells: Cell[], {label, labelText}: LabelledField): boolean {
  if (THIRD_PARTY.test(labelText)) return true;
  if (new RegExp(`${SUBJECT_ROLE}| to`, 'i').test(labelText)) return false;
  let cell = findNeighbour(cells, label, 'above');
  for (let rowIndex = 0; cell && rowIndex < SECTION_ROW_COUNT; rowIndex++) {
    const isHeading = SECTION_HEADING.test(cell.text) || (rowIndex === 0 && cell.words.length <= 3 && !/: ./.test(cell.text));
    const hasValue = readName(findNeighbour(cells, cell, 'right')?.words ?? [], 'field') !== undefined;
    if (isHeading && !hasValue && THIRD_PARTY.test(cell.text)) return true;
    if (isHeading && !hasValue && new RegExp(`^${SUBJECT_ROLE}`, 'i').test(cell.text)) return false;
    cell = findNeighbour(cells, cell, 'above');
  }
  return /^(title|signature)\b/i.test(findNeighbour(cells, label, 'below')?.text ?? '');
}

const findSubjectFields = (cells: Cell[], labelPattern: RegExp): LabelledField[] =>
  findLabelledFields(cells, labelPattern).filter((field) => !describesThirdParty(cells, field));

function findFullNames(cells: Cell[]): Fact<string>[] {
  return findSubjectFields(cells, FULL_NAME_LABEL)
    .filter(({isInline, labelText}) => !isInline || UNAMBIGUOUS_LABEL.test(labelText))
    .flatMap(({candidates}) => compact(candidates.map((cell) => readFullName(cell.words, 'field'))));
}

function findNameParts(cells: Cell[], labelPattern: RegExp): (Fact<string> & {label: Cell})[] {
  return findSubjectFields(cells, labelPattern).flatMap(({label, candidates}) => {
    const nearest = minBy(candidates.filter((cell) => readName(cell.words, 'field')), (cell) => Math.hypot(cell.left - label.left, cell.top - label.top));
    const name = nearest && readName(nearest.words, 'field');
    return name ? [{...name, label}] : [];
  });
}

function findSplitNames(cells: Cell[]): Fact<string>[] {
  const givenNames = findNameParts(cells, GIVEN_NAME_LABEL);
  return findNameParts(cells, FAMILY_NAME_LABEL).flatMap((family) => {
    const given = minBy(givenNames, ({label}) => Math.abs(label.top - family.label.top));
    return given ? [{value: `${family.value}, ${given.value}`, confidence: Math.min(family.confidence, given.confidence)}] : [];
  });
}

function findNamesInProse(passage: Cell): Fact<string>[] {
  const introducedStarts = [...passage.text.matchAll(SUBJECT_INTRODUCTION)].map((match) => match.index + match[0].length);
  return [0, ...introducedStarts].flatMap((startIndex) => {
    const words = sliceWords(passage, startIndex);
    const name = readFullName(words, 'prose');
    if (!name) return [];
    const predicate = words.slice(name.wordCount).map((word) => word.text).join(' ');
    const isSubject = startIndex === 0 ? SUBJECT_PREDICATE.test(predicate) : !THIRD_PARTY_PREDICATE.test(predicate);
    return isSubject && !OTHER_SUBJECT.test(predicate) ? [name] : [];
  });
}

/** "THIS CERTIFIES THAT" on a line of its own, with the name on the next. */
function findNamesBelowIntroduction(passages: Cell[]): Fact<string>[] {
  return passages.filter(({text}) => /\b(certifies|(certif(y|ies)|confirms?|verif(y|ies)|attests?|known) that|(awarded|presented|issued|granted) to|following (individual|person))\W*$/i.test(text))
    .flatMap((passage) => readFullName(findNeighbour(passages, passage, 'below')?.words ?? [], 'prose') ?? []);
}

/** "Hi Ann," and "Dear Ms. Lee:" are completed by the name in the address above them. */
function readSalutationName(passages: Cell[], salutation: Cell): Fact<string> | undefined {
  const words = salutation.words.slice(1).map((word) => ({...word, text: word.text.replace(/:$/, ',')}));
  const partialName = readName(words, 'prose')?.value.split(' ').at(-1) ?? '';
  const addressNames = passages.filter(({top}) => top < salutation.top)
    .flatMap((passage) => readFullName(passage.words.filter(({text}) => !/^to:?$/i.test(text)), 'field') ?? []);
  return readFullName(words, 'prose') ?? addressNames.findLast(({value}) => value.split(' ').includes(partialName));
}

/** The addressee is the subject only of a letter about "your" check. */
function findAddressee(passages: Cell[]): Fact<string>[] {
  if (!passages.some(({text}) => /\byour (criminal |history |fingerprint-based |national |annual |volunteer |recent )*(background|screening|clearance)\b(?! (check |screening )?(request|order|(on|for|of) (?!this )))/i.test(text))) return [];
  return passages.filter(({text}) => SALUTATION.test(text)).flatMap((salutation) => readSalutationName(passages, salutation) ?? []);
}

/** The names that a page gives as its subject, by a label or in a sentence. */
export function findSubjectNames(cells: Cell[], passages: Cell[]): Fact<string>[] {
  const names = [...findFullNames(cells), ...findSplitNames(cells), ...passages.flatMap(findNamesInProse), ...findNamesBelowIntroduction(passages)];
  return names.length > 0 ? names : findAddressee(passages);
}
