import {useCallback, useSyncExternalStore} from 'react';
import {type QueuedUpload} from '@/utils/UploadService/UploadService';
import {useRuntime} from './useRuntime';

/** Undefined unless this device is uploading the video. */
export function useQueuedUpload(videoId: string): QueuedUpload | undefined {
  const {uploads} = useRuntime();
  const subscribe = useCallback((onChange: () => void) => {
    uploads.events.on('change', onChange);
    return () => uploads.events.off('change', onChange);
  }, [uploads]);
  return useSyncExternalStore(subscribe, () => uploads.findUpload(videoId));
}
