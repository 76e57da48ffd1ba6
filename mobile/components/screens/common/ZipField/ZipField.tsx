import {zipSchema} from '@repside/contract/inputs/fields';
import {useQuery} from '@tanstack/react-query';
import {type FC} from 'react';
import {TextField} from '@/components/blocks/TextField/TextField';
import {getZipOptions} from '@/generated/@tanstack/react-query.gen';
import {type FieldProps} from '@/types/FieldProps';
import {parseRequestError} from '@/utils/requestErrors';

/** A ZIP code input that shows the city and state it stands for. */
export const ZipField: FC<Omit<FieldProps<string>, 'label'>> = ({error, hint, ...field}) => {
  const zip = zipSchema.safeParse(field.value).data;
  const place = useQuery({...getZipOptions({path: {zip: zip ?? ''}}), enabled: zip !== undefined});
  return (
    <TextField
      label="ZIP code"
      inputMode="numeric"
      autoComplete="postal-code"
      hint={place.data ? `${place.data.city}, ${place.data.state}` : hint}
      error={place.error ? parseRequestError(place.error).message : error}
      {...field}
    />
  );
};
