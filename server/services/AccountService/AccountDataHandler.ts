import {type ServerContext} from '#server/ServerContext';

export type DeactivationCause = 'account_deleted' | 'consent_revoked';

/** How one feature takes part in downloading, deleting and erasing an account. */
export interface AccountDataHandler {
  /** Named sections of the user's data download. */
  exportData(context: ServerContext, userId: string): Promise<Record<string, unknown>>;
  /** Sentences that tell the user what deletion will do. */
  describeDeletion?(context: ServerContext, userId: string): Promise<string[]>;
  /** Locks, in one order, the records that `deactivateUser` then changes for each of `userIds`. Locking them user by user could deadlock. */
  lockRecords?(transaction: ServerContext, userIds: string[]): Promise<unknown>;
  /** Runs in the transaction that soft-deletes the user or revokes a child's consent, before the user is hidden. */
  deactivateUser?(transaction: ServerContext, userId: string, cause: DeactivationCause): Promise<void>;
  /** Removes the user's personal data and files. Runs outside a transaction and must be idempotent. The `users` row remains, anonymised. */
  eraseData(context: ServerContext, userId: string): Promise<void>;
}
