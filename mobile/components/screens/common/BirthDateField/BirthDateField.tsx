import {type FC} from 'react';
import {DateTimeField} from '@/components/blocks/DateTimeField/DateTimeField';
import {type FieldProps} from '@/types/FieldProps';

export const BirthDateField: FC<FieldProps<string>> = (field) => <DateTimeField mode="date" startsOnYear {...field} />;
