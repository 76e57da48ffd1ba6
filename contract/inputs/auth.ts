import {z} from 'zod';
import {SELECTABLE_ROLES} from '../roles';
import {emailSchema, localDateSchema, nameSchema, usernameSchema, zipSchema} from './fields';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_TTL_MINUTES = 10;

export const codeRequestSchema = z.object({email: emailSchema});

export const codeVerificationSchema = z.object({
  email: emailSchema,
  code: z.string().max(20).overwrite((text) => text.replace(/[\s-]/g, '')).regex(/^\d{6}$/, 'Enter the 6-digit code'),
});

export const onboardingSchema = z.object({
  role: z.enum(SELECTABLE_ROLES, 'Choose a role'),
  name: nameSchema,
  username: usernameSchema,
  birthDate: localDateSchema,
  zip: zipSchema,
});
