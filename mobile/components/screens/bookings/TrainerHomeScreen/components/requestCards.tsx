import {useNavigation} from '@react-navigation/native';
import {formatMoney} from '@repside/contract/money';
import {type FC} from 'react';
import {View} from 'react-native';
import {Card} from '@/components/blocks/Card/Card';
import {Icon} from '@/components/blocks/Icon/Icon';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {Touchable} from '@/components/blocks/Touchable/Touchable';
import {Typography} from '@/components/blocks/Typography/Typography';
import {type Booking, type TrainerHomeSession} from '@/generated/types.gen';
import {formatUpcomingTime} from '@/utils/displayTime';
import {AnswerButtons} from '../../AnswerButtons/AnswerButtons';
import {TimeLeftBadge} from '../../TimeLeftBadge/TimeLeftBadge';

export const RequestCard: FC<{booking: Booking}> = ({booking}) => {
  const navigation = useNavigation();
  const {id, athleteName, startAt, timeZone, minutes, earningsCents, locationName, expiresAt, proposal} = booking;
  return (
    <Card>
      <Touchable onPress={() => navigation.navigate('BookingDetail', {bookingId: id})}>
        <View className="flex-row items-start gap-10">
          <Typography variant="heading" className="flex-1 text-[16px]">{athleteName} · {formatUpcomingTime(startAt, timeZone)}</Typography>
          {expiresAt !== null && <TimeLeftBadge expiresAt={expiresAt} variant="waiting" />}
        </View>
        <Typography variant="caption">{minutes} min · you earn {formatMoney(earningsCents ?? 0)}</Typography>
        <Typography variant="caption">{locationName}</Typography>
        {proposal && <Typography variant="label" tone="waiting">New time proposed: {formatUpcomingTime(proposal.startAt, timeZone)}</Typography>}
      </Touchable>
      {booking.actions.includes('decline') && <AnswerButtons booking={booking} />}
    </Card>
  );
};

export const MoveRequestCard: FC<{session: TrainerHomeSession; timeZone: string}> = ({session, timeZone}) => {
  const navigation = useNavigation();
  return (
    <Card className="py-5">
      <ListRow
        leading={<Icon name="calendar-sync-outline" tone="waiting" />}
        title={`${session.athleteName} wants a new time`}
        subtitle={`Booked for ${formatUpcomingTime(session.startAt, timeZone)}`}
        onPress={() => navigation.navigate('BookingDetail', {bookingId: session.id})}
      />
    </Card>
  );
};
