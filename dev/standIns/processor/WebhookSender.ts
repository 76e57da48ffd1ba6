import {createHmac} from 'node:crypto';
import {getUnixTime} from 'date-fns/getUnixTime';
import {type WebhookEndpoint} from '#server/ports/CardProcessor';
import {type ProcessorState, type WebhookEvent} from './ProcessorState';

export interface WebhookTarget {
  origin: string;
  secrets: Record<WebhookEndpoint, string>;
}

const DELIVERY_INTERVAL_MS = 250;
const DELIVERY_TIMEOUT_MS = 5000;

/** Signs the processor's events and posts them to the server, again and again until it accepts them. */
export class WebhookSender {
  target: WebhookTarget | undefined;
  private timer: NodeJS.Timeout | undefined;

  constructor(private readonly state: ProcessorState) {}

  /** Returns the server's status code. `overrides` lets a test sign wrongly. */
  async sendEvent(event: WebhookEvent, overrides: {secret?: string; signedAt?: Date} = {}): Promise<number> {
    if (!this.target) throw new Error('WebhookSender.target is not set');
    const endpoint = event.account ? 'accounts' : 'platform';
    const {secret = this.target.secrets[endpoint], signedAt = new Date()} = overrides;
    const body = JSON.stringify(event, null, 2);
    const timestamp = getUnixTime(signedAt);
    const signature = createHmac('sha256', secret).update(`${timestamp}.${body}`).digest('hex');
    const response = await fetch(`${this.target.origin}/processor/webhooks/${endpoint}`, {
      method: 'POST',
      body,
      headers: {'content-type': 'application/json; charset=utf-8', 'stripe-signature': `t=${timestamp},v1=${signature}`},
      signal: AbortSignal.timeout(DELIVERY_TIMEOUT_MS),
    });
    await response.body?.cancel();
    return response.status;
  }

  /** Sends the undelivered events in order. The first that fails goes to the back of the queue and ends the round. */
  async deliverEvents(): Promise<void> {
    const queue = this.state.undeliveredEvents;
    for (let event = queue.shift(); event; event = queue.shift()) {
      const isAccepted = await this.sendEvent(event).then((statusCode) => statusCode < 300, () => false);
      if (!isAccepted) {
        queue.push(event);
        return;
      }
    }
  }

  startDelivery(): void {
    this.timer = setInterval(() => void this.deliverEvents(), DELIVERY_INTERVAL_MS);
  }

  stopDelivery(): void {
    clearInterval(this.timer);
  }
}
