// Starting and completing a trip, by its driver or by the clock.
import type { TripAction } from '@carpool/domain/contracts/booking-contract';
import { tripObstructed } from '@carpool/domain/refusals/booking-refusals';
import { notAllowed } from '@carpool/domain/refusals/common-refusals';
import { findEarningsDue, findRideEndState } from '@carpool/domain/rules/cancellation-rules';
import { UNFINISHED_STATUSES, findAutoCompleteTime, findTripObstacle } from '@carpool/domain/rules/driving-rules';
import type { AppContext } from '../config/context';
import { deleteClaims, updateBooking, type BookingRow } from '../dao/booking-dao';
import { completeUnbookedTrips, findOverdueTripIds, setTripStatus } from '../dao/driving-dao';
import { scheduleEarnings } from '../dao/earnings-dao';
import { runEachDue } from '../utils/due-work';
import { endBooking } from './booking-move-service';
import { moveEarning } from './ledger-service';
import { runSteps } from './payment-step-service';
import { reviseCredits } from './reward-service';
import { changeTrip, noteEvent, type TripChange } from './trip-change-service';

const listConfirmed = (live: BookingRow[]): BookingRow[] => live.filter((booking) => booking.status === 'confirmed');

export function requireTripAction(
  action: TripAction,
  { trip, at }: TripChange,
  live: BookingRow[],
  userId: string,
): void {
  if (trip.driverId !== userId) throw notAllowed();
  const pickupTimes = listConfirmed(live).map((booking) => booking.pickupAt);
  const obstacle = findTripObstacle(action, { ...trip, pickupTimes }, at);
  if (obstacle) throw tripObstructed(obstacle);
}

export async function startTrip(app: AppContext, driverId: string, tripId: string): Promise<void> {
  await changeTrip(app, tripId, async (change, live) => {
    requireTripAction('start', change, live, driverId);
    await setTripStatus(change.db, change.trip, 'started', change.at);
    for (const booking of listConfirmed(live)) noteEvent(change, booking, 'started', driverId);
  });
}

async function completeBooking(change: TripChange, booking: BookingRow, wasStarted: boolean): Promise<void> {
  const { db, at } = change;
  const rideInDoubt = !wasStarted && !booking.driverNoShow && !booking.passengerNoShow;
  await updateBooking(db, booking, { status: 'completed', completedAt: at, rideInDoubt });
  if (booking.earningState === 'booked')
    await moveEarning(db, booking, findRideEndState({ ...booking, wasStarted }), at);
  await reviseCredits(db, booking.passengerId, at);
}

async function finishTrip(change: TripChange, live: BookingRow[], actorId: string | null): Promise<void> {
  const { db, trip, at } = change;
  const wasStarted = trip.status === 'started';
  await setTripStatus(db, trip, 'completed', at);
  for (const booking of live) {
    if (booking.status === 'requested') {
      await endBooking(change, booking, { ending: 'expired', actorId: null });
    } else {
      await completeBooking(change, booking, wasStarted);
      noteEvent(change, booking, 'completed', actorId);
    }
  }
  await deleteClaims(db, { tripId: trip.id });
  await scheduleEarnings(db, trip.id, findEarningsDue(at));
}

export async function completeTrip(app: AppContext, driverId: string, tripId: string): Promise<void> {
  const steps = await changeTrip(app, tripId, (change, live) => {
    requireTripAction('complete', change, live, driverId);
    return finishTrip(change, live, driverId);
  });
  await runSteps(app, steps);
}

export async function completeOverdueTrips(app: AppContext): Promise<number> {
  const now = app.clock.now();
  const unbookedCount = await completeUnbookedTrips(app.db, now);
  const bookedCount = await runEachDue(app, await findOverdueTripIds(app.db, now), async (tripId) => {
    const steps = await changeTrip(app, tripId, async (change, live) => {
      change.at = findAutoCompleteTime(change.trip);
      if (UNFINISHED_STATUSES.includes(change.trip.status) && change.at <= now) await finishTrip(change, live, null);
    });
    await runSteps(app, steps);
  });
  return unbookedCount + bookedCount;
}
