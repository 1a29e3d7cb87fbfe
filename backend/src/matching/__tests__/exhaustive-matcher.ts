// The matching rules as docs/matching.md words them: every pair of calls on every trip, with no index and no shortcut.
import { priceLeg, priceSeats } from '@carpool/domain/rules/price-rules';
import type { Criteria, Sort } from '@carpool/domain/contracts/search-contract';
import fc from 'fast-check';
import { measureM } from '../../geo/geometry';
import { findNearbyPlaces } from '../../geo/nearby-places';
import { requirePlace } from '../../geo/place-catalogue';
import { toZonedIso } from '../../utils/zoned-time';
import type { StoredCall } from '../indexed-route';
import type { OfferedTrip } from '../indexed-trip';
import type { Searcher } from '../match-query';

export type Search = Criteria & { time?: string; sort: Sort };
export type WholeTrip = OfferedTrip & { calls: StoredCall[] };

export const prefsArbitrary = fc.subarray(['pets', 'smoking', 'luggage', 'quiet'] as const);
export const timeArbitrary = fc.nat(47).map((half) => `${String(half >> 1).padStart(2, '0')}:${half % 2 ? 30 : '00'}`);
const sometimes = <Value>(value: fc.Arbitrary<Value>) =>
  fc.oneof({ weight: 5, arbitrary: fc.constant(undefined) }, { weight: 1, arbitrary: value });

export const filtersArbitrary = fc.record({
  seats: fc.constantFrom(1, 1, 2, 3),
  sort: fc.constantFrom('best', 'earliest', 'cheapest'),
  time: fc.option(timeArbitrary, { nil: undefined }),
  earliest: sometimes(timeArbitrary),
  latest: sometimes(timeArbitrary),
  maxPickupKm: sometimes(fc.nat(200).map((tenths) => tenths / 10)),
  maxPriceCents: sometimes(fc.integer({ min: 500, max: 6000 })),
  prefs: sometimes(prefsArbitrary),
});

const toMinutes = (time: string) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
const total = (numbers: number[]) => numbers.reduce((sum, number) => sum + number, 0);

const roadKms = new Map<string, Map<string, number>>();
function listRoadKm(fromId: string) {
  const measure = () =>
    new Map(findNearbyPlaces(requirePlace(fromId)).map(({ place, roadKm }) => [place.placeId, roadKm]));
  return roadKms.get(fromId) ?? roadKms.set(fromId, measure()).get(fromId)!;
}

function listOptions(trip: WholeTrip, nearId: string, otherId: string) {
  const measureKm = (fromId: string, placeId: string) => listRoadKm(fromId).get(placeId) ?? Infinity;
  return trip.calls
    .map(([placeId, atM, atMin, ownMin, offRouteM], order) => {
      const detourMin = trip.livePlaceIds.includes(placeId) ? 0 : ownMin;
      return { placeId, atM, atMin, ownMin, offRouteM, order, detourMin, km: measureKm(nearId, placeId) };
    })
    .filter(({ placeId, km }) => km < measureKm(otherId, placeId))
    .filter(
      ({ placeId, offRouteM }) =>
        measureM(requirePlace(nearId), requirePlace(placeId)) + Math.ceil(offRouteM / 100) * 100 <= 30_000,
    );
}

function choosePair(trip: WholeTrip, search: Search, { userId }: Searcher, nowMs: number) {
  const usedMin = total(
    trip.calls.map(([placeId, , , minutes]) => (trip.livePlaceIds.includes(placeId) ? minutes : 0)),
  );
  const claims = trip.claims.filter(
    ({ untilMs, passengerId }) => untilMs === null || (untilMs > nowMs && passengerId !== userId),
  );
  const dropoffs = listOptions(trip, search.to, search.from);
  return listOptions(trip, search.from, search.to)
    .filter(({ km }) => km <= (search.maxPickupKm ?? Infinity))
    .flatMap((pickup) =>
      dropoffs.map((dropoff) => {
        const taken = claims
          .filter(({ fromM, toM }) => fromM < dropoff.atM && pickup.atM < toM)
          .map(({ seat }) => seat);
        const freeSeats = [1, 2, 3, 4, 5, 6, 7].slice(0, trip.seatsTotal).filter((seat) => !taken.includes(seat));
        const detourMin = pickup.detourMin + dropoff.detourMin;
        return {
          pickup,
          dropoff,
          freeSeats,
          detourMin,
          cost: Math.round(10 * (pickup.km + dropoff.km + detourMin / 2)),
        };
      }),
    )
    .filter(({ pickup, dropoff }) => pickup.atM < dropoff.atM)
    .filter(({ freeSeats, detourMin }) => freeSeats.length >= search.seats && usedMin + detourMin <= trip.maxDetourMin)
    .sort((a, b) => a.cost - b.cost)[0];
}

