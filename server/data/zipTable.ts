import {readFileSync} from 'node:fs';
import {once} from 'es-toolkit';
import Papa from 'papaparse';
import {resolveServerPath} from '#server/paths';

export interface ZipRecord {
  zip: string;
  city: string;
  state: string;
  lat: number;
  lng: number;
  timeZone: string;
}

export type ZipTable = ReadonlyMap<string, ZipRecord>;

export const loadZipTable = once((): ZipTable => {
  const csv = readFileSync(resolveServerPath('data/zips.csv'), 'utf8');
  const {data} = Papa.parse<ZipRecord>(csv, {header: true, skipEmptyLines: true, dynamicTyping: {lat: true, lng: true}});
  return new Map(data.map((record) => [record.zip, record]));
});
