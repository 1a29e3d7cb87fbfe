// Where a position lies on a route, at a cost that doesn't depend on the route's length.
import type { LatLng } from '@carpool/domain/contracts/place-contract';
import { LRUCache } from 'lru-cache';
import type { Route, RouteFix } from './geo-types';
import { decodePath, densifyPath, interpolate, measureAlongM, measureM, projectOnSegment } from './geometry';
import { pickLeast, PointIndex } from './point-index';
import { findMinutesAt, findSegment } from './route-trace';

type Line = Pick<Route, 'polyline' | 'timings'>;

interface Mark extends LatLng {
  atM: number;
  next: Mark | undefined;
}

interface Gauge {
  marks: Mark[];
  index: PointIndex<Mark>;
}

const STEP_M = 2000;
/** Passes of a route that lie this close together can't be told apart by position. */
const SAME_ROAD_M = 150;
/** About 10,000 trips of 300 km. */
const MAX_CACHED_MARKS = 3_000_000;

const gauges = new LRUCache<string, Gauge>({
  maxSize: MAX_CACHED_MARKS,
  sizeCalculation: ({ marks }) => marks.length,
  memoMethod: (polyline) => {
    const path = densifyPath(decodePath(polyline), STEP_M);
    const marks = measureAlongM(path).map((atM, i): Mark => ({
      lat: path[i]!.lat,
      lng: path[i]!.lng,
      atM,
      next: undefined,
    }));
    marks.forEach((mark, i) => (mark.next = marks[i + 1]));
    return { marks, index: new PointIndex(marks) };
  },
});

/** Where a route doubles back on itself, `afterM`, the last known progress, picks the pass. */
export function locateOnRoute(route: Line, position: LatLng, afterM = 0): RouteFix {
  const { index } = gauges.memo(route.polyline);
  const nearestM = measureM(position, index.findNearest(position, Infinity)!);
  const fixes = index.findWithin(position, nearestM + STEP_M).map((mark) => {
    const next = mark.next ?? mark;
    const share = projectOnSegment(position, mark, next);
    return { offM: measureM(position, interpolate(mark, next, share)), atM: mark.atM + (next.atM - mark.atM) * share };
  });
  const closest = pickLeast(fixes, ({ offM }) => offM)!;
  const passes = fixes.filter(({ offM, atM }) => offM <= closest.offM + SAME_ROAD_M && atM >= afterM - SAME_ROAD_M);
  const first = pickLeast(passes, ({ atM }) => atM) ?? closest;
  const { atM } =
    pickLeast(
      passes.filter((fix) => fix.atM <= first.atM + STEP_M),
      ({ offM }) => offM,
    ) ?? first;
  return { offM: Math.round(closest.offM), atM: Math.round(atM), atMin: findMinutesAt(route, atM) };
}

/** The point so many metres along a route, or the nearer end. */
export function findPointAt(route: Line, atM: number): LatLng {
  const { marks } = gauges.memo(route.polyline);
  const mark = marks[findSegment(marks.length, (index) => marks[index]!.atM, atM)]!;
  const next = mark.next ?? mark;
  return interpolate(mark, next, Math.min(1, Math.max(0, (atM - mark.atM) / (next.atM - mark.atM) || 0)));
}
