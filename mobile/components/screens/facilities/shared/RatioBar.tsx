import {type FC} from 'react';
import {View} from 'react-native';

/** Decorative: the figure is always written beside it. `ratio` runs from 0 to 1. */
export const RatioBar: FC<{ratio: number}> = ({ratio}) => (
  <View aria-hidden className="h-6 overflow-hidden rounded-full bg-fill">
    <View className="h-6 rounded-full bg-accent" style={{width: `${ratio * 100}%`}} />
  </View>
);
