// Off-route, stopped and SOS alerts: when they go out, and to whom.
import {
  cancelBookingContract,
  completeTripContract,
  startTripContract,
} from '@carpool/domain/contracts/booking-contract';
import { updateMeContract } from '@carpool/domain/contracts/user-contract';
import { addContactContract, answerFineContract, sendSosContract } from '@carpool/domain/contracts/safety-contract';
import * as tracking from '@carpool/domain/contracts/tracking-contract';
import type { UserClient } from '../../harness/api-client';
import { advanceTo, confirmSeat } from '../../harness/booking-fixtures';
import { connectAs, type SocketClient } from '../../harness/socket-client';
import { startTestApp, type TestApp } from '../../harness/test-app';
import { addFriend, publishImminentTrip, startRide, type StartedRide } from '../../harness/ride-fixtures';
import { findRoadPoint, passTime, stayAt } from '../../harness/tracking-fixtures';
import { requirePlace } from '../geo/place-catalogue';
import { provisionUser } from '../service/user-service';

let sandbox: TestApp;
const sockets: SocketClient[] = [];

beforeAll(async () => void (sandbox = await startTestApp()));
afterEach(() => sockets.splice(0).forEach(({ socket }) => socket.close()));
afterAll(() => sandbox.stop());

async function listen(user: UserClient) {
  sockets.push(await connectAs(user));
  return sockets.at(-1)!;
}

async function makeAgent(user: UserClient) {
  await provisionUser(sandbox.app, user.user.contact, { isAgent: true });
  return user;
}

async function listKinds({ passenger, trip }: Pick<StartedRide, 'passenger' | 'trip'>) {
  return (await passenger.call(tracking.getLiveTripContract, { id: trip.id })).alerts.map(({ kind }) => kind);
}

const readAlerts = async (to: string) => (await sandbox.readOutbox(to)).filter((body) => /Safety alert|SOS/.test(body));

describe('off route', () => {
  test('3 km off for 3 minutes reaches the passenger, their contacts and support, and not the driver', async () => {
    const ride = await startRide(sandbox);
    const { trip, driver, passenger, friend } = ride;
    const driversFriend = await addFriend(driver);
    const agent = await makeAgent(await sandbox.createUser());
    const [passengers, drivers, agents] = [await listen(passenger), await listen(driver), await listen(agent)];
    const aside = findRoadPoint(trip, 0.5, 3000);

    await stayAt(ride, aside, 2.5);
    expect(await listKinds(ride)).toEqual([]);
    await stayAt(ride, aside, 0.25);

    const alert = { kind: 'offroute', tripId: trip.id, userId: passenger.id, ...aside };
    expect(await passengers.heard('alert:new')).toMatchObject([alert]);
    expect(await agents.heard('alert:new')).toMatchObject([alert]);
    expect(await readAlerts(friend)).toEqual([expect.stringMatching(/Ana Roy.*off route[^]*plate ABC 123/)]);
    expect(await readAlerts(passenger.user.contact)).toHaveLength(1);
    expect(await drivers.heard('alert:new')).toEqual([]);
    expect(await listKinds({ passenger: driver, trip })).toEqual([]);
    expect([...(await readAlerts(driver.user.contact)), ...(await readAlerts(driversFriend))]).toEqual([]);
  });

  test('it goes once for each episode', async () => {
    const ride = await startRide(sandbox);
    await stayAt(ride, findRoadPoint(ride.trip, 0.5, 3000), 4);
    await stayAt(ride, findRoadPoint(ride.trip, 0.5, 5000), 10);
    expect(await listKinds(ride)).toEqual(['offroute']);

    await stayAt(ride, findRoadPoint(ride.trip, 0.55));
    await stayAt(ride, findRoadPoint(ride.trip, 0.6, 3000), 3);
    expect(await readAlerts(ride.friend)).toHaveLength(2);
  });

  test('late, repeated and shuffled batches raise the same one alert', async () => {
    const ride = await startRide(sandbox);
    const pings = await passTime(sandbox, 4, (share) => findRoadPoint(ride.trip, 0.5 + share / 50, 3500));
    const send = (batch: tracking.Ping[]) =>
      ride.driver.call(tracking.sendTripPingsContract, { id: ride.trip.id, pings: batch });

    await send(pings.slice(8).reverse());
    expect(await listKinds(ride)).toEqual([]);
    await send(pings.slice(2, 8));
    expect(await listKinds(ride)).toEqual(['offroute']);
    await send([...pings, ...pings]);

    const view = await ride.passenger.call(tracking.getLiveTripContract, { id: ride.trip.id });
    expect(view).toMatchObject({ position: pings.at(-1), alerts: [{ kind: 'offroute' }] });
  });

  test('a return to the route starts the three minutes again, and 1.5 km is not off it', async () => {
    const ride = await startRide(sandbox);
    await stayAt(ride, findRoadPoint(ride.trip, 0.5, 3000), 2);
    await stayAt(ride, findRoadPoint(ride.trip, 0.5, 1500), 5);
    await stayAt(ride, findRoadPoint(ride.trip, 0.5, 3000), 2);
    expect(await listKinds(ride)).toEqual([]);
  });

  test('other streets of the trip’s own cities raise nothing', async () => {
    const ride = await startRide(sandbox);
    await advanceTo(sandbox, ride.trip.departAt);
    await stayAt(ride, { lat: 45.4945, lng: -73.6885 }, 10);
    expect(await listKinds(ride)).toEqual([]);
  });

  test('driving on beyond the destination without calling there is off route', async () => {
    const ride = await startRide(sandbox);
    await stayAt(ride, findRoadPoint(ride.trip, 0.8));
    await stayAt(ride, requirePlace('baie-saint-paul-qc'), 3);
    expect(await listKinds(ride)).toEqual(['offroute']);
  });

  test('a driver who forgets to complete the trip alarms nobody on the way home', async () => {
    const ride = await startRide(sandbox);
    await advanceTo(sandbox, ride.trip.arriveAt);
    await stayAt(ride, ride.trip.destPlace);
    await stayAt(ride, findRoadPoint(ride.trip, 0.7, 8000), 25);
    const view = await ride.passenger.call(tracking.getLiveTripContract, { id: ride.trip.id });
    expect(view).toMatchObject({ stage: 'arrived', position: null, alerts: [] });
  });

  test('only those whose leg it is are warned', async () => {
    const [driver, early, late] = [await sandbox.createUser(), await sandbox.createUser(), await sandbox.createUser()];
    const published = await publishImminentTrip(driver, {
      originId: 'toronto-on',
      stopIds: ['kingston-on'],
      destId: 'montreal-qc',
    });
    await confirmSeat(early, driver, published, { dropoffId: 'kingston-on' });
    await confirmSeat(late, driver, published, { pickupId: 'kingston-on' });
    const trip = await driver.call(startTripContract, { id: published.id });
    const countAlerts = async () => [
      (await listKinds({ passenger: early, trip })).length,
      (await listKinds({ passenger: late, trip })).length,
    ];

    await stayAt({ driver, trip }, findRoadPoint(trip, 0.25, -5000), 3);
    expect(await countAlerts()).toEqual([1, 0]);
    await stayAt({ driver, trip }, findRoadPoint(trip, 0.7));
    await stayAt({ driver, trip }, findRoadPoint(trip, 0.7, -5000), 3);
    expect(await countAlerts()).toEqual([1, 1]);
  });
});

