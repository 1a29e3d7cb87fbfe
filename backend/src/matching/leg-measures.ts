// The detour, seats, times and price of riding a trip between two of its calls. Search and booking both use these.
import { priceLeg } from '@carpool/domain/rules/price-rules';
import { MINUTE_MS } from '@carpool/domain/utils/duration';
import { getDetourMinAt, getMetresAt, getMinutesAt, getPlaceAt } from './indexed-route';
import type { IndexedTrip, Schedule } from './indexed-trip';

/** Who asks, and when: lapsed holds and the asker's own hold leave a seat free. */
export interface Asker {
  nowMs: number;
  userId: string | null;
}

/** A stop that a live booking has already added costs nothing more. */
export function measureDetourMin(trip: IndexedTrip, call: number): number {
  return trip.liveCalls.length > 0 && trip.liveCalls.includes(call) ? 0 : getDetourMinAt(trip.route, call);
}

export function measureLegDetourMin(trip: IndexedTrip, pickup: number, dropoff: number): number {
  return measureDetourMin(trip, pickup) + measureDetourMin(trip, dropoff);
}

/** The seats that are free from one call to another, with seat 1 as the lowest bit. */
export function maskFreeSeats(trip: IndexedTrip, pickup: number, dropoff: number, asker: Asker): number {
  let free = (1 << trip.seatsTotal) - 1;
  for (const claim of trip.claims) {
    const holds = claim.untilMs === null || (claim.untilMs > asker.nowMs && claim.passengerId !== asker.userId);
    if (holds && claim.fromM < getMetresAt(trip.route, dropoff) && getMetresAt(trip.route, pickup) < claim.toM) {
      free &= ~(1 << (claim.seat - 1));
    }
  }
  return free;
}

export function countBits(mask: number): number {
  let count = 0;
  for (let rest = mask; rest > 0; rest &= rest - 1) count += 1;
  return count;
}

/** When the car reaches a call, after the detours of the confirmed stops before it and any delay between them. */
export function timeCall({ route, departMs, confirmedCalls, delays }: Schedule, call: number): number {
  let atMin = getMinutesAt(route, call);
  for (const added of confirmedCalls) if (added < call) atMin += getDetourMinAt(route, added);
  for (const delay of delays) if (delay.call <= call) atMin += delay.delayMin;
  return departMs + atMin * MINUTE_MS;
}

export function isAhead(pickupMs: number, nowMs: number): boolean {
  return pickupMs > nowMs;
}

/** A passenger's own pickup delays their drop-off, even before it is confirmed. */
export function timeDropoff(schedule: Schedule, pickup: number, dropoff: number): number {
  const ownMin = schedule.confirmedCalls.includes(pickup) ? 0 : getDetourMinAt(schedule.route, pickup);
  return timeCall(schedule, dropoff) + ownMin * MINUTE_MS;
}

/** One seat, before the fee. From the origin city to the destination city is the full price. */
export function priceCalls({ route, seatPriceCents }: IndexedTrip, pickup: number, dropoff: number): number {
  const isWhole =
    getPlaceAt(route, pickup).cityId === route.origin.cityId && getPlaceAt(route, dropoff).cityId === route.dest.cityId;
  const riddenM = isWhole ? route.distanceM : getMetresAt(route, dropoff) - getMetresAt(route, pickup);
  return priceLeg(seatPriceCents, riddenM, route.distanceM);
}
