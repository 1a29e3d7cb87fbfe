// Places, and the roads between them.
import type { ReplyOf } from '@carpool/domain/contracts/contract';
import {
  getDirectionsContract,
  getPlaceContract,
  suggestPlacesContract,
  toPositionId,
  type LatLng,
  type Place,
} from '@carpool/domain/contracts/place-contract';
import { call } from './client';
import { queryOf, setCached, type ContractQuery } from './queries';

export const placeQuery = (placeId: string): ContractQuery<Place> => queryOf(getPlaceContract, { placeId });

export const suggestionsQuery = (q: string): ContractQuery<Place[]> => queryOf(suggestPlacesContract, { q });

export const directionsQuery = (places: string[]): ContractQuery<ReplyOf<typeof getDirectionsContract>> =>
  queryOf(getDirectionsContract, { places });

export const namePosition = (position: LatLng): Promise<Place> =>
  call(getPlaceContract, { placeId: toPositionId(position) });

/** Forms and links hold only ids. This saves asking for the name of a place that is already at hand. */
export function cachePlace(place: Place): void {
  setCached(getPlaceContract, { placeId: place.placeId }, place);
}
