import {type Point, projectToMiles} from '@repside/contract/geo';
import {type FC, type ReactElement, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {IconButton} from '@/components/blocks/IconButton/IconButton';
import {Typography} from '@/components/blocks/Typography/Typography';
import {type BaseMap, type TrainerResult} from '@/generated/types.gen';
import {type Camera, constrainCamera, fitCamera, isOnScreen, panCamera, projectToScreen, type Size, zoomCamera} from './camera';
import {clusterPins} from './layout';
import {MapCanvas} from './MapCanvas';
import {PricePin} from './PricePin';
import {SelectedTrainers} from './SelectedTrainers';

interface MapViewportProps {
  size: Size;
  baseMap: BaseMap;
  /** Whether the base map's origin is the centre of the search. False for a whole state. */
  hasCentre: boolean;
  trainers: TrainerResult[];
  renderTrainer(trainer: TrainerResult): ReactElement;
}

const ZOOM_STEP = 1.8;
/** The height at the bottom of the viewport in which a pin would be covered by its cards. */
const CARD_AREA_HEIGHT = 215;

export const MapViewport: FC<MapViewportProps> = ({size, baseMap, hasCentre, trainers, renderTrainer}) => {
  const {origin, extentMi} = baseMap;
  const pins = useMemo(() => trainers.map((trainer) => ({...trainer, ...projectToMiles(origin, trainer)})), [trainers, origin]);
  const fittedCamera = constrainCamera(fitCamera(hasCentre ? [{x: 0, y: 0}, ...pins] : pins, size), size, extentMi);
  const [movedCamera, setMovedCamera] = useState<Camera>();
  const camera = movedCamera ?? fittedCamera;
  const clusters = useMemo(() => clusterPins(pins, camera.pointsPerMile), [pins, camera.pointsPerMile]);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const selectedPin = pins.find((pin) => selectedIds.includes(pin.id) && isOnScreen(projectToScreen(pin, camera, size), size));
  const zoomFocus = projectToScreen(selectedPin ?? camera, camera, size);

  const updateCamera = (update: (current: Camera) => Camera): void =>
    setMovedCamera((current) => constrainCamera(update(current ?? fittedCamera), size, extentMi));
  const zoomBy = (factor: number, focus: Point = zoomFocus): void => updateCamera((current) => zoomCamera(current, factor, focus, size, extentMi));
  const selectPin = (ids: string[], position: Point): void => {
    const coveredHeight = position.y - (size.height - CARD_AREA_HEIGHT);
    if (coveredHeight > 0) updateCamera((current) => panCamera(current, {x: 0, y: -coveredHeight}));
    setSelectedIds(ids);
  };

  // Pins and labels are laid out again at each scale, so the gestures run on the JavaScript thread.
  const moveGesture = Gesture.Simultaneous(
    Gesture.Pan().runOnJS(true).averageTouches(true).onChange(({changeX, changeY}) => updateCamera((current) => panCamera(current, {x: changeX, y: changeY}))),
    Gesture.Pinch().runOnJS(true).onChange(({scaleChange, focalX, focalY}) => zoomBy(scaleChange, {x: focalX, y: focalY})),
  );
  const tapGesture = Gesture.Exclusive(
    Gesture.Tap().runOnJS(true).numberOfTaps(2).onStart((focus) => zoomBy(ZOOM_STEP, focus)),
    Gesture.Tap().runOnJS(true).onStart(() => setSelectedIds([])),
  );

  return (
    <>
      <GestureDetector gesture={moveGesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <GestureDetector gesture={tapGesture}>
            <View collapsable={false} accessible role="img" aria-label="Map of the search area">
              <MapCanvas baseMap={baseMap} camera={camera} size={size} hasCentre={hasCentre} pinBoxes={clusters} />
            </View>
          </GestureDetector>
          {clusters.map((cluster) => {
            const position = projectToScreen(cluster, camera, size);
            const ids = cluster.members.map(({id}) => id);
            const isSelected = ids.some((id) => selectedIds.includes(id));
            return isOnScreen(position, size) && (
              <PricePin key={ids[0]} trainers={cluster.members} position={position} isSelected={isSelected} onPress={() => selectPin(ids, position)} />
            );
          })}
        </View>
      </GestureDetector>
      <View className="absolute right-15 top-15 rounded-md bg-card shadow-card">
        <IconButton icon="plus" label="Zoom in" onPress={() => zoomBy(ZOOM_STEP)} />
        <IconButton icon="minus" label="Zoom out" onPress={() => zoomBy(1 / ZOOM_STEP)} />
        <IconButton icon="image-filter-center-focus" label="Show all pins" onPress={() => setMovedCamera(undefined)} />
      </View>
      <View pointerEvents="box-none" className="absolute bottom-0 left-0 right-0">
        <SelectedTrainers
          key={selectedIds.join()}
          trainers={trainers.filter(({id}) => selectedIds.includes(id))}
          viewportWidth={size.width}
          renderTrainer={renderTrainer}
        />
        <View className="bg-page px-15 py-3">
          <Typography variant="caption" className="text-[11px]">Pins mark ZIP areas · GeoNames, Census, Natural Earth</Typography>
        </View>
      </View>
    </>
  );
};
