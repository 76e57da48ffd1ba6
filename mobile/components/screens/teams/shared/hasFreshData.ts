import {isAccessDenied} from '@/utils/requestErrors';

interface QueryState {
  data: unknown;
  error: unknown;
  isFetchedAfterMount: boolean;
  isPaused: boolean;
}

/** True once a form can start from the query's data: cached data counts only while the server cannot be reached. */
export const hasFreshData = <Query extends QueryState>(query: Query): query is Query & {data: NonNullable<Query['data']>} =>
  query.data !== undefined && !isAccessDenied(query.error) && (query.isFetchedAfterMount || query.isPaused);
