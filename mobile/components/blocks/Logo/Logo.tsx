import {type FC} from 'react';
import {View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';
import {usePalette} from '@/hooks/usePalette';
import {LOGO_PATH} from '@/theme/logoPaths';
import {type TextTone, Typography} from '../Typography/Typography';

export const Logo: FC<{size?: number; tone?: TextTone}> = ({size = 40, tone = 'ink'}) => {
  const palette = usePalette();
  return (
    <View accessible role="img" aria-label="Repside" className="flex-row items-center gap-10">
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={22} fill={palette.accent} />
        <Path d={LOGO_PATH} fill={palette.white} fillRule="evenodd" />
      </Svg>
      <Typography variant="title" tone={tone} allowFontScaling={false} className="tracking-[1.5px]" style={{fontSize: size * 0.7}}>REPSIDE</Typography>
    </View>
  );
};
