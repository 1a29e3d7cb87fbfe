// The places that a passenger can get to from the one they asked for, as tables that the matcher reads in one step.
import { LRUCache } from 'lru-cache';
import type { GeoPlace } from '../geo/geo-types';
import { measureM } from '../geo/geometry';
import { findNearbyPlaces, MAX_STRAIGHT_KM } from '../geo/nearby-places';
import { PLACES } from '../geo/place-catalogue';
import { toCell } from './map-cell';

const MAX_CACHED_PLACES = 10_000;

export interface Reach {
  place: GeoPlace;
  /** Pairs of an index in `PLACES` and its spot: see `packSpot`. */
  spots: Int32Array;
  cells: number[];
}

/** By index in `PLACES`, the spot of each place that can serve one end of a ride, and 0 for the others. */
export type SpotTable = Int32Array;

/** Tenths of a km by road, and how far from there a route may run and still be within 30 km of the place asked for. */
const packSpot = (roadHm: number, slackM: number): number => (roadHm << 16) | (slackM + 1);
export const unpackRoadHm = (spot: number): number => spot >> 16;
/** Below 0 where there is no spot. */
export const unpackSlackM = (spot: number): number => (spot & 0xffff) - 1;

const reaches = new LRUCache<string, Reach, GeoPlace>({
  max: MAX_CACHED_PLACES,
  memoMethod: (_placeId, _stale, { context }) => measureReach(context),
});

function measureReach(place: GeoPlace): Reach {
  const nearby = findNearbyPlaces(place);
  const spots = nearby.flatMap((near) => {
    const slackM = Math.max(0, Math.floor(MAX_STRAIGHT_KM * 1000 - measureM(place, near.place)));
    return [near.place.index, packSpot(Math.round(near.roadKm * 10), slackM)];
  });
  return { place, spots: new Int32Array(spots), cells: [...new Set(nearby.map((near) => toCell(near.place)))] };
}

export function findReach(place: GeoPlace): Reach {
  return reaches.memo(place.placeId, { context: place });
}

/** A place must be nearer to its own end than to the other, or two close towns would match a car going the wrong way. */
export function tabulateSpots({ spots: own }: Reach, { spots: other }: Reach, maxHm = Infinity): SpotTable {
  const table = new Int32Array(PLACES.length);
  for (let at = 0; at < own.length; at += 2) if (unpackRoadHm(own[at + 1]!) <= maxHm) table[own[at]!] = own[at + 1]!;
  for (let at = 0; at < other.length; at += 2) {
    if (unpackRoadHm(other[at + 1]!) <= unpackRoadHm(table[other[at]!]!)) table[other[at]!] = 0;
  }
  return table;
}
