// The entry point of a reader process. Its only argument is the memory limit in bytes.
import {Worker} from 'node:worker_threads';
import {FileError} from '#server/ports/FileReader';
import {OUT_OF_MEMORY_SIGNAL, type ReaderReply, type ReaderTask} from '../messages';

const MEMORY_CHECK_INTERVAL_MS = 25;

// The watchdog has its own thread, because decoders block the main one while they allocate.
const WATCHDOG_SOURCE = `
  const {workerData: maxMemoryBytes} = require('node:worker_threads');
  setInterval(() => {
    if (process.memoryUsage.rss() > maxMemoryBytes) process.kill(process.pid, '${OUT_OF_MEMORY_SIGNAL}');
  }, ${MEMORY_CHECK_INTERVAL_MS});
`;

/** Imports on demand, because each process serves only one of the methods. */
async function runTask(task: ReaderTask): Promise<ReaderReply> {
  if (task.method === 'recognizeText') {
    const {recognizeText} = await import('./recognizeText');
    return {result: await recognizeText(task.page, task.pass)};
  }
  const {renderPages} = await import('./renderPages');
  try {
    return {result: await renderPages(task.file, task.format)};
  } catch (error) {
    return {fault: error instanceof FileError ? error.code : 'damaged'};
  }
}

new Worker(WATCHDOG_SOURCE, {eval: true, execArgv: [], workerData: Number(process.argv[2])});
process.on('message', (task: ReaderTask) => void runTask(task).then((reply) => process.send?.(reply)));
process.on('disconnect', () => process.exit());
