// The one transaction in which a trip's bookings change. It takes the locks, and afterwards brings everything that
// follows from the bookings up to date: the chat lines, the trip's fullness and stops, and the payment steps owed.
import { randomUUID } from 'node:crypto';
import type { BookingLineCode } from '@carpool/domain/contracts/chat-contract';
import { notFound } from '@carpool/domain/refusals/common-refusals';
import { isFull, type CityLeg } from '@carpool/domain/rules/driving-rules';
import { SECOND_MS, addMs } from '@carpool/domain/utils/duration';
import type { AppContext } from '../config/context';
import { findBooking, findBookingKey, findLiveBookings, lockTripBookings, type BookingRow } from '../dao/booking-dao';
import { inTransaction, type Db, type Tx } from '../dao/database';
import { findTripState, setTripStatus, type TripState } from '../dao/driving-dao';
import { recordBookingEvents, type BookingEvent } from '../dao/line-dao';
import { insertSteps, type StepRow } from '../dao/payment-step-dao';
import { requirePlace } from '../geo/place-catalogue';
import { announce } from './announce-service';
import { reviseItinerary } from './itinerary-service';
import { tripFeedOf } from './trip-feed-service';

/** How long whoever wrote a step has to finish it, before the sweep takes it over. */
const STEP_LEASE_MS = 30 * SECOND_MS;

export interface TripChange {
  db: Db;
  /** When it happens. A timer sets this back to the moment at which it fell due. */
  at: Date;
  trip: TripState;
  events: BookingEvent[];
  steps: Omit<StepRow, 'dueAt'>[];
  /** Bookings that became, or stopped being, confirmed. */
  reseated: BookingRow[];
}

export function findLeaseEnd(app: AppContext): Date {
  return addMs(app.clock.now(), STEP_LEASE_MS);
}

export function noteEvent(
  change: TripChange,
  { id: bookingId, status, tripId, driverId, passengerId }: BookingRow,
  code: BookingLineCode,
  actorId: string | null,
  details?: { amountCents: number },
): void {
  change.events.push({ code, bookingId, status, tripId, driverId, passengerId, actorId, details });
}

export function oweStep(
  change: TripChange,
  { id: subjectId, tripId, passengerId: userId, paymentIntentId: target }: BookingRow,
  kind: 'capture' | 'release' | 'refund',
  amountCents: number,
): void {
  if (amountCents > 0) change.steps.push({ id: randomUUID(), kind, subjectId, tripId, userId, target, amountCents });
}

function toCityLeg(fromId: string, toId: string): CityLeg {
  return { fromCityId: requirePlace(fromId).cityId, toCityId: requirePlace(toId).cityId };
}

async function reviseFullness({ db, trip, at }: TripChange): Promise<void> {
  const confirmed = (await findLiveBookings(db, trip.id))
    .filter((booking) => booking.status === 'confirmed')
    .map(({ pickupPlaceId, dropoffPlaceId, seatNumbers }) => ({
      ...toCityLeg(pickupPlaceId, dropoffPlaceId),
      seatNumbers,
    }));
  const status = isFull(toCityLeg(trip.originId, trip.destId), trip.seatsTotal, confirmed) ? 'full' : 'open';
  if (status !== trip.status) await setTripStatus(db, trip, status, at);
}

async function finishChange(app: AppContext, tx: Tx, change: TripChange): Promise<StepRow[]> {
  const { db, trip, events, reseated } = change;
  if (events.length > 0) {
    const posted = await recordBookingEvents(db, events, change.at);
    tx.afterCommit(() => announce(app, posted));
  }
  if (reseated.length > 0 && (trip.status === 'open' || trip.status === 'full')) await reviseFullness(change);
  const stopsMoved = reseated.some((booking) => booking.pickupDetourMin + booking.dropoffDetourMin > 0);
  if (stopsMoved && trip.status !== 'cancelled') await reviseItinerary(app, tx, trip.id);
  const steps = change.steps.map((step) => ({ ...step, dueAt: findLeaseEnd(app) }));
  await insertSteps(db, steps);
  return steps;
}

function runChange(
  app: AppContext,
  tripId: string,
  bookingId: string | null,
  work: (change: TripChange) => Promise<void>,
): Promise<StepRow[]> {
  return inTransaction(app, async (tx) => {
    await lockTripBookings(tx.db, tripId, bookingId);
    const trip = await findTripState(tx.db, tripId);
    if (!trip) throw notFound();
    const change: TripChange = { db: tx.db, at: app.clock.now(), trip, events: [], steps: [], reseated: [] };
    await work(change);
    return finishChange(app, tx, change);
  });
}

/** Changes a trip and its live bookings. Returns the payment steps to run now that it has committed. */
export async function changeTrip(
  app: AppContext,
  tripId: string,
  work: (change: TripChange, live: BookingRow[]) => Promise<void>,
): Promise<StepRow[]> {
  const steps = await runChange(app, tripId, null, async (change) =>
    work(change, await findLiveBookings(change.db, tripId)),
  );
  tripFeedOf(app).noteTripChange();
  return steps;
}

/** Changes one booking. Returns the payment steps to run now that it has committed. */
export async function changeBooking(
  app: AppContext,
  bookingId: string,
  work: (change: TripChange, booking: BookingRow) => Promise<void>,
): Promise<StepRow[]> {
  const key = await findBookingKey(app.db, bookingId);
  if (!key) throw notFound();
  return runChange(app, key.tripId, bookingId, async (change) =>
    work(change, (await findBooking(change.db, bookingId))!),
  );
}
