// Earnings that fall due, earnings by trip, and payouts.
import type { DeclineReason } from '@carpool/domain/contracts/payment-contract';
import type { Payout } from '../generated/client';
import type { BookingRow } from './booking-dao';
import type { Db } from './database';
import { queryPage, toPage, toTimeCursor, type Page, type Paging } from './paging';

type PayoutRow = Payout & { status: 'pending' | 'paid' | 'failed'; failure: DeclineReason | null };

const DRIVER_BATCH = 50;
const BOOKING_BATCH = 1000;
const LAST_UUID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

const dueBy = (now: Date): { earningState: string; earningDueAt: { lte: Date } } => ({
  earningState: 'upcoming',
  earningDueAt: { lte: now },
});

/** Starts the wait of every earning on a trip that has ended, those of late cancellations too. */
export async function scheduleEarnings(db: Db, tripId: string, earningDueAt: Date): Promise<void> {
  await db.booking.updateMany({ where: { tripId, earningCents: { gt: 0 } }, data: { earningDueAt } });
}

export async function findDriversWithDueEarnings(db: Db, now: Date): Promise<string[]> {
  const rows = await db.booking.findMany({ where: dueBy(now), take: DRIVER_BATCH, select: { driverId: true } });
  return [...new Set(rows.map((row) => row.driverId))];
}

/** Marks a batch of a driver's earnings as due, and returns their bookings. */
export async function markEarningsDue(db: Db, driverId: string, now: Date): Promise<BookingRow[]> {
  const where = { driverId, ...dueBy(now) };
  return (await db.booking.updateManyAndReturn({
    where,
    data: { earningState: 'due' },
    limit: BOOKING_BATCH,
  })) as BookingRow[];
}

interface TripEarningRow {
  tripId: string;
  originId: string;
  destId: string;
  departAt: Date;
  bookingCount: number;
  earningCents: number;
  heldCents: number;
  dueAt: Date | null;
}

export async function findTripEarningPage(db: Db, driverId: string, paging: Paging): Promise<Page<TripEarningRow>> {
  const { at = 'infinity', id = LAST_UUID } = paging.cursor ?? {};
  const rows = await db.$queryRaw<TripEarningRow[]>`
    SELECT earned.*, t.origin_id AS "originId", t.dest_id AS "destId" FROM (
      SELECT trip_id AS "tripId", depart_at AS "departAt", count(*)::int AS "bookingCount",
        sum(earning_cents)::int AS "earningCents",
        coalesce(sum(earning_cents) FILTER (WHERE earning_state = 'held'), 0)::int AS "heldCents",
        min(earning_due_at) FILTER (WHERE earning_state = 'upcoming') AS "dueAt"
      FROM bookings
      WHERE driver_id = ${driverId}::uuid AND earning_cents > 0 AND earning_state <> 'booked'
        AND (depart_at, trip_id) < (${at}::timestamptz, ${id}::uuid)
      GROUP BY depart_at, trip_id ORDER BY depart_at DESC, trip_id DESC LIMIT ${paging.limit + 1}
    ) AS earned JOIN trips t ON t.id = earned."tripId" ORDER BY earned."departAt" DESC, t.id DESC`;
  return toPage(rows, paging.limit, (row) => toTimeCursor(row.departAt, row.tripId));
}

export async function insertPayout(db: Db, data: Omit<PayoutRow, 'failure'>): Promise<void> {
  await db.payout.createMany({ data });
}

export async function updatePayout(db: Db, id: string, data: Pick<PayoutRow, 'status' | 'failure'>): Promise<void> {
  await db.payout.updateMany({ where: { id }, data });
}

export async function findPayoutPage(db: Db, driverId: string, paging: Paging): Promise<Page<PayoutRow>> {
  const rows = (await db.payout.findMany(queryPage({ driverId }, 'createdAt', 'desc', paging))) as PayoutRow[];
  return toPage(rows, paging.limit, (row) => toTimeCursor(row.createdAt, row.id));
}
