import {readFileSync} from 'node:fs';
import {type Coordinates} from '@repside/contract/geo';
import {once} from 'es-toolkit';
import Papa from 'papaparse';
import {resolveServerPath} from '#server/paths';

export interface CityRecord extends Coordinates {
  name: string;
  state: string;
  /** 0 for a town that is known only by its ZIP codes. */
  population: number;
}

/** Most populous first. */
export const loadCityTable = once((): CityRecord[] => {
  const csv = readFileSync(resolveServerPath('data/cities.csv'), 'utf8');
  return Papa.parse<CityRecord>(csv, {header: true, skipEmptyLines: true, dynamicTyping: {lat: true, lng: true, population: true}}).data;
});
