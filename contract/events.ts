import {z} from 'zod';

/** Users can mute each category per channel, except `account`. */
export const NOTICE_CATEGORIES = ['bookings', 'reminders', 'payouts', 'reviews', 'teams', 'facilities', 'videos', 'account'] as const;
export type NoticeCategory = (typeof NOTICE_CATEGORIES)[number];

export const pushMessageSchema = z.object({title: z.string(), text: z.string(), path: z.string()});
export type PushMessage = z.infer<typeof pushMessageSchema>;

/** `ready` acknowledges authentication. `changed` tells the app to refetch, and carries a push unless the user muted it. */
export const realtimeEventSchema = z.discriminatedUnion('type', [
  z.object({type: z.literal('ready')}),
  z.object({type: z.literal('changed'), push: pushMessageSchema.optional()}),
]);
export type RealtimeEvent = z.infer<typeof realtimeEventSchema>;
