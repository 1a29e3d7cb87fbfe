// Meeting points: the listed public places of large cities, and a point where each town meets its highways.
import type { Text } from '@carpool/domain/utils/text';
import { readInput } from './input-files';
import { toText, type Name, type PlaceRecord } from '../../src/geo/geo-files';
import { measureM, toLatLng } from '../../src/geo/geometry';
import { pickLeast, type PointIndex } from '../../src/geo/point-index';
import { attachPlace, connectByStreets, findAccesses } from './attach-places';
import { toSlug } from './read-towns';
import { createVertex, crossLink, type Vertex } from './road-mesh';

export interface Placed {
  record: PlaceRecord;
  vertex: Vertex;
}

/** "Hwy 401 at Toronto" would tell nobody where to stand. */
const MAX_HIGHWAY_POINT_POPULATION = 400_000;
const HIGHWAY_REACH_M = 7000;
const LISTED_REACH_M = 1500;
/** Two points closer than this are one place to a driver. */
const MIN_SPACING_M = 600;

function createPoint(town: PlaceRecord, slug: string, name: Name, vertex: Vertex): Placed {
  const { placeId: cityId, province, timeZone } = town;
  const { lat, lng } = vertex;
  return {
    record: { placeId: `${cityId}.${slug}`, name, kind: 'meeting', lat, lng, province, timeZone, cityId },
    vertex,
  };
}

export function placeListedPoints(towns: PlaceRecord[], roads: PointIndex<Vertex>): Placed[] {
  return readInput('meeting-places').map(({ city, name, at }) => {
    const town = towns.find(({ placeId }) => placeId === city);
    if (!town) throw new Error(`A meeting place names the unknown city ${city}.`);
    const vertex = createVertex(toLatLng(at));
    attachPlace(vertex, roads, LISTED_REACH_M);
    return createPoint(town, toSlug(toText(name).en), name, vertex);
  });
}

function nameRoad(highway: string, isFreeway: boolean): Text {
  if (!highway) return { en: 'Main road', fr: 'Route principale' };
  const [prefix, number] = highway.split('-');
  if (prefix === 'A' || !number) return { en: highway, fr: highway };
  const en = `${['QC', 'NB', 'PE', 'NL'].includes(prefix!) ? 'Route' : 'Hwy'} ${number}`;
  return { en, fr: `${isFreeway ? 'Autoroute' : 'Route'} ${number}` };
}

/** One point on each freeway or main highway near the town, and failing those, one on its nearest road. */
export function placeHighwayPoints({ record: town, vertex: centre }: Placed, roads: PointIndex<Vertex>): Placed[] {
  if (town.kind !== 'city' || (town.population ?? 0) > MAX_HIGHWAY_POINT_POPULATION) return [];
  const accesses = [...findAccesses(centre, roads, HIGHWAY_REACH_M)]
    .map(([highway, vertex]) => {
      const { road, kmh } = vertex.links.find((link) => link.road?.highway === highway)!;
      return { highway, vertex, type: road!.type, kmh };
    })
    .sort((a, b) => Number(b.type === 'Freeway') - Number(a.type === 'Freeway') || b.kmh - a.kmh);
  const main = accesses.filter(({ highway, type }) => highway && ['Freeway', 'Divided', 'Primary'].includes(type));
  const nearest = pickLeast(accesses, ({ highway, vertex }) => measureM(centre, vertex) + (highway ? 0 : 1500));

  return (main.length > 0 || !nearest ? main : [nearest])
    .filter(({ vertex }, i, all) => all.slice(0, i).every((other) => measureM(vertex, other.vertex) > MIN_SPACING_M))
    .map(({ highway, vertex: access, type }) => {
      const vertex = createVertex(access);
      connectByStreets(vertex, access);
      if (!centre.links.some((link) => crossLink(link, centre) === access)) connectByStreets(centre, access);
      return createPoint(town, toSlug(highway || 'main road'), nameRoad(highway, type === 'Freeway'), vertex);
    })
    .map(({ record, vertex }) => ({ record: { ...record, isRoadside: true }, vertex }));
}
