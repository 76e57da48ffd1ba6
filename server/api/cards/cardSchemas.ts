import {z} from 'zod';

export const savedCardSchema = z.object({id: z.string(), brand: z.string(), last4: z.string(), expiryMonth: z.number(), expiryYear: z.number()})
  .meta({id: 'SavedCard'});
