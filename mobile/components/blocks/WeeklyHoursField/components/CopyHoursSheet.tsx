import {formatCount} from '@repside/contract/text';
import {type FC, useState} from 'react';
import {Button} from '@/components/blocks/Button/Button';
import {MultiChipField} from '@/components/blocks/MultiChipField/MultiChipField';
import {Sheet} from '@/components/blocks/Sheet/Sheet';
import {Typography} from '@/components/blocks/Typography/Typography';
import {type Option} from '@/types/FieldProps';
import {formatMinuteRange, type MinuteRange, WEEKDAY_OPTIONS} from '@/utils/weeklyHours';

interface CopyHoursSheetProps {
  day: Option<number>;
  ranges: MinuteRange[];
  onCopy(weekdays: number[]): void;
  onClose(): void;
}

export const CopyHoursSheet: FC<CopyHoursSheetProps> = ({day, ranges, onCopy, onClose}) => {
  const [weekdays, setWeekdays] = useState<number[]>([]);
  const handleCopy = (): void => {
    onCopy(weekdays);
    onClose();
  };
  return (
    <Sheet title={`Copy ${day.label}`} onClose={onClose}>
      <Typography>{ranges.map(formatMinuteRange).join(', ')} will replace the hours on the days you choose.</Typography>
      <MultiChipField label="Copy to" options={WEEKDAY_OPTIONS.filter(({value}) => value !== day.value)} value={weekdays} onChange={setWeekdays} />
      <Button label={weekdays.length > 0 ? `Copy to ${formatCount(weekdays.length, 'day')}` : 'Choose days'} isDisabled={weekdays.length === 0} onPress={handleCopy} />
    </Sheet>
  );
};
