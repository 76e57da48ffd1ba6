import {File, Paths} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';
import {Share} from 'react-native';
import {EXPORT_DIRECTORY_NAME} from './clearCachedFiles';

export async function shareText(message: string): Promise<void> {
  await Share.share({message});
}

/** Offers `content` as a file through the share sheet. `fileName` must not contain user input. */
export async function exportTextFile(fileName: string, content: string, mimeType: string): Promise<void> {
  const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName);
  file.create({overwrite: true, intermediates: true});
  file.write(content);
  await shareAsync(file.uri, {mimeType});
}
