import {useNavigation} from '@react-navigation/native';
import {formatInstant} from '@repside/contract/formatTime';
import {formatMoney} from '@repside/contract/money';
import {getLocalDate, type LocalDate} from '@repside/contract/time';
import {type FC} from 'react';
import {View} from 'react-native';
import {Badge, type BadgeVariant} from '@/components/blocks/Badge/Badge';
import {Card} from '@/components/blocks/Card/Card';
import {DateTile} from '@/components/blocks/DateTile/DateTile';
import {Typography} from '@/components/blocks/Typography/Typography';
import {type BankPayout, type Earning} from '@/generated/types.gen';
import {formatVenueTime} from '@/utils/displayTime';

interface AmountCardProps {
  date: LocalDate;
  title: string;
  lines: string[];
  cents: number;
  badge: {label: string; variant: BadgeVariant};
  onPress?(): void;
}

const AmountCard: FC<AmountCardProps> = ({date, title, lines, cents, badge, onPress}) => (
  <Card onPress={onPress} className="flex-row items-center py-12">
    <DateTile date={date} />
    <View className="flex-1">
      <Typography variant="strong">{title}</Typography>
      {lines.map((line) => <Typography key={line} variant="caption">{line}</Typography>)}
    </View>
    <View className="items-end gap-2">
      <Typography variant="figure" className="text-[22px]">{formatMoney(cents)}</Typography>
      <Badge {...badge} />
    </View>
  </Card>
);

export const EarningCard: FC<{earning: Earning}> = ({earning}) => {
  const navigation = useNavigation();
  const {startAt, timeZone} = earning;
  const badges = {
    upcoming: {label: `Due ${formatVenueTime(earning.payoutAt, 'monthDay')}`, variant: 'neutral'},
    waiting: {label: 'Waiting', variant: 'waiting'},
    held: {label: 'Held', variant: 'danger'},
    transferred: {label: 'Sent', variant: 'good'},
  } as const;
  return (
    <AmountCard
      date={getLocalDate(new Date(startAt), timeZone)}
      title={earning.athleteName}
      lines={[
        `${formatInstant(startAt, 'monthDay', timeZone)} · ${earning.isCancelled ? 'cancelled late' : formatVenueTime(startAt, 'time', timeZone)}`,
        `${formatMoney(earning.paidCents)} − ${formatMoney(earning.feeCents)} fee`,
      ]}
      cents={earning.earningsCents}
      badge={badges[earning.status]}
      onPress={() => navigation.navigate('BookingDetail', {bookingId: earning.id})}
    />
  );
};

const PAYOUT_STATES = {
  pending: {text: 'Expected at your bank', badge: {label: 'On its way', variant: 'waiting'}},
  paid: {text: 'Arrived at your bank', badge: {label: 'Paid', variant: 'good'}},
  failed: {text: 'Returned to your balance. Check your bank details.', badge: {label: 'Failed', variant: 'danger'}},
} as const;

/** A negative payout debits the trainer's bank, when a refund comes after the earnings were paid out. */
const DEBIT_TEXTS = {
  pending: 'To be taken from your bank to cover a refund',
  paid: 'Taken from your bank to cover a refund',
  failed: 'Your bank refused this withdrawal. Check your bank details.',
};

/** The processor gives the arrival date as midnight UTC. */
export const PayoutCard: FC<{payout: BankPayout}> = ({payout: {status, amountCents, arrivalAt}}) => (
  <AmountCard
    date={getLocalDate(new Date(arrivalAt), 'UTC')}
    title={formatInstant(arrivalAt, 'date', 'UTC')}
    lines={[amountCents < 0 ? DEBIT_TEXTS[status] : PAYOUT_STATES[status].text]}
    cents={amountCents}
    badge={PAYOUT_STATES[status].badge}
  />
);
