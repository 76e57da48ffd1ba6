import {useNavigation} from '@react-navigation/native';
import {type TimeStyle} from '@repside/contract/formatTime';
import {formatMoney} from '@repside/contract/money';
import {getFirstName} from '@repside/contract/people';
import {type FC} from 'react';
import {View} from 'react-native';
import {Avatar} from '@/components/blocks/Avatar/Avatar';
import {Badge} from '@/components/blocks/Badge/Badge';
import {Card} from '@/components/blocks/Card/Card';
import {Touchable} from '@/components/blocks/Touchable/Touchable';
import {Typography} from '@/components/blocks/Typography/Typography';
import {type Booking} from '@/generated/types.gen';
import {useMember} from '@/hooks/useAccount';
import {getCounterpartName, getStatusBadge, summarizeAmount} from '@/utils/bookingText';
import {formatVenueTime} from '@/utils/displayTime';
import {AnswerButtons} from '../../AnswerButtons/AnswerButtons';
import {TimeLeftBadge} from '../../TimeLeftBadge/TimeLeftBadge';

export const BookingCard: FC<{booking: Booking; timeStyle: TimeStyle}> = ({booking, timeStyle}) => {
  const navigation = useNavigation();
  const member = useMember();
  const name = getCounterpartName(booking);
  const amount = summarizeAmount(booking);
  const refundedCents = booking.refundCents - booking.owedRefundCents;
  const isForChild = booking.side !== 'trainer' && booking.athleteId !== member.id;
  return (
    <Card>
      <Touchable onPress={() => navigation.navigate('BookingDetail', {bookingId: booking.id})} className="-m-15 gap-10 p-15 pb-12">
        <View className="flex-row items-center gap-10">
          <Avatar name={name} url={booking.avatarUrl} size={56} />
          <View className="flex-1">
            <Typography variant="heading">{name}</Typography>
            <Typography className="text-[14px]">{formatVenueTime(booking.startAt, timeStyle, booking.timeZone)} · {booking.minutes}&nbsp;min</Typography>
            <Typography variant="caption">{booking.locationName}</Typography>
          </View>
        </View>
        <View className="flex-row items-end gap-10">
          <View className="flex-1 flex-row flex-wrap items-center gap-6 pb-2">
            <Badge {...getStatusBadge(booking)} />
            {isForChild && <Badge label={`For ${getFirstName(booking.athleteName)}`} />}
            {booking.expiresAt !== null && <TimeLeftBadge expiresAt={booking.expiresAt} variant="neutral" />}
            {booking.proposal && <Badge variant="waiting" label="New time proposed" />}
            {booking.problemStatus === 'open' && <Badge variant="waiting" label="Problem reported" />}
            {refundedCents > 0 && <Badge label={`${formatMoney(refundedCents)} refunded`} />}
            {booking.owedRefundCents > 0 && <Badge variant="waiting" label={`${formatMoney(booking.owedRefundCents)} refund owed`} />}
          </View>
          <Typography variant="label" tone="muted" className="font-regular">
            <Typography variant="figure" className="text-[21px]">{formatMoney(amount.cents)}</Typography> {amount.label}
          </Typography>
        </View>
      </Touchable>
      {booking.actions.includes('decline') && <AnswerButtons key={booking.id} booking={booking} className="mt-5" />}
    </Card>
  );
};
