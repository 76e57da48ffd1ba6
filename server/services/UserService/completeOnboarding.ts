import {type SignUpInput} from '@repside/contract/inputs/account';
import {RequestError} from '#server/RequestError';
import {isMinor} from '#server/rules/accountStatus';
import {runTransaction, type ServerContext} from '#server/ServerContext';
import {type Session} from '#server/services/AuthService/sessions';
import {createOwnGuardianLink, validateLinkRecipient} from '#server/services/FamilyService/sendLinks';
import {createUser} from './createUser';

/** Creates the user. A minor in a launch state who gave `guardianEmail` also sends that address a guardian link. */
export async function completeOnboarding(context: ServerContext, session: Session, {guardianEmail, ...input}: SignUpInput): Promise<void> {
  if (session.viewer) throw new RequestError('forbidden', 'Your account is already set up');
  if (guardianEmail) await validateLinkRecipient(context, session.email, guardianEmail, 'guardianEmail');
  await runTransaction(context, async (transaction) => {
    const user = await createUser(transaction, {...input, authId: session.identityId});
    if (guardianEmail && isMinor(user, context.clock.now()) && !user.awaitsLaunch) await createOwnGuardianLink(transaction, user.id, guardianEmail);
  });
}
