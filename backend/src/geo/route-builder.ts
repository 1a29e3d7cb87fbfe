// Turns paths over the graph into a route: its line, timings, ferries and tolls.
import { toText } from './geo-files';
import type { Charge, Crossing, GeoPlace, Route } from './geo-types';
import { decodePath, encodePath, measureM, toLatLng } from './geometry';
import { ARC_STARTS, getEdge, NODES } from './road-graph';

/** Timings are kept where the pace changes by more than this, in minutes per km. */
const PACE_STEP = 0.02;

// A polyline holds each point as a step from the last, so a route's is its arcs' own, joined without their first points.
const tails: (string | undefined)[] = new Array<undefined>(ARC_STARTS.length);

function encodeTail(arc: number): string {
  const { polyline, metres } = getEdge(arc);
  if (metres === 0) return '';
  const path = decodePath(polyline);
  if (arc & 1) path.reverse();
  return encodePath(path).slice(encodePath([path[0]!]).length);
}

function joinPolyline(arcs: number[]): string {
  const first = encodePath([NODES[ARC_STARTS[arcs[0]!]!]!]);
  return [first, ...arcs.map((arc) => (tails[arc] ??= encodeTail(arc)))].join('');
}

/** Some fares are collected in one direction only. */
function isCharged(arc: number): boolean {
  const { toll } = getEdge(arc);
  if (!toll?.towards) return toll !== undefined;
  const target = toLatLng(toll.towards);
  return measureM(NODES[ARC_STARTS[arc ^ 1]!]!, target) < measureM(NODES[ARC_STARTS[arc]!]!, target);
}

function listTolls(arcs: number[]): Charge[] {
  const charges = new Map<string, Charge>();
  for (const arc of arcs.filter(isCharged)) {
    const { toll, ferry, metres } = getEdge(arc);
    const { id, name, carCents, centsPerKm } = toll!;
    const charge = charges.get(id) ?? {
      name: toText(name),
      kind: ferry ? 'ferry' : 'road',
      cents: centsPerKm ? carCents : 0,
    };
    charge.cents += centsPerKm ? Math.round((centsPerKm * metres) / 1000) : carCents;
    charges.set(id, charge);
  }
  return [...charges.values()].filter(({ cents }) => cents > 0);
}

function describeCrossing(arc: number, fromM: number): Crossing {
  const { ferry, metres, minutes } = getEdge(arc);
  return {
    name: toText(ferry!.name),
    fromM: Math.round(fromM),
    toM: Math.round(fromM + metres),
    durationMin: Math.round(minutes),
    perPersonCents: isCharged(arc) ? ferry!.perPersonCents : 0,
    polyline: joinPolyline([arc]),
  };
}

/** `legs` holds the arcs from each place to the next. */
export function buildRoute(places: readonly GeoPlace[], legs: number[][], via: string): Route {
  const waypoints = [{ placeId: places[0]!.placeId, atM: 0, atMin: 0 }];
  const timings: Route['timings'] = [];
  const ferries: Crossing[] = [];
  let [atM, atMin, pace] = [0, 0, -1];
  const markTiming = (): number => timings.push([Math.round(atM), Math.round(atMin * 10) / 10]);

  for (const [leg, arcs] of legs.entries()) {
    for (const arc of arcs) {
      const { metres, minutes, ferry } = getEdge(arc);
      if (ferry) ferries.push(describeCrossing(arc, atM));
      if (metres > 0 && Math.abs(minutes / (metres / 1000) - pace) > PACE_STEP) {
        pace = minutes / (metres / 1000);
        markTiming();
      }
      atM += metres;
      atMin += minutes;
    }
    waypoints.push({ placeId: places[leg + 1]!.placeId, atM: Math.round(atM), atMin: Math.round(atMin) });
  }
  markTiming();

  const arcs = legs.flat();
  const [distanceM, durationMin] = [Math.round(atM), Math.max(1, Math.round(atMin))];
  return {
    via,
    polyline: joinPolyline(arcs),
    distanceM,
    durationMin,
    waypoints,
    timings,
    ferries,
    tolls: listTolls(arcs),
  };
}
