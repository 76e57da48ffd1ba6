import {tzName} from '@date-fns/tz';
import {useNavigation} from '@react-navigation/native';
import {formatLocalDate} from '@repside/contract/formatTime';
import {formatCount} from '@repside/contract/text';
import {type FC} from 'react';
import {View} from 'react-native';
import {Card} from '@/components/blocks/Card/Card';
import {Touchable} from '@/components/blocks/Touchable/Touchable';
import {Typography} from '@/components/blocks/Typography/Typography';
import {type TrainerProfile} from '@/generated/types.gen';
import {mergeClasses} from '@/utils/mergeClasses';
import {useCanBook} from '../useCanBook';

/** `Central Standard Time` becomes `Central time`. */
const formatZoneName = (timeZone: string): string => tzName(timeZone, new Date(), 'long').replace(/ (Standard|Daylight) Time$/, ' time');

/** The word under the count keeps it from being read as a day of the month. */
const DayTile: FC<TrainerProfile['week'][number]> = ({date, startCount}) => {
  const isFree = startCount > 0;
  const unit = startCount === 1 ? 'slot' : 'slots';
  const textProps = {tone: isFree ? 'good' : 'muted', maxFontSizeMultiplier: 1.3} as const;
  return (
    <View className={mergeClasses('items-center rounded-[8px] py-6', isFree ? 'bg-good-tint' : 'bg-fill')}>
      <Typography {...textProps} variant="label" tone={isFree ? 'ink' : 'muted'}>{formatLocalDate(date, 'weekday')}</Typography>
      <Typography {...textProps} variant="figure" className="text-[20px]">{isFree ? startCount : '–'}</Typography>
      <Typography {...textProps} variant="label" className="font-regular text-[11px]">{isFree ? unit : 'none'}</Typography>
    </View>
  );
};

export const WeekCard: FC<{trainer: TrainerProfile}> = ({trainer}) => {
  const navigation = useNavigation();
  const canBook = useCanBook(trainer.id);
  const hasStarts = trainer.week.some(({startCount}) => startCount > 0);
  return (
    <Card title="This week" trailing={<Typography variant="caption">{formatZoneName(trainer.timeZone)}</Typography>}>
      <View className="-mx-2 flex-row">
        {trainer.week.map(({date, startCount}) => {
          const cellProps = {'aria-label': `${formatLocalDate(date, 'day')}: ${formatCount(startCount, 'free time')}`, className: 'flex-1 px-2'};
          const tile = <DayTile date={date} startCount={startCount} />;
          return canBook && startCount > 0
            ? <Touchable key={date} {...cellProps} onPress={() => navigation.navigate('BookSession', {trainerId: trainer.id, date})}>{tile}</Touchable>
            : <View key={date} {...cellProps} accessible role="img">{tile}</View>;
        })}
      </View>
      {canBook && hasStarts && <Typography variant="caption">Tap a day to pick a start time.</Typography>}
    </Card>
  );
};
