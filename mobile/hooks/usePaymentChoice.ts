import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useState} from 'react';
import {listCardsOptions} from '@/generated/@tanstack/react-query.gen';
import {type SavedCard} from '@/generated/types.gen';
import {useAddCard} from './useAddCard';
import {useOnItemAdded} from './useOnItemAdded';

interface PayerRights {
  canPay: boolean;
  canAskGuardian: boolean;
}

export interface PaymentChoice extends PayerRights {
  cardsQuery: UseQueryResult<SavedCard[], unknown>;
  /** Null when a guardian is asked to pay, and undefined while there is no way to pay. */
  cardId: string | null | undefined;
  selectCard(cardId: string | null): void;
  addCard(): void;
  isAddingCard: boolean;
}

/** How a booking will be paid. Defaults to the first saved card, or to a guardian when there is none. A newly added card is selected. */
export function usePaymentChoice({canPay, canAskGuardian}: PayerRights, onChange?: () => void): PaymentChoice {
  const cardsQuery = useQuery({...listCardsOptions(), enabled: canPay});
  const cardAddition = useAddCard();
  const [selectedCardId, setSelectedCardId] = useState<string | null>();
  const selectCard = (cardId: string | null): void => {
    setSelectedCardId(cardId);
    onChange?.();
  };
  const cards = cardsQuery.data;
  useOnItemAdded(cards, selectCard);

  const card = cards?.find(({id}) => id === selectedCardId) ?? cards?.[0];
  const isGuardianPaying = !canPay || (canAskGuardian && (selectedCardId === null || cards?.length === 0));
  return {
    canPay,
    canAskGuardian,
    cardsQuery,
    cardId: isGuardianPaying ? null : card?.id,
    selectCard,
    addCard: cardAddition.mutate,
    isAddingCard: cardAddition.isPending,
  };
}
