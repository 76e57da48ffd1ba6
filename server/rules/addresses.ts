import {type Coordinates, EARTH_RADIUS_MI} from '@repside/contract/geo';
import {STATE_NAMES} from '#server/data/stateNames';
import {type ZipRecord, type ZipTable} from '#server/data/zipTable';
import {splitPlaceWords} from './placeNames';

const UNIT_NUMBER = /(\b(apartment|apt|box|(?<!(zip|postal) )code|ste|suite|unit)\b|#)[\s.:#]*[a-z]?\d+[a-z]?/gi;
/** Five digits, with or without the four of ZIP+4. The second group matches if a word follows with no punctuation between. */
const ZIP_CANDIDATE = /(?<!\d)(\d{5})(?:\s?[-–]?\s?\d{4})?(?!\d)(?=(\s+\w)?)/g;

const joinWords = (text: string): string => ` ${splitPlaceWords(text).join(' ')} `;

const namesZipArea = (address: string, {city, state}: ZipRecord): boolean =>
  [city, state, STATE_NAMES[state] ?? state].some((name) => joinWords(address).includes(joinWords(name)));

/**
 * The last ZIP code in a typed address. It need not be in `zipTable`. Five digits followed by a word are a house number,
 * unless the address also names the city or state of that ZIP code.
 */
export function findAddressZip(address: string, zipTable: ZipTable): string | undefined {
  return [...address.replace(UNIT_NUMBER, ',').matchAll(ZIP_CANDIDATE)].findLast(([, digits = '', nextWord]) => {
    const record = zipTable.get(digits);
    return !nextWord || (record !== undefined && namesZipArea(address, record));
  })?.[1];
}

/** The great-circle distance, which search also compares with a trainer's travel radius. */
export function calculateDistanceMi(from: Coordinates, to: Coordinates): number {
  const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;
  const haversine = Math.sin(toRadians(to.lat - from.lat) / 2) ** 2
    + Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_MI * Math.asin(Math.sqrt(haversine));
}
