import {clamp} from 'es-toolkit';
import {type FC, type ReactNode, useState} from 'react';
import {type AccessibilityActionEvent, type GestureResponderEvent, View} from 'react-native';
import Svg, {Text, type TextProps} from 'react-native-svg';
import {usePalette} from '@/hooks/usePalette';

interface ChartCanvasProps {
  label: string;
  height: number;
  itemCount: number;
  selectedIndex: number | undefined;
  /** What a screen reader says for the selected item. */
  valueText: string;
  /** The index of the item at a point of a canvas that is `width` wide. */
  getIndexAt(x: number, y: number, width: number): number;
  onSelect(index: number): void;
  children(width: number): ReactNode;
}

const STEP_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];
// Touch coordinates are relative to the touched view, so the drawing must not take touches.
const UNTOUCHABLE = {pointerEvents: 'none'} as const;

/** A full-width SVG whose items are selected by a tap, a drag or a screen reader's adjust gesture. */
export const ChartCanvas: FC<ChartCanvasProps> = ({label, height, itemCount, selectedIndex, valueText, getIndexAt, onSelect, children}) => {
  const [width, setWidth] = useState(0);
  const selectIndex = (index: number): void => onSelect(clamp(index, 0, itemCount - 1));
  const handleTouch = ({nativeEvent}: GestureResponderEvent): void => selectIndex(getIndexAt(nativeEvent.locationX, nativeEvent.locationY, width));
  const handleStep = ({nativeEvent}: AccessibilityActionEvent): void =>
    selectIndex(nativeEvent.actionName === 'increment' ? (selectedIndex ?? -1) + 1 : (selectedIndex ?? itemCount) - 1);
  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={itemCount - 1}
      aria-valuenow={selectedIndex ?? 0}
      aria-valuetext={valueText}
      accessibilityActions={STEP_ACTIONS}
      onAccessibilityAction={handleStep}
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={handleTouch}
      onResponderMove={handleTouch}
      style={{height}}
    >
      <View style={UNTOUCHABLE}>{width > 0 && <Svg width={width} height={height}>{children(width)}</Svg>}</View>
    </View>
  );
};

export const AxisLabel: FC<TextProps> = (props) => {
  const palette = usePalette();
  return <Text fill={palette.muted} fontFamily="Barlow_400Regular" fontSize={12} {...props} />;
};
