// Pings, the live view, trusted contacts, shared links, and what is kept afterwards.
import {
  cancelBookingContract,
  completeTripContract,
  startTripContract,
} from '@carpool/domain/contracts/booking-contract';
import {
  addContactContract,
  listContactsContract,
  removeContactContract,
} from '@carpool/domain/contracts/safety-contract';
import * as tracking from '@carpool/domain/contracts/tracking-contract';
import { DAY_MS, MINUTE_MS } from '@carpool/domain/utils/duration';
import { advanceTo, bookSeat, confirmSeat } from '../../harness/booking-fixtures';
import { connectAs } from '../../harness/socket-client';
import { startTestApp, type TestApp } from '../../harness/test-app';
import { addFriend, publishImminentTrip, startRide } from '../../harness/ride-fixtures';
import { findRoadPoint, passTime, stayAt } from '../../harness/tracking-fixtures';
import { publishTrip } from '../../harness/trip-fixtures';
import { decodePath, measureM } from '../geo/geometry';
import { requirePlace } from '../geo/place-catalogue';
import { eraseSafetyRecords } from '../service/safety-retention-service';

let sandbox: TestApp;
beforeAll(async () => void (sandbox = await startTestApp()));
afterAll(() => sandbox.stop());

const pingNow = (position = { lat: 45.5, lng: -73.5 }) => passTime(sandbox, 0.25, () => position);
const readLink = ({ token }: { token: string }) => sandbox.attempt(tracking.getSharedTripContract, { token });

describe('pings', () => {
  test('only the driver of a started trip moves the car', async () => {
    const [driver, passenger] = [await sandbox.createUser(), await sandbox.createUser()];
    const trip = await publishImminentTrip(driver);
    await confirmSeat(passenger, driver, trip);
    const send = async (user = driver) =>
      user.attempt(tracking.sendTripPingsContract, { id: trip.id, pings: await pingNow() });

    expect((await send()).error?.code).toBe('trip_not_started');
    await driver.call(startTripContract, { id: trip.id });
    expect([(await send(passenger)).status, (await send()).status]).toEqual([403, 200]);
    expect((await driver.call(tracking.listFeedsContract, {})).feeds).toEqual([{ kind: 'trip', id: trip.id }]);
    await advanceTo(sandbox, trip.departAt);
    await driver.call(completeTripContract, { id: trip.id });
    expect((await send()).error?.code).toBe('trip_completed');
    expect((await driver.call(tracking.listFeedsContract, {})).feeds).toEqual([]);
  });

  test('the newest goes live to both sides, and a late one doesn’t move the car back', async () => {
    const { driver, passenger, trip } = await startRide(sandbox);
    const listeners = [
      await connectAs(driver),
      await connectAs(passenger),
      await connectAs(await sandbox.createUser()),
    ];
    const pings = await passTime(sandbox, 2, (share) => findRoadPoint(trip, share / 100));

    await driver.call(tracking.sendTripPingsContract, { id: trip.id, pings: pings.slice(4) });
    await driver.call(tracking.sendTripPingsContract, { id: trip.id, pings: pings.slice(0, 4) });

    const newest = [{ ...pings.at(-1), tripId: trip.id }];
    expect(await Promise.all(listeners.map((listener) => listener.heard('ping:new')))).toEqual([newest, newest, []]);
    listeners.forEach(({ socket }) => socket.close());
  });

  test('one from the future is refused by name, so that it can’t hide the real ones', async () => {
    const { driver, trip } = await startRide(sandbox);
    const pings = [...(await pingNow()), { lat: 45, lng: -73, at: '2100-01-01T00:00:00Z' }];
    const { status, error } = await driver.attempt(tracking.sendTripPingsContract, { id: trip.id, pings });
    expect([status, Object.keys(error!.fields!)]).toEqual([400, ['pings.1.at']]);
  });

  test('the ETA follows the car, at the drop-off’s offset', async () => {
    const ride = await startRide(sandbox);
    const readEta = async () => (await ride.passenger.call(tracking.getLiveTripContract, { id: ride.trip.id })).etaAt;
    expect(await readEta()).toBe(ride.trip.arriveAt);

    await advanceTo(sandbox, ride.trip.departAt, 40);
    await stayAt(ride, ride.trip.originPlace);
    const etaAt = await readEta();
    expect((Date.parse(etaAt) - Date.parse(ride.trip.arriveAt)) / MINUTE_MS).toBeCloseTo(40, -0.5);
    expect(etaAt).toMatch(/-0[45]:00$/);
  });
});

