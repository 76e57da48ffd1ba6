import {z} from 'zod';
import {createTextSchema} from './fields';
import {MAX_SPECIALTY_COUNT, removeDuplicates, specialtySchema} from './trainers';

export const MAX_REVIEW_LENGTH = 500;
export const REVIEW_EDIT_DAYS = 7;

export const REVIEW_REPORT_REASON_LABELS = {
  personal: 'Identifies a child or shares personal details',
  abusive: 'Abusive or hateful',
  untrue: 'Not about a real session',
  spam: 'Spam or advertising',
} as const;
export type ReviewReportReason = keyof typeof REVIEW_REPORT_REASON_LABELS;
export const REVIEW_REPORT_REASONS = Object.keys(REVIEW_REPORT_REASON_LABELS) as ReviewReportReason[];

export const REVIEW_DECISIONS = ['keep', 'hide', 'remove_reply'] as const;
export type ReviewDecision = (typeof REVIEW_DECISIONS)[number];

const STARS_MESSAGE = 'Choose 1 to 5 stars';
export const starsSchema = z.int(STARS_MESSAGE).min(1, STARS_MESSAGE).max(5, STARS_MESSAGE);

export const reviewInputSchema = z.object({
  stars: starsSchema,
  text: createTextSchema(MAX_REVIEW_LENGTH),
  specialties: z.array(specialtySchema).max(MAX_SPECIALTY_COUNT, `Choose at most ${MAX_SPECIALTY_COUNT}`).overwrite(removeDuplicates),
});
export type ReviewInput = z.infer<typeof reviewInputSchema>;

export const reviewReplySchema = z.object({text: createTextSchema(MAX_REVIEW_LENGTH).min(1, 'Write a reply')});

export const reviewReportSchema = z.object({reason: z.enum(REVIEW_REPORT_REASONS, 'Choose a reason')});
