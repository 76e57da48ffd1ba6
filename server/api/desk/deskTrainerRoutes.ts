import {reasonInputSchema} from '@repside/contract/inputs/desk';
import {createLineSchema} from '@repside/contract/inputs/fields';
import {z} from 'zod';
import {createCursorSchema, createPageSchema, idParamsSchema} from '#server/api/commonSchemas';
import {defineRoute, type Route} from '#server/api/defineRoute';
import {buildPage} from '#server/rules/paging';
import {reinstateTrainer, suspendTrainer} from '#server/services/DeskService/suspensions';
import {getTrainerRecord, searchTrainerDirectory} from '#server/services/DeskService/trainerDirectory';
import {DESK_PAGE_SIZE, directoryEntrySchema, trainerRecordSchema} from './deskSchemas';

export const deskTrainerRoutes: Route[] = [
  defineRoute({
    operationId: 'searchTrainerDirectory',
    method: 'GET',
    url: '/desk/trainers',
    audience: ['admin'],
    query: z.object({
      text: createLineSchema(100).default(''),
      scope: z.enum(['all', 'suspended']).default('all'),
      cursor: createCursorSchema(z.tuple([z.uuid()])),
    }),
    response: createPageSchema(directoryEntrySchema),
    async handle({context, query}) {
      const filter = {text: query.text, onlySuspended: query.scope === 'suspended', afterId: query.cursor?.[0]};
      return buildPage(await searchTrainerDirectory(context, filter, DESK_PAGE_SIZE + 1), DESK_PAGE_SIZE, (trainer) => [trainer.id]);
    },
  }),
  defineRoute({
    operationId: 'getTrainerRecord',
    method: 'GET',
    url: '/desk/trainers/:id',
    audience: ['admin'],
    params: idParamsSchema,
    response: trainerRecordSchema,
    handle: ({context, params}) => getTrainerRecord(context, params.id),
  }),
  defineRoute({
    operationId: 'suspendTrainer',
    method: 'POST',
    url: '/desk/trainers/:id/suspend',
    audience: ['admin'],
    params: idParamsSchema,
    body: reasonInputSchema,
    handle: ({context, viewer, params, body}) => suspendTrainer(context, viewer.id, params.id, body.reason),
  }),
  defineRoute({
    operationId: 'reinstateTrainer',
    method: 'POST',
    url: '/desk/trainers/:id/reinstate',
    audience: ['admin'],
    params: idParamsSchema,
    handle: ({context, viewer, params}) => reinstateTrainer(context, viewer.id, params.id),
  }),
];
