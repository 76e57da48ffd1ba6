import {type PickedFile} from '@/types/PickedFile';
import {type CompressedClip} from './types/CompressedClip';

/** A browser uploads the original, and the server compresses it. */
export const compressClip = async (clip: PickedFile): Promise<CompressedClip> => ({...clip, sizeBytes: clip.file?.size ?? 0});
