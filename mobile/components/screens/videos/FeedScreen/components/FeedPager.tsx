import {type FC, type ReactElement, useEffect, useRef, useState} from 'react';
import {FlatList, type LayoutChangeEvent, type ListRenderItemInfo, type NativeScrollEvent, type NativeSyntheticEvent, View} from 'react-native';
import {PullToRefresh} from '@/components/blocks/PullToRefresh/PullToRefresh';
import {type Video} from '@/generated/types.gen';
import {VideoSlide} from '../../VideoSlide/VideoSlide';

const PREFETCH_SLIDE_COUNT = 3;
const RENDERED_SLIDE_COUNT = 5;
// The top slide is not tied to a video, so that a refresh shows the newest one.
const TOP_ANCHOR = {index: 0, feedPosition: Infinity};

/** Uses FlatList, because a slide holds playback state that FlashList would recycle into another video. */
export const FeedPager: FC<{videos: Video[]; onEndReached(): void}> = ({videos, onEndReached}) => {
  const list = useRef<FlatList<Video>>(null);
  const [slideHeight, setSlideHeight] = useState(0);
  const [anchor, setAnchor] = useState(TOP_ANCHOR);
  const activeIndex = Math.min(videos.filter((video) => video.feedPosition > anchor.feedPosition).length, videos.length - 1);

  // A block can remove slides above the current one. Follow the video, or its successor, to its new index.
  useEffect(() => {
    if (activeIndex !== anchor.index) list.current?.scrollToIndex({index: activeIndex, animated: false});
  }, [activeIndex, anchor.index]);

  const handleScroll = ({nativeEvent}: NativeSyntheticEvent<NativeScrollEvent>): void => {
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
          onEndReached={onEndReached}
          onEndReachedThreshold={PREFETCH_SLIDE_COUNT}
          refreshControl={<PullToRefresh />}
        />
      )}
    </View>
  );
};
