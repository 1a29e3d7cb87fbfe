// Trips that are under way, and their travellers' contacts, made through the API.
import { randomUUID } from 'node:crypto';
import { startTripContract } from '@carpool/domain/contracts/booking-contract';
import { getPlaceContract } from '@carpool/domain/contracts/place-contract';
import { addContactContract } from '@carpool/domain/contracts/safety-contract';
import type { Trip } from '@carpool/domain/contracts/trip-contract';
import { addMs, MINUTE_MS } from '@carpool/domain/utils/duration';
import { toLocalDate, toLocalTime } from '../src/utils/zoned-time';
import type { ApiClient, UserClient } from './api-client';
import { confirmSeat } from './booking-fixtures';
import { publishTrip, type TripRequest } from './trip-fixtures';

const LEAVES_IN_MS = 5 * MINUTE_MS;

/** A trip that can be started at once, with no need to move the clock. */
export async function publishImminentTrip(driver: UserClient, changes: Partial<TripRequest> = {}): Promise<Trip> {
  const { timeZone } = await driver.call(getPlaceContract, { placeId: changes.originId ?? 'montreal-qc' });
  const departAt = addMs(await driver.advance(0), LEAVES_IN_MS);
  return publishTrip(driver, {
    date: toLocalDate(departAt, timeZone),
    time: toLocalTime(departAt, timeZone),
    ...changes,
  });
}

/** Gives a user a new trusted contact, and returns its address. */
export async function addFriend(user: UserClient): Promise<string> {
  const friend = { name: 'Friend', phoneOrEmail: `${randomUUID()}@sandbox.example` };
  return (await user.call(addContactContract, friend)).phoneOrEmail;
}

export interface StartedRide {
  trip: Trip;
  driver: UserClient;
  passenger: UserClient;
  bookingId: string;
  /** The passenger's trusted contact. */
  friend: string;
}

/** A started trip, with one passenger from end to end. */
export async function startRide(
  sandbox: ApiClient,
  changes?: Partial<TripRequest>,
  passengerName = 'Ana Roy',
): Promise<StartedRide> {
  const [driver, passenger] = [await sandbox.createUser('Luc Côté'), await sandbox.createUser(passengerName)];
  const published = await publishImminentTrip(driver, changes);
  const booking = await confirmSeat(passenger, driver, published);
  const trip = await driver.call(startTripContract, { id: published.id });
  return { trip, driver, passenger, bookingId: booking.id, friend: await addFriend(passenger) };
}
