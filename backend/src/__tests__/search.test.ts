import { cancelBookingContract } from '@carpool/domain/contracts/booking-contract';
import { getQuoteContract, holdSeatsContract } from '@carpool/domain/contracts/checkout-contract';
import { blockUserContract, unblockUserContract } from '@carpool/domain/contracts/moderation-contract';
import type { Ferry } from '@carpool/domain/contracts/place-contract';
import { listRidesContract, searchContract, searchDaysContract } from '@carpool/domain/contracts/search-contract';
import { updateMeContract } from '@carpool/domain/contracts/user-contract';
import { toDate, toDay } from '@carpool/domain/utils/calendar-day';
import { advanceTo, bookSeat, chooseSeats, confirmSeat } from '../../harness/booking-fixtures';
import { startTestApp, type TestApp } from '../../harness/test-app';
import {
  findDateAhead,
  findMatch,
  publishTrip,
  toLegIds,
  type SearchRequest,
  type TripRequest,
} from '../../harness/trip-fixtures';
import { provisionUser } from '../service/user-service';

const TORONTO_MONTREAL = { originId: 'toronto-on', destId: 'montreal-qc' };

let server: TestApp;
beforeAll(async () => {
  server = await startTestApp();
});
afterAll(() => server.stop());

const publish = async (changes?: Partial<TripRequest>) => publishTrip(await server.createUser(), changes);

describe('along the way', () => {
  test('towns on the road find a trip that lists no stop, each with its own time and price', async () => {
    const trip = await publish({ ...TORONTO_MONTREAL, seatPriceCents: 4000 });
    let [lastAt, lastCents] = [trip.departAt, 4000];
    for (const from of ['cobourg-on', 'belleville-on', 'kingston-on', 'brockville-on', 'cornwall-on']) {
      const { pickup, seatPriceCents, detourMin } = (await findMatch(server, trip, { from }))!;
      expect(pickup.place.kind).toBe('meeting');
      expect(pickup.distanceKm).toBeLessThan(8);
      expect(detourMin).toBeGreaterThan(0);
      expect(Date.parse(pickup.at)).toBeGreaterThan(Date.parse(lastAt));
      expect(seatPriceCents).toBeLessThan(lastCents);
      [lastAt, lastCents] = [pickup.at, seatPriceCents];
    }
    expect((await findMatch(server, trip, { from: 'kingston-on' }))?.seatPriceCents).toBe(2100);
  });

  test('a meeting point or a position in the origin city pays the full price', async () => {
    const trip = await publish({ ...TORONTO_MONTREAL, seatPriceCents: 4050 });
    for (const from of ['toronto-on.yorkdale-station', 'at:43.7760:-79.2570']) {
      expect(await findMatch(server, trip, { from })).toMatchObject({
        seatPriceCents: 4050,
        pickup: { place: { city: 'Toronto' } },
      });
    }
  });

  test('no ride leaves a passenger with farther to go by themselves than they had without it', async () => {
    const trip = await publish({ originId: 'ottawa-on', destId: 'quebec-qc' });
    expect(await findMatch(server, trip, { from: 'montreal-qc', to: 'longueuil-qc' })).toBeUndefined();
    expect(await findMatch(server, trip, { from: 'laval-qc', to: 'montreal-qc' })).toBeUndefined();
    expect(await findMatch(server, trip, { from: 'laval-qc' })).toBeDefined();
  });

  test('a ride lists the ferries of its own leg, and no others', async () => {
    const trip = await publish({ originId: 'halifax-ns', destId: 'st-johns-nl' });
    const [{ name, durationMin, perPersonCents }] = trip.ferries as [Ferry];
    expect(perPersonCents).toBeGreaterThan(0);
    expect((await findMatch(server, trip))?.ferries).toEqual([{ name, durationMin, perPersonCents }]);
    expect((await findMatch(server, trip, { from: 'truro-ns', to: 'antigonish-ns' }))?.ferries).toEqual([]);
    const island = await server.call(listRidesContract, { id: trip.id, from: 'corner-brook-nl' });
    expect(island.rides[0]?.ferries).toEqual([]);
  });

  test('the wrong way, a town far from the road and one across the river find nothing', async () => {
    const trip = await publish(TORONTO_MONTREAL);
    expect(await findMatch(server, trip, { from: 'cornwall-on', to: 'belleville-on' })).toBeUndefined();
    expect(await findMatch(server, trip, { from: 'toronto-on', to: 'mississauga-on' })).toBeUndefined();
    expect(await findMatch(server, trip, { from: 'ottawa-on' })).toBeUndefined();
    const southShore = await publish({ originId: 'quebec-qc', destId: 'rimouski-qc', maxDetourMin: 60 });
    expect(await findMatch(server, southShore, { from: 'la-pocatiere-qc' })).toBeDefined();
    expect(await findMatch(server, southShore, { from: 'la-malbaie-qc' })).toBeUndefined();
  });

  test('with no detour budget, only listed stops are offered', async () => {
    const trip = await publish({ ...TORONTO_MONTREAL, stopIds: ['kingston-on'], maxDetourMin: 0 });
    expect(await findMatch(server, trip, { from: 'kingston-on' })).toMatchObject({
      detourMin: 0,
      pickup: { at: trip.stops[0]!.etaAt },
    });
    expect(await findMatch(server, trip, { from: 'belleville-on' })).toBeUndefined();
  });

  test('an overnight trip matches on the date and clock of the pickup', async () => {
    const trip = await publish({
      originId: 'quebec-qc',
      stopIds: ['edmundston-nb'],
      destId: 'moncton-nb',
      time: '20:30',
    });
    const date = toDate(toDay(trip.departAt.slice(0, 10)) + 1);
    expect(await findMatch(server, trip, { from: 'edmundston-nb' })).toBeUndefined();
    const { pickup } = (await findMatch(server, trip, { from: 'edmundston-nb', date, latest: '02:00' }))!;
    expect(pickup.at).toBe(trip.stops[0]!.etaAt);
    expect(pickup.at.slice(-6)).not.toBe(trip.departAt.slice(-6));
  });

  test('trip detail offers three meeting points, the opened one first, and each can be quoted', async () => {
    const trip = await publish(TORONTO_MONTREAL);
    const ask = { id: trip.id, from: 'kingston-on' };
    const { rides } = await server.call(listRidesContract, ask);
    expect(new Set(rides.map(({ pickup }) => pickup.place.placeId)).size).toBe(3);
    expect(await findMatch(server, trip, { from: ask.from })).toMatchObject(rides[0]!);
    expect((await server.call(listRidesContract, { ...ask, ...toLegIds(rides[2]!) })).rides[0]).toEqual(rides[2]);
    const passenger = await server.createUser();
    for (const ride of rides) {
      const quote = await passenger.call(getQuoteContract, { ...chooseSeats(trip, toLegIds(ride)), promoCode: null });
      expect(quote.totalCents).toBe(ride.totalCents);
    }
    const backwards = chooseSeats(trip, { pickupId: 'montreal-qc', dropoffId: 'toronto-on' });
    expect((await passenger.attempt(getQuoteContract, backwards)).error?.code).toBe('invalid_leg');
  });
});

