// Places, and the roads between them.
import {
  getDirectionsContract,
  getPlaceContract,
  suggestPlacesContract,
  toPositionId,
  type LatLng,
  type Place,
  type RouteChoice,
} from '@carpool/domain/contracts/place-contract';
import { call } from './client';
import { queryOf, setCached, TRANSIENT, type ContractQuery } from './queries';

export const placeQuery = (placeId: string): ContractQuery<Place> => queryOf(getPlaceContract, { placeId });

export const suggestionsQuery = (q: string): ContractQuery<Place[]> => queryOf(suggestPlacesContract, { q });

/** The best route first. */
export function routesQuery(places: string[]): ContractQuery<RouteChoice[]> {
  const { queryKey, queryFn } = queryOf(getDirectionsContract, { places });
  return {
    ...TRANSIENT,
    queryKey,
    queryFn: (context) => queryFn(context).then((best) => [best, ...best.alternatives]),
  };
}

export const namePosition = (position: LatLng): Promise<Place> =>
  call(getPlaceContract, { placeId: toPositionId(position) });

/** Forms and links hold only ids. This saves asking for the name of a place that is already at hand. */
export function cachePlace(place: Place): void {
  setCached(getPlaceContract, { placeId: place.placeId }, place);
}
