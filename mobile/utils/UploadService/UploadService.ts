import {focusManager, onlineManager} from '@tanstack/react-query';
import {EventEmitter} from 'eventemitter3';
import {type Credentials} from '@/utils/SessionService/SessionService';
import {sendClip, type SendOutcome} from './sendClip';
import {type CompressedClip} from './types/CompressedClip';
import {type UploadRow, type UploadStore} from './UploadStore';

export interface QueuedUpload extends UploadRow {
  /** Besides `queued` and `sending`, the outcome of the last attempt. */
  state: 'queued' | 'sending' | SendOutcome;
}

const BASE_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 15_000;

/** Sends clips one at a time, and retries an interrupted one for as long as the user stays signed in. */
export class UploadService {
  readonly events = new EventEmitter<{change: []}>();
  private readonly uploadsByVideoId = new Map<string, QueuedUpload>();
  private credentials: Credentials | undefined;
  private attempt: {videoId: string; controller: AbortController} | undefined;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(private readonly apiUrl: string, private readonly store: UploadStore) {}

  /** Resumes the uploads stored for this sign-in. Returns a function that pauses the queue. */
  startQueue(credentials: Credentials): () => void {
    this.credentials = credentials;
    const subscriptions = [onlineManager, focusManager].map((manager) => manager.subscribe(() => void this.sendNextUpload()));
    void this.restoreUploads(credentials);
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      this.pauseQueue();
    };
  }

  /** An ended upload stays in memory, so that a screen can show 100% until the server reports Processing. */
  findUpload(videoId: string): QueuedUpload | undefined {
    return this.uploadsByVideoId.get(videoId);
  }

  async addUpload(videoId: string, uploadUrl: string, clip: CompressedClip): Promise<void> {
    if (!this.credentials) throw new Error('addUpload requires a started queue');
    const row = {videoId, uploadUrl, storageId: this.credentials.storageId, sizeBytes: clip.sizeBytes, sentBytes: 0, createdAt: Date.now()};
    await this.store.insertUpload(row, clip);
    this.enqueueRows([row]);
  }

  retryUpload(videoId: string): void {
    this.updateUpload(videoId, {state: 'queued'});
    void this.sendNextUpload();
  }

  /** Stops the upload on this device. The caller deletes the video on the server. */
  async removeUpload(videoId: string): Promise<void> {
    if (this.attempt?.videoId === videoId) this.attempt.controller.abort();
    this.uploadsByVideoId.delete(videoId);
    this.events.emit('change');
    await this.store.deleteUpload(videoId);
  }

  async clearQueue(): Promise<void> {
    this.pauseQueue();
    this.uploadsByVideoId.clear();
    await this.store.deleteAllUploads();
  }

  private pauseQueue(): void {
    this.credentials = undefined;
    this.attempt?.controller.abort();
    clearTimeout(this.retryTimer);
  }

  private async restoreUploads({storageId}: Credentials): Promise<void> {
    this.enqueueRows(await this.store.loadUploads(storageId));
  }

  private enqueueRows(rows: UploadRow[]): void {
    // The user may have signed out while the store was busy.
    for (const row of rows.filter(({storageId}) => storageId === this.credentials?.storageId)) {
      this.uploadsByVideoId.set(row.videoId, {...row, state: 'queued'});
    }
    this.events.emit('change');
    void this.sendNextUpload();
  }

  private updateUpload(videoId: string, changes: Partial<QueuedUpload>): void {
    const upload = this.uploadsByVideoId.get(videoId);
    if (upload) this.uploadsByVideoId.set(videoId, {...upload, ...changes});
    this.events.emit('change');
  }

  private async sendNextUpload(): Promise<void> {
    const upload = [...this.uploadsByVideoId.values()].find(({state}) => state === 'queued' || state === 'interrupted');
    if (!upload || !this.credentials || this.attempt || !onlineManager.isOnline()) return;
    const {videoId} = upload;
    const controller = new AbortController();
    clearTimeout(this.retryTimer);
    this.attempt = {videoId, controller};
    this.updateUpload(videoId, {state: 'sending'});

    const outcome = await sendClip({
      videoId,
      url: this.apiUrl + upload.uploadUrl,
      token: this.credentials.token,
      signal: controller.signal,
      onProgress: (sentBytes) => this.updateUpload(videoId, {sentBytes}),
      onChunkAccepted: (acceptedBytes) => {
        this.failureCount = 0;
        void this.store.saveProgress(videoId, acceptedBytes);
      },
    });

    this.attempt = undefined;
    this.updateUpload(videoId, {state: outcome});
    if (outcome === 'ended') await this.store.deleteUpload(videoId);
    if (outcome === 'interrupted' && !controller.signal.aborted) this.scheduleRetry();
    else void this.sendNextUpload();
  }

  private scheduleRetry(): void {
    const delayMs = Math.min(BASE_RETRY_DELAY_MS * 2 ** this.failureCount, MAX_RETRY_DELAY_MS);
    this.failureCount += 1;
    this.retryTimer = setTimeout(() => void this.sendNextUpload(), delayMs);
  }
}
