import {type FieldProps} from '@/types/FieldProps';

/** The value is `YYYY-MM-DD` in `date` mode, `HH:mm` in `time` mode, and empty until chosen. */
export interface DateTimeFieldProps extends FieldProps<string> {
  mode: 'date' | 'time';
  /** Opens Android's calendar on its list of years, for a date far from today. */
  startsOnYear?: boolean;
}
