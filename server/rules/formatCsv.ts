import Papa from 'papaparse';

const FORMULA_PREFIX = /^[=+\-@\t\r]/;

/** A CSV file that spreadsheets open as UTF-8, with no cell treated as a formula. */
export const formatCsv = (header: string[], rows: (string | number | null)[][]): string =>
  Papa.BYTE_ORDER_MARK + Papa.unparse([header, ...rows], {escapeFormulae: FORMULA_PREFIX});
