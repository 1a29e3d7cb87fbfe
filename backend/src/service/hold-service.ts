// The ten minutes for which a checkout keeps its seats.
import { randomUUID } from 'node:crypto';
import type { Hold, SeatChoice } from '@carpool/domain/contracts/checkout-contract';
import * as refusals from '@carpool/domain/refusals/booking-refusals';
import { notFound, stillRunning } from '@carpool/domain/refusals/common-refusals';
import type { Refusal } from '@carpool/domain/refusals/refusal';
import { detourExceeded, tripClosed } from '@carpool/domain/refusals/trip-refusals';
import { HOLD_MS, MAX_HOLDS, MAX_HOLDS_PER_TRIP_AND_DAY } from '@carpool/domain/rules/booking-rules';
import { DAY_MS, SECOND_MS, addMs } from '@carpool/domain/utils/duration';
import type { AppContext } from '../config/context';
import { lockTrip } from '../dao/booking-dao';
import {
  deleteExpiredHolds,
  deleteIdleHold,
  findHeldTripId,
  insertHold,
  type CheckoutFault,
} from '../dao/checkout-dao';
import { inTransaction } from '../dao/database';
import type { RateRule } from '../utils/rate-limits';
import { resolveSeats } from './quote-service';

const RENEWALS: RateRule = { name: 'holds-per-trip', count: MAX_HOLDS_PER_TRIP_AND_DAY, perSec: DAY_MS / SECOND_MS };

export const CHECKOUT_REFUSALS: Record<CheckoutFault, () => Refusal> = {
  closed: tripClosed,
  changed: refusals.tripChanged,
  detour: detourExceeded,
  barred: refusals.bookingBarred,
  seat_taken: refusals.seatUnavailable,
  too_many_holds: refusals.tooManyHolds,
  too_many_requests: refusals.tooManyRequests,
  hold_gone: refusals.holdExpired,
  paying: stillRunning,
  promo_taken: stillRunning,
};

/** A sandbox under a load test lifts each person's caps along with the rate limits. */
export function capOf(app: AppContext, cap: number): number | null {
  return app.settings.RATE_LIMITS ? cap : null;
}

export async function holdSeats(app: AppContext, passengerId: string, choice: SeatChoice): Promise<Hold> {
  const leg = await resolveSeats(app, choice);
  if (leg.driverId === passengerId) throw refusals.ownTrip();
  await app.limits.consume(RENEWALS, `${passengerId}:${leg.tripId}`);
  const now = app.clock.now();
  const hold = { id: randomUUID(), passengerId, leg, seatNumbers: choice.seatNumbers, expiresAt: addMs(now, HOLD_MS) };
  const outcome = await insertHold(app.pool, hold, now, capOf(app, MAX_HOLDS));
  if (outcome !== 'ok') throw CHECKOUT_REFUSALS[outcome]();
  return { id: hold.id, expiresAt: hold.expiresAt.toISOString() };
}

export async function releaseHold(app: AppContext, passengerId: string, id: string): Promise<void> {
  const tripId = await findHeldTripId(app.db, id, passengerId);
  if (!tripId) throw notFound();
  await inTransaction(app, async ({ db }) => {
    await lockTrip(db, tripId);
    await deleteIdleHold(db, id);
  });
}

export function expireHolds(app: AppContext): Promise<number> {
  return deleteExpiredHolds(app.db, app.clock.now());
}
