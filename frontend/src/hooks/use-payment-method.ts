// How a booking will be paid: a saved card, the phone's wallet, or a card typed just now.
import type { Order } from '@carpool/domain/contracts/checkout-contract';
import type { CardDraft } from '@carpool/domain/contracts/payment-contract';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { showError } from '@/components/toast';
import { cardsQuery, saveCard } from '../api/payment-api';
import { describeCard } from '../i18n/card-text';
import { useI18n } from '../i18n/i18n';
import { cardTokens } from '../ports/card-token-port';

const NEW_CARD = 'new';
export const WALLET = 'wallet';

export interface PaymentMethod {
  cards: (CardDraft & { id: string })[];
  isLoading: boolean;
  /** A card's id, or `WALLET`. */
  chosenId: string;
  choose: (id: string) => void;
  addCard: (card: CardDraft, keep: boolean) => void;
  authorise: (totalCents: number) => Promise<Pick<Order, 'paymentToken' | 'paymentLabel'>>;
  /** Call it after a payment has worked, so that a declined card is never saved. */
  keepNewCard: () => void;
}

export function usePaymentMethod(onChange: () => void): PaymentMethod {
  const i18n = useI18n();
  const saved = useQuery(cardsQuery);
  const [typed, setTyped] = useState<{ card: CardDraft; keep: boolean }>();
  const [pickedId, setPickedId] = useState<string>();
  const choose = (id: string): void => {
    setPickedId(id);
    onChange();
  };
  const cards = [...(typed ? [{ ...typed.card, id: NEW_CARD }] : []), ...(saved.data?.cards ?? [])];
  const chosenId = pickedId ?? cards[0]?.id ?? WALLET;
  const card = cards.find(({ id }) => id === chosenId);
  return {
    cards,
    isLoading: saved.isLoading,
    chosenId,
    choose,
    addCard: (draft, keep) => {
      setTyped({ card: draft, keep });
      choose(NEW_CARD);
    },
    authorise: async (totalCents) => ({
      paymentToken: card?.token ?? (await cardTokens.tokeniseWallet(totalCents)),
      paymentLabel: card ? describeCard(card, i18n).name : i18n.t('booking.checkout.wallet'),
    }),
    keepNewCard: () => {
      if (chosenId === NEW_CARD && typed?.keep) saveCard(typed.card).catch(showError);
    },
  };
}
