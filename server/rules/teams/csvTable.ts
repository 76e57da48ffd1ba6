import {intersection, maxBy} from 'es-toolkit';
import Papa from 'papaparse';
import {createFieldError} from '#server/RequestError';
import {normalizeForMatching} from './playerMatching';

const MAX_CSV_KILOBYTES = 512;
const MAX_ROW_COUNT = 500;
const MAX_TITLE_ROW_COUNT = 20;
const MAX_COLUMN_COUNT = 300;
const INVISIBLE_CHARACTERS = /(?![\t\n])[\p{Cc}\u200b\ufeff]/gu;
const DELIMITERS = [',', ';', '\t', '|'];
const EMPTY_CELL = /^(-+|—|#?n\/a|null)$/i;
// `formatCsv` and spreadsheets put an apostrophe before text that would be read as a formula or a number.
const TEXT_MARKER = /^'(?=[=+\-@\d])/;

interface CsvRow<Column extends string> {
  /** As a spreadsheet numbers it. */
  rowNumber: number;
  cells: Record<Column, string>;
  hasExtraCells: boolean;
}

export interface CsvLayout<Column extends string> {
  /** Normalised headings for each column, best first. */
  headings: Record<Column, string[]>;
  /** The header must have one of these columns. */
  keyColumns: NoInfer<Column>[];
  missingHeaderMessage: string;
}

export const IMPORT_ROW_STATUSES = ['ready', 'skipped', 'problem'] as const;

/** One line of an import's preview. `value` is set when `status` is `ready`. */
export interface ImportRow<Value> {
  rowNumber: number;
  status: (typeof IMPORT_ROW_STATUSES)[number];
  title: string;
  detail: string;
  value?: Value;
}

/** A problem confined to one row. `message` is shown to the user. */
export class RowError extends Error {}

const normalizeHeading = (heading: string): string => normalizeForMatching(heading.replace('#', 'number'));

function decodeFile(file: Uint8Array): string {
  if (file.length > MAX_CSV_KILOBYTES * 1024) throw createFieldError('file', `That file is over ${MAX_CSV_KILOBYTES} KB. Split it and import each part.`);
  try {
    return new TextDecoder('utf-8', {fatal: true}).decode(file);
  } catch {
    throw createFieldError('file', 'That file isn’t UTF-8 text. In your spreadsheet, save it as “CSV UTF-8” and try again.');
  }
}

function cleanCell(cell: string = ''): string {
  const text = cell.trim().replace(TEXT_MARKER, '').replace(/^="(.*)"$/, '$1');
  return EMPTY_CELL.test(text) ? '' : text;
}

/** The header is the row with the most known headings, so that neither a title row nor a data row is mistaken for it. */
function findHeader<Column extends string>(text: string, layout: CsvLayout<Column>): {delimiter: string; index: number; headings: string[]} {
  const knownHeadings = Object.values<string[]>(layout.headings).flat();
  const candidates = DELIMITERS.flatMap((delimiter) => Papa.parse<string[]>(text, {delimiter, preview: MAX_TITLE_ROW_COUNT}).data
    .map((record, index) => ({delimiter, index, headings: record.slice(0, MAX_COLUMN_COUNT).map(normalizeHeading)})));
  const header = maxBy(candidates, ({headings}) => intersection(knownHeadings, headings).length);
  const keyHeadings = layout.keyColumns.flatMap((column) => layout.headings[column]);
  if (!header || intersection(keyHeadings, header.headings).length === 0) throw createFieldError('file', layout.missingHeaderMessage);
  return header;
}

/** Omits blank rows, repeats of the header, and rows that have values only in unknown columns. */
export function readCsvRows<Column extends string>(file: Uint8Array, layout: CsvLayout<Column>): CsvRow<Column>[] {
  const text = decodeFile(file).normalize().replace(/\r\n?/g, '\n').replaceAll('\u00a0', ' ').replace(INVISIBLE_CHARACTERS, '');
  const header = findHeader(text, layout);
  const {data: records, errors: [quoteError]} = Papa.parse<string[]>(text, {delimiter: header.delimiter});
  if (quoteError) throw createFieldError('file', `Row ${(quoteError.row ?? 0) + 1} has a quotation mark that isn’t closed`);

  const columns = Object.entries<string[]>(layout.headings)
    .map(([name, headings]) => ({name, indexes: intersection(headings, header.headings).map((heading) => header.headings.indexOf(heading))}));
  const knownIndexes = columns.flatMap(({indexes}) => indexes);
  const readCells = (record: string[]): Record<string, string> =>
    Object.fromEntries(columns.map(({name, indexes}) => [name, indexes.map((index) => cleanCell(record[index])).find(Boolean) ?? '']));
  const isDataRecord = (record: string[]): boolean =>
    knownIndexes.some((index) => record[index] && cleanCell(record[index]) && normalizeHeading(record[index]) !== header.headings[index]);

  const dataRecords = [...records.entries()].filter(([index, record]) => index > header.index && isDataRecord(record));
  if (dataRecords.length === 0) throw createFieldError('file', 'That file has no rows under its headings');
  if (dataRecords.length > MAX_ROW_COUNT) throw createFieldError('file', `That file has over ${MAX_ROW_COUNT} rows. Split it and import each part.`);
  return dataRecords.map(([index, record]) =>
    ({rowNumber: index + 1, cells: readCells(record), hasExtraCells: record.slice(header.headings.length).some((cell) => cell.trim())}));
}

/** Calls `evaluate`, and turns a `RowError` into a `problem` row with `problemTitle`. */
export function evaluateRow<Value>(row: CsvRow<never>, problemTitle: string, evaluate: () => Omit<ImportRow<Value>, 'rowNumber'>): ImportRow<Value> {
  try {
    if (row.hasExtraCells) throw new RowError('This row has more cells than there are headings. Put quotation marks around text that has a comma.');
    return {rowNumber: row.rowNumber, ...evaluate()};
  } catch (error) {
    if (!(error instanceof RowError)) throw error;
    return {rowNumber: row.rowNumber, status: 'problem', title: problemTitle, detail: error.message};
  }
}
