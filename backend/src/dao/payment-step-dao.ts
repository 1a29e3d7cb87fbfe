// Calls that are owed to the processor.
import type { PaymentStep } from '../generated/client';
import type { Db } from './database';

export type StepKind = 'authorise' | 'capture' | 'release' | 'refund' | 'payout';
export type StepRow = Omit<PaymentStep, 'tries'> & { kind: StepKind };

const BATCH = 20;

export async function insertSteps(db: Db, data: StepRow[]): Promise<void> {
  if (data.length > 0) await db.paymentStep.createMany({ data });
}

export async function hasStep(db: Db, id: string): Promise<boolean> {
  return (await db.paymentStep.count({ where: { id } })) > 0;
}

/** True for the one caller that gets to record the step's result. */
export async function deleteStep(db: Db, id: string): Promise<boolean> {
  return (await db.paymentStep.deleteMany({ where: { id } })).count > 0;
}

/** Takes overdue steps, and puts off their next try: by a minute at first, and by an hour at most. */
export function claimDueSteps(db: Db, now: Date): Promise<StepRow[]> {
  return db.$queryRaw<StepRow[]>`
    UPDATE payment_steps
    SET tries = tries + 1, due_at = ${now}::timestamptz + least(2 ^ least(tries, 6), 60) * interval '1 minute'
    WHERE id IN (SELECT id FROM payment_steps WHERE due_at <= ${now} ORDER BY due_at LIMIT ${BATCH} FOR UPDATE SKIP LOCKED)
    RETURNING id, kind, subject_id AS "subjectId", trip_id AS "tripId", user_id AS "userId", target,
      amount_cents AS "amountCents", due_at AS "dueAt"`;
}

export async function findSteps(db: Db): Promise<StepRow[]> {
  return (await db.paymentStep.findMany()) as StepRow[];
}
