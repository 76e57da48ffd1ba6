import {MAX_DOCUMENT_PAGES} from '@repside/contract/verification';
import {fileTypeFromBuffer} from 'file-type';
import {FileError, type FileFault, type FileFormat, type FileReader} from '#server/ports/FileReader';
import {createFieldError} from '#server/RequestError';

export interface AcceptedFormats {
  formats: readonly FileFormat[];
  /** Shown for a file of any other format. */
  message: string;
}

const FAULT_MESSAGES: Record<FileFault, string> = {
  damaged: 'That file is damaged and can’t be opened. Try another copy.',
  encrypted: 'That PDF has a password. Save a copy without one, or take a screenshot.',
  too_many_pages: `That PDF has more than ${MAX_DOCUMENT_PAGES} pages. Send only the certificate or summary.`,
  too_many_pixels: 'That picture is too large. Try a smaller one.',
  too_demanding: 'That file is too complex to open. Try a photo or screenshot instead.',
};

/** Returns the pages of an uploaded `file` as JPEGs. Its format comes from its content, never from its name or declared type. */
export async function renderUpload(files: FileReader, file: Buffer, accepted: AcceptedFormats): Promise<Buffer[]> {
  const extension = (await fileTypeFromBuffer(file))?.ext;
  const format = accepted.formats.find((candidate) => candidate === extension);
  if (!format) throw createFieldError('file', accepted.message);
  try {
    return await files.renderPages(file, format);
  } catch (error) {
    throw error instanceof FileError ? createFieldError('file', FAULT_MESSAGES[error.code]) : error;
  }
}
