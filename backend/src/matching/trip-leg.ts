// One passenger's part of a trip, as quotes, holds and bookings need it.
import type { GeoPlace } from '../geo/geo-types';

export interface LegEnd {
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
  originPlace: GeoPlace;
  destPlace: GeoPlace;
  routeMetres: number;
  fullSeatPriceCents: number;
  tollCents: number;
  seatPriceCents: number;
  distanceKm: number;
  /** The minutes that this leg adds, leaving out a stop that another booking has already added. */
  detourMin: number;
  pickup: LegEnd;
  dropoff: LegEnd;
}
