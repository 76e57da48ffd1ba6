import {type ChildProcess, fork} from 'node:child_process';
import {once} from 'node:events';
import {MEGABYTE} from '@repside/contract/limits';
import {Mutex} from 'es-toolkit';
import {resolveServerPath} from '#server/paths';
import {FileError} from '#server/ports/FileReader';
import {OUT_OF_MEMORY_SIGNAL, type ReaderReply, type ReaderTask} from './messages';

export interface ProcessLimits {
  /** For one task, from when it reaches the process. */
  timeoutMs: number;
  /** Resident memory, including native and WebAssembly allocations. */
  maxMemoryMegabytes: number;
}

const IDLE_TIMEOUT_MS = 30_000;

const ENTRY_POINT = import.meta.url.endsWith('.ts')
  ? {path: 'adapters/fileReader/child/main.ts', execArgv: ['--import', 'tsx']}
  : {path: 'dist/adapters/fileReader/child/main.js', execArgv: []};

/** Runs tasks one at a time in a child process, which starts on demand and is stopped when idle or after a failed task. */
export class ReaderProcess {
  private readonly mutex = new Mutex();
  private child: ChildProcess | undefined;
  private idleTimer: NodeJS.Timeout | undefined;

  constructor(private readonly limits: ProcessLimits) {}

  async runTask<Result>(task: ReaderTask): Promise<Result> {
    await this.mutex.acquire();
    clearTimeout(this.idleTimer);
    try {
      const reply = await this.sendTask(task);
      if ('fault' in reply) throw new FileError(reply.fault);
      this.idleTimer = setTimeout(() => this.stopChild(), IDLE_TIMEOUT_MS).unref();
      return reply.result as Result;
    } catch (error) {
      this.stopChild();
      throw error;
    } finally {
      this.mutex.release();
    }
  }

  private async sendTask(task: ReaderTask): Promise<ReaderReply> {
    const child = this.child?.connected ? this.child : this.startChild();
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), this.limits.timeoutMs);
    try {
      child.send(task);
      return await Promise.race([
        once(child, 'message', controller).then(([reply]) => reply as ReaderReply),
        once(child, 'exit', controller).then(([exitCode, signal]): ReaderReply => {
          if (signal === OUT_OF_MEMORY_SIGNAL) return {fault: 'too_demanding'};
          throw new Error(`The reader process exited during ${task.method} with code ${exitCode} and signal ${signal}`);
        }),
      ]);
    } catch (error) {
      if (controller.signal.aborted) return {fault: 'too_demanding'};
      throw error;
    } finally {
      clearTimeout(timer);
      controller.abort();
    }
  }

  private startChild(): ChildProcess {
    // The child gets no environment, which holds the server's secrets, and no output streams, because decoders can print document text.
    const child = fork(resolveServerPath(ENTRY_POINT.path), [String(this.limits.maxMemoryMegabytes * MEGABYTE)], {
      cwd: resolveServerPath(),
      env: {},
      execArgv: ENTRY_POINT.execArgv,
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
    });
    // An idle child must not keep the server running. During a task, the timeout timer does.
    child.unref();
    child.channel?.unref();
    this.child = child;
    return child;
  }

  private stopChild(): void {
    this.child?.kill('SIGKILL');
    this.child = undefined;
  }
}
