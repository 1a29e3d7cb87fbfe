// The lists of the Trips tab. Reading one also stores what its rows open, so that those pages work offline.
import {
  getBookingContract,
  listMyBookingsContract,
  listMyTripsContract,
  type BookingDetail,
  type DrivenList,
  type DrivenTrip,
  type TripList,
} from '@carpool/domain/contracts/booking-contract';
import type { ReplyOf } from '@carpool/domain/contracts/contract';
import { isLive } from '@carpool/domain/rules/booking-rules';
import { replaceEqualDeep } from '@tanstack/react-query';
import { bookingQuery, tripBookingsQuery, type TripBookings } from './booking-api';
import { pagesOf, queryClient, setCached, type PagedQuery } from './queries';
import { tripQuery } from './trip-api';

export type When = TripList['when'];
export type MyBookings = ReplyOf<typeof listMyBookingsContract>;
export type MyTrips = ReplyOf<typeof listMyTripsContract>;

const isUnchanged = (stored: unknown, fresh: unknown): boolean => replaceEqualDeep(stored, fresh) === stored;

/** The trip, with its route and stops, is read when it is missing or its row has changed. */
function storeItinerary(tripId: string, hasChanged: boolean): void {
  void queryClient.prefetchQuery({ ...tripQuery(tripId), staleTime: hasChanged ? 0 : 'static' });
}

function storeBooking(booking: BookingDetail): void {
  const stored = queryClient.getQueryData(bookingQuery(booking.id).queryKey);
  setCached(getBookingContract, { id: booking.id }, booking);
  if (isLive(booking)) storeItinerary(booking.tripId, !isUnchanged(stored, booking));
}

function storeDrivenTrip(trip: DrivenTrip): void {
  const query = tripBookingsQuery(trip.id);
  const hasChanged = !isUnchanged(queryClient.getQueryData<TripBookings>(query.queryKey)?.trip, trip);
  if (hasChanged) void queryClient.prefetchQuery(query);
  if (trip.actions.length > 0) storeItinerary(trip.id, hasChanged);
}

function afterEachPage<Page>(query: PagedQuery<Page>, store: (page: Page) => void): PagedQuery<Page> {
  return {
    ...query,
    queryFn: async (context) => {
      const page = await query.queryFn(context);
      store(page);
      return page;
    },
  };
}

export const myBookingsQuery = (when: When): PagedQuery<MyBookings> =>
  afterEachPage(pagesOf(listMyBookingsContract, { when }), ({ bookings }) => bookings.forEach(storeBooking));

export const myTripsQuery = (when: DrivenList['when']): PagedQuery<MyTrips> =>
  afterEachPage(pagesOf(listMyTripsContract, { when }), ({ trips }) => trips.forEach(storeDrivenTrip));
