import {clamp} from 'es-toolkit';
import {type FC, type ReactElement, useState} from 'react';
import {FlatList, type LayoutChangeEvent, type ListRenderItemInfo, View} from 'react-native';
import {PullToRefresh} from '@/components/blocks/PullToRefresh/PullToRefresh';
import {type Video} from '@/generated/types.gen';
import {VideoSlide} from '../../VideoSlide/VideoSlide';

const PREFETCH_SLIDE_COUNT = 3;
const RENDERED_SLIDE_COUNT = 5;

/** Uses FlatList, because a slide holds playback state that FlashList would recycle into another video. */
export const FeedPager: FC<{videos: Video[]; onEndReached(): void}> = ({videos, onEndReached}) => {
  const [slideHeight, setSlideHeight] = useState(0);
  const [scrolledIndex, setScrolledIndex] = useState(0);
  const activeIndex = clamp(scrolledIndex, 0, videos.length - 1);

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
          onScroll={({nativeEvent}) => setScrolledIndex(Math.round(nativeEvent.contentOffset.y / slideHeight))}
          onEndReached={onEndReached}
          onEndReachedThreshold={PREFETCH_SLIDE_COUNT}
          refreshControl={<PullToRefresh />}
        />
      )}
    </View>
  );
};
