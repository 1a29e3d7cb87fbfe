// Joins the source's loose lines into one network: where they cross, and where one ends just short of another.
import type { LatLng } from '@carpool/domain/contracts/place-contract';
import { interpolate, measureM } from '../../src/geo/geometry';
import { PointIndex } from '../../src/geo/point-index';
import { STEP_M, type Road, type RoadLine } from './read-roads';
import { connect, createVertex, measureReach, type Vertex } from './road-mesh';

interface Segment extends LatLng {
  road: Road;
  a: Vertex;
  b: Vertex;
  crossings: Vertex[];
}

type SpeedRule = (road: Road, at: LatLng) => number;

const MAX_GAP_M = 700;
/** Two ends of one numbered highway belong together across a wider gap. */
const MAX_HIGHWAY_GAP_M = 4000;
/** A point that is this many times farther by road than straight is on another road. */
const ROUNDABOUT = 4;
/** Smaller pieces that touch nothing else would strand the towns next to them. */
const MIN_PIECE_VERTICES = 60;

function findCrossing({ a, b }: Segment, { a: c, b: d }: Segment): LatLng | undefined {
  if (a === c || a === d || b === c || b === d) return undefined;
  const side = (p: LatLng, q: LatLng, r: LatLng): number =>
    (q.lng - p.lng) * (r.lat - p.lat) - (q.lat - p.lat) * (r.lng - p.lng);
  const [sideA, sideB] = [side(c, d, a), side(c, d, b)];
  const crosses = sideA * sideB < 0 && side(a, b, c) * side(a, b, d) < 0;
  return crosses ? interpolate(a, b, sideA / (sideA - sideB)) : undefined;
}

function linkLines(lines: RoadLine[], findKmh: SpeedRule): Vertex[] {
  const vertices = new Map<string, Vertex>();
  const shareVertex = (point: LatLng): Vertex => {
    const vertex = createVertex(point);
    const key = `${vertex.lat} ${vertex.lng}`;
    if (!vertices.has(key)) vertices.set(key, vertex);
    return vertices.get(key)!;
  };
  const segments = lines.flatMap(({ road, path }) => {
    const chain = path.map(shareVertex);
    return chain
      .slice(1)
      .map((b, i): Segment => ({ ...interpolate(chain[i]!, b, 0.5), road, a: chain[i]!, b, crossings: [] }));
  });

  const index = new PointIndex(segments);
  for (const segment of segments) {
    for (const other of index.findWithin(segment, STEP_M)) {
      const crossing = other.lat >= segment.lat && findCrossing(segment, other);
      if (crossing) for (const { crossings } of [segment, other]) crossings.push(shareVertex(crossing));
    }
  }
  for (const segment of segments) {
    const { road, a, b, crossings } = segment;
    const chain = [...new Set([a, ...crossings.sort((p, q) => measureM(a, p) - measureM(a, q)), b])];
    chain.slice(1).forEach((next, i) => connect(chain[i]!, next, { road, kmh: findKmh(road, segment) }));
  }
  return [...vertices.values()].filter(({ links }) => links.length > 0);
}

function closeGaps(vertices: Vertex[]): void {
  const index = new PointIndex(vertices);
  for (const end of vertices.filter(({ links }) => links.length === 1)) {
    const { road, kmh } = end.links[0]!;
    const reach = measureReach(end, MAX_HIGHWAY_GAP_M * ROUNDABOUT);
    const isApart = (other: Vertex): boolean => (reach.get(other) ?? Infinity) > measureM(end, other) * ROUNDABOUT;
    const continues = (other: Vertex): boolean =>
      other.links.some((link) => link.road?.highway && link.road.highway === road?.highway);
    const target =
      index.findNearest(end, MAX_GAP_M, isApart) ??
      index.findNearest(end, MAX_HIGHWAY_GAP_M, (other) => isApart(other) && continues(other));
    if (target) connect(end, target, { road, kmh });
  }
}

function dropScraps(vertices: Vertex[]): Vertex[] {
  const sizes = new Map<Vertex, number>();
  for (const vertex of vertices) {
    if (sizes.has(vertex)) continue;
    const piece = measureReach(vertex, Infinity);
    for (const member of piece.keys()) sizes.set(member, piece.size);
  }
  return vertices.filter((vertex) => sizes.get(vertex)! >= MIN_PIECE_VERTICES);
}

export function joinRoads(lines: RoadLine[], findKmh: SpeedRule): Vertex[] {
  const vertices = linkLines(lines, findKmh);
  closeGaps(vertices);
  return dropScraps(vertices);
}
