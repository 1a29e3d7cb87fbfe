// Turns a trip and two places into a priced, timed leg, from the search index.
import { notFound } from '@carpool/domain/refusals/common-refusals';
import { Refusal } from '@carpool/domain/refusals/refusal';
import { tripClosed } from '@carpool/domain/refusals/trip-refusals';
import type { AppContext } from '../config/context';
import { findDriverId } from '../dao/trip-dao';
import { requirePlace } from '../geo/place-catalogue';
import type { TripIndex } from '../matching/trip-index';
import { measureLeg, type Leg } from '../matching/trip-leg';
import { tripFeedOf } from './trip-feed-service';

interface LegRequest {
  tripId: string;
  pickupId: string;
  dropoffId: string;
}

/**
 * Makes no query when it succeeds, and never refuses on what may be out of date. Seats are not checked: the database
 * decides those. Don't call it inside a transaction.
 */
export async function resolveLeg(app: AppContext, { tripId, pickupId, dropoffId }: LegRequest): Promise<Leg> {
  const [pickup, dropoff] = [requirePlace(pickupId, 'pickupId'), requirePlace(dropoffId, 'dropoffId')];
  const measureIn = (index: TripIndex): Leg | Refusal | undefined => {
    const trip = index.findTrip(tripId);
    return trip && measureLeg(trip, pickup, dropoff, app.clock.now().getTime());
  };
  const feed = tripFeedOf(app);
  let leg = measureIn(await feed.readTrips());
  if (!leg || leg instanceof Refusal) leg = measureIn(await feed.catchUp());
  if (!leg) throw (await findDriverId(app.db, tripId)) ? tripClosed() : notFound();
  if (leg instanceof Refusal) throw leg;
  return leg;
}
