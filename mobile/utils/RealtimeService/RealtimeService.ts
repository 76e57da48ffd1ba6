import {type PushMessage, realtimeEventSchema} from '@repside/contract/events';
import {EventEmitter} from 'eventemitter3';

const BASE_DELAY_MS = 500;
const MAX_DELAY_MS = 30_000;

/** Keeps one WebSocket open. `change` also fires on every connection, because events may have been missed before it. */
export class RealtimeService {
  readonly events = new EventEmitter<{change: []; push: [PushMessage]}>();
  private socket: WebSocket | undefined;
  private reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(private readonly apiUrl: string) {}

  openSocket(token: string): void {
    const socket = new WebSocket(`${this.apiUrl.replace(/^http/, 'ws')}/realtime`);
    socket.onopen = () => socket.send(token);
    socket.onmessage = ({data}) => this.handleMessage(data);
    socket.onclose = () => this.scheduleReconnect(token);
    this.socket = socket;
  }

  closeSocket(): void {
    clearTimeout(this.reconnectTimer);
    if (!this.socket) return;
    this.socket.onclose = null;
    this.socket.onmessage = null;
    this.socket.close();
  }

  private handleMessage(data: string): void {
    const event = realtimeEventSchema.safeParse(JSON.parse(data)).data;
    this.failureCount = 0;
    this.events.emit('change');
    if (event?.type === 'changed' && event.push) this.events.emit('push', event.push);
  }

  private scheduleReconnect(token: string): void {
    const maxDelayMs = Math.min(BASE_DELAY_MS * 2 ** this.failureCount, MAX_DELAY_MS);
    this.failureCount += 1;
    this.reconnectTimer = setTimeout(() => this.openSocket(token), maxDelayMs * (0.5 + Math.random() / 2));
  }
}
