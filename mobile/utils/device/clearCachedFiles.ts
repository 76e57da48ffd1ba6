import {Paths} from 'expo-file-system';

export const EXPORT_DIRECTORY_NAME = 'Exports';

const PERSONAL_DIRECTORY_NAMES = [EXPORT_DIRECTORY_NAME, 'ImagePicker', 'DocumentPicker'];

/** Deletes exports, and the pickers' copies of photos and documents. */
export function clearCachedFiles(): void {
  for (const entry of Paths.cache.list().filter(({name}) => PERSONAL_DIRECTORY_NAMES.includes(name))) entry.delete();
}
