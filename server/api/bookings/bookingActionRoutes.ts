import {approvalSchema, cancellationSchema, explanationSchema, moveSchema, problemSchema} from '@repside/contract/inputs/bookings';
import {type Role, ROLES} from '@repside/contract/roles';
import {type z} from 'zod';
import {idParamsSchema} from '#server/api/commonSchemas';
import {defineRoute, type Route} from '#server/api/defineRoute';
import {type BookingAction} from '#server/rules/bookingTransitions';
import {type ServerContext} from '#server/ServerContext';
import {type Viewer} from '#server/services/AuthService/sessions';
import {approveBooking, resumeBooking} from '#server/services/BookingService/authorizeBooking';
import {cancelBooking, confirmBooking, declineBooking} from '#server/services/BookingService/bookingActions';
import {getBooking} from '#server/services/BookingService/getBooking';
import {acceptMove, proposeMove} from '#server/services/BookingService/moveBooking';
import {performAction} from '#server/services/BookingService/performAction';
import {reportProblem} from '#server/services/BookingService/problemReports';
import {bookingDetailSchema} from './bookingSchemas';

type ActionHandler<Body> = (context: ServerContext, viewer: Viewer, bookingId: string, body: Body) => Promise<unknown>;

interface ActionRoute<Body> {
  operationId: string;
  /** Follows `/bookings/:id/`. */
  path: string;
  audience?: readonly Role[];
  body?: z.ZodType<Body>;
  handleAction: ActionHandler<NoInfer<Body>>;
}

/** Each action replies with the updated booking. */
const defineActionRoute = <Body>({operationId, path, audience = ROLES, body, handleAction}: ActionRoute<Body>): Route => defineRoute({
  operationId,
  method: 'POST',
  url: `/bookings/:id/${path}`,
  audience,
  params: idParamsSchema,
  body,
  response: bookingDetailSchema,
  async handle({context, viewer, params, body: input}) {
    await handleAction(context, viewer, params.id, input);
    return getBooking(context, viewer, params.id);
  },
});

const createHandler = (action: BookingAction): ActionHandler<unknown> => (context, viewer, bookingId) => performAction(context, viewer, {bookingId, action});

export const bookingActionRoutes: Route[] = [
  defineActionRoute({operationId: 'resumeBooking', path: 'resume', handleAction: resumeBooking}),
  defineActionRoute({
    operationId: 'approveBooking',
    path: 'approve',
    body: approvalSchema,
    handleAction: (context, viewer, bookingId, {cardId}) => approveBooking(context, viewer, bookingId, cardId),
  }),
  defineActionRoute({operationId: 'rejectBooking', path: 'reject', handleAction: createHandler('reject')}),
  defineActionRoute({operationId: 'withdrawBooking', path: 'withdraw', handleAction: createHandler('withdraw')}),
  defineActionRoute({operationId: 'confirmBooking', path: 'confirm', audience: ['trainer'], handleAction: confirmBooking}),
  defineActionRoute({operationId: 'declineBooking', path: 'decline', audience: ['trainer'], body: explanationSchema, handleAction: declineBooking}),
  defineActionRoute({operationId: 'cancelBooking', path: 'cancel', body: cancellationSchema, handleAction: cancelBooking}),
  defineActionRoute({operationId: 'waiveBooking', path: 'waive', audience: ['trainer'], handleAction: createHandler('waive')}),
  defineActionRoute({operationId: 'refundBooking', path: 'refund', audience: ['trainer'], handleAction: createHandler('refund')}),
  defineActionRoute({
    operationId: 'proposeMove',
    path: 'move',
    body: moveSchema,
    handleAction: (context, viewer, bookingId, {startAt}) => proposeMove(context, viewer, bookingId, new Date(startAt)),
  }),
  defineActionRoute({
    operationId: 'acceptMove',
    path: 'move/accept',
    body: moveSchema,
    handleAction: (context, viewer, bookingId, {startAt}) => acceptMove(context, viewer, bookingId, new Date(startAt)),
  }),
  defineActionRoute({operationId: 'declineMove', path: 'move/decline', handleAction: createHandler('decline_move')}),
  defineActionRoute({operationId: 'withdrawMove', path: 'move/withdraw', handleAction: createHandler('withdraw_move')}),
  defineActionRoute({operationId: 'reportProblem', path: 'problem', body: problemSchema, handleAction: reportProblem}),
];
