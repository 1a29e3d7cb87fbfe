// The double-entry ledger: its accounts, and the entries that each movement of money posts.
import type { EarningState } from '../contracts/booking-contract';
import type { Settlement } from './cancellation-rules';
import type { Price } from './price-rules';

/**
 * `processor` is the cards' money, charges less refunds. `passenger` is what a passenger is owed, and is zero unless
 * a refund is on its way. `fees` is income; `promotions` and `support` are what discounts and agents' refunds cost.
 * A driver's money moves through the earning states, then `sending` and `paid`.
 */
export type Account = 'processor' | 'passenger' | 'fees' | 'promotions' | 'support' | EarningState | 'sending' | 'paid';

type EntryKind = 'charge' | 'discount' | 'fee' | 'earning' | 'goodwill' | 'refund' | 'payout';

export interface Entry {
  kind: EntryKind;
  debit: Account;
  credit: Account;
  cents: number;
}

/** A negative amount runs the other way, and nothing is posted for no movement. */
function post(kind: EntryKind, debit: Account, credit: Account, cents: number): Entry[] {
  if (cents === 0 || debit === credit) return [];
  return [cents > 0 ? { kind, debit, credit, cents } : { kind, debit: credit, credit: debit, cents: -cents }];
}

/** The platform pays the discount, so the driver's earning is the whole subtotal. */
export function postCharge(price: Price): Entry[] {
  return [
    ...post('charge', 'processor', 'passenger', price.totalCents),
    ...post('discount', 'promotions', 'passenger', price.discountCents),
    ...post('fee', 'passenger', 'fees', price.feeCents),
    ...post('earning', 'passenger', 'booked', price.subtotalCents),
  ];
}

/** A capture that lands after its booking has ended: all of it is owed back. */
export function postStrayCharge(cents: number): Entry[] {
  return post('charge', 'processor', 'passenger', cents);
}

/** Takes back what the settlement doesn't keep, which leaves the passenger owed exactly the refund. */
export function postSettlement(
  booking: Price & { earningCents: number },
  earningState: EarningState,
  settlement: Settlement,
): Entry[] {
  const earningCents = booking.earningCents - settlement.earningCents;
  const feeCents = booking.feeCents - settlement.feeCents;
  const discountCents = booking.discountCents - settlement.discountCents;
  return [
    ...post('earning', earningState, 'passenger', earningCents),
    ...post('fee', 'fees', 'passenger', feeCents),
    ...post('discount', 'passenger', 'promotions', discountCents),
    // Not zero only if support had already refunded the passenger or withheld the earning.
    ...postGoodwill(settlement.refundCents - (earningCents + feeCents - discountCents)),
  ];
}

export function postGoodwill(cents: number): Entry[] {
  return post('goodwill', 'support', 'passenger', cents);
}

/** Posted once the processor has made the refund. */
export function postRefund(cents: number): Entry[] {
  return post('refund', 'passenger', 'processor', cents);
}

export function postEarningMove(from: EarningState, to: EarningState | 'support', cents: number): Entry[] {
  return post('earning', from, to, cents);
}

export function postPayout(stage: 'pending' | 'paid' | 'failed', cents: number): Entry[] {
  if (stage === 'pending') return post('payout', 'due', 'sending', cents);
  return post('payout', 'sending', stage === 'paid' ? 'paid' : 'due', cents);
}

/** Each account's credits less its debits. */
export type Totals = Partial<Record<Account, number>>;

interface DriverBalance {
  balanceCents: number;
  upcomingCents: number;
  heldCents: number;
  dueCents: number;
  paidCents: number;
  bookedCents: number;
}

export function toDriverBalance(totals: Totals): DriverBalance {
  const { booked = 0, upcoming = 0, held = 0, due = 0, sending = 0, paid = 0 } = totals;
  return {
    balanceCents: upcoming + held + due + sending,
    upcomingCents: upcoming,
    heldCents: held,
    dueCents: due + sending,
    paidCents: paid,
    bookedCents: booked,
  };
}
