import {type FC, type ReactElement, useEffect, useLayoutEffect, useRef, useState} from 'react';
import {FlatList, type LayoutChangeEvent, type ListRenderItemInfo, type NativeScrollEvent, type NativeSyntheticEvent, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {PullToRefresh} from '@/components/blocks/PullToRefresh/PullToRefresh';
import {type Video} from '@/generated/types.gen';
import {VideoSlide} from '../../VideoSlide/VideoSlide';

interface FeedPagerProps {
  videos: Video[];
  /** Undefined while no further page can be requested. */
  fetchNextPage?(): unknown;
}

const PREFETCH_SLIDE_COUNT = 3;
const RENDERED_SLIDE_COUNT = 5;
// The top slide is not tied to a video, so that a refresh shows the newest one.
const TOP_ANCHOR = {index: 0, feedPosition: Infinity};

/** Uses FlatList, because a slide holds playback state that FlashList would recycle into another video. */
export const FeedPager: FC<FeedPagerProps> = ({videos, fetchNextPage}) => {
  const insets = useSafeAreaInsets();
  const list = useRef<FlatList<Video>>(null);
  const [slideHeight, setSlideHeight] = useState(0);
  const [anchor, setAnchor] = useState(TOP_ANCHOR);
  const activeIndex = Math.min(videos.filter((video) => video.feedPosition > anchor.feedPosition).length, videos.length - 1);

  // A block can remove slides above the current one. Follow the video, or its successor, to its new index.
  useEffect(() => {
    if (activeIndex !== anchor.index) list.current?.scrollToIndex({index: activeIndex, animated: false});
  }, [activeIndex, anchor.index]);

  // Unlike `onEndReached`, this also fires if the user neared the end while another request was running.
  const isNearEnd = videos.length - 1 - activeIndex <= PREFETCH_SLIDE_COUNT;
  useEffect(() => {
    if (isNearEnd) fetchNextPage?.();
  }, [isNearEnd, fetchNextPage]);

  // A reload that brings newer videos starts at the newest. A browser would keep the old slide snapped in view.
  const topPosition = videos[0]?.feedPosition ?? 0;
  const previousTopPosition = useRef(topPosition);
  useLayoutEffect(() => {
    if (topPosition > previousTopPosition.current) list.current?.scrollToOffset({offset: 0, animated: false});
    previousTopPosition.current = topPosition;
  }, [topPosition]);

  const handleScroll = ({nativeEvent}: NativeSyntheticEvent<NativeScrollEvent>): void => {
    // A scroll's last event can arrive after the screen has been covered, and then reports a height and an offset of 0.
    if (nativeEvent.layoutMeasurement.height === 0) return;
    const index = Math.round(nativeEvent.contentOffset.y / slideHeight);
    const video = videos[index];
    if (video && index !== anchor.index) setAnchor(index === 0 ? TOP_ANCHOR : {index, feedPosition: video.feedPosition});
  };
  const handleLayout = ({nativeEvent: {layout}}: LayoutChangeEvent): void => {
    // A covered screen reports a height of 0.
    if (layout.height > 0) setSlideHeight(layout.height);
  };
  const renderSlide = ({item, index}: ListRenderItemInfo<Video>): ReactElement => {
    const inactivePlayback = index === activeIndex + 1 ? 'preloading' : 'idle';
    return <View style={{height: slideHeight}}><VideoSlide video={item} playback={index === activeIndex ? 'active' : inactivePlayback} /></View>;
  };
  return (
    <View role="region" aria-label="Clips" className="flex-1" onLayout={handleLayout}>
      {slideHeight > 0 && (
        <FlatList
          ref={list}
          data={videos}
          keyExtractor={(video) => video.id}
          renderItem={renderSlide}
          getItemLayout={(data, index) => ({index, length: slideHeight, offset: index * slideHeight})}
          pagingEnabled
          decelerationRate="fast"
          showsVerticalScrollIndicator={false}
          initialNumToRender={2}
          windowSize={RENDERED_SLIDE_COUNT}
          scrollEventThrottle={50}
          onScroll={handleScroll}
          refreshControl={<PullToRefresh progressViewOffset={insets.top} />}
        />
      )}
    </View>
  );
};
