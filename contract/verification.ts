export const DOCUMENT_KINDS = ['id', 'background'] as const;
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

export const DOCUMENT_KIND_LABELS: Record<DocumentKind, string> = {id: 'Government ID', background: 'Background check'};
/** For use inside a sentence. */
export const DOCUMENT_KIND_NOUNS: Record<DocumentKind, string> = {id: 'ID', background: 'background check'};

export const DOCUMENT_STATUSES = ['pending', 'needs_review', 'approved', 'rejected'] as const;
export type DocumentStatus = (typeof DOCUMENT_STATUSES)[number];

export const VERIFICATION_STATUSES = ['none', ...DOCUMENT_STATUSES] as const;
export type VerificationStatus = (typeof VERIFICATION_STATUSES)[number];

export const EXPIRED_REASON = 'Document expired';
export const RENEWAL_NOTICE_DAYS = 30;
export const MAX_DOCUMENT_PAGES = 10;

/** Why a document needs review, most important first. */
export const REVIEW_FLAG_LABELS = {
  unreadable: 'The text couldn’t be read',
  marked_invalid: 'It’s marked as void, revoked or otherwise not valid',
  wrong_kind: 'It doesn’t look like the right kind of document',
  result_not_passing: 'The result isn’t a clear pass',
  name_mismatch: 'The name doesn’t match the profile',
  birth_date_mismatch: 'The birth date doesn’t match the profile',
  stamp_unrecognised: 'A stamp or watermark on it needs a person to read it',
  name_not_found: 'It isn’t clear whose document this is',
  birth_date_not_found: 'No birth date could be read',
  result_unrecognised: 'A result on it needs a person to read it',
  result_not_found: 'No result could be read',
  expiry_unclear: 'It isn’t clear when it expires',
  duplicate_file: 'This file needs a second look',
  earlier_concern: 'An earlier document or account raised a concern',
  erased_suspension: 'This application needs a second look',
} as const;

export type ReviewFlag = keyof typeof REVIEW_FLAG_LABELS;
export const REVIEW_FLAGS = Object.keys(REVIEW_FLAG_LABELS) as ReviewFlag[];

/** True if the document counts against the trainer, rather than being merely unclear. */
export const hasAdverseFlag = (flags: ReviewFlag[]): boolean => flags.includes('result_not_passing') || flags.includes('marked_invalid');
