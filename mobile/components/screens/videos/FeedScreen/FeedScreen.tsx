import {useNavigation} from '@react-navigation/native';
import {type Sport, SPORT_LABELS} from '@repside/contract/sports';
import {FEED_RADIUS_MI} from '@repside/contract/videos';
import {type FC, useState} from 'react';
import {Button} from '@/components/blocks/Button/Button';
import {EmptyState, type EmptyStateProps} from '@/components/blocks/EmptyState/EmptyState';
import {IconButton} from '@/components/blocks/IconButton/IconButton';
import {useMember} from '@/hooks/useAccount';
import {useIsOnline} from '@/hooks/useIsOnline';
import {VideoPage} from '../VideoPage/VideoPage';
import {VideoPlaceholder} from '../VideoPlaceholder/VideoPlaceholder';
import {FeedPager} from './components/FeedPager';
import {SportFilter} from './components/SportFilter';
import {useFeed} from './useFeed';

export const FeedScreen: FC = () => {
  const navigation = useNavigation();
  const canPost = useMember().role !== 'admin';
  const isOnline = useIsOnline();
  const [sport, setSport] = useState<Sport>();
  const [reloadCount, setReloadCount] = useState(0);
  const {query, videos, hasNewVideos, reloadFeed} = useFeed(sport);

  const openUpload = (): void => navigation.navigate('UploadVideo');
  const showNewVideos = (): void => {
    setReloadCount(reloadCount + 1);
    void reloadFeed();
  };
  const {fetchNextPage} = query;
  const canFetchNextPage = query.hasNextPage && query.fetchStatus === 'idle' && !query.isFetchNextPageError;

  const empty: Pick<EmptyStateProps, 'text' | 'action'> = sport
    ? {text: `No ${SPORT_LABELS[sport].toLowerCase()} clips yet.`, action: {label: 'Show all sports', onPress: () => setSport(undefined)}}
    : {
        text: `Drills from trainers within ${FEED_RADIUS_MI} miles and athletes’ highlights will play here.`,
        action: canPost ? {label: 'Post the first clip', onPress: openUpload} : undefined,
      };
  const actions = (
    <>
      <SportFilter value={sport} onChange={setSport} />
      {canPost && <IconButton icon="video-plus-outline" label="Post a clip" tone="white" className="-mr-10 ml-5" onPress={openUpload} />}
    </>
  );
  const notice = isOnline && !query.isRefetching && videos.length > 0 && (
    <>
      {hasNewVideos && <Button variant="secondary" icon="arrow-up" label="New videos" className="mt-10 min-h-44 rounded-full" onPress={showNewVideos} />}
      {query.isFetchNextPageError && <Button variant="secondary" label="Couldn’t load more. Retry" className="mt-10 rounded-full" onPress={fetchNextPage} />}
    </>
  );
  return (
    <VideoPage title="Feed" leading="menu" actions={actions} notice={notice}>
      {videos.length > 0
        ? <FeedPager key={`${sport}-${reloadCount}`} videos={videos} fetchNextPage={canFetchNextPage ? fetchNextPage : undefined} />
        : <VideoPlaceholder query={query}><EmptyState icon="play-box-outline" title="Feed is quiet near you" {...empty} /></VideoPlaceholder>}
    </VideoPage>
  );
};
