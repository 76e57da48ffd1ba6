import {StyleSheet} from 'react-native';

export const OVERLAY_STYLES = StyleSheet.create({
  /** Only the view's children receive touches. react-native-web honours `box-none` only from a style sheet. */
  passThrough: {pointerEvents: 'box-none'},
});
