import {type RealtimeEvent} from '@repside/contract/events';
import {type WebSocket} from 'ws';
import {type Route} from '#server/api/defineRoute';
import {type ServerContext} from '#server/ServerContext';
import {findSession} from '#server/services/AuthService/sessions';
import {RealtimeListener} from '#server/services/RealtimeService/RealtimeListener';

const AUTHENTICATION_TIMEOUT_MS = 10_000;
const PING_INTERVAL_MS = 30_000;

const sendEvent = (socket: WebSocket, event: RealtimeEvent): void => socket.send(JSON.stringify(event));

/** Checks the session for every event, so that a revoked session or locked account receives no content on an open socket. */
async function forwardEvent(context: ServerContext, socket: WebSocket, token: string, event: RealtimeEvent): Promise<void> {
  const session = await findSession(context, token);
  sendEvent(socket, session?.status === 'active' ? event : {type: 'changed'});
  if (!session) socket.close();
}

async function subscribeSocket(context: ServerContext, listener: RealtimeListener, socket: WebSocket, token: string): Promise<void> {
  const session = await findSession(context, token);
  if (!session) return socket.close();
  const unsubscribe = await listener.addSubscriber(session.identityId, {
    onEvent: (event) => void forwardEvent(context, socket, token, event).catch(() => socket.close()),
    onDisconnect: () => socket.close(),
  });
  if (socket.readyState !== socket.OPEN) return unsubscribe();
  socket.once('close', unsubscribe);
  sendEvent(socket, {type: 'ready'});
}

/** The client's first message is its session token, because browsers cannot set headers on a WebSocket and URLs get logged. */
const registerSocket: Route = (app, context) => {
  const listener = new RealtimeListener(context.settings.DATABASE_URL);
  app.addHook('onClose', () => listener.close());

  app.get('/realtime', {websocket: true, config: {audience: 'public'}, schema: {hide: true}}, (socket) => {
    const authenticationTimer = setTimeout(() => socket.close(), AUTHENTICATION_TIMEOUT_MS);
    const pingTimer = setInterval(() => socket.ping(), PING_INTERVAL_MS);
    socket.once('close', () => {
      clearTimeout(authenticationTimer);
      clearInterval(pingTimer);
    });
    socket.once('message', (token) => {
      clearTimeout(authenticationTimer);
      subscribeSocket(context, listener, socket, token.toString()).catch(() => socket.close());
    });
  });
};

export const realtimeRoutes: Route[] = [registerSocket];
