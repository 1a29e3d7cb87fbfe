// The places that a passenger can get to from the one they asked for, as tables that the matcher reads in one step.
import { LRUCache } from 'lru-cache';
import type { GeoPlace } from '../geo/geo-types';
import { measureM } from '../geo/geometry';
import { findNearbyPlaces, MAX_STRAIGHT_KM } from '../geo/nearby-places';
import { PLACES } from '../geo/place-catalogue';
import { toCell } from './map-cell';

export const OUT_OF_REACH = 0xffff;
const MAX_CACHED_PLACES = 3000;

/** Both tables are by index in `PLACES`. */
export interface Reach {
  place: GeoPlace;
  /** Tenths of a km by road, or `OUT_OF_REACH`. */
  roadHm: Uint16Array;
  /** How far from that place a route may run and still be within 30 km of the one asked for. */
  slackM: Uint16Array;
  cells: number[];
}

const reaches = new LRUCache<string, Reach, GeoPlace>({
  max: MAX_CACHED_PLACES,
  memoMethod: (_placeId, _stale, { context }) => measureReach(context),
});

function measureReach(place: GeoPlace): Reach {
  const nearby = findNearbyPlaces(place);
  const roadHm = new Uint16Array(PLACES.length).fill(OUT_OF_REACH);
  const slackM = new Uint16Array(PLACES.length);
  for (const near of nearby) {
    roadHm[near.place.index] = Math.round(near.roadKm * 10);
    slackM[near.place.index] = Math.max(0, MAX_STRAIGHT_KM * 1000 - measureM(place, near.place));
  }
  return { place, roadHm, slackM, cells: [...new Set(nearby.map((near) => toCell(near.place)))] };
}

export function findReach(place: GeoPlace): Reach {
  return reaches.memo(place.placeId, { context: place });
}
