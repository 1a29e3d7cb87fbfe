// Follows a car ping by ping: how far along its route it is, and for how long it has been off it or still.
import type { LatLng } from '@carpool/domain/contracts/place-contract';
import { MINUTE_MS } from '@carpool/domain/utils/duration';
import { isAtFerry, isInBuiltUpArea } from '../geo/alert-zones';
import { estimateRadiusM } from '../geo/city-extent';
import type { GeoPlace, Route } from '../geo/geo-types';
import { measureM } from '../geo/geometry';
import { locateOnRoute } from '../geo/route-gauge';

const OFF_ROUTE_M = 2000;
const OFF_ROUTE_MS = 3 * MINUTE_MS;
const STOPPED_MS = 20 * MINUTE_MS;
/** A parked phone's positions wander within this distance. */
const JITTER_M = 150;
export const AT_STOP_M = 2000;

/** A trip as it is driven. */
export interface Course {
  plan: Route;
  /** With both ends. */
  stops: GeoPlace[];
  departMs: number;
}

export interface Fix extends LatLng {
  atMs: number;
}

/** Plain JSON, kept in the database between batches. */
export interface Watch {
  last: Fix;
  /** Metres along the route. It stays put while the car is off it, so that leaving it drops nobody off. */
  progressM: number;
  /** The farthest that the car has been since its departure, at a believable time. */
  reachedM: number;
  offSinceMs: number | null;
  /** Where the car has stayed, and since when. */
  rest: Fix;
}

/** A spell off the route, or standing still, that has lasted long enough for an alert. */
export interface Episode {
  kind: 'offroute' | 'stopped';
  sinceMs: number;
  /** As of the episode's latest ping. */
  watch: Watch;
}

function advanceWatch({ plan, stops, departMs }: Course, before: Watch | null, ping: Fix): Watch {
  const { offM, atM, atMin } = locateOnRoute(plan, ping, before?.progressM);
  const reachedM = before?.reachedM ?? 0;
  const rest = before && measureM(before.rest, ping) <= JITTER_M ? before.rest : ping;
  if (offM <= OFF_ROUTE_M || isAtFerry(plan, atM) || isInBuiltUpArea(stops, ping)) {
    // A driver on the way to the origin may pass later parts of the route; nobody drives it twice as fast as planned.
    const isBelievable = ping.atMs >= departMs + (atMin * MINUTE_MS) / 2;
    return { last: ping, rest, progressM: atM, reachedM: Math.max(reachedM, isBelievable ? atM : 0), offSinceMs: null };
  }
  if (before?.offSinceMs) return { ...before, last: ping, rest };
  // Everywhere beyond the destination is nearest to the route's end, but is not an arrival.
  const progressM = Math.min(atM, plan.distanceM - AT_STOP_M);
  return { last: ping, rest, progressM, reachedM, offSinceMs: ping.atMs };
}

/** A stop that is a whole town may mean any street of its centre. */
function mayWaitHere({ plan, stops }: Course, { last, progressM, offSinceMs }: Watch): boolean {
  const isAt = (stop: GeoPlace): boolean =>
    measureM(stop, last) <= Math.max(AT_STOP_M, estimateRadiusM(stop.population, 'centre'));
  return stops.some(isAt) || (offSinceMs === null && isAtFerry(plan, progressM));
}

function listEpisodes(course: Course, watch: Watch): Episode[] {
  const { last, rest, offSinceMs } = watch;
  const episodes: Episode[] = [];
  if (offSinceMs !== null && last.atMs - offSinceMs >= OFF_ROUTE_MS) {
    episodes.push({ kind: 'offroute', sinceMs: offSinceMs, watch });
  }
  if (last.atMs - rest.atMs >= STOPPED_MS && !mayWaitHere(course, watch)) {
    episodes.push({ kind: 'stopped', sinceMs: rest.atMs, watch });
  }
  return episodes;
}

/** `pings` are in order, at least one, and all later than `before`. Only pings make time pass: silence raises nothing. */
export function followPings(course: Course, before: Watch | null, pings: Fix[]): { watch: Watch; episodes: Episode[] } {
  const episodes = new Map<string, Episode>();
  let watch = before;
  for (const ping of pings) {
    watch = advanceWatch(course, watch, ping);
    for (const episode of listEpisodes(course, watch)) episodes.set(`${episode.kind} ${episode.sinceMs}`, episode);
  }
  return { watch: watch!, episodes: [...episodes.values()] };
}
