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

const addLocalMonths = (date: LocalDate, monthCount: number): LocalDate => getLocalDate(addMonths(new TZDate(date, 'UTC'), monthCount), 'UTC');

export const resolveDate = (passes: DocumentFacts[], role: DateRole): Resolution<LocalDate> =>
  resolveField(passes.map(({dates}) => dates.filter((date) => date.role === role)));

function deriveFromCompletion(passes: DocumentFacts[], today: LocalDate): LocalDate | undefined {
  const dates = passes.flatMap((pass) => pass.dates);
  if (passes.some((pass) => pass.statesOwnExpiry) || dates.some(({role}) => role === 'expiry')) return undefined;
  // A certificate can be issued, or reissued, long after the check was run.
  const role = dates.some((date) => date.role === 'completion') ? 'completion' : 'issue';
  // Each search of a report can have its own completion date.
  const completionDates = resolveDate(passes, role).trustedValues.toSorted();
  const [earliest, latest] = [completionDates[0], completionDates.at(-1)];
  if (!earliest || !latest) return undefined;

  const expiry = addLocalMonths(earliest, CERTIFICATE_MONTHS);
  const isAmbiguous = expiry < today && addLocalMonths(latest, CERTIFICATE_MONTHS) >= today;
  const unlabelledDates = dates.filter((date) => date.role === 'unlabelled').map(({value}) => value);
  // A much later date may be the expiry. That matters if it would revive an expired certificate or shorten a valid one.
  const hasPossibleExpiry = unlabelledDates.some((date) => date > addLocalMonths(latest, 1) && (expiry < today ? date >= today : date < expiry));
  // Beside a recent issue date, a date that is over a year old, and too recent for a birth date, may be the completion.
  const hasPossibleCompletion = role === 'issue' && expiry >= today
    && unlabelledDates.some((date) => addLocalMonths(date, CERTIFICATE_MONTHS) < today && addLocalMonths(date, MIN_HOLDER_AGE_MONTHS) > today);
  return isAmbiguous || hasPossibleExpiry || hasPossibleCompletion ? undefined : expiry;
}

/** The document's last valid day, or undefined if that is unclear. */
export function determineExpiry(passes: DocumentFacts[], kind: DocumentKind, today: LocalDate): LocalDate | undefined {
  const printedExpiry = resolveDate(passes, 'expiry').agreedValue;
  const expiry = printedExpiry ?? (kind === 'background' ? deriveFromCompletion(passes, today) : undefined);
  if (!expiry || expiry > addLocalMonths(today, MAX_MONTHS_AHEAD[kind])) return undefined;
  const startDates = [...resolveDate(passes, 'completion').trustedValues, ...resolveDate(passes, 'issue').trustedValues];
  return startDates.some((date) => date > today || (printedExpiry && date >= printedExpiry)) ? undefined : expiry;
}
