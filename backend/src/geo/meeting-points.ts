// The meeting points along a route, and what each adds to the drive.
import type { PointsAlong, Route } from './geo-types';
import { PLACES, requirePlace } from './place-catalogue';
import { NODES, WEIGHTS } from './road-graph';
import { createTree, growTree } from './road-search';
import { findSegment, listPassedNodes, type PassedNode } from './route-trace';

type Kind = 'meeting' | 'city';

interface Point {
  place: number;
  atM: number;
  atMin: number;
  detourMin: number;
  turnOff: number;
}

/** The cheapest way yet found to call at a place. */
interface Visit extends Omit<Point, 'atM'> {
  /** The drive from `turnOff`, the nearest node passed. */
  sideMin: number;
  /** The earliest arrival from any node passed. */
  arrivalMin: number;
}

interface Surroundings {
  places: Uint16Array;
  minutes: Float32Array;
}

/** Even a point on the highway costs an exit and a merge. */
const MIN_DETOUR_MIN = 2;
/** The farthest that a point can be from the route, one way. */
const MAX_SIDE_MIN = 30;
/** A stored route's waypoints and its line agree on distances to within rounding. */
const ROUNDING_M = 20;

const tree = createTree();
const surroundings: Record<Kind, (Surroundings | undefined)[]> = {
  meeting: new Array<undefined>(NODES.length),
  city: new Array<undefined>(NODES.length),
};

function findSurroundings(node: number, kind: Kind): Surroundings {
  const { settled, totals } = growTree(tree, node, WEIGHTS.detourMin, { limit: MAX_SIDE_MIN });
  const places = settled.filter((other) => other < PLACES.length && PLACES[other]!.kind === kind);
  return { places: Uint16Array.from(places), minutes: Float32Array.from(places.map((place) => totals[place]!)) };
}

/** The car may leave the route at one node and rejoin it at the same one or a later one. */
function visitPlaces(nodes: PassedNode[], kind: Kind): Visit[] {
  const visits = new Map<number, Visit>();
  for (const { node, atMin } of nodes) {
    const { places, minutes } = (surroundings[kind][node] ??= findSurroundings(node, kind));
    for (let i = 0; i < places.length; i++) {
      const [place, sideMin] = [places[i]!, minutes[i]!];
      let visit = visits.get(place);
      if (!visit) {
        visit = { place, turnOff: node, sideMin, arrivalMin: Infinity, atMin, detourMin: Infinity };
        visits.set(place, visit);
      }
      if (sideMin < visit.sideMin) [visit.turnOff, visit.sideMin] = [node, sideMin];
      visit.arrivalMin = Math.min(visit.arrivalMin, atMin + sideMin);
      const detourMin = visit.arrivalMin + sideMin - atMin;
      if (detourMin < visit.detourMin) [visit.detourMin, visit.atMin] = [detourMin, visit.arrivalMin];
    }
  }
  return [...visits.values()];
}

/**
 * A point counts as being where the car would have been without half of its detour. For a side trip that is the
 * turn-off; for a parallel road, it keeps points in the order in which the car can reach them.
 */
function placeOnLeg({ place, turnOff, atMin, detourMin }: Visit, nodes: PassedNode[]): Point {
  const routeMin = atMin - detourMin / 2;
  const segment = findSegment(nodes.length, (index) => nodes[index]!.atMin, routeMin);
  const [before, after = before] = [nodes[segment]!, nodes[segment + 1]];
  const { atM } = routeMin - before.atMin <= after.atMin - routeMin ? before : after;
  return { place, turnOff, atM, atMin: Math.round(atMin), detourMin: Math.max(MIN_DETOUR_MIN, Math.round(detourMin)) };
}

/**
 * The route's waypoints, and each place of a kind that adds at most `maxDetourMin`. A point that the route passes
 * twice is listed once, where it costs least.
 */
export function findPointsAlong(route: Route, maxDetourMin: number, kind: Kind = 'meeting'): PointsAlong {
  const passed = listPassedNodes(route);
  const listed = route.waypoints.map(({ placeId, atM, atMin }): Point => {
    const place = requirePlace(placeId).index;
    return { place, turnOff: place, atM, atMin, detourMin: 0 };
  });
  const added = new Map<number, Point>();
  for (const [leg, { atM: toM }] of listed.slice(1).entries()) {
    const nodes = passed.filter(({ atM }) => atM >= listed[leg]!.atM - ROUNDING_M && atM <= toM + ROUNDING_M);
    for (const point of visitPlaces(nodes, kind).map((visit) => placeOnLeg(visit, nodes))) {
      if (point.detourMin < (added.get(point.place)?.detourMin ?? maxDetourMin + 1)) added.set(point.place, point);
    }
  }
  for (const { place } of listed) added.delete(place);

  // The ends stay first and last, though a point may share their metres.
  const between = [...listed.slice(1, -1), ...added.values()].sort((a, b) => a.atM - b.atM || a.atMin - b.atMin);
  const points = [listed[0]!, ...between, listed.at(-1)!];
  return {
    places: Uint16Array.from(points.map(({ place }) => place)),
    atM: Uint32Array.from(points.map(({ atM }) => atM)),
    atMin: Uint16Array.from(points.map(({ atMin }) => atMin)),
    detourMin: Uint8Array.from(points.map(({ detourMin }) => detourMin)),
    turnOffs: Uint16Array.from(points.map(({ turnOff }) => turnOff)),
  };
}
