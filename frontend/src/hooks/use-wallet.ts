// Saved cards, payment history, receipts and rewards.
import type { Card, Payment, Receipt } from '@carpool/domain/contracts/payment-contract';
import type { Rewards } from '@carpool/domain/contracts/promo-contract';
import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { showToast } from '@/components/toast';
import { cardsQuery, paymentsQuery, receiptQuery, removeCard, saveCard } from '../api/payment-api';
import { rewardsQuery } from '../api/promo-api';
import { describeCard } from '../i18n/card-text';
import { useI18n } from '../i18n/i18n';
import { useConfirmedAction } from './use-action';

interface SavedCards {
  query: UseQueryResult<{ cards: Card[] }>;
  save: typeof saveCard;
  askToRemove: (card: Card) => void;
}

export function useSavedCards(): SavedCards {
  const i18n = useI18n();
  const { t } = i18n;
  const remove = useConfirmedAction(
    ({ id }: Card) => removeCard(id).then(() => showToast(t('wallet.cards.removed'))),
    (card) => ({
      title: t('wallet.cards.removeTitle', { card: describeCard(card, i18n).name }),
      message: t('wallet.cards.removeMessage'),
      confirmLabel: t('common.remove'),
      destructive: true,
    }),
  );
  return {
    query: useQuery(cardsQuery),
    save: (draft) => saveCard(draft).then(() => showToast(t('wallet.cards.added'))),
    askToRemove: remove.start,
  };
}

export function usePayments(): UseInfiniteQueryResult<InfiniteData<{ payments: Payment[] }>> {
  return useInfiniteQuery(paymentsQuery);
}

export function useReceipt(bookingId: string): UseQueryResult<Receipt> {
  return useQuery(receiptQuery(bookingId));
}

export function useRewards(): UseQueryResult<Rewards> {
  return useQuery(rewardsQuery);
}
