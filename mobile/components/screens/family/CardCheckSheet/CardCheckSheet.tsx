import {CARD_CHECK_CENTS, formatMoney} from '@repside/contract/money';
import {useMutation} from '@tanstack/react-query';
import {type FC} from 'react';
import {Callout} from '@/components/blocks/Callout/Callout';
import {ConfirmSheet} from '@/components/blocks/ConfirmSheet/ConfirmSheet';
import {type Fact, FactList} from '@/components/blocks/FactList/FactList';
import {finishGuardianCardCheck, startGuardianCardCheck} from '@/generated/sdk.gen';
import {openProcessorPage} from '@/utils/device/openProcessorPage';

const AMOUNT = formatMoney(CARD_CHECK_CENTS);

const FACTS: Fact[] = [
  {icon: 'credit-card-refund-outline', text: `We charge ${AMOUNT} and refund it straight away. Both show on your statement.`},
  {icon: 'lock-outline', text: 'You enter the card on our payment provider’s page. Repside never sees the number.'},
];

interface CardCheckSheetProps {
  title?: string;
  token: string;
  onPassed(): void;
  onClose(): void;
}

/** Runs the card check of the guardian link `token`. */
export const CardCheckSheet: FC<CardCheckSheetProps> = ({title = 'Last step: a card check', token, onPassed, onClose}) => {
  const check = useMutation({
    async mutationFn() {
      await openProcessorPage(async () => (await startGuardianCardCheck({path: {token}})).data.url);
      return {hasPassed: (await finishGuardianCardCheck({path: {token}})).data.status !== 'answered'};
    },
    onSuccess: ({hasPassed}) => hasPassed && onPassed(),
  });
  return (
    <ConfirmSheet
      title={title}
      text="It shows that an adult is saying yes."
      confirmLabel={`Check my card · ${AMOUNT}`}
      isPending={check.isPending}
      onConfirm={check.mutate}
      onClose={onClose}
    >
      <FactList facts={FACTS} />
      {check.data?.hasPassed === false && <Callout variant="danger" text="The card check wasn’t finished. Try again, with another card if yours was refused." />}
    </ConfirmSheet>
  );
};
