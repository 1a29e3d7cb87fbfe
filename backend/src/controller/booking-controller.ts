// Bookings once they exist, and running a trip.
import type * as contracts from '@carpool/domain/contracts/booking-contract';
import type { Trip } from '@carpool/domain/contracts/trip-contract';
import { cancelBooking, cancelTrip } from '../service/cancellation-service';
import { completeTrip, startTrip } from '../service/driving-service';
import { getBooking, listMyBookings, listMyTrips, listTripBookings } from '../service/my-trips-service';
import { confirmRide, reportNoShow } from '../service/no-show-service';
import { acceptBooking, declineBooking } from '../service/request-service';
import { getTrip } from '../service/trip-view-service';
import type { Viewer } from '../utils/viewer';
import type { Call, Controller } from './controller';

type CallById = Pick<Call<typeof contracts.getBookingContract, Viewer>, 'app' | 'viewer' | 'input' | 'language'>;

export const getOneBooking = ({ app, viewer, input, language }: CallById): Promise<contracts.BookingDetail> =>
  getBooking(app, viewer.id, input.id, language);

const getOneTrip = ({ app, viewer, input, language }: CallById): Promise<Trip> =>
  getTrip(app, input.id, viewer.id, language);

export const postAccept: Controller<typeof contracts.acceptBookingContract> = ({ app, viewer, input, language }) =>
  acceptBooking(app, viewer.id, input.id, language);

export const postDecline: Controller<typeof contracts.declineBookingContract> = async (call) => {
  await declineBooking(call.app, call.viewer.id, call.input.id, call.input.reason);
  return getOneBooking(call);
};

export const postCancel: Controller<typeof contracts.cancelBookingContract> = async (call) => {
  await cancelBooking(call.app, call.viewer.id, call.input);
  return getOneBooking(call);
};

export const postNoShow: Controller<typeof contracts.reportNoShowContract> = async (call) => {
  await reportNoShow(call.app, call.viewer.id, call.input.id, call.input.note);
  return getOneBooking(call);
};

export const postTookPlace: Controller<typeof contracts.confirmRideContract> = async (call) => {
  await confirmRide(call.app, call.viewer.id, call.input.id, call.input.tookPlace);
  return getOneBooking(call);
};

export const postStart: Controller<typeof contracts.startTripContract> = async (call) => {
  await startTrip(call.app, call.viewer.id, call.input.id);
  return getOneTrip(call);
};

export const postComplete: Controller<typeof contracts.completeTripContract> = async (call) => {
  await completeTrip(call.app, call.viewer.id, call.input.id);
  return getOneTrip(call);
};

export const postTripCancel: Controller<typeof contracts.cancelTripContract> = async (call) => {
  await cancelTrip(call.app, call.viewer.id, call.input.id, call.input.reason);
  return getOneTrip(call);
};

export const getMyBookings: Controller<typeof contracts.listMyBookingsContract> = ({ app, viewer, input, language }) =>
  listMyBookings(app, viewer.id, input, language);

export const getMyTrips: Controller<typeof contracts.listMyTripsContract> = ({ app, viewer, input, language }) =>
  listMyTrips(app, viewer.id, input, language);

export const getTripBookings: Controller<typeof contracts.listTripBookingsContract> = ({
  app,
  viewer,
  input,
  language,
}) => listTripBookings(app, viewer.id, input.id, language);
