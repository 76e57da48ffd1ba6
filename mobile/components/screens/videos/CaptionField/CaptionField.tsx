import {MAX_CAPTION_LENGTH} from '@repside/contract/videos';
import {type FC} from 'react';
import {TextField} from '@/components/blocks/TextField/TextField';
import {type FieldProps} from '@/types/FieldProps';

export const CaptionField: FC<Omit<FieldProps<string>, 'label'>> = (field) => (
  <TextField multiline label="Caption" placeholder="What should people watch for?" hint={`${field.value.length} of ${MAX_CAPTION_LENGTH}`} {...field} />
);
