// Who travels on a trip, over which part of it, and until when they can share it and call for help.
import { notFound } from '@carpool/domain/refusals/common-refusals';
import { tripOver } from '@carpool/domain/refusals/safety-refusals';
import { findAutoCompleteTime } from '@carpool/domain/rules/driving-rules';
import { addMs, HOUR_MS } from '@carpool/domain/utils/duration';
import { LRUCache } from 'lru-cache';
import { perApp, type AppContext } from '../config/context';
import { lockKey, type Db } from '../dao/database';
import { findTravelledTrip, type TravelledTrip } from '../dao/traveller-dao';
import { findTrip } from '../dao/trip-dao';
import type { Course } from '../tracking/car-watch';
import type { Ride } from '../tracking/ride-span';
import { toItinerary } from './itinerary-service';

/** How long a link and the SOS outlast their trip. */
export const AFTER_TRIP_MS = HOUR_MS;
const MAX_CACHED_COURSES = 20_000;

type TripPerson = TravelledTrip['driver'];
type TripBooking = TravelledTrip['bookings'][number];
type Routed = Pick<TravelledTrip, 'id' | 'routeId' | 'addedPlaceIds' | 'departAt'>;

export interface Traveller {
  trip: TravelledTrip;
  user: TripPerson;
  isDriver: boolean;
  /** From their first pickup to their last drop-off. */
  ride: Ride & { dropoffAt: Date; threadId: string | null };
  /** Their booking was cancelled on the road. They may still be in the car, so they keep their link and SOS. */
  isCutShort: boolean;
}

const isRidden = ({ status, completedAt }: TripBooking): boolean => status === 'confirmed' || completedAt !== null;

/** Only a booking that was once confirmed has an earning state. */
function wasCutShort({ earningState, endedAt, pickupAt }: TripBooking, { startedAt }: TravelledTrip): boolean {
  if (!endedAt || !earningState) return false;
  return endedAt >= pickupAt || (startedAt !== null && endedAt >= startedAt);
}

export function toTraveller(trip: TravelledTrip, userId: string): Traveller | null {
  if (userId === trip.driverId) {
    const ends = { pickupPlaceId: trip.originId, dropoffPlaceId: trip.destId };
    const ride = { ...ends, pickupAt: trip.departAt, dropoffAt: trip.arriveAt, threadId: null };
    return { trip, user: trip.driver, isDriver: true, ride, isCutShort: false };
  }
  const own = trip.bookings.filter(({ passengerId }) => passengerId === userId);
  const isCutShort = !own.some(isRidden);
  const bookings = own.filter((booking) => (isCutShort ? wasCutShort(booking, trip) : isRidden(booking)));
  const [first] = bookings;
  if (!first) return null;
  const { dropoffPlaceId, dropoffAt } = bookings.reduce((last, next) =>
    next.dropoffAt > last.dropoffAt ? next : last,
  );
  return { trip, user: first.passenger, isDriver: false, ride: { ...first, dropoffPlaceId, dropoffAt }, isCutShort };
}

export async function findTraveller(app: AppContext, tripId: string, userId: string): Promise<Traveller | null> {
  const trip = await findTravelledTrip(app.db, tripId);
  return trip && toTraveller(trip, userId);
}

export async function requireTraveller(app: AppContext, tripId: string, userId: string): Promise<Traveller> {
  const traveller = await findTraveller(app, tripId, userId);
  if (!traveller) throw notFound();
  return traveller;
}

export function findClosingTime(trip: TravelledTrip): Date {
  return addMs(trip.completedAt ?? trip.cancelledAt ?? findAutoCompleteTime(trip), AFTER_TRIP_MS);
}

export const isOpen = (trip: TravelledTrip, now: Date): boolean => now < findClosingTime(trip);

/** Makes one person's shares and SOS calls on a trip take turns, and refuses them once it has closed. */
export async function lockTraveller(db: Db, { trip, user }: Traveller, now: Date): Promise<void> {
  if (!isOpen(trip, now)) throw tripOver();
  await lockKey(db, `traveller:${trip.id}:${user.id}`);
}

/** Everyone else who is, or may be, in the car. */
export function listCarMates({ trip, user }: Traveller): TripPerson[] {
  const people = [trip.driver, ...trip.bookings.map(({ passenger }) => passenger)];
  return people.filter(({ id }) => id !== user.id && toTraveller(trip, id));
}

const coursesOf = perApp(() => new LRUCache<string, Omit<Course, 'departMs'>>({ max: MAX_CACHED_COURSES }));
const toCourseKey = (trip: Routed): string => `${trip.routeId} ${trip.addedPlaceIds.join()}`;

/** Kept in memory, so that a ping never reads a route, however long it is. */
export async function getCourse(app: AppContext, trip: Routed): Promise<Course> {
  let course = coursesOf(app).get(toCourseKey(trip));
  if (!course) {
    const row = (await findTrip(app.db, trip.id))!;
    const { plan, stops } = toItinerary(row);
    course = { plan, stops: stops.map(({ place }) => place) };
    coursesOf(app).set(toCourseKey(row), course);
  }
  return { ...course, departMs: trip.departAt.getTime() };
}
