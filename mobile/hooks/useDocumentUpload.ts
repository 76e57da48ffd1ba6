import {MAX_FILE_BYTES, MEGABYTE} from '@repside/contract/limits';
import {type DocumentKind} from '@repside/contract/verification';
import {useMutation, useQueryClient} from '@tanstack/react-query';
import {getDocumentAsync} from 'expo-document-picker';
import {useState} from 'react';
import {uploadDocument} from '@/generated/sdk.gen';
import {type PickedFile} from '@/types/PickedFile';
import {refreshQueries} from '@/utils/createQueryClient';
import {buildUploadRequest} from '@/utils/device/buildUploadRequest';
import {type MediaSource, pickMedia} from '@/utils/device/pickMedia';
import {DeviceError, parseRequestError} from '@/utils/requestErrors';

export type DocumentSource = MediaSource | 'files';

export interface DocumentUpload {
  /** From 0 to 1 while a file is being sent. */
  progress: number | undefined;
  errorMessage: string | undefined;
  start(source: DocumentSource): void;
}

async function pickDocument(source: DocumentSource): Promise<(PickedFile & {size?: number}) | undefined> {
  if (source === 'files') return (await getDocumentAsync({type: ['application/pdf', 'image/*'], base64: false})).assets?.[0];
  const asset = await pickMedia(source, {mediaTypes: 'images', quality: 0.85});
  return asset && {...asset, size: asset.fileSize};
}

export function useDocumentUpload(kind: DocumentKind): DocumentUpload {
  const queryClient = useQueryClient();
  const [progress, setProgress] = useState<number>();
  const upload = useMutation({
    meta: {skipErrorToast: true, skipRefresh: true},
    onMutate: () => setProgress(undefined),
    async mutationFn(source: DocumentSource) {
      const file = await pickDocument(source);
      if (!file) return;
      if ((file.size ?? 0) > MAX_FILE_BYTES) throw new DeviceError(`That file is over ${MAX_FILE_BYTES / MEGABYTE} MB. Try a photo or a smaller copy.`);
      setProgress(0);
      await uploadDocument({...buildUploadRequest(file, {kind}), onUploadProgress: (event) => setProgress(event.progress ?? 0)});
      // Awaited, so that the progress bar gives way to the new status and not to the previous one.
      await refreshQueries(queryClient);
    },
  });
  return {
    progress: upload.isPending ? progress : undefined,
    errorMessage: upload.error ? parseRequestError(upload.error).message : undefined,
    start: upload.mutate,
  };
}
