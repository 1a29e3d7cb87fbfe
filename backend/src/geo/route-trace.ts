// Reads a stored route: the nodes of today's graph that it passes, and when.
import type { LatLng } from '@carpool/domain/contracts/place-contract';
import type { Route } from './geo-types';
import { decodePath, measureAlongM } from './geometry';
import { NODES } from './road-graph';

export interface PassedNode {
  node: number;
  atM: number;
  atMin: number;
}

/** A small integer, which a Map looks up fastest. Two spots can share one, so matches are checked. */
const hashPoint = ({ lat, lng }: LatLng): number =>
  (Math.round(lat * 1e5) * 40_503 + Math.round(lng * 1e5)) & 0x3fffffff;

// A roadside point lies on a road's node, and comes before it in the list: the road's node wins.
const nodesByHash = new Map(NODES.map((node) => [hashPoint(node), node]));

/** The index of the last entry that is at most `value`, but never the very last, so that a segment starts there. */
export function findSegment(count: number, read: (index: number) => number, value: number): number {
  let [low, high] = [0, count - 2];
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (read(middle) <= value) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** The minutes from the start to a point so many metres along. */
export function findMinutesAt({ timings }: Pick<Route, 'timings'>, atM: number): number {
  const segment = findSegment(timings.length, (index) => timings[index]![0], atM);
  const [[fromM, fromMin], [toM, toMin]] = [timings[segment]!, timings[segment + 1]!];
  return fromMin + (toMin - fromMin) * Math.min(1, (atM - fromM) / (toM - fromM) || 0);
}

export function listPassedNodes(route: Route): PassedNode[] {
  const path = decodePath(route.polyline);
  const passed: PassedNode[] = [];
  measureAlongM(path).forEach((metres, i) => {
    const point = path[i]!;
    const node = nodesByHash.get(hashPoint(point));
    if (node?.lat !== point.lat) return;
    const atM = Math.min(route.distanceM, Math.round(metres));
    passed.push({ node: node.index, atM, atMin: findMinutesAt(route, atM) });
  });
  return passed;
}
