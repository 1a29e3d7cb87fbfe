// Races between real requests, on PostgreSQL, over two server processes where the clock allows.
import { setTimeout as sleep } from 'node:timers/promises';
import * as booking from '@carpool/domain/contracts/booking-contract';
import { createBookingContract as pay, holdSeatsContract } from '@carpool/domain/contracts/checkout-contract';
import { getEarningsContract, setPayoutAccountContract } from '@carpool/domain/contracts/earnings-contract';
import { blockUserContract } from '@carpool/domain/contracts/moderation-contract';
import { createSandboxPromoContract } from '@carpool/domain/contracts/promo-contract';
import type { Attempt, UserClient } from '../../harness/api-client';
import {
  bookSeat,
  chooseSeats,
  confirmSeat,
  driveTrip,
  prepareOrder,
  readIntents,
} from '../../harness/booking-fixtures';
import { runCarpool } from '../../harness/carpool-command';
import { createServerDatabase, type ScratchDatabase } from '../../harness/scratch-database';
import { startServer, type ServerProcess } from '../../harness/server-process';
import { publishDaily, publishTrip } from '../../harness/trip-fixtures';

let database: ScratchDatabase;
let first: ServerProcess;
let second: ServerProcess;
beforeAll(async () => {
  database = await createServerDatabase();
  first = await startServer(database.env);
  second = await startServer(database.env);
});
afterEach(async () => expect(await runCarpool(['reconcile'], database.env)).toContain('open: 0. Differences: 0.'));
afterAll(async () => {
  await Promise.all([first.stop(), second.stop()]);
  await database.remove();
});

const either = (user: UserClient, index: number) => user.at((index % 2 ? first : second).url);
const createCrowd = (size: number) =>
  Promise.all(Array.from({ length: size }, async (_user, index) => either(await first.createUser(), index)));

function tally(attempts: Attempt<unknown>[]) {
  const counts: Record<string, number> = {};
  for (const { error } of attempts) counts[error?.code ?? 'ok'] = (counts[error?.code ?? 'ok'] ?? 0) + 1;
  return counts;
}

/** The booking is confirmed and paid for, or it is over and has cost nothing. */
async function expectOneOutcome(passenger: UserClient, id: string) {
  const { status, totalCents, refundedCents, paymentIntentId } = await passenger.call(booking.getBookingContract, {
    id,
  });
  const intent = (await readIntents(passenger)).find((found) => found.id === paymentIntentId)!;
  expect(status).not.toBe('requested');
  expect(intent.capturedCents - intent.refundedCents).toBe(status === 'confirmed' ? totalCents : 0);
  expect([intent.released, intent.refundedCents]).toEqual([intent.capturedCents === 0, refundedCents]);
  return status;
}

it('sells the last seat to one of 50, and charges none of the others', async () => {
  const trip = await publishTrip(await first.createUser(), { seatsTotal: 1, seatPriceCents: 2000 });
  const crowd = await createCrowd(50);
  const attempts = await Promise.all(
    crowd.map(async (user) => {
      const hold = await user.attempt(holdSeatsContract, chooseSeats(trip));
      const order = { paymentToken: 'tok_ok', expectedTotalCents: 2200, promoCode: null };
      return hold.data ? user.attempt(pay, { ...order, holdId: hold.data.id }) : hold;
    }),
  );
  expect(tally(attempts)).toEqual({ ok: 1, seat_unavailable: 49 });
  expect((await Promise.all(crowd.map(readIntents))).flat()).toMatchObject([{ authorisedCents: 2200 }]);
});

it('gives a code with 3 uses to 3 of 50', async () => {
  await first.call(createSandboxPromoContract, { code: 'THREE', percentOff: 50, maxUses: 3, listed: false });
  const trips = await publishDaily(await first.createUser(), 50);
  const crowd = await createCrowd(50);
  const orders = await Promise.all(
    crowd.map((user, index) => prepareOrder(user, trips[index]!, { promoCode: 'THREE' })),
  );
  expect(tally(await Promise.all(crowd.map((user, index) => user.attempt(pay, orders[index]!))))).toEqual({
    ok: 3,
    promo_invalid: 47,
  });
  expect((await Promise.all(crowd.map(readIntents))).flat()).toHaveLength(3);
});

