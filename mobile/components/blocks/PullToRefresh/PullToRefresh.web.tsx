import {clamp} from 'es-toolkit';
import {type FC, type TouchEvent, useRef, useState} from 'react';
import {ActivityIndicator, View, type ViewProps} from 'react-native';
import {usePalette} from '@/hooks/usePalette';
import {useRefresh} from '@/hooks/useRefresh';

const TRIGGER_HEIGHT = 50;
const PULL_RESISTANCE = 2;

/** react-native-web's RefreshControl has no gesture. Its scroll view passes itself as `children`. */
export const PullToRefresh: FC<ViewProps> = ({children}) => {
  const palette = usePalette();
  const {refreshing, onRefresh} = useRefresh();
  const startY = useRef<number>(undefined);
  const [pullHeight, setPullHeight] = useState(0);

  const handleStart = ({currentTarget, touches}: TouchEvent): void => {
    startY.current = currentTarget.lastElementChild?.scrollTop === 0 ? touches[0]?.clientY : undefined;
  };
  const handleMove = ({touches}: TouchEvent): void => {
    if (startY.current !== undefined && touches[0]) setPullHeight(clamp((touches[0].clientY - startY.current) / PULL_RESISTANCE, 0, TRIGGER_HEIGHT));
  };
  const handleEnd = (): void => {
    if (pullHeight === TRIGGER_HEIGHT) onRefresh();
    setPullHeight(0);
  };

  const height = refreshing ? TRIGGER_HEIGHT : pullHeight;
  return (
    <div className="flex min-h-0 flex-1 flex-col" onTouchStart={handleStart} onTouchMove={handleMove} onTouchEnd={handleEnd}>
      {height > 0 && (
        <View className="justify-center overflow-hidden" style={{height}}><ActivityIndicator aria-label="Refreshing" color={palette.muted} /></View>
      )}
      {children}
    </div>
  );
};
