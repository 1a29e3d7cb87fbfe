import { cancelBookingContract, cancelTripContract } from '@carpool/domain/contracts/booking-contract';
import { createBookingContract } from '@carpool/domain/contracts/checkout-contract';
import { getDirectionsContract } from '@carpool/domain/contracts/place-contract';
import { searchContract } from '@carpool/domain/contracts/search-contract';
import { editTripContract, getTripContract, publishTripContract } from '@carpool/domain/contracts/trip-contract';
import { addVehicleContract } from '@carpool/domain/contracts/vehicle-contract';
import { listReturnPlaces } from '@carpool/domain/rules/trip-rules';
import { toDate, toDay } from '@carpool/domain/utils/calendar-day';
import { advanceTo, bookSeat, prepareOrder } from '../../harness/booking-fixtures';
import { startTestApp, type TestApp } from '../../harness/test-app';
import {
  draftTrip,
  findClockChange,
  findDateAhead,
  findMatch,
  publishTrip,
  type TripRequest,
} from '../../harness/trip-fixtures';
import { seedDemoTrips } from '../../prisma/demo-trips';
import { toInstant } from '../utils/zoned-time';

let server: TestApp;
beforeAll(async () => {
  server = await startTestApp();
});
afterAll(() => server.stop());

const CAR = { make: 'Kia', model: 'Rio', colour: 'Red', plate: 'KIA 1', seats: 2 };

async function refuse(changes: Partial<TripRequest>) {
  const driver = await server.createUser();
  const { status, error } = await driver.attempt(publishTripContract, { ...(await draftTrip(driver)), ...changes });
  return { status, ...error };
}

test('a trip is searchable as soon as it is published', async () => {
  const trip = await publishTrip(await server.createUser(), { seatPriceCents: 2000 });
  expect(await findMatch(server, trip, { seats: 2 })).toMatchObject({
    pickup: { at: trip.departAt, distanceKm: 0 },
    dropoff: { at: trip.arriveAt },
    freeSeats: [1, 2, 3],
    seatPriceCents: 2000,
    totalCents: 4400,
  });
});

test('stops are timed in order, and the return trip reverses them', async () => {
  const trip = await publishTrip(await server.createUser(), {
    originId: 'toronto-on',
    stopIds: ['kingston-on', 'cornwall-on'],
    destId: 'montreal-qc',
  });
  expect(trip.stops.map(({ order, place }) => [order, place.city])).toEqual([
    [1, 'Kingston'],
    [2, 'Cornwall'],
  ]);
  const times = [trip.departAt, ...trip.stops.map(({ etaAt }) => etaAt), trip.arriveAt];
  expect(times).toEqual([...new Set(times)].sort());
  expect(listReturnPlaces(trip).map(({ city }) => city)).toEqual(['Montréal', 'Cornwall', 'Kingston', 'Toronto']);
});

test('the driver chooses between close routes, and passengers along each find only theirs', async () => {
  const best = await server.call(getDirectionsContract, { places: ['montreal-qc', 'quebec-qc'] });
  for (const { via, polyline } of [best, ...best.alternatives]) {
    const trip = await publishTrip(await server.createUser(), { via });
    expect(trip).toMatchObject({ via, polyline });
    expect(Boolean(await findMatch(server, trip, { from: 'drummondville-qc' }))).toBe(via === 'A-20');
  }
  expect(best.alternatives).toHaveLength(1);
});

test('a trip over a ferry says so before booking', async () => {
  const { id } = await publishTrip(await server.createUser(), { originId: 'vancouver-bc', destId: 'victoria-bc' });
  expect((await server.call(getTripContract, { id })).ferries[0]!.perPersonCents).toBeGreaterThan(0);
});

test('a price outside the range is refused with the range, and its bounds are taken as they are', async () => {
  const { minCents, maxCents } = await server.call(getDirectionsContract, { places: ['montreal-qc', 'quebec-qc'] });
  for (const seatPriceCents of [minCents - 1, maxCents + 1, -5, 2 ** 40]) {
    expect(await refuse({ seatPriceCents })).toMatchObject({
      status: 400,
      code: 'price_out_of_range',
      details: { minCents, maxCents },
    });
  }
  for (const seatPriceCents of [minCents, maxCents]) {
    expect(await publishTrip(await server.createUser(), { seatPriceCents })).toMatchObject({ seatPriceCents });
  }
});

test.each([
  [{ destId: 'montreal-qc' }, 'same_place', 'destId'],
  [{ stopIds: ['atlantis'] }, 'unknown_place', 'stopIds'],
  [{ originId: 'at:45.5017:-73.5673' }, 'private_place', 'originId'],
  [{ stopIds: ['a', 'b', 'c', 'd', 'e', 'f'] }, 'invalid_input', 'stopIds'],
  [{ date: '2020-01-01' }, 'in_the_past', 'date'],
  [{ date: '2199-01-01' }, 'too_far_ahead', 'date'],
  [{ via: 'Route 66' }, 'unknown_via', 'via'],
])('%j is refused as %s', async (changes, code, field) => {
  expect(await refuse(changes)).toMatchObject({ status: 400, code, fields: { [field]: expect.any(String) } });
});

