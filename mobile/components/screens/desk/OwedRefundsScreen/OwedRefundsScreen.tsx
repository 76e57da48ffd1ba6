import {formatMoney} from '@repside/contract/money';
import {useInfiniteQuery} from '@tanstack/react-query';
import {type FC} from 'react';
import {View} from 'react-native';
import {Callout} from '@/components/blocks/Callout/Callout';
import {Typography} from '@/components/blocks/Typography/Typography';
import {listOwedRefundsInfiniteOptions} from '@/generated/@tanstack/react-query.gen';
import {settleOwedRefund} from '@/generated/sdk.gen';
import {type OwedRefund} from '@/generated/types.gen';
import {CURSOR_PAGING} from '@/utils/cursorPaging';
import {formatVenueTime} from '@/utils/displayTime';
import {QueuePage} from '../QueuePage/QueuePage';
import {ReportCard} from '../ReportCard/ReportCard';

const OwedRefundCard: FC<{refund: OwedRefund}> = ({refund}) => {
  const {id, amountCents, payerName} = refund;
  const amount = formatMoney(amountCents);
  return (
    <ReportCard
      name={payerName}
      subtitle={`Session on ${formatVenueTime(refund.startAt, 'dayTime', refund.timeZone)}`}
      sendDecision={() => settleOwedRefund({path: {id}, body: {amountCents}})}
      options={[{
        decision: 'paid',
        label: 'Mark as paid',
        confirmLabel: `Mark ${amount} as paid`,
        text: `This sends no money. Do it after you’ve paid ${payerName} by check or bank transfer. It can’t be undone.`,
        successTitle: 'Marked as paid',
      }]}
    >
      <View className="gap-5 rounded-md bg-page p-12">
        <Typography selectable>{refund.payerEmail ?? 'Their address has been erased'}</Typography>
        <Typography selectable variant="caption">{refund.paymentId}</Typography>
      </View>
      <View className="flex-row items-center justify-between">
        <Typography variant="strong">Repside owes</Typography>
        <Typography variant="figure">{amount}</Typography>
      </View>
      {refund.isDisputed
        ? <Callout variant="waiting" title="Don’t pay yet" text="The charge is disputed, and the bank may return this money itself." />
        : <Typography variant="caption">A new refund at the card processor settles this by itself. If the card is closed, pay another way.</Typography>}
    </ReportCard>
  );
};

export const OwedRefundsScreen: FC = () => {
  const query = useInfiniteQuery({...listOwedRefundsInfiniteOptions(), ...CURSOR_PAGING});
  return (
    <QueuePage
      title="Failed refunds"
      emptyText="When a refund doesn’t reach a card, it waits here until the payer is paid."
      query={query}
      renderCase={(refund) => <OwedRefundCard refund={refund} />}
    />
  );
};