describe('stopped', () => {
  test('20 minutes within GPS jitter raises one alert', async () => {
    const ride = await startRide(sandbox);
    const wander = (share: number) => findRoadPoint(ride.trip, 0.5, 50 * Math.sin(share * 100));
    const send = async (minutes: number) =>
      ride.driver.call(tracking.sendTripPingsContract, {
        id: ride.trip.id,
        pings: await passTime(sandbox, minutes, wander),
      });

    await send(19);
    expect(await listKinds(ride)).toEqual([]);
    await send(2);
    await send(30);
    expect(await readAlerts(ride.friend)).toEqual([expect.stringContaining('stopped for 20 minutes')]);
  });

  test('silence and slow traffic are not stops', async () => {
    const ride = await startRide(sandbox);
    await stayAt(ride, findRoadPoint(ride.trip, 0.5));
    await sandbox.advance(45);
    const pings = await passTime(sandbox, 30, (share) => findRoadPoint(ride.trip, 0.6 + share / 250));
    await ride.driver.call(tracking.sendTripPingsContract, { id: ride.trip.id, pings });
    expect(await listKinds(ride)).toEqual([]);
  });

  test('waiting at a stop or for a ferry raises nothing', async () => {
    const viaStop = await startRide(sandbox, { stopIds: ['drummondville-qc'] });
    await stayAt(viaStop, requirePlace('drummondville-qc'), 30);
    expect(await listKinds(viaStop)).toEqual([]);

    const byFerry = await startRide(sandbox, { originId: 'vancouver-bc', destId: 'victoria-bc' });
    const { trip } = byFerry;
    await stayAt(byFerry, findRoadPoint(trip, (trip.ferries[0]!.fromKm - 1) / trip.distanceKm), 60);
    expect(await listKinds(byFerry)).toEqual([]);
  });
});

