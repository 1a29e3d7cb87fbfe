// Reports that one side never came, and the question put to passengers of a trip that was never started.
import { isDispute } from '@carpool/domain/rules/booking-rules';
import type { AppContext } from '../config/context';
import { updateBooking, type BookingRow } from '../dao/booking-dao';
import { insertReport } from '../dao/moderation-dao';
import { requireRole } from './booking-views';
import { moveEarning } from './ledger-service';
import { requireAction } from './request-service';
import { reviseCredits } from './reward-service';
import { changeBooking, noteEvent, type TripChange } from './trip-change-service';

/** Whether support can still keep an earning from its driver. */
export function isHoldable({ earningCents, earningState }: BookingRow): boolean {
  return earningCents > 0 && earningState !== 'due';
}

async function fileReport(change: TripChange, booking: BookingRow, reporterId: string, note: string): Promise<void> {
  const { db, at } = change;
  const disputes = isDispute(booking, requireRole(booking, reporterId));
  const byDriver = requireAction(disputes ? 'dispute' : 'report_no_show', booking, reporterId, at) === 'driver';
  const code = byDriver ? 'passenger_no_show' : 'driver_no_show';
  await updateBooking(db, booking, { [byDriver ? 'passengerNoShow' : 'driverNoShow']: 'reported', rideInDoubt: false });
  if (!byDriver && isHoldable(booking)) await moveEarning(db, booking, 'held', at);
  await reviseCredits(db, booking.passengerId, at);
  await insertReport(db, {
    kind: disputes ? 'no_show_dispute' : code,
    reporterId,
    subjectId: byDriver ? booking.passengerId : booking.driverId,
    bookingId: booking.id,
    note,
    createdAt: at,
  });
  noteEvent(change, booking, code, reporterId);
}

export async function reportNoShow(app: AppContext, reporterId: string, id: string, note: string): Promise<void> {
  await changeBooking(app, id, (change, booking) => fileReport(change, booking, reporterId, note));
}

export async function confirmRide(app: AppContext, passengerId: string, id: string, tookPlace: boolean): Promise<void> {
  await changeBooking(app, id, (change, booking) => {
    requireAction('confirm_ride', booking, passengerId, change.at);
    return tookPlace
      ? updateBooking(change.db, booking, { rideInDoubt: false })
      : fileReport(change, booking, passengerId, '');
  });
}
