import {eq, ne} from 'drizzle-orm';
import {difference} from 'es-toolkit';
import {type DeviceDatabase} from '@/db/openDeviceDatabase';
import {queuedUploads} from '@/db/schema';
import {type PickedFile} from '@/types/PickedFile';
import {deleteClip, listStoredClipIds, storeClip} from './clipStorage';

export type UploadRow = typeof queuedUploads.$inferSelect;

async function deleteClipsExcept(videoIds: string[]): Promise<void> {
  for (const videoId of difference(await listStoredClipIds(), videoIds)) await deleteClip(videoId);
}

/** The persistent half of the upload queue: one SQLite row and one file per upload. */
export class UploadStore {
  constructor(private readonly database: Promise<DeviceDatabase | null>) {}

  /** Returns the rows of `storageId`, oldest first, and deletes every other row and file. */
  async loadUploads(storageId: string): Promise<UploadRow[]> {
    const db = await this.database;
    if (!db) return [];
    await db.delete(queuedUploads).where(ne(queuedUploads.storageId, storageId));
    const rows = await db.select().from(queuedUploads).orderBy(queuedUploads.createdAt);
    await deleteClipsExcept(rows.map(({videoId}) => videoId));
    return rows;
  }

  async insertUpload(row: UploadRow, clip: PickedFile): Promise<void> {
    await storeClip(row.videoId, clip);
    await (await this.database)?.insert(queuedUploads).values(row);
  }

  async saveProgress(videoId: string, sentBytes: number): Promise<void> {
    await (await this.database)?.update(queuedUploads).set({sentBytes}).where(eq(queuedUploads.videoId, videoId));
  }

  async deleteUpload(videoId: string): Promise<void> {
    await (await this.database)?.delete(queuedUploads).where(eq(queuedUploads.videoId, videoId));
    await deleteClip(videoId);
  }

  async deleteAllUploads(): Promise<void> {
    await (await this.database)?.delete(queuedUploads);
    await deleteClipsExcept([]);
  }
}
