import {REVIEW_FLAG_LABELS, type ReviewFlag} from '@repside/contract/verification';

/** Unlike trainers, admins are told that another account is involved. */
export const ADMIN_FLAG_LABELS: Record<ReviewFlag, string> = {
  ...REVIEW_FLAG_LABELS,
  duplicate_file: 'Another account sent the same file',
  erased_suspension: 'The e-mail, or the name and birth date, match a suspended trainer who deleted their account',
};
