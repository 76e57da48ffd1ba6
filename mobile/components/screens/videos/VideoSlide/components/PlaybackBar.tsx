import {type VideoPlayer} from 'expo-video';
import {type FC, useEffect, useState} from 'react';
import {View} from 'react-native';

const UPDATE_INTERVAL_MS = 100;

export const PlaybackBar: FC<{player: VideoPlayer; isPlaying: boolean}> = ({player, isPlaying}) => {
  const [fraction, setFraction] = useState(0);
  // Polls, because the timer behind expo-video's `timeUpdate` event outlives the player in browsers.
  useEffect(() => {
    if (!isPlaying) return undefined;
    const timer = setInterval(() => setFraction(player.duration > 0 ? player.currentTime / player.duration : 0), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [player, isPlaying]);
  return (
    <View className="absolute bottom-0 left-0 right-0 z-10 h-3 bg-[#ffffff40]">
      <View className="h-3 bg-accent" style={{width: `${fraction * 100}%`}} />
    </View>
  );
};
