import {type ServerResponse} from 'node:http';
import {type Route} from '#server/api/defineRoute';

/**
 * Registers `route` so that shutdown drops its open requests. A paused player or a stalled upload would otherwise keep the server from
 * stopping, and both resume from their offset.
 */
export const abortOnShutdown = (route: Route): Route => (app, context) => {
  void app.register(async (scope) => {
    const openResponses = new Set<ServerResponse>();
    scope.addHook('onRequest', async (request, {raw: response}) => {
      if (response.closed) return;
      openResponses.add(response);
      response.once('close', () => openResponses.delete(response));
    });
    scope.addHook('preClose', async () => openResponses.forEach((response) => response.destroy()));
    route(scope, context);
  });
};
