import {INVITE_DIRECTIONS, INVITE_STATUSES} from '@repside/contract/invites';
import {z} from 'zod';
import {instantSchema} from '#server/api/commonSchemas';

export const inviteItemSchema = z.object({
  id: z.string(),
  direction: z.enum(INVITE_DIRECTIONS),
  title: z.string(),
  subtitle: z.string(),
  status: z.enum(INVITE_STATUSES),
  path: z.string(),
  createdAt: instantSchema,
}).meta({id: 'InviteItem'});
