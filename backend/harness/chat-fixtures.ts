// A driver and a passenger with a thread between them, opened as in real life: by a request.
import type { ApiClient, UserClient } from './api-client';
import { bookSeat } from './booking-fixtures';
import { publishTrip } from './trip-fixtures';
import type { Trip } from '@carpool/domain/contracts/trip-contract';

export interface Pair {
  driver: UserClient;
  passenger: UserClient;
  trip: Trip;
  bookingId: string;
  threadId: string;
}

export async function createPair(server: ApiClient): Promise<Pair> {
  const driver = await server.createUser('Demo Driver', `${crypto.randomUUID()}@example.com`);
  const passenger = await server.createUser('Demo Passenger', `${crypto.randomUUID()}@example.com`);
  const trip = await publishTrip(driver);
  const { id, threadId } = await bookSeat(passenger, trip);
  return { driver, passenger, trip, bookingId: id, threadId };
}
