// The queue of SMS and e-mail, and the sandbox's record of what it sent.
import type { SandboxOutboxMessage } from '../generated/client';
import type { OutgoingMessage } from '../ports/delivery-port';
import type { Db } from './database';

const OUTBOX_PAGE = 500;

export type QueuedMessage = OutgoingMessage & { id: bigint; tries: number };

export async function insertDeliveries(db: Db, messages: OutgoingMessage[], urgent: boolean): Promise<void> {
  await db.delivery.createMany({
    data: messages.map(({ to, subject, body }) => ({ recipient: to, subject, body, urgent })),
  });
}

/** Takes due messages and books their next try, a minute away at first and twice as far each time. */
export function claimDeliveries(db: Db, now: Date, limit: number): Promise<QueuedMessage[]> {
  return db.$queryRaw`
    WITH due AS (SELECT id FROM deliveries WHERE due_at <= ${now} ORDER BY urgent DESC, id LIMIT ${limit} FOR UPDATE SKIP LOCKED),
    claimed AS (
      UPDATE deliveries d SET tries = tries + 1, due_at = ${now}::timestamptz + interval '1 minute' * 2 ^ tries
      FROM due WHERE d.id = due.id RETURNING d.*)
    SELECT id, recipient AS "to", subject, body, tries FROM claimed ORDER BY urgent DESC, id`;
}

export async function deleteDelivery(db: Db, id: bigint): Promise<void> {
  await db.delivery.deleteMany({ where: { id } });
}

export async function insertOutboxMessage(db: Db, data: Omit<SandboxOutboxMessage, 'id'>): Promise<void> {
  await db.sandboxOutboxMessage.createMany({ data: [data] });
}

/** The latest messages, oldest first. */
export function findOutboxMessages(db: Db, recipient: string): Promise<SandboxOutboxMessage[]> {
  return db.sandboxOutboxMessage.findMany({ where: { recipient }, orderBy: { id: 'asc' }, take: -OUTBOX_PAGE });
}
