import {REVIEW_DECISIONS} from '@repside/contract/inputs/reviews';
import {z} from 'zod';
import {createCursorSchema, createPageSchema, idParamsSchema} from '#server/api/commonSchemas';
import {defineRoute, type Route} from '#server/api/defineRoute';
import {reportedVideoSchema} from '#server/api/videos/videoSchemas';
import {buildPage} from '#server/rules/paging';
import {listOpenProblemReports} from '#server/services/BookingService/problemReports';
import {settleProblemReport, settleReviewReport, settleVideoReport} from '#server/services/DeskService/reportDecisions';
import {listReportedReviews} from '#server/services/ReviewService/reviewReports';
import {listReportedVideos} from '#server/services/VideoService/videoModeration';
import {DESK_PAGE_SIZE, numberCursorSchema, problemReportSchema, reportedReviewSchema} from './deskSchemas';

export const deskReportRoutes: Route[] = [
  defineRoute({
    operationId: 'listReportedReviews',
    method: 'GET',
    url: '/desk/reviews',
    audience: ['admin'],
    query: z.object({cursor: createCursorSchema(z.tuple([z.iso.datetime(), z.uuid()]))}),
    response: createPageSchema(reportedReviewSchema),
    async handle({context, query}) {
      const rows = await listReportedReviews(context, DESK_PAGE_SIZE + 1, query.cursor);
      return buildPage(rows, DESK_PAGE_SIZE, (review) => [review.reportedAt.toISOString(), review.id]);
    },
  }),
  defineRoute({
    operationId: 'decideReviewReport',
    method: 'POST',
    url: '/desk/reviews/:id/decision',
    audience: ['admin'],
    params: idParamsSchema,
    body: z.object({decision: z.enum(REVIEW_DECISIONS)}),
    handle: ({context, viewer, params, body}) => settleReviewReport(context, viewer.id, params.id, body.decision),
  }),
  defineRoute({
    operationId: 'listProblemReports',
    method: 'GET',
    url: '/desk/problems',
    audience: ['admin'],
    query: z.object({cursor: numberCursorSchema}),
    response: createPageSchema(problemReportSchema),
    async handle({context, query}) {
      const rows = await listOpenProblemReports(context, DESK_PAGE_SIZE + 1, query.cursor?.[0]);
      return buildPage(rows, DESK_PAGE_SIZE, (report) => [report.id]);
    },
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
    query: z.object({cursor: createCursorSchema(z.tuple([z.stringbool(), z.iso.datetime(), z.uuid()]))}),
    response: createPageSchema(reportedVideoSchema),
    async handle({context, query}) {
      const rows = await listReportedVideos(context, DESK_PAGE_SIZE + 1, query.cursor);
      return buildPage(rows, DESK_PAGE_SIZE, (video) => [String(!video.isHidden), video.reportedAt.toISOString(), video.id]);
    },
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
