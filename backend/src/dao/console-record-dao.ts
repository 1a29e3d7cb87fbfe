// Users, trips and bookings, as support looks them up.
import { MAX_FOUND_USERS, type ListPaging } from '@carpool/domain/contracts/console-record-contract';
import type { Prisma } from '../generated/client';
import { TRIP_SUMMARY, type BookingRow } from './booking-dao';
import type { Db } from './database';
import { readByOffset, type Page } from './paging';
import { PERSON_COLUMNS, type UserRow } from './user-dao';
import { CAR_COLUMNS } from './vehicle-dao';

export const BOOKING_RECORD = {
  include: { passenger: { select: PERSON_COLUMNS }, driver: { select: PERSON_COLUMNS } },
} as const;
export type BookingRecordRow = BookingRow & Prisma.BookingGetPayload<typeof BOOKING_RECORD>;

export const TRIP_RECORD = {
  select: {
    ...TRIP_SUMMARY,
    driver: true,
    vehicle: { select: CAR_COLUMNS },
  },
} as const;
export type TripRecordRow = Prisma.TripGetPayload<typeof TRIP_RECORD>;

/** The trips that a user drives or has ever booked. */
export function travelledBy(userId: string): Prisma.TripWhereInput {
  return { OR: [{ driverId: userId }, { bookings: { some: { passengerId: userId } } }] };
}

/** Each typed word must start a word of the name. */
export async function findUsersByName(db: Db, typed: string): Promise<UserRow[]> {
  const found = await db.$queryRaw<{ id: string }[]>`
    SELECT id FROM users WHERE split_name(name) @@ (
      SELECT string_agg(quote_literal(word) || ':*', ' & ')::tsquery
      FROM unnest(tsvector_to_array(split_name(${typed}))) word
    ) ORDER BY length(name), name LIMIT ${MAX_FOUND_USERS}`;
  return db.user.findMany({ where: { id: { in: found.map(({ id }) => id) } }, orderBy: { name: 'asc' } });
}

/** Also clears the deleted accounts that bear the user's marks, from which the suspension would come back. */
export async function clearSuspension(db: Db, id: string): Promise<void> {
  await db.$executeRaw`
    UPDATE users SET suspended_at = NULL
    WHERE (id = ${id}::uuid OR deleted_at IS NOT NULL) AND id IN (
      SELECT other.user_id FROM user_marks own JOIN user_marks other USING (hash) WHERE own.user_id = ${id}::uuid
    )`;
}

export function findTripRecord(db: Db, id: string): Promise<TripRecordRow | null> {
  return db.trip.findUnique({ where: { id }, ...TRIP_RECORD });
}

export function findTripRecords(db: Db, driverId: string, paging: ListPaging): Promise<Page<TripRecordRow>> {
  return readByOffset(paging, (range) =>
    db.trip.findMany({ where: { driverId }, orderBy: [{ departAt: 'desc' }, { id: 'asc' }], ...TRIP_RECORD, ...range }),
  );
}

export async function findBookingRecord(db: Db, id: string): Promise<BookingRecordRow | null> {
  return (await db.booking.findUnique({ where: { id }, ...BOOKING_RECORD })) as BookingRecordRow | null;
}

export function findBookingRecords(
  db: Db,
  where: Prisma.BookingWhereInput,
  paging: ListPaging,
  order: Prisma.BookingOrderByWithRelationInput = { pickupAt: 'desc' },
): Promise<Page<BookingRecordRow>> {
  const query = { where, orderBy: [order, { id: 'asc' as const }], ...BOOKING_RECORD };
  return readByOffset(paging, (range) => db.booking.findMany({ ...query, ...range }) as Promise<BookingRecordRow[]>);
}
