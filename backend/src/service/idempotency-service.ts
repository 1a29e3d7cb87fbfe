// A POST repeated with the same Idempotency-Key gets the first result, and does nothing again.
import { setTimeout as sleep } from 'node:timers/promises';
import { keyReused, stillRunning } from '@carpool/domain/refusals/common-refusals';
import type { AppContext } from '../config/context';
import { claimKey, findReply, releaseKey, saveReply } from '../dao/idempotency-dao';

const POLL_MS = 50;
const WAIT_MS = 12_000;
/** A claim this old with no reply belongs to a process that died. */
const ABANDONED_MS = 30_000;

/**
 * Runs `work`, which gives the reply's JSON, once for this key. A repeat that arrives meanwhile waits for it.
 * A refusal changed nothing, so it frees the key for a corrected request.
 */
export async function runOnce(
  app: AppContext,
  key: string,
  request: string,
  work: () => Promise<string>,
): Promise<string> {
  const keyHash = app.keys.hash(key);
  const requestHash = app.keys.hash(request);
  const deadlineMs = Date.now() + WAIT_MS;
  while (!(await claimKey(app.pool, keyHash, requestHash, new Date(Date.now() - ABANDONED_MS)))) {
    const first = await findReply(app.db, keyHash);
    if (first && first.requestHash !== requestHash) throw keyReused();
    if (first?.sealedReply) return app.keys.unseal(first.sealedReply).toString();
    if (Date.now() > deadlineMs) throw stillRunning();
    await sleep(POLL_MS);
  }
  const json = await work().catch(async (error: unknown) => {
    await releaseKey(app.db, keyHash);
    throw error;
  });
  // Sealed, because a reply can hold tokens.
  await saveReply(app.pool, keyHash, app.keys.seal(Buffer.from(json)));
  return json;
}
