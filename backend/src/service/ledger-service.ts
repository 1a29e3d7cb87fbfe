// Posts entries to the ledger. The caller holds the driver's lock.
import type { EarningState } from '@carpool/domain/contracts/booking-contract';
import { postEarningMove, type Entry, type Totals } from '@carpool/domain/rules/ledger-rules';
import { updateBooking, type BookingRow } from '../dao/booking-dao';
import type { Db } from '../dao/database';
import { insertPostings, type MonthTotal, type Posting } from '../dao/ledger-dao';
import { requirePlace } from '../geo/place-catalogue';
import { toLocalDate } from '../utils/zoned-time';

export const toMonth = (isoDate: string): string => isoDate.slice(0, 7);

/** All of a booking's entries fall in the month of its ride, so that a refund undoes an earning where it was shown. */
export function toBookingPostings(booking: BookingRow, entries: Entry[], postedAt: Date): Posting[] {
  const { id: bookingId, passengerId, driverId } = booking;
  const month = toMonth(toLocalDate(booking.departAt, requirePlace(booking.pickupPlaceId).timeZone));
  return entries.map((entry) => ({ ...entry, bookingId, passengerId, driverId, month, postedAt }));
}

export function postForBooking(db: Db, booking: BookingRow, entries: Entry[], at: Date): Promise<void> {
  return insertPostings(db, toBookingPostings(booking, entries, at));
}

export function postForPayout(db: Db, payoutId: string, driverId: string, entries: Entry[], at: Date): Promise<void> {
  const context = { payoutId, driverId, month: toMonth(at.toISOString()), postedAt: at };
  return insertPostings(
    db,
    entries.map((entry) => ({ ...entry, ...context })),
  );
}

/** For a booking whose payment was captured. */
export async function moveEarning(db: Db, booking: BookingRow, to: EarningState, at: Date): Promise<void> {
  await postForBooking(db, booking, postEarningMove(booking.earningState!, to, booking.earningCents), at);
  await updateBooking(db, booking, { earningState: to });
}

export function sumTotals(rows: MonthTotal[]): Totals {
  const totals: Totals = {};
  for (const { account, cents } of rows) totals[account] = (totals[account] ?? 0) + cents;
  return totals;
}