it('gives one person’s parallel bookings one welcome bonus', async () => {
  const trips = await publishDaily(await first.createUser(), 10);
  const ana = await first.createUser();
  const orders = await Promise.all(trips.map((trip) => prepareOrder(ana, trip, { promoCode: undefined })));
  expect(tally(await Promise.all(orders.map((order, index) => either(ana, index).attempt(pay, order))))).toEqual({
    ok: 1,
    price_changed: 9,
  });
  expect(await readIntents(ana)).toHaveLength(1);
});

it('captures and refunds once, however often Accept and Cancel are sent', async () => {
  const [driver, ana] = [await first.createUser(), await first.createUser()];
  const { id, totalCents } = await bookSeat(ana, await publishTrip(driver));
  for (const [user, contract] of [
    [driver, booking.acceptBookingContract],
    [ana, booking.cancelBookingContract],
  ] as const) {
    const attempts = await Promise.all(
      Array.from({ length: 10 }, (_try, index) => either(user, index).attempt(contract, { id })),
    );
    expect(attempts.map(({ status }) => status).sort()).toEqual([200, ...Array(9).fill(409)]);
  }
  expect(await readIntents(ana)).toMatchObject([{ capturedCents: totalCents, refundedCents: totalCents }]);
});

it('ends in one state when Accept races a cancellation of the booking or of the trip', async () => {
  const [driver, ana] = [await first.createUser(), await first.createUser()];
  for (const [index, trip] of (await publishDaily(driver, 30)).entries()) {
    const { id } = await bookSeat(ana, trip, { promoCode: 'WELCOME' });
    const cancel = () =>
      index % 3
        ? ana.at(second.url).call(booking.cancelBookingContract, { id })
        : driver.at(second.url).call(booking.cancelTripContract, trip);
    const [accepted] = await Promise.all([
      driver.attempt(booking.acceptBookingContract, { id }),
      sleep(index).then(async () => void (await cancel())),
    ]);
    expect([200, 409]).toContain(accepted.status);
    expect(await expectOneOutcome(ana, id)).toBe('cancelled');
  }
});

it('leaves no live booking behind a block that races a checkout', async () => {
  const driver = await first.createUser();
  const trips = await publishDaily(driver, 20);
  for (const [index, ana] of (await createCrowd(20)).entries()) {
    const order = await prepareOrder(ana, trips[index]!);
    await Promise.all([
      sleep(index).then(() => ana.attempt(pay, order)),
      driver.call(blockUserContract, { id: ana.id }),
    ]);
    expect((await ana.call(booking.listMyBookingsContract, {})).bookings).toEqual([]);
    expect((await readIntents(ana)).filter((intent) => !intent.released)).toEqual([]);
  }
});

// From here on the clock moves, and the second process, which has no Redis to hear of it, is left out.
it('ends in one state when Accept races the expiry', async () => {
  const [driver, ana] = [await first.createUser(), await first.createUser()];
  const requests = [];
  for (const trip of await publishDaily(driver, 30)) requests.push(await bookSeat(ana, trip));
  const accepts = requests.map((request, index) =>
    sleep(10 * index).then(() => driver.attempt(booking.acceptBookingContract, request)),
  );
  const [attempts] = await Promise.all([Promise.all(accepts), first.advance(12 * 60)]);
  await first.advance(1);
  for (const [index, { id }] of requests.entries()) {
    expect(await expectOneOutcome(ana, id)).toBe(attempts[index]!.status === 200 ? 'confirmed' : 'declined');
  }
});

it('pays a balance out once, however many ask at the same time', async () => {
  const [driver, ana] = [await first.createUser(), await first.createUser()];
  const trip = await publishTrip(driver);
  await confirmSeat(ana, driver, trip);
  await driveTrip(driver, trip);
  const saves = Array.from({ length: 10 }, (_save, index) =>
    sleep(20 * index).then(() => driver.call(setPayoutAccountContract, { accountToken: 'acct_ok' })),
  );
  await Promise.all([...saves, first.advance(25 * 60)]);
  expect((await driver.call(getEarningsContract, {})).payouts).toMatchObject([
    { amountCents: trip.seatPriceCents, status: 'paid' },
  ]);
});
