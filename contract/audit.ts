export const AUDIT_ACTIONS = [
  'document_viewed',
  'document_approved',
  'document_rejected',
  'document_flagged',
  'trainer_suspended',
  'trainer_reinstated',
  'review_kept',
  'review_hidden',
  'review_reply_removed',
  'booking_refunded',
  'booking_released',
  'refund_repaid',
  'video_restored',
  'video_removed',
  'admin_granted',
] as const;

export type AuditAction = (typeof AUDIT_ACTIONS)[number];
