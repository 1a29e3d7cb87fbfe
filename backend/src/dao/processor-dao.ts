// The books of the sandbox's card processor. Each change is one statement, outside any transaction of ours.
import type { ProcessorIntent } from '../generated/client';
import { runPrepared, type Db, type Pool } from './database';

const INSERT_INTENT = {
  name: 'insert-processor-intent',
  text: `INSERT INTO processor_intents (id, customer_id, token, authorised_cents) VALUES ($1, $2, $3, $4)
         ON CONFLICT DO NOTHING RETURNING true`,
};

/** False when it was there already. */
export async function insertIntent(
  pool: Pool,
  id: string,
  customerId: string,
  token: string,
  cents: number,
): Promise<boolean> {
  return (await runPrepared(pool, INSERT_INTENT, [id, customerId, token, cents])).length > 0;
}

export async function captureIntent(db: Db, id: string, cents: number, failingToken: string): Promise<boolean> {
  const where = { id, released: false, authorisedCents: cents, token: { not: failingToken } };
  return (await db.processorIntent.updateMany({ where, data: { capturedCents: cents } })).count > 0;
}

export async function releaseIntent(db: Db, id: string): Promise<boolean> {
  return (await db.processorIntent.updateMany({ where: { id, capturedCents: 0 }, data: { released: true } })).count > 0;
}

/** True when this call, or an earlier one with its key, made the refund. */
export async function refundIntent(db: Db, key: string, id: string, cents: number): Promise<boolean> {
  await db.$executeRaw`
    WITH intent AS (
      SELECT FROM processor_intents WHERE id = ${id} AND refunded_cents + ${cents}::int <= captured_cents FOR UPDATE
    ), made AS (
      INSERT INTO processor_transfers (key, kind, cents) SELECT ${key}, 'refund', ${cents}::int FROM intent
      ON CONFLICT DO NOTHING RETURNING cents
    )
    UPDATE processor_intents SET refunded_cents = refunded_cents + made.cents FROM made WHERE id = ${id}`;
  return (await db.processorTransfer.count({ where: { key } })) > 0;
}

export async function insertProcessorPayout(db: Db, key: string, cents: number): Promise<void> {
  await db.processorTransfer.createMany({ data: { key, kind: 'payout', cents }, skipDuplicates: true });
}

export function findIntents(
  db: Db,
  customerId?: string,
): Promise<Omit<ProcessorIntent, 'position' | 'customerId' | 'token'>[]> {
  return db.processorIntent.findMany({
    where: { customerId },
    orderBy: { position: 'asc' },
    omit: { position: true, customerId: true, token: true },
  });
}

export function findProcessorPayouts(db: Db): Promise<{ key: string; cents: number }[]> {
  return db.processorTransfer.findMany({ where: { kind: 'payout' } });
}
