// `npm run keep-release`: saves a small database of this version, which every later version is tested to open.
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { cancelBookingContract } from '@carpool/domain/contracts/booking-contract';
import { setPayoutAccountContract } from '@carpool/domain/contracts/earnings-contract';
import { reviewBookingContract } from '@carpool/domain/contracts/review-contract';
import { sendSosContract } from '@carpool/domain/contracts/safety-contract';
import manifest from '../../package.json';
import type { ApiClient } from '../harness/api-client';
import { bookSeat, confirmSeat } from '../harness/booking-fixtures';
import { postgresProgram } from '../harness/local-servers';
import { Scene } from '../harness/samples/scene';
import { createServerDatabase } from '../harness/scratch-database';
import { startServer } from '../harness/server-process';
import { addFriend } from '../harness/ride-fixtures';
import { findRoadPoint, stayAt } from '../harness/tracking-fixtures';
import { publishTrip } from '../harness/trip-fixtures';
import { assetPath } from '../src/config/paths';

const PAID_OUT_AFTER_MIN = 25 * 60;

/** A ride from request to payout, then a series, a cancellation and an open request. */
async function useProduct(sandbox: ApiClient): Promise<void> {
  const driver = await sandbox.createUser('Test Driver', 'driver@release.example');
  const passenger = await sandbox.createUser('Test Passenger', 'passenger@release.example');
  const scene = new Scene(sandbox, driver, passenger, driver);
  await addFriend(passenger);
  await scene.message();
  await scene.share();
  const trip = await scene.ride();
  await stayAt({ driver, trip }, findRoadPoint(trip, 0.1), 1);
  await passenger.call(sendSosContract, { id: trip.id });
  await passenger.call(reviewBookingContract, { id: (await scene.completedBooking()).id, stars: 5, text: 'On time' });
  await driver.call(setPayoutAccountContract, { accountToken: 'acct_ok' });
  await sandbox.advance(PAID_OUT_AFTER_MIN);
  await scene.series();
  const evening = await publishTrip(driver, { time: '19:00' });
  await passenger.call(cancelBookingContract, { id: (await confirmSeat(passenger, driver, evening)).id });
  await bookSeat(passenger, evening);
}

const database = await createServerDatabase();
const server = await startServer(database.env);
await useProduct(server).finally(() => server.stop());
const dump = execFileSync(postgresProgram('pg_dump'), ['--no-owner', '--no-privileges', database.url], {
  encoding: 'utf8',
});
// Only recent versions of psql know these two commands.
const portable = dump.replace(/^\\(un)?restrict .*$/gm, '');
writeFileSync(assetPath(`backend/prisma/releases/${manifest.version}.sql.gz`), gzipSync(portable));
await database.remove();
