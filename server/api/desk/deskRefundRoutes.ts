import {z} from 'zod';
import {bookingCursorSchema} from '#server/api/bookings/bookingSchemas';
import {createPageSchema, idParamsSchema} from '#server/api/commonSchemas';
import {defineRoute, type Route} from '#server/api/defineRoute';
import {buildPage} from '#server/rules/paging';
import {listOwedRefunds, settleOwedRefund} from '#server/services/DeskService/refundQueue';
import {DESK_PAGE_SIZE, owedRefundSchema} from './deskSchemas';

export const deskRefundRoutes: Route[] = [
  defineRoute({
    operationId: 'listOwedRefunds',
    method: 'GET',
    url: '/desk/refunds',
    audience: ['admin'],
    query: z.object({cursor: bookingCursorSchema}),
    response: createPageSchema(owedRefundSchema),
    async handle({context, query}) {
      const rows = await listOwedRefunds(context, DESK_PAGE_SIZE + 1, query.cursor);
      return buildPage(rows, DESK_PAGE_SIZE, (refund) => [refund.startAt.toISOString(), refund.id]);
    },
  }),
  defineRoute({
    operationId: 'settleOwedRefund',
    method: 'POST',
    url: '/desk/refunds/:id/repayment',
    audience: ['admin'],
    params: idParamsSchema,
    body: z.object({amountCents: z.int().positive()}),
    handle: ({context, viewer, params, body}) => settleOwedRefund(context, viewer.id, params.id, body.amountCents),
  }),
];
