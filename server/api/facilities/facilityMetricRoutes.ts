import {DEFAULT_METRIC_DAY_COUNT, METRIC_DAY_COUNTS} from '@repside/contract/facilities';
import {sportSchema} from '@repside/contract/inputs/fields';
import {z} from 'zod';
import {activitySchema} from '#server/api/activities/activitySchemas';
import {idParamsSchema} from '#server/api/commonSchemas';
import {defineRoute, type Route} from '#server/api/defineRoute';
import {getFacilityMetrics} from '#server/services/FacilityService/facilityMetrics';
import {getFacilityOverview} from '#server/services/FacilityService/ownerHome';
import {getTrainerMetrics, getTrainerRanking} from '#server/services/FacilityService/trainerMetrics';
import {listRecentActivities} from '#server/services/NoticeService/activityStream';
import {OWNERS} from './facilitySchemas';
import {facilityMetricsSchema, facilityOverviewSchema, trainerMetricsSchema, trainerRankingSchema} from './metricSchemas';

const periodQuerySchema = z.object({
  dayCount: z.coerce.number().default(DEFAULT_METRIC_DAY_COUNT).pipe(z.literal(METRIC_DAY_COUNTS, 'Choose 7, 30 or 90 days')),
});

export const facilityMetricRoutes: Route[] = [
  defineRoute({
    operationId: 'getOwnerHome',
    method: 'GET',
    url: '/facilities/home',
    audience: OWNERS,
    query: z.object({facilityId: z.uuid().optional(), sport: sportSchema.optional()}),
    response: z.object({overview: facilityOverviewSchema.nullable(), activities: z.array(activitySchema)}).meta({id: 'OwnerHome'}),
    async handle({context, viewer, query}) {
      const [overview, activities] = await Promise.all([
        getFacilityOverview(context, viewer.id, query.facilityId, query.sport),
        listRecentActivities(context, viewer.id),
      ]);
      return {overview, activities};
    },
  }),
  defineRoute({
    operationId: 'getFacilityMetrics',
    method: 'GET',
    url: '/facilities/:id/metrics',
    audience: OWNERS,
    params: idParamsSchema,
    query: periodQuerySchema,
    response: facilityMetricsSchema,
    handle: ({context, viewer, params, query}) => getFacilityMetrics(context, viewer.id, params.id, query.dayCount),
  }),
  defineRoute({
    operationId: 'getFacilityTrainers',
    method: 'GET',
    url: '/facilities/:id/trainers',
    audience: OWNERS,
    params: idParamsSchema,
    query: periodQuerySchema,
    response: trainerRankingSchema,
    handle: ({context, viewer, params, query}) => getTrainerRanking(context, viewer.id, params.id, query.dayCount),
  }),
  defineRoute({
    operationId: 'getFacilityTrainerMetrics',
    method: 'GET',
    url: '/facilities/:id/trainers/:trainerId',
    audience: OWNERS,
    params: idParamsSchema.extend({trainerId: idParamsSchema.shape.id}),
    query: periodQuerySchema,
    response: trainerMetricsSchema,
    handle: ({context, viewer, params, query}) => getTrainerMetrics(context, viewer.id, params.id, params.trainerId, query.dayCount),
  }),
];
