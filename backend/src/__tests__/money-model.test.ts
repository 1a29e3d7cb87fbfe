import { runMoneyModel } from './money-model/run';

it('keeps seats, promos and money right through 300 random steps with processor faults', async () => {
  const tally = await runMoneyModel(1, 300);
  expect(tally.steps).toBe(300);
  expect(tally.accept).toBeGreaterThan(10);
}, 120_000);
