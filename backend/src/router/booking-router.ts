// Routes for checking out, for bookings, and for running a trip.
import * as booking from '@carpool/domain/contracts/booking-contract';
import * as checkout from '@carpool/domain/contracts/checkout-contract';
import * as bookings from '../controller/booking-controller';
import { getCosts, postBooking, postHold, postHoldRelease, postQuote } from '../controller/checkout-controller';
import { route, type Route } from './route';

/** Too few to guess promo codes or to try out stolen cards with. */
const QUOTES = { limit: { name: 'quotes', count: 300, perSec: 10 * 60 } };
const PAYMENTS = { limit: { name: 'payments', count: 60, perSec: 60 * 60 } };

export const bookingRoutes: Route[] = [
  route(checkout.holdSeatsContract, 'verified', postHold),
  route(checkout.createBookingContract, 'verified', postBooking, PAYMENTS),
  route(checkout.getQuoteContract, 'user', postQuote, QUOTES),
  route(checkout.releaseHoldContract, 'user', postHoldRelease),
  route(checkout.getCostSettingsContract, 'anonymous', getCosts),
  route(booking.getBookingContract, 'user', bookings.getOneBooking),
  route(booking.acceptBookingContract, 'user', bookings.postAccept),
  route(booking.declineBookingContract, 'user', bookings.postDecline),
  route(booking.cancelBookingContract, 'user', bookings.postCancel),
  route(booking.reportNoShowContract, 'user', bookings.postNoShow),
  route(booking.confirmRideContract, 'user', bookings.postTookPlace),
  route(booking.listMyBookingsContract, 'user', bookings.getMyBookings),
  route(booking.listMyTripsContract, 'user', bookings.getMyTrips),
  route(booking.listTripBookingsContract, 'user', bookings.getTripBookings),
  route(booking.startTripContract, 'user', bookings.postStart),
  route(booking.completeTripContract, 'user', bookings.postComplete),
  route(booking.cancelTripContract, 'user', bookings.postTripCancel),
];