describe('seats', () => {
  test('a seat is free before and after a booked leg, and again as soon as it is given up', async () => {
    const [driver, passenger] = [await server.createUser(), await server.createUser()];
    const trip = await publishTrip(driver, { ...TORONTO_MONTREAL, stopIds: ['kingston-on'], seatsTotal: 1 });
    const { id } = await confirmSeat(passenger, driver, trip, { dropoffId: 'kingston-on' });
    expect(await findMatch(server, trip)).toBeUndefined();
    expect((await findMatch(server, trip, { from: 'kingston-on' }))?.freeSeats).toEqual([1]);
    await passenger.call(cancelBookingContract, { id });
    expect((await findMatch(server, trip))?.freeSeats).toEqual([1]);
    await bookSeat(await server.createUser(), trip);
  });

  test('a hold hides its seat from everyone but its owner, until it lapses', async () => {
    const [trip, passenger] = [await publish(), await server.createUser()];
    await passenger.call(holdSeatsContract, chooseSeats(trip, { seatNumbers: [2] }));
    expect((await findMatch(server, trip))?.freeSeats).toEqual([1, 3]);
    expect(await findMatch(server, trip, { seats: 3 })).toBeUndefined();
    expect((await findMatch(passenger, trip))?.freeSeats).toEqual([1, 2, 3]);
    await server.advance(10);
    expect((await findMatch(server, trip))?.freeSeats).toEqual([1, 2, 3]);
  });
});

