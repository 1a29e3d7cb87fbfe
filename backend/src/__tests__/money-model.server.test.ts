import { runMoneyModel } from './money-model/run';

const STEPS_PER_RUN = 500;
const RUNS_AT_ONCE = 4;
const RUNS = 20;

const STEPS = ['hold', 'book', 'accept', 'decline', 'cancel', 'refund', 'start', 'complete', 'callOff'];
const ENDS = [
  'completed',
  'expired',
  'capture_failed',
  'withdrawn',
  'free_cancellation',
  'late_cancellation',
  'paid',
  'failed',
];

it('keeps seats, promos and money right through 10,000 random steps with processor faults', async () => {
  const tallies: Record<string, number>[] = [];
  for (let first = 0; first < RUNS; first += RUNS_AT_ONCE) {
    const seeds = Array.from({ length: RUNS_AT_ONCE }, (_seed, index) => 100 + first + index);
    tallies.push(...(await Promise.all(seeds.map((seed) => runMoneyModel(seed, STEPS_PER_RUN)))));
  }
  const sum = (name: string) => tallies.reduce((total, tally) => total + (tally[name] ?? 0), 0);
  expect(sum('steps')).toBe(10_000);
  // The run means little unless it reached every kind of step and every way to end.
  expect([...STEPS, ...ENDS].filter((name) => sum(name) < 10)).toEqual([]);
}, 900_000);
