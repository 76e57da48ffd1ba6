import {z} from 'zod';
import {codeVerificationSchema} from './auth';
import {emailSchema, localDateSchema, nameSchema, usernameSchema, zipSchema} from './fields';

export const guardianInviteSchema = z.object({email: emailSchema});

export const newChildSchema = z.object({name: nameSchema, birthDate: localDateSchema});
export type NewChildInput = z.infer<typeof newChildSchema>;

export const childProfileSchema = newChildSchema.extend({zip: zipSchema, avatarImageId: z.uuid().toLowerCase().nullable()});
export type ChildProfileInput = z.infer<typeof childProfileSchema>;

export const childSignInSchema = z.object({email: emailSchema, username: usernameSchema});
export type ChildSignInInput = z.infer<typeof childSignInSchema>;

export const childSignInVerificationSchema = codeVerificationSchema.extend(childSignInSchema.shape);
export type ChildSignInVerificationInput = z.infer<typeof childSignInVerificationSchema>;

export const consentChoicesSchema = z.object({
  isGuardian: z.literal(true, 'Switch this on to continue'),
  allowsPosting: z.boolean().default(false),
});

export const linkAnswerSchema = consentChoicesSchema.extend({
  childBirthDate: localDateSchema,
  /** Null when the invited address already has an account. */
  adult: z.object({name: nameSchema, birthDate: localDateSchema}).nullable(),
});
export type LinkAnswerInput = z.infer<typeof linkAnswerSchema>;
