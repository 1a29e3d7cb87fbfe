// Meeting points: the listed public places of large cities, and a point where each town meets its highways.
import type { Text } from '@carpool/domain/utils/text';
import { toText, type Name, type PlaceRecord } from '../../src/geo/geo-files';
import { measureM, toLatLng } from '../../src/geo/geometry';
import { pickLeast, PointIndex } from '../../src/geo/point-index';
import { attachPlace, connectByStreets, findAccesses } from './attach-places';
import { readInput } from './input-files';
import { isMainRoad, type Road } from './read-roads';
import { toSlug } from './read-towns';
import { createVertex, type Vertex } from './road-mesh';

export interface Placed {
  record: PlaceRecord;
  vertex: Vertex;
}

interface Access {
  vertex: Vertex;
  road: Road;
}

/** "Hwy 401 at Toronto" would tell nobody where to stand. */
const MAX_ROADSIDE_POPULATION = 400_000;
const HIGHWAY_REACH_M = 7000;
const LISTED_REACH_M = 1500;
/** Two points closer than this are one place to a driver. */
const MIN_SPACING_M = 600;
const MAX_POINTS = 2;
/** A town this many times smaller doesn't keep its neighbour from a highway. */
const RIVAL_RATIO = 3;
/** How much farther a numbered road is worth going than one with no name; a main highway, twice that. */
const NAMED_ROAD_WORTH_M = 1500;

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

function nameRoad({ highway, type }: Road): Text {
  if (!highway) return { en: 'Main road', fr: 'Route principale' };
  const [prefix, number] = highway.split('-');
  if (prefix === 'A' || !number) return { en: highway, fr: highway };
  const en = `${['QC', 'NB', 'PE', 'NL'].includes(prefix!) ? 'Route' : 'Hwy'} ${number}`;
  return { en, fr: `${type === 'Freeway' ? 'Autoroute' : 'Route'} ${number}` };
}

/** A town's two fastest main highways, leaving out points that lie in another town; failing those, its nearest road. */
function chooseAccesses(
  { record: town }: Placed,
  roads: PointIndex<Vertex>,
  cities: PointIndex<PlaceRecord>,
): Access[] {
  const accesses = [...findAccesses(town, roads, HIGHWAY_REACH_M)].map(([highway, vertex]) => {
    const { road, kmh } = vertex.links.find((link) => link.road?.highway === highway)!;
    return { vertex, road: road!, kmh };
  });
  const isRival = ({ population = 0 }: PlaceRecord): boolean => population * RIVAL_RATIO >= (town.population ?? 0);
  const isOwn = ({ vertex }: Access): boolean => cities.findNearest(vertex, Infinity, isRival) === town;
  const main = accesses
    .filter((access) => access.road.highway && isMainRoad(access.road) && isOwn(access))
    .sort((a, b) => Number(b.road.type === 'Freeway') - Number(a.road.type === 'Freeway') || b.kmh - a.kmh)
    .filter(({ vertex }, i, all) => all.slice(0, i).every((other) => measureM(vertex, other.vertex) > MIN_SPACING_M));
  const measure = ({ road, vertex }: Access): number =>
    measureM(town, vertex) - (road.highway ? NAMED_ROAD_WORTH_M * (isMainRoad(road) ? 2 : 1) : 0);
  const nearest = pickLeast(accesses, measure);
  return main.length > 0 || !nearest ? main.slice(0, MAX_POINTS) : [nearest];
}

export function placeRoadsidePoints(towns: Placed[], roads: PointIndex<Vertex>): Placed[] {
  const cities = towns.filter(({ record }) => record.kind === 'city');
  const index = new PointIndex(cities.map(({ record }) => record));
  return cities
    .filter(({ record: { population = 0 } }) => population <= MAX_ROADSIDE_POPULATION)
    .flatMap((city) =>
      chooseAccesses(city, roads, index).map(({ road, vertex: access }) => {
        const { record, vertex } = createPoint(
          city.record,
          toSlug(road.highway || 'main road'),
          nameRoad(road),
          createVertex(access),
        );
        connectByStreets(vertex, access);
        if (!city.vertex.links.some(({ ends }) => ends.includes(access))) connectByStreets(city.vertex, access);
        return { record: { ...record, isRoadside: true }, vertex };
      }),
    );
}
