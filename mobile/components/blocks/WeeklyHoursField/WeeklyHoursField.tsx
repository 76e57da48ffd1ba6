import {type WeeklyWindow} from '@repside/contract/inputs/availability';
import {sortBy} from 'es-toolkit';
import {type FC, useState} from 'react';
import {type FieldProps, type Option} from '@/types/FieldProps';
import {type MinuteRange, WEEKDAY_OPTIONS} from '@/utils/weeklyHours';
import {Card} from '../Card/Card';
import {FieldFrame} from '../FieldFrame/FieldFrame';
import {RowGroup} from '../RowGroup/RowGroup';
import {CopyHoursSheet} from './components/CopyHoursSheet';
import {DayHoursRow} from './components/DayHoursRow';

interface WeeklyHoursFieldProps extends FieldProps<WeeklyWindow[]> {
  /** Shown on a day without hours. */
  emptyDayLabel?: string;
}

/** Edits up to six time ranges for each weekday, and copies one day's ranges to other days. */
export const WeeklyHoursField: FC<WeeklyHoursFieldProps> = ({value, onChange, emptyDayLabel = 'Unavailable', ...frame}) => {
  const [copiedDay, setCopiedDay] = useState<Option<number>>();
  const listRanges = (weekday: number): MinuteRange[] => value.filter((window) => window.weekday === weekday);
  const setRanges = (weekdays: number[], ranges: MinuteRange[]): void => {
    const keptWindows = value.filter((window) => !weekdays.includes(window.weekday));
    const newWindows = weekdays.flatMap((weekday) => ranges.map(({startMinute, endMinute}) => ({weekday, startMinute, endMinute})));
    onChange(sortBy([...keptWindows, ...newWindows], ['weekday']));
  };
  return (
    <FieldFrame {...frame}>
      <Card>
        <RowGroup>
          {WEEKDAY_OPTIONS.map((day) => (
            <DayHoursRow
              key={day.value}
              dayName={day.label}
              emptyLabel={emptyDayLabel}
              ranges={listRanges(day.value)}
              onChange={(ranges) => setRanges([day.value], ranges)}
              onCopy={() => setCopiedDay(day)}
            />
          ))}
        </RowGroup>
      </Card>
      {copiedDay && (
        <CopyHoursSheet
          day={copiedDay}
          ranges={listRanges(copiedDay.value)}
          onCopy={(weekdays) => setRanges(weekdays, listRanges(copiedDay.value))}
          onClose={() => setCopiedDay(undefined)}
        />
      )}
    </FieldFrame>
  );
};
