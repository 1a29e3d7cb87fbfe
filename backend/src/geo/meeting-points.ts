// The meeting points along a route, and what each adds to the drive.
import type { PointsAlong, Route } from './geo-types';
import { findPlace, PLACES } from './place-catalogue';
import { NODES, WEIGHTS } from './road-graph';
import { createTree, growTree } from './road-search';
import { listPassedNodes, type PassedNode } from './route-trace';

interface Visit {
  place: number;
  /** Where the route comes closest, and the minutes of driving from there. */
  turnOff: PassedNode;
  sideMin: number;
  /** The earliest arrival at the point from any node passed so far. */
  arrivalMin: number;
  atMin: number;
  detourMin: number;
}

interface Surroundings {
  places: Uint16Array;
  minutes: Float32Array;
}

/** Even a point on the highway costs an exit and a merge. */
const MIN_DETOUR_MIN = 2;
/** Half of the largest detour: the farthest that a point can be, one way. */
const MAX_SIDE_MIN = 30;
/** A stored route's waypoints and its line agree on distances to within rounding. */
const ROUNDING_M = 20;

const tree = createTree();
const surroundings = new Array<Surroundings | undefined>(NODES.length);

/** The places within a short drive of a node, nearest first. */
function findSurroundings(node: number): Surroundings {
  const { settled, totals } = growTree(tree, node, WEIGHTS.detourMin, { limit: MAX_SIDE_MIN });
  const places = settled.filter((other) => other < PLACES.length && PLACES[other]!.kind !== 'neighbourhood');
  return { places: Uint16Array.from(places), minutes: Float32Array.from(places, (place) => totals[place]!) };
}

/** On one leg, the car may leave the route at one node and rejoin it at the same one or a later one. */
function visitLeg(nodes: PassedNode[], kind: 'meeting' | 'city'): Iterable<Visit> {
  const visits = new Map<number, Visit>();
  for (const passed of nodes) {
    const { places, minutes } = (surroundings[passed.node] ??= findSurroundings(passed.node));
    for (let i = 0; i < places.length; i++) {
      const place = places[i]!;
      if (PLACES[place]!.kind !== kind) continue;
      const sideMin = minutes[i]!;
      let visit = visits.get(place);
      if (!visit) {
        visit = { place, turnOff: passed, sideMin, arrivalMin: Infinity, atMin: 0, detourMin: Infinity };
        visits.set(place, visit);
      }
      if (sideMin < visit.sideMin) [visit.turnOff, visit.sideMin] = [passed, sideMin];
      visit.arrivalMin = Math.min(visit.arrivalMin, passed.atMin + sideMin);
      const detourMin = visit.arrivalMin + sideMin - passed.atMin;
      if (detourMin < visit.detourMin) [visit.detourMin, visit.atMin] = [detourMin, visit.arrivalMin];
    }
  }
  return visits.values();
}

/**
 * The route's waypoints, and each place of a kind that adds at most `maxDetourMin`. A point that the route passes
 * twice is listed once, where it costs least.
 */
export function findPointsAlong(route: Route, maxDetourMin: number, kind: 'meeting' | 'city' = 'meeting'): PointsAlong {
  const passed = listPassedNodes(route);
  const listed = route.waypoints.map(({ placeId, atM, atMin }) => {
    const place = findPlace(placeId)!.index;
    return { place, turnOff: { node: place, atM }, atMin, detourMin: 0 };
  });
  const added = new Map<number, (typeof listed)[number]>();
  for (const [leg, { atM: toM }] of route.waypoints.slice(1).entries()) {
    const fromM = route.waypoints[leg]!.atM;
    const nodes = passed.filter(({ atM }) => atM >= fromM - ROUNDING_M && atM <= toM + ROUNDING_M);
    for (const visit of visitLeg(nodes, kind)) {
      visit.detourMin = Math.max(MIN_DETOUR_MIN, Math.round(visit.detourMin));
      if (visit.detourMin < (added.get(visit.place)?.detourMin ?? maxDetourMin + 1)) added.set(visit.place, visit);
    }
  }
  for (const { place } of listed) added.delete(place);

  const points = [...listed, ...added.values()].sort((a, b) => a.turnOff.atM - b.turnOff.atM || a.atMin - b.atMin);
  return {
    places: Uint16Array.from(points.map(({ place }) => place)),
    atM: Uint32Array.from(points.map(({ turnOff }) => turnOff.atM)),
    atMin: Uint16Array.from(points.map(({ atMin }) => Math.round(atMin))),
    detourMin: Uint8Array.from(points.map(({ detourMin }) => detourMin)),
    turnOffs: Uint16Array.from(points.map(({ turnOff }) => turnOff.node)),
  };
}
