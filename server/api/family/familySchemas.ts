import {z} from 'zod';
import {instantSchema} from '#server/api/commonSchemas';
import {CONSENT_STATES} from '#server/rules/accountStatus';

export const linkStatusSchema = z.enum(['sent', 'answered', 'awaiting_approval', 'accepted', 'declined']);

const childSummaryFields = {
  id: z.string(),
  name: z.string(),
  username: z.string().nullable(),
  age: z.number(),
  avatarUrl: z.string().nullable(),
  consent: z.enum(CONSENT_STATES),
  removalAt: instantSchema.nullable(),
};

const guardianFields = {id: z.string(), name: z.string(), email: z.string(), avatarUrl: z.string().nullable()};

const guardianInviteItemSchema = z.object({
  id: z.string(),
  status: linkStatusSchema,
  childName: z.string(),
  email: z.string(),
  adultName: z.string().nullable(),
  path: z.string().nullable(),
}).meta({id: 'GuardianInvite'});

export const familySchema = z.object({
  children: z.array(z.object(childSummaryFields).meta({id: 'ChildSummary'})),
  guardians: z.array(z.object(guardianFields)),
  invites: z.array(guardianInviteItemSchema),
}).meta({id: 'Family'});

export const childDetailSchema = z.object({
  ...childSummaryFields,
  birthDate: z.string(),
  zip: z.string(),
  city: z.string(),
  state: z.string(),
  avatarImageId: z.string().nullable(),
  allowsPosting: z.boolean(),
  verifiedAt: instantSchema.nullable(),
  isDependent: z.boolean(),
  canGiveConsent: z.boolean(),
  needsCardCheck: z.boolean(),
  guardians: z.array(z.object({...guardianFields, canRemove: z.boolean()}).meta({id: 'ChildGuardian'})),
  invites: z.array(guardianInviteItemSchema),
}).meta({id: 'ChildDetail'});

export const consentRequestSchema = z.object({
  status: z.enum(['not_sent', 'sent', 'declined', 'expired', 'revoked']),
  parentEmail: z.string().nullable(),
  removalAt: instantSchema.nullable(),
}).meta({id: 'ConsentRequest'});

export const guardianLinkSchema = z.object({
  kind: z.enum(['consent', 'own_consent', 'teen', 'second_guardian']),
  status: linkStatusSchema,
  email: z.string(),
  invitation: z.object({childName: z.string(), senderName: z.string(), hasAccount: z.boolean()}).meta({id: 'GuardianInvitation'}).nullable(),
}).meta({id: 'GuardianLink'});
