// Joins the source's loose lines into one network: where they cross, and where one ends just short of another.
import type { LatLng } from '@carpool/domain/contracts/place-contract';
import { readGeoFile } from '../../src/geo/geo-files';
import { interpolate, measureM, toLatLng } from '../../src/geo/geometry';
import { pickLeast, PointIndex } from '../../src/geo/point-index';
import { isMainRoad, STEP_M, type Road, type RoadLine } from './read-roads';
import { connect, createVertex, measureReach, type Link, type Vertex } from './road-mesh';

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
const HIGHWAY_ROUNDABOUT = 2;
/** A highway that stops this near a ferry terminal stops at the water. */
const TERMINAL_M = 3000;
/** Smaller pieces that touch nothing else would strand the towns next to them. */
const MIN_PIECE_VERTICES = 40;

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

/** Joins `end` to the nearest candidate that is more than `roundabout` times farther by road than straight. */
function closeGap(end: Vertex, link: Link, candidates: Vertex[], roundabout: number): void {
  if (candidates.length === 0) return;
  const reach = measureReach(end, MAX_HIGHWAY_GAP_M * roundabout);
  const apart = candidates.filter((other) => (reach.get(other) ?? Infinity) > measureM(end, other) * roundabout);
  const target = pickLeast(apart, (other) => measureM(end, other));
  if (target) connect(end, target, { road: link.road, kmh: link.kmh });
}

function closeGaps(vertices: Vertex[]): void {
  const index = new PointIndex(vertices);
  const terminals = readGeoFile('inputs/ferries').flatMap(({ path }) => [path[0]!, path.at(-1)!].map(toLatLng));
  const isInland = (vertex: Vertex): boolean => terminals.every((terminal) => measureM(vertex, terminal) > TERMINAL_M);
  const countLinks = ({ links }: Vertex, highway: string): number =>
    links.filter(({ road }) => road?.highway === highway).length;

  for (const end of vertices.filter(({ links }) => links.length === 1)) {
    closeGap(end, end.links[0]!, index.findWithin(end, MAX_GAP_M), ROUNDABOUT);
  }
  for (const end of vertices) {
    for (const link of [...end.links]) {
      const { highway } = link.road!;
      const mayHaveGap = highway && (end.links.length === 1 || isMainRoad(link.road!));
      if (!mayHaveGap || countLinks(end, highway) > 1 || !isInland(end)) continue;
      const otherEnds = index.findWithin(end, MAX_HIGHWAY_GAP_M).filter((other) => countLinks(other, highway) === 1);
      closeGap(end, link, otherEnds, HIGHWAY_ROUNDABOUT);
    }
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
