import {type RealtimeEvent} from '@repside/contract/events';
import pg from 'pg';
import {type AddressedEvent, REALTIME_CHANNEL} from './publishEvents';

export interface Subscriber {
  onEvent(event: RealtimeEvent): void;
  /** The database connection ended, so events may have been missed. */
  onDisconnect(): void;
}

/** Holds one LISTEN connection per process, opened on demand, and routes its events to subscribers by identity. */
export class RealtimeListener {
  private readonly subscribersByIdentity = new Map<string, Set<Subscriber>>();
  private connection: Promise<pg.Client> | undefined;

  constructor(private readonly databaseUrl: string) {}

  /** Resolves, once events are being received, to a function that unsubscribes. */
  async addSubscriber(identityId: string, subscriber: Subscriber): Promise<() => void> {
    this.connection ??= this.openConnection();
    await this.connection;
    const subscribers = this.subscribersByIdentity.get(identityId) ?? new Set();
    this.subscribersByIdentity.set(identityId, subscribers.add(subscriber));
    return () => {
      if (subscribers.delete(subscriber) && subscribers.size === 0) this.subscribersByIdentity.delete(identityId);
    };
  }

  async close(): Promise<void> {
    await (await this.connection)?.end();
  }

  private async openConnection(): Promise<pg.Client> {
    const client = new pg.Client({connectionString: this.databaseUrl, keepAlive: true});
    client.on('error', () => void client.end());
    client.once('end', () => this.handleDisconnect());
    client.on('notification', ({payload = ''}) => {
      const {identityId, event}: AddressedEvent = JSON.parse(payload);
      this.subscribersByIdentity.get(identityId)?.forEach((subscriber) => subscriber.onEvent(event));
    });
    await client.connect();
    await client.query(`listen ${REALTIME_CHANNEL}`);
    return client;
  }

  private handleDisconnect(): void {
    this.connection = undefined;
    for (const subscribers of this.subscribersByIdentity.values()) subscribers.forEach((subscriber) => subscriber.onDisconnect());
  }
}
