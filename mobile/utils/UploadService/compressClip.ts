import {VIDEO_LONG_SIDE_PIXELS} from '@repside/contract/videos';
import {File} from 'expo-file-system';
import {Video as VideoCompressor} from 'react-native-compressor';
import {type PickedFile} from '@/types/PickedFile';
import {type CompressedClip} from './types/CompressedClip';

const PROGRESS_STEP_PERCENT = 5;

/** Compresses to 720p H.264. `onProgress` receives a fraction from 0 to 1. */
export async function compressClip(clip: PickedFile, onProgress: (fraction: number) => void): Promise<CompressedClip> {
  const options = {compressionMethod: 'auto', maxSize: VIDEO_LONG_SIDE_PIXELS, progressDivider: PROGRESS_STEP_PERCENT} as const;
  // The server reads codecs that a phone may lack, so a clip that fails to compress is sent as it is.
  const uri = await VideoCompressor.compress(clip.uri, options, onProgress).catch(() => clip.uri);
  return {uri, sizeBytes: new File(uri).size};
}
