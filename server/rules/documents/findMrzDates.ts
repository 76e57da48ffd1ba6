import {parse} from 'mrz';
import {type DateFact} from './findDates';
import {parseDates} from './parseDates';
import {type Cell} from './textLayout';

const LINE_LENGTH = 44;
/** Nationality, birth date with its check digit, sex, and expiry date with its check digit. */
const DATE_FIELDS = /[A-Z0<]{3}\d{7}[MFX<K]\d{7}/;
const DATE_FIELDS_OFFSET = 10;

const FIELDS = [
  {role: 'birth', name: 'birthDate', checkDigitName: 'birthDateCheckDigit'},
  {role: 'expiry', name: 'expirationDate', checkDigitName: 'expirationDateCheckDigit'},
] as const;

/** The dates in the second line of a passport's machine-readable zone whose check digits are right. OCR garbles the rest of the zone. */
export function findMrzDates(cells: Cell[]): DateFact[] {
  return cells.flatMap((cell) => {
    const dateFields = DATE_FIELDS.exec(cell.text.replaceAll(' ', ''))?.[0];
    if (!dateFields) return [];
    const {details, fields} = parse(['P', '<'.repeat(DATE_FIELDS_OFFSET) + dateFields].map((line) => line.padEnd(LINE_LENGTH, '<')));
    return FIELDS.flatMap(({role, name, checkDigitName}) => {
      const date = parseDates(fields[name]?.replace(/(..)(..)(..)/, '$2/$3/$1') ?? '', 'month_first')[0]?.date;
      return date && details.some(({field, valid}) => field === checkDigitName && valid) ? [{value: date, role, confidence: 100}] : [];
    });
  });
}
