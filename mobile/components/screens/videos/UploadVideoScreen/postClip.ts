import {type VideoDetails} from '@repside/contract/inputs/videos';
import {MAX_VIDEO_BYTES, VIDEO_TOO_LARGE_MESSAGE} from '@repside/contract/videos';
import {createVideo, deleteVideo} from '@/generated/sdk.gen';
import {type PickedFile} from '@/types/PickedFile';
import {DeviceError} from '@/utils/requestErrors';
import {compressClip} from '@/utils/UploadService/compressClip';
import {type UploadService} from '@/utils/UploadService/UploadService';

/** Compresses the clip, creates its video and queues the upload. Returns the video's id. */
export async function postClip(
  uploads: UploadService,
  {clip, ...details}: VideoDetails & {clip: PickedFile},
  onCompressionProgress: (fraction: number) => void,
): Promise<string> {
  const compressedClip = await compressClip(clip, onCompressionProgress);
  if (compressedClip.sizeBytes > MAX_VIDEO_BYTES) throw new DeviceError(VIDEO_TOO_LARGE_MESSAGE);
  const {id, uploadUrl} = (await createVideo({body: {...details, sizeBytes: compressedClip.sizeBytes}})).data;
  try {
    await uploads.addUpload(id, uploadUrl, compressedClip);
  } catch {
    await deleteVideo({path: {id}, throwOnError: false});
    throw new DeviceError('We couldn’t save the clip on this device. Free up some space and try again.');
  }
  return id;
}
