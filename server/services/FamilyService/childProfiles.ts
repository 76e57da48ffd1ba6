import {type ChildProfileInput, type NewChildInput} from '@repside/contract/inputs/family';
import {ADULT_AGE, getFirstName} from '@repside/contract/people';
import {MAX_CHILDREN_PER_GUARDIAN} from '@repside/contract/privacy';
import {guardianships} from '#server/db/schema/accounts';
import {createFieldError, RequestError, requireRecord} from '#server/RequestError';
import {isLocked, isMinor} from '#server/rules/accountStatus';
import {runTransaction, type ServerContext} from '#server/ServerContext';
import {type Viewer} from '#server/services/AuthService/sessions';
import {consumeRateLimit, type RateLimit} from '#server/services/RateLimitService/rateLimits';
import {createUser} from '#server/services/UserService/createUser';
import {lockUser} from '#server/services/UserService/lockUser';
import {updateProfile} from '#server/services/UserService/updateProfile';
import {listChildren, requireDependent} from './familyMembers';

const ADD_CHILD_LIMIT: RateLimit = {name: 'add-child', maxCount: 30, windowMinutes: 60};

/** Creates an athlete without a sign-in. Under 13, the child is locked until the guardian gives consent. */
export async function addChild(context: ServerContext, viewer: Viewer, input: NewChildInput): Promise<{id: string; needsConsent: boolean}> {
  const now = context.clock.now();
  if (isMinor(viewer, now)) throw new RequestError('forbidden', `A guardian has to be ${ADULT_AGE} or older`);
  if (!isMinor({...input, timeZone: viewer.timeZone}, now)) throw createFieldError('birthDate', `From age ${ADULT_AGE}, athletes sign up themselves`);
  await consumeRateLimit(context, ADD_CHILD_LIMIT, viewer.id);

  return runTransaction(context, async (transaction) => {
    requireRecord(await lockUser(transaction, viewer.id), 'account');
    const children = await listChildren(transaction, viewer.id);
    const isDuplicate = children.some(({name, birthDate}) => name.toLowerCase() === input.name.toLowerCase() && birthDate === input.birthDate);
    if (isDuplicate) throw createFieldError('name', `${getFirstName(input.name)} is already in your family`);
    if (children.length >= MAX_CHILDREN_PER_GUARDIAN) throw new RequestError('conflict', `A guardian can have at most ${MAX_CHILDREN_PER_GUARDIAN} children`);

    const child = await createUser(transaction, {...input, authId: null, username: null, role: 'athlete', zip: viewer.zip});
    await transaction.db.insert(guardianships).values({guardianId: viewer.id, childId: child.id, createdAt: now});
    return {id: child.id, needsConsent: isLocked({...child, consentStatus: null}, now)};
  });
}

/** Refused for a locked child, about whom nothing more may be collected. */
export async function updateChild(context: ServerContext, viewer: Viewer, childId: string, input: ChildProfileInput): Promise<void> {
  const child = await requireDependent(context, viewer.id, childId);
  if (isLocked(child, context.clock.now())) throw new RequestError('conflict', `Give consent for ${getFirstName(child.name)} first`);
  await updateProfile(context, viewer.id, childId, input);
}
