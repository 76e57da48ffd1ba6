import {formatCount} from '@repside/contract/text';
import {useMutation, useQueryClient} from '@tanstack/react-query';
import {selectionAsync} from 'expo-haptics';
import {type FC} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, useSharedValue, withSequence, withTiming} from 'react-native-reanimated';
import {Icon} from '@/components/blocks/Icon/Icon';
import {Touchable} from '@/components/blocks/Touchable/Touchable';
import {Typography} from '@/components/blocks/Typography/Typography';
import {likeVideo, unlikeVideo} from '@/generated/sdk.gen';
import {type Video} from '@/generated/types.gen';
import {useIsOnline} from '@/hooks/useIsOnline';
import {formatLikeCount} from '@/utils/formatVideo';
import {mergeClasses} from '@/utils/mergeClasses';
import {updateCachedVideo} from '@/utils/videoCache';

const PULSE_SCALE = 1.25;
const PULSE_TIMING = {duration: 120};

export const LikeButton: FC<{video: Video; className: string}> = ({video, className}) => {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({transform: [{scale: scale.get()}]}));
  const {id, isLiked, likeCount} = video;
  const toggle = useMutation({
    meta: {skipRefresh: true},
    // Quick taps reach the server in order.
    scope: {id: `like-${id}`},
    mutationFn: (previous: Pick<Video, 'isLiked' | 'likeCount'>) => (previous.isLiked ? unlikeVideo({path: {id}}) : likeVideo({path: {id}})),
    onError: (error, previous) => updateCachedVideo(queryClient, id, previous),
  });
  const handlePress = (): void => {
    void selectionAsync();
    if (!isLiked) scale.set(withSequence(withTiming(PULSE_SCALE, PULSE_TIMING), withTiming(1, PULSE_TIMING)));
    updateCachedVideo(queryClient, id, {isLiked: !isLiked, likeCount: likeCount + (isLiked ? -1 : 1)});
    toggle.mutate({isLiked, likeCount});
  };
  return (
    <Touchable role="checkbox" aria-checked={isLiked} aria-label={`Like, ${formatCount(likeCount, 'like')}`} disabled={!isOnline} onPress={handlePress}>
      <Animated.View style={pulseStyle}>
        <View className={mergeClasses('min-w-44 items-center px-4 pb-9 pt-10', className, isLiked && 'bg-accent')}>
          <Icon name={isLiked ? 'heart' : 'heart-outline'} size={26} tone="white" />
          <Typography variant="figure" tone="white" maxFontSizeMultiplier={1.3} className="text-[15px]">{formatLikeCount(likeCount)}</Typography>
        </View>
      </Animated.View>
    </Touchable>
  );
};
