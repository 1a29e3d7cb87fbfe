// Cancelling a booking or a trip, by choice or because an account is blocked, suspended or deleted.
import { refundChanged } from '@carpool/domain/refusals/payment-refusals';
import { earnsStrike, findEarningsDue, findEnding, findRefundCents } from '@carpool/domain/rules/cancellation-rules';
import { UNFINISHED_STATUSES } from '@carpool/domain/rules/driving-rules';
import type { AppContext } from '../config/context';
import { deleteClaims, findLiveKeys, lockPerson, type BookingRow } from '../dao/booking-dao';
import { inTransaction } from '../dao/database';
import { findUnfinishedTripIds, setTripStatus } from '../dao/driving-dao';
import { scheduleEarnings } from '../dao/earnings-dao';
import { updateUser } from '../dao/user-dao';
import { endBooking } from './booking-move-service';
import { requireRole } from './booking-views';
import { requireTripAction } from './driving-service';
import { runSteps } from './payment-step-service';
import { requireAction } from './request-service';
import { changeBooking, changeTrip, type TripChange } from './trip-change-service';

interface Canceller {
  actorId: string;
  reason?: string;
  /** Support caused it, so a passenger loses nothing. */
  excused?: boolean;
  /** The whole trip goes, which is a strike even if its passengers had only asked. */
  withTrip?: boolean;
}

/** However many passengers it drops, one cancellation is one strike. */
async function cancelAs(
  change: TripChange,
  bookings: BookingRow[],
  { actorId, reason, excused, withTrip = false }: Canceller,
): Promise<void> {
  let isStrike = false;
  for (const booking of bookings) {
    const ending = findEnding(booking, requireRole(booking, actorId), change.at, excused);
    isStrike ||= withTrip || earnsStrike(booking, ending);
    await endBooking(change, booking, { ending, actorId, reason });
  }
  if (isStrike) await updateUser(change.db, actorId, { strikes: { increment: 1 } });
}

export async function cancelBooking(
  app: AppContext,
  actorId: string,
  { id, reason, expectedRefundCents }: { id: string; reason?: string; expectedRefundCents?: number },
): Promise<void> {
  const steps = await changeBooking(app, id, (change, booking) => {
    const role = requireAction('cancel', booking, actorId, change.at);
    const refundCents = findRefundCents(booking, findEnding(booking, role, change.at), change.at);
    if (refundCents !== (expectedRefundCents ?? refundCents)) throw refundChanged(refundCents);
    return cancelAs(change, [booking], { actorId, reason });
  });
  await runSteps(app, steps);
}

async function callOffTrip(change: TripChange, live: BookingRow[], reason?: string): Promise<void> {
  const { db, trip, at } = change;
  await setTripStatus(db, trip, 'cancelled', at);
  await cancelAs(change, live, { actorId: trip.driverId, reason, withTrip: true });
  await deleteClaims(db, { tripId: trip.id });
  await scheduleEarnings(db, trip.id, findEarningsDue(at));
}

export async function cancelTrip(app: AppContext, driverId: string, tripId: string, reason?: string): Promise<void> {
  const steps = await changeTrip(app, tripId, (change, live) => {
    requireTripAction('cancel', change, live, driverId);
    return callOffTrip(change, live, reason);
  });
  await runSteps(app, steps);
}

/** Waits out any checkout that is finishing, so that the list has its booking. Later ones see the bar and stop. */
async function cancelRidesOf(
  app: AppContext,
  passengerId: string,
  driverId: string | undefined,
  by: Canceller,
): Promise<void> {
  const keys = await inTransaction(app, async ({ db }) => {
    await lockPerson(db, passengerId);
    return findLiveKeys(db, passengerId, driverId);
  });
  for (const tripId of new Set(keys.map((key) => key.tripId))) {
    const steps = await changeTrip(app, tripId, (change, live) => {
      const theirs = live.filter((booking) => booking.passengerId === passengerId);
      return cancelAs(change, theirs, by);
    });
    await runSteps(app, steps);
  }
}

/** Cancels the live bookings between two users, as by the first. Call it once the block is committed. */
export async function cancelBookingsBetween(app: AppContext, actorId: string, otherId: string): Promise<void> {
  await cancelRidesOf(app, actorId, otherId, { actorId });
  await cancelRidesOf(app, otherId, actorId, { actorId });
}

/** Cancels a user's live bookings and unfinished trips. Call it once the suspension or deletion is committed. */
export async function cancelAllOfUser(
  app: AppContext,
  userId: string,
  cause: 'deletion' | 'suspension',
): Promise<void> {
  await cancelRidesOf(app, userId, undefined, { actorId: userId, excused: cause === 'suspension' });
  for (const tripId of await findUnfinishedTripIds(app.db, userId)) {
    const steps = await changeTrip(app, tripId, async (change, live) => {
      if (UNFINISHED_STATUSES.includes(change.trip.status)) await callOffTrip(change, live);
    });
    await runSteps(app, steps);
  }
}
