import * as ImagePicker from 'expo-image-picker';
import {atom, getDefaultStore} from 'jotai';

export type MediaSource = 'camera' | 'library';

/** Set when a permission is denied; `PermissionSheet` then explains it and links to Settings. */
export const deniedSourceAtom = atom<MediaSource | null>(null);

const SOURCES = {
  camera: {requestPermission: ImagePicker.requestCameraPermissionsAsync, launchPicker: ImagePicker.launchCameraAsync},
  library: {requestPermission: ImagePicker.requestMediaLibraryPermissionsAsync, launchPicker: ImagePicker.launchImageLibraryAsync},
};

/** Resolves to undefined if the user cancels or denies the permission. */
export async function pickMedia(source: MediaSource, options: ImagePicker.ImagePickerOptions): Promise<ImagePicker.ImagePickerAsset | undefined> {
  const {requestPermission, launchPicker} = SOURCES[source];
  if ((await requestPermission()).granted) return (await launchPicker(options)).assets?.[0];
  getDefaultStore().set(deniedSourceAtom, source);
  return undefined;
}
