import {useNavigation} from '@react-navigation/native';
import {formatLocalDate} from '@repside/contract/formatTime';
import {formatCount} from '@repside/contract/text';
import {type FC} from 'react';
import {Badge} from '@/components/blocks/Badge/Badge';
import {Card} from '@/components/blocks/Card/Card';
import {DateTile} from '@/components/blocks/DateTile/DateTile';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {TextLink} from '@/components/blocks/TextLink/TextLink';
import {Typography} from '@/components/blocks/Typography/Typography';
import {type DateException} from '@/generated/types.gen';
import {formatMinuteRange, isWholeDay} from '@/utils/weeklyHours';

function formatDateRange({startDate, endDate}: DateException): string {
  const start = formatLocalDate(startDate, 'monthDay');
  return startDate === endDate ? start : `${start} – ${formatLocalDate(endDate, 'monthDay')}`;
}

function describeException(exception: DateException): string {
  const hours = isWholeDay(exception) ? 'All day' : formatMinuteRange(exception);
  return exception.isBlocked && exception.bookingCount > 0 ? `${hours} · ${formatCount(exception.bookingCount, 'session')} still booked` : hours;
}

export const DateExceptionsCard: FC<{exceptions: DateException[]}> = ({exceptions}) => {
  const navigation = useNavigation();
  return (
    <Card title="Date changes" trailing={<TextLink label="Add dates" onPress={() => navigation.navigate('DateException')} />}>
      {exceptions.length === 0 ? <Typography tone="muted">Take time off or open extra hours without changing your usual week.</Typography> : (
        <RowGroup>
          {exceptions.map((exception) => (
            <ListRow
              key={exception.id}
              leading={<DateTile date={exception.startDate} />}
              title={formatDateRange(exception)}
              subtitle={describeException(exception)}
              trailing={exception.isBlocked ? <Badge variant="waiting" label="Time off" /> : <Badge variant="good" label="Extra hours" />}
              onPress={() => navigation.navigate('DateException', {exceptionId: exception.id})}
            />
          ))}
        </RowGroup>
      )}
    </Card>
  );
};