test('publishing takes a verified driver, their own car and no more seats than it has', async () => {
  const driver = await server.createUser();
  const draft = await draftTrip(driver, { vehicleId: (await driver.call(addVehicleContract, CAR)).id });
  expect((await driver.attempt(publishTripContract, draft)).error?.code).toBe('too_many_seats');
  expect((await refuse({ vehicleId: draft.vehicleId, seatsTotal: 1 })).status).toBe(404);
  expect((await (await server.signIn()).attempt(publishTripContract, draft)).error?.code).toBe('identity_required');
});

test('a driver’s trips may follow each other but not overlap, unless one is cancelled', async () => {
  const driver = await server.createUser();
  const first = await publishTrip(driver);
  const overlapping = await draftTrip(driver, { time: '06:00' });
  const day = new Date(overlapping.date).toLocaleDateString('en-US', { dateStyle: 'long', timeZone: 'UTC' });
  expect((await driver.attempt(publishTripContract, overlapping)).error).toMatchObject({
    code: 'trips_overlap',
    message: expect.stringContaining(`${day} at 8:00 a.m.`),
  });
  await publishTrip(driver, { time: first.arriveAt.slice(11, 16) });
  await driver.call(cancelTripContract, { id: first.id });
  expect((await driver.attempt(publishTripContract, overlapping)).status).toBe(200);
});

describe('editing', () => {
  test('an unbooked trip moves in search at once, and only its driver can edit it', async () => {
    const driver = await server.createUser();
    const trip = await publishTrip(driver);
    const edit = { ...(await draftTrip(driver, { destId: 'sherbrooke-qc', time: '09:00' })), id: trip.id };
    expect((await (await server.createUser()).attempt(editTripContract, edit)).status).toBe(404);
    const edited = await driver.call(editTripContract, edit);
    expect(await findMatch(server, trip)).toBeUndefined();
    expect((await findMatch(server, edited))?.pickup.at).toContain('T09:00');
  });

  test('a live booking locks the trip until it is withdrawn', async () => {
    const [driver, passenger] = [await server.createUser(), await server.createUser()];
    const trip = await publishTrip(driver);
    const edit = { ...(await draftTrip(driver, { time: '09:00' })), id: trip.id };
    const { id } = await bookSeat(passenger, trip);
    expect((await driver.call(getTripContract, trip)).editable).toBe(false);
    expect((await driver.attempt(editTripContract, edit)).error?.code).toBe('trip_has_bookings');
    await passenger.call(cancelBookingContract, { id });
    expect(await driver.call(editTripContract, edit)).toMatchObject({ editable: true });
  });

  test('a checkout that began before a new price is shown it, and one before a new route loses its hold', async () => {
    const [driver, passenger] = [await server.createUser(), await server.createUser()];
    const trip = await publishTrip(driver, { seatPriceCents: 2000 });
    const order = await prepareOrder(passenger, trip);
    await driver.call(editTripContract, { ...(await draftTrip(driver, { seatPriceCents: 2100 })), id: trip.id });
    expect((await passenger.attempt(createBookingContract, order)).error?.code).toBe('price_changed');
    await driver.call(editTripContract, {
      ...(await draftTrip(driver, { seatPriceCents: 2000, via: 'A-40' })),
      id: trip.id,
    });
    expect((await passenger.attempt(createBookingContract, order)).error?.code).toBe('hold_expired');
  });
});

describe('time', () => {
  test('at 18:30 in Vancouver, that evening is still ahead and is listed under its local date', async () => {
    const date = await findDateAhead(server, 1);
    await advanceTo(server, toInstant(date, '18:30', 'America/Vancouver').instant.toISOString());
    const west = { originId: 'vancouver-bc', destId: 'kelowna-bc', date };
    for (const time of ['19:00', '23:00']) {
      const trip = await publishTrip(await server.createUser(), { ...west, time });
      expect(trip.departAt).toContain(`${date}T${time}`);
      expect(await findMatch(server, trip)).toBeDefined();
      expect(await findMatch(server, trip, { date: toDate(toDay(date) + 1) })).toBeUndefined();
    }
    expect(await refuse({ ...west, time: '18:00', seatPriceCents: 2500 })).toMatchObject({ code: 'in_the_past' });
  });

  test('a time that the clocks skip is refused, and one that they repeat takes the first', async () => {
    const forward = await findClockChange(server, 'forward');
    await advanceTo(server, forward, -24 * 60);
    expect(await refuse({ date: forward, time: '02:30' })).toMatchObject({ status: 400, code: 'time_does_not_exist' });
    const back = await findClockChange(server, 'back');
    expect((await publishTrip(await server.createUser(), { date: back, time: '01:30' })).departAt).toBe(
      `${back}T01:30:00-04:00`,
    );
  });
});

test('demo trips cover the coming two weeks, and a later start only tops them up', async () => {
  const countOn = async (days: number) =>
    (
      await server.call(searchContract, {
        from: 'calgary-ab',
        to: 'edmonton-ab',
        date: await findDateAhead(server, days),
      })
    ).total;
  const seed = async () => {
    await seedDemoTrips(server.app);
    server.app.bus.emit('wrote');
  };
  await seed();
  expect([await countOn(1), await countOn(13), await countOn(16)]).toEqual([2, 2, 0]);
  await server.advance(3 * 24 * 60);
  await seed();
  expect([await countOn(1), await countOn(13)]).toEqual([2, 2]);
});
