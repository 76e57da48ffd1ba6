import {existsSync, readFileSync, writeFileSync} from 'node:fs';
import {type AddressInfo} from 'node:net';
import {setTimeout as sleep} from 'node:timers/promises';
import formBody from '@fastify/formbody';
import {debounce} from 'es-toolkit';
import fastify, {type FastifyRequest} from 'fastify';
import qs from 'qs';
import {LOOPBACK_HOST} from '#dev/localEnvironment';
import {registerCardRoutes} from './cardRoutes';
import {registerIdempotency} from './idempotency';
import {registerPaymentIntentRoutes} from './paymentIntentRoutes';
import {createEmptyState, ProcessorError, type ProcessorState} from './ProcessorState';

export interface ProcessorFault {
  /** `down` drops the request unprocessed, `slow` delays it, and `lose_reply` processes it and drops the reply. */
  mode: 'down' | 'slow' | 'lose_reply';
  /** Limits the fault to request URLs that contain this text. */
  urlPart?: string;
  delayMs?: number;
}

const SAVE_DELAY_MS = 200;

/** A stateful stand-in for the card processor's HTTP API, saved in `stateFile`. */
export class LocalProcessor {
  readonly state: ProcessorState;
  fault: ProcessorFault | undefined;

  private readonly app = fastify({forceCloseConnections: true});
  private readonly scheduleSave = debounce(() => this.saveState(), SAVE_DELAY_MS);

  constructor(private readonly stateFile: string) {
    this.state = {...createEmptyState(), ...(existsSync(stateFile) && JSON.parse(readFileSync(stateFile, 'utf8')))};
  }

  /** Listens on `port`, or on a free one if it is 0, and returns the port. */
  async start(port: number): Promise<number> {
    const {app, state} = this;
    await app.register(formBody, {parser: (text) => qs.parse(text)});
    app.setErrorHandler((error, request, reply) => {
      if (!(error instanceof ProcessorError)) throw error;
      return reply.code(error.statusCode).send({error: error.body});
    });
    app.addHook('onRequest', async (request, reply) => {
      if (this.hasFault(request, 'slow')) await sleep(this.fault?.delayMs);
      if (this.hasFault(request, 'down')) reply.hijack().raw.destroy();
    });
    registerIdempotency(app, state);
    app.addHook('onSend', async (request) => {
      this.scheduleSave();
      if (this.hasFault(request, 'lose_reply')) request.socket.destroy();
    });
    registerCardRoutes(app, state);
    registerPaymentIntentRoutes(app, state);
    await app.listen({host: LOOPBACK_HOST, port});
    return (app.server.address() as AddressInfo).port;
  }

  async stop(): Promise<void> {
    await this.app.close();
    this.scheduleSave.cancel();
    this.saveState();
  }

  private hasFault(request: FastifyRequest, mode: ProcessorFault['mode']): boolean {
    return this.fault?.mode === mode && request.url.includes(this.fault.urlPart ?? '/v1/');
  }

  private saveState(): void {
    writeFileSync(this.stateFile, JSON.stringify(this.state));
  }
}
