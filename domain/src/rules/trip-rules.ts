// What publishing a trip again, or its return, starts from.
import type { Place } from '../contracts/place-contract';
import type { Trip } from '../contracts/trip-contract';

/** The origin, the driver's own stops and the destination. Stops added for passengers are not published again. */
export function listPublishedPlaces(trip: Trip): Place[] {
  return [trip.originPlace, ...trip.stops.filter((stop) => !stop.added).map((stop) => stop.place), trip.destPlace];
}

export function listReturnPlaces(trip: Trip): Place[] {
  return listPublishedPlaces(trip).reverse();
}
