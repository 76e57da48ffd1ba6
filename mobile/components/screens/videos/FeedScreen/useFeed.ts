import {type Sport} from '@repside/contract/sports';
import {type InfiniteData, onlineManager, useInfiniteQuery, type UseInfiniteQueryResult, useQuery, useQueryClient} from '@tanstack/react-query';
import {useCallback, useEffect, useMemo} from 'react';
import {listFeedInfiniteOptions, listFeedInfiniteQueryKey, listFeedOptions, listFeedQueryKey} from '@/generated/@tanstack/react-query.gen';
import {type ListFeedResponse, type Video} from '@/generated/types.gen';
import {useIsScreenVisible} from '@/hooks/useIsScreenVisible';
import {CURSOR_PAGING, listPageItems} from '@/utils/cursorPaging';

interface Feed {
  query: UseInfiniteQueryResult<unknown, unknown>;
  videos: Video[];
  hasNewVideos: boolean;
  /** Replaces the loaded pages with the current first page. */
  reloadFeed(): Promise<unknown>;
}

const POLL_INTERVAL_MS = 30_000;
/** The poll's result just after a load, when there is nothing newer. It delays the next poll by a full interval. */
const EMPTY_POLL_RESULT: ListFeedResponse = {items: [], nextCursor: null};

/** The loaded pages change only when the user asks. A separate poll of the first page detects newer videos. */
export function useFeed(sport: Sport | undefined): Feed {
  const queryClient = useQueryClient();
  const isScreenVisible = useIsScreenVisible();
  const query = useInfiniteQuery({
    ...listFeedInfiniteOptions({query: {sport}}),
    ...CURSOR_PAGING,
    meta: {skipRefresh: true},
    refetchOnMount: false,
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
  });
  const {data: firstPage} = useQuery({
    ...listFeedOptions({query: {sport}}),
    meta: {skipPersistence: true},
    enabled: isScreenVisible && query.data !== undefined,
    initialData: EMPTY_POLL_RESULT,
    staleTime: POLL_INTERVAL_MS,
    refetchInterval: POLL_INTERVAL_MS,
    gcTime: 0,
  });

  const {data} = query;
  const videos = useMemo(() => listPageItems(data), [data]);
  const reloadFeed = useCallback(() => {
    const queryKey = listFeedInfiniteQueryKey({query: {sport}});
    queryClient.setQueryData<InfiniteData<unknown>>(queryKey, (feed) => feed && {pages: feed.pages.slice(0, 1), pageParams: feed.pageParams.slice(0, 1)});
    queryClient.setQueryData(listFeedQueryKey({query: {sport}}), EMPTY_POLL_RESULT);
    return queryClient.invalidateQueries({queryKey, exact: true});
  }, [queryClient, sport]);

  // Offline, every saved page is kept.
  useEffect(() => {
    if (onlineManager.isOnline()) void reloadFeed();
  }, [reloadFeed]);

  const hasNewVideos = (firstPage?.items[0]?.feedPosition ?? 0) > (videos[0]?.feedPosition ?? 0);
  const isEmpty = videos.length === 0;
  useEffect(() => {
    if (isEmpty && hasNewVideos) void reloadFeed();
  }, [isEmpty, hasNewVideos, reloadFeed]);

  return {query, videos, hasNewVideos, reloadFeed};
}
