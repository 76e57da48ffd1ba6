import {type Coordinates} from '@repside/contract/geo';
import {type TrainerFilters} from '@repside/contract/inputs/trainerFilters';
import {findNextFreeStart, getTimeWindow} from '#server/rules/freeTime';
import {buildPage, type Page} from '#server/rules/paging';
import {type ServerContext} from '#server/ServerContext';
import {type Viewer} from '#server/services/AuthService/sessions';
import {type Place} from '#server/services/PlaceService/Place';
import {loadCalendar} from '#server/services/TrainerService/trainerCalendars';
import {buildTrainerSummary, type TrainerSummary} from '#server/services/TrainerService/trainerSummaries';
import {type CandidateQuery, listCandidates, type SearchKey} from './listCandidates';

export type TrainerResult = TrainerSummary & Coordinates & {distanceMi: number; nextFreeAt: Date | null; searchKey: SearchKey};

interface SearchRequest {
  place: Place;
  filters: TrainerFilters;
  pageSize: number;
  cursor?: SearchKey;
}

const MAX_BATCH_SIZE = 200;

/** A whole state has no centre, so its trainers are ordered by their distance from the viewer's ZIP code. */
function buildCandidateQuery({settings}: ServerContext, viewer: Viewer, {place, filters}: SearchRequest): CandidateQuery {
  if (place.centre) return {origin: place.centre, states: settings.LAUNCH_STATES, isStatewide: false, filters};
  return {origin: viewer, states: settings.LAUNCH_STATES.filter((state) => state === place.state), isStatewide: true, filters};
}

/** Reads candidates in growing batches until a page of them has a free start in the time window. */
export async function searchTrainers(context: ServerContext, viewer: Viewer, request: SearchRequest): Promise<Page<TrainerResult>> {
  const now = context.clock.now();
  const query = buildCandidateQuery(context, viewer, request);
  const window = getTimeWindow(request.filters);
  const results: TrainerResult[] = [];
  let afterKey = request.cursor;
  for (let batchSize = request.pageSize + 1; results.length <= request.pageSize; batchSize = Math.min(2 * batchSize, MAX_BATCH_SIZE)) {
    const candidates = await listCandidates(context, query, batchSize, afterKey);
    for (const candidate of candidates) {
      const {lat, lng, distanceMi, searchKey} = candidate;
      const nextFreeAt = findNextFreeStart(await loadCalendar(context, candidate), now, window);
      if (nextFreeAt || !window) results.push({lat, lng, distanceMi, nextFreeAt, searchKey, ...buildTrainerSummary(candidate)});
      afterKey = searchKey;
    }
    if (candidates.length < batchSize) break;
  }
  return buildPage(results, request.pageSize, ({searchKey}) => searchKey);
}
