import {MILES_PER_DEGREE} from '@repside/contract/geo';
import {type FC, memo} from 'react';
import {Circle, ClipPath, Defs, G, Path, RadialGradient, Stop} from 'react-native-svg';
import {type BaseMap} from '@/generated/types.gen';

interface TownShadingProps {
  towns: BaseMap['towns'];
  landPath: string;
  color: string;
}

const SHADED_TOWN_COUNT = 80;
const RESIDENTS_PER_SQUARE_MILE = 1600;

const getRadiusDegrees = (population: number): number => Math.sqrt(population / RESIDENTS_PER_SQUARE_MILE / Math.PI) / MILES_PER_DEGREE;

/** Shades, in degrees, an area around each large town in proportion to its population. Memoised, because the camera does not affect it. */
export const TownShading: FC<TownShadingProps> = memo(({towns, landPath, color}) => (
  <>
    <Defs>
      <ClipPath id="land"><Path d={landPath} /></ClipPath>
      <RadialGradient id="town">
        <Stop offset={0.2} stopColor={color} stopOpacity={0.9} />
        <Stop offset={1} stopColor={color} stopOpacity={0} />
      </RadialGradient>
    </Defs>
    <G clipPath="url(#land)">
      {towns.slice(0, SHADED_TOWN_COUNT).map(({lat, lng, population}, index) => (
        <Circle key={index} cx={lng} cy={lat} r={getRadiusDegrees(population)} fill="url(#town)" />
      ))}
    </G>
  </>
));
