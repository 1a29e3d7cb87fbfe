// The meeting points where towns meet their highways. Bookings name them, so one that was built before stays put.
import type { Text } from '@carpool/domain/utils/text';
import { toText, toTownId, type PlaceRecord } from '../../src/geo/geo-files';
import { measureM } from '../../src/geo/geometry';
import { PointIndex } from '../../src/geo/point-index';
import { connectByStreets } from './attach-places';
import { chooseAccesses, chooseTrunkAccesses, type Access } from './choose-accesses';
import { createPoint, type Placed } from './placed';
import type { Road } from './read-roads';
import { toSlug } from './read-towns';
import { createVertex, type Vertex } from './road-mesh';

/** "Hwy 401 at Toronto" would tell nobody where to stand. */
const MAX_ROADSIDE_POPULATION = 400_000;
/** Each point slows a search, so a new one must be this much nearer to its town than any on the same road. */
const MIN_GAIN_M = 2500;
/** A point this near to a spot on a trunk highway serves it, whatever road that point is named for. */
const SAME_EXIT_M = 2000;

function nameRoad({ highway, type }: Road): Text {
  if (!highway) return { en: 'Main road', fr: 'Route principale' };
  const [prefix, number] = highway.split('-');
  if (prefix === 'A' || !number) return { en: highway, fr: highway };
  const en = `${['QC', 'NB', 'PE', 'NL'].includes(prefix!) ? 'Route' : 'Hwy'} ${number}`;
  return { en, fr: `${type === 'Freeway' ? 'Autoroute' : 'Route'} ${number}` };
}

function keepPoint(record: PlaceRecord, town: PlaceRecord, roads: PointIndex<Vertex>): Placed {
  const vertex = createVertex(record);
  connectByStreets(vertex, roads.findNearest(record, Infinity)!);
  return createPoint(town, { placeId: record.placeId, name: record.name, isRoadside: true }, vertex);
}

/** A town's second point on one road is numbered. */
function addPoint(town: PlaceRecord, access: Access, others: PlaceRecord[]): Placed {
  const firstId = `${town.placeId}.${toSlug(access.road.highway || 'main road')}`;
  const taken = others.filter(({ placeId }) => placeId === firstId || placeId.startsWith(`${firstId}-`)).length;
  const placeId = taken === 0 ? firstId : `${firstId}-${taken + 1}`;
  const vertex = createVertex(access.vertex);
  connectByStreets(vertex, access.vertex);
  return createPoint(town, { placeId, name: nameRoad(access.road), isRoadside: true }, vertex);
}

function isServed(town: PlaceRecord, { road, vertex }: Access, points: PlaceRecord[]): boolean {
  const [roadName, reachM] = [nameRoad(road).en, measureM(town, vertex) + MIN_GAIN_M];
  return points.some((point) => toText(point.name).en === roadName && measureM(town, point) <= reachM);
}

function joinTown({ vertex: centre }: Placed, { vertex, isReached }: Access): void {
  if (!isReached && !centre.links.some(({ ends }) => ends.includes(vertex))) connectByStreets(centre, vertex);
}

/** `towns` are those with roads, largest first, and `before` holds the places of the last build. */
export function placeRoadsidePoints(towns: Placed[], roads: PointIndex<Vertex>, before: PlaceRecord[]): Placed[] {
  const townsById = new Map(towns.map(({ record }) => [record.placeId, record]));
  const points = before.flatMap((record) => {
    const town = record.isRoadside && townsById.get(toTownId(record));
    return town ? [keepPoint(record, town, roads)] : [];
  });
  const records = points.map(({ record }) => record);
  const offer = (town: PlaceRecord, access: Access, rivals: PlaceRecord[]): void => {
    if (isServed(town, access, rivals)) return;
    const point = addPoint(town, access, records);
    points.push(point);
    records.push(point.record);
  };

  const cities = towns.filter(({ record }) => record.kind === 'city');
  const index = new PointIndex(cities.map(({ record }) => record));
  const smaller = cities.filter(({ record: { population = 0 } }) => population <= MAX_ROADSIDE_POPULATION);
  for (const city of smaller) {
    const own = records.filter((record) => toTownId(record) === city.record.placeId);
    for (const access of chooseAccesses(city.record, roads, index)) {
      joinTown(city, access);
      offer(city.record, access, own);
    }
  }
  for (const city of smaller) {
    for (const access of chooseTrunkAccesses(city, roads)) {
      joinTown(city, access);
      const isTaken = records.some((point) => measureM(point, access.vertex) <= SAME_EXIT_M);
      if (!isTaken) offer(city.record, access, records);
    }
  }
  return points;
}
