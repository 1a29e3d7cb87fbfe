import { getBookingContract } from '@carpool/domain/contracts/booking-contract';
import { getQuoteContract } from '@carpool/domain/contracts/checkout-contract';
import { addContactContract } from '@carpool/domain/contracts/safety-contract';
import { getTripContract } from '@carpool/domain/contracts/trip-contract';
import {
  deleteMeContract,
  getMeContract,
  getProfileContract,
  setPhotoContract,
  submitIdentityContract,
} from '@carpool/domain/contracts/user-contract';
import type { UserClient } from '../../harness/api-client';
import { chooseSeats, confirmSeat, readIntents } from '../../harness/booking-fixtures';
import { createPicture } from '../../harness/pictures';
import { connectAs } from '../../harness/socket-client';
import { startTestApp, type TestApp } from '../../harness/test-app';
import { draftTrip, publishTrip } from '../../harness/trip-fixtures';
import { inTransaction } from '../dao/database';
import { closeAccount } from '../service/closure-service';
import { reconcile } from '../service/reconcile-service';

let server: TestApp;
beforeAll(async () => {
  server = await startTestApp();
});
afterAll(() => server.stop());

const deleteAccount = (user: UserClient) => user.call(deleteMeContract, { confirm: true });

async function verify(user: UserClient, document: Buffer) {
  await user.call(submitIdentityContract, { consent: 'true' }, { files: { document, selfie: await createPicture() } });
  return user;
}

async function arrangeRide(driver: UserClient, passenger: UserClient) {
  const trip = await publishTrip(driver);
  return { trip, booking: await confirmSeat(passenger, driver, trip, { promoCode: undefined }) };
}

/** The tables, other than the sandbox's own outbox, in which some text appears. */
async function findTablesHolding(text: string) {
  const { pool } = server.app;
  const { rows } = await pool.query(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'sandbox_outbox'`,
  );
  const holding = [];
  for (const { tablename } of rows) {
    if ((await pool.query(`SELECT FROM ${tablename} t WHERE t::text ILIKE $1`, [`%${text}%`])).rowCount)
      holding.push(tablename);
  }
  return holding.sort();
}

test('deleting refunds live bookings, erases what the user gave us and keeps the ledger', async () => {
  const passenger = await server.createUser('Zebulon Test', 'zebulon@example.com');
  const driver = await server.createUser();
  const { booking } = await arrangeRide(driver, passenger);
  const { photoUrl } = await passenger.call(setPhotoContract, {}, { files: { photo: await createPicture() } });
  await passenger.call(addContactContract, { name: 'Friend of Zebulon', phoneOrEmail: 'friend@example.com' });
  await draftTrip(passenger);
  const chat = await connectAs(passenger);
  await chat.send(booking.threadId, 'This is Zebulon');
  expect(await findTablesHolding('zebulon')).toEqual(expect.arrayContaining(['messages', 'users']));

  await deleteAccount(passenger);

  expect(await findTablesHolding('zebulon')).toEqual([]);
  expect(await server.app.db.vehicle.findFirst({ where: { ownerId: passenger.id } })).toMatchObject({ plate: '' });
  expect((await fetch(server.url + photoUrl)).status).toBe(404);
  expect((await passenger.attempt(getMeContract, {})).status).toBe(401);
  expect((await server.attempt(getProfileContract, passenger)).status).toBe(404);
  expect(chat.socket.connected).toBe(false);
  expect(await driver.call(getBookingContract, booking)).toMatchObject({
    status: 'cancelled',
    refundedCents: booking.totalCents,
  });
  expect(await findTablesHolding(booking.id)).toContain('ledger_entries');
  expect((await reconcile(server.app)).differences).toEqual([]);
});

test('a driver who deletes their account refunds their passengers, and the strike follows their contact and their ID', async () => {
  const document = await createPicture();
  const driver = await verify(await server.signIn('514 555-0199'), document);
  const passenger = await server.createUser();
  const { trip, booking } = await arrangeRide(driver, passenger);
  await deleteAccount(driver);

  expect((await passenger.call(getTripContract, trip)).status).toBe('cancelled');
  expect(await readIntents(passenger)).toMatchObject([{ refundedCents: booking.totalCents }]);
  const sameContact = await server.signIn('+15145550199');
  expect(sameContact.id).not.toBe(driver.id);
  expect(sameContact.user).toMatchObject({ strikes: 1, idStatus: 'none' });
  const sameId = await verify(await server.signIn(), document);
  expect(await sameId.call(getMeContract, {})).toMatchObject({ strikes: 1, idStatus: 'verified' });
});

test('a spent welcome bonus does not come back with a new account', async () => {
  const driver = await server.createUser();
  const first = await server.createUser('First', 'again@example.com');
  const { trip, booking } = await arrangeRide(driver, first);
  expect(booking.discountCents).toBeGreaterThan(0);
  await server.advance((Date.parse(trip.departAt) - server.app.clock.now().getTime()) / 60_000 - 60);
  await deleteAccount(first);
  const second = await server.createUser('Second', 'again@example.com');
  expect((await second.call(getQuoteContract, chooseSeats(trip))).discountCents).toBe(0);
});

test('the sweep settles a suspension that a crash left halfway', async () => {
  const passenger = await server.createUser('Suspended', 'suspended@example.com');
  const { booking } = await arrangeRide(await server.createUser(), passenger);
  await inTransaction(server.app, (tx) => closeAccount(server.app, tx, passenger.id, 'suspendedAt'));
  await server.advance(2);
  expect(await readIntents(passenger)).toMatchObject([{ refundedCents: booking.totalCents }]);
  await expect(server.signIn('suspended@example.com')).rejects.toThrow('account_suspended');
});
