import {reviewInputSchema, reviewReplySchema, reviewReportSchema, starsSchema} from '@repside/contract/inputs/reviews';
import {ROLES} from '@repside/contract/roles';
import {z} from 'zod';
import {createCursorSchema, createPageSchema, idParamsSchema} from '#server/api/commonSchemas';
import {defineRoute, type Route} from '#server/api/defineRoute';
import {getBookingReview, saveBookingReview} from '#server/services/ReviewService/bookingReviews';
import {getReviewPage} from '#server/services/ReviewService/getReviewPage';
import {replyToReview} from '#server/services/ReviewService/replyToReview';
import {reportReview} from '#server/services/ReviewService/reviewReports';
import {ratingShape, reviewSchema} from './reviewSchemas';

const bookingReviewSchema = z.object({
  trainerName: z.string(),
  specialtyOptions: z.array(z.string()),
  canCreate: z.boolean(),
  isRemoved: z.boolean(),
  review: reviewSchema.nullable(),
}).meta({id: 'BookingReview'});

export const reviewRoutes: Route[] = [
  defineRoute({
    operationId: 'listTrainerReviews',
    method: 'GET',
    url: '/trainers/:id/reviews',
    audience: ROLES,
    params: idParamsSchema,
    query: z.object({stars: z.coerce.number().pipe(starsSchema).optional(), cursor: createCursorSchema(z.tuple([z.iso.datetime(), z.uuid()]))}),
    response: createPageSchema(reviewSchema).extend({trainer: z.object({name: z.string(), ...ratingShape})}),
    handle: ({context, viewer, params, query}) => getReviewPage(context, viewer, {trainerId: params.id, ...query}),
  }),
  defineRoute({
    operationId: 'getBookingReview',
    method: 'GET',
    url: '/bookings/:id/review',
    audience: ROLES,
    params: idParamsSchema,
    response: bookingReviewSchema,
    handle: ({context, viewer, params}) => getBookingReview(context, viewer, params.id),
  }),
  defineRoute({
    operationId: 'saveBookingReview',
    method: 'PUT',
    url: '/bookings/:id/review',
    audience: ROLES,
    params: idParamsSchema,
    body: reviewInputSchema,
    handle: ({context, viewer, params, body}) => saveBookingReview(context, viewer, params.id, body),
  }),
  defineRoute({
    operationId: 'replyToReview',
    method: 'POST',
    url: '/reviews/:id/reply',
    audience: ['trainer'],
    params: idParamsSchema,
    body: reviewReplySchema,
    handle: ({context, viewer, params, body}) => replyToReview(context, viewer, params.id, body.text),
  }),
  defineRoute({
    operationId: 'reportReview',
    method: 'POST',
    url: '/reviews/:id/reports',
    audience: ROLES,
    params: idParamsSchema,
    body: reviewReportSchema,
    handle: ({context, viewer, params, body}) => reportReview(context, viewer, params.id, body.reason),
  }),
];
