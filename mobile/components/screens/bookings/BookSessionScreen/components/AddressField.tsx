import {getFirstName} from '@repside/contract/people';
import {formatCount} from '@repside/contract/text';
import {type FC} from 'react';
import {TextField} from '@/components/blocks/TextField/TextField';
import {type BookingForm} from '@/generated/types.gen';
import {type FieldProps} from '@/types/FieldProps';

interface AddressFieldProps extends Omit<FieldProps<string>, 'label'> {
  trainer: BookingForm['trainer'];
  serverError: string | undefined;
}

export const AddressField: FC<AddressFieldProps> = ({trainer, serverError, ...field}) => (
  <TextField
    {...field}
    label="Address"
    placeholder="Street, city and ZIP code"
    hint={`${getFirstName(trainer.name)} travels up to ${formatCount(trainer.travelRadiusMi, 'mile')} from ${trainer.city}`}
    error={field.error ?? serverError}
    autoComplete="street-address"
    autoCapitalize="words"
    className="py-10"
  />
);
