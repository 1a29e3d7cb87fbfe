// English texts of cards, receipts, Rewards and Earnings.

export const wallet = {};
