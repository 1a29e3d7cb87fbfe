// The places that a passenger can get to from the one they asked for.
import type { LatLng } from '@carpool/domain/contracts/place-contract';
import { LRUCache } from 'lru-cache';
import type { GeoPlace, NearbyPlace } from './geo-types';
import { measureM } from './geometry';
import { PLACE_INDEX } from './place-catalogue';
import { findEntry, NODES, STREET_WINDING, WEIGHTS } from './road-graph';
import { createTree, growTree } from './road-search';
import { toDistanceKm } from './route-view';

export const MAX_STRAIGHT_KM = 30;
const MAX_ROAD_M = 45_000;
/** The network has no streets, so a way round this short is its own coarseness, and a longer one is real. */
const COARSENESS_M = 5000;

const tree = createTree();
const cache = new LRUCache<string, NearbyPlace[]>({ max: 10_000 });

function measureNearby(from: GeoPlace): NearbyPlace[] {
  const { node, streetM } = findEntry(from);
  const { totals } = growTree(tree, node, WEIGHTS.landM, { limit: MAX_ROAD_M + COARSENESS_M });
  return PLACE_INDEX.findWithin(from, MAX_STRAIGHT_KM * 1000)
    .map((place) => {
      const networkM = streetM + totals[place.index]!;
      const directM = measureM(from, place) * STREET_WINDING;
      return { place, roadM: networkM - directM <= COARSENESS_M + streetM ? Math.min(networkM, directM) : networkM };
    })
    .filter(({ roadM }) => roadM <= MAX_ROAD_M)
    .sort((a, b) => a.roadM - b.roadM || a.place.index - b.place.index)
    .map(({ place, roadM }) => ({ place, roadKm: toDistanceKm(roadM) }));
}

/** Places of every kind, itself included, within 30 km and within 45 km by road with no ferry. Nearest first. */
export function findNearbyPlaces(from: GeoPlace): readonly NearbyPlace[] {
  let nearby = cache.get(from.placeId);
  if (!nearby) cache.set(from.placeId, (nearby = measureNearby(from)));
  return nearby;
}

/** The straight distance to the spot where a route leaves for a meeting point: never less than to the route. */
export function measureToTurnOffKm(from: LatLng, turnOff: number): number {
  return measureM(from, NODES[turnOff]!) / 1000;
}
