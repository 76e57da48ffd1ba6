import {getFirstName} from '@repside/contract/people';
import {formatCount} from '@repside/contract/text';
import {type FC, useEffect, useRef} from 'react';
import {type TextInput} from 'react-native';
import {TextField} from '@/components/blocks/TextField/TextField';
import {type BookingForm} from '@/generated/types.gen';
import {type FieldProps} from '@/types/FieldProps';

interface AddressFieldProps extends Omit<FieldProps<string>, 'label'> {
  trainer: BookingForm['trainer'];
  serverError: string | undefined;
}

export const AddressField: FC<AddressFieldProps> = ({trainer, serverError, ...field}) => {
  const input = useRef<TextInput>(null);
  const error = field.error ?? serverError;
  // Focus scrolls the field into view from under a long list of times.
  useEffect(() => {
    if (error) input.current?.focus();
  }, [error]);
  return (
    <TextField
      {...field}
      ref={input}
      label="Address"
      placeholder="Street, city and ZIP code"
      hint={`${getFirstName(trainer.name)} travels up to ${formatCount(trainer.travelRadiusMi, 'mile')} from ${trainer.city}`}
      error={error}
      autoComplete="street-address"
      autoCapitalize="words"
      className="py-10"
    />
  );
};
