// A POST repeated with the same Idempotency-Key gets the first result, and does nothing again.
import { setTimeout as sleep } from 'node:timers/promises';
import { keyReused, stillRunning } from '@carpool/domain/refusals/common-refusals';
import { Refusal } from '@carpool/domain/refusals/refusal';
import type { AppContext } from '../config/context';
import { claimKey, findReply, releaseKey, saveReply } from '../dao/idempotency-dao';

const POLL_MS = 50;
const WAIT_MS = 12_000;
/** A claim this old with no reply belongs to a process that died. */
const ABANDONED_MS = 30_000;

type Outcome = { json: string } | { refusal: Pick<Refusal, 'status' | 'code' | 'text' | 'extras'> };

/** A refusal is a result too: it may have spent a try or declined a booking. "Not now" and faults are not. */
function isFinal(error: unknown): error is Refusal {
  return error instanceof Refusal && error.status < 429 && error.code !== stillRunning().code;
}

function replay(outcome: Outcome): string {
  if ('json' in outcome) return outcome.json;
  const { status, code, text, extras } = outcome.refusal;
  throw new Refusal(status, code, text, extras);
}

/** The first request's outcome, waited for if need be; null once the key is this request's to use. */
async function awaitFirst(app: AppContext, keyHash: string, requestHash: string): Promise<Outcome | null> {
  const deadlineMs = Date.now() + WAIT_MS;
  while (!(await claimKey(app.pool, keyHash, requestHash, new Date(Date.now() - ABANDONED_MS)))) {
    const first = await findReply(app.db, keyHash);
    const outcome = first?.sealedReply && (JSON.parse(app.keys.unseal(first.sealedReply).toString()) as Outcome);
    if (first && first.requestHash !== requestHash) {
      if (!outcome || 'json' in outcome) throw keyReused();
      await releaseKey(app.db, keyHash, first.requestHash);
      continue;
    }
    if (outcome) return outcome;
    if (Date.now() > deadlineMs) throw stillRunning();
    await sleep(POLL_MS);
  }
  return null;
}

/** Runs `work`, which gives the reply's JSON, once for this key. A corrected request may take over a refused one's key. */
export async function runOnce(
  app: AppContext,
  key: string,
  request: string,
  work: () => Promise<string>,
): Promise<string> {
  const [keyHash, requestHash] = [app.keys.hash(key), app.keys.hash(request)];
  const first = await awaitFirst(app, keyHash, requestHash);
  if (first) return replay(first);
  const outcome = await work().then(
    (json): Outcome => ({ json }),
    async (error: unknown): Promise<Outcome> => {
      if (isFinal(error)) return { refusal: error };
      await releaseKey(app.db, keyHash, requestHash);
      throw error;
    },
  );
  // Sealed, because a reply can hold tokens.
  await saveReply(app.pool, keyHash, app.keys.seal(Buffer.from(JSON.stringify(outcome))));
  return replay(outcome);
}
