import {START_STEP_MINUTES} from '@repside/contract/availability';
import {formatMinuteOfDay} from '@repside/contract/formatTime';
import {minuteRangeSchema} from '@repside/contract/inputs/availability';
import {MINUTES_PER_DAY} from '@repside/contract/time';
import {range} from 'es-toolkit';
import {type FC, type ReactNode} from 'react';
import {View} from 'react-native';
import {type MinuteRange} from '@/utils/weeklyHours';
import {FieldError} from '../FieldError/FieldError';
import {Typography} from '../Typography/Typography';
import {MinuteSelect} from './components/MinuteSelect';

interface MinuteRangeInputProps {
  /** Names the two controls: `Monday` gives `Monday from` and `Monday until`. */
  label: string;
  value: MinuteRange;
  onChange(value: MinuteRange): void;
  trailing?: ReactNode;
}

const START_OPTIONS = range(0, MINUTES_PER_DAY, START_STEP_MINUTES).map((minute) => ({value: minute, label: formatMinuteOfDay(minute)}));
const END_OPTIONS = [...START_OPTIONS.slice(1), {value: MINUTES_PER_DAY, label: 'Midnight'}];

/** Picks a start and an end on the half hour, and shows the error under them while the range is invalid. */
export const MinuteRangeInput: FC<MinuteRangeInputProps> = ({label, value: {startMinute, endMinute}, onChange, trailing}) => {
  const error = minuteRangeSchema.safeParse({startMinute, endMinute}).error?.issues[0]?.message;
  return (
    <View className="gap-5">
      <View className="flex-row items-center gap-6">
        <MinuteSelect label={`${label} from`} options={START_OPTIONS} value={startMinute} onChange={(minute) => onChange({startMinute: minute, endMinute})} />
        <Typography aria-hidden tone="muted">–</Typography>
        <MinuteSelect
          label={`${label} until`}
          options={END_OPTIONS}
          value={endMinute}
          error={error}
          onChange={(minute) => onChange({startMinute, endMinute: minute})}
        />
        {trailing}
      </View>
      <FieldError message={error} />
    </View>
  );
};
