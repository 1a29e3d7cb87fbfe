// Takes the driver's pings: moves the car for those who follow it, and raises off-route and stopped alerts.
import type { LocationPing, Ping } from '@carpool/domain/contracts/tracking-contract';
import { tripObstructed } from '@carpool/domain/refusals/booking-refusals';
import { notAllowed, notFound } from '@carpool/domain/refusals/common-refusals';
import { HOUR_MS } from '@carpool/domain/utils/duration';
import type { AppContext } from '../config/context';
import { inTransaction } from '../dao/database';
import { findTravelledTrip } from '../dao/traveller-dao';
import * as watches from '../dao/watch-dao';
import { followPings, type Course, type Episode, type Fix, type Watch } from '../tracking/car-watch';
import { readPings, toPing } from '../tracking/ping-batch';
import { canSeeCar, isAboard, toSpan } from '../tracking/ride-span';
import { raiseAlert } from './safety-alert-service';
import { getCourse, toTraveller } from './traveller-service';

/** Allows for a slow clock. Anything older is no part of the trip. */
const MAX_BEFORE_START_MS = HOUR_MS;

/** Those aboard who have no alert from within the episode yet. */
function listUnwarned(trip: watches.WatchedTrip, course: Course, { kind, sinceMs, watch }: Episode): string[] {
  const isWithin = (at: string): boolean => Date.parse(at) >= sinceMs && Date.parse(at) <= watch.last.atMs;
  const warned = trip.alerts.filter((alert) => alert.kind === kind && isWithin(alert.at)).map(({ userId }) => userId);
  const aboard = trip.rides.filter((ride) => isAboard(watch, toSpan(course, ride))).map((ride) => ride.passengerId);
  return [...new Set(aboard)].filter((id) => !warned.includes(id));
}

/** The usual case, in one statement: the pings are the latest, and nobody needs a warning. Otherwise null. */
async function appendQuietly(
  app: AppContext,
  trip: watches.WatchedTrip,
  course: Course,
  pings: Fix[],
): Promise<Watch | null> {
  if (trip.watch && pings[0]!.atMs <= trip.watch.last.atMs) return null;
  const { watch, episodes } = followPings(course, trip.watch, pings);
  if (episodes.some((episode) => listUnwarned(trip, course, episode).length > 0)) return null;
  return (await watches.appendPings(app.pool, trip, pings, watch)) ? watch : null;
}

/** Follows the whole trip again with the new pings in their places, so that their order of arrival doesn't matter. */
async function mergeAndWarn(app: AppContext, tripId: string, course: Course, pings: Fix[]): Promise<Watch | null> {
  const travelled = (await findTravelledTrip(app.db, tripId))!;
  return inTransaction(app, async (tx) => {
    const trip = await watches.lockWatchedTrip(tx.db, tripId);
    if ((await watches.insertPings(tx.db, tripId, pings)) === 0) return null;
    const { watch, episodes } = followPings(course, null, await watches.findPings(tx.db, tripId));
    await watches.updateWatch(tx.db, tripId, watch);
    for (const episode of episodes) {
      const { atMs, ...position } = episode.watch.last;
      for (const userId of listUnwarned(trip, course, episode)) {
        const traveller = toTraveller(travelled, userId);
        if (traveller) await raiseAlert(app, tx, traveller, { kind: episode.kind, at: new Date(atMs), ...position });
      }
    }
    return watch.last.atMs === trip.watch?.last.atMs ? null : watch;
  });
}

export async function recordTripPings(app: AppContext, userId: string, tripId: string, sent: Ping[]): Promise<void> {
  const trip = await watches.findWatchedTrip(app.pool, tripId);
  if (!trip) throw notFound();
  if (trip.driverId !== userId) throw notAllowed();
  if (trip.status === 'completed' || trip.status === 'cancelled') throw tripObstructed(trip.status);
  if (!trip.startedAt) throw tripObstructed('not_started');
  const earliestMs = trip.startedAt.getTime() - MAX_BEFORE_START_MS;
  const pings = readPings(sent, app.clock.now()).filter(({ atMs }) => atMs >= earliestMs);
  if (pings.length === 0) return;

  const course = await getCourse(app, trip);
  const moved = (await appendQuietly(app, trip, course, pings)) ?? (await mergeAndWarn(app, tripId, course, pings));
  if (!moved) return;
  const followers = trip.rides.filter((ride) => canSeeCar(course, moved, toSpan(course, ride)));
  const ping: LocationPing = { tripId, ...toPing(moved.last) };
  app.realtime.toUsers([userId, ...followers.map(({ passengerId }) => passengerId)], 'ping:new', ping);
}
