import {desc, eq} from 'drizzle-orm';
import {pick} from 'es-toolkit';
import {getOnlyRow} from '#server/db/queries';
import {activities, identities, images, users} from '#server/db/schema/accounts';
import {type AccountDataHandler} from '#server/services/AccountService/AccountDataHandler';
import {buildImageUrl, deleteImage} from '#server/services/PhotoService/images';

const PROFILE_FIELDS = ['role', 'name', 'username', 'birthDate', 'zip', 'city', 'state', 'mutedPushCategories', 'mutedEmailCategories', 'createdAt'] as const;

export const userAccountData: AccountDataHandler = {
  async exportData({db, settings}, userId) {
    const {user, email} = getOnlyRow(await db.select({user: users, email: identities.email}).from(users)
      .leftJoin(identities, eq(identities.id, users.authId))
      .where(eq(users.id, userId)));
    const ownImages = await db.select().from(images).where(eq(images.ownerId, userId));
    const activityColumns = pick(activities, ['title', 'text', 'createdAt']);
    return {
      profile: {...pick(user, PROFILE_FIELDS), email},
      photos: ownImages.map(({id, createdAt}) => ({url: settings.PUBLIC_URL + buildImageUrl(id), createdAt})),
      activity: await db.select(activityColumns).from(activities).where(eq(activities.userId, userId)).orderBy(desc(activities.id)),
    };
  },

  async eraseData(context, userId) {
    await context.db.delete(activities).where(eq(activities.userId, userId));
    for (const {id} of await context.db.select().from(images).where(eq(images.ownerId, userId))) await deleteImage(context, id);
  },
};
