import DateTimePicker from '@react-native-community/datetimepicker';
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {type FC, useState} from 'react';
import {Platform} from 'react-native';
import {Button} from '../Button/Button';
import {PickerButton} from '../PickerButton/PickerButton';
import {Sheet} from '../Sheet/Sheet';
import {type DateTimeFieldProps} from './types/DateTimeFieldProps';

const MODES = {
  date: {icon: 'calendar-outline', isoPrefix: '', valuePattern: 'yyyy-MM-dd', displayPattern: 'MMM d, yyyy'},
  time: {icon: 'clock-outline', isoPrefix: '2000-01-01T', valuePattern: 'HH:mm', displayPattern: 'h:mm a'},
} as const;

/** The platform's own picker: a dialog on Android, and wheels in a sheet on iOS. */
export const DateTimeField: FC<DateTimeFieldProps> = ({mode, value, onChange, ...frame}) => {
  const {icon, isoPrefix, valuePattern, displayPattern} = MODES[mode];
  const [draft, setDraft] = useState<Date>();
  const current = value ? parseISO(isoPrefix + value) : undefined;
  const closePicker = (): void => setDraft(undefined);
  const commitDate = (date: Date): void => {
    closePicker();
    onChange(format(date, valuePattern));
  };
  return (
    <>
      <PickerButton {...frame} icon={icon} value={current && format(current, displayPattern)} onPress={() => setDraft(current ?? new Date())} />
      {draft && Platform.OS === 'android' && (
        <DateTimePicker mode={mode} value={draft} onValueChange={(event, date) => commitDate(date)} onDismiss={closePicker} />
      )}
      {draft && Platform.OS === 'ios' && (
        <Sheet title={frame.label} onClose={closePicker}>
          <DateTimePicker mode={mode} display="spinner" value={draft} onValueChange={(event, date) => setDraft(date)} />
          <Button label="Done" onPress={() => commitDate(draft)} />
        </Sheet>
      )}
    </>
  );
};
