import {z} from 'zod';
import {bookingCursorSchema} from '#server/api/bookings/bookingSchemas';
import {createCursorSchema, createPageSchema, idParamsSchema, instantSchema} from '#server/api/commonSchemas';
import {defineRoute, type Route} from '#server/api/defineRoute';
import {BANK_PAYOUT_STATUSES} from '#server/ports/CardProcessor';
import {createPayoutLink} from '#server/services/PayoutService/payoutAccounts';
import {createClaimOnboardingUrl} from '#server/services/PayoutService/payoutClaims';
import {EARNING_STATUSES, getPayoutBalances, listBankPayouts, listEarnings, PAYOUT_ACCOUNT_STATUSES} from '#server/services/PayoutService/payoutViews';
import {refreshPayoutAccount} from '#server/services/PayoutService/syncPayoutAccount';

const earningSchema = z.object({
  id: z.string(),
  athleteName: z.string(),
  startAt: instantSchema,
  timeZone: z.string(),
  isCancelled: z.boolean(),
  paidCents: z.number(),
  feeCents: z.number(),
  earningsCents: z.number(),
  status: z.enum(EARNING_STATUSES),
  payoutAt: instantSchema,
}).meta({id: 'Earning'});

const bankPayoutSchema = z.object({id: z.string(), amountCents: z.number(), status: z.enum(BANK_PAYOUT_STATUSES), arrivalAt: instantSchema})
  .meta({id: 'BankPayout'});

const payoutBalancesSchema = z.object({
  accountStatus: z.enum(PAYOUT_ACCOUNT_STATUSES),
  upcomingCents: z.number(),
  waitingCents: z.number(),
  heldCents: z.number(),
  availableCents: z.number(),
}).meta({id: 'PayoutBalances'});

export const payoutRoutes: Route[] = [
  defineRoute({
    operationId: 'getPayouts',
    method: 'GET',
    url: '/payouts',
    audience: ['trainer'],
    response: payoutBalancesSchema,
    handle: ({context, viewer}) => getPayoutBalances(context, viewer.id),
  }),
  defineRoute({
    operationId: 'listEarnings',
    method: 'GET',
    url: '/payouts/earnings',
    audience: ['trainer'],
    query: z.object({cursor: bookingCursorSchema}),
    response: createPageSchema(earningSchema),
    handle: ({context, viewer, query}) => listEarnings(context, viewer.id, query.cursor),
  }),
  defineRoute({
    operationId: 'listPayoutHistory',
    method: 'GET',
    url: '/payouts/history',
    audience: ['trainer'],
    query: z.object({cursor: createCursorSchema(z.tuple([z.iso.datetime(), z.string()]))}),
    response: createPageSchema(bankPayoutSchema),
    handle: ({context, viewer, query}) => listBankPayouts(context, viewer.id, query.cursor),
  }),
  defineRoute({
    operationId: 'createPayoutLink',
    method: 'POST',
    url: '/payouts/link',
    audience: ['trainer'],
    response: z.object({url: z.string()}),
    handle: async ({context, viewer}) => ({url: await createPayoutLink(context, viewer.id)}),
  }),
  defineRoute({
    operationId: 'refreshPayouts',
    method: 'POST',
    url: '/payouts/refresh',
    audience: ['trainer'],
    handle: ({context, viewer}) => refreshPayoutAccount(context, viewer.id),
  }),
  defineRoute({
    operationId: 'claimEarnings',
    method: 'GET',
    url: '/payouts/claim/:id/:signature',
    audience: 'public',
    params: idParamsSchema.extend({signature: z.string().max(100)}),
    produces: 'text/plain',
    async handle({context, params, reply}) {
      const url = await createClaimOnboardingUrl(context, params.id, params.signature);
      reply.code(303).header('location', url);
      return url;
    },
  }),
];
