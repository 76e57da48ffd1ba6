import {type ChildProfileInput} from '@repside/contract/inputs/family';
import {ADULT_AGE, CONSENT_AGE} from '@repside/contract/people';
import {eq} from 'drizzle-orm';
import {images, type UserRow, users} from '#server/db/schema/accounts';
import {createFieldError, requireRecord} from '#server/RequestError';
import {isMinor} from '#server/rules/accountStatus';
import {canChangeBirthDate} from '#server/rules/guardianship';
import {runTransaction, type ServerContext} from '#server/ServerContext';
import {assertImageOwner, deleteImage} from '#server/services/PhotoService/images';
import {requireZip} from '#server/services/PlaceService/requireZip';
import {publishChange} from '#server/services/RealtimeService/publishEvents';
import {restartVerification} from '#server/services/VerificationService/trainerStatus';
import {assertPlausibleAge} from './createUser';
import {lockUser} from './lockUser';
import {rethrowUsernameConflict} from './usernames';

type ProfileChanges = Partial<ChildProfileInput & {username: string}>;

function assertBirthDateChange(user: UserRow, birthDate: string, editorId: string, now: Date): void {
  const editor = editorId === user.id ? 'self' : 'guardian';
  assertPlausibleAge({...user, birthDate}, now);
  if (canChangeBirthDate(user, birthDate, editor, now)) return;
  if (editor === 'self' && isMinor(user, now)) throw createFieldError('birthDate', `You can’t change your birth date until you’re ${ADULT_AGE}`);
  throw createFieldError('birthDate', `A correction can’t move a birth date across age ${CONSENT_AGE} or ${ADULT_AGE}`);
}

/** Refuses a move out of the launch states, which would lock the user out of their bookings and teams. */
function resolveNewPlace(context: ServerContext, user: UserRow, zip: string): Partial<UserRow> {
  const place = requireZip(context, zip);
  const isServed = (state: string): boolean => user.role === 'admin' || context.settings.LAUNCH_STATES.includes(state);
  if (isServed(user.state) && !isServed(place.state)) throw createFieldError('zip', `Repside isn’t in ${place.city}, ${place.state} yet`);
  return {...place, awaitsLaunch: !isServed(place.state)};
}

/** Returns the row as it was before the change. */
async function applyChanges(transaction: ServerContext, editorId: string, userId: string, changes: ProfileChanges): Promise<UserRow> {
  const {db, clock} = transaction;
  const user = requireRecord(await lockUser(transaction, userId), 'account');
  const {name, birthDate, zip, avatarImageId} = {...user, ...changes};
  assertBirthDateChange(user, birthDate, editorId, clock.now());
  if (avatarImageId && avatarImageId !== user.avatarImageId) {
    await assertImageOwner(transaction, avatarImageId, editorId);
    // A child's photo is erased with the child, not with the guardian who uploaded it.
    await db.update(images).set({ownerId: userId}).where(eq(images.id, avatarImageId));
  }
  await db.update(users).set({...changes, ...resolveNewPlace(transaction, user, zip)}).where(eq(users.id, userId));
  if (user.role === 'trainer' && (name !== user.name || birthDate !== user.birthDate)) await restartVerification(transaction, userId);
  await publishChange(transaction, [userId]);
  return user;
}

/** `editorId` is the user or one of their guardians. */
export async function updateProfile(context: ServerContext, editorId: string, userId: string, changes: ProfileChanges): Promise<void> {
  const previous = await runTransaction(context, (transaction) => applyChanges(transaction, editorId, userId, changes)).catch(rethrowUsernameConflict);
  const {avatarImageId} = {...previous, ...changes};
  if (previous.avatarImageId && previous.avatarImageId !== avatarImageId) await deleteImage(context, previous.avatarImageId);
}
