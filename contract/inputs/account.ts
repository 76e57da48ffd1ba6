import {z} from 'zod';
import {NOTICE_CATEGORIES} from '../events';
import {onboardingSchema} from './auth';
import {childProfileSchema} from './family';
import {emailSchema, usernameSchema, zipSchema} from './fields';

export const signUpSchema = onboardingSchema.extend({guardianEmail: emailSchema.optional()});
export type SignUpInput = z.infer<typeof signUpSchema>;

export const profileSchema = childProfileSchema.extend({username: usernameSchema});

export const homeZipSchema = z.object({zip: zipSchema});

export const mutableCategorySchema = z.enum(NOTICE_CATEGORIES).exclude(['account']);
export type MutableCategory = z.infer<typeof mutableCategorySchema>;

export const noticePreferenceSchema = z.object({category: mutableCategorySchema, channel: z.enum(['push', 'email']), isEnabled: z.boolean()});
export type NoticePreferenceInput = z.infer<typeof noticePreferenceSchema>;
