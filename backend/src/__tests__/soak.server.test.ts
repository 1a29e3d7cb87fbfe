import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { sendCodeContract, signOutContract } from '@carpool/domain/contracts/auth-contract';
import { acceptBookingContract, cancelBookingContract } from '@carpool/domain/contracts/booking-contract';
import { createBookingContract } from '@carpool/domain/contracts/checkout-contract';
import { searchContract } from '@carpool/domain/contracts/search-contract';
import { readyContract } from '@carpool/domain/contracts/service-contract';
import type { Trip } from '@carpool/domain/contracts/trip-contract';
import { getMeContract, setPhotoContract } from '@carpool/domain/contracts/user-contract';
import fc from 'fast-check';
import type { UserClient } from '../../harness/api-client';
import { bookSeat, prepareOrder } from '../../harness/booking-fixtures';
import { runCarpool } from '../../harness/carpool-command';
import { startPostgres, startRedis, type LocalServer } from '../../harness/local-servers';
import { createPicture } from '../../harness/pictures';
import { runSql } from '../../harness/scratch-database';
import { startServer, type ServerProcess } from '../../harness/server-process';
import { connectAs } from '../../harness/socket-client';
import { publishTrip } from '../../harness/trip-fixtures';

let postgres: LocalServer;
let redis: LocalServer;
let env: Record<string, string>;
let servers: ServerProcess[] = [];

beforeAll(async () => {
  [postgres, redis] = [await startPostgres(), await startRedis()];
  env = { DATABASE_URL: postgres.url, REDIS_URL: redis.url, LOG_LEVEL: 'silent' };
});
afterEach(() => Promise.all(servers.map((server) => server.stop())));
afterAll(() => Promise.all([postgres.remove(), redis.remove()]));

/** Both start at once, so that they also race to migrate. */
async function startPair(settings = {}) {
  servers = await Promise.all([1, 2].map(() => startServer({ ...env, ...settings })));
  return servers;
}

async function waitFor(what: string, isSo: () => Promise<boolean>) {
  for (let tries = 0; tries < 400; tries++) {
    if (await isSo().catch(() => false)) return;
    await sleep(100);
  }
  throw new Error(`It never happened that ${what}.`);
}

async function findFreeSeats(server: ServerProcess, trip: Trip) {
  const journey = {
    from: trip.originPlace.placeId,
    to: trip.destPlace.placeId,
    date: trip.departAt.slice(0, 10),
    limit: 100,
  };
  const { matches } = await server.call(searchContract, journey);
  return matches.find((match) => match.trip.id === trip.id)?.freeSeats ?? [];
}

test('two processes share rate limits, uploads and sign-outs, and a timer fires once', async () => {
  const [first, second] = await startPair({ RATE_LIMITS: '1' });
  const statuses = [];
  for (let sent = 0; sent < 6; sent++)
    statuses.push((await servers[sent % 2].attempt(sendCodeContract, { contact: 'both@example.com' })).status);
  expect(statuses).toEqual([200, 200, 200, 200, 200, 429]);

  const [driver, passenger] = [await first.createUser(), await second.createUser()];
  const { photoUrl } = await driver.call(setPhotoContract, {}, { files: { photo: await createPicture() } });
  expect((await fetch(second.url + photoUrl)).status).toBe(200);

  const { threadId } = await bookSeat(passenger, await publishTrip(driver));
  await Promise.all(servers.map((server) => server.advance(7 * 60)));
  await first.advance(0);
  const lines = await runSql(
    postgres.url,
    `SELECT line->>'code' AS code FROM messages WHERE thread_id = $1 ORDER BY seq`,
    [threadId],
  );
  expect(lines.map(({ code }) => code)).toEqual(['requested', 'expired']);

  await driver.at(second.url).call(getMeContract, {});
  await driver.call(signOutContract, {});
  await waitFor(
    'the other process refused the token',
    async () => (await driver.at(second.url).attempt(getMeContract, {})).status === 401,
  );
});

