import {type LocalDate} from '@repside/contract/time';
import {type DocumentKind, type DocumentStatus, REVIEW_FLAGS, type ReviewFlag} from '@repside/contract/verification';
import {isSamePerson} from './compareNames';
import {isExpectedKind} from './detectKind';
import {determineExpiry, resolveDate} from './determineExpiry';
import {type DocumentFacts} from './extractFacts';
import {resolveField} from './facts';
import {matchesPartialDate} from './findPartialBirthDates';
import {resolveSubject} from './resolveSubject';

/** What the document is supposed to prove. */
export interface Claim {
  kind: DocumentKind;
  name: string;
  birthDate: LocalDate;
}

/** What was read, for an admin to compare with the picture. */
export interface ExtractedFields {
  name: string | null;
  birthDate: LocalDate | null;
  result: string | null;
  expiry: LocalDate | null;
}

export interface Verdict {
  status: Exclude<DocumentStatus, 'pending'>;
  flags: ReviewFlag[];
  fields: ExtractedFields;
}

interface FieldCheck {
  value: string | undefined;
  flag?: ReviewFlag;
}

const MIN_LEGIBLE_WORD_COUNT = 6;
/** A failing result counts at a confidence far below that needed to trust a passing one. */
const FAILING_RESULT_CONFIDENCE = 30;
/** A misreading is unlikely to give exactly the profile's date. */
const EXPECTED_DATE_CONFIDENCE = 65;
/** Another reading pass cannot remove these flags. */
const FINAL_FLAGS: ReviewFlag[] = ['marked_invalid', 'stamp_unrecognised', 'name_mismatch', 'birth_date_mismatch', 'result_not_passing'];

function checkName(passes: DocumentFacts[], claim: Claim): FieldCheck {
  const value = resolveSubject(passes, claim.kind, claim.name);
  if (!value) return {value, flag: 'name_not_found'};
  return {value, flag: isSamePerson(value, claim.name) ? undefined : 'name_mismatch'};
}

/** An ID must have the birth date. A certificate need not, but one that it prints must be read as the profile's. */
function checkBirthDate(passes: DocumentFacts[], claim: Claim): FieldCheck {
  const otherDate = resolveDate(passes, 'birth').trustedValues.find((date) => date !== claim.birthDate);
  if (otherDate) return {value: otherDate, flag: 'birth_date_mismatch'};
  const partialDates = passes.flatMap(({partialBirthDates}) => partialBirthDates);
  if (!partialDates.every((date) => matchesPartialDate(claim.birthDate, date))) return {value: undefined, flag: 'birth_date_mismatch'};
  // The tiny label is often illegible, and no other date on a valid ID is as old as an adult's birth date.
  const value = passes.flatMap(({dates}) => dates)
    .find((date) => ['birth', 'unlabelled'].includes(date.role) && date.value === claim.birthDate && date.confidence >= EXPECTED_DATE_CONFIDENCE)?.value;
  const isRequired = claim.kind === 'id' || passes.some(({statesBirthDate, dates}) => statesBirthDate || dates.some(({role}) => role === 'birth'));
  return {value, flag: value || !isRequired ? undefined : 'birth_date_not_found'};
}

function checkResult(passes: DocumentFacts[], claim: Claim): FieldCheck {
  if (claim.kind === 'id') return {value: undefined};
  const results = passes.map((pass) => pass.results);
  const failure = results.flat().find(({value, confidence}) => value.outcome === 'failing' && confidence >= FAILING_RESULT_CONFIDENCE);
  if (failure) return {value: failure.value.text, flag: 'result_not_passing'};
  const {trustedValues, agreedValue} = resolveField(results, ({outcome}) => outcome);
  const unknownResult = trustedValues.find(({outcome}) => outcome === 'unknown');
  if (unknownResult) return {value: unknownResult.text, flag: 'result_unrecognised'};
  return agreedValue?.outcome === 'passing' ? {value: agreedValue.text} : {value: undefined, flag: 'result_not_found'};
}

/** `passes` holds the facts of each reading pass so far. `today` is the date in the trainer's time zone. */
export function judgeDocument(passes: DocumentFacts[], claim: Claim, today: LocalDate): Verdict {
  const name = checkName(passes, claim);
  const birthDate = checkBirthDate(passes, claim);
  const result = checkResult(passes, claim);
  const readExpiry = determineExpiry(passes, claim.kind, today);
  // Such an expiry is the birth date under the wrong label.
  const expiry = readExpiry === claim.birthDate ? undefined : readExpiry;
  const fields = {name: name.value ?? null, birthDate: birthDate.value ?? null, result: result.value ?? null, expiry: expiry ?? null};
  if (passes.every((pass) => pass.legibleWordCount < MIN_LEGIBLE_WORD_COUNT)) return {status: 'needs_review', flags: ['unreadable'], fields};

  const isRightKind = isExpectedKind(passes.flatMap((pass) => pass.kinds), claim.kind);
  const markFlags = passes.flatMap((pass) => pass.markFlags);
  const raisedFlags = [...markFlags, name.flag, birthDate.flag, result.flag, !isRightKind && 'wrong_kind', !expiry && 'expiry_unclear'];
  const flags = REVIEW_FLAGS.filter((flag) => raisedFlags.includes(flag));
  if (expiry && expiry < today) return {status: 'rejected', flags, fields};
  return {status: flags.length > 0 ? 'needs_review' : 'approved', flags, fields};
}

/** False when another reading pass could change the status. */
export const isFinalVerdict = ({status, flags}: Verdict): boolean =>
  status !== 'needs_review' || (!flags.includes('expiry_unclear') && flags.some((flag) => FINAL_FLAGS.includes(flag)));
