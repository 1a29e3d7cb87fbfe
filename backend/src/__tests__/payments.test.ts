import { randomUUID } from 'node:crypto';
import { LOCAL_TOKENS } from '@carpool/domain/utils/local-tokens';
import { confirmSeat } from '../../harness/booking-fixtures';
import { startTestApp, type TestApp } from '../../harness/test-app';
import { publishTrip } from '../../harness/trip-fixtures';
import { PAYMENTS_CHECKS } from '../ports/payments-checks';
import { reconcile } from '../service/reconcile-service';

const { ok: card, declined: declinedCard, account, failingAccount } = LOCAL_TOKENS;
const tokens = { card, declinedCard, account, failingAccount };

let server: TestApp;
beforeAll(async () => {
  server = await startTestApp();
});
afterAll(() => server.stop());

it('reconciling names each difference from the processor, and the ledger can’t be edited to hide one', async () => {
  const { app } = server;
  const [driver, ana] = [await server.createUser(), await server.createUser()];
  const { id, paymentIntentId: intentId } = await confirmSeat(ana, driver, await publishTrip(driver));
  expect(await reconcile(app)).toEqual({ recordCount: 1, openStepCount: 0, differences: [] });

  await app.payments.refund({ key: randomUUID(), intentId, amountCents: 100 });
  await app.payments.authorise({ key: 'stray', customerId: ana.id, token: card, amountCents: 100 });
  await app.payments.payout({ key: 'unknown', accountId: account, amountCents: 300 });
  await app.db.ledgerTotal.updateMany({ where: { account: 'booked' }, data: { cents: { increment: 1 } } });
  expect((await reconcile(app)).differences).toEqual([
    `Driver ${driver.id}, booked: the total is 1 off its entries.`,
    `Booking ${id}, refunded: 0 here, 100 at the processor.`,
    `Booking ${id}, refund promised: 0 here, 100 at the processor.`,
    'Intent pi_stray is not released, and has no booking.',
    'Payout unknown: 0 here, 300 at the processor.',
  ]);
  await expect(app.db.ledgerEntry.updateMany({ data: { cents: 1 } })).rejects.toThrow('append-only');
  await expect(app.db.ledgerEntry.deleteMany()).rejects.toThrow('append-only');
});

describe('the adapter contract', () => {
  test.each(Object.entries(PAYMENTS_CHECKS))('the local processor %s', async (_name, check) => {
    await expect(check(server.app.payments, tokens)).resolves.toBeUndefined();
  });

  it('fails an adapter that ignores idempotency keys', async () => {
    const { payments } = server.app;
    const careless: typeof payments = {
      ...payments,
      authorise: (call) => payments.authorise({ ...call, key: randomUUID() }),
    };
    await expect(PAYMENTS_CHECKS['authorises once for a key, and takes nothing']!(careless, tokens)).rejects.toThrow();
  });
});
