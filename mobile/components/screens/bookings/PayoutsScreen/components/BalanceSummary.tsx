import {formatMoney, PAYOUT_DELAY_HOURS} from '@repside/contract/money';
import {type FC} from 'react';
import {View} from 'react-native';
import {Callout} from '@/components/blocks/Callout/Callout';
import {Gradient} from '@/components/blocks/Gradient/Gradient';
import {Typography} from '@/components/blocks/Typography/Typography';
import {type PayoutBalances} from '@/generated/types.gen';
import {HERO_GRADIENT} from '@/theme/palettes';

const Balance: FC<{label: string; cents: number; hint: string}> = ({label, cents, hint}) => (
  <View accessible className="min-w-120 flex-1">
    <Typography variant="label" tone="hero-muted">{label}</Typography>
    <Typography variant="display" tone="white" maxFontSizeMultiplier={1.2} className="text-[32px]">{formatMoney(cents)}</Typography>
    <Typography variant="caption" tone="hero-muted">{hint}</Typography>
  </View>
);

export const BalanceSummary: FC<{summary: PayoutBalances}> = ({summary: {accountStatus, availableCents, upcomingCents, waitingCents, heldCents}}) => (
  <>
    <View className="flex-row flex-wrap gap-10 overflow-hidden rounded-md bg-black p-15">
      <Gradient colors={HERO_GRADIENT} />
      <Balance label="Available" cents={availableCents} hint={availableCents < 0 ? 'Owed after a refund' : 'In your next payout'} />
      <Balance label="Upcoming" cents={upcomingCents} hint={`${PAYOUT_DELAY_HOURS} h after a session`} />
    </View>
    {accountStatus !== 'ready' && (
      <Callout
        variant="waiting"
        title={waitingCents > 0 ? `${formatMoney(waitingCents)} is waiting for you` : 'Tell us where to send your money'}
        text="Add your bank details with our card processor. Your earnings are kept for you until you do."
      />
    )}
    {accountStatus === 'ready' && waitingCents > 0 && (
      <Callout variant="waiting" title={`${formatMoney(waitingCents)} is delayed`} text="It hasn’t reached your balance yet. We try again every hour." />
    )}
    {heldCents > 0 && (
      <Callout variant="waiting" title={`${formatMoney(heldCents)} is held`} text="A family reported a problem or disputed a charge. Open the session for details." />
    )}
  </>
);
