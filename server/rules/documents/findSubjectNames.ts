import {compact, minBy, sortBy} from 'es-toolkit';
import {type Fact} from './facts';
import {hasUsualGivenName, isPersonName} from './isPersonName';
import {createLabelPattern, findLabelledFields, type LabelledField} from './labelledValues';
import {readFullName, readName, readWholeName, readWrappedName} from './readName';
import {type Cell, findNeighbour, listNeighbours, sliceWords} from './textLayout';
import {createWordPattern, joinAlternatives, OTHER_SUBJECT, SALUTATION, THIRD_PARTY, THIRD_PARTY_PREDICATE} from './vocabulary';

export interface SubjectName extends Fact<string> {
  /** Its label can only mean the person who was checked. */
  isExplicit?: boolean;
}

const SUBJECT_ROLE = joinAlternatives(
  'candidate|applicant|subject|volunteer|employee|individual|person(?: of (?:interest|inquiry))?|party|consumer|(?:card ?|certificate |credential )?holder',
  'coach|trainer|instructor|(?:staff )?member|worker|bearer|licensee|participant|registrant|examinee',
);

const FULL_NAME_LABEL = createLabelPattern(joinAlternatives(
  `name of (?:the )?${SUBJECT_ROLE}(?: screened| checked)?`,
  `(?:(?:screened|screening|checked|cleared|report|record|search) )?${SUBJECT_ROLE}(?:'s)?(?: full| legal)*(?: name| screened| checked| searched| investigated| vetted| of (?:this |the )?(?:report|check|search|record))?`,
  '(?:full |legal |primary |searched |inquiry )*name(?: searched| checked| screened| submitted| o[nf] (?:file|record|report))?',
  '(?:issued|awarded|presented|granted) to|(?:(?:report|check|search|prepared)(?: run)? on|regarding|concerning|belongs to|conferred upon)(?=:|$)|(?:re|about|screened|record of|in the matter of)(?=:)',
));
/** As in "Holder's surname" or "Apellidos / Surname". */
const NAME_PART_PREFIX = String.raw`(?:${SUBJECT_ROLE}(?:'s)? |\p{L}+ ?/ ?)??`;
const FAMILY_NAME_LABEL = createLabelPattern(NAME_PART_PREFIX + joinAlternatives('(?:last|family)(?: ?name)?|surname|ln'));
const GIVEN_NAME_LABEL = createLabelPattern(NAME_PART_PREFIX + joinAlternatives('(?:first|given)(?: ?names?)?(?:(?: and| &|,)? middle(?: names?)?)?|forenames?|fn'));
const MIDDLE_NAME_LABEL = createLabelPattern(`${NAME_PART_PREFIX}middle(?: name| initial)?`);
const RECIPIENT_LABEL = createLabelPattern('to(?=:)');
/** Without a colon, other labels also start headings and company names. */
const UNAMBIGUOUS_LABEL = /:|name|candidate|applicant|subject| to/i;
/** Other labels, such as "Name", "Coach" or "Issued to", can name someone else on a page whose subject has no label. */
const EXPLICIT_LABEL = /candidate|applicant|subject|screened|checked|searched|investigated/i;
const SECTION_HEADING = /\b(details|information|info)\W*$/i;
const SECTION_ROW_COUNT = 4;

const SUBJECT_INTRODUCTION = new RegExp(joinAlternatives(
  '(?:certif(?:y|ies|ied)|confirm(?:s|ing)?|verif(?:y|ies)|attests?|acknowledges?|(?:inform|notify) you|advised?|known|report|declares?) that:? ',
  '(?:awarded|presented|issued|granted) to:? ',
  '(?<!requested |ordered )in the name of |^(?:re|subject): .*(?:check|screening|results?) - |^background (?:check )?report: ',
  'subject of (?:the|this)(?: \\w+){1,3} is:? |(?:we|has|have) (?:screened|checked|vetted|cleared) ',
  String.raw`(?:checks?|screening|search|investigation|report|clearance|certificate|results?|review)(?: (?:was|were|has|have|been|conducted|completed|performed|run|carried|out))* (?:on|for|(?<!certificate )of|regarding|concerning|about):? (?:(?:the |your )?${SUBJECT_ROLE},? )?`,
), 'gi');
const SUBJECT_PREDICATE = /^(?:has |was |is )?(?:been |successfully |hereby )*(?:completed|passed|undergone|underwent|cleared|screened|eligible)\b/;
const READER_AS_REQUESTER = /\byou (have )?(ordered|requested|asked for)\b/i;
const READER_AS_SUBJECT = createWordPattern(
  'your (?:(?:criminal|history|fingerprint-based|state|and|federal|national|annual|volunteer|recent) )*(?:background|screening|clearance|criminal (?:history|record))'
  + String.raw`\b(?! (?:check |screening )?(?:request|order|(?:on|for|of) (?!this |(?:\w+\.? )?\d)))`,
  `you(?: are|'re| have| have been)? (?:now |found )?(?:cleared|passed|eligible)`,
);

