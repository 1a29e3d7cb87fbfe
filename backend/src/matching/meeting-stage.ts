// Stage 2, meeting points: the pickup and drop-off that best trade the passenger's distance against the driver's detour.
import type { Candidate } from './day-sheet';
import { getMetresAt, unpackOffRouteM, unpackPlaceIndex } from './indexed-route';
import type { IndexedTrip } from './indexed-trip';
import { countBits, maskFreeSeats, measureDetourMin, measureLegDetourMin } from './leg-measures';
import type { RideQuery } from './match-query';
import { OUT_OF_REACH, type Reach } from './place-reach';

/** Costs are in tenths of a km, and a minute of the driver's weighs as much as half a km of the passenger's. */
export const DETOUR_COST_HM = 5;
const NO_CALL = -1;

/** Two calls of a trip. */
export interface Meeting {
  pickup: number;
  dropoff: number;
}

/** One end of a ride: the calls to try, and the place that they should be near. */
interface End {
  trip: IndexedTrip;
  calls: Int32Array;
  first: number;
  last: number;
  near: Reach;
  other: Reach;
  maxHm: number;
}

function toPickupEnd({ trip, calls, firstPickup, lastPickup }: Candidate, query: RideQuery): End {
  return {
    trip,
    calls,
    first: firstPickup,
    last: lastPickup,
    near: query.from,
    other: query.to,
    maxHm: query.maxPickupHm,
  };
}

function toDropoffEnd({ trip, calls, firstDropoff, lastDropoff }: Candidate, query: RideQuery): End {
  return {
    trip,
    calls,
    first: firstDropoff,
    last: lastDropoff,
    near: query.to,
    other: query.from,
    maxHm: OUT_OF_REACH,
  };
}

/** A call must be nearer to its own end than to the other, or two close towns would match a car going the wrong way. */
function costCall({ trip, calls, near, other, maxHm }: End, call: number): number {
  const word = calls[call]!;
  const place = unpackPlaceIndex(word);
  const hm = near.roadHm[place]!;
  const isUsable = hm < other.roadHm[place]! && hm <= maxHm && unpackOffRouteM(word) <= near.slackM[place]!;
  return isUsable ? hm + DETOUR_COST_HM * measureDetourMin(trip, call) : OUT_OF_REACH;
}

/** The first of the cheapest calls that cost less than `bound` and pass `accept`. */
function findCheapestCall(end: End, bound = OUT_OF_REACH, accept?: (call: number) => boolean): number {
  const { calls, last } = end;
  const { roadHm } = end.near;
  let cheapest = NO_CALL;
  let lowestCost = bound;
  for (let call = end.first; call <= last; call += 1) {
    // Most calls lose on distance alone.
    if (roadHm[unpackPlaceIndex(calls[call]!)]! >= lowestCost) continue;
    const cost = costCall(end, call);
    if (cost >= lowestCost || (accept && !accept(call))) continue;
    cheapest = call;
    lowestCost = cost;
  }
  return cheapest;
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

/** Drops unusable calls from both sides of an end, which must have a usable one. */
function trim(end: End): void {
  while (costCall(end, end.first) === OUT_OF_REACH) end.first += 1;
  while (costCall(end, end.last) === OUT_OF_REACH) end.last -= 1;
}

/** For when the two cheapest calls don't go together: pairs each pickup that could still win. */
function searchPairs(pickups: End, dropoffs: End, lowestDropoffCost: number, query: RideQuery): Meeting | undefined {
  const { trip } = pickups;
  trim(pickups);
  trim(dropoffs);
  // The car goes the other way, or even the shortest leg lacks seats.
  if (pickups.first >= dropoffs.last || !hasSeats(trip, pickups.last, dropoffs.first, query)) return undefined;
  let best: Meeting | undefined;
  let bestCost = OUT_OF_REACH;
  for (let pickup = pickups.first; pickup <= pickups.last; pickup += 1) {
    const cost = costCall(pickups, pickup);
    if (cost + lowestDropoffCost >= bestCost) continue;
    const dropoff = findCheapestCall(dropoffs, bestCost - cost, (call) => fits(trip, pickup, call, query));
    if (dropoff === NO_CALL) continue;
    best = { pickup, dropoff };
    bestCost = cost + costCall(dropoffs, dropoff);
  }
  return best;
}

/** The cheapest pair that fits; among equals, the earliest. */
export function chooseMeeting(candidate: Candidate, query: RideQuery): Meeting | undefined {
  const pickups = toPickupEnd(candidate, query);
  const pickup = findCheapestCall(pickups);
  if (pickup === NO_CALL) return undefined;
  const dropoffs = toDropoffEnd(candidate, query);
  const dropoff = findCheapestCall(dropoffs);
  if (dropoff === NO_CALL) return undefined;
  if (fits(candidate.trip, pickup, dropoff, query)) return { pickup, dropoff };
  return searchPairs(pickups, dropoffs, costCall(dropoffs, dropoff), query);
}

/** Each usable pickup with its best drop-off, best first. */
export function listMeetings(candidate: Candidate, query: RideQuery): Meeting[] {
  const [pickups, dropoffs] = [toPickupEnd(candidate, query), toDropoffEnd(candidate, query)];
  const cost = ({ pickup, dropoff }: Meeting): number => costCall(pickups, pickup) + costCall(dropoffs, dropoff);
  return [...candidate.calls.keys()]
    .flatMap((call) => chooseMeeting({ ...candidate, firstPickup: call, lastPickup: call }, query) ?? [])
    .sort((a, b) => cost(a) - cost(b));
}
