// Stage 2, meeting points: the pickup and drop-off that best trade the passenger's distance against the driver's detour.
import type { Candidate } from './day-sheet';
import { getMetresAt, unpackDetourMin, unpackOffRouteM, unpackPlaceIndex } from './indexed-route';
import type { IndexedTrip } from './indexed-trip';
import { countBits, maskFreeSeats, measureDetourMin, measureLegDetourMin } from './leg-measures';
import type { RideQuery } from './match-query';
import { OUT_OF_REACH, type Reach } from './place-reach';

/** Costs are in tenths of a km, and a minute of the driver's weighs as much as half a km of the passenger's. */
const DETOUR_COST_HM = 5;

/** Two calls of a trip. */
export interface Meeting {
  pickup: number;
  dropoff: number;
}

/** A call that can serve one end of a ride. */
interface Option {
  call: number;
  detourMin: number;
  cost: number;
}

/** A call must be nearer to its own end than to the other, or two close towns would match a car going the wrong way. */
function canServe(word: number, near: Reach, other: Reach, maxHm: number): boolean {
  const place = unpackPlaceIndex(word);
  const hm = near.roadHm[place]!;
  return hm < other.roadHm[place]! && hm <= maxHm && unpackOffRouteM(word) <= near.slackM[place]!;
}

/** In driving order. */
function listOptions(
  { trip, calls }: Candidate,
  first: number,
  last: number,
  near: Reach,
  other: Reach,
  maxHm: number,
): Option[] {
  const options: Option[] = [];
  for (let call = first; call <= last; call += 1) {
    if (!canServe(calls[call]!, near, other, maxHm)) continue;
    const detourMin = measureDetourMin(trip, call);
    options.push({ call, detourMin, cost: near.roadHm[unpackPlaceIndex(calls[call]!)]! + DETOUR_COST_HM * detourMin });
  }
  return options;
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
function searchPairs(candidate: Candidate, query: RideQuery): (Meeting & { cost: number }) | undefined {
  const { trip, firstPickup, lastPickup, lastDropoff } = candidate;
  const pickups = listOptions(candidate, firstPickup, lastPickup, query.from, query.to, query.maxPickupHm);
  if (pickups.length === 0) return undefined;
  const firstDropoff = Math.max(candidate.firstDropoff, pickups[0]!.call + 1);
  const dropoffs = listOptions(candidate, firstDropoff, lastDropoff, query.to, query.from, OUT_OF_REACH);
  // The car goes the other way, or even the shortest leg lacks seats.
  if (dropoffs.length === 0 || !hasSeats(trip, pickups.at(-1)!.call, dropoffs[0]!.call, query)) return undefined;
  let best: ReturnType<typeof searchPairs>;
  const lowestDropoffCost = dropoffs.reduce((lowest, { cost }) => Math.min(lowest, cost), OUT_OF_REACH);
  for (const pickup of pickups) {
    if (best && pickup.cost + lowestDropoffCost >= best.cost) continue;
    const detourLeftMin = trip.detourLeftMin - pickup.detourMin;
    for (const dropoff of dropoffs) {
      const cost = pickup.cost + dropoff.cost;
      if (dropoff.detourMin > detourLeftMin || (best && cost >= best.cost)) continue;
      if (fits(trip, pickup.call, dropoff.call, query)) best = { pickup: pickup.call, dropoff: dropoff.call, cost };
    }
  }
  return best;
}

/** The first of the cheapest calls by distance and detour alone, or -1 if none is in reach. Search's innermost loop. */
function guessCall(calls: Int32Array, first: number, last: number, { roadHm }: Reach): number {
  let cheapest = -1;
  let lowestCost = OUT_OF_REACH;
  for (let call = first; call <= last; call += 1) {
    const word = calls[call]!;
    const cost = roadHm[unpackPlaceIndex(word)]! + DETOUR_COST_HM * unpackDetourMin(word);
    if (cost < lowestCost) {
      cheapest = call;
      lowestCost = cost;
    }
  }
  return cheapest;
}

/** What `searchPairs` gives. The cheapest call at each end mostly passes every check, and then no pair can beat them. */
export function chooseMeeting(candidate: Candidate, query: RideQuery): Meeting | undefined {
  const { trip, calls } = candidate;
  const { from, to } = query;
  const pickup = guessCall(calls, candidate.firstPickup, candidate.lastPickup, from);
  const dropoff = pickup < 0 ? -1 : guessCall(calls, candidate.firstDropoff, candidate.lastDropoff, to);
  if (dropoff < 0) return undefined;
  const isBest =
    trip.liveCalls.length === 0 &&
    canServe(calls[pickup]!, from, to, query.maxPickupHm) &&
    canServe(calls[dropoff]!, to, from, OUT_OF_REACH) &&
    fits(trip, pickup, dropoff, query);
  return isBest ? { pickup, dropoff } : searchPairs(candidate, query);
}

/** Each usable pickup on a trip with its best drop-off, best first. */
export function listMeetings(trip: IndexedTrip, query: RideQuery): Meeting[] {
  const { calls } = trip.route;
  const anyDropoff = { trip, calls, firstDropoff: 0, lastDropoff: calls.length - 1 };
  return [...calls.keys()]
    .flatMap((call) => searchPairs({ ...anyDropoff, firstPickup: call, lastPickup: call }, query) ?? [])
    .sort((a, b) => a.cost - b.cost);
}
