import {type FC} from 'react';
import {StyleSheet} from 'react-native';
import {LinearGradient} from './components/LinearGradient';

const START = {x: 0, y: 0};
const END = {x: 1, y: 1};

/** Fills its parent, behind the siblings that follow it. */
export const Gradient: FC<{colors: readonly [string, string]}> = ({colors}) => (
  <LinearGradient colors={[...colors]} start={START} end={END} style={StyleSheet.absoluteFill} />
);
