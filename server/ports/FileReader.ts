export type FileFormat = 'jpg' | 'png' | 'webp' | 'heic' | 'pdf';

/** In pixels of the upright, deskewed page. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Word extends Box {
  text: string;
  /** From 0 to 100. */
  confidence: number;
  /** Oversized lettering at any angle, read separately from the page. Its box is not in page coordinates. */
  isStamp?: boolean;
}

/** Each pass prepares and segments the page differently, so that their errors differ. */
export const READING_PASSES = ['standard', 'enlarged', 'high_contrast'] as const;
export type ReadingPass = (typeof READING_PASSES)[number];

export type FileFault = 'damaged' | 'encrypted' | 'too_many_pages' | 'too_many_pixels' | 'too_demanding';

/** The file's content is at fault, so that a retry would fail too. */
export class FileError extends Error {
  constructor(readonly code: FileFault) {
    super(`Cannot decode the file: ${code}`);
  }
}

/** Decodes untrusted files off the event loop, under limits on time and memory. Methods reject with a `FileError` for a faulty file. */
export interface FileReader {
  /** Returns each page as an upright JPEG without metadata. */
  renderPages(file: Buffer, format: FileFormat): Promise<Buffer[]>;
  /** `page` comes from `renderPages`. */
  recognizeWords(page: Buffer, pass: ReadingPass): Promise<Word[]>;
}
