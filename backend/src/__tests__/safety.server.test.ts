// Races between two processes on PostgreSQL, and a crash in the middle of an episode.
import { completeTripContract } from '@carpool/domain/contracts/booking-contract';
import { reviewBookingContract } from '@carpool/domain/contracts/review-contract';
import { addContactContract, listContactsContract, sendSosContract } from '@carpool/domain/contracts/safety-contract';
import { getLiveTripContract, sendTripPingsContract } from '@carpool/domain/contracts/tracking-contract';
import { getProfileContract } from '@carpool/domain/contracts/user-contract';
import type { UserClient } from '../../harness/api-client';
import { advanceTo } from '../../harness/booking-fixtures';
import { startRedis, type LocalServer } from '../../harness/local-servers';
import { createServerDatabase, type ScratchDatabase } from '../../harness/scratch-database';
import { startServer, type ServerProcess } from '../../harness/server-process';
import { startRide } from '../../harness/ride-fixtures';
import { findRoadPoint, passTime, stayAt } from '../../harness/tracking-fixtures';

let database: ScratchDatabase;
let redis: LocalServer;
let first: ServerProcess;
let second: ServerProcess;

beforeAll(async () => {
  [database, redis] = [await createServerDatabase(), await startRedis()];
  const env = { ...database.env, REDIS_URL: redis.url };
  [first, second] = [await startServer(env), await startServer(env)];
});

afterAll(async () => {
  await Promise.all([first.stop(), second.stop()]);
  await Promise.all([database.remove(), redis.remove()]);
});

const race = <Result>(user: UserClient, count: number, send: (client: UserClient, index: number) => Promise<Result>) =>
  Promise.all(Array.from({ length: count }, (_call, index) => send(user.at((index % 2 ? first : second).url), index)));

test('pings that race through two processes raise one alert and leave the newest position', async () => {
  const { driver, passenger, trip, friend } = await startRide(first);
  const pings = await passTime(first, 10, (share) => findRoadPoint(trip, 0.5 + share / 20, 5000));
  await race(driver, 2 * pings.length, (client, index) =>
    client.call(sendTripPingsContract, { id: trip.id, pings: [pings[index >> 1]!] }),
  );

  const view = await passenger.call(getLiveTripContract, { id: trip.id });
  expect(view).toMatchObject({ position: pings.at(-1), alerts: [{ kind: 'offroute' }] });
  await Promise.all([first.advance(0), second.advance(0)]);
  expect(await first.readOutbox(friend)).toHaveLength(1);
});

test('an episode outlives a crash, and its alert is not sent again after another', async () => {
  const ride = await startRide(first);
  for (const alertCount of [0, 1, 1]) {
    await stayAt(ride, findRoadPoint(ride.trip, 0.5, 3000), 2);
    expect((await ride.passenger.call(getLiveTripContract, { id: ride.trip.id })).alerts).toHaveLength(alertCount);
    await first.kill();
    await first.start();
  }
});

test('racing contacts, SOS calls and reviews keep their limits', async () => {
  const { driver, passenger, trip, bookingId } = await startRide(first);
  await race(passenger, 12, (client, index) =>
    client.attempt(addContactContract, { name: 'Friend', phoneOrEmail: `${index}@example.com` }),
  );
  expect((await passenger.call(listContactsContract, {})).contacts).toHaveLength(5);

  const alerts = await race(passenger, 12, (client) => client.call(sendSosContract, { id: trip.id }));
  expect(new Set(alerts.map(({ id }) => id)).size).toBe(1);

  await advanceTo(first, trip.departAt);
  await driver.call(completeTripContract, { id: trip.id });
  const reviews = await race(passenger, 12, (client) =>
    client.attempt(reviewBookingContract, { id: bookingId, stars: 4 }),
  );
  expect(reviews.filter(({ status }) => status === 200)).toHaveLength(1);
  expect(await first.call(getProfileContract, { id: driver.id })).toMatchObject({ ratingAvg: 4, ratingCount: 1 });
});
