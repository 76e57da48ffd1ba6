import {randomUUID} from 'node:crypto';
import {and, eq, not, notExists} from 'drizzle-orm';
import {images, users} from '#server/db/schema/accounts';
import {requireRecord} from '#server/RequestError';
import {type ServerContext} from '#server/ServerContext';
import {consumeRateLimit, type RateLimit} from '#server/services/RateLimitService/rateLimits';
import {buildVisibleUserCondition} from '#server/services/UserService/userVisibility';
import {resizePhoto} from './resizePhoto';

const UPLOAD_LIMIT: RateLimit = {name: 'image-upload', maxCount: 30, windowMinutes: 60};

const buildImageKey = (imageId: string): string => `images/${imageId}.jpg`;

/** The URL is relative to the API's origin. */
export const buildImageUrl = (imageId: string | null): string | null => imageId && `/images/${imageId}`;

/** Stores a profile photo or logo and returns its id. */
export async function storeImage(context: ServerContext, ownerId: string, file: Buffer): Promise<string> {
  await consumeRateLimit(context, UPLOAD_LIMIT, ownerId);
  const id = randomUUID();
  await context.media.writeFile(buildImageKey(id), await resizePhoto(context, file));
  await context.db.insert(images).values({id, ownerId, createdAt: context.clock.now()});
  return id;
}

/** The profile photo of a deleted user or a locked child is not found. */
export async function readImage({db, media, clock}: ServerContext, imageId: string): Promise<Buffer> {
  const hiddenUsers = db.select({id: users.id}).from(users).where(and(eq(users.avatarImageId, imageId), not(buildVisibleUserCondition(clock.now()))));
  const [image] = await db.select().from(images).where(and(eq(images.id, imageId), notExists(hiddenUsers)));
  return media.readFile(buildImageKey(requireRecord(image, 'photo').id));
}

/** Call before storing an `imageId` that came from a request. */
export async function assertImageOwner({db}: ServerContext, imageId: string, ownerId: string): Promise<void> {
  const [image] = await db.select().from(images).where(and(eq(images.id, imageId), eq(images.ownerId, ownerId)));
  requireRecord(image, 'photo');
}

export async function deleteImage({db, media}: ServerContext, imageId: string): Promise<void> {
  await db.delete(images).where(eq(images.id, imageId));
  await media.removePath(buildImageKey(imageId));
}
