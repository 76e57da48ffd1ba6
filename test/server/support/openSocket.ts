import {expect, onTestFinished} from 'vitest';
import {WebSocket} from 'ws';

/** Connects `user` to the realtime socket and returns the array that collects the events after `ready`. */
export async function openSocket(stack, user) {
  const events = [];
  const socket = new WebSocket(`${stack.context.settings.PUBLIC_URL}/realtime`);
  socket.on('open', () => socket.send(user.token));
  socket.on('message', (data) => events.push(JSON.parse(data)));
  onTestFinished(() => socket.terminate());
  await expect.poll(() => events.shift(), {timeout: 20_000}).toEqual({type: 'ready'});
  return events;
}
