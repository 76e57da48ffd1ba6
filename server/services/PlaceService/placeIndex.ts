import {type Coordinates, projectToMiles} from '@repside/contract/geo';
import {groupBy, minBy, once} from 'es-toolkit';
import {type CityRecord, loadCityTable} from '#server/data/cityTable';
import {STATE_NAMES} from '#server/data/stateNames';
import {loadZipTable, type ZipRecord} from '#server/data/zipTable';
import {buildNameKey} from '#server/rules/placeNames';

export type IndexedCity = CityRecord & {key: string};

const CITY_PREFIX_LENGTH = 2;
const ZIP_PREFIX_LENGTH = 3;
const NEIGHBOUR_OFFSETS = [-1, 0, 1];

export const STATE_KEYS = Object.entries(STATE_NAMES).map(([state, name]) => ({state, codeKey: state.toLowerCase(), nameKey: buildNameKey(name)}));

const buildIndex = <Item>(items: Item[], getKey: (item: Item) => string): Map<string, Item[]> => new Map(Object.entries(groupBy(items, getKey)));

const getGridKey = ({lat, lng}: Coordinates): string => `${Math.floor(lat)},${Math.floor(lng)}`;

const getCityIndex = once(() => buildIndex(
  loadCityTable().map((city): IndexedCity => ({...city, key: buildNameKey(city.name)})),
  ({key}) => key.slice(0, CITY_PREFIX_LENGTH),
));
const getZipIndex = once(() => buildIndex([...loadZipTable().values()], ({zip}) => zip.slice(0, ZIP_PREFIX_LENGTH)));
const getZipGrid = once(() => buildIndex([...loadZipTable().values()], getGridKey));

/** Most populous first. Empty when `keyPrefix` is shorter than two characters. */
export const listCitiesByPrefix = (keyPrefix: string): IndexedCity[] =>
  getCityIndex().get(keyPrefix.slice(0, CITY_PREFIX_LENGTH))?.filter(({key}) => key.startsWith(keyPrefix)) ?? [];

/** Empty when `prefix` is shorter than three digits. */
export const listZipsByPrefix = (prefix: string): ZipRecord[] =>
  getZipIndex().get(prefix.slice(0, ZIP_PREFIX_LENGTH))?.filter(({zip}) => zip.startsWith(prefix)) ?? [];

/** Searches the one-degree cell of `origin` and its eight neighbours, so the result is undefined far outside the United States. */
export function findNearestZip(origin: Coordinates): ZipRecord | undefined {
  const candidates = NEIGHBOUR_OFFSETS.flatMap((latOffset) => NEIGHBOUR_OFFSETS.flatMap((lngOffset) =>
    getZipGrid().get(getGridKey({lat: origin.lat + latOffset, lng: origin.lng + lngOffset})) ?? []));
  return minBy(candidates, (candidate) => {
    const {x, y} = projectToMiles(origin, candidate);
    return x * x + y * y;
  });
}
