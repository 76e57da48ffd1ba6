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
}

export type StampReading = Pick<Word, 'text' | 'confidence'>;

/** A line of lettering that OCR of the whole page skips because it is tilted, pale, worn or printed over other text. */
export interface Stamp {
  /** What each attempt to read it gave. Some attempts are upside down or cover only a part of it. */
  readings: StampReading[];
  /** False if it could also be a heading, a logo or a pattern. */
  isCertain: boolean;
}

export interface PageText {
  words: Word[];
  stamps: Stamp[];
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
  recognizeText(page: Buffer, pass: ReadingPass): Promise<PageText>;
}
