// Publishing a trip or a series, and editing a trip.
import type { ReplyOf } from '@carpool/domain/contracts/contract';
import type { publishTripContract, Repeat, Trip, TripDraft } from '@carpool/domain/contracts/trip-contract';
import { notFound } from '@carpool/domain/refusals/common-refusals';
import { tripClosed, tripHasBookings } from '@carpool/domain/refusals/trip-refusals';
import type { Language } from '@carpool/domain/utils/text';
import type { AppContext } from '../config/context';
import { inTransaction } from '../dao/database';
import { findDriverId, findTrips, insertTrips, lockSchedule, lockTrips, replaceTrip } from '../dao/trip-dao';
import { checkOffer } from './offer-service';
import { createSeries } from './series-service';
import { checkDeparture, fitTrips } from './timetable-service';
import { tripFeedOf } from './trip-feed-service';
import { getTrip, isYetToLeave, toTrip } from './trip-view-service';

async function createTrip(app: AppContext, driverId: string, draft: TripDraft): Promise<string[]> {
  const { terms, plan } = await checkOffer(app, driverId, draft);
  const trip = { ...terms, ...checkDeparture(plan, draft.date, draft.time, app.clock.now()) };
  return inTransaction(app, async ({ db }) => {
    await lockSchedule(db, driverId);
    return insertTrips(db, await fitTrips(db, driverId, [trip], { onOverlap: 'refuse' }), app.clock.now());
  });
}

export async function publishTrips(
  app: AppContext,
  driverId: string,
  { repeat, ...draft }: TripDraft & { repeat?: Repeat | null },
  language: Language,
): Promise<ReplyOf<typeof publishTripContract>> {
  const { seriesId, tripIds } = repeat
    ? await createSeries(app, driverId, draft, repeat)
    : { seriesId: null, tripIds: await createTrip(app, driverId, draft) };
  const trips = await findTrips(app.db, tripIds);
  return { seriesId, trips: trips.map((trip) => toTrip(trip, driverId, language, app.clock.now())) };
}

export async function editTrip(
  app: AppContext,
  driverId: string,
  { id, ...draft }: TripDraft & { id: string },
  language: Language,
): Promise<Trip> {
  if ((await findDriverId(app.db, id)) !== driverId) throw notFound();
  const { terms, plan } = await checkOffer(app, driverId, draft);
  await inTransaction(app, async ({ db }) => {
    await lockSchedule(db, driverId);
    const old = (await lockTrips(db, driverId, [id]))[0]!;
    if (!isYetToLeave(old, app.clock.now())) throw tripClosed();
    if (old.isBooked) throw tripHasBookings();
    const trip = { ...terms, ...checkDeparture(plan, draft.date, draft.time, app.clock.now()) };
    await fitTrips(db, driverId, [trip], { replacedIds: [id], onOverlap: 'refuse' });
    await replaceTrip(db, old, trip);
  });
  tripFeedOf(app).noteTripChange();
  return getTrip(app, id, driverId, language);
}
