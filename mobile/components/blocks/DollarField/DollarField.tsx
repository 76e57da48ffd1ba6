import {formatPrice} from '@repside/contract/money';
import {type FC, useState} from 'react';
import {TextField} from '../TextField/TextField';
import {type FieldProps} from '@/types/FieldProps';
import {parseDollars} from './parseDollars';

const formatCents = (cents: number | undefined): string => (cents === undefined ? '' : formatPrice(cents));

/** Takes dollars and reports cents, as `parseDollars` returns them. A valid amount is formatted when the field loses focus. */
export const DollarField: FC<FieldProps<number | undefined> & {placeholder?: string}> = ({value, onChange, ...field}) => {
  const [typedText, setTypedText] = useState('');
  const handleChange = (text: string): void => {
    setTypedText(text);
    onChange(parseDollars(text));
  };
  const handleBlur = (): void => {
    if (!Number.isNaN(value)) setTypedText(formatCents(value));
  };
  const text = Object.is(parseDollars(typedText), value) ? typedText : formatCents(value);
  return <TextField inputMode="decimal" maxLength={12} value={text} onChange={handleChange} onBlur={handleBlur} {...field} />;
};
