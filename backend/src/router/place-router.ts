// Routes about places and roads.
import * as contracts from '@carpool/domain/contracts/place-contract';
import { getBaseMap, getDirections, getPlace, getPlaces } from '../controller/place-controller';
import { route, type Route } from './route';

const DAY_SEC = 24 * 60 * 60;

export const placeRoutes: Route[] = [
  route(contracts.suggestPlacesContract, 'anonymous', getPlaces),
  route(contracts.getPlaceContract, 'anonymous', getPlace),
  route(contracts.getDirectionsContract, 'anonymous', getDirections),
  route(contracts.getBaseMapContract, 'anonymous', getBaseMap, {
    cacheSec: DAY_SEC,
    limit: { name: 'maps', count: 300, perSec: 60 },
  }),
];
