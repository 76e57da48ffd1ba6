import {getFirstName} from '@repside/contract/people';
import {useMutation} from '@tanstack/react-query';
import {type FC} from 'react';
import {View} from 'react-native';
import {Card} from '@/components/blocks/Card/Card';
import {SubmitButton} from '@/components/blocks/SubmitButton/SubmitButton';
import {Typography} from '@/components/blocks/Typography/Typography';
import {acceptMoveMutation, declineMoveMutation, withdrawMoveMutation} from '@/generated/@tanstack/react-query.gen';
import {type BookingDetail} from '@/generated/types.gen';
import {getCounterpartFirstName} from '@/utils/bookingText';
import {formatVenueTime} from '@/utils/displayTime';

interface ProposalCardProps {
  booking: BookingDetail;
  proposal: NonNullable<BookingDetail['proposal']>;
}

function describeTerms({booking, proposal}: ProposalCardProps): string {
  const conflict = booking.hasProposalConflict && `${getFirstName(booking.athleteName)} has another session at that time.`;
  if (proposal.side === booking.side) return conflict || `The current time stands until ${getCounterpartFirstName(booking)} accepts.`;
  return proposal.side === 'trainer' ? `${conflict || 'Moving costs nothing.'} You can also cancel at no cost instead.` : 'The price stays the same.';
}

export const ProposalCard: FC<ProposalCardProps> = (props) => {
  const {booking, proposal} = props;
  const path = {id: booking.id};
  const acceptance = useMutation(acceptMoveMutation());
  const refusal = useMutation(declineMoveMutation());
  const withdrawal = useMutation(withdrawMoveMutation());
  return (
    <Card className="border border-waiting">
      <View>
        <Typography variant="label" tone="waiting">{proposal.side === booking.side ? 'You' : getCounterpartFirstName(booking)} proposed a new time</Typography>
        <Typography variant="title">{formatVenueTime(proposal.startAt, 'dayTime', booking.timeZone)}</Typography>
        <Typography variant="caption">{describeTerms(props)}</Typography>
      </View>
      <View className="flex-row gap-10">
        {booking.actions.includes('withdraw_move') && (
          <SubmitButton variant="secondary" label="Take it back" className="flex-1" isPending={withdrawal.isPending} onPress={() => withdrawal.mutate({path})} />
        )}
        {booking.actions.includes('decline_move') && (
          <SubmitButton variant="secondary" label="Keep time" className="flex-1" isPending={refusal.isPending} onPress={() => refusal.mutate({path})} />
        )}
        {booking.actions.includes('accept_move') && (
          <SubmitButton
            label="Accept"
            className="flex-1"
            isDisabled={booking.hasProposalConflict}
            isPending={acceptance.isPending}
            onPress={() => acceptance.mutate({path, body: {startAt: proposal.startAt}})}
          />
        )}
      </View>
    </Card>
  );
};
