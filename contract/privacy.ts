// The server enforces these values, and the privacy notice and the FAQ quote them.
export const CONSENT_WAIT_DAYS = 14;
export const REVOKED_RETENTION_DAYS = 30;
export const ERASURE_DELAY_DAYS = 30;
/** Must not exceed `ERASURE_DELAY_DAYS`: activity rows quote other people's names, and only their expiry removes those. */
export const ACTIVITY_RETENTION_DAYS = ERASURE_DELAY_DAYS;
export const SUSPENSION_RETENTION_YEARS = 7;
export const GUARDIAN_LINK_TTL_DAYS = 7;
export const MAX_GUARDIANS_PER_CHILD = 4;
export const MAX_CHILDREN_PER_GUARDIAN = 12;
