import {type UseInfiniteQueryResult} from '@tanstack/react-query';
import {type FC} from 'react';
import {Button} from '@/components/blocks/Button/Button';

/** Renders nothing on the last page of `query`. */
export const ShowMoreButton: FC<{query: UseInfiniteQueryResult<unknown, unknown>}> = ({query}) =>
  query.hasNextPage && <Button variant="secondary" label="Show more" isPending={query.isFetchingNextPage} onPress={query.fetchNextPage} />;
