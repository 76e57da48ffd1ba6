import {addLocalDays, getLocalDate, resolveInstant} from '@repside/contract/time';
import {createAccount} from '#dev/factories/createAccount';
import {insertPaidBooking} from '#dev/factories/insertBooking';
import {type SampleWorld} from '#dev/samples/SampleWorld';
import {reportProblem} from '#server/services/BookingService/problemReports';

const REPORTS = [
  {name: 'Noel Hartigan', reason: 'no_show', details: 'I waited at the north courts for 40 minutes.'},
  {name: 'Carla Whitlock', reason: 'cut_short', details: 'The lights went off after half an hour and we stopped.'},
] as const;

/** Reports yesterday evening's session with each of the last trainers. */
export async function seedProblemReports({stack, trainers}: SampleWorld): Promise<void> {
  for (const [index, {name, ...problem}] of REPORTS.entries()) {
    const trainer = trainers.at(-1 - index)!;
    const athlete = await createAccount(stack, {name, age: 18, zip: trainer.zip});
    const startAt = resolveInstant(addLocalDays(getLocalDate(stack.clock.now(), trainer.timeZone), -1), 19 * 60, trainer.timeZone);
    const booking = await insertPaidBooking(stack, {trainer, athlete, startAt});
    if (booking) await reportProblem(stack.context, athlete, booking.id, problem);
  }
}
