import { setTimeout as sleep } from 'node:timers/promises';
import { createBookingContract } from '@carpool/domain/contracts/checkout-contract';
import {
  editTripContract,
  getTripContract,
  publishTripContract,
  type Trip,
} from '@carpool/domain/contracts/trip-contract';
import pg from 'pg';
import { bookSeat, prepareOrder } from '../../harness/booking-fixtures';
import { createServerDatabase, runSql } from '../../harness/scratch-database';
import { startServer, type ServerProcess } from '../../harness/server-process';
import { draftTrip, findMatch, publishTrip } from '../../harness/trip-fixtures';

let database: Awaited<ReturnType<typeof createServerDatabase>>;
let one: ServerProcess;
let two: ServerProcess;

beforeAll(async () => {
  database = await createServerDatabase();
  one = await startServer(database.env);
  two = await startServer(database.env);
});
afterAll(async () => {
  await Promise.all([one.stop(), two.stop()]);
  await database.remove();
});

const SET_PRICE = 'UPDATE trips SET seat_price_cents = $2 WHERE id = $1';

/** The second process is only ever searched, so it learns of changes by following the log. */
async function waitForMatch(trip: Trip, expected: object) {
  for (let tries = 0; ; tries += 1) {
    try {
      return expect(await findMatch(two, trip)).toMatchObject(expected);
    } catch (error) {
      if (tries === 100) throw error;
      await sleep(100);
    }
  }
}

test('another process follows trips and seats', async () => {
  const trip = await publishTrip(await one.createUser());
  await waitForMatch(trip, { freeSeats: [1, 2, 3] });
  await bookSeat(await one.createUser(), trip);
  await waitForMatch(trip, { freeSeats: [2, 3] });
});

test('a change that commits after a later one is not missed', async () => {
  const [slow, fast] = [await publishTrip(await one.createUser()), await publishTrip(await one.createUser())];
  const client = new pg.Client(database.url);
  await client.connect();
  await client.query('BEGIN');
  await client.query(SET_PRICE, [slow.id, 1100]);
  await runSql(database.url, SET_PRICE, [fast.id, 1200]);
  await waitForMatch(fast, { seatPriceCents: 1200 });
  await client.query('COMMIT').finally(() => client.end());
  await waitForMatch(slow, { seatPriceCents: 1100 });
});

test('search answers while the database is out of reach, and catches up afterwards', async () => {
  const trip = await publishTrip(await one.createUser());
  await waitForMatch(trip, {});
  const client = new pg.Client(database.url);
  await client.connect();
  const name = new URL(database.url).pathname.slice(1);
  const allow = (allowed: boolean) =>
    runSql(process.env.TEST_DATABASE_URL!, `ALTER DATABASE ${name} ALLOW_CONNECTIONS ${allowed}`);
  await allow(false);
  await client.query(
    'SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1 AND pid <> pg_backend_pid()',
    [name],
  );
  await client.query(SET_PRICE, [trip.id, 1300]).finally(() => client.end());
  await sleep(600);
  const meanwhile = await findMatch(two, trip).finally(() => allow(true));
  expect(meanwhile).toMatchObject({ seatPriceCents: trip.seatPriceCents });
  await waitForMatch(trip, { seatPriceCents: 1300 });
});

test('the sweep prunes the log by age', async () => {
  await publishTrip(await one.createUser());
  await runSql(database.url, "UPDATE index_changes SET logged_at = logged_at - interval '16 minutes'");
  const { id } = await publishTrip(await one.createUser());
  await one.advance(0);
  expect(await runSql(database.url, 'SELECT trip_id FROM index_changes WHERE trip_id IS NOT NULL')).toEqual([
    { trip_id: id },
  ]);
});

test('of requests that race for the last detour minutes on two processes, one gets them', async () => {
  const trip = await publishTrip(await one.createUser(), {
    originId: 'toronto-on',
    destId: 'montreal-qc',
    seatsTotal: 4,
    maxDetourMin: 3,
  });
  const attempts = [];
  for (const [seat, town] of ['cobourg-on', 'belleville-on', 'kingston-on', 'brockville-on'].entries()) {
    const passenger = (await one.createUser()).at([one, two][seat % 2]!.url);
    const order = await prepareOrder(passenger, trip, { pickupId: `${town}.on-401`, seatNumbers: [seat + 1] });
    attempts.push(() => passenger.attempt(createBookingContract, order));
  }
  const codes = (await Promise.all(attempts.map((attempt) => attempt()))).map(({ error }) => error?.code ?? 'ok');
  expect(codes.sort()).toEqual(['detour_exceeded', 'detour_exceeded', 'detour_exceeded', 'ok']);
});

test('of overlapping trips published at once, one stands', async () => {
  const driver = await one.createUser();
  const draft = await draftTrip(driver);
  const replies = await Promise.all(
    [one, two, one, two, one, two].map(({ url }) => driver.at(url).attempt(publishTripContract, draft)),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409, 409, 409]);
});

test('when an edit races a booking, either the price is new or the seat is booked', async () => {
  for (let round = 0; round < 8; round += 1) {
    const [driver, passenger] = [await one.createUser(), (await one.createUser()).at(two.url)];
    const draft = await draftTrip(driver, { seatPriceCents: 2000 });
    const trip = await publishTrip(driver, draft);
    const order = await prepareOrder(passenger, trip);
    const [edit, booking] = await Promise.all([
      driver.attempt(editTripContract, { ...draft, id: trip.id, seatPriceCents: 2500 }),
      sleep(round * 4).then(() => passenger.attempt(createBookingContract, order)),
    ]);
    const { seatPriceCents } = await one.call(getTripContract, trip);
    expect([edit.status, booking.status]).toEqual(seatPriceCents === 2000 ? [409, 200] : [200, 409]);
  }
});
