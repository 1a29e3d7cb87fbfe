// A trip's stops with a passenger's own pickup and drop-off among them.
import type { Place } from '@carpool/domain/contracts/place-contract';
import type { Ride } from '@carpool/domain/contracts/search-contract';
import type { Trip } from '@carpool/domain/contracts/trip-contract';

/** Closer than this, a meeting point is where the passenger asked for. */
const SAME_SPOT_KM = 0.1;

export const isWhereAsked = ({ distanceKm }: Ride['pickup']): boolean => distanceKm < SAME_SPOT_KM;

/** Whether the ride starts or ends in another town than its trip does. */
export const isPartOfTrip = ({ pickup, dropoff }: Ride, originCity: string, destCity: string): boolean =>
  pickup.place.city !== originCity || dropoff.place.city !== destCity;

export interface Call {
  place: Place;
  at: string;
  /** `origin` and `destination` are the ends of the ride, or of the trip when there is no ride. */
  kind: 'origin' | 'stop' | 'destination';
}

export function listCalls(trip: Trip, ride?: Ride): Call[] {
  const start = { place: trip.originPlace, at: trip.departAt };
  const end = { place: trip.destPlace, at: trip.arriveAt };
  const { pickup, dropoff } = ride ?? { pickup: start, dropoff: end };
  const isOwn = ({ placeId }: Place): boolean => placeId === pickup.place.placeId || placeId === dropoff.place.placeId;
  const toCalls = (stops: Omit<Call, 'kind'>[]): Call[] =>
    stops.filter(({ place }) => !isOwn(place)).map((stop) => ({ ...stop, kind: 'stop' }));
  const between: Call[] = [
    { ...pickup, kind: 'origin' },
    ...toCalls(trip.stops.map(({ place, etaAt }) => ({ place, at: etaAt }))),
    { ...dropoff, kind: 'destination' },
  ];
  // The ride's times include its detours and the trip's don't, so the two ends are not sorted with the rest.
  return [...toCalls([start]), ...between.sort((a, b) => Date.parse(a.at) - Date.parse(b.at)), ...toCalls([end])];
}
