import {type Point, projectToMiles} from '@repside/contract/geo';
import {type FC, useMemo} from 'react';
import {useColorScheme} from 'react-native';
import Svg, {Circle, G, Path, Rect, Text} from 'react-native-svg';
import {type BaseMap} from '@/generated/types.gen';
import {usePalette} from '@/hooks/usePalette';
import {MAP_PALETTES} from '@/theme/mapPalettes';
import {type Camera, isOnScreen, projectToScreen, type Size} from './camera';
import {type Box, listRingLabelPositions, listTownLabelPositions, placeLabels} from './layout';
import {TownShading} from './TownShading';

interface MapCanvasProps {
  baseMap: BaseMap;
  camera: Camera;
  size: Size;
  hasCentre: boolean;
  /** Labels keep clear of these. */
  pinBoxes: Box[];
}

type MapLabel = Box & {text: string; fontSize: number; color: string};

const RING_RADII_MI = [2, 5, 10, 25, 50];
const MIN_RING_RADIUS_POINTS = 45;
const LARGE_TOWN_POPULATION = 100_000;
const CENTRE_BOX: Box = {x: 0, y: 0, width: 16, height: 16};
const CHARACTER_WIDTH_RATIO = 0.52;
const LABEL_MARGIN = 8;

const buildLabel = ({x, y}: Point, text: string, fontSize: number, color: string): MapLabel =>
  ({x, y, text, fontSize, color, width: text.length * fontSize * CHARACTER_WIDTH_RATIO + LABEL_MARGIN, height: fontSize + LABEL_MARGIN});

export const MapCanvas: FC<MapCanvasProps> = ({baseMap: {origin, paths, towns}, camera, size, hasCentre, pinBoxes}) => {
  const palette = usePalette();
  const colors = MAP_PALETTES[useColorScheme() === 'dark' ? 'dark' : 'light'];
  const {pointsPerMile} = camera;
  const centre = projectToScreen({x: 0, y: 0}, camera, size);
  const milesPerDegree = projectToMiles(origin, {lat: origin.lat + 1, lng: origin.lng + 1});
  const pointsPerDegree = {x: milesPerDegree.x * pointsPerMile, y: milesPerDegree.y * pointsPerMile};
  const degreesToScreen = `translate(${centre.x} ${centre.y}) scale(${pointsPerDegree.x} ${pointsPerDegree.y}) translate(${-origin.lng} ${-origin.lat})`;
  const ringRadii = useMemo(() => RING_RADII_MI.filter((radius) => hasCentre && radius * pointsPerMile >= MIN_RING_RADIUS_POINTS), [hasCentre, pointsPerMile]);
  const labels = useMemo(() => {
    const ringLabels = ringRadii.map((radius) => listRingLabelPositions(radius).map((position) => buildLabel(position, `${radius} mi`, 11, palette.link)));
    const townLabels = towns.map((town) => {
      const isLarge = town.population >= LARGE_TOWN_POPULATION;
      return listTownLabelPositions(projectToMiles(origin, town), pointsPerMile)
        .map((position) => buildLabel(position, town.name, isLarge ? 14 : 11, isLarge ? palette.ink : palette.muted));
    });
    return placeLabels([...ringLabels, ...townLabels], hasCentre ? [CENTRE_BOX, ...pinBoxes] : pinBoxes, pointsPerMile);
  }, [ringRadii, origin, towns, hasCentre, pinBoxes, pointsPerMile, palette]);

  return (
    <Svg width={size.width} height={size.height}>
      <Rect width={size.width} height={size.height} fill={colors.water} />
      <G transform={degreesToScreen} strokeLinejoin="round">
        <Path d={paths.foreignLand} fill={colors.foreignLand} />
        <Path d={paths.counties} fill={colors.land} />
        <TownShading towns={towns} landPath={paths.counties} color={colors.builtUp} />
        <Path d={paths.counties} fill="none" stroke={colors.countyLine} strokeWidth={1 / pointsPerDegree.x} />
        <Path d={paths.rivers} fill="none" stroke={colors.water} strokeWidth={2.5 / pointsPerDegree.x} />
        <Path d={paths.lakes} fill={colors.water} />
        <Path d={paths.stateBorders} fill="none" stroke={colors.stateLine} strokeWidth={1.5 / pointsPerDegree.x} />
      </G>
      <G fill="none" stroke={palette.link} strokeOpacity={0.55} strokeDasharray="4 5">
        {ringRadii.map((radius) => <Circle key={radius} cx={centre.x} cy={centre.y} r={radius * pointsPerMile} />)}
      </G>
      {hasCentre && <Circle cx={centre.x} cy={centre.y} r={7} fill={palette.accent} stroke={palette.white} strokeWidth={2.5} />}
      {labels.map(({text, fontSize, color, ...box}) => {
        const {x, y} = projectToScreen(box, camera, size);
        const textProps = {x, y: y + fontSize / 3, fontSize, fontFamily: 'Barlow_600SemiBold', textAnchor: 'middle'} as const;
        return isOnScreen({x: x - box.width / 2, y}, size) && isOnScreen({x: x + box.width / 2, y}, size) && (
          <G key={`${text} ${box.x} ${box.y}`}>
            <Text {...textProps} fill={colors.land} stroke={colors.land} strokeWidth={3} strokeLinejoin="round">{text}</Text>
            <Text {...textProps} fill={color}>{text}</Text>
          </G>
        );
      })}
    </Svg>
  );
};
