// Where leaving the drawn route, or standing still, is no cause for alarm.
import type { LatLng } from '@carpool/domain/contracts/place-contract';
import { estimateRadiusM } from './city-extent';
import type { GeoPlace, Route } from './geo-types';
import { measureM } from './geometry';
import { PLACE_RECORDS, PLACES, requirePlace } from './place-catalogue';

const MIN_RADIUS_M = 3000;
/** Queues for the busiest ferries reach this far back. */
const TERMINAL_M = 3000;
const MIN_METROPOLIS_POPULATION = 100_000;

/** The way to a town far from our roads is only a straight line, so its area takes in all of that way. */
function findRadiusM({ index, population }: GeoPlace): number {
  return Math.max(MIN_RADIUS_M + (PLACE_RECORDS[index]?.offRoadM ?? 0), estimateRadiusM(population, 'suburbs'));
}

const isWithin = (place: GeoPlace, position: LatLng): boolean => measureM(place, position) <= findRadiusM(place);

const METROPOLISES = PLACES.filter(({ population }) => population >= MIN_METROPOLIS_POPULATION);

/** Whether a position is in the town of one of the stops, or in a large city whose suburbs hold that stop. */
export function isInBuiltUpArea(stops: readonly GeoPlace[], position: LatLng): boolean {
  const around = METROPOLISES.filter((city) => isWithin(city, position));
  return stops.some(
    (stop) =>
      isWithin(stop, position) ||
      isWithin(requirePlace(stop.cityId), position) ||
      around.some((city) => isWithin(city, stop)),
  );
}

/** Whether a point along a route is on a ferry, or in the queue at its terminal. */
export function isAtFerry({ ferries }: Pick<Route, 'ferries'>, atM: number): boolean {
  return ferries.some(({ fromM, toM }) => atM >= fromM - TERMINAL_M && atM <= toM + TERMINAL_M);
}
