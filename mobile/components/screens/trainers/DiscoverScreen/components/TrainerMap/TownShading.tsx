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

const getRadiusMi = (population: number): number => Math.sqrt(population / RESIDENTS_PER_SQUARE_MILE / Math.PI);

/** Shades an area around each large town in proportion to its population. Memoised, because the camera does not affect it. */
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
      {towns.slice(0, SHADED_TOWN_COUNT).map(({x, y, population}, index) => <Circle key={index} cx={x} cy={y} r={getRadiusMi(population)} fill="url(#town)" />)}
    </G>
  </>
));
