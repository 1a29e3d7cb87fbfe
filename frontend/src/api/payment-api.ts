// Saved cards, payment history and receipts.
import {
  addCardContract,
  getReceiptContract,
  listCardsContract,
  listPaymentsContract,
  removeCardContract,
  type CardDraft,
  type Receipt,
} from '@carpool/domain/contracts/payment-contract';
import { call } from './client';
import { invalidate, pagesOf, queryOf, type ContractQuery } from './queries';

/** A token can be spent, so it stays off the device's storage. */
export const cardsQuery = { ...queryOf(listCardsContract, {}), meta: { transient: true } };
export const paymentsQuery = pagesOf(listPaymentsContract, {});
export const receiptQuery = (id: string): ContractQuery<Receipt> => queryOf(getReceiptContract, { id });

export async function saveCard(draft: CardDraft): Promise<void> {
  await call(addCardContract, draft);
  await invalidate(listCardsContract);
}

export async function removeCard(id: string): Promise<void> {
  await call(removeCardContract, { id });
  await invalidate(listCardsContract);
}
