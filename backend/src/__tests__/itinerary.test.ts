import {
  acceptBookingContract,
  cancelBookingContract,
  getBookingContract,
} from '@carpool/domain/contracts/booking-contract';
import { listMessagesContract } from '@carpool/domain/contracts/chat-contract';
import { createBookingContract, holdSeatsContract } from '@carpool/domain/contracts/checkout-contract';
import { getDirectionsContract } from '@carpool/domain/contracts/place-contract';
import { getTripContract, type Stop, type Trip } from '@carpool/domain/contracts/trip-contract';
import { MINUTE_MS } from '@carpool/domain/utils/duration';
import { bookSeat, chooseSeats, confirmSeat, prepareOrder, readIntents } from '../../harness/booking-fixtures';
import { connectAs } from '../../harness/socket-client';
import { startTestApp, type TestApp } from '../../harness/test-app';
import { findMatch, publishTrip, toLegIds } from '../../harness/trip-fixtures';

const TORONTO_MONTREAL = { originId: 'toronto-on', destId: 'montreal-qc', seatsTotal: 7 };

let server: TestApp;
beforeAll(async () => {
  server = await startTestApp();
});
afterAll(() => server.stop());

const minutesBetween = (from: string, to: string) => (Date.parse(to) - Date.parse(from)) / MINUTE_MS;

async function findLeg(trip: Trip, from: string, seat: number) {
  const match = (await findMatch(server, trip, { from }))!;
  return { ...toLegIds(match), seatNumbers: [seat], detourMin: match.detourMin, at: match.pickup.at };
}

test('accepting adds a stop that only those aboard see, with the plate, and cancelling removes it', async () => {
  const [driver, passenger] = [await server.createUser(), await server.createUser()];
  const trip = await publishTrip(driver, { ...TORONTO_MONTREAL, stopIds: ['brockville-on'] });
  const published = await server.call(getTripContract, trip);
  expect(published.vehicle.plate).toBeNull();
  const leg = await findLeg(trip, 'cobourg-on', 1);
  const { id } = await bookSeat(passenger, trip, leg);
  expect(await passenger.call(getTripContract, trip)).toEqual(published);

  await driver.call(acceptBookingContract, { id });
  for (const aboard of [driver, passenger]) {
    const driven = await aboard.call(getTripContract, trip);
    expect(driven.stops).toMatchObject([
      { id: leg.pickupId, etaAt: leg.at, added: true },
      { id: 'brockville-on', added: false },
    ]);
    expect(minutesBetween(trip.stops[0]!.etaAt, driven.stops[1]!.etaAt)).toBe(leg.detourMin);
    expect(minutesBetween(trip.arriveAt, driven.arriveAt)).toBe(leg.detourMin);
    expect(driven.vehicle.plate).toBe('ABC 123');
  }
  expect(await (await server.createUser()).call(getTripContract, trip)).toEqual(published);

  await passenger.call(cancelBookingContract, { id });
  expect(await driver.call(getTripContract, trip)).toEqual(trip);
  expect(await passenger.call(getTripContract, trip)).toEqual(published);
});

test('the line bends to a stop off the highway, beyond the driver’s five', async () => {
  const driver = await server.createUser();
  const stopIds = ['oshawa-on', 'cobourg-on', 'belleville-on', 'brockville-on', 'cornwall-on'];
  const trip = await publishTrip(driver, { ...TORONTO_MONTREAL, stopIds });
  await confirmSeat(await server.createUser(), driver, trip, { pickupId: 'kingston-on.kingston-bus-terminal' });
  const driven = await driver.call(getTripContract, trip);
  expect(driven.stops).toHaveLength(6);
  expect(driven.polyline).not.toBe(trip.polyline);
  expect(driven.distanceKm).toBe(trip.distanceKm);
});

test('a pickup that fits the budget alone but not with another is not offered, held or booked', async () => {
  const [driver, first, second] = [await server.createUser(), await server.createUser(), await server.createUser()];
  const trip = await publishTrip(driver, { ...TORONTO_MONTREAL, maxDetourMin: 3 });
  const [kingston, belleville] = [await findLeg(trip, 'kingston-on', 1), await findLeg(trip, 'belleville-on', 2)];
  const earlyOrder = await prepareOrder(second, trip, belleville);
  const { id } = await bookSeat(first, trip, kingston);

  expect(await findMatch(server, trip, { from: 'belleville-on' })).toBeUndefined();
  expect((await second.attempt(createBookingContract, earlyOrder)).error?.code).toBe('detour_exceeded');
  expect((await second.attempt(holdSeatsContract, chooseSeats(trip, belleville))).error?.code).toBe('detour_exceeded');
  expect((await readIntents(second)).filter(({ released }) => !released)).toEqual([]);
  expect(await findLeg(trip, 'kingston-on', 1)).toMatchObject({ pickupId: kingston.pickupId, detourMin: 0 });

  await first.call(cancelBookingContract, { id });
  expect((await bookSeat(second, trip, belleville)).status).toBe('requested');
});

