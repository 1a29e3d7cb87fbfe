// Holds, bookings and finished rides for tests and benchmarks, made through the API.
import * as bookings from '@carpool/domain/contracts/booking-contract';
import {
  createBookingContract,
  getQuoteContract,
  holdSeatsContract,
} from '@carpool/domain/contracts/checkout-contract';
import type { Order, SeatChoice } from '@carpool/domain/contracts/checkout-contract';
import { listSandboxPaymentsContract } from '@carpool/domain/contracts/payment-contract';
import type { ReplyOf } from '@carpool/domain/contracts/contract';
import type { Trip } from '@carpool/domain/contracts/trip-contract';
import { MINUTE_MS } from '@carpool/domain/utils/duration';
import { LOCAL_TOKENS } from '@carpool/domain/utils/local-tokens';
import type { ApiClient, UserClient } from './api-client';

/** By default seat 1 from end to end, paid with a good card and no promo. A `promoCode` of undefined takes the best. */
type Choices = Partial<SeatChoice & Pick<Order, 'paymentToken' | 'promoCode'>>;

export function chooseSeats(trip: Trip, choices: Choices = {}): SeatChoice {
  const { pickupId = trip.originPlace.placeId, dropoffId = trip.destPlace.placeId, seatNumbers = [1] } = choices;
  return { tripId: trip.id, pickupId, dropoffId, seatNumbers };
}

/** Quotes and holds the seats, and returns what Pay would send. */
export async function prepareOrder(passenger: UserClient, trip: Trip, choices: Choices = {}): Promise<Order> {
  const seats = chooseSeats(trip, choices);
  const { promoCode, paymentToken } = { promoCode: null, paymentToken: LOCAL_TOKENS.ok, ...choices };
  const quote = await passenger.call(getQuoteContract, { ...seats, promoCode });
  const hold = await passenger.call(holdSeatsContract, seats);
  return { holdId: hold.id, paymentToken, promoCode, expectedTotalCents: quote.totalCents };
}

/** A request that waits for the driver. */
export async function bookSeat(passenger: UserClient, trip: Trip, choices?: Choices): Promise<bookings.Booking> {
  return passenger.call(createBookingContract, await prepareOrder(passenger, trip, choices));
}

export async function confirmSeat(
  passenger: UserClient,
  driver: UserClient,
  trip: Trip,
  choices?: Choices,
): Promise<bookings.BookingDetail> {
  const { id } = await bookSeat(passenger, trip, choices);
  return driver.call(bookings.acceptBookingContract, { id });
}

/** Moves the sandbox's clock to some minutes after an ISO time, unless it is past that already. */
export async function advanceTo(client: ApiClient, time: string, minutesAfter = 0): Promise<void> {
  const nowMs = (await client.advance(0)).getTime();
  await client.advance(Math.max(0, (Date.parse(time) - nowMs) / MINUTE_MS + minutesAfter));
}

/** Starts the trip at its departure and completes it at its arrival, moving the clock. */
export async function driveTrip(driver: UserClient, trip: Trip): Promise<Trip> {
  await advanceTo(driver, trip.departAt);
  await driver.call(bookings.startTripContract, { id: trip.id });
  await advanceTo(driver, trip.arriveAt);
  return driver.call(bookings.completeTripContract, { id: trip.id });
}

/** The local processor's own records of a user's card payments. */
export async function readIntents(user: UserClient): Promise<ReplyOf<typeof listSandboxPaymentsContract>['intents']> {
  return (await user.call(listSandboxPaymentsContract, { userId: user.id })).intents;
}
