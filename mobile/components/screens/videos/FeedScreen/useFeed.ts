import {type Sport} from '@repside/contract/sports';
import {type InfiniteData, onlineManager, useInfiniteQuery, type UseInfiniteQueryResult, useQuery, useQueryClient} from '@tanstack/react-query';
import {useCallback, useEffect, useMemo} from 'react';
import {listFeedInfiniteOptions, listFeedInfiniteQueryKey, listFeedOptions, listFeedQueryKey} from '@/generated/@tanstack/react-query.gen';
import {type Video} from '@/generated/types.gen';
import {useIsScreenVisible} from '@/hooks/useIsScreenVisible';
import {CURSOR_PAGING} from '@/utils/cursorPaging';

interface Feed {
  query: UseInfiniteQueryResult<unknown, unknown>;
  videos: Video[];
  hasNewVideos: boolean;
  /** Replaces the loaded pages with the current first page. */
  reloadFeed(): Promise<unknown>;
}

const POLL_INTERVAL_MS = 30_000;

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
    refetchInterval: POLL_INTERVAL_MS,
  });

  const {data} = query;
  const videos = useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]);
  const reloadFeed = useCallback(() => {
    queryClient.setQueryData<InfiniteData<unknown>>(listFeedInfiniteQueryKey({query: {sport}}), (feed) =>
      feed && {pages: feed.pages.slice(0, 1), pageParams: feed.pageParams.slice(0, 1)});
    // This key also matches the poll, whose newest video may have been hidden since.
    return queryClient.invalidateQueries({queryKey: listFeedQueryKey()});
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
