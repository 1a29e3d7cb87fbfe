// Moves a booking's times with its trip's stops, and tells the passenger when that is news.
import type { BookingLineCode } from '@carpool/domain/contracts/chat-contract';
import { addMs, MINUTE_MS } from '@carpool/domain/utils/duration';
import type { AppContext } from '../config/context';
import type { Tx } from '../dao/database';
import { recordBookingEvents, type BookingEvent } from '../dao/line-dao';
import { updateBookingTimes, type TripBooking } from '../dao/trip-dao';
import { requirePlace } from '../geo/place-catalogue';
import { findCall } from '../matching/indexed-route';
import type { Schedule } from '../matching/indexed-trip';
import { timeCall, timeDropoff } from '../matching/leg-measures';
import { toZonedIso } from '../utils/zoned-time';
import { announce } from './announce-service';

const NOTICEABLE_MS = 5 * MINUTE_MS;

/** The time that the passenger is to know from now on. Small moves add up until they are worth telling. */
function findToldAt(knownAt: Date, at: Date, now: Date): Date {
  return knownAt > now && Math.abs(at.getTime() - knownAt.getTime()) > NOTICEABLE_MS ? at : knownAt;
}

export async function retimeBooking(app: AppContext, tx: Tx, schedule: Schedule, booking: TripBooking): Promise<void> {
  const [from, to] = [requirePlace(booking.pickupPlaceId), requirePlace(booking.dropoffPlaceId)];
  const pickup = findCall(schedule.route, from);
  const pickupAt = new Date(timeCall(schedule, pickup));
  const dropoffAt = new Date(timeDropoff(schedule, pickup, findCall(schedule.route, to)));
  const now = app.clock.now();
  const knownPickupAt = booking.toldPickupAt ?? booking.promisedPickupAt;
  const toldPickupAt = findToldAt(knownPickupAt, pickupAt, now);
  // Someone who hears of a later pickup expects to arrive that much later too.
  const toldShiftMs = toldPickupAt.getTime() - knownPickupAt.getTime();
  const knownDropoffAt = addMs(booking.toldDropoffAt ?? booking.dropoffAt, toldShiftMs);
  const toldDropoffAt = findToldAt(knownDropoffAt, dropoffAt, now);
  await updateBookingTimes(tx.db, booking.id, { pickupAt, dropoffAt, toldPickupAt, toldDropoffAt });

  const { id: bookingId, tripId, driverId, passengerId, status } = booking;
  const events: BookingEvent[] = [];
  const tell = (code: BookingLineCode, details: BookingEvent['details']): number =>
    events.push({ code, details, tripId, driverId, bookingId, passengerId, status, actorId: driverId });
  if (toldPickupAt !== knownPickupAt) tell('pickup_moved', { pickupAt: toZonedIso(pickupAt, from.timeZone) });
  if (toldDropoffAt !== knownDropoffAt) tell('dropoff_moved', { dropoffAt: toZonedIso(dropoffAt, to.timeZone) });
  if (events.length === 0) return;
  const posted = await recordBookingEvents(tx.db, events, now);
  tx.afterCommit(() => announce(app, posted));
}
