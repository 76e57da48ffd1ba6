import {z} from 'zod';
import {problemReportSchema} from '#server/api/bookings/bookingSchemas';
import {idParamsSchema, instantSchema} from '#server/api/commonSchemas';
import {defineRoute, type Route} from '#server/api/defineRoute';
import {reportedVideoSchema} from '#server/api/videos/videoSchemas';
import {listOpenProblemReports} from '#server/services/BookingService/problemReports';
import {settleProblemReport, settleReviewReport, settleVideoReport} from '#server/services/DeskService/reportDecisions';
import {listReportedReviews} from '#server/services/ReviewService/reviewReports';
import {listReportedVideos} from '#server/services/VideoService/videoModeration';

/** Deciding a report removes it from the queue and brings the next one in. */
const REVIEW_BATCH_SIZE = 50;

const reportedReviewSchema = z.object({
  id: z.string(),
  trainerId: z.string(),
  trainerName: z.string(),
  authorLabel: z.string(),
  stars: z.number(),
  text: z.string(),
  reply: z.string().nullable(),
  reportCount: z.number(),
  reasons: z.array(z.string()),
  reportedAt: instantSchema,
}).meta({id: 'ReportedReview'});

export const deskReportRoutes: Route[] = [
  defineRoute({
    operationId: 'listReportedReviews',
    method: 'GET',
    url: '/desk/reviews',
    audience: ['admin'],
    response: z.array(reportedReviewSchema),
    handle: ({context}) => listReportedReviews(context, REVIEW_BATCH_SIZE),
  }),
  defineRoute({
    operationId: 'decideReviewReport',
    method: 'POST',
    url: '/desk/reviews/:id/decision',
    audience: ['admin'],
    params: idParamsSchema,
    body: z.object({decision: z.enum(['keep', 'hide'])}),
    handle: ({context, viewer, params, body}) => settleReviewReport(context, viewer.id, params.id, body.decision),
  }),
  defineRoute({
    operationId: 'listProblemReports',
    method: 'GET',
    url: '/desk/problems',
    audience: ['admin'],
    response: z.array(problemReportSchema),
    handle: ({context}) => listOpenProblemReports(context),
  }),
  defineRoute({
    operationId: 'decideProblemReport',
    method: 'POST',
    url: '/desk/problems/:id/decision',
    audience: ['admin'],
    params: idParamsSchema,
    body: z.object({decision: z.enum(['refund', 'release'])}),
    handle: ({context, viewer, params, body}) => settleProblemReport(context, viewer.id, params.id, body.decision),
  }),
  defineRoute({
    operationId: 'listReportedVideos',
    method: 'GET',
    url: '/desk/videos',
    audience: ['admin'],
    response: z.array(reportedVideoSchema),
    handle: ({context}) => listReportedVideos(context),
  }),
  defineRoute({
    operationId: 'decideVideoReport',
    method: 'POST',
    url: '/desk/videos/:id/decision',
    audience: ['admin'],
    params: idParamsSchema,
    body: z.object({decision: z.enum(['restore', 'remove'])}),
    handle: ({context, viewer, params, body}) => settleVideoReport(context, viewer.id, params.id, body.decision),
  }),
];
