import {type Coordinates, projectToMiles} from '@repside/contract/geo';
import {mapValues} from 'es-toolkit';
import {type CityRecord, loadCityTable} from '#server/data/cityTable';
import {type Bounds, loadGeography, type MapLayer, type Shape} from '#server/data/geography';
import {type Place} from './Place';
import {listCitiesWithin} from './placeIndex';

export interface BaseMap {
  origin: Coordinates;
  /** The map is complete within this distance east, west, north and south of `origin`. */
  extentMi: number;
  /** SVG path data in degrees. */
  paths: Record<MapLayer, string>;
  /** Most populous first. */
  towns: CityRecord[];
}

const LOCAL_EXTENT_MI = 100;
const STATE_MARGIN_RATIO = 1.8;
const MAX_TOWN_COUNT = 200;

function getViewport({centre, state}: Place): Pick<BaseMap, 'origin' | 'extentMi'> {
  if (centre) return {origin: centre, extentMi: LOCAL_EXTENT_MI};
  const cities = loadCityTable().filter((city) => city.state === state);
  const lats = cities.map(({lat}) => lat);
  const lngs = cities.map(({lng}) => lng);
  const origin = {lat: (Math.min(...lats) + Math.max(...lats)) / 2, lng: (Math.min(...lngs) + Math.max(...lngs)) / 2};
  const corner = projectToMiles(origin, {lat: Math.min(...lats), lng: Math.max(...lngs)});
  return {origin, extentMi: Math.max(LOCAL_EXTENT_MI, Math.ceil(STATE_MARGIN_RATIO * Math.max(corner.x, corner.y)))};
}

function getBounds(origin: Coordinates, extentMi: number): Bounds {
  const milesPerDegree = projectToMiles(origin, {lat: origin.lat - 1, lng: origin.lng + 1});
  const lngSpan = extentMi / milesPerDegree.x;
  const latSpan = extentMi / milesPerDegree.y;
  return {west: origin.lng - lngSpan, east: origin.lng + lngSpan, south: origin.lat - latSpan, north: origin.lat + latSpan};
}

/** The bundled geography around `place`, so that the app bundles none. */
export function buildBaseMap(place: Place): BaseMap {
  const {origin, extentMi} = getViewport(place);
  const {west, south, east, north} = getBounds(origin, extentMi);
  const buildPath = (shapes: Shape[]): string => shapes
    .filter(({bounds}) => bounds.west <= east && west <= bounds.east && bounds.south <= north && south <= bounds.north)
    .map(({path}) => path)
    .join('');

  const towns = listCitiesWithin({west, south, east, north}).slice(0, MAX_TOWN_COUNT);
  return {origin, extentMi, paths: mapValues(loadGeography(), buildPath), towns};
}
