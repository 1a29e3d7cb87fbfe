// Turns card and bank details into a processor's tokens on the phone, so that no number ever reaches the API.
// This version makes the local processor's tokens. A real processor's SDK takes its place behind the same interface.
import type { CardBrand, CardDraft } from '@carpool/domain/contracts/payment-contract';
import { LOCAL_TOKENS, toLocalAccountToken, toLocalCardToken } from '@carpool/domain/utils/local-tokens';
import type { BankEntry, CardEntry } from '../utils/payment-entry';

interface CardTokenPort {
  tokeniseCard: (card: CardEntry) => Promise<CardDraft>;
  /** A token from the phone's wallet, for this amount. */
  tokeniseWallet: (totalCents: number) => Promise<string>;
  tokeniseAccount: (account: BankEntry) => Promise<string>;
}

const BRANDS: Partial<Record<string, CardBrand>> = {
  visa: 'visa',
  mastercard: 'mastercard',
  'american-express': 'amex',
};

export const cardTokens: CardTokenPort = {
  tokeniseCard: async ({ number, network, expiryMonth, expiryYear }) => ({
    token: toLocalCardToken(number),
    brand: BRANDS[network] ?? 'other',
    last4: number.slice(-4),
    expiryMonth,
    expiryYear,
  }),
  tokeniseWallet: async () => LOCAL_TOKENS.ok,
  tokeniseAccount: async ({ account }) => toLocalAccountToken(account),
};
