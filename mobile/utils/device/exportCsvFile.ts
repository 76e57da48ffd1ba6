import {exportTextFile} from './sharing';

/** Restores the byte-order mark, which spreadsheets need and which HTTP clients may strip while decoding. */
export const exportCsvFile = (fileName: string, csv: string): Promise<void> => exportTextFile(fileName, csv.replace(/^\uFEFF?/, '\uFEFF'), 'text/csv');