test('a passenger’s view, link and track cover their own leg, and a mere request sees nothing', async () => {
  const [driver, passenger, asker] = [
    await sandbox.createUser(),
    await sandbox.createUser(),
    await sandbox.createUser(),
  ];
  const stopIds = ['belleville-on', 'cornwall-on'];
  const trip = await publishImminentTrip(driver, { originId: 'toronto-on', stopIds, destId: 'montreal-qc' });
  const id = trip.id;
  await confirmSeat(passenger, driver, trip, { pickupId: stopIds[0], dropoffId: stopIds[1] });
  await bookSeat(asker, trip, { seatNumbers: [2] });
  expect((await asker.attempt(tracking.getLiveTripContract, { id })).status).toBe(404);
  await driver.call(startTripContract, { id });
  const link = await passenger.call(tracking.shareTripContract, { id });
  const listener = await connectAs(passenger);
  const expectLeg = (polyline: string) => {
    const path = decodePath(polyline);
    expect(measureM(path[0]!, requirePlace(stopIds[0]!))).toBeLessThan(1000);
    expect(measureM(path.at(-1)!, requirePlace(stopIds[1]!))).toBeLessThan(1000);
  };

  const seen = [];
  for (const [from, to] of [
    [0, 0.1],
    [0.1, 0.6],
    [0.6, 0.95],
  ] as const) {
    const pings = await passTime(sandbox, 120, (share) => findRoadPoint(trip, from + (to - from) * share));
    await driver.call(tracking.sendTripPingsContract, { id, pings });
    const { stage, position, polyline } = (await readLink(link)).data!;
    expectLeg(polyline);
    seen.push([stage, position !== null]);
  }

  expect(seen).toEqual([
    ['upstream', false],
    ['under_way', true],
    ['arrived', false],
  ]);
  expect(await listener.heard('ping:new')).toHaveLength(1);
  listener.socket.close();
  await driver.call(completeTripContract, { id });
  await sandbox.advance(1);
  expectLeg((await passenger.call(tracking.getLiveTripContract, { id })).track!);
});

test('a user keeps five contacts, each once however it is typed', async () => {
  const [user, other] = [await sandbox.createUser(), await sandbox.createUser()];
  const add = (name: string, phoneOrEmail: string) => user.attempt(addContactContract, { name, phoneOrEmail });
  const { id } = (await add('Mum', '514 555-0142')).data!;
  for (let count = 1; count < 5; count++) await addFriend(user);

  expect((await add('Maman', '(514) 555 0142')).data).toEqual({
    id,
    userId: user.id,
    name: 'Maman',
    phoneOrEmail: '+15145550142',
  });
  expect((await add('Sixth', 'six@example.com')).error?.code).toBe('too_many_contacts');
  expect((await add('Nobody', '555')).error?.fields).toHaveProperty('phoneOrEmail');
  expect((await other.attempt(removeContactContract, { id })).status).toBe(404);
  await user.call(removeContactContract, { id });
  expect((await user.call(listContactsContract, {})).contacts).toHaveLength(4);
});

