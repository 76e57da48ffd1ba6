import {type UseQueryResult} from '@tanstack/react-query';
import {type ReactNode} from 'react';
import {isAccessDenied, parseRequestError} from '@/utils/requestErrors';
import {EmptyState} from '../EmptyState/EmptyState';
import {Skeleton} from '../Skeleton/Skeleton';

interface QueryViewProps<Data> {
  query: Pick<UseQueryResult<Data, unknown>, 'data' | 'error' | 'isPaused'> & {refetch(): unknown};
  skeletonRowCount?: number;
  children(data: Data): ReactNode;
}

/** Renders `children` once the query has data, cached or fresh; until then a skeleton, or an offline or error state. */
export const QueryView = <Data,>({query, skeletonRowCount, children}: QueryViewProps<Data>): ReactNode => {
  const isDenied = isAccessDenied(query.error);
  if (query.data !== undefined && !isDenied) return children(query.data);
  if (query.isPaused) return <EmptyState icon="cloud-off-outline" title="Not saved on this device" text="It will load as soon as you’re back online." />;
  if (!query.error) return <Skeleton rowCount={skeletonRowCount} />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={isDenied ? 'Not available' : 'That didn’t load'}
      text={parseRequestError(query.error).message}
      action={{label: 'Retry', onPress: query.refetch}}
    />
  );
};
