import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import {type FC} from 'react';
import {usePalette} from '@/hooks/usePalette';
import {type ColorToken} from '@/theme/palettes';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

/** Decorative: the surrounding control carries the label. */
export const Icon: FC<{name: IconName; size?: number; tone?: ColorToken}> = ({name, size = 22, tone = 'ink'}) => {
  const palette = usePalette();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={palette[tone]} />;
};
