// `npm run drive`: drives a demo trip on a running sandbox, so that anyone can watch Live trip and the share page.
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { completeTripContract, startTripContract } from '@carpool/domain/contracts/booking-contract';
import { addContactContract } from '@carpool/domain/contracts/safety-contract';
import { sendTripPingsContract, shareTripContract } from '@carpool/domain/contracts/tracking-contract';
import type { Trip } from '@carpool/domain/contracts/trip-contract';
import { SECOND_MS } from '@carpool/domain/utils/duration';
import { Command, InvalidArgumentError } from 'commander';
import { ApiClient, type UserClient } from '../harness/api-client';
import { advanceTo, confirmSeat } from '../harness/booking-fixtures';
import { publishImminentTrip } from '../harness/ride-fixtures';
import { findRoadPoint, passTime } from '../harness/tracking-fixtures';
import { readSettings } from '../src/config/settings';
import { localUrl } from '../src/open-app';

const RIDER = 'rider@demo.example';
const FRIEND = 'friend@demo.example';
/** The car is off its route between these shares of the way, well clear of both cities. */
const DETOUR = { from: 0.45, to: 0.52, asideM: 4000 };

interface Options {
  offRoute?: boolean;
  seconds: number;
}

function readSeconds(text: string): number {
  if (!(Number(text) >= 0)) throw new InvalidArgumentError('Give a number of seconds.');
  return Number(text);
}

async function drive(driver: UserClient, trip: Trip, { offRoute, seconds }: Options): Promise<void> {
  for (let minute = 0; minute < trip.durationMin; minute++) {
    const pings = await passTime(driver, 1, (passed) => {
      const share = (minute + passed) / trip.durationMin;
      return findRoadPoint(trip, share, offRoute && share > DETOUR.from && share < DETOUR.to ? DETOUR.asideM : 0);
    });
    await driver.call(sendTripPingsContract, { id: trip.id, pings });
    await sleep((seconds * SECOND_MS) / trip.durationMin);
  }
}

async function runDemo(options: Options): Promise<void> {
  const sandbox = new ApiClient(localUrl(readSettings('sandbox', process.env)));
  const driver = await sandbox.createUser('Demo Live Driver', `${randomUUID()}@demo.example`);
  const rider = await sandbox.createUser('Demo Rider', RIDER);
  await rider.call(addContactContract, { name: 'Demo Friend', phoneOrEmail: FRIEND });
  const trip = await publishImminentTrip(driver);
  await confirmSeat(rider, driver, trip);
  await advanceTo(sandbox, trip.departAt);
  await driver.call(startTripContract, { id: trip.id });
  const share = await rider.call(shareTripContract, { id: trip.id });
  console.log(`Driving Montréal → Québec. The sandbox’s clock moves on by ${trip.durationMin} minutes.\n`);
  console.log(`  Share page  ${share.url}`);
  console.log(`  Live trip   ${sandbox.url}/app/trip/${trip.id}/live  (sign in as ${RIDER})`);
  console.log(`  Letters     ${sandbox.url}/sandbox/outbox?to=${FRIEND}\n`);
  await drive(driver, trip, options);
  await driver.call(completeTripContract, { id: trip.id });
  console.log('The trip is completed.');
}

await new Command('npm run drive --')
  .description('Drive a demo trip on the sandbox that is running at PORT.')
  .option('--off-route', 'leave the route halfway, which raises an alert')
  .option('--seconds <count>', 'how long the drive takes', readSeconds, 300)
  .action(runDemo)
  .parseAsync()
  .catch((error: Error) => {
    console.error(error.cause ? 'No sandbox answered. Run `npm start` first, with the same PORT.' : error.message);
    process.exitCode = 1;
  });
