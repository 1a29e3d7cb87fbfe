// The spots on the roads around a town where its passengers would meet a car.
import type { PlaceRecord } from '../../src/geo/geo-files';
import { measureM } from '../../src/geo/geometry';
import { pickLeast, type PointIndex } from '../../src/geo/point-index';
import { findAccesses } from './attach-places';
import { readInput } from './input-files';
import type { Placed } from './placed';
import { isMainRoad, type Road } from './read-roads';
import { measureReach, type Vertex } from './road-mesh';

export interface Access {
  vertex: Vertex;
  road: Road;
  kmh: number;
  /** The network already leads there from the town, which needs no street of its own. */
  isReached?: boolean;
}

const HIGHWAY_REACH_M = 7000;
/** Two points closer than this are one place to a driver. */
const MIN_SPACING_M = 600;
const MAX_POINTS = 2;
/** A town this many times smaller doesn't keep its neighbour from a highway. */
const RIVAL_RATIO = 3;
/** How much farther a numbered road is worth going than one with no name; a main highway, twice that. */
const NAMED_ROAD_WORTH_M = 1500;
const TRUNK_HIGHWAYS = readInput('trunk-highways');
const MIN_TRUNK_POPULATION = 5000;
/** By road. */
const TRUNK_REACH_M = 14_000;
/** A way by road this many times the straight line means that the network lacks the town's own road. */
const MAX_WINDING = 2;

function toAccess(vertex: Vertex, highway: string): Access | undefined {
  const link = vertex.links.find(({ road }) => road?.highway === highway);
  return link && { vertex, road: link.road!, kmh: link.kmh };
}

/** A road in another province is nearly always across a river, so it counts only where there is no other. */
function listAccesses(town: PlaceRecord, roads: PointIndex<Vertex>): Access[] {
  const all = [...findAccesses(town, roads, HIGHWAY_REACH_M)].map(([highway, vertex]) => toAccess(vertex, highway)!);
  const own = all.filter(({ road }) => road.province === town.province);
  return own.length > 0 ? own : all;
}

/** A town's two fastest main highways, leaving out points that lie in another town; failing those, its nearest road. */
export function chooseAccesses(
  town: PlaceRecord,
  roads: PointIndex<Vertex>,
  cities: PointIndex<PlaceRecord>,
): Access[] {
  const accesses = listAccesses(town, roads);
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

/** Where a sizeable town reaches each trunk highway that passes it, even if that spot lies in another town. */
export function chooseTrunkAccesses({ record: town, vertex: centre }: Placed, roads: PointIndex<Vertex>): Access[] {
  if ((town.population ?? 0) < MIN_TRUNK_POPULATION) return [];
  const nearby = listAccesses(town, roads).filter(({ vertex }) => measureM(town, vertex) <= HIGHWAY_REACH_M);
  const nearestFirst = [...measureReach(centre, TRUNK_REACH_M, ({ road, charge }) => !charge || road !== undefined)];
  return TRUNK_HIGHWAYS.flatMap((highway) => {
    const direct = nearby.find(({ road }) => road.highway === highway);
    const [vertex, roadM = Infinity] = nearestFirst.find(([other]) => toAccess(other, highway)) ?? [];
    if (direct && roadM > measureM(town, direct.vertex) * MAX_WINDING) return [direct];
    return vertex ? [{ ...toAccess(vertex, highway)!, isReached: true }] : [];
  }).filter(({ road }) => road.province === town.province);
}
