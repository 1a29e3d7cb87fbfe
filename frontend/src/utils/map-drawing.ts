// Projects routes and the base map to SVG paths. It uses no React, so that the share page can draw with it too.
import type { BaseMap, LatLng } from '@carpool/domain/contracts/place-contract';
import { decode } from '@googlemaps/polyline-codec';
import { geoMercator } from 'd3-geo';
import type { Colour } from '@/config/theme';

const MARGIN_PX = 36;
/** About 25 km across a phone: the roads are too coarse to look right any closer. */
const MAX_SCALE = 64_000;
const MAX_LAT = 85;
const LETTER_WIDTH_PX = 6.5;
const LINE_HEIGHT_PX = 16;
/** From a town to the middle of its name, which clears a pin that stands on the town. */
const NAME_OFFSET_PX = 18;

export interface Point {
  x: number;
  y: number;
}

export interface MapFrame {
  width: number;
  height: number;
  /** What is in view, for `GET /map`. */
  box: { west: number; south: number; east: number; north: number };
  project: (position: LatLng) => Point;
}

export interface MapLayer {
  path: string;
  fill?: Colour;
  stroke?: Colour;
  strokeWidth?: number;
  dashes?: string;
}

export function decodeRoute(polyline: string): LatLng[] {
  return decode(polyline).map(([lat, lng]) => ({ lat, lng }));
}

/** What to frame so as to keep a car in view, or undefined when its route's own frame does. */
export function widenFor(polyline: string, car: LatLng | null): LatLng[] | undefined {
  if (!car) return undefined;
  const route = decodeRoute(polyline);
  const isBeyond = (axis: keyof LatLng): boolean =>
    route.every((point) => point[axis] < car[axis]) || route.every((point) => point[axis] > car[axis]);
  return isBeyond('lat') || isBeyond('lng') ? [...route, car] : undefined;
}

/** The view of that size which holds all the positions. There must be at least one. */
export function frameMap(positions: readonly LatLng[], width: number, height: number): MapFrame {
  const projection = geoMercator().fitExtent(
    [
      [MARGIN_PX, MARGIN_PX],
      [width - MARGIN_PX, height - MARGIN_PX],
    ],
    // A nudged copy of each position gives even a single one an extent.
    {
      type: 'MultiPoint',
      coordinates: positions.flatMap(({ lat, lng }) => [
        [lng, lat],
        [lng + 1e-4, lat + 1e-4],
      ]),
    },
  );
  const locate = (x: number, y: number): [number, number] => projection.invert?.([x, y]) ?? [0, 0];
  projection.center(locate(width / 2, height / 2)).translate([width / 2, height / 2]);
  projection.scale(Math.min(projection.scale(), MAX_SCALE));

  const [[west, north], [east, south]] = [locate(0, 0), locate(width, height)];
  const roundDown = (degrees: number): number => Math.floor(degrees * 100) / 100;
  return {
    width,
    height,
    box: {
      west: roundDown(west),
      south: roundDown(south),
      east: -roundDown(-east),
      north: Math.min(MAX_LAT, -roundDown(-north)),
    },
    project: ({ lat, lng }) => {
      const [x, y] = projection([lng, lat]) ?? [0, 0];
      return { x, y };
    },
  };
}

export function tracePath(frame: MapFrame, polylines: readonly string[]): string {
  const toPair = ({ x, y }: Point): string => `${x.toFixed(1)} ${y.toFixed(1)}`;
  return polylines.map((polyline) => `M${decodeRoute(polyline).map(frame.project).map(toPair).join('L')}`).join('');
}

/** The layers to draw, in order, over the colour of water. */
export function traceBaseMap(frame: MapFrame, map: BaseMap): MapLayer[] {
  return [
    { path: tracePath(frame, map.land), fill: 'land' },
    { path: tracePath(frame, map.lakes), fill: 'water' },
    { path: tracePath(frame, map.islands), fill: 'land' },
    { path: tracePath(frame, map.borders), stroke: 'edge', strokeWidth: 0.75, dashes: '3 3' },
    { path: tracePath(frame, map.roads), stroke: 'road', strokeWidth: 0.75 },
    { path: tracePath(frame, map.highways), stroke: 'road', strokeWidth: 1.75 },
  ];
}

/** The middles of the names that fit in the view, over their town or else under it, clear of pins and larger towns. */
export function placeTownNames(frame: MapFrame, map: BaseMap, pins: readonly LatLng[]): (Point & { name: string })[] {
  const pinPoints = pins.map(frame.project);
  const placed: (Point & { name: string; reach: number })[] = [];
  for (const town of map.towns) {
    const { x, y } = frame.project(town);
    const reach = (town.name.length * LETTER_WIDTH_PX) / 2 + 6;
    const centre = Math.min(Math.max(x, reach), frame.width - reach);
    const isInView = x > 0 && x < frame.width && y > 2 * LINE_HEIGHT_PX && y < frame.height;
    const middle = [y - NAME_OFFSET_PX, y + NAME_OFFSET_PX].find(
      (nameY) =>
        nameY < frame.height - LINE_HEIGHT_PX / 2 &&
        !pinPoints.some((pin) => Math.abs(pin.x - centre) < reach && Math.abs(pin.y - nameY) < LINE_HEIGHT_PX),
    );
    if (!isInView || middle === undefined) continue;
    const touches = placed.some(
      (other) => Math.abs(other.x - centre) < other.reach + reach && Math.abs(other.y - middle) < 2 * LINE_HEIGHT_PX,
    );
    if (!touches) placed.push({ name: town.name, x: centre, y: middle, reach });
  }
  return placed;
}