describe('a link', () => {
  test('goes to each contact once, and needs no token', async () => {
    const ride = await startRide(sandbox);
    const { passenger, driver, trip, friend } = ride;
    const link = await passenger.call(tracking.shareTripContract, { id: trip.id });
    const newcomer = await addFriend(passenger);
    expect(await passenger.call(tracking.shareTripContract, { id: trip.id })).toMatchObject({ url: link.url });
    await stayAt(ride, findRoadPoint(trip, 0.2));

    for (const to of [friend, newcomer])
      expect(await sandbox.readOutbox(to)).toEqual([expect.stringContaining(link.url)]);
    const { data } = await readLink(link);
    expect(data).toMatchObject({
      position: findRoadPoint(trip, 0.2),
      polyline: trip.polyline,
      travellerName: 'Ana Roy',
    });
    expect(JSON.stringify(data)).not.toMatch(new RegExp(`${driver.user.contact}|${passenger.user.contact}`));
    expect((await readLink({ token: 'x'.repeat(43) })).status).toBe(404);
  });

  test('ends when its owner revokes it, or an hour after completion', async () => {
    const { passenger, driver, trip } = await startRide(sandbox);
    const first = await passenger.call(tracking.shareTripContract, { id: trip.id });
    expect((await driver.attempt(tracking.revokeShareContract, first)).status).toBe(404);
    await passenger.call(tracking.revokeShareContract, first);
    const second = await passenger.call(tracking.shareTripContract, { id: trip.id });
    await advanceTo(sandbox, trip.departAt);
    await driver.call(completeTripContract, { id: trip.id });

    await sandbox.advance(59);
    expect([(await readLink(first)).status, (await readLink(second)).status]).toEqual([410, 200]);
    await sandbox.advance(1);
    expect((await readLink(second)).status).toBe(410);
    expect((await passenger.call(tracking.listFeedsContract, {})).feeds).toEqual([]);
  });

  test('shows the passenger’s own position, there alone, even once the driver drops them', async () => {
    const ride = await startRide(sandbox);
    const { passenger, driver, trip, bookingId } = ride;
    const link = await passenger.call(tracking.shareTripContract, { id: trip.id });
    const driversLink = await driver.call(tracking.shareTripContract, { id: trip.id });
    const [own, claimed] = [findRoadPoint(trip, 0.4, 9000), findRoadPoint(trip, 0.4)];
    const sendOwn = async (user = passenger) =>
      user.attempt(tracking.sendSharePingsContract, { id: link.id, pings: await pingNow(own) });

    expect([(await sendOwn(driver)).status, (await sendOwn()).status]).toEqual([404, 200]);
    await stayAt(ride, claimed);
    expect((await readLink(link)).data?.position).toMatchObject(own);
    expect((await readLink(driversLink)).data?.position).toMatchObject(claimed);
    await stayAt(ride, claimed, 3);
    expect((await readLink(link)).data?.position).toMatchObject(claimed);

    await driver.call(cancelBookingContract, { id: bookingId });
    await stayAt(ride, claimed);
    expect((await readLink(link)).data).toMatchObject({ stage: 'cancelled', position: own });
    expect((await passenger.call(tracking.listFeedsContract, {})).feeds).toEqual([{ kind: 'share', id: link.id }]);
  });

  test('is not fed days ahead, and ends with a booking that is cancelled before the trip', async () => {
    const [driver, passenger] = [await sandbox.createUser(), await sandbox.createUser()];
    const trip = await publishTrip(driver);
    const booking = await confirmSeat(passenger, driver, trip);
    const link = await passenger.call(tracking.shareTripContract, { id: trip.id });
    expect((await passenger.call(tracking.listFeedsContract, {})).feeds).toEqual([]);

    await passenger.call(cancelBookingContract, { id: booking.id });
    await advanceTo(sandbox, trip.departAt);
    await driver.call(startTripContract, { id: trip.id });
    expect((await readLink(link)).status).toBe(410);
    expect((await passenger.attempt(tracking.shareTripContract, { id: trip.id })).status).toBe(404);
  });
});

test('a past trip keeps a simplified track; its pings and links go after 30 days, and the track with the account', async () => {
  const { driver, passenger, trip } = await startRide(sandbox);
  const { db } = sandbox.app;
  const where = { tripId: trip.id };
  const readTrack = async () => (await driver.call(tracking.getLiveTripContract, { id: trip.id })).track;
  const countKept = async () => [await db.locationPing.count({ where }), await db.locationShare.count({ where })];
  await passenger.call(tracking.shareTripContract, { id: trip.id });
  const pings = await passTime(sandbox, 170, (share) => findRoadPoint(trip, share));
  await driver.call(tracking.sendTripPingsContract, { id: trip.id, pings });
  await driver.call(completeTripContract, { id: trip.id });

  await sandbox.advance((29 * DAY_MS) / MINUTE_MS);
  expect(await countKept()).toEqual([pings.length, 1]);
  await sandbox.advance((2 * DAY_MS) / MINUTE_MS);
  expect(await countKept()).toEqual([0, 0]);
  const track = decodePath((await readTrack())!);
  expect(track.length).toBeLessThan(pings.length / 2);
  expect(measureM(track.at(-1)!, trip.destPlace)).toBeLessThan(500);

  for (const { id } of [driver, passenger]) await eraseSafetyRecords(db, id);
  expect(await readTrack()).toBeNull();
  expect((await passenger.call(listContactsContract, {})).contacts).toEqual([]);
});