test('mixed traffic loses nothing while each process, PostgreSQL and Redis crash in turn', async () => {
  const [first, second] = await startPair();
  const cars: { driver: UserClient; trip: Trip }[] = [];
  for (let made = 0; made < 3; made++) {
    const driver = await first.createUser();
    cars.push({ driver, trip: await publishTrip(driver, { seatsTotal: 3 }) });
  }
  const acknowledged = { bookings: [] as string[], messages: [] as string[], cancelled: [] as string[] };
  const unfinished: { passenger: UserClient; id: string }[] = [];
  let isRunning = true;

  async function rideOnce(passenger: UserClient, roll: number) {
    const { driver, trip } = cars[roll % 3];
    const [here, there] = roll & 8 ? [first, second] : [second, first];
    const freeSeats = await findFreeSeats(here, trip);
    const paymentToken = ['tok_ok', 'tok_ok', 'tok_timeout', 'tok_declined', 'tok_capture_fails'][roll % 5];
    const order = await prepareOrder(passenger.at(here.url), trip, {
      seatNumbers: [freeSeats[0] ?? 1],
      paymentToken,
      promoCode: undefined,
    });
    const { id, threadId } = await passenger.at(there.url).call(createBookingContract, order);
    acknowledged.bookings.push(id);
    unfinished.push({ passenger, id });
    if (roll & 16) await driver.at(here.url).attempt(acceptBookingContract, { id });
    const { socket } = await connectAs(passenger.at(here.url));
    const sending = socket
      .timeout(3000)
      .emitWithAck('message:send', { threadId, clientId: randomUUID(), body: `Roll ${roll}` });
    const { data } = await sending.finally(() => socket.close());
    if (data) acknowledged.messages.push(data.id);
  }

  /** Frees a seat again, so that the cars never stay full. */
  async function cancelOne() {
    const booking = unfinished.shift();
    if (!booking) return;
    const { status } = await booking.passenger
      .at(servers[unfinished.length % 2].url)
      .attempt(cancelBookingContract, booking)
      .catch(() => ({ status: 503 }));
    if (status === 200) acknowledged.cancelled.push(booking.id);
    else if (status >= 500) unfinished.push(booking);
  }

  const passengers = await Promise.all(Array.from({ length: 8 }, () => second.createUser()));
  const traffic = passengers.map(async (passenger, seed) => {
    for (const roll of fc.sample(fc.noBias(fc.nat(9999)), { seed, numRuns: 3000 })) {
      if (!isRunning) return;
      await rideOnce(passenger, roll).catch(() => sleep(50));
      await cancelOne();
    }
  });

  async function seeProgress() {
    const [bookings, messages] = [acknowledged.bookings.length, acknowledged.messages.length];
    await waitFor('both processes were ready', async () =>
      (await Promise.all(servers.map((server) => server.attempt(readyContract, {})))).every(
        ({ status }) => status === 200,
      ),
    );
    // Seats that a crash left on hold come free, and payments left halfway are finished.
    await first.advance(11);
    await waitFor(
      'traffic went on',
      async () => acknowledged.bookings.length > bookings + 15 && acknowledged.messages.length > messages + 5,
    );
  }

  try {
    await seeProgress();
    for (const target of [first, second, postgres, redis]) {
      await ('kill' in target ? target.kill('SIGKILL') : target.crash());
      await sleep(1000);
      await target.start();
      await seeProgress();
    }
  } finally {
    isRunning = false;
    await Promise.all(traffic);
  }
  await first.advance(11);

  const findMissing = (table: string, ids: string[], condition = 'true') =>
    runSql(postgres.url, `SELECT unnest($1::uuid[]) EXCEPT SELECT id FROM ${table} WHERE ${condition}`, [ids]);
  expect(await findMissing('bookings', acknowledged.bookings)).toEqual([]);
  expect(await findMissing('bookings', acknowledged.cancelled, `status = 'cancelled'`)).toEqual([]);
  expect(await findMissing('messages', acknowledged.messages)).toEqual([]);
  const soldSeats = await runSql(
    postgres.url,
    `SELECT trip_id, unnest(seat_numbers) AS seat FROM bookings WHERE status IN ('requested', 'confirmed')`,
  );
  expect(new Set(soldSeats.map(({ trip_id, seat }) => `${trip_id} ${seat}`)).size).toBe(soldSeats.length);
  expect(await runSql(postgres.url, 'SELECT kind FROM payment_steps')).toEqual([]);
  expect(await runCarpool(['reconcile'], env)).toContain('Differences: 0');

  for (const server of servers) {
    for (const { trip } of cars) {
      const free = [1, 2, 3].filter(
        (seat) => !soldSeats.some((sold) => sold.trip_id === trip.id && sold.seat === seat),
      );
      await waitFor(
        'each index agreed with the database',
        async () => String(await findFreeSeats(server, trip)) === String(free),
      );
    }
  }
}, 300_000);
