import {type BookingRequest} from '@repside/contract/inputs/bookings';
import {calculatePriceCents} from '@repside/contract/money';
import {type SampleTrainer} from './createTrainer';

export interface BookingRequestOptions extends Partial<Omit<BookingRequest, 'startAt'>> {
  trainer: SampleTrainer;
  athlete: {id: string};
  startAt: Date | string;
  /** Null asks a guardian. */
  cardId: string | null;
}

/** The body of `POST /bookings`. Defaults to 60 minutes at the trainer's place, at their rate. */
export const buildBookingRequest = ({trainer, athlete, startAt, minutes = 60, ...overrides}: BookingRequestOptions): BookingRequest => ({
  trainerId: trainer.id,
  athleteId: athlete.id,
  startAt: new Date(startAt).toISOString(),
  minutes,
  locationId: trainer.location.id,
  address: '',
  note: '',
  priceCents: calculatePriceCents(trainer.hourlyRateCents, minutes),
  ...overrides,
});
