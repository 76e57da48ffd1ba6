import {type FileFault, type FileFormat, type ReadingPass} from '#server/ports/FileReader';

export type ReaderTask = {method: 'renderPages'; file: Buffer; format: FileFormat} | {method: 'recognizeText'; page: Buffer; pass: ReadingPass};

export type ReaderReply = {result: unknown} | {fault: FileFault};

/** The signal with which a reader process ends itself when it exceeds its memory limit. */
export const OUT_OF_MEMORY_SIGNAL = 'SIGKILL';
