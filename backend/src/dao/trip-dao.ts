// Trips as their drivers publish and change them.
import { LIVE_STATUSES } from '@carpool/domain/rules/booking-rules';
import { UNFINISHED_STATUSES } from '@carpool/domain/rules/driving-rules';
import { Prisma, type Booking as TripBooking, type Trip as TripColumns } from '../generated/client';
import type { Route } from '../geo/geo-types';
import type { StopDelay } from '../matching/indexed-trip';
import { lockKey, type Db } from './database';
import { writePlan } from './route-dao';
import { PERSON_COLUMNS } from './user-dao';

const LIVE_OR_COMPLETED = { status: { in: [...LIVE_STATUSES, 'completed'] } };
const WITH_DETAILS = {
  driver: { select: PERSON_COLUMNS },
  vehicle: true,
  route: true,
  bookings: { where: LIVE_OR_COMPLETED, select: { passengerId: true, status: true } },
} satisfies Prisma.TripInclude;

/** Its `bookings` are the requested, confirmed and completed ones. */
export type TripRow = Prisma.TripGetPayload<{ include: typeof WITH_DETAILS }>;
export type RoutedTrip = Prisma.TripGetPayload<{ include: { route: true } }>;
export type { TripBooking };

/** What a single trip and a series have in common. */
export type Terms = Pick<
  TripColumns,
  'driverId' | 'vehicleId' | 'routeId' | 'seatsTotal' | 'seatPriceCents' | 'tollCents' | 'prefs' | 'maxDetourMin'
>;
export type Timetable = Pick<TripColumns, 'originId' | 'destId' | 'departAt' | 'arriveAt'>;
export type NewTrip = Terms & Timetable & Partial<Pick<TripColumns, 'seriesId' | 'seriesDate'>>;
export type LockedTrip = TripColumns & { isBooked: boolean };

export function findTrip(db: Db, id: string): Promise<TripRow | null> {
  return db.trip.findUnique({ where: { id }, include: WITH_DETAILS });
}

export function findTrips(db: Db, ids: string[]): Promise<TripRow[]> {
  return db.trip.findMany({ where: { id: { in: ids } }, include: WITH_DETAILS, orderBy: { departAt: 'asc' } });
}

export async function findDriverId(db: Db, tripId: string): Promise<string | undefined> {
  return (await db.trip.findUnique({ where: { id: tripId }, select: { driverId: true } }))?.driverId;
}

/** For use in a transaction, whose one connection can't load several relations at once. */
export async function findTripWithBookings(db: Db, id: string): Promise<[RoutedTrip, TripBooking[]]> {
  return [
    await db.trip.findUniqueOrThrow({ where: { id }, include: { route: true } }),
    await db.booking.findMany({ where: { tripId: id, ...LIVE_OR_COMPLETED } }),
  ];
}

/** Makes a driver's publishing and editing take turns, so that two requests can't both find the same hours free. */
export function lockSchedule(db: Db, driverId: string): Promise<void> {
  return lockKey(db, `schedule:${driverId}`);
}

/** The driver's trips that are yet to end and are on the road at some time between two instants. */
export function findScheduledTrips(
  db: Db,
  driverId: string,
  from: Date,
  to: Date,
): Promise<(Timetable & { id: string })[]> {
  return db.trip.findMany({
    where: { driverId, status: { in: UNFINISHED_STATUSES }, departAt: { lt: to }, arriveAt: { gt: from } },
    select: { id: true, originId: true, destId: true, departAt: true, arriveAt: true },
  });
}

/** Keeps holds and bookings of these trips waiting until the transaction ends. */
export async function lockTrips(db: Db, driverId: string, ids: string[]): Promise<LockedTrip[]> {
  await db.$executeRaw`
    SELECT FROM trips WHERE id = ANY (${ids}::uuid[]) AND driver_id = ${driverId}::uuid ORDER BY id FOR NO KEY UPDATE`;
  const rows = await db.trip.findMany({
    where: { id: { in: ids }, driverId },
    include: { bookings: { where: { status: { in: LIVE_STATUSES } }, select: { id: true } } },
  });
  return rows.map(({ bookings, ...trip }) => ({ ...trip, isBooked: bookings.length > 0 }));
}

export async function insertTrips(db: Db, trips: NewTrip[], createdAt: Date): Promise<string[]> {
  const data = trips.map((trip) => ({ ...trip, createdAt }));
  return (await db.trip.createManyAndReturn({ data, select: { id: true } })).map(({ id }) => id);
}

async function deleteHolds(db: Db, tripIds: string[]): Promise<void> {
  await db.$executeRaw`
    WITH claims AS (DELETE FROM seat_claims WHERE trip_id = ANY (${tripIds}::uuid[]) RETURNING owner_id)
    DELETE FROM holds WHERE id IN (SELECT owner_id FROM claims)`;
}

/** For a trip with no live booking. Holds survive a new price or time, but not a new route or fewer seats. */
export async function replaceTrip(db: Db, old: LockedTrip, trip: Terms & Timetable): Promise<void> {
  if (trip.routeId !== old.routeId || trip.seatsTotal < old.seatsTotal) await deleteHolds(db, [old.id]);
  await db.trip.updateMany({ where: { id: old.id }, data: { ...trip, version: { increment: 1 } } });
}

/** Cancels unbooked trips of a series, and frees their days in case the series takes them up again. */
export async function withdrawTrips(db: Db, ids: string[], cancelledAt: Date): Promise<void> {
  await deleteHolds(db, ids);
  await db.trip.updateMany({
    where: { id: { in: ids } },
    data: { status: 'cancelled', cancelledAt, seriesDate: null },
  });
}

interface Driven {
  addedPlaceIds: string[];
  stopDelays: StopDelay[];
  arriveAt: Date;
  plan: Route | null;
}

export const readStopDelays = (trip: Pick<RoutedTrip, 'stopDelays'>): StopDelay[] => trip.stopDelays as StopDelay[];

export async function updateDriven(db: Db, id: string, { plan, ...columns }: Driven): Promise<void> {
  await db.trip.updateMany({ where: { id }, data: { ...columns, drivenPlan: plan ? writePlan(plan) : Prisma.DbNull } });
}

export async function updateBookingTimes(
  db: Db,
  id: string,
  data: { pickupAt: Date; dropoffAt: Date; toldPickupAt: Date; toldDropoffAt: Date },
): Promise<void> {
  await db.booking.updateMany({ where: { id }, data });
}
