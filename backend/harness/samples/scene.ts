// A driver and a passenger, and the records between them, each made when a sample first asks for it.
import {
  acceptBookingContract,
  completeTripContract,
  startTripContract,
  type Booking,
} from '@carpool/domain/contracts/booking-contract';
import { shareTripContract } from '@carpool/domain/contracts/tracking-contract';
import { publishTripContract, type Trip } from '@carpool/domain/contracts/trip-contract';
import type { ApiClient, UserClient } from '../api-client';
import { advanceTo, bookSeat } from '../booking-fixtures';
import { connectAs } from '../socket-client';
import { publishImminentTrip } from '../ride-fixtures';
import { draftTrip, findDateAhead, type TripRequest } from '../trip-fixtures';

function once<Value>(make: () => Promise<Value>): () => Promise<Value> {
  let made: Promise<Value> | undefined;
  return () => (made ??= make());
}

export class Scene {
  constructor(
    readonly sandbox: ApiClient,
    readonly driver: UserClient,
    readonly passenger: UserClient,
    /** The one support agent, who has no part in any trip. */
    readonly agent: UserClient,
  ) {}

  /** It leaves within minutes, so that riding it barely moves the clock. */
  readonly trip = once((): Promise<Trip> => publishImminentTrip(this.driver));

  readonly request = once(async (): Promise<Booking> => bookSeat(this.passenger, await this.trip()));

  readonly booking = once(async (): Promise<Booking> =>
    this.driver.call(acceptBookingContract, { id: (await this.request()).id }),
  );

  /** The trip is started, and its pickup time has passed. */
  readonly ride = once(async (): Promise<Trip> => {
    const trip = await this.driver.call(startTripContract, { id: (await this.booking()).tripId });
    await advanceTo(this.sandbox, trip.departAt, 1);
    return trip;
  });

  readonly completedBooking = once(async (): Promise<Booking> => {
    await this.driver.call(completeTripContract, { id: (await this.ride()).id });
    return this.booking();
  });

  readonly share = once(async (): Promise<{ id: string; token: string }> =>
    this.passenger.call(shareTripContract, { id: (await this.ride()).id }),
  );

  /** A message from the driver. */
  readonly message = once(async (): Promise<{ threadId: string; seq: number }> => {
    const { threadId } = await this.request();
    const chat = await connectAs(this.driver);
    return chat.send(threadId, 'See you there').finally(() => chat.socket.close());
  });

  readonly series = once(async (): Promise<{ id: string; draft: TripRequest; until: string }> => {
    const [draft, until] = [await draftTrip(this.driver), await findDateAhead(this.driver, 24)];
    const { seriesId } = await this.driver.call(publishTripContract, { ...draft, repeat: { weekdays: [1, 5], until } });
    return { id: seriesId ?? '', draft, until };
  });
}

export async function createScene(sandbox: ApiClient, agent: UserClient): Promise<Scene> {
  return new Scene(sandbox, await sandbox.createUser('Test Driver'), await sandbox.createUser('Test Passenger'), agent);
}
