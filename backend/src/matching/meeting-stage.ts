// Stage 2, meeting points: the pickup and drop-off that best trade the passenger's distance against the driver's detour.
import type { Span } from './day-sheet';
import type { IndexedTrip } from './indexed-trip';
import { countBits, maskFreeSeats, measureDetourMin, measureLegDetourMin } from './leg-measures';
import type { RideQuery } from './match-query';
import { OUT_OF_REACH, type Reach } from './place-reach';

/** A minute of the driver's weighs as much as half a km of the passenger's. Costs are in tenths of a km. */
export const DETOUR_COST_HM = 5;
const UNUSABLE = 1_000_000;

/** Two calls of a trip. */
export interface Meeting {
  pickup: number;
  dropoff: number;
}

/** One end of the ride: the calls to try, and the place they should be near. */
interface End {
  first: number;
  last: number;
  near: Reach;
  other: Reach;
  maxHm: number;
}

function toEnds(span: Span, { from, to, maxPickupHm }: RideQuery): [End, End] {
  return [
    { first: span.firstPickup, last: span.lastPickup, near: from, other: to, maxHm: maxPickupHm },
    { first: span.firstDropoff, last: span.lastDropoff, near: to, other: from, maxHm: OUT_OF_REACH },
  ];
}

/** A call must be nearer to its own end than to the other, or two close towns would match a car going the wrong way. */
function costCall(trip: IndexedTrip, call: number, { near, other, maxHm }: End): number {
  const place = trip.route.places[call]!;
  const roadHm = near.roadHm[place]!;
  if (roadHm >= other.roadHm[place]! || roadHm > maxHm) return UNUSABLE;
  const detourMin = measureDetourMin(trip, call);
  if (detourMin > trip.detourLeftMin || trip.route.offRouteM[call]! > near.slackM[place]!) return UNUSABLE;
  return roadHm + detourMin * DETOUR_COST_HM;
}

/** -1 if no call will do. */
function findCheapestCall(trip: IndexedTrip, end: End): number {
  let cheapest = -1;
  let lowestCost = UNUSABLE;
  for (let call = end.first; call <= end.last; call += 1) {
    const cost = costCall(trip, call, end);
    if (cost < lowestCost) {
      cheapest = call;
      lowestCost = cost;
    }
  }
  return cheapest;
}

function rankCalls(trip: IndexedTrip, end: End): { call: number; cost: number }[] {
  const options = [];
  for (let call = end.first; call <= end.last; call += 1) {
    const cost = costCall(trip, call, end);
    if (cost < UNUSABLE) options.push({ call, cost });
  }
  return options.sort((a, b) => a.cost - b.cost);
}

function hasSeats(trip: IndexedTrip, pickup: number, dropoff: number, query: RideQuery): boolean {
  return countBits(maskFreeSeats(trip, pickup, dropoff, query)) >= query.seats;
}

function fits(trip: IndexedTrip, pickup: number, dropoff: number, query: RideQuery): boolean {
  return (
    trip.route.atM[pickup]! < trip.route.atM[dropoff]! &&
    measureLegDetourMin(trip, pickup, dropoff) <= trip.detourLeftMin &&
    hasSeats(trip, pickup, dropoff, query)
  );
}

/** Each usable pickup with its best drop-off, best first. */
export function listMeetings(trip: IndexedTrip, span: Span, query: RideQuery): Meeting[] {
  const [pickupEnd, dropoffEnd] = toEnds(span, query);
  const dropoffs = rankCalls(trip, dropoffEnd);
  const meetings = [];
  for (const pickup of rankCalls(trip, pickupEnd)) {
    const dropoff = dropoffs.find(({ call }) => fits(trip, pickup.call, call, query));
    if (dropoff) meetings.push({ pickup: pickup.call, dropoff: dropoff.call, cost: pickup.cost + dropoff.cost });
  }
  return meetings.sort((a, b) => a.cost - b.cost);
}

/** The first of `listMeetings`, found without sorting when the two cheapest calls go together, as they mostly do. */
export function chooseMeeting(trip: IndexedTrip, span: Span, query: RideQuery): Meeting | undefined {
  // Every leg covers the stretch between the two spans.
  if (span.lastPickup < span.firstDropoff && !hasSeats(trip, span.lastPickup, span.firstDropoff, query))
    return undefined;
  const [pickupEnd, dropoffEnd] = toEnds(span, query);
  const pickup = findCheapestCall(trip, pickupEnd);
  const dropoff = pickup < 0 ? -1 : findCheapestCall(trip, dropoffEnd);
  if (dropoff < 0) return undefined;
  return fits(trip, pickup, dropoff, query) ? { pickup, dropoff } : listMeetings(trip, span, query)[0];
}
