// Kills the real server between its own record of each payment step and the processor's, then starts it again.
import { setTimeout as sleep } from 'node:timers/promises';
import * as booking from '@carpool/domain/contracts/booking-contract';
import { createBookingContract } from '@carpool/domain/contracts/checkout-contract';
import { getEarningsContract, setPayoutAccountContract } from '@carpool/domain/contracts/earnings-contract';
import type { Trip } from '@carpool/domain/contracts/trip-contract';
import pg from 'pg';
import type { UserClient } from '../../harness/api-client';
import { bookSeat, confirmSeat, driveTrip, prepareOrder, readIntents } from '../../harness/booking-fixtures';
import { runCarpool } from '../../harness/carpool-command';
import { createServerDatabase, runSql } from '../../harness/scratch-database';
import { startServer, type ServerProcess } from '../../harness/server-process';
import { publishTrip } from '../../harness/trip-fixtures';

let database: Awaited<ReturnType<typeof createServerDatabase>>;
let server: ServerProcess;
beforeAll(async () => {
  database = await createServerDatabase();
  server = await startServer(database.env);
});
afterAll(async () => {
  await server.stop();
  await database.remove();
});

const OWN_SESSIONS = `FROM pg_stat_activity WHERE datname = current_database() AND backend_type = 'client backend'`;
const STALLED = `${OWN_SESSIONS} AND wait_event = 'relation' AND query LIKE '%processor\\_%' AND pid <> pg_backend_pid()`;
const countSessions = async (from: string) => (await runSql(database.url, `SELECT ${from}`)).length;
const readBooks = () =>
  runSql(
    database.url,
    'SELECT row_to_json(i) FROM processor_intents i UNION ALL SELECT row_to_json(t) FROM processor_transfers t',
  );

/** Stalls the call by locking the processor's books, kills the server, and then drops the call or lets it land. */
async function crashDuring(action: () => Promise<unknown>, doesCallLand: boolean) {
  const before = await readBooks();
  const gate = new pg.Client(database.url);
  await gate.connect();
  await gate.query('BEGIN; LOCK processor_intents, processor_transfers');
  const reply = action().then(
    () => 'answered',
    () => 'lost',
  );
  while ((await countSessions(STALLED)) === 0) await sleep(10);
  await server.kill();
  if (!doesCallLand) await runSql(database.url, `SELECT pg_terminate_backend(pid, 5000) ${STALLED}`);
  await gate.end();
  while ((await countSessions(`${OWN_SESSIONS} AND pid <> pg_backend_pid()`)) > 0) await sleep(10);
  expect(await reply).toBe('lost');
  expect(JSON.stringify(await readBooks()) !== JSON.stringify(before)).toBe(doesCallLand);

  await server.start();
  await server.advance(1);
  expect(await runCarpool(['reconcile'], database.env)).toContain('Steps still open: 0. Differences: 0.');
}

describe.each([
  ['before the processor acts', false],
  ['after the processor acts', true],
])('a crash %s', (_when, doesCallLand) => {
  let driver: UserClient;
  let ana: UserClient;
  let trip: Trip;
  beforeEach(async () => {
    [driver, ana] = [await server.createUser(), await server.createUser()];
    trip = await publishTrip(driver, { seatPriceCents: 2000 });
  });

  it('undoes an authorisation, and leaves the hold and promo for another try', async () => {
    const order = await prepareOrder(ana, trip, { promoCode: 'WELCOME' });
    await crashDuring(() => ana.call(createBookingContract, order), doesCallLand);
    expect(await readIntents(ana)).toMatchObject([{ released: true }]);
    expect((await ana.call(createBookingContract, order)).discountCents).toBe(400);
  });

  it('finishes a capture', async () => {
    const { id } = await bookSeat(ana, trip);
    await crashDuring(() => driver.call(booking.acceptBookingContract, { id }), doesCallLand);
    expect((await ana.call(booking.getBookingContract, { id })).status).toBe('confirmed');
    expect(await readIntents(ana)).toMatchObject([{ capturedCents: 2200 }]);
  });

  it('finishes a release', async () => {
    const { id } = await bookSeat(ana, trip);
    await crashDuring(() => driver.call(booking.declineBookingContract, { id }), doesCallLand);
    expect(await readIntents(ana)).toMatchObject([{ released: true }]);
  });

  it('finishes a refund', async () => {
    const { id } = await confirmSeat(ana, driver, trip);
    await crashDuring(() => ana.call(booking.cancelBookingContract, { id }), doesCallLand);
    expect(await readIntents(ana)).toMatchObject([{ refundedCents: 2200 }]);
  });

  it('finishes a payout', async () => {
    await confirmSeat(ana, driver, trip);
    await driveTrip(driver, trip);
    await server.advance(25 * 60);
    await crashDuring(() => driver.call(setPayoutAccountContract, { accountToken: 'acct_ok' }), doesCallLand);
    expect(await driver.call(getEarningsContract, {})).toMatchObject({
      paidCents: 2000,
      payouts: [{ status: 'paid' }],
    });
  });
});
