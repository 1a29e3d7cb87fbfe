import { toPositionId } from '@carpool/domain/contracts/place-contract';
import { searchContract, type Match } from '@carpool/domain/contracts/search-contract';
import { toDate, toDay } from '@carpool/domain/utils/calendar-day';
import { HOUR_MS, MINUTE_MS } from '@carpool/domain/utils/duration';
import fc from 'fast-check';
import { requirePlace } from '../../geo/place-catalogue';
import { planRoute } from '../../geo/route-planner';
import { listCalls, toIndexedRoute } from '../indexed-route';
import { toIndexedTrip } from '../indexed-trip';
import { writePage } from '../match-json';
import { toMatchQuery, type Searcher } from '../match-query';
import { Page } from '../page-stage';
import { TripIndex } from '../trip-index';
import { fillPage } from '../trip-matcher';
import { filtersArbitrary, matchExhaustively, prefsArbitrary, type Search, type WholeTrip } from './exhaustive-matcher';

/** The eve of a clock change. */
const FIRST_DATE = '2027-03-13';
const START_MS = Date.parse(`${FIRST_DATE}T05:00Z`);
const PEOPLE = ['0', '1', '2', '3'].map((digit) => `00000000-0000-4000-8000-00000000000${digit}`);
/** Dense suburbs, close towns, a river, a ferry and changes of zone. */
const REGIONS = [
  ['hamilton-on', 'mississauga-on', 'toronto-on', 'oshawa-on', 'kingston-on', 'ottawa-on', 'laval-qc', 'montreal-qc'],
  [
    'montreal-qc',
    'trois-rivieres-qc',
    'quebec-qc',
    'la-malbaie-qc',
    'riviere-du-loup-qc',
    'edmundston-nb',
    'moncton-nb',
  ],
  ['victoria-bc', 'vancouver-bc', 'surrey-bc', 'kamloops-bc', 'calgary-ab', 'medicine-hat-ab', 'regina-sk'],
];

const routeIds = new Map<string, { id: number; calls: WholeTrip['calls'] }>();
function findRoute(placeIds: string[], maxDetourMin: number) {
  const key = `${placeIds.join()} ${maxDetourMin}`;
  if (!routeIds.has(key)) {
    const calls = listCalls(planRoute(placeIds.map((id) => requirePlace(id))), maxDetourMin);
    routeIds.set(key, { id: routeIds.size, calls });
  }
  return routeIds.get(key)!;
}

const bookingArbitrary = fc.record({
  ends: fc.tuple(fc.nat(), fc.nat()),
  seat: fc.integer({ min: 1, max: 3 }),
  passengerId: fc.constantFrom(...PEOPLE),
  delayMin: fc.constantFrom(0, 0, 10, 45),
  state: fc.constantFrom('held', 'lapsed', 'requested', 'confirmed'),
});

function drawTrip(towns: string[], nowMs: number): fc.Arbitrary<WholeTrip> {
  return fc
    .record({
      id: fc.uuid(),
      driverId: fc.constantFrom(...PEOPLE),
      placeIds: fc.shuffledSubarray(towns, { minLength: 2, maxLength: 3 }),
      departMs: fc.nat(95).map((half) => START_MS + half * 30 * MINUTE_MS),
      seatsTotal: fc.integer({ min: 1, max: 4 }),
      seatPriceCents: fc.integer({ min: 500, max: 5000 }),
      prefs: prefsArbitrary,
      maxDetourMin: fc.constantFrom(0, 6, 15, 15, 30),
      bookings: fc.array(bookingArbitrary, { maxLength: 4 }),
    })
    .map(({ placeIds, bookings, ...fields }) => {
      const { id: routeId, calls } = findRoute(placeIds, fields.maxDetourMin);
      const trip: WholeTrip = {
        ...fields,
        routeId,
        calls,
        version: 1,
        tollCents: 0,
        claims: [],
        livePlaceIds: [],
        addedPlaceIds: [],
        stopDelays: [],
      };
      for (const { ends, state, delayMin, ...claim } of bookings) {
        const [from, to] = ends
          .map((end) => end % calls.length)
          .sort((a, b) => a - b)
          .map((call) => calls[call]!);
        const isHold = state === 'held' || state === 'lapsed';
        const liveIds = [...trip.livePlaceIds, ...(isHold ? [] : [from![0], to![0]])];
        const usedMin = calls.reduce((sum, call) => sum + (liveIds.includes(call[0]) ? call[3] : 0), 0);
        if (from![1] === to![1] || usedMin > trip.maxDetourMin) continue;
        trip.claims.push({
          ...claim,
          fromM: from![1],
          toM: to![1],
          untilMs: isHold ? nowMs + Number(state === 'held') : null,
        });
        trip.livePlaceIds = liveIds;
        if (state === 'confirmed') trip.addedPlaceIds.push(from![0], to![0]);
        if (state === 'confirmed' && delayMin) trip.stopDelays.push({ placeId: to![0], delayMin });
      }
      return trip;
    });
}

