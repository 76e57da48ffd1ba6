import {z} from 'zod';
import {SESSION_MINUTES} from '../money';
import {createLineSchema, createTextSchema, sportSchema} from './fields';

export const TRAINER_REASON_LABELS = {
  schedule: 'Schedule conflict',
  illness: 'Illness or injury',
  weather: 'Weather',
  place: 'The place isn’t available',
  distance: 'Too far to travel',
  fit: 'Not the right fit',
} as const;
export type TrainerReason = keyof typeof TRAINER_REASON_LABELS;

export const PROBLEM_REASON_LABELS = {
  no_show: 'The trainer didn’t show up',
  cut_short: 'The session was cut short',
  other: 'Something else went wrong',
} as const;
export type ProblemReason = keyof typeof PROBLEM_REASON_LABELS;

const MAX_AMOUNT_CENTS = 1_000_000;

const amountSchema = z.number().int().min(0).max(MAX_AMOUNT_CENTS);
const cardIdSchema = z.string().min(1, 'Add a card').max(255);
const startSchema = z.iso.datetime({offset: true, error: 'Choose a time'}).max(40).refine((text) => text >= '2000' && text < '2200', 'Choose a time');

export const bookingRequestSchema = z.object({
  trainerId: z.uuid().toLowerCase(),
  athleteId: z.uuid('Choose who is training').toLowerCase(),
  /** Defaults to the trainer's first sport. */
  sport: sportSchema.optional(),
  startAt: startSchema,
  minutes: z.literal(SESSION_MINUTES),
  /** One of the trainer's places, or null to train at `address`. */
  locationId: z.uuid('Choose a place').toLowerCase().nullable(),
  address: createLineSchema(200),
  note: createTextSchema(500),
  /** Null asks the athlete's guardians to approve and pay. */
  cardId: cardIdSchema.nullable(),
  /** The total that the user saw. The request is refused if the server's price differs. */
  priceCents: amountSchema,
}).refine(({locationId, address}) => locationId !== null || /[a-z]/i.test(address), {path: ['address'], error: 'Enter the street, city and ZIP code'});
export type BookingRequest = z.infer<typeof bookingRequestSchema>;

export const approvalSchema = z.object({cardId: cardIdSchema});

/** Only a trainer's `reason` and `message` are used. */
export const explanationSchema = z.object({
  reason: z.enum(Object.keys(TRAINER_REASON_LABELS) as TrainerReason[], 'Choose a reason').nullable(),
  message: createTextSchema(300),
});
export type Explanation = z.infer<typeof explanationSchema>;

/** `refundCents` is the refund that the user saw. The cancellation is refused if the server's refund differs. */
export const cancellationSchema = explanationSchema.extend({refundCents: amountSchema});
export type Cancellation = z.infer<typeof cancellationSchema>;

export const moveSchema = z.object({startAt: startSchema});

export const problemSchema = z.object({
  reason: z.enum(Object.keys(PROBLEM_REASON_LABELS) as ProblemReason[], 'Choose what went wrong'),
  details: createTextSchema(500),
}).refine(({reason, details}) => reason !== 'other' || details !== '', {path: ['details'], error: 'Tell us what happened'});
export type Problem = z.infer<typeof problemSchema>;
