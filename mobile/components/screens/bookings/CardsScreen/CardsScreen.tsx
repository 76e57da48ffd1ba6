import {formatCard} from '@repside/contract/money';
import {CONSENT_AGE} from '@repside/contract/people';
import {useMutation, useQuery} from '@tanstack/react-query';
import {type FC, useState} from 'react';
import {Card} from '@/components/blocks/Card/Card';
import {ConfirmSheet} from '@/components/blocks/ConfirmSheet/ConfirmSheet';
import {EmptyState} from '@/components/blocks/EmptyState/EmptyState';
import {IconButton} from '@/components/blocks/IconButton/IconButton';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import {Page} from '@/components/blocks/Page/Page';
import {QueryView} from '@/components/blocks/QueryView/QueryView';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {ScrollArea} from '@/components/blocks/ScrollArea/ScrollArea';
import {SubmitButton} from '@/components/blocks/SubmitButton/SubmitButton';
import {listCardsOptions, removeCardMutation} from '@/generated/@tanstack/react-query.gen';
import {type SavedCard} from '@/generated/types.gen';
import {useMember} from '@/hooks/useAccount';
import {useAddCard} from '@/hooks/useAddCard';
import {CardThumbnail} from './components/CardThumbnail';

function formatExpiry({expiryMonth, expiryYear}: SavedCard): string {
  // `Date` counts months from 0, so this is the first day after the card's last month.
  const isExpired = new Date(expiryYear, expiryMonth) <= new Date();
  return `${isExpired ? 'Expired' : 'Expires'} ${String(expiryMonth).padStart(2, '0')}/${String(expiryYear).slice(-2)}`;
}

export const CardsScreen: FC = () => {
  const canPay = useMember().age >= CONSENT_AGE;
  const emptyText = canPay ? 'Add one now, and booking takes just a few taps.' : 'Your parent approves and pays for your sessions.';
  const query = useQuery(listCardsOptions());
  const addition = useAddCard();
  const [cardToRemove, setCardToRemove] = useState<SavedCard>();
  const closeSheet = (): void => setCardToRemove(undefined);
  const removal = useMutation({...removeCardMutation(), onSuccess: closeSheet});
  return (
    <Page title="Cards" footer={canPay && <SubmitButton label="Add a card" isPending={addition.isPending} onPress={addition.mutate} />}>
      <ScrollArea isRefreshable>
        <QueryView query={query} skeletonRowCount={2}>
          {(cards) => (cards.length === 0
            ? <EmptyState icon="credit-card-outline" title="No saved cards" text={emptyText} />
            : cards.map((card) => (
                <Card key={card.id} className="py-5 pr-5">
                  <ListRow
                    leading={<CardThumbnail card={card} />}
                    title={formatCard(card)}
                    subtitle={formatExpiry(card)}
                    trailing={<IconButton icon="trash-can-outline" label={`Remove ${formatCard(card)}`} tone="muted" onPress={() => setCardToRemove(card)} />}
                  />
                </Card>
              )))}
        </QueryView>
        <Card title="How paying works">
          <RowGroup>
            <ListRow icon="timer-sand" title="A request only holds the price" subtitle="You pay when the trainer confirms." />
            <ListRow icon="cash-refund" title="Refunds go back to the same card" subtitle="In full until 24 hours before, then half." />
            <ListRow icon="lock-outline" title="We never see your card number" subtitle="It goes straight to our card processor." />
          </RowGroup>
        </Card>
      </ScrollArea>
      {cardToRemove && (
        <ConfirmSheet
          title={`Remove ${formatCard(cardToRemove)}?`}
          text="Sessions that you’ve already requested with it stay as they are, and refunds still go back to it."
          confirmLabel="Remove card"
          isPending={removal.isPending}
          onConfirm={() => removal.mutate({path: {id: cardToRemove.id}})}
          onClose={closeSheet}
        />
      )}
    </Page>
  );
};
