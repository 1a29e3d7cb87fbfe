// What is worked out once for each distinct route: its calls, the places where a car that drives it can stop.
import type { Crossing, GeoPlace, Route } from '../geo/geo-types';
import { findPointsAlong } from '../geo/meeting-points';
import { measureToTurnOffKm } from '../geo/nearby-places';
import { PLACES, requirePlace } from '../geo/place-catalogue';
import { toCell } from './map-cell';

export type StoredCall = [placeId: string, atM: number, atMin: number, detourMin: number, offRouteM: number];

/** A call is a number from 0 at the origin, in driving order. Search is bound by memory reads, so calls are packed. */
export interface IndexedRoute {
  id: number;
  origin: GeoPlace;
  dest: GeoPlace;
  distanceM: number;
  /** One word a call: see `packCall`. */
  calls: Int32Array;
  /** Two numbers a call: its metres and its minutes from the origin. */
  marks: Int32Array;
  /** Triples of a map cell and the first and last call in it. */
  cells: Int32Array;
  timeZones: string[];
  ferries: readonly Crossing[];
}

const OFF_ROUTE_UNIT_M = 100;
const MAX_OFF_ROUTE_UNITS = 0x1ff;

/** 16 bits for the index in `PLACES`, 6 for the detour and 9 for the distance off the route, rounded up. */
function packCall(place: GeoPlace, detourMin: number, offRouteM: number): number {
  const offRoute = Math.min(MAX_OFF_ROUTE_UNITS, Math.ceil(offRouteM / OFF_ROUTE_UNIT_M));
  return place.index | (detourMin << 16) | (offRoute << 22);
}

export const unpackPlaceIndex = (word: number): number => word & 0xffff;
export const unpackDetourMin = (word: number): number => (word >> 16) & 0x3f;
export const unpackOffRouteM = (word: number): number => (word >> 22) * OFF_ROUTE_UNIT_M;

export const getPlaceAt = (route: IndexedRoute, call: number): GeoPlace =>
  PLACES[unpackPlaceIndex(route.calls[call]!)]!;
/** 0 for the driver's own stops, and for nothing else. */
export const getDetourMinAt = (route: IndexedRoute, call: number): number => unpackDetourMin(route.calls[call]!);
export const getMetresAt = (route: IndexedRoute, call: number): number => route.marks[2 * call]!;
export const getMinutesAt = (route: IndexedRoute, call: number): number => route.marks[2 * call + 1]!;

/** The route's own stops and the meeting points within the detour budget. `kind` 'city' takes town centres instead. */
export function listCalls(plan: Route, maxDetourMin: number, kind: 'meeting' | 'city' = 'meeting'): StoredCall[] {
  const along = findPointsAlong(plan, maxDetourMin, kind);
  return Array.from(along.places, (index, call): StoredCall => {
    const place = PLACES[index]!;
    const detourMin = along.detourMin[call]!;
    const offRouteM = detourMin && Math.ceil(measureToTurnOffKm(place, along.turnOffs[call]!) * 1000);
    return [place.placeId, along.atM[call]!, along.atMin[call]!, detourMin, offRouteM];
  });
}

function listCells(places: GeoPlace[]): Int32Array {
  const triples: number[] = [];
  const starts = new Map<number, number>();
  places.forEach((place, call) => {
    const cell = toCell(place);
    const start = starts.get(cell);
    if (start === undefined) starts.set(cell, triples.push(cell, call, call) - 3);
    else triples[start + 2] = call;
  });
  return new Int32Array(triples);
}

export function toIndexedRoute(id: number, stored: StoredCall[], ferries: readonly Crossing[] = []): IndexedRoute {
  const places = stored.map(([placeId]) => requirePlace(placeId));
  const [calls, marks] = [new Int32Array(stored.length), new Int32Array(2 * stored.length)];
  stored.forEach(([, atM, atMin, detourMin, offRouteM], call) => {
    calls[call] = packCall(places[call]!, detourMin, offRouteM);
    marks[2 * call] = atM;
    marks[2 * call + 1] = atMin;
  });
  return {
    id,
    origin: places[0]!,
    dest: places.at(-1)!,
    distanceM: marks.at(-2)!,
    calls,
    marks,
    cells: listCells(places),
    timeZones: [...new Set(places.map((place) => place.timeZone))],
    ferries,
  };
}

/** -1 if the route can't call there. */
export function findCall(route: IndexedRoute, place: GeoPlace): number {
  return route.calls.findIndex((word) => unpackPlaceIndex(word) === place.index);
}

/** The calls among these places that are not the driver's own stops, each once. */
export function listAddedCalls(route: IndexedRoute, placeIds: string[]): number[] {
  const calls = placeIds.map((placeId) => findCall(route, requirePlace(placeId)));
  return [...new Set(calls)].filter((call) => call >= 0 && getDetourMinAt(route, call) > 0).sort((a, b) => a - b);
}
