// Joins each place to the roads around it, by straight lines that stand for its local streets.
import type { LatLng } from '@carpool/domain/contracts/place-contract';
import { measureM } from '../../src/geo/geometry';
import { pickLeast, type PointIndex } from '../../src/geo/point-index';
import { connect, measureReach, type Vertex } from './road-mesh';

const MAX_OFF_ROAD_M = 25_000;
/** Speeds along the straight line, which real streets don't follow. */
const STREET_KMH = 32;
const COUNTRY_ROAD_KMH = 50;
const STREETS_END_M = 3000;
/** A junction this little farther than the nearest point of a road is where the place's own road meets it. */
const JUNCTION_SLACK_M = 1200;

export function connectByStreets(a: Vertex, b: Vertex): void {
  const metres = measureM(a, b);
  const streetShare = Math.min(1, STREETS_END_M / metres);
  connect(a, b, { kmh: 1 / (streetShare / STREET_KMH + (1 - streetShare) / COUNTRY_ROAD_KMH) });
}

const isJunction = ({ links }: Vertex): boolean => links.filter(({ road }) => road).length > 2;

/**
 * For each highway within `beyondM` of the nearest road, the point where a place joins it; the key '' stands for
 * roads with no number. A road that is near but far by the network is across water, and is left out.
 */
export function findAccesses(place: LatLng, roads: PointIndex<Vertex>, beyondM: number): Map<string, Vertex> {
  const nearest = roads.findNearest(place, MAX_OFF_ROAD_M);
  if (!nearest) return new Map();
  const radiusM = measureM(place, nearest) + beyondM;
  const byHighway = new Map<string, Vertex[]>();
  for (const [vertex, roadM] of measureReach(nearest, radiusM * 2 + STREETS_END_M)) {
    const straightM = measureM(place, vertex);
    if (straightM > radiusM || roadM > straightM * 2 + STREETS_END_M) continue;
    for (const { road } of vertex.links) {
      if (road) byHighway.set(road.highway, [...(byHighway.get(road.highway) ?? []), vertex]);
    }
  }
  const measure = (vertex: Vertex): number => measureM(place, vertex) - (isJunction(vertex) ? JUNCTION_SLACK_M : 0);
  return new Map([...byHighway].map(([highway, vertices]) => [highway, pickLeast(vertices, measure)!]));
}

export function attachPlace(place: Vertex, roads: PointIndex<Vertex>, beyondM: number): void {
  for (const access of new Set(findAccesses(place, roads, beyondM).values())) connectByStreets(place, access);
}
