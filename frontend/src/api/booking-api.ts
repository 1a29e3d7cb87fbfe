// Bookings and the trips that the user drives: one at a time, and what can be done with them.
import {
  acceptBookingContract,
  cancelBookingContract,
  cancelTripContract,
  completeTripContract,
  confirmRideContract,
  declineBookingContract,
  getBookingContract,
  listMyBookingsContract,
  listMyTripsContract,
  listTripBookingsContract,
  reportNoShowContract,
  startTripContract,
  type BookingDetail,
} from '@carpool/domain/contracts/booking-contract';
import type { Contract, ReplyOf, RequestOf } from '@carpool/domain/contracts/contract';
import { getReceiptContract } from '@carpool/domain/contracts/payment-contract';
import { listOffersContract } from '@carpool/domain/contracts/promo-contract';
import { listFeedsContract } from '@carpool/domain/contracts/tracking-contract';
import { getTripContract } from '@carpool/domain/contracts/trip-contract';
import { getMeContract } from '@carpool/domain/contracts/user-contract';
import { call } from './client';
import { invalidate, queryOf, type ContractQuery } from './queries';

export type TripBookings = ReplyOf<typeof listTripBookingsContract>;

export const bookingQuery = (id: string): ContractQuery<BookingDetail> => queryOf(getBookingContract, { id });
export const tripBookingsQuery = (id: string): ContractQuery<TripBookings> => queryOf(listTripBookingsContract, { id });

/** Everything that a change to a booking can touch, the user's strikes and offers included. */
export const refreshBookings = (): Promise<void> =>
  invalidate(
    getBookingContract,
    listMyBookingsContract,
    listMyTripsContract,
    listTripBookingsContract,
    getTripContract,
    listFeedsContract,
    getReceiptContract,
    listOffersContract,
    getMeContract,
  );

function actWith<C extends Contract>(contract: C): (input: RequestOf<C>) => Promise<void> {
  return async (input) => {
    try {
      await call(contract, input);
    } catch (error) {
      // A refusal usually means that the screen is behind, and a lost reply may have worked.
      void refreshBookings();
      throw error;
    }
    await refreshBookings();
  };
}

export const acceptBooking = actWith(acceptBookingContract);
export const declineBooking = actWith(declineBookingContract);
export const cancelBooking = actWith(cancelBookingContract);
export const reportNoShow = actWith(reportNoShowContract);
export const confirmRide = actWith(confirmRideContract);
export const startTrip = actWith(startTripContract);
export const completeTrip = actWith(completeTripContract);
export const cancelTrip = actWith(cancelTripContract);
