import {type FileReader} from '#server/ports/FileReader';
import {type ProcessLimits, ReaderProcess} from './ReaderProcess';

const DEFAULT_LIMITS: ProcessLimits = {timeoutMs: 60_000, maxMemoryMegabytes: 1024};

/** Uses one process for rendering and one for OCR, so that an upload never waits for the reading queue. */
export function createFileReader(limits: ProcessLimits = DEFAULT_LIMITS): FileReader {
  const renderer = new ReaderProcess(limits);
  const recognizer = new ReaderProcess(limits);
  return {
    renderPages: (file, format) => renderer.runTask({method: 'renderPages', file, format}),
    recognizeText: (page, pass) => recognizer.runTask({method: 'recognizeText', page, pass}),
  };
}
