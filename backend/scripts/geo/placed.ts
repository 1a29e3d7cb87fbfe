// A place together with its vertex in the mesh.
import type { PlaceRecord } from '../../src/geo/geo-files';
import type { Vertex } from './road-mesh';

export interface Placed {
  record: PlaceRecord;
  vertex: Vertex;
}

type PointTraits = Pick<PlaceRecord, 'placeId' | 'name' | 'aliases' | 'isRoadside'>;

/** A meeting point of a town. */
export function createPoint(town: PlaceRecord, { placeId, name, ...traits }: PointTraits, vertex: Vertex): Placed {
  const { province, timeZone, cityId = town.placeId } = town;
  const { lat, lng } = vertex;
  return { record: { placeId, name, kind: 'meeting', lat, lng, province, timeZone, cityId, ...traits }, vertex };
}
