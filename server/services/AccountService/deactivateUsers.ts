import {type ServerContext} from '#server/ServerContext';
import {type DeactivationCause} from './AccountDataHandler';
import {accountDataHandlers} from './accountDataHandlers';

/**
 * Runs each feature's handler for all of `userIds` before the next feature's, so that a family takes its locks in the same order as one user.
 * The caller holds the locks of the users.
 */
export async function deactivateUsers(transaction: ServerContext, userIds: string[], cause: DeactivationCause): Promise<void> {
  for (const handler of accountDataHandlers) {
    await handler.lockRecords?.(transaction, userIds);
    for (const userId of userIds) await handler.deactivateUser?.(transaction, userId, cause);
  }
}
