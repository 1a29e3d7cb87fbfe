// A trip as it will be driven: the driver's stops, those added for confirmed passengers, and the times that follow.
import { MINUTE_MS } from '@carpool/domain/utils/duration';
import type { AppContext } from '../config/context';
import type { Tx } from '../dao/database';
import { recordBookingEvents } from '../dao/line-dao';
import { readCalls, readPlan } from '../dao/route-dao';
import {
  findTripWithBookings,
  updateBookingTimes,
  updateDriven,
  type TripBooking,
  type RoutedTrip,
} from '../dao/trip-dao';
import type { GeoPlace, Route } from '../geo/geo-types';
import { requirePlace } from '../geo/place-catalogue';
import { replanRoute } from '../geo/route-planner';
import { getDetourMinAt, findCall, getPlaceAt, listAddedCalls, toIndexedRoute } from '../matching/indexed-route';
import type { Schedule } from '../matching/indexed-trip';
import { timeCall, timeDropoff } from '../matching/leg-measures';
import { toZonedIso } from '../utils/zoned-time';
import { announce } from './announce-service';
import { tripFeedOf } from './trip-feed-service';

const NOTICEABLE_MS = 5 * MINUTE_MS;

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

type Planned = Pick<RoutedTrip, 'route' | 'departAt' | 'addedPlaceIds' | 'drivenPlan'>;

function toSchedule(trip: Planned, addedPlaceIds: string[]): Schedule {
  const route = toIndexedRoute(trip.route.id, readCalls(trip.route));
  return { route, departMs: trip.departAt.getTime(), confirmedCalls: listAddedCalls(route, addedPlaceIds) };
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
  return { stops: listStops(toSchedule(trip, trip.addedPlaceIds)), plan: readPlan(trip.drivenPlan ?? trip.route.plan) };
}

export function toPublishedItinerary(trip: Planned): Itinerary {
  return toItinerary({ ...trip, addedPlaceIds: [], drivenPlan: null });
}

/** Small moves add up: a passenger is told once their time is more than 5 minutes from the one they last heard. */
async function retimeBooking(
  app: AppContext,
  tx: Tx,
  trip: RoutedTrip,
  schedule: Schedule,
  booking: TripBooking,
): Promise<void> {
  const place = requirePlace(booking.pickupPlaceId);
  const pickup = findCall(schedule.route, place);
  const pickupAt = new Date(timeCall(schedule, pickup));
  const dropoffAt = new Date(
    timeDropoff(schedule, pickup, findCall(schedule.route, requirePlace(booking.dropoffPlaceId))),
  );
  const now = app.clock.now();
  const knownAt = booking.toldPickupAt ?? booking.promisedPickupAt;
  const isNews = knownAt > now && Math.abs(pickupAt.getTime() - knownAt.getTime()) > NOTICEABLE_MS;
  await updateBookingTimes(tx.db, booking.id, { pickupAt, dropoffAt, toldPickupAt: isNews ? pickupAt : undefined });
  if (!isNews) return;
  const { id: tripId, driverId } = trip;
  const { id: bookingId, passengerId, status } = booking;
  const details = { pickupAt: toZonedIso(pickupAt, place.timeZone) };
  const event = { tripId, driverId, bookingId, passengerId, status, details, actorId: driverId };
  const posted = await recordBookingEvents(tx.db, [{ code: 'pickup_moved', ...event }], now);
  tx.afterCommit(() => announce(app, posted));
}

/** Call it with the trip locked, after a booking with an added stop became or stopped being confirmed. */
export async function reviseItinerary(app: AppContext, tx: Tx, tripId: string): Promise<void> {
  const [trip, bookings] = await findTripWithBookings(tx.db, tripId);
  const confirmed = bookings.filter(({ status }) => status !== 'requested');
  const schedule = toSchedule(
    trip,
    confirmed.flatMap((booking) => [booking.pickupPlaceId, booking.dropoffPlaceId]),
  );
  const stops = listStops(schedule);
  const addedPlaceIds = stops.filter(({ added }) => added).map(({ place }) => place.placeId);
  const places = stops.map(({ place }) => place);
  await updateDriven(tx.db, tripId, {
    addedPlaceIds,
    arriveAt: new Date(stops.at(-1)!.atMs),
    plan: addedPlaceIds.length > 0 ? replanRoute(readPlan(trip.route.plan), places) : null,
  });
  for (const booking of bookings) await retimeBooking(app, tx, trip, schedule, booking);
  tx.afterCommit(() => tripFeedOf(app).noteTripChange());
}
