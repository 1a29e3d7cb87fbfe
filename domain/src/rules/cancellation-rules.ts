// Who gets what when a booking ends without a ride, and when a driver's earnings fall due.
import type { BookingStatus, Ending } from '../contracts/booking-contract';
import type { Role } from '../contracts/user-contract';
import { DAY_MS, MINUTE_MS, addMs } from '../utils/duration';
import type { BookingFacts } from './booking-rules';
import { takePercent } from './price-rules';

const FREE_CANCELLATION_MS = DAY_MS;
const EARNINGS_WAIT_MS = DAY_MS;
const TOLERATED_MOVE_MS = 15 * MINUTE_MS;

/** Cancelling is free before this instant, and late from it on. */
export function findFreeCancellationEnd(departAt: Date): Date {
  return addMs(departAt, -FREE_CANCELLATION_MS);
}

export function findEarningsDue(tripEndedAt: Date): Date {
  return addMs(tripEndedAt, EARNINGS_WAIT_MS);
}

/** On a trip that was never started, two friends could collect a promo without driving, so that earning is held. */
export function findRideEndState(ride: {
  wasStarted: boolean;
  discountCents: number;
  earningCents: number;
}): 'held' | 'upcoming' {
  return !ride.wasStarted && ride.discountCents > 0 && ride.earningCents > 0 ? 'held' : 'upcoming';
}

export function hasPickupMoved(booking: BookingFacts): boolean {
  return Math.abs(booking.pickupAt.getTime() - booking.promisedPickupAt.getTime()) > TOLERATED_MOVE_MS;
}

/** How a live booking ends when one side cancels it. `excused` is for a cancellation that support caused. */
export function findEnding(booking: BookingFacts, by: Role, now: Date, excused = false): Ending {
  if (by === 'driver') return 'cancelled_by_driver';
  if (booking.status === 'requested') return 'withdrawn';
  const movedInTime = hasPickupMoved(booking) && now <= booking.pickupAt;
  return excused || movedInTime || now < findFreeCancellationEnd(booking.departAt)
    ? 'free_cancellation'
    : 'late_cancellation';
}

export function findEndStatus(ending: Ending): BookingStatus {
  if (ending === 'refunded_by_support') return 'refunded';
  return ending === 'declined' || ending === 'expired' || ending === 'capture_failed' ? 'declined' : 'cancelled';
}

/** Only a late cancellation spends its promo. */
export function returnsPromo(ending: Ending): boolean {
  return ending !== 'late_cancellation';
}

export function earnsStrike(booking: { status: BookingStatus }, ending: Ending): boolean {
  return ending === 'cancelled_by_driver' && booking.status === 'confirmed';
}

/** The refund to make now, and what remains of the driver's earning, the fee and the platform's discount. */
export interface Settlement {
  refundCents: number;
  earningCents: number;
  feeCents: number;
  discountCents: number;
}

function shareOut(booking: BookingFacts, ending: Ending, now: Date): Settlement {
  const { subtotalCents, feeCents, discountCents, totalCents } = booking;
  if (ending !== 'late_cancellation')
    return { refundCents: totalCents, earningCents: 0, feeCents: 0, discountCents: 0 };
  // Past the pickup, only a block or a deleted account ends a booking, and neither is a way to ride at half price.
  if (now > booking.pickupAt) return { refundCents: 0, earningCents: subtotalCents, feeCents, discountCents };
  const refundCents = Math.min(takePercent(subtotalCents, 50), totalCents - feeCents);
  return { refundCents, earningCents: totalCents - refundCents - feeCents, feeCents, discountCents: 0 };
}

/** Settles a confirmed booking, allowing for what support has already refunded or withheld. */
export function settle(booking: BookingFacts, ending: Ending, now: Date): Settlement {
  const shares = shareOut(booking, ending, now);
  return {
    ...shares,
    refundCents: Math.min(shares.refundCents, booking.totalCents - booking.refundedCents),
    earningCents: Math.min(shares.earningCents, booking.earningCents),
  };
}

/** What goes back to the card. A request was never charged, so its authorisation is released and this is 0. */
export function findRefundCents(booking: BookingFacts, ending: Ending, now: Date): number {
  return booking.status === 'confirmed' ? settle(booking, ending, now).refundCents : 0;
}

/** The most that support can still refund. */
export function findRefundableCents(
  booking: Pick<BookingFacts, 'earningState' | 'totalCents' | 'refundedCents'>,
): number {
  return booking.earningState ? booking.totalCents - booking.refundedCents : 0;
}
