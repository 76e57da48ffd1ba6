import Papa from 'papaparse';
import {createFieldError} from '#server/RequestError';
import {normalizeForMatching} from './playerMatching';

const MAX_CSV_KILOBYTES = 512;
const MAX_ROW_COUNT = 500;
const MAX_TITLE_ROW_COUNT = 20;
const DELIMITERS = [',', ';', '\t', '|'];
const EMPTY_CELL = /^(-+|—|#?n\/a|null)$/i;
// `formatCsv` and spreadsheets put an apostrophe before text that would be read as a formula or a number.
const TEXT_MARKER = /^'(?=[=+\-@\d])/;

export interface CsvRow<Column extends string> {
  /** As a spreadsheet numbers it. */
  rowNumber: number;
  cells: Record<Column, string>;
  hasExtraCells: boolean;
}

export interface CsvLayout<Column extends string> {
  /** Normalised headings for each column, best first. */
  headings: Record<Column, string[]>;
  /** The header is the first row that has one of these columns. */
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

export function readCsvRows<Column extends string>(file: Uint8Array, layout: CsvLayout<Column>): CsvRow<Column>[] {
  const text = decodeFile(file).normalize().replace(/\r\n?/g, '\n');
  const keyHeadings = layout.keyColumns.flatMap((column) => layout.headings[column]);
  const isHeader = (record: string[]): boolean => record.some((cell) => keyHeadings.includes(normalizeHeading(cell)));
  const delimiter = DELIMITERS.find((candidate) => Papa.parse<string[]>(text, {delimiter: candidate, preview: MAX_TITLE_ROW_COUNT}).data.some(isHeader));
  if (!delimiter) throw createFieldError('file', layout.missingHeaderMessage);

  const {data: records, errors: [quoteError]} = Papa.parse<string[]>(text, {delimiter});
  if (quoteError) throw createFieldError('file', `Row ${(quoteError.row ?? 0) + 1} has a quotation mark that isn’t closed`);

  const headerIndex = records.findIndex(isHeader);
  const header = (records[headerIndex] ?? []).map(normalizeHeading);
  const columnIndexes = Object.entries<string[]>(layout.headings)
    .map(([column, headings]) => ({column, indexes: headings.map((heading) => header.indexOf(heading)).filter((index) => index >= 0)}));
  const readCells = (record: string[]): Record<string, string> =>
    Object.fromEntries(columnIndexes.map(({column, indexes}) => [column, indexes.map((index) => cleanCell(record[index])).find(Boolean) ?? '']));
  const isDataRecord = (record: string[]): boolean =>
    record.some((cell) => cell.trim()) && !record.every((cell, index) => normalizeHeading(cell) === header[index]);

  const dataRecords = [...records.entries()].filter(([index, record]) => index > headerIndex && isDataRecord(record));
  if (dataRecords.length === 0) throw createFieldError('file', 'That file has no rows under its headings');
  if (dataRecords.length > MAX_ROW_COUNT) throw createFieldError('file', `That file has over ${MAX_ROW_COUNT} rows. Split it and import each part.`);
  return dataRecords.map(([index, record]) =>
    ({rowNumber: index + 1, cells: readCells(record), hasExtraCells: record.slice(header.length).some((cell) => cell.trim())}));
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
