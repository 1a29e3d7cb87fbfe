// Stage 3, limits: who may see a trip, and whether the ride at its best meeting points passes the filters.
import { priceSeats } from '@carpool/domain/rules/price-rules';
import { DAY_MIN, toLocalMinutes } from '../utils/zoned-time';
import { getPlaceAt } from './indexed-route';
import type { IndexedTrip } from './indexed-trip';
import { isAhead, measureLegDetourMin, priceCalls, timeCall } from './leg-measures';
import type { MatchQuery, RideQuery } from './match-query';
import type { Meeting } from './meeting-stage';
import { unpackRoadHm } from './place-reach';

export interface MeasuredRide extends Meeting {
  trip: IndexedTrip;
  pickupMs: number;
  /** On the pickup's clock, from 1970. */
  pickupLocalMin: number;
  /** Tenths of a km from the places asked for. */
  pickupHm: number;
  dropoffHm: number;
  detourMin: number;
  seatPriceCents: number;
  totalCents: number;
}

export function isOfferedTo({ driver }: IndexedTrip, { blockedIds }: RideQuery): boolean {
  return blockedIds.size === 0 || !blockedIds.has(driver.id);
}

export function hasRequiredPrefs(trip: IndexedTrip, { requiredPrefs }: MatchQuery): boolean {
  return (trip.prefsMask & requiredPrefs) === requiredPrefs;
}

export function measureRide(trip: IndexedTrip, { pickup, dropoff }: Meeting, query: RideQuery): MeasuredRide {
  const pickupMs = timeCall(trip, pickup);
  const seatPriceCents = priceCalls(trip, pickup, dropoff);
  return {
    trip,
    pickup,
    dropoff,
    pickupMs,
    pickupLocalMin: toLocalMinutes(pickupMs, getPlaceAt(trip.route, pickup).timeZone),
    pickupHm: unpackRoadHm(query.pickupSpots[getPlaceAt(trip.route, pickup).index]!),
    dropoffHm: unpackRoadHm(query.dropoffSpots[getPlaceAt(trip.route, dropoff).index]!),
    detourMin: measureLegDetourMin(trip, pickup, dropoff),
    seatPriceCents,
    totalCents: priceSeats(seatPriceCents, query.seats).totalCents,
  };
}

/** The pickup is still ahead, and getting to and from the car is shorter than going all the way without it. */
export function isWorthOffering({ pickupMs, pickupHm, dropoffHm }: MeasuredRide, query: RideQuery): boolean {
  return isAhead(pickupMs, query.nowMs) && pickupHm + dropoffHm < query.directHm;
}

function isInWindow(minutes: number, { earliestMin, latestMin }: MatchQuery): boolean {
  return earliestMin <= latestMin
    ? minutes >= earliestMin && minutes <= latestMin
    : minutes >= earliestMin || minutes <= latestMin;
}

/** These never send a passenger to a worse meeting point to slip under a limit: the ride passes or it doesn't. */
export function passesFilters(ride: MeasuredRide, query: MatchQuery): boolean {
  return (
    Math.floor(ride.pickupLocalMin / DAY_MIN) === query.day &&
    isInWindow(ride.pickupLocalMin % DAY_MIN, query) &&
    isWorthOffering(ride, query) &&
    ride.totalCents <= query.maxPriceCents
  );
}
