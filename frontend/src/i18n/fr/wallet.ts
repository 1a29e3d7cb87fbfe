// French texts of cards, receipts, Rewards and Earnings.
import type { wallet as english } from '../en/wallet';

export const wallet: typeof english = {};
