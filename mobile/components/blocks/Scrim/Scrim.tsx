import {type FC} from 'react';
import {StyleSheet} from 'react-native';
import {LinearGradient} from '../Gradient/components/LinearGradient';

const TOP = {x: 0, y: 0};
const BOTTOM = {x: 0, y: 1};
const DIRECTIONS = {top: {start: TOP, end: BOTTOM}, bottom: {start: BOTTOM, end: TOP}};

/** Darkens its parent towards `edge`, so that white text stays legible over any picture. */
export const Scrim: FC<{edge: 'top' | 'bottom'}> = ({edge}) => (
  <LinearGradient
    colors={['#000000cc', '#0000008c', '#00000000']}
    locations={[0, 0.7, 1]}
    style={[StyleSheet.absoluteFill, {pointerEvents: 'none'}]}
    {...DIRECTIONS[edge]}
  />
);
