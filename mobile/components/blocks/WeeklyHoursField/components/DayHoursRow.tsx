import {MAX_WINDOWS_PER_DAY} from '@repside/contract/inputs/availability';
import {MINUTES_PER_DAY} from '@repside/contract/time';
import {type FC} from 'react';
import {View} from 'react-native';
import {IconButton} from '@/components/blocks/IconButton/IconButton';
import {MinuteRangeInput} from '@/components/blocks/MinuteRangeInput/MinuteRangeInput';
import {Typography} from '@/components/blocks/Typography/Typography';
import {type MinuteRange} from '@/utils/weeklyHours';

interface DayHoursRowProps {
  dayName: string;
  emptyLabel: string;
  ranges: MinuteRange[];
  onChange(ranges: MinuteRange[]): void;
  onCopy(): void;
}

const FIRST_RANGE = {startMinute: 15 * 60, endMinute: 19 * 60};
const SUGGESTED_GAP_MINUTES = 60;
const SUGGESTED_LENGTH_MINUTES = 120;

function suggestNextRange(ranges: MinuteRange[]): MinuteRange {
  const lastRange = ranges.at(-1);
  if (!lastRange) return FIRST_RANGE;
  const startMinute = Math.min(lastRange.endMinute + SUGGESTED_GAP_MINUTES, MINUTES_PER_DAY - SUGGESTED_LENGTH_MINUTES);
  return {startMinute, endMinute: startMinute + SUGGESTED_LENGTH_MINUTES};
}

export const DayHoursRow: FC<DayHoursRowProps> = ({dayName, emptyLabel, ranges, onChange, onCopy}) => (
  <View className={ranges.length > 0 ? '-mr-10 pb-12 pt-2' : '-mr-10 py-2'}>
    <View className="flex-row items-center">
      <Typography variant="heading" tone={ranges.length > 0 ? 'ink' : 'muted'} className="flex-1">{dayName}</Typography>
      {ranges.length > 0
        ? <IconButton icon="content-copy" label={`Copy ${dayName} to other days`} tone="muted" onPress={onCopy} />
        : <Typography tone="muted">{emptyLabel}</Typography>}
      <IconButton
        icon="plus"
        label={`Add hours on ${dayName}`}
        tone="link"
        isDisabled={ranges.length >= MAX_WINDOWS_PER_DAY}
        onPress={() => onChange([...ranges, suggestNextRange(ranges)])}
      />
    </View>
    <View className="gap-6">
      {ranges.map((range, index) => {
        const label = index === 0 ? dayName : `${dayName} (${index + 1})`;
        const removeRange = (): void => onChange(ranges.filter((other) => other !== range));
        return (
          <MinuteRangeInput
            key={label}
            label={label}
            value={range}
            onChange={(changed) => onChange(ranges.map((other) => (other === range ? changed : other)))}
            trailing={<IconButton icon="close" label={`Remove hours on ${label}`} tone="muted" className="-ml-6" onPress={removeRange} />}
          />
        );
      })}
    </View>
  </View>
);
