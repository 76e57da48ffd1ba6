import {DEFAULT_SLOT_DAY_COUNT, MAX_SLOT_DAY_COUNT} from '@repside/contract/availability';
import {SESSION_MINUTES} from '@repside/contract/money';
import {ROLES} from '@repside/contract/roles';
import {z} from 'zod';
import {idParamsSchema} from '#server/api/commonSchemas';
import {defineRoute, type Route} from '#server/api/defineRoute';
import {listSlotDays} from '#server/services/AvailabilityService/openSlots';
import {slotDaysSchema} from './availabilitySchemas';

const dayCountSchema = z.coerce.number().int().min(1).max(MAX_SLOT_DAY_COUNT).default(DEFAULT_SLOT_DAY_COUNT);

export const slotRoutes: Route[] = [
  defineRoute({
    operationId: 'listSlots',
    method: 'GET',
    url: '/trainers/:id/slots',
    audience: ROLES,
    params: idParamsSchema,
    query: z.object({minutes: z.coerce.number().pipe(z.literal(SESSION_MINUTES)), dayCount: dayCountSchema, facilityId: z.uuid().optional()}),
    response: slotDaysSchema,
    handle: ({context, params, query}) => listSlotDays(context, {...query, trainerId: params.id}),
  }),
];
