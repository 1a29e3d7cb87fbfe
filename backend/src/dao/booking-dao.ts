// Bookings. Every change to one is made under `lockTripBookings`, or for earnings alone under the driver's lock.
import type { Ending } from '@carpool/domain/contracts/booking-contract';
import { LIVE_STATUSES, type BookingFacts } from '@carpool/domain/rules/booking-rules';
import type { Booking, Prisma } from '../generated/client';
import type { Db } from './database';
import { queryPage, toPage, toTimeCursor, type Page, type Paging } from './paging';
import { PERSON_COLUMNS } from './user-dao';
import { CAR_COLUMNS } from './vehicle-dao';

export type BookingRow = Booking & BookingFacts & { ending: Ending | null };
type BookingChange = Partial<BookingRow>;
export type BookingKey = Pick<BookingRow, 'id' | 'tripId' | 'passengerId' | 'driverId'>;

const KEY = { id: true, tripId: true, passengerId: true, driverId: true } as const;
const LIVE = { status: { in: LIVE_STATUSES } };
const DUE_BATCH = 50;
const MAX_ENDED_SHOWN = 50;

export const TRIP_SUMMARY = {
  id: true,
  status: true,
  originId: true,
  destId: true,
  departAt: true,
  arriveAt: true,
} as const;

const DETAILS = {
  trip: { select: { ...TRIP_SUMMARY, vehicle: { select: CAR_COLUMNS } } },
  driver: { select: PERSON_COLUMNS },
  passenger: { select: PERSON_COLUMNS },
  reviews: { select: { authorId: true } },
} as const;
export type DetailedBooking = BookingRow & Prisma.BookingGetPayload<{ include: typeof DETAILS }>;

/** Locks the trip, then the people and promos of one booking, or of all its live ones. */
export async function lockTripBookings(db: Db, tripId: string, bookingId: string | null): Promise<void> {
  await db.$executeRaw`SELECT lock_trip_bookings(${tripId}::uuid, ${bookingId}::uuid)`;
}

export async function lockTrip(db: Db, tripId: string): Promise<void> {
  await db.$executeRaw`SELECT FROM trips WHERE id = ${tripId}::uuid FOR NO KEY UPDATE`;
}

export async function lockPerson(db: Db, userId: string): Promise<void> {
  await db.$executeRaw`SELECT lock_person(${userId}::uuid)`;
}

export function findBookingKey(db: Db, id: string): Promise<BookingKey | null> {
  return db.booking.findUnique({ where: { id }, select: KEY });
}

export async function findBooking(db: Db, id: string): Promise<BookingRow | null> {
  return (await db.booking.findUnique({ where: { id } })) as BookingRow | null;
}

/** In driving order. */
export async function findLiveBookings(db: Db, tripId: string): Promise<BookingRow[]> {
  return (await db.booking.findMany({ where: { tripId, ...LIVE }, orderBy: { pickupAt: 'asc' } })) as BookingRow[];
}

/** A passenger's live bookings, with one driver or with any. */
export function findLiveKeys(db: Db, passengerId: string, driverId?: string): Promise<BookingKey[]> {
  return db.booking.findMany({ where: { passengerId, driverId, ...LIVE }, select: KEY });
}

export function findUnansweredKeys(db: Db, now: Date): Promise<BookingKey[]> {
  const where = { status: 'requested', answerBy: { lte: now }, acceptedAt: null };
  return db.booking.findMany({ where, orderBy: { answerBy: 'asc' }, take: DUE_BATCH, select: KEY });
}

/** Changes the row, and `booking` with it. */
export async function updateBooking(db: Db, booking: BookingRow, data: BookingChange): Promise<void> {
  await db.booking.updateMany({ where: { id: booking.id }, data });
  Object.assign(booking, data);
}

export async function deleteClaims(db: Db, of: { ownerId: string } | { tripId: string }): Promise<void> {
  await db.seatClaim.deleteMany({ where: of });
}

/** Whether the driver's detour budget still has room for a booking's stops. */
export async function fitsDetourBudget(db: Db, booking: BookingRow): Promise<boolean> {
  const [row] = await db.$queryRaw<{ outcome: string }[]>`
    SELECT check_leg(${booking.tripId}::uuid, NULL, ${booking.pickupPlaceId}, ${booking.pickupDetourMin}::int,
      ${booking.dropoffPlaceId}, ${booking.dropoffDetourMin}::int) AS outcome`;
  return row?.outcome !== 'detour';
}

/** Trips that count toward loyalty: completed, with nobody reported absent. Two bookings on one trip count once. */
export async function countCompletedTrips(db: Db, passengerId: string): Promise<number> {
  const [row] = await db.$queryRaw<{ trips: number }[]>`
    SELECT count(DISTINCT trip_id)::int AS trips FROM bookings
    WHERE passenger_id = ${passengerId}::uuid AND status = 'completed'
      AND driver_no_show IS DISTINCT FROM 'reported' AND passenger_no_show IS DISTINCT FROM 'reported'`;
  return row?.trips ?? 0;
}

async function findDetailed(
  db: Db,
  query: Omit<Prisma.BookingFindManyArgs, 'select' | 'include' | 'omit'>,
): Promise<DetailedBooking[]> {
  return (await db.booking.findMany({ ...query, include: DETAILS })) as DetailedBooking[];
}

export async function findDetailedBooking(db: Db, id: string): Promise<DetailedBooking | undefined> {
  return (await findDetailed(db, { where: { id } }))[0];
}

export async function findPassengerPage(
  db: Db,
  passengerId: string,
  upcoming: boolean,
  paging: Paging,
): Promise<Page<DetailedBooking>> {
  const where = { passengerId, status: upcoming ? LIVE.status : { notIn: LIVE_STATUSES } };
  const rows = await findDetailed(db, queryPage(where, 'pickupAt', upcoming ? 'asc' : 'desc', paging));
  return toPage(rows, paging.limit, (row) => toTimeCursor(row.pickupAt, row.id));
}

/** Requests, then those who ride, then the latest of those that ended without a ride. */
export async function findTripBookings(db: Db, tripId: string): Promise<DetailedBooking[]> {
  const standing = [...LIVE_STATUSES, 'completed'];
  const [current, ended] = await Promise.all([
    findDetailed(db, {
      where: { tripId, status: { in: standing } },
      orderBy: [{ pickupAt: 'asc' }, { createdAt: 'asc' }],
    }),
    findDetailed(db, {
      where: { tripId, status: { notIn: standing } },
      orderBy: { createdAt: 'desc' },
      take: MAX_ENDED_SHOWN,
    }),
  ]);
  const rank = (booking: BookingRow): number => Number(booking.status !== 'requested');
  return [...current.sort((a, b) => rank(a) - rank(b)), ...ended];
}
