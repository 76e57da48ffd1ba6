import {placeTextSchema, trainerFiltersSchema} from '@repside/contract/inputs/trainerFilters';
import {ROLES} from '@repside/contract/roles';
import {z} from 'zod';
import {createCursorSchema, createPageSchema} from '#server/api/commonSchemas';
import {defineRoute, type Route} from '#server/api/defineRoute';
import {buildBaseMap} from '#server/services/PlaceService/buildBaseMap';
import {buildPlaceView} from '#server/services/PlaceService/Place';
import {suggestPlaces} from '#server/services/PlaceService/suggestPlaces';
import {resolveSearchPlace} from '#server/services/SearchService/resolveSearchPlace';
import {searchTrainers} from '#server/services/SearchService/searchTrainers';
import {baseMapSchema, placeSchema, searchAreaShape, trainerResultSchema} from './searchSchemas';

const DEFAULT_PAGE_SIZE = 10;
const MAX_PAGE_SIZE = 60;

export const searchRoutes: Route[] = [
  defineRoute({
    operationId: 'searchTrainers',
    method: 'GET',
    url: '/trainers',
    audience: ROLES,
    query: trainerFiltersSchema.safeExtend({
      ...searchAreaShape,
      pageSize: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
      cursor: createCursorSchema(z.tuple([z.coerce.number(), z.coerce.number(), z.uuid(), z.coerce.number().int()])),
    }),
    response: createPageSchema(trainerResultSchema).extend({place: placeSchema}),
    async handle({context, viewer, query}) {
      const place = resolveSearchPlace(context, viewer, query);
      const {items, nextCursor} = await searchTrainers(context, viewer, {place, filters: query, pageSize: query.pageSize, cursor: query.cursor});
      return {items, nextCursor, place: buildPlaceView(context, place)};
    },
  }),
  defineRoute({
    operationId: 'suggestPlaces',
    method: 'GET',
    url: '/search/places',
    audience: ROLES,
    query: z.object({text: placeTextSchema}),
    response: z.object({matchCount: z.number(), places: z.array(placeSchema)}),
    handle({context, query}) {
      const {matchCount, places} = suggestPlaces(context, query.text);
      return {matchCount, places: places.map((place) => buildPlaceView(context, place))};
    },
  }),
  defineRoute({
    operationId: 'getBaseMap',
    method: 'GET',
    url: '/search/map',
    audience: ROLES,
    query: z.object(searchAreaShape),
    response: baseMapSchema,
    handle: ({context, viewer, query}) => buildBaseMap(resolveSearchPlace(context, viewer, query)),
  }),
];
