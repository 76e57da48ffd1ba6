import {
  isVideoTooLong, MAX_VIDEO_BYTES, MAX_VIDEO_SECONDS, NOT_A_VIDEO_MESSAGE, VIDEO_TOO_LARGE_MESSAGE, VIDEO_TOO_LONG_MESSAGE,
} from '@repside/contract/videos';
import {Platform} from 'react-native';
import {type PickedFile} from '@/types/PickedFile';
import {DeviceError} from '@/utils/requestErrors';
import {type MediaSource, pickMedia} from './pickMedia';

// The picker reports milliseconds on phones and seconds in browsers.
const DURATION_UNITS_PER_SECOND = Platform.OS === 'web' ? 1 : 1000;

/** Resolves to undefined if the user cancels or denies the permission. Throws a `DeviceError` for a clip that the server would refuse. */
export async function pickClip(source: MediaSource): Promise<PickedFile | undefined> {
  // Only iOS has a trimming screen; on Android, `allowsEditing` applies to photos.
  const asset = await pickMedia(source, {mediaTypes: 'videos', videoMaxDuration: MAX_VIDEO_SECONDS, allowsEditing: Platform.OS === 'ios'});
  if (!asset) return undefined;
  if (asset.type === 'image') throw new DeviceError(NOT_A_VIDEO_MESSAGE);
  if (asset.duration && Number.isFinite(asset.duration) && isVideoTooLong(asset.duration / DURATION_UNITS_PER_SECOND)) {
    throw new DeviceError(VIDEO_TOO_LONG_MESSAGE);
  }
  // `file` exists only in browsers, which do not compress. A phone checks the size after compression.
  if (asset.file && asset.file.size > MAX_VIDEO_BYTES) throw new DeviceError(VIDEO_TOO_LARGE_MESSAGE);
  return {uri: asset.uri, file: asset.file};
}
