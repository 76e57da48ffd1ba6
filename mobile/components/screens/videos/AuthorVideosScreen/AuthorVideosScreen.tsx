import {FlashList} from '@shopify/flash-list';
import {useInfiniteQuery} from '@tanstack/react-query';
import {type FC, useState} from 'react';
import {View} from 'react-native';
import {Button} from '@/components/blocks/Button/Button';
import {IconButton} from '@/components/blocks/IconButton/IconButton';
import {Page} from '@/components/blocks/Page/Page';
import {PullToRefresh} from '@/components/blocks/PullToRefresh/PullToRefresh';
import {QueryView} from '@/components/blocks/QueryView/QueryView';
import {VideoTile} from '@/components/blocks/VideoTile/VideoTile';
import {getAuthorPageInfiniteOptions} from '@/generated/@tanstack/react-query.gen';
import {useMember} from '@/hooks/useAccount';
import {type ScreenProps} from '@/routes/defineScreen';
import {CURSOR_PAGING} from '@/utils/cursorPaging';
import {isAccessDenied} from '@/utils/requestErrors';
import {BlockAuthorSheet} from '../BlockAuthorSheet/BlockAuthorSheet';
import {AuthorSummary} from './components/AuthorSummary';

const CONTENT_STYLE = {padding: 10};

/** An athlete's highlights page, or all videos of a trainer, coach or facility owner. */
export const AuthorVideosScreen: FC<ScreenProps<'AuthorVideos'>> = ({route}) => {
  const {authorId} = route.params;
  const isOwn = useMember().id === authorId;
  const [isBlocking, setIsBlocking] = useState(false);
  const query = useInfiniteQuery({...getAuthorPageInfiniteOptions({path: {id: authorId}}), ...CURSOR_PAGING});
  const pages = isAccessDenied(query.error) ? [] : query.data?.pages ?? [];
  const [summary] = pages;
  const fetchNextPage = (): void => {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  };
  return (
    <Page
      isHero
      actions={summary && !isOwn && <IconButton icon="cancel" label={`Block ${summary.author.name}`} tone="white" onPress={() => setIsBlocking(true)} />}
      subheader={summary && <AuthorSummary summary={summary} />}
    >
      <FlashList
        data={pages.flatMap((page) => page.items)}
        numColumns={2}
        keyExtractor={(video) => video.id}
        renderItem={({item}) => <View className="p-5"><VideoTile video={item} className="h-260" /></View>}
        contentContainerStyle={CONTENT_STYLE}
        refreshControl={<PullToRefresh />}
        onEndReached={fetchNextPage}
        ListEmptyComponent={<QueryView query={query}>{() => null}</QueryView>}
        ListFooterComponent={query.isFetchNextPageError ? <Button variant="secondary" label="Couldn’t load more. Retry" onPress={fetchNextPage} /> : null}
      />
      {isBlocking && summary && <BlockAuthorSheet author={summary.author} onClose={() => setIsBlocking(false)} />}
    </Page>
  );
};
