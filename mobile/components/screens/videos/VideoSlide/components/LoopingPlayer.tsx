import {useEventListener} from 'expo';
import {useVideoPlayer, VideoView} from 'expo-video';
import {type FC, useEffect, useState} from 'react';
import {ActivityIndicator, Pressable, View} from 'react-native';
import {Icon} from '@/components/blocks/Icon/Icon';
import {type Video} from '@/generated/types.gen';
import {useIsOnline} from '@/hooks/useIsOnline';
import {useRuntime} from '@/hooks/useRuntime';
import {PlaybackBar} from './PlaybackBar';
import {OFFLINE_MESSAGE, PlayerMessage} from './PlayerMessage';
import {VideoFrame} from './VideoFrame';

export interface LoopingPlayerProps {
  video: Video;
  /** False while the video is only preloading. */
  isActive: boolean;
  /** Pauses an active video without rewinding it. */
  isSuspended: boolean;
  isMuted: boolean;
  onError(): void;
}

const FILL_STYLE = {position: 'absolute', width: '100%', height: '100%'} as const;

export const LoopingPlayer: FC<LoopingPlayerProps> = ({video, isActive, isSuspended, isMuted, onError}) => {
  const {apiUrl} = useRuntime();
  const isOnline = useIsOnline();
  const player = useVideoPlayer(apiUrl + video.videoUrl, (newPlayer) => {
    newPlayer.loop = true;
    // The default on iOS stops other apps' audio even while the video is muted.
    newPlayer.audioMixingMode = 'auto';
  });
  const [isReady, setIsReady] = useState(false);
  const [isPausedByUser, setIsPausedByUser] = useState(false);
  const shouldPlay = isActive && !isSuspended && !isPausedByUser;

  useEventListener(player, 'statusChange', ({status}) => {
    setIsReady(status === 'readyToPlay');
    if (status === 'error') onError();
  });
  // The player starts loading during the first render, before the listener exists.
  useEffect(() => setIsReady(player.status === 'readyToPlay'), [player]);
  useEffect(() => {
    player.muted = isMuted;
  }, [player, isMuted]);
  useEffect(() => {
    if (!shouldPlay) player.pause();
    else if (isReady) player.play();
  }, [player, shouldPlay, isReady]);
  useEffect(() => {
    if (isActive) return;
    setIsPausedByUser(false);
    if (player.currentTime > 0) player.currentTime = 0;
  }, [player, isActive]);

  return (
    <>
      <VideoFrame video={video}>
        <VideoView
          player={player}
          playsInline
          nativeControls={false}
          allowsVideoFrameAnalysis={false}
          contentFit="cover"
          // Android's default SurfaceView draws outside its bounds when `cover` crops it.
          surfaceType="textureView"
          style={FILL_STYLE}
        />
      </VideoFrame>
      {isActive && (
        <Pressable
          role="button"
          aria-label={isPausedByUser ? 'Play' : 'Pause'}
          onPress={() => setIsPausedByUser(!isPausedByUser)}
          className="absolute bottom-0 left-0 right-0 top-0 items-center justify-center"
        >
          {isPausedByUser && <View className="rounded-full bg-[#00000080] p-15"><Icon name="play" size={48} tone="white" /></View>}
          {shouldPlay && !isReady && (isOnline ? <ActivityIndicator aria-hidden size="large" color="white" /> : <PlayerMessage text={OFFLINE_MESSAGE} />)}
        </Pressable>
      )}
      {isActive && <PlaybackBar player={player} isPlaying={shouldPlay} />}
    </>
  );
};
