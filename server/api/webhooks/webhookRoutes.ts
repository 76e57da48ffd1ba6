import {MEGABYTE} from '@repside/contract/limits';
import {z} from 'zod';
import {defineRoute, type Route} from '#server/api/defineRoute';
import {type WebhookEndpoint} from '#server/ports/CardProcessor';
import {enqueueProcessorEvent} from '#server/services/PaymentService/processorEvents';

function defineWebhookRoute(operationId: string, endpoint: WebhookEndpoint): Route {
  const registerRoute = defineRoute({
    operationId,
    method: 'POST',
    url: `/processor/webhooks/${endpoint}`,
    audience: 'public',
    body: z.string().min(1),
    bodyLimit: MEGABYTE,
    async handle({context, body, request}) {
      const event = context.cards.verifyWebhook(endpoint, body, request.headers);
      if (event) await enqueueProcessorEvent(context, event);
    },
  });
  return (app, context) => {
    app.register(async (scope) => {
      // The signature covers the exact bytes, so the JSON stays unparsed within this scope.
      scope.removeAllContentTypeParsers();
      scope.addContentTypeParser('application/json', {parseAs: 'string'}, (request, body, done) => done(null, body));
      registerRoute(scope, context);
    });
  };
}

export const webhookRoutes: Route[] = [
  defineWebhookRoute('receivePlatformWebhook', 'platform'),
  defineWebhookRoute('receiveAccountWebhook', 'accounts'),
];
