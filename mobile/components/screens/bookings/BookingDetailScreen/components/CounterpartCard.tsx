import {useNavigation} from '@react-navigation/native';
import {ADULT_AGE, getFirstName} from '@repside/contract/people';
import {type FC} from 'react';
import {Avatar} from '@/components/blocks/Avatar/Avatar';
import {Card} from '@/components/blocks/Card/Card';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {type BookingDetail} from '@/generated/types.gen';
import {useMember} from '@/hooks/useAccount';
import {getCounterpartName} from '@/utils/bookingText';

function describeCounterpart({side, athleteId, athleteName, athleteAge}: BookingDetail, viewerId: string): string {
  if (side === 'trainer') return athleteAge !== null && athleteAge < ADULT_AGE ? `Athlete, age ${athleteAge}` : 'Athlete';
  return athleteId === viewerId ? 'Your trainer' : `${getFirstName(athleteName)}’s trainer`;
}

export const CounterpartCard: FC<{booking: BookingDetail}> = ({booking}) => {
  const navigation = useNavigation();
  const member = useMember();
  const name = getCounterpartName(booking);
  return (
    <Card className="py-5">
      <ListRow
        leading={<Avatar name={name} url={booking.avatarUrl} size={48} />}
        title={name}
        subtitle={describeCounterpart(booking, member.id)}
        onPress={booking.side === 'family' ? () => navigation.navigate('TrainerProfile', {trainerId: booking.trainerId}) : undefined}
      />
    </Card>
  );
};
