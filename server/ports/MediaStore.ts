/** Keys are relative paths chosen by the server, such as `images/<uuid>.jpg`. They never contain user input. */
export interface MediaStore {
  writeFile(key: string, content: Buffer): Promise<void>;
  readFile(key: string): Promise<Buffer>;
  /** Removes a file, or a directory with its contents. Succeeds if `key` does not exist. */
  removePath(key: string): Promise<void>;
  /** The absolute path of `key`, for programs that stream from or to disk. */
  resolvePath(key: string): string;
}
