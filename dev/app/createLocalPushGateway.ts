import {type PushGateway} from '@/types/PushGateway';
import {type RealtimeService} from '@/utils/RealtimeService/RealtimeService';

/** Delivers the pushes that arrive on the WebSocket. Tests fire one with `realtime.events.emit('push', message)`. */
export function createLocalPushGateway({events}: RealtimeService): PushGateway {
  return {
    register: () => Promise.resolve(),
    onMessage(handler) {
      events.on('push', handler);
      return () => void events.off('push', handler);
    },
  };
}
