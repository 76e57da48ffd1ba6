import {formatMoney} from '@repside/contract/money';
import {type FC} from 'react';
import {Callout} from '@/components/blocks/Callout/Callout';
import {Card} from '@/components/blocks/Card/Card';
import {ContactRow} from '@/components/screens/about/ContactRow/ContactRow';
import {type BookingDetail} from '@/generated/types.gen';

export const FailedRefundCard: FC<{booking: BookingDetail}> = ({booking: {owedRefundCents, receipt: {payerName}}}) => (
  <Card>
    <Callout
      variant="waiting"
      title="The refund didn’t reach the card"
      text={`We still owe ${payerName ?? 'you'} ${formatMoney(owedRefundCents)}, and can pay it another way.`}
    />
    <ContactRow title="Write to us to arrange it" />
  </Card>
);
