// One passenger's part of a trip, as quotes, holds and bookings need it.
import type { Refusal } from '@carpool/domain/refusals/refusal';
import { detourExceeded, notOnRoute, pickupPassed, wrongOrder } from '@carpool/domain/refusals/trip-refusals';
import type { GeoPlace } from '../geo/geo-types';
import { toDistanceKm } from '../geo/route-view';
import { getDetourMinAt, getMetresAt, findCall, getPlaceAt, type IndexedRoute } from './indexed-route';
import type { IndexedTrip } from './indexed-trip';
import { isAhead, measureLegDetourMin, priceCalls, timeCall, timeDropoff } from './leg-measures';

interface LegEnd {
  place: GeoPlace;
  /** Along the route as published. A seat is held from the pickup's metre up to the drop-off's. */
  metres: number;
  at: Date;
  /** What calling here costs the driver; 0 at the trip's own stops. */
  detourMin: number;
}

export interface Leg {
  tripId: string;
  tripVersion: number;
  driverId: string;
  seatsTotal: number;
  departAt: Date;
  tollCents: number;
  seatPriceCents: number;
  distanceKm: number;
  /** The minutes that this leg adds, leaving out a stop that another booking has already added. */
  detourMin: number;
  pickup: LegEnd;
  dropoff: LegEnd;
}

function toLegEnd(route: IndexedRoute, call: number, atMs: number): LegEnd {
  return {
    place: getPlaceAt(route, call),
    metres: getMetresAt(route, call),
    at: new Date(atMs),
    detourMin: getDetourMinAt(route, call),
  };
}

/** The leg between two places, or why the trip can't be ridden between them. */
export function measureLeg(trip: IndexedTrip, from: GeoPlace, to: GeoPlace, nowMs: number): Leg | Refusal {
  const { route } = trip;
  const [pickup, dropoff] = [findCall(route, from), findCall(route, to)];
  if (pickup < 0 || dropoff < 0) return notOnRoute(pickup < 0 ? 'pickupId' : 'dropoffId');
  const riddenM = getMetresAt(route, dropoff) - getMetresAt(route, pickup);
  if (riddenM <= 0) return wrongOrder();
  const pickupMs = timeCall(trip, pickup);
  if (!isAhead(pickupMs, nowMs)) return pickupPassed();
  const detourMin = measureLegDetourMin(trip, pickup, dropoff);
  if (detourMin > trip.detourLeftMin) return detourExceeded();
  return {
    tripId: trip.id,
    tripVersion: trip.version,
    driverId: trip.driver.id,
    seatsTotal: trip.seatsTotal,
    departAt: new Date(trip.departMs),
    tollCents: trip.tollCents,
    seatPriceCents: priceCalls(trip, pickup, dropoff),
    distanceKm: toDistanceKm(riddenM),
    detourMin,
    pickup: toLegEnd(route, pickup, pickupMs),
    dropoff: toLegEnd(route, dropoff, timeDropoff(trip, pickup, dropoff)),
  };
}
