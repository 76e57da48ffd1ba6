import {type UseQueryResult} from '@tanstack/react-query';
import {useState} from 'react';
import {isAccessDenied} from '@/utils/requestErrors';

/** Withholds cached data until the first refetch has ended or paused, so that a form never starts from values that are about to be replaced. */
export function useSettledData<Data>(query: UseQueryResult<Data, unknown>): Data | undefined {
  const [hasSettled, setHasSettled] = useState(false);
  if (!hasSettled && !query.isFetching) setHasSettled(true);
  return hasSettled && !isAccessDenied(query.error) ? query.data : undefined;
}
