import {existsSync, readFileSync, renameSync, writeFileSync} from 'node:fs';
import {type AddressInfo} from 'node:net';
import {setTimeout as sleep} from 'node:timers/promises';
import formBody from '@fastify/formbody';
import {debounce} from 'es-toolkit';
import fastify, {type FastifyRequest} from 'fastify';
import qs from 'qs';
import {LOOPBACK_HOST} from '#dev/localEnvironment';
import {registerAccountRoutes} from './accountRoutes';
import {registerCardRoutes} from './cardRoutes';
import {registerCheckoutRoutes} from './checkoutRoutes';
import {isReplay, registerIdempotency} from './idempotency';
import {registerPaymentIntentRoutes} from './paymentIntentRoutes';
import {createEmptyState, ProcessorError, type ProcessorState} from './ProcessorState';
import {registerTransferRoutes} from './transferRoutes';
import {WebhookSender} from './WebhookSender';

export interface ProcessorFault {
  /**
   * - `down` drops the request unprocessed.
   * - `slow` processes it after `delayMs`, even if the caller has given up by then.
   * - `lose_reply` processes it and drops the reply.
   * - `fail_before` and `fail_after` answer 500, before or after processing it, and replay that 500 for the same idempotency key.
   */
  mode: 'down' | 'slow' | 'lose_reply' | 'fail_before' | 'fail_after';
  /** Limits the fault to request URLs that contain this text. */
  urlPart?: string;
  /** Limits the fault to this HTTP method. */
  method?: string;
  delayMs?: number;
}

const SAVE_DELAY_MS = 200;
const INTERNAL_ERROR = {type: 'api_error', message: 'An unknown error occurred'};

/** A stateful stand-in for the card processor's HTTP API, hosted pages and webhooks, saved in `stateFile`. */
export class LocalProcessor {
  readonly state: ProcessorState;
  readonly webhooks: WebhookSender;
  fault: ProcessorFault | undefined;

  private readonly app = fastify({forceCloseConnections: true});
  private readonly stopController = new AbortController();
  private readonly scheduleSave = debounce(() => this.saveState(), SAVE_DELAY_MS, {signal: this.stopController.signal});

  /** The state is saved by `stop` and, with `savesInBackground`, soon after each request. A save blocks the event loop in proportion to the state's size. */
  constructor(private readonly stateFile: string, private readonly options: {savesInBackground: boolean}) {
    this.state = {...createEmptyState(), ...(existsSync(stateFile) && JSON.parse(readFileSync(stateFile, 'utf8')))};
    this.webhooks = new WebhookSender(this.state);
  }

  /** Listens on `port`, or on a free one if it is 0, and returns the port. */
  async start(port: number): Promise<number> {
    const {app, state} = this;
    await app.register(formBody, {parser: (text) => qs.parse(text)});
    app.setErrorHandler((error, request, reply) => {
      if (!(error instanceof ProcessorError)) throw error;
      return reply.code(error.statusCode).send({error: error.body});
    });
    this.registerHooks();
    for (const registerRoutes of [registerCardRoutes, registerCheckoutRoutes, registerPaymentIntentRoutes, registerAccountRoutes, registerTransferRoutes]) {
      registerRoutes(app, state);
    }
    await app.listen({host: LOOPBACK_HOST, port});
    return (app.server.address() as AddressInfo).port;
  }

  async stop(): Promise<void> {
    this.webhooks.stopDelivery();
    await this.app.close();
    this.stopController.abort();
    this.saveState();
  }

  /** The live processor may do this after 24 hours. */
  forgetIdempotencyKeys(keys: string[] = Object.keys(this.state.repliesByKey)): void {
    for (const key of keys) delete this.state.repliesByKey[key];
  }

  /** Hooks of one kind run in the order in which they are added, which decides what the idempotency layer stores and replays. */
  private registerHooks(): void {
    const {app} = this;
    app.addHook('preHandler', async (request, reply) => {
      if (this.hasFault(request, 'down')) reply.hijack().raw.destroy();
      if (this.hasFault(request, 'slow')) await sleep(this.fault?.delayMs);
    });
    app.addHook('onSend', async (request, reply, payload) => {
      if (!this.hasFault(request, 'fail_after') || isReplay(reply)) return payload;
      reply.code(500);
      return JSON.stringify({error: INTERNAL_ERROR});
    });
    registerIdempotency(app, this.state);
    app.addHook('preHandler', async (request) => {
      if (this.hasFault(request, 'fail_before')) throw new ProcessorError(500, INTERNAL_ERROR);
    });
    app.addHook('onSend', async (request) => {
      if (this.options.savesInBackground) this.scheduleSave();
      if (this.hasFault(request, 'lose_reply')) request.socket.destroy();
    });
  }

  private hasFault(request: FastifyRequest, mode: ProcessorFault['mode']): boolean {
    if (this.fault?.mode !== mode) return false;
    const {urlPart = '/v1/', method = request.method} = this.fault;
    return request.url.includes(urlPart) && request.method === method;
  }

  private saveState(): void {
    writeFileSync(`${this.stateFile}.tmp`, JSON.stringify(this.state));
    renameSync(`${this.stateFile}.tmp`, this.stateFile);
  }
}
