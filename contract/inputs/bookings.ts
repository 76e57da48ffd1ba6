import {z} from 'zod';
import {SESSION_MINUTES} from '../money';
import {createTextSchema} from './fields';

export const bookingRequestSchema = z.object({
  trainerId: z.uuid(),
  startAt: z.iso.datetime({offset: true, error: 'Choose a time'}),
  minutes: z.literal(SESSION_MINUTES),
  locationId: z.uuid('Choose a place'),
  note: createTextSchema(500),
  cardId: z.string().min(1, 'Add a card').max(255),
});
export type BookingRequest = z.infer<typeof bookingRequestSchema>;
