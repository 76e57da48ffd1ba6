import {Directory, File, FileMode, Paths} from 'expo-file-system';
import {type PickedFile} from '@/types/PickedFile';
import {type ClipReader} from './types/ClipReader';

// The system may empty the cache directory at any time. The path is derived on each use, because iOS moves the app's container on updates.
const getDirectory = (): Directory => new Directory(Paths.document, 'uploads');
const getFile = (videoId: string): File => new File(getDirectory(), videoId);

export async function storeClip(videoId: string, clip: PickedFile): Promise<void> {
  getDirectory().create({idempotent: true});
  await new File(clip.uri).move(getFile(videoId));
}

function readRange(file: File, start: number, end: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = start;
    return handle.readBytes(end - start);
  } finally {
    handle.close();
  }
}

/** Reads one chunk at a time; tus-js-client's own reader would load the whole file. Resolves to undefined if the clip is not stored. */
export async function openClip(videoId: string): Promise<ClipReader | undefined> {
  const file = getFile(videoId);
  if (!file.exists) return undefined;
  // With `done`, tus-js-client would measure the chunk by `size`, which only a Blob has. It ends the upload by the offset instead.
  return {size: file.size, slice: async (start, end) => ({value: readRange(file, start, end), done: false}), close() {}};
}

export async function listStoredClipIds(): Promise<string[]> {
  const directory = getDirectory();
  return directory.exists ? directory.list().map((entry) => entry.name) : [];
}

export async function deleteClip(videoId: string): Promise<void> {
  const file = getFile(videoId);
  if (file.exists) file.delete();
}
