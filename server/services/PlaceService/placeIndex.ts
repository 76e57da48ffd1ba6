import {type Coordinates, projectToMiles} from '@repside/contract/geo';
import {groupBy, minBy, once, range} from 'es-toolkit';
import {type CityRecord, loadCityTable} from '#server/data/cityTable';
import {type Bounds} from '#server/data/geography';
import {STATE_NAMES} from '#server/data/stateNames';
import {loadZipTable, type ZipRecord} from '#server/data/zipTable';
import {buildNameKey} from '#server/rules/placeNames';

const CITY_PREFIX_LENGTH = 2;
const ZIP_PREFIX_LENGTH = 3;

export const STATE_KEYS = Object.entries(STATE_NAMES).map(([state, name]) => ({state, codeKey: state.toLowerCase(), nameKey: buildNameKey(name)}));

const buildIndex = <Item>(items: Item[], getKey: (item: Item) => string): Map<string, Item[]> => new Map(Object.entries(groupBy(items, getKey)));

const getGridKey = ({lat, lng}: Coordinates): string => `${Math.floor(lat)},${Math.floor(lng)}`;

/** The items of every one-degree cell that the bounds touch. */
function listGridItems<Item>(grid: Map<string, Item[]>, {west, south, east, north}: Bounds): Item[] {
  const listDegrees = (from: number, to: number): number[] => range(Math.floor(from), Math.floor(to) + 1);
  return listDegrees(south, north).flatMap((lat) => listDegrees(west, east).flatMap((lng) => grid.get(getGridKey({lat, lng})) ?? []));
}

const getCitiesByKey = once(() => buildIndex(loadCityTable(), ({name}) => buildNameKey(name)));
const getCityKeysByPrefix = once(() => buildIndex([...getCitiesByKey().keys()], (key) => key.slice(0, CITY_PREFIX_LENGTH)));
const getCityGrid = once(() => buildIndex(loadCityTable(), getGridKey));
const getZipIndex = once(() => buildIndex([...loadZipTable().values()], ({zip}) => zip.slice(0, ZIP_PREFIX_LENGTH)));
const getZipGrid = once(() => buildIndex([...loadZipTable().values()], getGridKey));

/** Most populous first. */
export const listCitiesByKey = (key: string): CityRecord[] => getCitiesByKey().get(key) ?? [];

/** Empty when `keyPrefix` is shorter than two characters. */
export const listCitiesByPrefix = (keyPrefix: string): CityRecord[] =>
  getCityKeysByPrefix().get(keyPrefix.slice(0, CITY_PREFIX_LENGTH))?.filter((key) => key.startsWith(keyPrefix)).flatMap(listCitiesByKey) ?? [];

/** Most populous first. */
export const listCitiesWithin = (bounds: Bounds): CityRecord[] => listGridItems(getCityGrid(), bounds)
  .filter(({lat, lng}) => bounds.west <= lng && lng <= bounds.east && bounds.south <= lat && lat <= bounds.north)
  .sort((left, right) => right.population - left.population);

/** Empty when `prefix` is shorter than three digits. */
export const listZipsByPrefix = (prefix: string): ZipRecord[] =>
  getZipIndex().get(prefix.slice(0, ZIP_PREFIX_LENGTH))?.filter(({zip}) => zip.startsWith(prefix)) ?? [];

/** Searches the one-degree cell of `origin` and its eight neighbours, so the result is undefined far outside the United States. */
export function findNearestZip(origin: Coordinates): ZipRecord | undefined {
  const candidates = listGridItems(getZipGrid(), {west: origin.lng - 1, east: origin.lng + 1, south: origin.lat - 1, north: origin.lat + 1});
  return minBy(candidates, (candidate) => {
    const {x, y} = projectToMiles(origin, candidate);
    return x * x + y * y;
  });
}
