// A trip with everyone who has or had a seat in it, and where its car is.
import type { Prisma } from '../generated/client';
import type { Watch } from '../tracking/car-watch';
import type { Db } from './database';
import { CAR_COLUMNS } from './vehicle-dao';

const PERSON = { select: { id: true, name: true, contact: true, language: true } } as const;

const WITH_TRAVELLERS = {
  driver: PERSON,
  vehicle: { select: CAR_COLUMNS },
  watch: true,
  track: true,
  bookings: {
    where: { status: { notIn: ['requested', 'declined'] } },
    include: { passenger: PERSON },
    orderBy: { pickupAt: 'asc' },
  },
} satisfies Prisma.TripInclude;

export type TravelledTrip = Prisma.TripGetPayload<{ include: typeof WITH_TRAVELLERS; omit: { drivenPlan: true } }>;

/** Not for a transaction, whose one connection can't load several relations at once. */
export function findTravelledTrip(db: Db, id: string): Promise<TravelledTrip | null> {
  return db.trip.findUnique({ where: { id }, include: WITH_TRAVELLERS, omit: { drivenPlan: true } });
}

export function readWatch(trip: TravelledTrip): Watch | null {
  return (trip.watch?.state ?? null) as Watch | null;
}

export function findStartedTrips(db: Db, driverId: string): Promise<{ id: string }[]> {
  return db.trip.findMany({ where: { driverId, status: 'started' }, select: { id: true } });
}

/** Whether one of a driver's trips was on the road with a passenger, and ended between two instants. */
export async function hasCarriedBetween(db: Db, driverId: string, from: Date, to: Date): Promise<boolean> {
  const ended = { OR: [{ completedAt: { gt: from } }, { cancelledAt: { gt: from } }] };
  const left = { OR: [{ startedAt: { not: null } }, { departAt: { lte: to } }] };
  const where = { driverId, AND: [ended, left], bookings: { some: { earningState: { not: null } } } };
  return (await db.trip.count({ where, take: 1 })) > 0;
}
