// System lines. Pass what these return to `announce` once the transaction has committed.
import type { BookingLineCode, Line } from '@carpool/domain/contracts/chat-contract';
import type { Db } from './database';
import type { Posted } from './message-dao';

export interface BookingEvent {
  code: BookingLineCode;
  bookingId: string;
  /** The booking's status after the event. */
  status: string;
  tripId: string;
  driverId: string;
  passengerId: string;
  /** Who caused it, if anyone. */
  actorId: string | null;
  details?: Pick<Line, 'pickupAt' | 'dropoffAt' | 'amountCents'>;
}

export async function recordBookingEvents(db: Db, events: BookingEvent[], at: Date): Promise<Posted[]> {
  const rows = await db.$queryRaw<{ posted: Posted }[]>`
    SELECT record_booking_event(
      code, "bookingId", status, "tripId", "driverId", "passengerId", "actorId", ${at}::timestamptz, coalesce(details, '{}')
    ) AS posted
    FROM json_to_recordset(${JSON.stringify(events)}::json) AS event (
      code text, "bookingId" uuid, status text, "tripId" uuid, "driverId" uuid, "passengerId" uuid, "actorId" uuid, details jsonb
    )`;
  return rows.map(({ posted }) => posted);
}

/** Opens a support conversation that a user is waiting in, with the automatic reply. Nothing, if it is open already. */
export async function openConversation(db: Db, threadId: string, at: Date): Promise<Posted[]> {
  const rows = await db.$queryRaw<{ posted: Posted }[]>`
    WITH opened AS (
      UPDATE threads SET closed = false, claimed_by = NULL, last_seq = last_seq + 1, guest_unread = guest_unread + 1
      WHERE id = ${threadId}::uuid AND closed AND waiting_since IS NOT NULL
      RETURNING id, last_seq, guest_id)
    INSERT INTO messages AS m (thread_id, seq, line, sent_at)
    SELECT id, last_seq, '{"code": "automatic_reply"}', ${at}::timestamptz FROM opened
    RETURNING show_message(m, (SELECT guest_id FROM opened), NULL) AS posted`;
  return rows.map(({ posted }) => posted);
}
