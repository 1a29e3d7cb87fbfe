// Threads as one of their members sees them.
import type { Ride, Thread } from '@carpool/domain/contracts/chat-contract';
import { runPrepared, type Db, type Pool } from './database';
import type { Members, Posted, Reader } from './message-dao';
import type { Paging } from './paging';
import type { PersonRow } from './user-dao';

export interface RideRow extends Pick<Ride, 'bookingId' | 'status' | 'pickupAt'> {
  pickupId: string;
  dropoffId: string;
}

export interface ThreadRow
  extends Members, Pick<Thread, 'id' | 'tripId' | 'readOnly' | 'unread' | 'readSeq' | 'otherReadSeq'> {
  lastAt: Date;
  last: Posted | null;
  other: PersonRow | null;
  ride: RideRow | null;
}

/** The booking that thread `t` is about, as a `RideRow`: a live one if there is any, otherwise the latest. */
export const RIDE_SQL = `(
  SELECT json_build_object(
    'bookingId', id, 'status', status, 'pickupAt', pickup_at, 'pickupId', pickup_place_id, 'dropoffId', dropoff_place_id
  ) FROM bookings WHERE id = coalesce(t.live_booking_ids[1], t.last_booking_id)
)`;

/** $1 is the reader and $2 the time. Everything is one index look-up a thread, however many messages it has. */
const selectThreads = (source: string): string => `
  SELECT t.id, t.trip_id AS "tripId", t.guest_id AS "guestId", t.host_id AS "hostId", t.last_at AS "lastAt",
    CASE WHEN t.guest_id = $1 THEN t.guest_unread ELSE t.host_unread END AS unread,
    (SELECT reason FROM find_read_only(t, $2)) AS "readOnly",
    (SELECT coalesce(max(seq), 0) FROM read_marks WHERE thread_id = t.id AND by_guest = (t.guest_id = $1)) AS "readSeq",
    (SELECT coalesce(max(seq), 0) FROM read_marks WHERE thread_id = t.id AND by_guest = (t.guest_id <> $1)) AS "otherReadSeq",
    (SELECT show_message(m, t.guest_id, t.host_id) FROM messages m WHERE thread_id = t.id AND seq = t.last_seq) AS last,
    (SELECT json_build_object(
      'id', id, 'name', name, 'photoId', photo_id, 'idStatus', id_status, 'ratingSum', rating_sum, 'ratingCount', rating_count
    ) FROM users WHERE id = CASE WHEN t.guest_id = $1 THEN t.host_id ELSE t.guest_id END) AS other,
    ${RIDE_SQL} AS ride
  FROM threads t WHERE ${source}`;

const FIND_THREAD = { name: 'find-thread', text: selectThreads('t.id = $3 AND is_member(t, $1, $4)') };
const FIND_SUPPORT = { name: 'find-support-thread', text: selectThreads('t.guest_id = $1 AND t.trip_id IS NULL') };
const FIND_TRIP_THREADS = {
  name: 'find-trip-threads',
  text: selectThreads(`
    (t.guest_id = $1 OR t.host_id = $1) AND t.trip_id IS NOT NULL AND (t.last_at, t.id) < ($3, $4)
    ORDER BY t.last_at DESC, t.id DESC LIMIT $5`),
};

export async function findThread(pool: Pool, reader: Reader, id: string, now: Date): Promise<ThreadRow | undefined> {
  return (await runPrepared<ThreadRow>(pool, FIND_THREAD, [reader.id, now, id, reader.isAgent]))[0];
}

export function findSupportThread(pool: Pool, userId: string, now: Date): Promise<ThreadRow[]> {
  return runPrepared(pool, FIND_SUPPORT, [userId, now]);
}

export function findTripThreads(
  pool: Pool,
  userId: string,
  now: Date,
  { cursor, limit }: Paging,
): Promise<ThreadRow[]> {
  return runPrepared(pool, FIND_TRIP_THREADS, [userId, now, cursor?.at ?? 'infinity', cursor?.id ?? userId, limit]);
}

export async function insertSupportThread(db: Db, guestId: string, lastAt: Date): Promise<void> {
  await db.thread.createMany({ data: [{ guestId, lastAt }], skipDuplicates: true });
}
