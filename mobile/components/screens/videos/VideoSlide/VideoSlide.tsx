import {useNavigation} from '@react-navigation/native';
import {formatPrice} from '@repside/contract/money';
import {getFirstName} from '@repside/contract/people';
import {atom, useAtom} from 'jotai';
import {type FC, memo, useState} from 'react';
import {View} from 'react-native';
import {Button} from '@/components/blocks/Button/Button';
import {IconButton} from '@/components/blocks/IconButton/IconButton';
import {Scrim} from '@/components/blocks/Scrim/Scrim';
import {type Video} from '@/generated/types.gen';
import {useMember} from '@/hooks/useAccount';
import {useIsScreenVisible} from '@/hooks/useIsScreenVisible';
import {OVERLAY_STYLES} from '../overlayStyles';
import {LikeButton} from './components/LikeButton';
import {SafetySheet} from './components/SafetySheet';
import {SlideDetails} from './components/SlideDetails';
import {SlidePlayer} from './components/SlidePlayer';
import {VideoFrame} from './components/VideoFrame';

interface VideoSlideProps {
  video: Video;
  /** `preloading` buffers without playing; `idle` shows only the poster and holds no decoder. */
  playback: 'active' | 'preloading' | 'idle';
}

// Starts muted: the feed opens in stands and classrooms, and browsers refuse to autoplay with sound.
const isMutedAtom = atom(true);

const RAIL_BUTTON_CLASSES = 'rounded-full bg-[#00000059]';

export const VideoSlide: FC<VideoSlideProps> = memo(({video, playback}) => {
  const navigation = useNavigation();
  const member = useMember();
  const isScreenVisible = useIsScreenVisible();
  const [isMuted, setIsMuted] = useAtom(isMutedAtom);
  const [isSafetySheetOpen, setIsSafetySheetOpen] = useState(false);
  const {author, hourlyRateCents} = video;
  const isOwn = author.id === member.id;
  const isActive = playback === 'active';
  return (
    <View role="article" className="flex-1 justify-end overflow-hidden bg-black">
      {playback === 'idle'
        ? <VideoFrame video={video} />
        : <SlidePlayer video={video} isActive={isActive} isSuspended={!isScreenVisible || isSafetySheetOpen} isMuted={isMuted} />}
      <View className="gap-12 px-15 pb-18" style={OVERLAY_STYLES.passThrough}>
        <Scrim edge="bottom" />
        <View className="flex-row items-end gap-12" style={OVERLAY_STYLES.passThrough}>
          <SlideDetails video={video} />
          <View className="items-center gap-10">
            <LikeButton video={video} className={RAIL_BUTTON_CLASSES} />
            <IconButton
              icon={isMuted ? 'volume-off' : 'volume-high'}
              label={isMuted ? 'Unmute' : 'Mute'}
              tone="white"
              className={RAIL_BUTTON_CLASSES}
              onPress={() => setIsMuted(!isMuted)}
            />
            {!isOwn && (
              <IconButton icon="flag-outline" label="Report or block" tone="white" className={RAIL_BUTTON_CLASSES} onPress={() => setIsSafetySheetOpen(true)} />
            )}
          </View>
        </View>
        {hourlyRateCents !== null && !isOwn && member.role !== 'admin' && (
          <Button
            label={`Book ${getFirstName(author.name)} · ${formatPrice(hourlyRateCents)} per hour`}
            onPress={() => navigation.navigate('BookSession', {trainerId: author.id})}
          />
        )}
      </View>
      {isSafetySheetOpen && <SafetySheet video={video} onClose={() => setIsSafetySheetOpen(false)} />}
    </View>
  );
});
