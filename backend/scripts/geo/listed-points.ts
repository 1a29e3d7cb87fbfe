// The listed meeting places: stations, malls, airports, campuses and ferry terminals.
import { toText, type PlaceRecord } from '../../src/geo/geo-files';
import { toLatLng } from '../../src/geo/geometry';
import type { PointIndex } from '../../src/geo/point-index';
import { attachPlace } from './attach-places';
import { readInput } from './input-files';
import { createPoint, type Placed } from './placed';
import { toSlug } from './read-towns';
import { createVertex, type Vertex } from './road-mesh';

const LISTED_REACH_M = 1500;

export function placeListedPoints(towns: PlaceRecord[], roads: PointIndex<Vertex>): Placed[] {
  return readInput('meeting-places').map(({ city, name, at, aliases }) => {
    const town = towns.find(({ placeId }) => placeId === city);
    if (!town) throw new Error(`A meeting place names the unknown city ${city}.`);
    const vertex = createVertex(toLatLng(at));
    attachPlace(vertex, roads, LISTED_REACH_M);
    return createPoint(town, { placeId: `${city}.${toSlug(toText(name).en)}`, name, aliases }, vertex);
  });
}