function matchTrip(trip: WholeTrip, search: Search, searcher: Searcher, nowMs: number) {
  const pair = choosePair(trip, search, searcher, nowMs);
  if (!pair || searcher.blockedIds.has(trip.driverId) || search.prefs?.some((pref) => !trip.prefs.includes(pref)))
    return [];
  const { pickup, dropoff, freeSeats, detourMin } = pair;
  const timeAt = ({ order, atMin, placeId }: typeof pickup, stopIds: string[]) => {
    const delayMin = total(trip.calls.slice(0, order).map(([id, , , minutes]) => (stopIds.includes(id) ? minutes : 0)));
    const passedIds = trip.calls.slice(0, order + 1).map(([id]) => id);
    const lateMin = total(trip.stopDelays.map((stop) => (passedIds.includes(stop.placeId) ? stop.delayMin : 0)));
    return toZonedIso(trip.departMs + (atMin + delayMin + lateMin) * 60_000, requirePlace(placeId).timeZone);
  };
  const pickupAt = timeAt(pickup, trip.addedPlaceIds);
  const [[originId], [destId, routeM]] = [trip.calls[0]!, trip.calls.at(-1)!];
  const shareCity = (a: string, b: string) => requirePlace(a).cityId === requirePlace(b).cityId;
  const isWhole = shareCity(originId, pickup.placeId) && shareCity(destId, dropoff.placeId);
  const { totalCents } = priceSeats(
    priceLeg(trip.seatPriceCents, isWhole ? routeM : dropoff.atM - pickup.atM, routeM),
    search.seats,
  );

  const { earliest = '00:00', latest = '23:59', maxPriceCents = Infinity } = search;
  const clock = pickupAt.slice(11, 16);
  const inWindow = earliest <= latest ? clock >= earliest && clock <= latest : clock >= earliest || clock <= latest;
  if (!pickupAt.startsWith(search.date) || !inWindow || Date.parse(pickupAt) <= nowMs || totalCents > maxPriceCents)
    return [];
  if (pickup.km + dropoff.km >= (1.3 * measureM(requirePlace(search.from), requirePlace(search.to))) / 1000) return [];

  const liked = searcher.prefs.filter((pref) => !search.prefs?.includes(pref as never));
  const gapMin = search.time ? Math.abs(toMinutes(clock) - toMinutes(search.time)) : 0;
  const score =
    40 * (60 / (60 + gapMin)) +
    25 * (100 / (100 + Math.round(pickup.km * 10))) +
    10 * (100 / (100 + Math.round(dropoff.km * 10))) +
    10 * (15 / (15 + detourMin)) +
    15 * (liked.length ? liked.filter((pref) => trip.prefs.includes(pref)).length / liked.length : 1);
  return [
    {
      trip: { id: trip.id },
      pickup: { place: { placeId: pickup.placeId }, at: pickupAt, distanceKm: pickup.km },
      dropoff: {
        place: { placeId: dropoff.placeId },
        at: timeAt(dropoff, [...trip.addedPlaceIds, pickup.placeId]),
        distanceKm: dropoff.km,
      },
      totalCents,
      freeSeats,
      detourMin,
      score: Math.round(score * 100) / 100,
    },
  ];
}

export function matchExhaustively(trips: WholeTrip[], search: Search, searcher: Searcher, nowMs: number) {
  return trips
    .flatMap((trip) => matchTrip(trip, search, searcher, nowMs))
    .sort((a, b) => {
      const [byScore, byTime] = [b.score - a.score, Date.parse(a.pickup.at) - Date.parse(b.pickup.at)];
      const order = {
        best: byScore || byTime,
        earliest: byTime || byScore,
        cheapest: a.totalCents - b.totalCents || byScore,
      };
      return order[search.sort] || (a.trip.id < b.trip.id ? -1 : 1);
    });
}
