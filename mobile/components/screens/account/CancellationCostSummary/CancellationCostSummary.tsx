import {formatCount} from '@repside/contract/text';
import {type FC} from 'react';
import {View} from 'react-native';
import {Typography} from '@/components/blocks/Typography/Typography';
import {AmountLine} from '@/components/screens/bookings/AmountLine/AmountLine';
import {type CancellationCost} from '@/generated/types.gen';

/** The sessions that an action cancels, and what is refunded for them. */
export const CancellationCostSummary: FC<{cost: CancellationCost}> = ({cost}) => {
  const {requestCount, givenSessionCount, bookedSessionCount, paidCents, refundCents} = cost;
  const sessionCount = givenSessionCount + bookedSessionCount;
  return (
    <View className="gap-8 rounded-md bg-page p-15">
      <Typography variant="strong">{sessionCount > 0 ? `Cancels ${formatCount(sessionCount, 'upcoming session')}` : 'No paid sessions to cancel'}</Typography>
      {bookedSessionCount > 0 && (
        <>
          <AmountLine label="Paid" cents={paidCents} />
          {refundCents < paidCents && <AmountLine label="Late cancellation" cents={refundCents - paidCents} />}
          <AmountLine isTotal label="Refund" cents={refundCents} />
        </>
      )}
      {givenSessionCount > 0 && <Typography variant="caption">Families get a full refund for {formatCount(givenSessionCount, 'session')} that you give.</Typography>}
      {requestCount > 0 && <Typography variant="caption">{formatCount(requestCount, 'open request')} will be cancelled, with nothing charged.</Typography>}
    </View>
  );
};
