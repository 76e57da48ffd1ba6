import {type FC, useState} from 'react';
import {Icon} from '@/components/blocks/Icon/Icon';
import {TextField} from '@/components/blocks/TextField/TextField';
import {Touchable} from '@/components/blocks/Touchable/Touchable';
import {Typography} from '@/components/blocks/Typography/Typography';
import {type FieldProps} from '@/types/FieldProps';

export const NoteRow: FC<Omit<FieldProps<string>, 'label'> & {trainerName: string}> = ({trainerName, ...field}) => {
  const [isOpen, setIsOpen] = useState(false);
  if (isOpen) {
    return <TextField multiline autoFocus label={`Note for ${trainerName}`} placeholder="Goals, level or anything to know" className="py-10" {...field} />;
  }
  return (
    <Touchable onPress={() => setIsOpen(true)} className="min-h-48 flex-row items-center gap-12 py-10">
      <Icon name="note-text-outline" tone="muted" />
      <Typography tone="muted" className="flex-1">Add a note for {trainerName}</Typography>
    </Touchable>
  );
};
