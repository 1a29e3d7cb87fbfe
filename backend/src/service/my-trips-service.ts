// Reads a booking, and the lists behind the Trips and Driver trip screens.
import type * as contracts from '@carpool/domain/contracts/booking-contract';
import type { ReplyOf } from '@carpool/domain/contracts/contract';
import { notFound } from '@carpool/domain/refusals/common-refusals';
import type { Language } from '@carpool/domain/utils/text';
import type { AppContext } from '../config/context';
import { findDetailedBooking, findPassengerPage, findTripBookings } from '../dao/booking-dao';
import { findDrivenPage, findDrivenTrip } from '../dao/driving-dao';
import { toBookingDetail, toDrivenTrip } from './booking-views';

export async function getBooking(
  app: AppContext,
  userId: string,
  id: string,
  language: Language,
): Promise<contracts.BookingDetail> {
  const row = await findDetailedBooking(app.db, id);
  if (!row) throw notFound();
  return toBookingDetail(row, userId, language, app.clock.now());
}

export async function listMyBookings(
  app: AppContext,
  userId: string,
  list: contracts.TripList,
  language: Language,
): Promise<ReplyOf<typeof contracts.listMyBookingsContract>> {
  const { rows, nextCursor } = await findPassengerPage(app.db, userId, list.when === 'upcoming', list);
  return { bookings: rows.map((row) => toBookingDetail(row, userId, language, app.clock.now())), nextCursor };
}

export async function listMyTrips(
  app: AppContext,
  userId: string,
  list: contracts.DrivenList,
  language: Language,
): Promise<ReplyOf<typeof contracts.listMyTripsContract>> {
  const { rows, nextCursor } = await findDrivenPage(app.db, userId, list);
  return { trips: rows.map((row) => toDrivenTrip(row, language, app.clock.now())), nextCursor };
}

export async function listTripBookings(
  app: AppContext,
  driverId: string,
  tripId: string,
  language: Language,
): Promise<ReplyOf<typeof contracts.listTripBookingsContract>> {
  const trip = await findDrivenTrip(app.db, driverId, tripId);
  if (!trip) throw notFound();
  const now = app.clock.now();
  const bookings = (await findTripBookings(app.db, tripId)).map((row) => toBookingDetail(row, driverId, language, now));
  return { trip: toDrivenTrip(trip, language, now), bookings };
}
