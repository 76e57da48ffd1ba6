import {type FC} from 'react';
import {TextField} from '@/components/blocks/TextField/TextField';
import {type FieldProps} from '@/types/FieldProps';

export const UsernameField: FC<Omit<FieldProps<string>, 'label'>> = (field) => (
  <TextField label="Username" hint="3 to 20 letters, numbers or underscores" autoCapitalize="none" autoCorrect={false} {...field} />
);
