// What is worked out once for each distinct route: its calls, the places where a car that drives it can stop.
import type { GeoPlace, Route } from '../geo/geo-types';
import { findPointsAlong } from '../geo/meeting-points';
import { measureToTurnOffKm } from '../geo/nearby-places';
import { PLACES, requirePlace } from '../geo/place-catalogue';
import { toCell } from './map-cell';

export type StoredCall = [placeId: string, atM: number, atMin: number, detourMin: number, offRouteM: number];

/** A call is a position in these parallel arrays, which are in driving order from the origin to the destination. */
export interface IndexedRoute {
  id: number;
  origin: GeoPlace;
  dest: GeoPlace;
  distanceM: number;
  /** Indexes into `PLACES`. */
  places: Uint16Array;
  atM: Uint32Array;
  atMin: Uint16Array;
  /** 0 for the driver's own stops, and for nothing else. */
  detourMin: Uint8Array;
  offRouteM: Uint16Array;
  /** Triples of a map cell and the first and last call in it. */
  cells: Int32Array;
  timeZones: string[];
}

const MAX_OFF_ROUTE_M = 0xffff;

/** The route's own stops and the meeting points within the detour budget. `kind` 'city' takes town centres instead. */
export function listCalls(plan: Route, maxDetourMin: number, kind: 'meeting' | 'city' = 'meeting'): StoredCall[] {
  const along = findPointsAlong(plan, maxDetourMin, kind);
  const calls = Array.from(along.places, (index, call): StoredCall => {
    const place = PLACES[index]!;
    const detourMin = along.detourMin[call]!;
    const offRouteM = detourMin && Math.ceil(measureToTurnOffKm(place, along.turnOffs[call]!) * 1000);
    return [place.placeId, along.atM[call]!, along.atMin[call]!, detourMin, Math.min(offRouteM, MAX_OFF_ROUTE_M)];
  });
  // A point that is reached from the very first or last metre still lies between the two ends.
  const [originId, destId] = [plan.waypoints[0]!.placeId, plan.waypoints.at(-1)!.placeId];
  const rankEnd = ([placeId]: StoredCall): number => Number(placeId === destId) - Number(placeId === originId);
  return calls.sort((a, b) => rankEnd(a) - rankEnd(b));
}

function listCells(places: GeoPlace[]): Int32Array {
  const spans = new Map<number, [cell: number, first: number, last: number]>();
  places.forEach((place, call) => {
    const cell = toCell(place);
    const span = spans.get(cell);
    if (span) span[2] = call;
    else spans.set(cell, [cell, call, call]);
  });
  return Int32Array.from([...spans.values()].flat());
}

export function toIndexedRoute(id: number, calls: StoredCall[]): IndexedRoute {
  const places = calls.map(([placeId]) => requirePlace(placeId));
  return {
    id,
    origin: places[0]!,
    dest: places.at(-1)!,
    distanceM: calls.at(-1)![1],
    places: new Uint16Array(places.map((place) => place.index)),
    atM: new Uint32Array(calls.map((call) => call[1])),
    atMin: new Uint16Array(calls.map((call) => call[2])),
    detourMin: new Uint8Array(calls.map((call) => call[3])),
    offRouteM: new Uint16Array(calls.map((call) => call[4])),
    cells: listCells(places),
    timeZones: [...new Set(places.map((place) => place.timeZone))],
  };
}

export function getPlaceAt(route: IndexedRoute, call: number): GeoPlace {
  return PLACES[route.places[call]!]!;
}

/** -1 if the route can't call there. */
export function findCall(route: IndexedRoute, place: GeoPlace): number {
  return route.places.indexOf(place.index);
}

/** The calls among these places that are not the driver's own stops, each once. */
export function listAddedCalls(route: IndexedRoute, placeIds: string[]): number[] {
  const calls = placeIds.map((placeId) => findCall(route, requirePlace(placeId)));
  return [...new Set(calls)].filter((call) => route.detourMin[call]).sort((a, b) => a - b);
}
