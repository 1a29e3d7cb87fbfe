// Distances and paths on the globe.
import type { LatLng } from '@carpool/domain/contracts/place-contract';
import polylineCodec from '@googlemaps/polyline-codec';
import { clipPolygon, clipPolyline } from 'lineclip';
import simplify from 'simplify-js';

/** West, south, east, north. */
export type Box = [number, number, number, number];

export const DEGREE_M = 111_195;
const RADIAN = Math.PI / 180;

/** The length of a degree of longitude, as a share of a degree of latitude. */
export const shrinkAt = (lat: number): number => Math.cos(lat * RADIAN);

/** The straight distance, on a plane tangent between the two points: within 0.1 % up to 500 km. */
export function measureM(a: LatLng, b: LatLng): number {
  const north = b.lat - a.lat;
  const east = (b.lng - a.lng) * shrinkAt((a.lat + b.lat) / 2);
  return Math.sqrt(north * north + east * east) * DEGREE_M;
}

/** The distance from the start of a path to each of its points. */
export function measureAlongM(path: readonly LatLng[]): number[] {
  let totalM = 0;
  return path.map((point, i) => (totalM += measureM(path[i - 1] ?? point, point)));
}

export function interpolate(a: LatLng, b: LatLng, share: number): LatLng {
  return { lat: a.lat + (b.lat - a.lat) * share, lng: a.lng + (b.lng - a.lng) * share };
}

/** How far from `a` (0) to `b` (1) the segment comes closest to a point. */
export function projectOnSegment(point: LatLng, a: LatLng, b: LatLng): number {
  const shrink = shrinkAt(point.lat) ** 2;
  const [north, east] = [b.lat - a.lat, b.lng - a.lng];
  const along = (point.lat - a.lat) * north + (point.lng - a.lng) * east * shrink;
  return Math.min(1, Math.max(0, along / (north * north + east * east * shrink) || 0));
}

/** The same path with points added, so that none is more than `stepM` from the next. */
export function densifyPath(path: readonly LatLng[], stepM: number): LatLng[] {
  return path.flatMap((point, i) => {
    const previous = path[i - 1] ?? point;
    const steps = Math.max(1, Math.ceil(measureM(previous, point) / stepM));
    return [...Array.from({ length: steps - 1 }, (_, step) => interpolate(previous, point, (step + 1) / steps)), point];
  });
}

export function simplifyPath<Point extends LatLng>(path: readonly Point[], toleranceM: number): Point[] {
  const shrink = shrinkAt(path[0]?.lat ?? 0);
  const flat = path.map((point) => ({ x: point.lng * shrink, y: point.lat, point }));
  return (simplify(flat, toleranceM / DEGREE_M, true) as typeof flat).map(({ point }) => point);
}

export function isInBox({ lat, lng }: LatLng, [west, south, east, north]: Box): boolean {
  return lng >= west && lng <= east && lat >= south && lat <= north;
}

export function isInRing({ lat, lng }: LatLng, ring: readonly LatLng[]): boolean {
  const sidesToEast = ring.filter((a, i) => {
    const b = ring.at(i - 1)!;
    return a.lat > lat !== b.lat > lat && interpolate(a, b, (lat - a.lat) / (b.lat - a.lat)).lng > lng;
  });
  return sidesToEast.length % 2 === 1;
}

export const toLatLng = ([lat, lng]: readonly [number, number]): LatLng => ({ lat, lng });

export function encodePath(path: readonly LatLng[]): string {
  return polylineCodec.encode(path.map(({ lat, lng }) => [lat, lng]));
}

export function decodePath(polyline: string): LatLng[] {
  return polylineCodec.decode(polyline).map(toLatLng);
}

const toXy = (path: readonly LatLng[]): [number, number][] => path.map(({ lat, lng }) => [lng, lat]);
const fromXy = (path: [number, number][]): LatLng[] => path.map(([lng, lat]) => ({ lat, lng }));

/** The pieces of a line that lie in a box. */
export const clipLine = (path: readonly LatLng[], box: Box): LatLng[][] => clipPolyline(toXy(path), box).map(fromXy);
export const clipRing = (ring: readonly LatLng[], box: Box): LatLng[] => fromXy(clipPolygon(toXy(ring), box));
