import {formatCard} from '@repside/contract/money';
import {type FC} from 'react';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {SubmitRow} from '@/components/blocks/SubmitRow/SubmitRow';
import {type PaymentChoice} from '@/hooks/usePaymentChoice';
import {parseRequestError} from '@/utils/requestErrors';
import {type Choice, ChoiceRow} from '../ChoiceRow/ChoiceRow';

const GUARDIAN_CHOICE: Choice<null> = {value: null, icon: 'account-child-outline', title: 'Ask a parent to pay', subtitle: 'They approve it and use their own card'};

export const PaymentRow: FC<{payment: PaymentChoice}> = ({payment: {canPay, canAskGuardian, cardsQuery, cardId, selectCard, addCard}}) => {
  if (!canPay) return <ListRow {...GUARDIAN_CHOICE} />;
  if (!cardsQuery.data && cardsQuery.error) {
    return <ListRow icon="refresh" title="Your cards didn’t load" subtitle={parseRequestError(cardsQuery.error).message} onPress={cardsQuery.refetch} />;
  }
  if (!cardsQuery.data) return <ListRow icon="credit-card-outline" title="Loading your cards…" />;

  const cardChoices = cardsQuery.data.map((card): Choice<string | null> => ({value: card.id, icon: 'credit-card-outline', title: formatCard(card)}));
  const choices = canAskGuardian ? [...cardChoices, GUARDIAN_CHOICE] : cardChoices;
  if (choices.length === 0) return <SubmitRow icon="credit-card-plus-outline" title="No saved card" subtitle="Add one to book" onPress={addCard} />;
  return (
    <ChoiceRow
      label="Pay with"
      choices={choices}
      value={cardId}
      onChange={selectCard}
      placeholder={{icon: 'credit-card-outline', title: 'Choose a card'}}
      addAction={{label: 'Add a card', onPress: addCard}}
    />
  );
};
