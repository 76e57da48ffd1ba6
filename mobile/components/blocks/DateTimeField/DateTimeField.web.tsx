import {type FC} from 'react';
import {mergeClasses} from '@/utils/mergeClasses';
import {FieldFrame, getInputClasses} from '../FieldFrame/FieldFrame';
import {type DateTimeFieldProps} from './types/DateTimeFieldProps';

export const DateTimeField: FC<DateTimeFieldProps> = ({mode, value, onChange, ...frame}) => (
  <FieldFrame {...frame}>
    <input
      type={mode}
      aria-label={frame.label}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      className={mergeClasses(getInputClasses(frame.error), 'box-border min-w-0')}
      style={{colorScheme: 'light dark'}}
    />
  </FieldFrame>
);
