// Stage 2, meeting points: the pickup and drop-off that best trade the passenger's distance against the driver's detour.
import type { Passage } from './day-sheet';
import { getMetresAt, unpackDetourMin, unpackOffRouteM, unpackPlaceIndex } from './indexed-route';
import type { IndexedTrip } from './indexed-trip';
import { countBits, maskFreeSeats, measureDetourMin, measureLegDetourMin } from './leg-measures';
import type { RideQuery } from './match-query';
import { unpackRoadHm, unpackSlackM, type SpotTable } from './place-reach';

/** Costs are in tenths of a km, and a minute of the driver's weighs as much as half a km of the passenger's. */
const DETOUR_COST_HM = 5;
const NO_COST = 0xffff;

/** Two calls of a trip. */
export interface Meeting {
  pickup: number;
  dropoff: number;
}

interface WeighedMeeting extends Meeting {
  cost: number;
}

/** The calls of a route that can serve one end of a ride: the first, the last, and the first of the cheapest. */
interface End {
  first: number;
  last: number;
  cheapest: number;
  lowestCost: number;
}

/** What all the trips on one route have in common for one search. */
interface Ends {
  pickups: End;
  dropoffs: End;
}

/** `NO_COST` if the call can't serve that end. */
function weighCall(word: number, detourMin: number, table: SpotTable): number {
  const spot = table[unpackPlaceIndex(word)]!;
  return unpackOffRouteM(word) <= unpackSlackM(spot) ? unpackRoadHm(spot) + DETOUR_COST_HM * detourMin : NO_COST;
}

/** Search's innermost loop. */
function findEnd(calls: Int32Array, from: number, to: number, table: SpotTable): End | undefined {
  let first = -1;
  let last = -1;
  let cheapest = -1;
  let lowestCost = NO_COST;
  for (let call = from; call <= to; call += 1) {
    const word = calls[call]!;
    const cost = weighCall(word, unpackDetourMin(word), table);
    if (cost === NO_COST) continue;
    if (first < 0) first = call;
    last = call;
    if (cost < lowestCost) {
      cheapest = call;
      lowestCost = cost;
    }
  }
  return first < 0 ? undefined : { first, last, cheapest, lowestCost };
}

/** Undefined if no trip on the route can match. */
export function findEnds(passage: Passage, query: RideQuery): Ends | undefined {
  const { calls } = passage;
  const pickups = findEnd(calls, passage.firstPickup, passage.lastPickup, query.pickupSpots);
  if (!pickups) return undefined;
  const firstDropoff = Math.max(passage.firstDropoff, pickups.first + 1);
  const dropoffs = findEnd(calls, firstDropoff, passage.lastDropoff, query.dropoffSpots);
  return dropoffs && { pickups, dropoffs };
}

function hasSeats(trip: IndexedTrip, pickup: number, dropoff: number, query: RideQuery): boolean {
  return countBits(maskFreeSeats(trip, pickup, dropoff, query)) >= query.seats;
}

function fits(trip: IndexedTrip, pickup: number, dropoff: number, query: RideQuery): boolean {
  return (
    measureLegDetourMin(trip, pickup, dropoff) <= trip.detourLeftMin &&
    getMetresAt(trip.route, pickup) < getMetresAt(trip.route, dropoff) &&
    hasSeats(trip, pickup, dropoff, query)
  );
}

/** The cheapest pair that fits; among equals, the earliest. */
function searchPairs(trip: IndexedTrip, { pickups, dropoffs }: Ends, query: RideQuery): WeighedMeeting | undefined {
  // Even the shortest leg lacks seats.
  if (!hasSeats(trip, pickups.last, dropoffs.first, query)) return undefined;
  const { calls } = trip.route;
  const lowestDropoffCost = trip.liveCalls.length === 0 ? dropoffs.lowestCost : 0;
  let best: WeighedMeeting | undefined;
  let lowestCost = NO_COST;
  for (let pickup = pickups.first; pickup <= pickups.last; pickup += 1) {
    const pickupMin = measureDetourMin(trip, pickup);
    const pickupCost = weighCall(calls[pickup]!, pickupMin, query.pickupSpots);
    if (pickupCost + lowestDropoffCost >= lowestCost || pickupMin > trip.detourLeftMin) continue;
    for (let dropoff = Math.max(dropoffs.first, pickup + 1); dropoff <= dropoffs.last; dropoff += 1) {
      const dropoffMin = measureDetourMin(trip, dropoff);
      if (pickupMin + dropoffMin > trip.detourLeftMin) continue;
      const cost = pickupCost + weighCall(calls[dropoff]!, dropoffMin, query.dropoffSpots);
      if (cost >= lowestCost || !fits(trip, pickup, dropoff, query)) continue;
      best = { pickup, dropoff, cost };
      lowestCost = cost;
    }
  }
  return best;
}

/** What `searchPairs` gives. The route's cheapest call at each end mostly fits, and then no pair can beat them. */
export function chooseMeeting(trip: IndexedTrip, ends: Ends, query: RideQuery): Meeting | undefined {
  const pickup = ends.pickups.cheapest;
  const dropoff = ends.dropoffs.cheapest;
  const isBest = trip.liveCalls.length === 0 && fits(trip, pickup, dropoff, query);
  return isBest ? { pickup, dropoff } : searchPairs(trip, ends, query);
}

/** Each usable pickup on a trip with its best drop-off, best first. */
export function listMeetings(trip: IndexedTrip, query: RideQuery): Meeting[] {
  const { calls } = trip.route;
  const anyDropoff = { calls, firstDropoff: 0, lastDropoff: calls.length - 1 };
  return [...calls.keys()]
    .flatMap((call) => {
      const ends = findEnds({ ...anyDropoff, firstPickup: call, lastPickup: call }, query);
      return (ends && searchPairs(trip, ends, query)) ?? [];
    })
    .sort((a, b) => a.cost - b.cost);
}
