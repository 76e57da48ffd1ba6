import {type SignUpInput} from '@repside/contract/inputs/account';
import {RequestError} from '#server/RequestError';
import {isMinor} from '#server/rules/accountStatus';
import {runTransaction, type ServerContext} from '#server/ServerContext';
import {type Session} from '#server/services/AuthService/sessions';
import {sendFamilyNotice} from '#server/services/FamilyService/sendFamilyNotice';
import {createOwnGuardianLink, validateLinkRecipient} from '#server/services/FamilyService/sendLinks';
import {createUser} from './createUser';

const PARENT_WELCOME = {
  type: 'parent_joined',
  title: 'Welcome to Repside',
  text: 'Start by adding your children in Family. You can then book trainers and join teams for them.',
};

/** Creates the user. A minor in a launch state who gave `guardianEmail` also sends that address a guardian link. */
export async function completeOnboarding(context: ServerContext, session: Session, {guardianEmail, ...input}: SignUpInput): Promise<void> {
  if (session.viewer) throw new RequestError('forbidden', 'Your account is already set up');
  if (guardianEmail) await validateLinkRecipient(context, session.email, guardianEmail, 'guardianEmail');
  await runTransaction(context, async (transaction) => {
    const user = await createUser(transaction, {...input, authId: session.identityId});
    if (user.awaitsLaunch) return;
    if (user.role === 'parent') await sendFamilyNotice(transaction, user.id, PARENT_WELCOME);
    if (guardianEmail && isMinor(user, context.clock.now())) await createOwnGuardianLink(transaction, user.id, guardianEmail);
  });
}
