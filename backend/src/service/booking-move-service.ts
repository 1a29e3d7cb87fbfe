// The moves of a booking from one status to the next, each with its seats, promo, ledger entries and payment steps.
import type { Ending } from '@carpool/domain/contracts/booking-contract';
import type { BookingLineCode } from '@carpool/domain/contracts/chat-contract';
import {
  findEarningsDue,
  findEndStatus,
  findRideEndState,
  returnsPromo,
  settle,
} from '@carpool/domain/rules/cancellation-rules';
import { findAutoCompleteTime } from '@carpool/domain/rules/driving-rules';
import { postCharge, postSettlement } from '@carpool/domain/rules/ledger-rules';
import { deleteClaims, updateBooking, type BookingRow } from '../dao/booking-dao';
import { deletePromoUse } from '../dao/promo-dao';
import { moveEarning, postForBooking } from './ledger-service';
import { noteEvent, oweStep, type TripChange } from './trip-change-service';

const LINE_CODES: Record<Ending, BookingLineCode> = {
  declined: 'declined',
  expired: 'expired',
  capture_failed: 'capture_failed',
  withdrawn: 'withdrawn',
  free_cancellation: 'cancelled_by_passenger',
  late_cancellation: 'cancelled_by_passenger',
  cancelled_by_driver: 'cancelled_by_driver',
  refunded_by_support: 'refunded',
};

/** Once the processor has captured a request's payment. */
export async function confirmBooking(change: TripChange, booking: BookingRow): Promise<void> {
  const { db, at } = change;
  await updateBooking(db, booking, {
    status: 'confirmed',
    earningCents: booking.subtotalCents,
    earningState: 'booked',
  });
  await postForBooking(db, booking, postCharge(booking), at);
  change.reseated.push(booking);
  noteEvent(change, booking, 'accepted', booking.driverId);
}

export async function oweRefund(change: TripChange, booking: BookingRow, cents: number): Promise<void> {
  await updateBooking(change.db, booking, { refundedCents: booking.refundedCents + cents });
  oweStep(change, booking, 'refund', cents);
}

export async function returnPromo({ db }: TripChange, { passengerId, promoCode }: BookingRow): Promise<void> {
  if (promoCode) await deletePromoUse(db, passengerId, { code: promoCode });
}

/** Returns the refund. */
async function settleConfirmed(change: TripChange, booking: BookingRow, ending: Ending): Promise<number> {
  const { db, at } = change;
  const settlement = settle(booking, ending, at);
  await postForBooking(db, booking, postSettlement(booking, booking.earningState!, settlement), at);
  // The trip's end brings this date forward. It stands if the driver moves the trip or withdraws it with its series.
  const earningDueAt = findEarningsDue(findAutoCompleteTime(change.trip));
  await updateBooking(db, booking, { earningCents: settlement.earningCents, earningDueAt });
  const state = findRideEndState({ ...settlement, wasStarted: change.trip.status === 'started' });
  if (booking.earningState === 'booked' || booking.earningCents === 0) await moveEarning(db, booking, state, at);
  await oweRefund(change, booking, settlement.refundCents);
  change.reseated.push(booking);
  return settlement.refundCents;
}

interface Cause {
  ending: Ending;
  actorId: string | null;
  reason?: string;
}

/** Ends a live booking without a ride. */
export async function endBooking(change: TripChange, booking: BookingRow, cause: Cause): Promise<void> {
  const { ending, actorId, reason } = cause;
  const amountCents = booking.status === 'confirmed' ? await settleConfirmed(change, booking, ending) : 0;
  // While a capture is under way its result decides between a release and a refund.
  if (!booking.acceptedAt) oweStep(change, booking, 'release', booking.totalCents);
  await updateBooking(change.db, booking, {
    status: findEndStatus(ending),
    endedAt: change.at,
    ending,
    endingReason: reason || null,
  });
  await deleteClaims(change.db, { ownerId: booking.id });
  if (returnsPromo(ending)) await returnPromo(change, booking);
  noteEvent(
    change,
    booking,
    LINE_CODES[ending],
    actorId,
    ending === 'refunded_by_support' ? { amountCents } : undefined,
  );
}
