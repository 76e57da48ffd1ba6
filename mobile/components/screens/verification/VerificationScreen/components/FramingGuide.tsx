import {type DocumentKind} from '@repside/contract/verification';
import {type FC} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Path, Rect} from 'react-native-svg';
import {usePalette} from '@/hooks/usePalette';

/** A document inside a viewfinder's corners. */
export const FramingGuide: FC<{kind: DocumentKind}> = ({kind}) => {
  const palette = usePalette();
  return (
    <View aria-hidden className="items-center pb-5">
      <Svg width={164} height={108} fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d="M2 22V2h20M142 2h20v20M162 86v20h-20M22 106H2V86" stroke={palette.link} strokeWidth={3} />
        <Rect x={14} y={14} width={136} height={80} rx={8} fill={palette.card} stroke={palette.muted} strokeOpacity={0.4} />
        <Path d="M76 36h50" stroke={palette.ink} strokeWidth={5} />
        <Path d="M76 50h60M76 62h36M76 74h48" stroke={palette.muted} strokeOpacity={0.5} strokeWidth={4} />
        {kind === 'id' ? (
          <>
            <Rect x={25} y={30} width={38} height={48} rx={4} fill={palette.fill} />
            <Circle cx={44} cy={49} r={9} fill={palette.muted} />
            <Path d="M29 78a15 16 0 0 1 30 0z" fill={palette.muted} />
          </>
        ) : (
          <>
            <Circle cx={44} cy={54} r={19} fill={palette['good-tint']} />
            <Path d="M35 55l6 6 12-13" stroke={palette.good} strokeWidth={4} />
          </>
        )}
      </Svg>
    </View>
  );
};
