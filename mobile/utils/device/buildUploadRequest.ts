import {type PickedFile} from '@/types/PickedFile';

interface UploadRequest<Fields> {
  body: Fields & {file: Blob};
  bodySerializer(): FormData;
  headers: Record<string, string>;
  timeout: number;
}

const UPLOAD_TIMEOUT_MS = 180_000;

/** Options for a multipart function of the generated client: `uploadImage(buildUploadRequest(asset, {}))`. */
export function buildUploadRequest<Fields extends Record<string, string>>(picked: PickedFile, fields: Fields): UploadRequest<Fields> {
  // React Native's FormData streams a `{uri}` descriptor from disk, which the generated serializer would turn into JSON.
  const descriptor: unknown = {uri: picked.uri, name: 'upload', type: picked.mimeType ?? 'application/octet-stream'};
  const file = picked.file ?? descriptor as Blob;
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields)) formData.append(name, value);
  formData.append('file', file);
  return {body: {...fields, file}, bodySerializer: () => formData, headers: {'Content-Type': 'multipart/form-data'}, timeout: UPLOAD_TIMEOUT_MS};
}
