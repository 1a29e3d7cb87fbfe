// Blocks and deletions that land while a trip is under way, where safety, money and accounts meet.
import { getBookingContract, startTripContract } from '@carpool/domain/contracts/booking-contract';
import { blockUserContract } from '@carpool/domain/contracts/moderation-contract';
import { sendSosContract } from '@carpool/domain/contracts/safety-contract';
import { getLiveTripContract, shareTripContract } from '@carpool/domain/contracts/tracking-contract';
import { deleteMeContract } from '@carpool/domain/contracts/user-contract';
import { advanceTo, bookSeat, confirmSeat } from '../../harness/booking-fixtures';
import { publishImminentTrip, startRide } from '../../harness/ride-fixtures';
import { insertBlock } from '../dao/moderation-dao';
import { useMoneyServer } from './money-setup';

const { server, setUp } = useMoneyServer();

test('a request that was never accepted gives no link, route or plate when the driver ends it on the road', async () => {
  const [driver, stranger] = [await server().createUser(), await server().createUser()];
  const trip = await publishImminentTrip(driver);
  await bookSeat(stranger, trip);
  await driver.call(startTripContract, trip);
  await driver.call(blockUserContract, stranger);

  expect((await stranger.attempt(shareTripContract, trip)).status).toBe(404);
  expect((await stranger.attempt(getLiveTripContract, trip)).status).toBe(404);
});

test('a driver who deletes their account on the road is still named in an SOS, and is erased an hour later', async () => {
  const { trip, driver, passenger, friend } = await startRide(server());
  await driver.call(deleteMeContract, { confirm: true });
  await passenger.call(sendSosContract, trip);
  expect(await server().readOutbox(friend)).toEqual([expect.stringMatching(/plate ABC 123, driven by Luc Côté/)]);

  await server().advance(62);
  const { db } = server().app;
  expect(await db.user.findUnique({ where: { id: driver.id } })).toMatchObject({ name: '', contact: null });
  expect(await db.vehicle.findUnique({ where: { id: trip.vehicleId } })).toMatchObject({ plate: 'ABC 123' });
});

test('with no alert, that driver’s plate is erased too', async () => {
  const { trip, driver } = await startRide(server());
  await driver.call(deleteMeContract, { confirm: true });
  await server().advance(62);
  expect(await server().app.db.vehicle.findUnique({ where: { id: trip.vehicleId } })).toMatchObject({ plate: '' });
});

test('a block after the pickup time does not pay out a promo on a trip that was never started', async () => {
  const { driver, ana, ben, trip } = await setUp();
  const withPromo = await confirmSeat(ana, driver, trip, { promoCode: 'WELCOME' });
  const without = await confirmSeat(ben, driver, trip, { seatNumbers: [2] });
  await advanceTo(driver, trip.departAt, 1);
  for (const passenger of [ana, ben]) await passenger.call(blockUserContract, driver);

  await advanceTo(driver, trip.arriveAt, 31 * 60);
  expect(await driver.call(getBookingContract, withPromo)).toMatchObject({ earningCents: 2000, earningState: 'held' });
  expect(await driver.call(getBookingContract, without)).toMatchObject({ earningCents: 2000, earningState: 'due' });
});

test('a block that was stored just before a crash still cancels its booking, and no other', async () => {
  const { driver, ana, ben, trip } = await setUp();
  const blocked = await confirmSeat(ana, driver, trip);
  const other = await confirmSeat(ben, driver, trip, { seatNumbers: [2] });
  const { db, clock } = server().app;
  await insertBlock(db, { blockerId: driver.id, blockedId: ana.id }, clock.now());

  await server().advance(1);

  const cancelled = { status: 'cancelled', refundedCents: blocked.totalCents };
  expect(await ana.call(getBookingContract, blocked)).toMatchObject(cancelled);
  expect(await ben.call(getBookingContract, other)).toMatchObject({ status: 'confirmed' });
});

test('the notice of a cancellation by deletion says whom it is from', async () => {
  const { driver, ana, trip } = await setUp();
  await confirmSeat(ana, driver, trip);
  await driver.call(deleteMeContract, { confirm: true });
  expect((await server().readOutbox(ana.user.contact)).at(-1)).toMatch(/^Former member \(Montréal → Québec/);
});
