// One person's part of a trip, and what the car's progress means for them.
import type { LatLng } from '@carpool/domain/contracts/place-contract';
import { MINUTE_MS } from '@carpool/domain/utils/duration';
import type { GeoPlace } from '../geo/geo-types';
import { decodePath, encodePath, interpolate, measureM, projectOnSegment } from '../geo/geometry';
import { requirePlace } from '../geo/place-catalogue';
import { pickLeast } from '../geo/point-index';
import { locateOnRoute } from '../geo/route-gauge';
import { findMinutesAt } from '../geo/route-trace';
import { AT_STOP_M, type Course, type Watch } from './car-watch';

/** A passenger sees the car from this long before it reaches them. */
const APPROACH_MIN = 30;
/** Along the route, this close to a pickup or drop-off counts as there. */
const REACHED_M = 1000;
/** A car this far past a pickup has left it, even ahead of time. */
const LEFT_M = 10_000;

export interface Ride {
  pickupPlaceId: string;
  dropoffPlaceId: string;
  pickupAt: Date | string;
}

interface Span {
  from: GeoPlace;
  to: GeoPlace;
  /** Along the route as driven. */
  fromM: number;
  toM: number;
  pickupMs: number;
}

export function toSpan({ plan }: Course, { pickupPlaceId, dropoffPlaceId, pickupAt }: Ride): Span {
  const [from, to] = [requirePlace(pickupPlaceId), requirePlace(dropoffPlaceId)];
  // The stop of a cancelled booking is no longer a waypoint.
  const locate = (place: GeoPlace): number =>
    (plan.waypoints.find(({ placeId }) => placeId === place.placeId) ?? locateOnRoute(plan, place)).atM;
  return { from, to, fromM: locate(from), toM: locate(to), pickupMs: new Date(pickupAt).getTime() };
}

const measureMinutes = ({ plan }: Course, fromM: number, toM: number): number =>
  findMinutesAt(plan, toM) - findMinutesAt(plan, fromM);

export function isUpstream(course: Course, { progressM }: Watch, span: Span): boolean {
  return measureMinutes(course, progressM, span.fromM) > APPROACH_MIN;
}

export function hasArrived({ progressM, reachedM }: Watch, span: Span): boolean {
  return Math.max(progressM, reachedM) >= span.toM - REACHED_M;
}

export function isAboard(watch: Watch, span: Span): boolean {
  const boardsAtM = span.fromM + (watch.last.atMs >= span.pickupMs ? -REACHED_M : LEFT_M);
  return watch.progressM >= boardsAtM && !hasArrived(watch, span);
}

/** From its approach until it leaves the drop-off. */
export function canSeeCar(course: Course, watch: Watch, span: Span): boolean {
  return hasArrived(watch, span) ? measureM(watch.last, span.to) <= AT_STOP_M : !isUpstream(course, watch, span);
}

/** The planned driving time from the last position. A car that waits at the origin leaves no earlier than planned. */
export function estimateArrivalMs(course: Course, { last, progressM }: Watch, span: Span): number {
  const fromMs = progressM < LEFT_M ? Math.max(last.atMs, course.departMs) : last.atMs;
  return fromMs + Math.max(0, measureMinutes(course, progressM, span.toM)) * MINUTE_MS;
}

/** The point of a path that is nearest to a place, with the index of the corner before it. */
function findNearestPoint(path: LatLng[], place: LatLng): { index: number; point: LatLng } {
  const points = path.map((corner, index) => {
    const next = path[index + 1] ?? corner;
    return { index, point: interpolate(corner, next, projectOnSegment(place, corner, next)) };
  });
  return pickLeast(points, ({ point }) => measureM(point, place))!;
}

/** The part of a route or a track between a span's two places. */
export function cutLine(polyline: string, { from, to }: Span): string {
  const path = decodePath(polyline);
  const start = findNearestPoint(path, from);
  const onward = [start.point, ...path.slice(start.index + 1)];
  const end = findNearestPoint(onward, to);
  return encodePath([...onward.slice(0, end.index + 1), end.point]);
}
