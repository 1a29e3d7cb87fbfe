// Plans routes through places.
import { noRoute, samePlace, unknownVia } from '@carpool/domain/refusals/place-refusals';
import type { GeoPlace, Route } from './geo-types';
import { measureM } from './geometry';
import { pickLeast } from './point-index';
import { ARC_STARTS, findEntry, getEdge, NODES, WEIGHTS } from './road-graph';
import { findPath, findPathChoices } from './road-paths';
import { buildRoute } from './route-builder';
import { listPassedNodes } from './route-trace';

type Leg = [from: GeoPlace, to: GeoPlace];

/** The `via` of a route that uses no numbered highway. */
const NO_HIGHWAY = 'local';
/** More than any alternative loses to the best route, so that added stops never change the driver's choice. */
const OFF_PUBLISHED_FACTOR = 1.25;

/** Over a longer leg, an alternative would be a small part of the drive, and costly to search for. */
const MAX_CHOICE_M = 1_000_000;

const toLegs = (places: readonly GeoPlace[]): Leg[] => places.slice(1).map((to, i) => [places[i]!, to]);

function requirePath([from, to]: Leg, weights?: Float64Array): number[] {
  const path = findPath(findEntry(from).node, findEntry(to).node, weights);
  if (!path) throw noRoute(from.label, to.label);
  return path;
}

/** The highway that one path uses most, beyond what another does. */
function nameVia(arcs: number[], otherArcs: number[]): string {
  const metres = new Map<string, number>();
  const count = (arc: number, sign: number): void => {
    const edge = getEdge(arc);
    if (edge.highway) metres.set(edge.highway, (metres.get(edge.highway) ?? 0) + sign * edge.metres);
  };
  for (const arc of arcs) count(arc, 1);
  for (const arc of otherArcs) count(arc, -1);
  const [highway, excessM = 0] = pickLeast(metres, ([, total]) => -total) ?? [];
  return highway && excessM >= 1 ? highway : NO_HIGHWAY;
}

/** The best route and, if one comes close, another that differs on the longest leg. */
export function planChoices(places: readonly GeoPlace[]): Route[] {
  const legs = toLegs(places);
  const idle = legs.find(([from, to]) => measureM(NODES[findEntry(from).node]!, NODES[findEntry(to).node]!) === 0);
  if (idle) throw samePlace(idle[0].label);

  const longest = pickLeast(legs, (leg) => -measureM(...leg))!;
  const isShort = measureM(...longest) <= MAX_CHOICE_M;
  const [best, other] = isShort ? findPathChoices(findEntry(longest[0]).node, findEntry(longest[1]).node) : [];
  const paths = legs.map((leg) => (leg === longest && best) || requirePath(leg));
  if (best && other) {
    const vias = [nameVia(best, other), nameVia(other, best)] as const;
    const otherPaths = paths.map((path) => (path === best ? other : path));
    if (!vias.includes(NO_HIGHWAY))
      return [buildRoute(places, paths, vias[0]), buildRoute(places, otherPaths, vias[1])];
  }
  return [buildRoute(places, paths, nameVia(paths.flat(), []))];
}

export function planRoute(places: readonly GeoPlace[], via?: string): Route {
  const route = planChoices(places).find((choice) => via === undefined || choice.via === via);
  if (!route) throw unknownVia();
  return route;
}

/** Whole minutes by the best road. */
export function measureDriveMin(from: GeoPlace, to: GeoPlace): number {
  return Math.round(requirePath([from, to]).reduce((minutes, arc) => minutes + getEdge(arc).minutes, 0));
}

/** The route through more places than were published, keeping to the published roads where it can. */
export function replanRoute(published: Route, places: readonly GeoPlace[]): Route {
  const passed = new Set(listPassedNodes(published).map(({ node }) => node));
  const weights = WEIGHTS.cost.map((cost, edge) =>
    passed.has(ARC_STARTS[edge * 2]!) && passed.has(ARC_STARTS[edge * 2 + 1]!) ? cost : cost * OFF_PUBLISHED_FACTOR,
  );
  const paths = toLegs(places).map((leg) => requirePath(leg, weights));
  return buildRoute(places, paths, published.via);
}