describe('filters and order', () => {
  let search: SearchRequest;
  const listTimes = async (changes: Partial<SearchRequest>, client: Pick<TestApp, 'call'> = server) =>
    (await client.call(searchContract, { ...search, ...changes })).matches.map(({ pickup }) => pickup.at.slice(11, 13));

  beforeAll(async () => {
    const date = await findDateAhead(server, 20);
    search = { from: 'montreal-qc', to: 'quebec-qc', date };
    await publish({ date, time: '07:00', seatPriceCents: 2500, prefs: ['pets'] });
    await publish({ date, time: '12:00', seatPriceCents: 1500, prefs: ['quiet', 'luggage'] });
    await publish({ date, time: '18:00', seatPriceCents: 2000, prefs: ['pets', 'luggage'] });
    await publish({ date, time: '05:00', seatPriceCents: 2200, originId: 'longueuil-qc', maxDetourMin: 0 });
  });

  test.each<[Partial<SearchRequest>, string[]]>([
    [{}, ['07', '12', '18', '05']],
    [{ time: '17:00' }, ['18', '12', '07', '05']],
    [{ sort: 'earliest' }, ['05', '07', '12', '18']],
    [{ sort: 'cheapest' }, ['12', '18', '05', '07']],
    [{ earliest: '07:00', latest: '12:00' }, ['07', '12']],
    [{ earliest: '18:00', latest: '06:00' }, ['18', '05']],
    [{ maxPickupKm: 2 }, ['07', '12', '18']],
    [{ maxPriceCents: 2200 }, ['12', '18']],
    [{ maxPriceCents: 2199 }, ['12']],
    [{ prefs: ['pets', 'luggage'] }, ['18']],
  ])('%j gives %j', async (changes, times) => {
    expect(await listTimes(changes)).toEqual(times);
  });

  test('preferences saved on the profile rank at once, and exclude nothing', async () => {
    const passenger = await server.createUser();
    expect((await listTimes({}, passenger))[0]).toBe('07');
    await passenger.call(updateMeContract, { prefs: ['quiet', 'luggage'] });
    expect(await listTimes({}, passenger)).toEqual(['12', '18', '07', '05']);
  });

  test('the day strip counts rides and their lowest all-in price, from today on', async () => {
    const { days } = await server.call(searchDaysContract, search);
    expect(days.map(({ rides }) => rides)).toEqual([0, 0, 0, 4, 0, 0, 0]);
    expect(days[3]).toEqual({ date: search.date, rides: 4, lowestCents: 1650 });
    const date = await findDateAhead(server, 0);
    expect((await server.call(searchDaysContract, { ...search, date })).days[0]!.date).toBe(date);
  });

  test('a trip published between two pages neither repeats nor hides a result', async () => {
    const { nextCursor } = await server.call(searchContract, { ...search, limit: 2 });
    await publish({ date: search.date, time: '06:00' });
    expect(await listTimes({ cursor: nextCursor! })).toEqual(['18', '05']);
    expect((await server.attempt(searchContract, { ...search, cursor: 'junk' })).error?.fields).toHaveProperty(
      'cursor',
    );
  });
});

test('a block hides trips both ways, a suspension from everyone, and a new name shows at once', async () => {
  const [driver, passenger] = [await server.createUser(), await server.createUser()];
  const trip = await publishTrip(driver);
  for (const [blocker, blocked] of [
    [driver, passenger],
    [passenger, driver],
  ] as const) {
    expect(await findMatch(passenger, trip)).toBeDefined();
    await blocker.call(blockUserContract, { id: blocked.id });
    expect(await findMatch(passenger, trip)).toBeUndefined();
    expect((await passenger.call(listRidesContract, trip)).rides).toEqual([]);
    await blocker.call(unblockUserContract, { id: blocked.id });
  }
  const name = '"Zoé" \\ <b>';
  await driver.call(updateMeContract, { name });
  expect((await findMatch(server, trip))?.trip.driver.name).toBe(name);
  await provisionUser(server.app, driver.user.contact, { suspendedAt: new Date() });
  server.app.bus.emit('wrote');
  expect(await findMatch(server, trip)).toBeUndefined();
});

test('a pickup that the car has passed is not offered or held, and a later one still is', async () => {
  const trip = await publish(TORONTO_MONTREAL);
  const passed = (await findMatch(server, trip, { from: 'belleville-on' }))!;
  await advanceTo(server, passed.pickup.at, 1);
  expect(await findMatch(server, trip, { from: 'belleville-on' })).toBeUndefined();
  expect(await findMatch(server, trip, { from: 'cornwall-on' })).toBeDefined();
  const hold = await (await server.createUser()).attempt(holdSeatsContract, chooseSeats(trip, toLegIds(passed)));
  expect(hold.error?.code).toBe('pickup_passed');
});
