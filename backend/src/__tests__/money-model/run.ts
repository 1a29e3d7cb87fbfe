// Takes seeded random steps, and after each holds the database to the model and the ledger to the processor.
import assert from 'node:assert/strict';
import fc from 'fast-check';
import { reconcile } from '../../service/reconcile-service';
import { CAMPAIGN, clash, isLive } from './model';
import { STEPS, type StepName } from './steps';
import { openWorld, type Fault, type World } from './world';

const WEIGHTS: Record<StepName, number> = {
  publish: 6,
  hold: 26,
  book: 22,
  accept: 18,
  decline: 2,
  cancel: 6,
  refund: 4,
  start: 6,
  complete: 5,
  callOff: 1,
  payOut: 2,
  wait: 8,
};
const FAULT_WEIGHTS: Record<Fault, number> = { none: 88, blip: 6, deaf: 3, mute: 3 };

function weigh<Name extends string>(weights: Record<Name, number>) {
  const choices = Object.entries<number>(weights).map(([name, weight]) => ({
    weight,
    arbitrary: fc.constant(name as Name),
  }));
  return fc.oneof(...choices);
}

const draw = fc.record({
  name: weigh(WEIGHTS),
  fault: weigh(FAULT_WEIGHTS),
  dice: fc.array(fc.nat(), { minLength: 6, maxLength: 6 }),
});

/** Rows become lines, so that they compare whatever their order. */
const toLines = (rows: unknown[][]) => rows.map((row) => row.join(' ')).sort();

async function checkBooks({ app, model }: World, hasSwept: boolean) {
  const read = async (text: string) => toLines((await app.pool.query({ text, rowMode: 'array' })).rows);
  const { differences, openStepCount } = await reconcile(app);
  assert.equal(differences.join(), '');
  if (hasSwept) assert.equal(openStepCount, 0);

  const { bookings } = model;
  const expectRows = async (sql: string, rows: unknown[][]) =>
    assert.equal((await read(sql)).join('\n'), toLines(rows).join('\n'));
  await expectRows(
    'SELECT id, status, refunded_cents, earning_cents FROM bookings',
    bookings.map(({ id, status, refunded, earning }) => [id, status, refunded, earning]),
  );
  await expectRows(
    `SELECT booking_id, account, sum(side.cents)
     FROM ledger_entries, LATERAL (VALUES (credit, cents), (debit, -cents)) side (account, cents)
     WHERE booking_id IS NOT NULL AND account IN ('booked', 'upcoming', 'held', 'due') GROUP BY 1, 2 HAVING sum(side.cents) <> 0`,
    bookings
      .filter(({ earning }) => earning > 0)
      .map((booking) => [booking.id, model.findEarningState(booking), booking.earning]),
  );
  const promoUses = bookings.flatMap(({ passengerId, promo }) => (promo ? [[passengerId, promo]] : []));
  await expectRows('SELECT user_id, code FROM promo_uses', promoUses);
  await expectRows(
    `SELECT 'unbalanced' FROM ledger_totals HAVING sum(cents) <> 0
     UNION ALL SELECT 'overdrawn' FROM ledger_totals WHERE account IN ('due', 'sending') GROUP BY driver_id, account HAVING sum(cents) < 0
     UNION ALL SELECT 'over-refunded' FROM processor_intents WHERE refunded_cents > captured_cents
     UNION ALL SELECT 'miscounted' FROM promos p WHERE used_count <> (SELECT count(*) FROM promo_uses WHERE code = p.code)`,
    [],
  );
  assert.ok(promoUses.filter(([, code]) => code === CAMPAIGN.code).length <= CAMPAIGN.maxUses);
  const live = bookings.filter(isLive);
  assert.ok(live.every((a) => live.every((b) => a === b || !clash(a, b))));
}

/** Returns how many steps of each kind the product allowed, and how bookings and payouts ended. */
export async function runMoneyModel(seed: number, stepCount: number): Promise<Record<string, number>> {
  const world = await openWorld();
  const tally: Record<string, number> = { steps: 0 };
  const count = (name: string) => (tally[name] = (tally[name] ?? 0) + 1);
  try {
    for (const { name, fault, dice } of fc.sample(fc.noBias(draw), { seed, numRuns: stepCount * 4 })) {
      world.processor.fault = fault;
      const verdicts = await STEPS[name](world, (items) => items[dice.pop()! % items.length]!);
      if (!verdicts) continue;
      const where = `seed ${seed}, step ${count('steps')}: ${name} with fault ${fault}`;
      assert.equal(verdicts.product, verdicts.model, `The product said ${verdicts.product} at ${where}`);
      await checkBooks(world, name === 'wait').catch((cause: Error) => assert.fail(`${where}\n${cause.message}`));
      if (verdicts.product) count(name);
      if (tally.steps === stepCount) break;
    }
    const { rows } = await world.app.pool.query(
      'SELECT coalesce(ending, status) AS end FROM bookings UNION ALL SELECT status FROM payouts',
    );
    for (const row of rows) count(row.end);
    return tally;
  } finally {
    await world.close();
  }
}
