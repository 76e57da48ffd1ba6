import {MEGABYTE} from '@repside/contract/limits';
import {debounce} from 'es-toolkit';
import {DetailedError, Upload} from 'tus-js-client';
import {openClip} from './clipStorage';

/**
 * - `ended`: the server expects no more bytes, because it has them all or the video was deleted.
 * - `interrupted`: a later attempt can resume.
 * - `refused` and `clip_missing`: an automatic retry would fail the same way.
 */
export type SendOutcome = 'ended' | 'interrupted' | 'refused' | 'clip_missing';

interface SendOptions {
  videoId: string;
  url: string;
  token: string;
  signal: AbortSignal;
  onProgress(sentBytes: number): void;
  onChunkAccepted(acceptedBytes: number): void;
}

const CHUNK_BYTES = 5 * MEGABYTE;
// A connection can die without an error, and tus-js-client has no timeout of its own.
const STALL_TIMEOUT_MS = 45_000;
const TRANSIENT_CLIENT_STATUS_CODES = [408, 409, 423, 429];

function classifyError(error: Error): SendOutcome {
  const statusCode = error instanceof DetailedError ? error.originalResponse?.getStatus() : undefined;
  if (!statusCode || statusCode >= 500 || TRANSIENT_CLIENT_STATUS_CODES.includes(statusCode)) return 'interrupted';
  return statusCode === 404 ? 'ended' : 'refused';
}

/** Makes one attempt to send a stored clip from the server's offset. Never rejects. */
export async function sendClip({videoId, url, token, signal, onProgress, onChunkAccepted}: SendOptions): Promise<SendOutcome> {
  const reader = await openClip(videoId).catch(() => undefined);
  if (!reader) return 'clip_missing';
  if (signal.aborted) return 'interrupted';

  return new Promise((resolve) => {
    const restartStallTimer = debounce(() => endAttempt('interrupted'), STALL_TIMEOUT_MS);
    // tus-js-client only passes its first argument on to `fileReader`.
    const upload = new Upload(reader as unknown as Blob, {
      fileReader: {openFile: async () => reader},
      uploadUrl: url,
      headers: {authorization: `Bearer ${token}`},
      chunkSize: CHUNK_BYTES,
      retryDelays: null,
      fingerprint: async () => videoId,
      storeFingerprintForResuming: false,
      onProgress(sentBytes) {
        restartStallTimer();
        onProgress(sentBytes);
      },
      onChunkComplete: (chunkBytes, acceptedBytes) => onChunkAccepted(acceptedBytes),
      onSuccess: () => endAttempt('ended'),
      onError: (error) => endAttempt(classifyError(error)),
    });
    function endAttempt(outcome: SendOutcome): void {
      restartStallTimer.cancel();
      void upload.abort();
      resolve(outcome);
    }
    signal.addEventListener('abort', () => endAttempt('interrupted'));
    restartStallTimer();
    upload.start();
  });
}
