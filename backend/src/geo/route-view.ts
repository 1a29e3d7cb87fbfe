// A route as the API shows it.
import type { RouteChoice } from '@carpool/domain/contracts/place-contract';
import type { Language } from '@carpool/domain/utils/text';
import type { Route } from './geo-types';

type RouteView = Omit<RouteChoice, 'suggestedCents' | 'minCents' | 'maxCents'>;

/** To one decimal. Prices start from this figure, so that they agree with the distance shown. */
export const toDistanceKm = (metres: number): number => Math.round(metres / 100) / 10;

export function describeRoute(route: Route, language: Language): RouteView {
  return {
    via: route.via,
    distanceKm: toDistanceKm(route.distanceM),
    durationMin: route.durationMin,
    polyline: route.polyline,
    ferries: route.ferries.map(({ name, fromM, toM, ...ferry }) => ({
      ...ferry,
      name: name[language],
      fromKm: toDistanceKm(fromM),
      toKm: toDistanceKm(toM),
    })),
    tolls: route.tolls.map((toll) => ({ ...toll, name: toll.name[language] })),
  };
}
