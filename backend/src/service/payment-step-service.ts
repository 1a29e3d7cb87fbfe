// Makes the calls that are owed to the processor, outside any transaction, and records each result exactly once.
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { postPayout, postRefund, postStrayCharge } from '@carpool/domain/rules/ledger-rules';
import { SECOND_MS } from '@carpool/domain/utils/duration';
import type { AppContext } from '../config/context';
import { lockPerson, lockTrip, updateBooking } from '../dao/booking-dao';
import { untieHold } from '../dao/checkout-dao';
import { inTransaction } from '../dao/database';
import { updatePayout } from '../dao/earnings-dao';
import { claimDueSteps, deleteStep, hasStep, insertSteps, type StepKind, type StepRow } from '../dao/payment-step-dao';
import { deletePromoUse } from '../dao/promo-dao';
import type { Answer, IntentCall } from '../ports/payments-port';
import { confirmBooking, endBooking, oweRefund } from './booking-move-service';
import { postForBooking, postForPayout } from './ledger-service';
import { changeBooking, findLeaseEnd, oweStep } from './trip-change-service';

/** Short of the app's 15 s, so that it gets our own reply. */
const PATIENCE_MS = 12 * SECOND_MS;
const RETRY_PAUSES_MS = [20, 100];

async function retry<Result>(app: AppContext, call: () => Promise<Result>): Promise<Result> {
  for (const pauseMs of RETRY_PAUSES_MS) {
    try {
      return await call();
    } catch (err) {
      app.log.warn({ err }, 'payment call failed, trying again');
      await sleep(pauseMs);
    }
  }
  return call();
}

/** Throws when the result is still unknown after a few tries, or once patience runs out. */
function callProcessor<Result>(app: AppContext, call: () => Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('The processor did not answer.')), PATIENCE_MS);
    retry(app, call)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

const toIntentCall = ({ id, target, amountCents }: StepRow): IntentCall => ({ key: id, intentId: target, amountCents });

export function authorise(app: AppContext, step: StepRow): Promise<Answer<{ intentId: string }>> {
  const { id: key, userId: customerId, target: token, amountCents } = step;
  return callProcessor(app, () => app.payments.authorise({ key, customerId, token, amountCents }));
}

/**
 * Gives up a checkout, so that it can never become a booking, and frees its hold and promo for another try. With the
 * processor's answer it also closes the step, and owes a release for an approval. Without, the sweep will ask again.
 */
export function abandonCheckout(
  app: AppContext,
  step: StepRow,
  answer?: Answer<{ intentId: string }>,
): Promise<StepRow[]> {
  return inTransaction(app, async ({ db }) => {
    await lockTrip(db, step.tripId!);
    await lockPerson(db, step.userId);
    if (!(answer ? await deleteStep(db, step.id) : await hasStep(db, step.id))) return [];
    await untieHold(db, step.subjectId, step.id);
    await deletePromoUse(db, step.userId, { stepId: step.id });
    if (!answer?.ok) return [];
    const release: StepRow = {
      ...step,
      id: randomUUID(),
      kind: 'release',
      target: answer.intentId,
      dueAt: findLeaseEnd(app),
    };
    await insertSteps(db, [release]);
    return [release];
  });
}

/** Each runner returns the steps that follow from its own. */
type Runner = (app: AppContext, step: StepRow) => Promise<StepRow[]>;

/** Nobody is waiting for this authorisation any more. Asking again with its key is how we learn what to release. */
const undoAuthorisation: Runner = async (app, step) => {
  await abandonCheckout(app, step);
  return abandonCheckout(app, step, await authorise(app, step));
};

const runCapture: Runner = async (app, step) => {
  const answer = await callProcessor(app, () => app.payments.capture(toIntentCall(step)));
  return changeBooking(app, step.subjectId, async (change, booking) => {
    if (!(await deleteStep(change.db, step.id))) return;
    const isWanted = booking.status === 'requested';
    if (answer.ok && isWanted) return confirmBooking(change, booking);
    if (answer.ok) {
      await postForBooking(change.db, booking, postStrayCharge(step.amountCents), change.at);
      return oweRefund(change, booking, step.amountCents);
    }
    await updateBooking(change.db, booking, { acceptedAt: null });
    if (isWanted) await endBooking(change, booking, { ending: 'capture_failed', actorId: null, reason: answer.reason });
    else oweStep(change, booking, 'release', step.amountCents);
  });
};

/** Money that is owed back is never given up on: a refusal leaves the step for another try. */
async function giveBack(app: AppContext, method: 'release' | 'refund', step: StepRow): Promise<void> {
  const answer = await callProcessor(app, () => app.payments[method](toIntentCall(step)));
  if (!answer.ok) throw new Error(`The processor refused a ${method}: ${answer.reason}.`);
}

const runRelease: Runner = async (app, step) => {
  await giveBack(app, 'release', step);
  await deleteStep(app.db, step.id);
  return [];
};

const runRefund: Runner = async (app, step) => {
  await giveBack(app, 'refund', step);
  return changeBooking(app, step.subjectId, async ({ db, at }, booking) => {
    if (await deleteStep(db, step.id)) await postForBooking(db, booking, postRefund(step.amountCents), at);
  });
};

const runPayout: Runner = async (app, { id, userId, target: accountId, amountCents }) => {
  const answer = await callProcessor(app, () => app.payments.payout({ key: id, accountId, amountCents }));
  const status = answer.ok ? 'paid' : 'failed';
  await inTransaction(app, async ({ db }) => {
    await lockPerson(db, userId);
    if (!(await deleteStep(db, id))) return;
    await updatePayout(db, id, { status, failure: answer.ok ? null : answer.reason });
    await postForPayout(db, id, userId, postPayout(status, amountCents), app.clock.now());
  });
  return [];
};

const RUNNERS: Record<StepKind, Runner> = {
  authorise: undoAuthorisation,
  capture: runCapture,
  release: runRelease,
  refund: runRefund,
  payout: runPayout,
};

/** Never throws: a step that fails stays written, and the sweep comes back to it. */
export async function runSteps(app: AppContext, steps: StepRow[]): Promise<void> {
  await Promise.all(
    steps.map(async (step) => {
      try {
        await runSteps(app, await RUNNERS[step.kind](app, step));
      } catch (err) {
        app.log.error({ err, step: step.id, kind: step.kind }, 'payment step left for the sweep');
      }
    }),
  );
}

export async function finishOverdueSteps(app: AppContext): Promise<number> {
  const steps = await claimDueSteps(app.db, app.clock.now());
  await runSteps(app, steps);
  return steps.length;
}
