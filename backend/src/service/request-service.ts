// A driver's answer to a request, or the lack of one.
import type { BookingAction, BookingDetail } from '@carpool/domain/contracts/booking-contract';
import type { Role } from '@carpool/domain/contracts/user-contract';
import { bookingObstructed } from '@carpool/domain/refusals/booking-refusals';
import { captureFailed, capturePending } from '@carpool/domain/refusals/payment-refusals';
import { detourExceeded } from '@carpool/domain/refusals/trip-refusals';
import { findObstacle } from '@carpool/domain/rules/booking-rules';
import type { Language } from '@carpool/domain/utils/text';
import type { AppContext } from '../config/context';
import { findUnansweredKeys, fitsDetourBudget, updateBooking, type BookingRow } from '../dao/booking-dao';
import { runEachDue } from '../utils/due-work';
import { endBooking } from './booking-move-service';
import { requireRole } from './booking-views';
import { getBooking } from './my-trips-service';
import { runSteps } from './payment-step-service';
import { changeBooking, oweStep } from './trip-change-service';

/** Returns the user's side of the booking, if that side may take the action now. */
export function requireAction(action: BookingAction, booking: BookingRow, userId: string, now: Date): Role {
  const role = requireRole(booking, userId);
  const obstacle = findObstacle(action, booking, role, now);
  if (obstacle) throw bookingObstructed(obstacle);
  return role;
}

export async function acceptBooking(
  app: AppContext,
  driverId: string,
  id: string,
  language: Language,
): Promise<BookingDetail> {
  const steps = await changeBooking(app, id, async (change, booking) => {
    requireAction('accept', booking, driverId, change.at);
    if (!(await fitsDetourBudget(change.db, booking))) throw detourExceeded();
    await updateBooking(change.db, booking, { acceptedAt: change.at });
    oweStep(change, booking, 'capture', booking.totalCents);
  });
  await runSteps(app, steps);
  const booking = await getBooking(app, driverId, id, language);
  if (booking.status === 'requested') throw capturePending();
  if (booking.ending === 'capture_failed') throw captureFailed();
  // Ended during the capture and never charged: as if the ending had come first.
  if (booking.ending && booking.refundedCents === 0) throw bookingObstructed(booking.status);
  return booking;
}

export async function declineBooking(app: AppContext, driverId: string, id: string, reason?: string): Promise<void> {
  const steps = await changeBooking(app, id, (change, booking) => {
    requireAction('decline', booking, driverId, change.at);
    return endBooking(change, booking, { ending: 'declined', actorId: driverId, reason });
  });
  await runSteps(app, steps);
}

/** A request that was accepted in time waits for its capture instead. */
export async function expireRequests(app: AppContext): Promise<number> {
  return runEachDue(app, await findUnansweredKeys(app.db, app.clock.now()), async ({ id }) => {
    const steps = await changeBooking(app, id, async (change, booking) => {
      if (booking.status !== 'requested' || booking.acceptedAt) return;
      change.at = booking.answerBy;
      await endBooking(change, booking, { ending: 'expired', actorId: null });
    });
    await runSteps(app, steps);
  });
}
