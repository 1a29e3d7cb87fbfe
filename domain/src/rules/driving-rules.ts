// When a trip is full, and when its driver may start, complete or cancel it.
import type { TripAction } from '../contracts/booking-contract';
import type { TripStatus } from '../contracts/trip-contract';
import { HOUR_MS, addMs } from '../utils/duration';

export const START_EARLY_MS = HOUR_MS;
export const AUTO_COMPLETE_MS = 6 * HOUR_MS;
export const UNFINISHED_STATUSES: TripStatus[] = ['open', 'full', 'started'];

interface TripFacts {
  status: TripStatus;
  departAt: Date;
  /** The pickup times of its confirmed bookings. */
  pickupTimes: Date[];
}

export function findStartTime(trip: TripFacts): Date {
  return addMs(trip.departAt, -START_EARLY_MS);
}

export function findCompleteTime(trip: TripFacts): Date {
  return trip.pickupTimes.reduce((last, time) => (time > last ? time : last), trip.departAt);
}

export function findAutoCompleteTime(trip: { arriveAt: Date }): Date {
  return addMs(trip.arriveAt, AUTO_COMPLETE_MS);
}

/** Why an action is refused. A status means that the trip already has that status. */
export type TripObstacle = 'started' | 'completed' | 'cancelled' | 'start_too_early' | 'not_started' | 'pickup_ahead';

export function findTripObstacle(action: TripAction, trip: TripFacts, now: Date): TripObstacle | null {
  if (trip.status === 'completed' || trip.status === 'cancelled') return trip.status;
  if (action === 'cancel') return null;
  if (action === 'start') {
    if (trip.status === 'started') return 'started';
    return now < findStartTime(trip) ? 'start_too_early' : null;
  }
  if (trip.status !== 'started') return 'not_started';
  return now < findCompleteTime(trip) ? 'pickup_ahead' : null;
}

export function listTripActions(trip: TripFacts, now: Date): TripAction[] {
  return (['start', 'complete', 'cancel'] as const).filter((action) => !findTripObstacle(action, trip, now));
}

export interface CityLeg {
  fromCityId: string;
  toCityId: string;
}

/**
 * Full means that no seat is free between any two cities: on every seat, the confirmed legs, given in driving order,
 * join up from the origin to the destination.
 */
export function isFull(
  route: CityLeg,
  seatsTotal: number,
  confirmed: (CityLeg & { seatNumbers: number[] })[],
): boolean {
  const reached = Array.from({ length: seatsTotal }, (_seat, index) =>
    confirmed
      .filter((leg) => leg.seatNumbers.includes(index + 1))
      .reduce<string | null>((at, leg) => (leg.fromCityId === (at ?? route.fromCityId) ? leg.toCityId : at), null),
  );
  return reached.every((cityId) => cityId === route.toCityId);
}
