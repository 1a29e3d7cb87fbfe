import { acceptBookingContract, cancelBookingContract } from '@carpool/domain/contracts/booking-contract';
import { createBookingContract, holdSeatsContract } from '@carpool/domain/contracts/checkout-contract';
import { searchContract, type Match } from '@carpool/domain/contracts/search-contract';
import { LOCAL_TOKENS } from '@carpool/domain/utils/local-tokens';
import fc from 'fast-check';
import type { UserClient } from '../../harness/api-client';
import { startTestApp, type TestApp } from '../../harness/test-app';
import { findDateAhead, publishTrip, toLegIds } from '../../harness/trip-fixtures';
import { findOfferedTripIds, findOfferedTrips } from '../dao/index-dao';
import { findRouteCalls } from '../dao/route-dao';
import {
  filtersArbitrary,
  matchExhaustively,
  prefsArbitrary,
  timeArbitrary,
} from '../matching/__tests__/exhaustive-matcher';
import { STRANGER } from '../matching/match-query';

const SEED = 20270106;
const TOWNS = ['hamilton-on', 'toronto-on', 'cobourg-on', 'belleville-on', 'kingston-on', 'cornwall-on', 'montreal-qc'];

let server: TestApp;
beforeAll(async () => {
  server = await startTestApp();
});
afterAll(() => server.stop());

const draw = <Value>(arbitrary: fc.Arbitrary<Value>, numRuns: number) =>
  fc.sample(fc.noBias(arbitrary), { seed: SEED, numRuns });

async function readTripsFromDatabase() {
  const { db, pool } = server.app;
  const trips = await findOfferedTrips(pool, await findOfferedTripIds(db));
  const routes = await findRouteCalls(
    db,
    trips.map(({ routeId }) => routeId),
  );
  return trips.map((trip) => ({ ...trip, calls: routes.find(({ id }) => id === trip.routeId)!.calls }));
}

async function book(passenger: UserClient, match: Match, seats: number) {
  const seatNumbers = match.freeSeats.slice(-seats);
  const hold = await passenger.call(holdSeatsContract, { tripId: match.trip.id, ...toLegIds(match), seatNumbers });
  const order = {
    holdId: hold.id,
    paymentToken: LOCAL_TOKENS.ok,
    promoCode: null,
    expectedTotalCents: match.totalCents,
  };
  return passenger.call(createBookingContract, order);
}

test('as bookings come and go, search stays exact and every result books at the price and time shown', async () => {
  const date = await findDateAhead(server, 3);
  const drivers = new Map<string, UserClient>();
  const offers = fc.record({
    places: fc.subarray(TOWNS, { minLength: 2, maxLength: 4 }),
    time: timeArbitrary,
    seatsTotal: fc.integer({ min: 1, max: 4 }),
    maxDetourMin: fc.constantFrom(0, 8, 15, 30),
    prefs: prefsArbitrary,
  });
  for (const { places, ...offer } of draw(offers, 10)) {
    const driver = await server.createUser();
    const route = { originId: places[0], stopIds: places.slice(1, -1), destId: places.at(-1) };
    drivers.set((await publishTrip(driver, { ...offer, ...route, date })).id, driver);
  }

  let booked = 0;
  const steps = fc.record({
    ends: fc.subarray(TOWNS, { minLength: 2, maxLength: 2 }),
    filters: filtersArbitrary,
    kept: fc.nat(3),
  });
  for (const { ends, filters, kept } of draw(steps, 50)) {
    const search = { ...filters, from: ends[0]!, to: ends[1]!, date };
    const { matches } = await server.call(searchContract, search);
    expect(matches).toMatchObject(matchExhaustively(await readTripsFromDatabase(), search, STRANGER, Date.now()));
    const passenger = await server.createUser();
    for (const [rank, match] of matches.entries()) {
      const { id, totalCents, pickupAt, dropoffAt } = await book(passenger, match, search.seats);
      expect([totalCents, pickupAt, dropoffAt]).toEqual([match.totalCents, match.pickup.at, match.dropoff.at]);
      if (rank !== kept) await passenger.call(cancelBookingContract, { id });
      else if (kept < 2) await drivers.get(match.trip.id)!.call(acceptBookingContract, { id });
      booked += 1;
    }
  }
  expect(booked).toBeGreaterThan(40);
});
