import {useNavigation} from '@react-navigation/native';
import {formatLocalDate} from '@repside/contract/formatTime';
import {formatPrice} from '@repside/contract/money';
import {formatCount} from '@repside/contract/text';
import {sumBy} from 'es-toolkit';
import {type FC, useState} from 'react';
import {View} from 'react-native';
import {Avatar} from '@/components/blocks/Avatar/Avatar';
import {Card} from '@/components/blocks/Card/Card';
import {DateTile} from '@/components/blocks/DateTile/DateTile';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {Touchable} from '@/components/blocks/Touchable/Touchable';
import {Typography} from '@/components/blocks/Typography/Typography';
import {type TrainerHome} from '@/generated/types.gen';
import {formatLocation} from '@/utils/bookingText';
import {formatVenueTime} from '@/utils/displayTime';

export const WeekCard: FC<Pick<TrainerHome, 'week' | 'timeZone'>> = ({week, timeZone}) => {
  const navigation = useNavigation();
  const [tappedDate, setTappedDate] = useState<string>();
  const selectedDay = week.find(({date}) => date === tappedDate) ?? week.find(({sessions}) => sessions.length > 0);
  const allSessions = week.flatMap(({sessions}) => sessions);
  const summary = `${formatCount(allSessions.length, 'session')} · ${formatPrice(sumBy(allSessions, ({earningsCents}) => earningsCents))}`;
  return (
    <Card title="Next 7 days" trailing={<Typography variant="caption" className="shrink">{summary}</Typography>}>
      <View role="radiogroup" aria-label="Day" className="-mx-2 flex-row">
        {week.map(({date, sessions}) => (
          <Touchable
            key={date}
            role="radio"
            aria-checked={date === selectedDay?.date}
            aria-label={`${formatLocalDate(date, 'day')}, ${formatCount(sessions.length, 'session')}`}
            onPress={() => setTappedDate(date)}
            className="flex-1 px-2"
          >
            <DateTile date={date} figure={sessions.length > 0 ? String(sessions.length) : '–'} isSelected={date === selectedDay?.date} className="min-w-0" />
          </Touchable>
        ))}
      </View>
      {selectedDay?.sessions.length === 0 && <Typography tone="muted">No sessions on {formatLocalDate(selectedDay.date, 'day')}.</Typography>}
      {selectedDay && selectedDay.sessions.length > 0 && (
        <RowGroup>
          {selectedDay.sessions.map((session) => (
            <ListRow
              key={session.id}
              leading={<Avatar name={session.athleteName} size={38} />}
              title={`${formatVenueTime(session.startAt, 'time', timeZone)} · ${session.athleteName}`}
              subtitle={`${session.minutes} min · ${formatLocation(session)}`}
              onPress={() => navigation.navigate('BookingDetail', {bookingId: session.id})}
            />
          ))}
        </RowGroup>
      )}
    </Card>
  );
};
