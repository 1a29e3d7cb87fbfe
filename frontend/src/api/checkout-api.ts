// From a choice of seats to a paid request: the quote, the hold and the order.
import {
  createBookingContract,
  getQuoteContract,
  holdSeatsContract,
  releaseHoldContract,
  type Hold,
  type Order,
  type PromoChoice,
  type Quote,
  type SeatChoice,
} from '@carpool/domain/contracts/checkout-contract';
import { getTermsContract } from '@carpool/domain/contracts/service-contract';
import { hasCode } from '../utils/api-error';
import { call } from './client';
import { invalidate, queryOf, setCached, TRANSIENT, type ContractQuery } from './queries';

export function quoteQuery(seats: SeatChoice, promoCode?: PromoChoice): ContractQuery<Quote> {
  return { ...queryOf(getQuoteContract, { ...seats, promoCode }), ...TRANSIENT };
}

/** Rejects with the reason when the promo doesn't apply. */
export async function tryPromo(seats: SeatChoice, promoCode: PromoChoice): Promise<void> {
  const input = { ...seats, promoCode };
  setCached(getQuoteContract, input, await call(getQuoteContract, input));
}

export function holdSeats(seats: SeatChoice): Promise<Hold> {
  // The countdown runs on the server's clock, which comes with the terms.
  void invalidate(getTermsContract);
  return call(holdSeatsContract, seats);
}

export async function releaseHold(id: string): Promise<void> {
  await call(releaseHoldContract, { id });
}

/** Resolves to the booking's id. A hold becomes at most one booking, so sending an order again can't charge twice. */
export async function placeOrder(order: Order): Promise<string> {
  try {
    return (await call(createBookingContract, order)).id;
  } catch (error) {
    if (hasCode(error, 'already_booked')) return order.holdId;
    throw error;
  }
}
