// Places, directions and the base map. None of them touches the database.
import type * as contracts from '@carpool/domain/contracts/place-contract';
import { suggestSeatPrice } from '@carpool/domain/rules/price-rules';
import { drawBaseMap } from '../geo/base-map';
import { requirePlace, toPlace } from '../geo/place-catalogue';
import { suggestPlaces } from '../geo/place-suggester';
import { planChoices } from '../geo/route-planner';
import { describeRoute } from '../geo/route-view';
import type { OpenController } from './controller';

export const getPlaces: OpenController<typeof contracts.suggestPlacesContract> = ({ input, language }) =>
  suggestPlaces(input.q).map((place) => toPlace(place, language));

export const getPlace: OpenController<typeof contracts.getPlaceContract> = ({ input, language }) =>
  toPlace(requirePlace(input.placeId), language);

export const getDirections: OpenController<typeof contracts.getDirectionsContract> = ({ input, language }) => {
  const [best, ...alternatives] = planChoices(input.places.map((placeId) => requirePlace(placeId, 'places')))
    .map((route) => describeRoute(route, language))
    .map((view) => ({ ...view, ...suggestSeatPrice(view.distanceKm) }));
  return { ...best!, alternatives };
};

export const getBaseMap: OpenController<typeof contracts.getBaseMapContract> = ({ input }) =>
  drawBaseMap([input.west, input.south, input.east, input.north]);
