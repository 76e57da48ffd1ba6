import {type PickedFile} from '@/types/PickedFile';
import {type ClipReader} from './types/ClipReader';

// A picked file does not survive a reload. Cache Storage keeps a copy on disk and returns it as a disk-backed Blob.
const CACHE_NAME = 'repside-uploads';

export async function storeClip(videoId: string, clip: PickedFile): Promise<void> {
  await (await caches.open(CACHE_NAME)).put(`/${videoId}`, new Response(clip.file));
}

export async function openClip(videoId: string): Promise<ClipReader | undefined> {
  const response = await (await caches.open(CACHE_NAME)).match(`/${videoId}`);
  const blob = await response?.blob();
  return blob && {size: blob.size, slice: async (start, end) => ({value: blob.slice(start, end), done: end >= blob.size}), close() {}};
}

export async function listStoredClipIds(): Promise<string[]> {
  const requests = await (await caches.open(CACHE_NAME)).keys();
  return requests.map(({url}) => new URL(url).pathname.slice(1));
}

export async function deleteClip(videoId: string): Promise<void> {
  await (await caches.open(CACHE_NAME)).delete(`/${videoId}`);
}
