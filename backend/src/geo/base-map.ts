// The part of the base map that a web page shows, with no more detail than it can draw.
import type { BaseMap, LatLng } from '@carpool/domain/contracts/place-contract';
import { LRUCache } from 'lru-cache';
import { readGeoFile } from './geo-files';
import type { GeoPlace } from './geo-types';
import {
  clipLine,
  clipRing,
  decodePath,
  DEGREE_M,
  encodePath,
  isInBox,
  measureM,
  shrinkAt,
  simplifyPath,
  type Box,
} from './geometry';
import { PLACES } from './place-catalogue';

type Layer = Exclude<keyof BaseMap, 'towns'>;

interface Shape {
  path: LatLng[];
  box: Box;
}

/** A map's span is rounded up to a power of two, in degrees, so that similar views share their work. */
const MIN_SPAN = 1 / 8;
const STEPS_PER_SPAN = 8;
const DOTS_PER_SPAN = 1000;
/** Lakes and islands smaller than this many dots are specks. */
const MIN_RING_DOTS = 5;
const MAX_MINOR_ROAD_SPAN = 8;
const NAMES_PER_SPAN = 12;
const MAX_TOWNS = 40;

const CITIES = PLACES.filter(({ kind }) => kind === 'city').sort((a, b) => b.population - a.population);

function toShape(path: LatLng[]): Shape {
  const box: Box = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { lat, lng } of path) {
    [box[0], box[1], box[2], box[3]] = [
      Math.min(box[0], lng),
      Math.min(box[1], lat),
      Math.max(box[2], lng),
      Math.max(box[3], lat),
    ];
  }
  return { path, box };
}

let source: Record<Layer, string[]> | undefined;
const simplified = new Map<string, Shape[]>();

function listShapes(layer: Layer, span: number): Shape[] {
  const key = `${layer} ${span}`;
  if (!simplified.has(key)) {
    source ??= readGeoFile('built/base-map');
    const toleranceM = (span * DEGREE_M) / DOTS_PER_SPAN;
    simplified.set(
      key,
      source[layer].map((polyline) => toShape(simplifyPath(decodePath(polyline), toleranceM))),
    );
  }
  return simplified.get(key)!;
}

function pickTowns(box: Box, span: number): BaseMap['towns'] {
  const spacingM = (span * DEGREE_M) / NAMES_PER_SPAN;
  const towns: GeoPlace[] = [];
  for (const city of CITIES) {
    if (towns.length === MAX_TOWNS) break;
    if (isInBox(city, box) && towns.every((other) => measureM(city, other) >= spacingM)) towns.push(city);
  }
  return towns.map(({ city, lat, lng }) => ({ name: city, lat, lng }));
}

function draw(box: Box, span: number): BaseMap {
  const [west, south, east, north] = box;
  const listVisible = (layer: Layer): Shape[] =>
    listShapes(layer, span).filter(({ box: [w, s, e, n] }) => w <= east && e >= west && s <= north && n >= south);
  const drawLines = (layer: Layer): string[] =>
    listVisible(layer).flatMap(({ path }) => clipLine(path, box).map(encodePath));
  const drawRings = (layer: Layer): string[] =>
    listVisible(layer)
      .filter(
        ({ box: [w, s, e, n] }) => Math.max((e - w) * shrinkAt(s), n - s) >= (span * MIN_RING_DOTS) / DOTS_PER_SPAN,
      )
      .map(({ path }) => encodePath(clipRing(path, box)))
      .filter(Boolean);
  return {
    land: drawRings('land'),
    lakes: drawRings('lakes'),
    islands: drawRings('islands'),
    borders: drawLines('borders'),
    roads: span <= MAX_MINOR_ROAD_SPAN ? drawLines('roads') : [],
    highways: drawLines('highways'),
    towns: pickTowns(box, span),
  };
}

const maps = new LRUCache<string, BaseMap>({ max: 500 });

/** Covers the box and a little more. */
export function drawBaseMap([west, south, east, north]: Box): BaseMap {
  const extent = Math.max((east - west) * shrinkAt((south + north) / 2), north - south, MIN_SPAN);
  const span = 2 ** Math.ceil(Math.log2(extent));
  const step = span / STEPS_PER_SPAN;
  const snap = (degrees: number, round: (value: number) => number): number => round(degrees / step) * step;
  const box: Box = [snap(west, Math.floor), snap(south, Math.floor), snap(east, Math.ceil), snap(north, Math.ceil)];
  const key = `${span} ${box.join(' ')}`;
  if (!maps.has(key)) maps.set(key, draw(box, span));
  return maps.get(key)!;
}
