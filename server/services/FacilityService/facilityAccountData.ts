import {eq, inArray, or, type SQL} from 'drizzle-orm';
import {identities, users} from '#server/db/schema/accounts';
import {facilities, facilityBlocks, facilityHours, facilityLinks, facilitySpaces} from '#server/db/schema/facilities';
import {type ServerContext} from '#server/ServerContext';
import {type AccountDataHandler} from '#server/services/AccountService/AccountDataHandler';
import {deleteFacility} from './facilityDetails';
import {deleteTrainerLinks} from './linkChanges';
import {listOwnedFacilities} from './ownedFacilities';

/** Matches the user's links as a trainer, and invitations to their e-mail address. */
function buildUserLinkCondition({db}: ServerContext, userId: string): SQL | undefined {
  const email = db.select({email: identities.email}).from(identities).innerJoin(users, eq(users.authId, identities.id)).where(eq(users.id, userId));
  return or(eq(facilityLinks.trainerId, userId), eq(facilityLinks.invitedEmail, email));
}

export const facilityAccountData: AccountDataHandler = {
  async exportData(context, userId) {
    const {db} = context;
    const ownedFacilities = await db.select().from(facilities).where(eq(facilities.ownerId, userId));
    return {
      facilities: await Promise.all(ownedFacilities.map(async (facility) => ({
        ...facility,
        openingHours: await db.select().from(facilityHours).where(eq(facilityHours.facilityId, facility.id)),
        spaces: await db.select().from(facilitySpaces).where(eq(facilitySpaces.facilityId, facility.id)),
        blockedTime: await db.select().from(facilityBlocks).where(eq(facilityBlocks.facilityId, facility.id)),
      }))),
      facilityLinks: await db.select({facility: facilities.name, status: facilityLinks.status, createdAt: facilityLinks.createdAt}).from(facilityLinks)
        .innerJoin(facilities, eq(facilities.id, facilityLinks.facilityId))
        .where(buildUserLinkCondition(context, userId)),
    };
  },

  async describeDeletion(context, userId) {
    const ownedFacilities = await listOwnedFacilities(context, userId);
    return ownedFacilities.map(({name}) => `${name} will be removed and its trainers unlinked. Sessions already booked there stay booked.`);
  },

  async deactivateUser(transaction, userId) {
    for (const {id} of await listOwnedFacilities(transaction, userId)) await deleteFacility(transaction, userId, id);
    await deleteTrainerLinks(transaction, userId, 'trainer_deleted');
  },

  // Facility and space rows stay, blanked, because other people's bookings refer to them.
  async eraseData(context, userId) {
    const {db} = context;
    await db.delete(facilityLinks).where(buildUserLinkCondition(context, userId));
    const erased = await db.update(facilities).set({name: 'Former facility', description: '', street: '', logoImageId: null})
      .where(eq(facilities.ownerId, userId))
      .returning({id: facilities.id});
    const facilityIds = erased.map(({id}) => id);
    await db.delete(facilityBlocks).where(inArray(facilityBlocks.facilityId, facilityIds));
    await db.delete(facilityHours).where(inArray(facilityHours.facilityId, facilityIds));
  },
};
