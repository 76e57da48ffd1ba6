import {type PushMessage} from '@repside/contract/events';

export interface PushGateway {
  /** Called each time an account becomes active on this device. */
  register(): Promise<void>;
  /** Returns a function that removes `handler`. */
  onMessage(handler: (message: PushMessage) => void): () => void;
}
