import {type FC} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {Gradient} from '@/components/blocks/Gradient/Gradient';
import {Typography} from '@/components/blocks/Typography/Typography';
import {HERO_GRADIENT} from '@/theme/palettes';

const HALF_COURT_PATH = 'M90 0V50A160 160 0 0 0 410 50V0M200 0V130H300V0M210 130A40 40 0 0 0 290 130M232 22H268M250 26A7 7 0 1 0 250.1 26';

export const WelcomeBanner: FC = () => (
  <View className="min-h-200 grow justify-end gap-5 overflow-hidden rounded-md bg-black p-20">
    <Gradient colors={HERO_GRADIENT} />
    <Svg style={StyleSheet.absoluteFill} width="100%" height="100%" viewBox="0 0 360 300" preserveAspectRatio="xMaxYMin slice">
      <Path d={HALF_COURT_PATH} fill="none" stroke="white" strokeOpacity={0.16} strokeWidth={2} />
    </Svg>
    <Typography role="heading" variant="display" tone="white">Every rep counts.</Typography>
    <Typography tone="hero-muted" className="text-[17px]">Find, book and pay youth sports trainers near you.</Typography>
  </View>
);
