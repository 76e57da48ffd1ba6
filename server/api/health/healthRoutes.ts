import {z} from 'zod';
import {defineRoute, type Route} from '#server/api/defineRoute';
import {assertReady} from '#server/services/HealthService/assertReady';

const healthSchema = z.object({status: z.literal('ok')});
const HEALTHY = {status: 'ok'} as const;

export const healthRoutes: Route[] = [
  defineRoute({
    operationId: 'getHealth',
    method: 'GET',
    url: '/health',
    audience: 'public',
    response: healthSchema,
    handle: () => HEALTHY,
  }),
  defineRoute({
    operationId: 'getReadiness',
    method: 'GET',
    url: '/ready',
    audience: 'public',
    response: healthSchema,
    async handle({context}) {
      await assertReady(context);
      return HEALTHY;
    },
  }),
];
