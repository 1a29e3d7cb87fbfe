// First results of POSTs that carried an Idempotency-Key.
import type { IdempotentReply } from '../generated/client';
import { runPrepared, type Db, type Pool } from './database';

const CLAIM = {
  name: 'claim-idempotency-key',
  text: `INSERT INTO idempotent_replies AS r (key_hash, request_hash, started_at) VALUES ($1, $2, $3)
         ON CONFLICT (key_hash) DO UPDATE SET started_at = $3
           WHERE r.sealed_reply IS NULL AND r.request_hash = $2 AND r.started_at < $4
         RETURNING 1`,
};
const SAVE = {
  name: 'save-idempotent-reply',
  text: 'UPDATE idempotent_replies SET sealed_reply = $2 WHERE key_hash = $1',
};

/** True for the one caller who may do the work: the first, or the first after a claim was abandoned. */
export async function claimKey(
  pool: Pool,
  keyHash: string,
  requestHash: string,
  abandonedBefore: Date,
): Promise<boolean> {
  return (await runPrepared(pool, CLAIM, [keyHash, requestHash, new Date(), abandonedBefore])).length > 0;
}

export async function saveReply(pool: Pool, keyHash: string, sealedReply: Uint8Array): Promise<void> {
  await runPrepared(pool, SAVE, [keyHash, sealedReply]);
}

export function findReply(db: Db, keyHash: string): Promise<IdempotentReply | null> {
  return db.idempotentReply.findUnique({ where: { keyHash } });
}

export async function releaseKey(db: Db, keyHash: string, requestHash: string): Promise<void> {
  await db.idempotentReply.deleteMany({ where: { keyHash, requestHash } });
}

export async function deleteRepliesBefore(db: Db, cutOff: Date): Promise<void> {
  await db.idempotentReply.deleteMany({ where: { startedAt: { lt: cutOff } } });
}
