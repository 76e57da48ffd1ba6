/** The file source interface of tus-js-client, which does not export it. */
export interface ClipReader {
  size: number;
  slice(start: number, end: number): Promise<{value: Uint8Array | Blob; done: boolean}>;
  close(): void;
}
