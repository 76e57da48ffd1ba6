import {formatLocalDate} from '@repside/contract/formatTime';
import {addLocalDays, type LocalDate} from '@repside/contract/time';
import {range} from 'es-toolkit';
import {type FC} from 'react';
import {View} from 'react-native';
import {DateTile} from '@/components/blocks/DateTile/DateTile';
import {IconButton} from '@/components/blocks/IconButton/IconButton';
import {TextLink} from '@/components/blocks/TextLink/TextLink';
import {Touchable} from '@/components/blocks/Touchable/Touchable';
import {Typography} from '@/components/blocks/Typography/Typography';

interface WeekNavigatorProps {
  monday: LocalDate;
  date: LocalDate;
  today: LocalDate;
  showsDays: boolean;
  onChange(date: LocalDate): void;
}

export const WeekNavigator: FC<WeekNavigatorProps> = ({monday, date, today, showsDays, onChange}) => (
  <View className="-mt-5">
    <View className="flex-row items-center">
      <Typography variant="heading" className="flex-1">{formatLocalDate(monday, 'monthDay')} – {formatLocalDate(addLocalDays(monday, 6), 'monthDay')}</Typography>
      {date !== today && <TextLink label="Today" onPress={() => onChange(today)} />}
      <IconButton icon="chevron-left" label="Previous week" className="ml-10" onPress={() => onChange(addLocalDays(date, -7))} />
      <IconButton icon="chevron-right" label="Next week" className="-mr-10" onPress={() => onChange(addLocalDays(date, 7))} />
    </View>
    {showsDays && (
      <View role="radiogroup" aria-label="Day" className="-mx-2 flex-row">
        {range(7).map((dayIndex) => addLocalDays(monday, dayIndex)).map((day) => (
          <Touchable key={day} role="radio" aria-checked={day === date} aria-label={formatLocalDate(day, 'day')} className="flex-1 px-2" onPress={() => onChange(day)}>
            <DateTile date={day} isSelected={day === date} className="min-w-0" />
          </Touchable>
        ))}
      </View>
    )}
  </View>
);