test('a passenger is told once other pickups have moved their time by more than 5 minutes', async () => {
  const [driver, passenger] = [await server.createUser(), await server.createUser()];
  const trip = await publishTrip(driver, { ...TORONTO_MONTREAL, stopIds: ['cornwall-on'], maxDetourMin: 30 });
  const booking = await confirmSeat(passenger, driver, trip, { pickupId: 'cornwall-on' });
  const countNotices = async () =>
    (await server.readOutbox(passenger.user.contact)).filter((body) => body.includes('Pickup time changed')).length;

  const chat = await connectAs(passenger);
  const seen = [];
  for (const [seat, town] of ['belleville-on', 'kingston-on', 'brockville-on', 'cobourg-on'].entries()) {
    await confirmSeat(await server.createUser(), driver, trip, { pickupId: `${town}.on-401`, seatNumbers: [seat + 2] });
    const { pickupAt } = await passenger.call(getBookingContract, booking);
    seen.push([minutesBetween(booking.pickupAt, pickupAt), await countNotices()]);
  }
  expect(seen).toEqual([
    [2, 0],
    [4, 0],
    [6, 1],
    [8, 1],
  ]);
  expect(minutesBetween(booking.pickupAt, (await findLeg(trip, 'cornwall-on', 7)).at)).toBe(8);

  const { messages } = await passenger.call(listMessagesContract, { id: booking.threadId });
  expect(messages.map(({ line }) => line?.code)).toEqual(['requested', 'accepted', 'pickup_moved']);
  const { line, body, senderId } = messages.at(-1)!;
  expect(minutesBetween(booking.pickupAt, line!.pickupAt!)).toBe(6);
  expect([body, senderId]).toEqual([`Pickup time changed to ${line!.pickupAt!.slice(11, 16)}`, driver.id]);
  expect(await chat.heard('message:new')).toEqual([messages.at(-1)]);
  chat.socket.close();
});

test('a passenger who boards at the origin is told when later stops move their arrival', async () => {
  const [driver, passenger] = [await server.createUser(), await server.createUser()];
  const trip = await publishTrip(driver, TORONTO_MONTREAL);
  const booking = await confirmSeat(passenger, driver, trip);
  const readNotices = async () =>
    (await server.readOutbox(passenger.user.contact)).filter((body) => body.includes('time changed'));

  const counts = [];
  for (const [seat, town] of ['belleville-on', 'kingston-on', 'brockville-on'].entries()) {
    await confirmSeat(await server.createUser(), driver, trip, { pickupId: `${town}.on-401`, seatNumbers: [seat + 2] });
    counts.push((await readNotices()).length);
  }

  const { pickupAt, dropoffAt } = await passenger.call(getBookingContract, booking);
  expect([pickupAt, minutesBetween(booking.dropoffAt, dropoffAt), counts]).toEqual([booking.pickupAt, 6, [0, 0, 1]]);
  expect(await readNotices()).toEqual([expect.stringContaining(`Arrival time changed to ${dropoffAt.slice(11, 16)}`)]);
});

test('two stops on opposite sides of the route are timed by the road between them', async () => {
  const [driver, north, south] = [await server.createUser(), await server.createUser(), await server.createUser()];
  const trip = await publishTrip(driver, { maxDetourMin: 20 });
  const laval = await findLeg(trip, 'laval-qc', 1);
  const northBooking = await confirmSeat(north, driver, trip, laval);
  const southBooking = await confirmSeat(south, driver, trip, await findLeg(trip, 'brossard-qc', 2));

  const [first, second] = (await driver.call(getTripContract, trip)).stops as [Stop, Stop];
  const { durationMin } = await server.call(getDirectionsContract, { places: [first.id, second.id] });
  expect(minutesBetween(first.etaAt, second.etaAt)).toBe(durationMin);
  expect(second.id).toBe(laval.pickupId);
  expect((await north.call(getBookingContract, northBooking)).pickupAt).toBe(second.etaAt);
  expect((await findLeg(trip, laval.pickupId, 3)).at).toBe(second.etaAt);

  await south.call(cancelBookingContract, southBooking);
  expect((await north.call(getBookingContract, northBooking)).pickupAt).toBe(laval.at);
});
