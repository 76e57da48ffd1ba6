import {type InfiniteData, type QueryClient, type QueryFilters} from '@tanstack/react-query';
import {getVideoQueryKey, listFeedInfiniteQueryKey, listFeedQueryKey} from '@/generated/@tanstack/react-query.gen';
import {type Video} from '@/generated/types.gen';

interface FeedPage {
  items: Video[];
}

/** Matches the feed under every sport filter. */
export const getFeedFilters = (): QueryFilters => ({queryKey: listFeedInfiniteQueryKey()});

// The feed is patched, not refetched: a refetch would shift newer videos under the user's thumb.
function mapFeedPages(queryClient: QueryClient, mapVideos: (videos: Video[]) => Video[]): void {
  const mapPage = (page: FeedPage): FeedPage => ({...page, items: mapVideos(page.items)});
  // This key matches both the paged feed and the poll of its first page.
  queryClient.setQueriesData<FeedPage | InfiniteData<FeedPage>>({queryKey: listFeedQueryKey()}, (data) =>
    data && ('pages' in data ? {...data, pages: data.pages.map(mapPage)} : mapPage(data)));
}

export function updateCachedVideo(queryClient: QueryClient, videoId: string, changes: Partial<Video>): void {
  mapFeedPages(queryClient, (videos) => videos.map((video) => (video.id === videoId ? {...video, ...changes} : video)));
  queryClient.setQueryData<Video>(getVideoQueryKey({path: {id: videoId}}), (video) => video && {...video, ...changes});
}

export function removeFeedVideos(queryClient: QueryClient, shouldRemove: (video: Video) => boolean): void {
  mapFeedPages(queryClient, (videos) => videos.filter((video) => !shouldRemove(video)));
}
