// A trip as it will be driven: the driver's stops, those added for confirmed passengers, and the times that follow.
import { MINUTE_MS } from '@carpool/domain/utils/duration';
import type { AppContext } from '../config/context';
import type { Tx } from '../dao/database';
import { readCalls, readPlan } from '../dao/route-dao';
import { findTripWithBookings, readStopDelays, updateDriven, type RoutedTrip } from '../dao/trip-dao';
import type { GeoPlace, Route } from '../geo/geo-types';
import { measureDriveMin, replanRoute } from '../geo/route-planner';
import { getDetourMinAt, getPlaceAt, listAddedCalls, toIndexedRoute } from '../matching/indexed-route';
import { toDelays, type Schedule, type StopDelay } from '../matching/indexed-trip';
import { timeCall } from '../matching/leg-measures';
import { retimeBooking } from './retiming-service';
import { tripFeedOf } from './trip-feed-service';

/** Two times and a detour, each to the minute, can be this far from the road's own time. */
const ROUNDING_MIN = 2;

export interface ItineraryStop {
  place: GeoPlace;
  atMs: number;
  added: boolean;
}

interface Itinerary {
  /** With both ends. */
  stops: ItineraryStop[];
  plan: Route;
}

type Planned = Pick<RoutedTrip, 'route' | 'departAt' | 'addedPlaceIds' | 'stopDelays' | 'drivenPlan'>;

function toSchedule(trip: Planned, addedPlaceIds: string[], stopDelays: StopDelay[]): Schedule {
  const route = toIndexedRoute(trip.route.id, readCalls(trip.route));
  return {
    route,
    departMs: trip.departAt.getTime(),
    confirmedCalls: listAddedCalls(route, addedPlaceIds),
    delays: toDelays(route, stopDelays),
  };
}

function listStops(schedule: Schedule): ItineraryStop[] {
  const { route, confirmedCalls } = schedule;
  return [...route.calls.keys()]
    .filter((call) => getDetourMinAt(route, call) === 0 || confirmedCalls.includes(call))
    .map((call) => ({
      place: getPlaceAt(route, call),
      atMs: timeCall(schedule, call),
      added: getDetourMinAt(route, call) !== 0,
    }));
}

export function toItinerary(trip: Planned): Itinerary {
  const stops = listStops(toSchedule(trip, trip.addedPlaceIds, readStopDelays(trip)));
  return { stops, plan: readPlan(trip.drivenPlan ?? trip.route.plan) };
}

export function toPublishedItinerary(trip: Planned): Itinerary {
  return toItinerary({ ...trip, addedPlaceIds: [], stopDelays: [], drivenPlan: null });
}

/** Each detour is measured by itself, so two stops on opposite sides of the route can be farther apart than their times. */
function listStopDelays(stops: ItineraryStop[]): StopDelay[] {
  return stops.slice(1).flatMap(({ place, atMs, added }, index) => {
    const before = stops[index]!;
    if (!added || !before.added) return [];
    const delayMin = measureDriveMin(before.place, place) - (atMs - before.atMs) / MINUTE_MS;
    return delayMin > ROUNDING_MIN ? [{ placeId: place.placeId, delayMin }] : [];
  });
}

/** Call it with the trip locked, after a booking with an added stop became or stopped being confirmed. */
export async function reviseItinerary(app: AppContext, tx: Tx, tripId: string): Promise<void> {
  const [trip, bookings] = await findTripWithBookings(tx.db, tripId);
  const confirmed = bookings.filter(({ status }) => status !== 'requested');
  const placeIds = confirmed.flatMap((booking) => [booking.pickupPlaceId, booking.dropoffPlaceId]);
  const undelayed = toSchedule(trip, placeIds, []);
  const stopDelays = listStopDelays(listStops(undelayed));
  const schedule = { ...undelayed, delays: toDelays(undelayed.route, stopDelays) };
  const stops = listStops(schedule);
  const addedPlaceIds = stops.filter(({ added }) => added).map(({ place }) => place.placeId);
  const places = stops.map(({ place }) => place);
  await updateDriven(tx.db, tripId, {
    addedPlaceIds,
    stopDelays,
    arriveAt: new Date(stops.at(-1)!.atMs),
    plan: addedPlaceIds.length > 0 ? replanRoute(readPlan(trip.route.plan), places) : null,
  });
  for (const booking of bookings) await retimeBooking(app, tx, schedule, booking);
  tx.afterCommit(() => tripFeedOf(app).noteTripChange());
}
