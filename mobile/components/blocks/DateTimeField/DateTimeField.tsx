import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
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
export const DateTimeField: FC<DateTimeFieldProps> = ({mode, startsOnYear, value, onChange, ...frame}) => {
  const {icon, isoPrefix, valuePattern, displayPattern} = MODES[mode];
  const [draft, setDraft] = useState<Date>();
  const current = value ? parseISO(isoPrefix + value) : undefined;
  const closePicker = (): void => setDraft(undefined);
  const commitDate = (date: Date): void => {
    closePicker();
    onChange(format(date, valuePattern));
  };
  const openPicker = (): void => {
    const initialDate = current ?? new Date();
    // On Android, the component would reset the dialog's selection on every render.
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({mode, value: initialDate, startOnYearSelection: startsOnYear, onValueChange: (event, date) => commitDate(date)});
    } else {
      setDraft(initialDate);
    }
  };
  return (
    <>
      <PickerButton {...frame} icon={icon} value={current && format(current, displayPattern)} onPress={openPicker} />
      {draft && (
        <Sheet title={frame.label} isContentDraggable={false} onClose={closePicker}>
          <DateTimePicker mode={mode} display="spinner" value={draft} onValueChange={(event, date) => setDraft(date)} />
          <Button label="Done" onPress={() => commitDate(draft)} />
        </Sheet>
      )}
    </>
  );
};
