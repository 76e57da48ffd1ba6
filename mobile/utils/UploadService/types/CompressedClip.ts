import {type PickedFile} from '@/types/PickedFile';

export interface CompressedClip extends PickedFile {
  sizeBytes: number;
}