describe('SOS', () => {
  test('it reaches the sender’s contacts and support, and nobody in the car by any means', async () => {
    const [driver, sender, other] = [
      await sandbox.createUser(),
      await sandbox.createUser('Ana'),
      await sandbox.createUser(),
    ];
    const trip = await publishImminentTrip(driver);
    const id = trip.id;
    await confirmSeat(sender, driver, trip);
    await confirmSeat(other, driver, trip, { seatNumbers: [2] });
    await driver.call(startTripContract, { id });
    const friend = await addFriend(sender);
    const mates = [await makeAgent(driver), other];
    for (const mate of mates) await sender.call(addContactContract, { name: 'Mate', phoneOrEmail: mate.user.contact });
    const mateSockets = await Promise.all(mates.map(listen));
    const agents = await listen(await makeAgent(await sandbox.createUser()));
    const { token, sentTo } = await sender.call(tracking.shareTripContract, { id });
    expect(sentTo).toHaveLength(3);

    const sos = await sender.call(sendSosContract, { id, lat: 45.88, lng: -72.48 });
    await sender.call(answerFineContract, { id });

    expect(sos).toMatchObject({ kind: 'sos', userId: sender.id, lat: 45.88, near: 'Drummondville, QC' });
    expect(await agents.heard('alert:new')).toEqual([sos]);
    expect(await readAlerts(friend)).toEqual([expect.stringMatching(new RegExp(`^SOS: Ana[^]*${token}$`))]);
    expect((await sandbox.call(tracking.getSharedTripContract, { token })).alerts).toMatchObject([{ id: sos.id }]);
    for (const [index, mate] of mates.entries()) {
      const link = await mate.call(tracking.shareTripContract, { id });
      expect((await sandbox.call(tracking.getSharedTripContract, link)).alerts).toEqual([]);
      expect(await listKinds({ passenger: mate, trip })).toEqual([]);
      expect([
        ...(await mateSockets[index]!.heard('alert:new')),
        ...(await mateSockets[index]!.heard('alert:fine')),
      ]).toEqual([]);
      expect((await sandbox.readOutbox(mate.user.contact)).join()).not.toMatch(/SOS|I’m fine|\/share\//);
    }
  });

  test('a link that was sent to a contact who then joins the car goes on working, without the SOS', async () => {
    const [driver, sender, mate] = [await sandbox.createUser(), await sandbox.createUser(), await sandbox.createUser()];
    const trip = await publishImminentTrip(driver);
    await confirmSeat(sender, driver, trip);
    const friend = await addFriend(sender);
    await sender.call(addContactContract, { name: 'Mate', phoneOrEmail: mate.user.contact });
    const { token, sentTo } = await sender.call(tracking.shareTripContract, trip);
    expect((await sandbox.readOutbox(mate.user.contact)).join()).toContain(token);
    await confirmSeat(mate, driver, trip, { seatNumbers: [2] });

    await sender.call(sendSosContract, { id: trip.id });

    expect((await sandbox.call(tracking.getSharedTripContract, { token })).alerts).toEqual([]);
    expect(await readAlerts(mate.user.contact)).toEqual([]);
    expect(await readAlerts(friend)).toEqual([expect.stringMatching(/^SOS/)]);
    expect(await listKinds({ passenger: sender, trip })).toEqual(['sos']);
    expect(await sender.call(tracking.shareTripContract, trip)).toMatchObject({ token, sentTo });
  });

  test('repeated presses are one alert, at the last known position, until "I’m fine"', async () => {
    const ride = await startRide(sandbox);
    const { passenger, friend, trip } = ride;
    const position = findRoadPoint(trip, 0.3);
    await stayAt(ride, position);

    const presses = await Promise.all([1, 2, 3].map(() => passenger.call(sendSosContract, { id: trip.id })));
    expect(presses).toMatchObject([position, presses[0]!, presses[0]!]);
    await passenger.call(answerFineContract, { id: trip.id });
    expect((await passenger.attempt(answerFineContract, { id: trip.id })).error?.code).toBe('no_open_alert');
    await passenger.call(sendSosContract, { id: trip.id });

    const letters = (await sandbox.readOutbox(friend)).map((body) => /SOS|I’m fine/.exec(body)?.[0]);
    expect(letters).toEqual(['SOS', 'I’m fine', 'SOS']);
  });

  test('a second press brings the position that the first lacked', async () => {
    const { passenger, friend, trip } = await startRide(sandbox);
    const { id } = await passenger.call(sendSosContract, { id: trip.id });
    await passenger.call(sendSosContract, { id: trip.id, lat: 45.88, lng: -72.48 });

    const { token } = await passenger.call(tracking.shareTripContract, { id: trip.id });
    expect((await sandbox.call(tracking.getSharedTripContract, { token })).alerts).toMatchObject([{ id, lat: 45.88 }]);
    expect(await readAlerts(friend)).toHaveLength(1);
  });

  test('a driver’s goes to their own contacts, in their language', async () => {
    const { driver, trip, friend } = await startRide(sandbox);
    const driversFriend = await addFriend(driver);
    await driver.call(updateMeContract, { language: 'fr' });
    expect(await driver.call(sendSosContract, { id: trip.id })).toMatchObject({ lat: null, lng: null });
    expect(await sandbox.readOutbox(driversFriend)).toEqual([expect.stringContaining('Luc Côté a besoin d’aide')]);
    expect(await sandbox.readOutbox(friend)).toEqual([]);
  });

  test('the driver can’t take it away by dropping the passenger or completing; it ends an hour later', async () => {
    const { driver, passenger, trip, bookingId } = await startRide(sandbox);
    const press = async (user: UserClient) => (await user.attempt(sendSosContract, { id: trip.id })).status;
    await driver.call(cancelBookingContract, { id: bookingId });
    await advanceTo(sandbox, trip.departAt);
    await driver.call(completeTripContract, { id: trip.id });

    expect([await press(passenger), await press(await sandbox.createUser())]).toEqual([200, 404]);
    await sandbox.advance(60);
    expect(await press(passenger)).toBe(409);
  });
});
