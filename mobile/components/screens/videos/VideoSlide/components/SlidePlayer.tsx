import {onlineManager, useMutation, useQueryClient} from '@tanstack/react-query';
import {type FC, useEffect, useState} from 'react';
import {Chip} from '@/components/blocks/Chip/Chip';
import {getVideo} from '@/generated/sdk.gen';
import {useIsOnline} from '@/hooks/useIsOnline';
import {isAccessDenied} from '@/utils/requestErrors';
import {updateCachedVideo} from '@/utils/videoCache';
import {LoopingPlayer, type LoopingPlayerProps} from './LoopingPlayer';
import {OFFLINE_MESSAGE, PlayerMessage} from './PlayerMessage';
import {VideoFrame} from './VideoFrame';

/** Plays a video and recovers from a failure: it renews an expired URL, and retries when the connection returns. */
export const SlidePlayer: FC<Omit<LoopingPlayerProps, 'onError'>> = (props) => {
  const {video} = props;
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const [failedUrl, setFailedUrl] = useState(isOnline ? undefined : video.videoUrl);
  const renewal = useMutation({
    meta: {skipRefresh: true, skipErrorToast: true},
    mutationFn: () => getVideo({path: {id: video.id}}),
    onSuccess: ({data}) => updateCachedVideo(queryClient, video.id, data),
  });
  useEffect(() => onlineManager.subscribe((hasReconnected) => hasReconnected && setFailedUrl(undefined)), []);

  const handleError = (): void => {
    setFailedUrl(video.videoUrl);
    renewal.mutate();
  };
  if (failedUrl !== video.videoUrl) return <LoopingPlayer key={video.videoUrl} {...props} onError={handleError} />;

  const isGone = isAccessDenied(renewal.error);
  const onlineMessage = isGone ? 'This clip is no longer available' : 'This clip didn’t load';
  return (
    <VideoFrame video={isGone ? {...video, posterUrl: ''} : video}>
      {!renewal.isPending && (
        <PlayerMessage text={isOnline ? onlineMessage : OFFLINE_MESSAGE}>
          {isOnline && !isGone && <Chip surface="hero" icon="refresh" label="Retry" onPress={() => setFailedUrl(undefined)} />}
        </PlayerMessage>
      )}
    </VideoFrame>
  );
};
