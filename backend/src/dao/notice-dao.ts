// What is due to go out by SMS or e-mail because it has not been read in the app.
import type { Line } from '@carpool/domain/contracts/chat-contract';
import type { Language } from '@carpool/domain/utils/text';
import { Prisma } from '../generated/client';
import type { Db } from './database';
import { RIDE_SQL, type RideRow } from './thread-dao';

export interface Notice {
  contact: string;
  language: Language;
  threadId: string;
  /** Null for support. */
  otherName: string | null;
  ride: RideRow | null;
  textCount: number;
  lines: Line[];
}

/** Call inside a transaction. The locks come first, so that the next statement sees these threads' last messages. */
export async function lockDueThreads(db: Db, now: Date, limit: number): Promise<string[]> {
  const rows = await db.$queryRaw<{ id: string }[]>`
    SELECT id FROM threads WHERE least(guest_notice_at, host_notice_at) <= ${now}
    ORDER BY least(guest_notice_at, host_notice_at) LIMIT ${limit} FOR NO KEY UPDATE SKIP LOCKED`;
  return rows.map(({ id }) => id);
}

/** Marks each side that is due as told, and returns what it has missed, unless it has turned notices off. */
export function takeNotices(db: Db, threadIds: string[], now: Date): Promise<Notice[]> {
  return db.$queryRaw`
    WITH told AS (
      UPDATE threads SET
        guest_told_seq = CASE WHEN guest_notice_at <= ${now} THEN last_seq ELSE guest_told_seq END,
        host_told_seq = CASE WHEN host_notice_at <= ${now} THEN last_seq ELSE host_told_seq END,
        guest_notice_at = CASE WHEN guest_notice_at > ${now} THEN guest_notice_at END,
        host_notice_at = CASE WHEN host_notice_at > ${now} THEN host_notice_at END
      WHERE id = ANY (${threadIds}::uuid[]))
    SELECT u.contact, u.language, t.id AS "threadId", ${Prisma.raw(RIDE_SQL)} AS ride, missed.*,
      (SELECT name FROM users WHERE id = side.other_id) AS "otherName"
    FROM threads t
    CROSS JOIN LATERAL (VALUES
      (t.guest_id, t.host_id, t.guest_notice_at, t.guest_told_seq), (t.host_id, t.guest_id, t.host_notice_at, t.host_told_seq)
    ) side (user_id, other_id, notice_at, told_seq)
    JOIN users u ON u.id = side.user_id AND u.outside_notices AND u.contact IS NOT NULL
    CROSS JOIN LATERAL (
      SELECT count(*) FILTER (WHERE line IS NULL)::int AS "textCount",
        coalesce(jsonb_agg(line ORDER BY seq) FILTER (WHERE line->>'bookingId' IS NOT NULL), '[]') AS lines
      FROM messages WHERE thread_id = t.id AND seq > side.told_seq AND sender_id IS DISTINCT FROM u.id
    ) missed
    WHERE t.id = ANY (${threadIds}::uuid[]) AND side.notice_at <= ${now} AND (missed."textCount" > 0 OR missed.lines <> '[]')
    ORDER BY side.notice_at`;
}