/** A plain "Name" can belong to a requester's section or a signature block. */
function describesThirdParty(cells: Cell[], {label, labelText, candidates}: LabelledField): boolean {
  if (THIRD_PARTY.test(labelText) || /, your\b/.test(label.text)) return true;
  if (!EXPLICIT_LABEL.test(labelText) && THIRD_PARTY.test(/[,(].*/.exec(candidates[0]?.text ?? '')?.[0] ?? '')) return true;
  if (new RegExp(`${SUBJECT_ROLE}| to`, 'i').test(labelText)) return false;
  let cell = findNeighbour(cells, label, 'above');
  for (let rowIndex = 0; cell && rowIndex < SECTION_ROW_COUNT; rowIndex++) {
    const isHeading = SECTION_HEADING.test(cell.text) || (rowIndex === 0 && cell.words.length <= 3 && !/: ./.test(cell.text));
    const right = findNeighbour(cells, cell, 'right');
    const hasValue = right !== undefined && !SECTION_HEADING.test(right.text) && !FULL_NAME_LABEL.test(right.text);
    if (isHeading && !hasValue && THIRD_PARTY.test(cell.text)) return true;
    if (isHeading && !hasValue && new RegExp(`^${SUBJECT_ROLE}`, 'i').test(cell.text)) return false;
    cell = findNeighbour(cells, cell, 'above');
  }
  return /^(title|signature)\b/i.test(findNeighbour(cells, label, 'below')?.text ?? '');
}

const findSubjectFields = (cells: Cell[], labelPattern: RegExp): LabelledField[] =>
  findLabelledFields(cells, labelPattern).filter((field) => !describesThirdParty(cells, field));

/** In a table with a row for each person, the second row. Its result must not be taken for the first person's. */
function listLaterRows(cells: Cell[], field: LabelledField): LabelledField[] {
  const isTableHeading = !field.isInline && listNeighbours(cells, field.label, 'right').some(({text}) => /^(result|status|outcome)$/i.test(text));
  const [, secondRow] = isTableHeading ? listNeighbours(cells, field.label, 'below') : [];
  return secondRow && findNeighbour(cells, secondRow, 'right') ? [{...field, candidates: [secondRow]}] : [];
}

function findFullNames(cells: Cell[]): SubjectName[] {
  return findSubjectFields(cells, FULL_NAME_LABEL)
    .filter(({isInline, labelText}) => !isInline || UNAMBIGUOUS_LABEL.test(labelText))
    .flatMap((field) => [field, ...listLaterRows(cells, field)])
    .flatMap(({labelText, candidates}) => compact(candidates.map((cell) => readWrappedName(cells, cell) ?? readFullName(cell.words, 'field')))
      .map((name) => ({...name, isExplicit: EXPLICIT_LABEL.test(labelText)})));
}

function findNameParts(cells: Cell[], labelPattern: RegExp): (Fact<string> & {label: Cell})[] {
  return findSubjectFields(cells, labelPattern).flatMap(({label, isInline, candidates}) => {
    const measureDistance = (cell: Cell): number => Math.hypot(cell.left - label.left, cell.top - label.top);
    // The other neighbour can be the next label, which is an ordinary word.
    const [nearest] = sortBy(candidates.filter((cell) => isInline || readWholeName(cell)), [({text}) => !isPersonName(text), measureDistance]);
    const name = nearest && readName(nearest.words, 'field');
    return name ? [{...name, label}] : [];
  });
}

function findSplitNames(cells: Cell[]): Fact<string>[] {
  const givenNames = findNameParts(cells, GIVEN_NAME_LABEL);
  const middle = findNameParts(cells, MIDDLE_NAME_LABEL).find(({value}) => hasUsualGivenName(value));
  return findNameParts(cells, FAMILY_NAME_LABEL).flatMap((family) => {
    const given = minBy(givenNames, ({label}) => Math.abs(label.top - family.label.top));
    const givenText = compact([given, middle]).map(({value}) => value).join(' ');
    return given ? [{value: `${family.value}, ${givenText}`, confidence: Math.min(family.confidence, given.confidence)}] : [];
  });
}

function findNamesInProse(passage: Cell): Fact<string>[] {
  const introducedStarts = [...passage.text.matchAll(SUBJECT_INTRODUCTION)].map((match) => match.index + match[0].length);
  return [0, ...introducedStarts].flatMap((startIndex) => {
    const words = sliceWords(passage, startIndex);
    const name = readFullName(words, 'prose');
    if (!name) return [];
    const predicate = words.slice(name.wordCount).map((word) => word.text).join(' ');
    const isPossessive = words[name.wordCount - 1]?.text.endsWith(`'s`) && !/^(criminal|background|screening|check|report)/i.test(predicate);
    if (isPossessive) return [];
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
  const words = salutation.words.slice(1).map((word) => ({...word, text: word.text.replace(/[:!]$/, ',')}));
  const partialName = readName(words, 'prose')?.value.split(' ').at(-1) ?? '';
  const addressNames = passages.filter(({top}) => top < salutation.top)
    .flatMap((passage) => readFullName(passage.words.filter(({text}) => !/^to:?$/i.test(text)), 'field') ?? []);
  return readFullName(words, 'prose') ?? addressNames.findLast(({value}) => value.toLowerCase().split(' ').includes(partialName.toLowerCase()));
}

/** The addressee is the subject only of a letter about "your" check. */
function findAddressee(passages: Cell[]): Fact<string>[] {
  if (!passages.some(({text}) => READER_AS_SUBJECT.test(text)) || passages.some(({text}) => READER_AS_REQUESTER.test(text))) return [];
  const salutations = passages.filter(({text}) => SALUTATION.test(text));
  if (salutations.length > 0) return salutations.flatMap((salutation) => readSalutationName(passages, salutation) ?? []);
  return findLabelledFields(passages, RECIPIENT_LABEL).flatMap(({candidates}) => readFullName(candidates[0]?.words ?? [], 'field') ?? []);
}

/** The names that a page gives as its subject, by a label or in a sentence. */
export function findSubjectNames(cells: Cell[], passages: Cell[]): SubjectName[] {
  const names = [...findFullNames(cells), ...findSplitNames(cells), ...passages.flatMap(findNamesInProse), ...findNamesBelowIntroduction(passages)];
  return names.length > 0 ? names : findAddressee(passages);
}
