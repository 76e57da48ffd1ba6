import {TZDate} from '@date-fns/tz';
import {getLocalDate, type LocalDate} from '@repside/contract/time';
import {type DocumentKind} from '@repside/contract/verification';
import {addMonths} from 'date-fns/addMonths';
import {type DocumentFacts} from './extractFacts';
import {type Resolution, resolveField} from './facts';
import {type DateRole} from './findDates';

const CERTIFICATE_MONTHS = 12;
const MIN_HOLDER_AGE_MONTHS = 18 * 12;
/** An expiry further ahead than this is more likely misread than real. */
const MAX_MONTHS_AHEAD: Record<DocumentKind, number> = {id: 13 * 12, background: 6 * 12};

/** In order of preference, because a certificate or a letter can be written long after the check was run. */
const START_ROLES: DateRole[] = ['completion', 'issue', 'heading'];

const addLocalMonths = (date: LocalDate, monthCount: number): LocalDate => getLocalDate(addMonths(new TZDate(date, 'UTC'), monthCount), 'UTC');

export const resolveDate = (passes: DocumentFacts[], role: DateRole): Resolution<LocalDate> =>
  resolveField(passes.map(({dates}) => dates.filter((date) => date.role === role)));

function deriveFromCompletion(passes: DocumentFacts[], today: LocalDate): LocalDate | undefined {
  const dates = passes.flatMap((pass) => pass.dates);
  if (passes.some((pass) => pass.statesOwnExpiry) || dates.some(({role}) => role === 'expiry')) return undefined;
  const role = START_ROLES.find((startRole) => dates.some((date) => date.role === startRole)) ?? 'completion';
  // Each search of a report can have its own completion date.
  const completionDates = resolveDate(passes, role).trustedValues.toSorted();
  const [earliest, latest] = [completionDates[0], completionDates.at(-1)];
  if (!earliest || !latest) return undefined;

  const expiry = addLocalMonths(earliest, CERTIFICATE_MONTHS);
  const isAmbiguous = expiry < today && (role === 'heading' || addLocalMonths(latest, CERTIFICATE_MONTHS) >= today);
  const unlabelledDates = dates.filter((date) => date.role === 'unlabelled').map(({value}) => value);
  // A much later date may be the expiry. That matters if it would revive an expired certificate or shorten a valid one.
  const hasPossibleExpiry = unlabelledDates.some((date) => date > addLocalMonths(latest, 1) && (expiry < today ? date >= today : date < expiry));
  // Beside a recent issue date, a date that is over a year old, and too recent for a birth date, may be the completion.
  const hasPossibleCompletion = role !== 'completion' && expiry >= today
    && unlabelledDates.some((date) => addLocalMonths(date, CERTIFICATE_MONTHS) < today && addLocalMonths(date, MIN_HOLDER_AGE_MONTHS) > today);
  // A check that seems to be completed long after its certificate was issued may only have been looked up then.
  const hasOldIssue = expiry >= today && dates.some((date) => date.role === 'issue' && addLocalMonths(date.value, CERTIFICATE_MONTHS) < today);
  return isAmbiguous || hasPossibleExpiry || hasPossibleCompletion || hasOldIssue ? undefined : expiry;
}

/** The document's last valid day, or undefined if that is unclear. */
export function determineExpiry(passes: DocumentFacts[], kind: DocumentKind, today: LocalDate): LocalDate | undefined {
  const printedExpiry = resolveDate(passes, 'expiry').agreedValue;
  const expiry = printedExpiry ?? (kind === 'background' ? deriveFromCompletion(passes, today) : undefined);
  if (!expiry || expiry > addLocalMonths(today, MAX_MONTHS_AHEAD[kind])) return undefined;
  const startDates = [...resolveDate(passes, 'completion').trustedValues, ...resolveDate(passes, 'issue').trustedValues];
  return startDates.some((date) => date > today || (printedExpiry && date >= printedExpiry)) ? undefined : expiry;
}
