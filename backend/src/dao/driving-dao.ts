// Trips as their driver runs them: their status, and the driver's own lists.
import type { DrivenList } from '@carpool/domain/contracts/booking-contract';
import type { TripStatus } from '@carpool/domain/contracts/trip-contract';
import { AUTO_COMPLETE_MS, UNFINISHED_STATUSES } from '@carpool/domain/rules/driving-rules';
import { addMs } from '@carpool/domain/utils/duration';
import type { Prisma } from '../generated/client';
import { TRIP_SUMMARY } from './booking-dao';
import type { Db } from './database';
import { queryPage, toPage, toTimeCursor, type Page } from './paging';

const UNFINISHED = { status: { in: UNFINISHED_STATUSES } };
const DUE_BATCH = 50;
const EMPTY_BATCH = 1000;

const STATE = { ...TRIP_SUMMARY, driverId: true, seatsTotal: true } as const;
export type TripState = Prisma.TripGetPayload<{ select: typeof STATE }> & { status: TripStatus };

const DRIVEN = {
  ...STATE,
  seriesId: true,
  seatPriceCents: true,
  bookings: { select: { status: true, seatNumbers: true, pickupAt: true, earningCents: true } },
} as const;
export type DrivenTripRow = TripState & Prisma.TripGetPayload<{ select: typeof DRIVEN }>;

export async function findTripState(db: Db, id: string): Promise<TripState | null> {
  return (await db.trip.findUnique({ where: { id }, select: STATE })) as TripState | null;
}

/** Changes the row, and `trip` with it. */
export async function setTripStatus(db: Db, trip: TripState, status: TripStatus, at: Date): Promise<void> {
  const stamps: Partial<Record<TripStatus, Prisma.TripUpdateManyMutationInput>> = {
    started: { startedAt: at },
    completed: { completedAt: at },
    cancelled: { cancelledAt: at },
  };
  await db.trip.updateMany({ where: { id: trip.id }, data: { status, ...stamps[status] } });
  trip.status = status;
}

export async function findUnfinishedTripIds(db: Db, driverId: string): Promise<string[]> {
  return (await db.trip.findMany({ where: { driverId, ...UNFINISHED }, select: { id: true } })).map(({ id }) => id);
}

export async function findOverdueTripIds(db: Db, now: Date): Promise<string[]> {
  const where = { ...UNFINISHED, arriveAt: { lte: addMs(now, -AUTO_COMPLETE_MS) }, bookings: { some: {} } };
  const trips = await db.trip.findMany({ where, orderBy: { arriveAt: 'asc' }, take: DUE_BATCH, select: { id: true } });
  return trips.map(({ id }) => id);
}

/** Overdue trips that nobody ever booked have nothing to settle, so they are completed in bulk. */
export function completeUnbookedTrips(db: Db, now: Date): Promise<number> {
  return db.$executeRaw`
    UPDATE trips SET status = 'completed', completed_at = arrive_at + ${AUTO_COMPLETE_MS}::int * interval '1 millisecond'
    WHERE id IN (
      SELECT id FROM trips t
      WHERE status IN ('open', 'full', 'started') AND arrive_at <= ${addMs(now, -AUTO_COMPLETE_MS)}
        AND NOT EXISTS (SELECT FROM bookings WHERE trip_id = t.id)
      LIMIT ${EMPTY_BATCH} FOR NO KEY UPDATE SKIP LOCKED
    )`;
}

export async function findDrivenTrip(db: Db, driverId: string, id: string): Promise<DrivenTripRow | null> {
  return (await db.trip.findFirst({ where: { id, driverId }, select: DRIVEN })) as DrivenTripRow | null;
}

const DRIVEN_LISTS: Record<DrivenList['when'], Prisma.TripWhereInput> = {
  upcoming: UNFINISHED,
  waiting: { ...UNFINISHED, bookings: { some: { status: 'requested' } } },
  past: { status: { in: ['completed', 'cancelled'] } },
};

export async function findDrivenPage(
  db: Db,
  driverId: string,
  { when, ...paging }: DrivenList,
): Promise<Page<DrivenTripRow>> {
  const query = queryPage({ driverId, ...DRIVEN_LISTS[when] }, 'departAt', when === 'past' ? 'desc' : 'asc', paging);
  const rows = (await db.trip.findMany({ ...query, select: DRIVEN })) as DrivenTripRow[];
  return toPage(rows, paging.limit, (row) => toTimeCursor(row.departAt, row.id));
}