/** A town, or a position up to some 25 km from one. */
function drawPlace(towns: string[]) {
  const shift = fc.integer({ min: -20, max: 20 }).map((hundredths) => hundredths / 100);
  const near = fc.tuple(fc.constantFrom(...towns), shift, shift).map(([id, north, east]) => {
    const { lat, lng } = requirePlace(id);
    return toPositionId({ lat: lat + north, lng: lng + east });
  });
  return fc.oneof(fc.constantFrom(...towns), near);
}

const worldArbitrary = fc.tuple(fc.constantFrom(...REGIONS), fc.nat(20)).chain(([towns, hours]) => {
  const nowMs = START_MS + hours * HOUR_MS;
  const search = fc.record({
    filters: filtersArbitrary,
    from: drawPlace(towns),
    to: drawPlace(towns),
    date: fc.nat(2).map((days) => toDate(toDay(FIRST_DATE) + days)),
    limit: fc.integer({ min: 1, max: 4 }),
    searcher: fc.record({
      userId: fc.constantFrom(null, ...PEOPLE),
      prefs: prefsArbitrary,
      blockedIds: fc.subarray(PEOPLE, { maxLength: 1 }).map((ids) => new Set(ids)),
    }),
  });
  return fc.record({
    nowMs: fc.constant(nowMs),
    trips: fc.uniqueArray(drawTrip(towns, nowMs), { minLength: 50, maxLength: 50, selector: ({ id }) => id }),
    searches: fc.array(search, { minLength: 25, maxLength: 25 }),
  });
});

function put(index: TripIndex, trip: WholeTrip) {
  const card = {
    id: trip.driverId,
    name: 'A "quoted" name',
    photoUrl: null,
    idStatus: 'verified',
    ratingAvg: 0,
    ratingCount: 0,
  };
  const route = index.routes.get(trip.routeId) ?? toIndexedRoute(trip.routeId, trip.calls);
  index.put(toIndexedTrip(trip, route, { id: trip.driverId, cardJson: JSON.stringify(card) }));
}

function readAllPages(index: TripIndex, search: Search, searcher: Searcher, nowMs: number, limit: number) {
  const query = toMatchQuery(search, searcher, nowMs);
  const matches: Match[] = [];
  let cursor: string | undefined;
  do {
    const json = writePage(fillPage(index, query, new Page(search.sort, limit, cursor)), query, 'en');
    const page = searchContract.output.parse(JSON.parse(json));
    matches.push(...page.matches);
    cursor = page.nextCursor ?? undefined;
    if (!cursor) expect(page.total).toBe(matches.length);
  } while (cursor);
  return matches;
}

test('page by page, the matcher returns exactly what trying every pair on every trip does', () => {
  let compared = 0;
  fc.assert(
    fc.property(fc.noBias(worldArbitrary), ({ nowMs, trips, searches }) => {
      // Trips are first put under other ids, so that they are replaced and removed as well as added.
      const index = new TripIndex();
      trips.forEach((trip, at) => put(index, { ...trip, id: trips.at(at - 1)!.id }));
      for (const { id } of trips.splice(0, 5)) index.remove(id);
      for (const trip of trips) put(index, trip);
      for (const { filters, searcher, limit, ...route } of searches) {
        const search = { ...filters, ...route };
        const expected = matchExhaustively(trips, search, searcher, nowMs);
        expect(readAllPages(index, search, searcher, nowMs, limit)).toMatchObject(expected);
        compared += expected.length;
      }
    }),
    { seed: 20270106, numRuns: 12, endOnFailure: true },
  );
  expect(compared).toBeGreaterThan(200);
});
