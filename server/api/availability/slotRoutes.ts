import {SESSION_MINUTES} from '@repside/contract/money';
import {ROLES} from '@repside/contract/roles';
import {z} from 'zod';
import {idParamsSchema, instantSchema} from '#server/api/commonSchemas';
import {defineRoute, type Route} from '#server/api/defineRoute';
import {listSlotDays} from '#server/services/AvailabilityService/openSlots';
import {getListedTrainer} from '#server/services/TrainerService/listedTrainers';

const DAY_COUNT = 14;

export const slotRoutes: Route[] = [
  defineRoute({
    operationId: 'listSlots',
    method: 'GET',
    url: '/trainers/:id/slots',
    audience: ROLES,
    params: idParamsSchema,
    query: z.object({minutes: z.coerce.number().pipe(z.literal(SESSION_MINUTES))}),
    response: z.array(z.object({date: z.string(), starts: z.array(instantSchema)}).meta({id: 'SlotDay'})),
    handle: async ({context, params, query}) => listSlotDays(context, await getListedTrainer(context, params.id), query.minutes, DAY_COUNT),
  }),
];
