// Messages and read marks.
import type { Message } from '@carpool/domain/contracts/chat-contract';
import type { Send } from '@carpool/domain/contracts/event-contract';
import { runPrepared, type Db, type Pool } from './database';

const LOCK_TIMED_OUT = '55P03';
const MAX_LOCK_TRIES = 20;
const MAX_SEQ = 2 ** 31 - 1;

/** The passenger and the driver; or the user and null, in a support thread. */
export interface Members {
  guestId: string;
  hostId: string | null;
}

/** A stored message, with those who are to hear of it. */
export type Posted = Omit<Message, 'kind'> & Members;

export interface Reader {
  id: string;
  isAgent: boolean;
}

export type TextDraft = Send & { senderId: string; isAgent: boolean };

export type StoredText =
  | { refusal: 'not_found' | 'blocked' | 'ended' }
  /** With `earlier`, the send was a repeat and nothing was stored. */
  | ({ refusal: null; id: string; seq: number; earlier: Posted | null } & Members);

const STORE_TEXTS = { name: 'store-texts', text: 'SELECT * FROM store_texts($1, $2, $3, $4)' };

export async function storeTexts(pool: Pool, drafts: TextDraft[], now: Date, noticeAt: Date): Promise<StoredText[]> {
  const values = [JSON.stringify(drafts), `{${drafts.map(({ threadId }) => threadId).join()}}`, now, noticeAt];
  for (let tries = 1; ; tries++) {
    try {
      return await runPrepared<StoredText>(pool, STORE_TEXTS, values);
    } catch (error) {
      if ((error as { code?: string }).code !== LOCK_TIMED_OUT || tries === MAX_LOCK_TRIES) throw error;
    }
  }
}

const MARK_READ = { name: 'mark-read', text: 'SELECT * FROM mark_read($1, $2, $3, $4, $5)' };
type Marked = Members & { seq: number; moved: boolean };

export async function markRead(
  pool: Pool,
  { threadId, seq }: { threadId: string; seq: number },
  reader: Reader,
  now: Date,
): Promise<Marked | undefined> {
  return (await runPrepared<Marked>(pool, MARK_READ, [threadId, reader.id, reader.isAgent, seq, now]))[0];
}

/** Numbers have no holes, so a page is a range of them and costs the same wherever it lies. */
const FIND_PAGE = {
  name: 'find-messages',
  text: `
    SELECT ARRAY(
      SELECT show_message(m, t.guest_id, t.host_id) FROM messages m
      WHERE m.thread_id = t.id AND m.seq > range.after AND m.seq <= least(range.after + $6::int, $5::bigint - 1)
      ORDER BY m.seq
    ) AS page
    FROM threads t, LATERAL (SELECT coalesce($4::bigint, least(t.last_seq, $5::bigint - 1) - $6::int) AS after) range
    WHERE t.id = $1 AND is_member(t, $2, $3)`,
};

export interface PageQuery {
  /** The thread. */
  id: string;
  after?: number;
  before?: number;
  limit: number;
}

/** Undefined unless the reader is a member. */
export async function findMessages(pool: Pool, reader: Reader, query: PageQuery): Promise<Posted[] | undefined> {
  const values = [query.id, reader.id, reader.isAgent, query.after, query.before ?? MAX_SEQ, query.limit];
  return (await runPrepared<{ page: Posted[] }>(pool, FIND_PAGE, values))[0]?.page;
}

/** Each message keeps its place and number, as a line that says it was erased. */
export async function eraseMessagesOf(db: Db, userId: string): Promise<void> {
  await db.$executeRaw`
    UPDATE messages m SET body = '', line = '{"code": "erased"}' FROM threads t
    WHERE m.thread_id = t.id AND (t.guest_id = ${userId}::uuid OR t.host_id = ${userId}::uuid)
      AND m.sender_id = ${userId}::uuid AND m.line IS NULL`;
}
