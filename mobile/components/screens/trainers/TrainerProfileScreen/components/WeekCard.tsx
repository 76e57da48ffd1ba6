import {tzName} from '@date-fns/tz';
import {useNavigation} from '@react-navigation/native';
import {formatLocalDate} from '@repside/contract/formatTime';
import {formatCount} from '@repside/contract/text';
import {type FC} from 'react';
import {View} from 'react-native';
import {Card} from '@/components/blocks/Card/Card';
import {DateTile} from '@/components/blocks/DateTile/DateTile';
import {Touchable} from '@/components/blocks/Touchable/Touchable';
import {Typography} from '@/components/blocks/Typography/Typography';
import {type TrainerProfile} from '@/generated/types.gen';
import {useCanBook} from '../useCanBook';

/** `Central Standard Time` becomes `Central time`. */
const formatZoneName = (timeZone: string): string => tzName(timeZone, new Date(), 'long').replace(/ (Standard|Daylight) Time$/, ' time');

export const WeekCard: FC<{trainer: TrainerProfile}> = ({trainer}) => {
  const navigation = useNavigation();
  const canBook = useCanBook(trainer.id);
  const hasStarts = trainer.week.some(({startCount}) => startCount > 0);
  return (
    <Card title="This week" trailing={<Typography variant="caption">{formatZoneName(trainer.timeZone)}</Typography>}>
      <View className="-mx-2 flex-row">
        {trainer.week.map(({date, startCount}) => {
          const cellProps = {'aria-label': `${formatLocalDate(date, 'day')}: ${formatCount(startCount, 'free time')}`, className: 'flex-1 px-2'};
          const tile = <DateTile date={date} figure={startCount > 0 ? String(startCount) : '–'} className="min-w-0" />;
          return canBook && startCount > 0
            ? <Touchable key={date} {...cellProps} onPress={() => navigation.navigate('BookSession', {trainerId: trainer.id, date})}>{tile}</Touchable>
            : <View key={date} {...cellProps} accessible role="img">{tile}</View>;
        })}
      </View>
      <Typography variant="caption">
        {hasStarts ? `Free start times each day.${canBook ? ' Tap a day to book.' : ''}` : 'No free times this week.'}
      </Typography>
    </Card>
  );
};
