// A trip as one person may see it.
import type { Preference } from '@carpool/domain/contracts/fields';
import type { Stop, Trip, TripStatus } from '@carpool/domain/contracts/trip-contract';
import { notFound } from '@carpool/domain/refusals/common-refusals';
import { MINUTE_MS } from '@carpool/domain/utils/duration';
import type { Language } from '@carpool/domain/utils/text';
import type { AppContext } from '../config/context';
import { readPlan } from '../dao/route-dao';
import { findTrip, type TripRow } from '../dao/trip-dao';
import { toPlace } from '../geo/place-catalogue';
import { describeRoute } from '../geo/route-view';
import { toZonedIso } from '../utils/zoned-time';
import { toItinerary, toPublishedItinerary, type ItineraryStop } from './itinerary-service';
import { toPerson } from './user-views';

export function isYetToLeave(trip: Pick<TripRow, 'status' | 'departAt'>, now: Date): boolean {
  return (trip.status === 'open' || trip.status === 'full') && trip.departAt > now;
}

/** The plate and the stops added for passengers are for those who will be in the car. */
function isAboard(trip: TripRow, viewerId: string | null): boolean {
  return (
    trip.driverId === viewerId ||
    trip.bookings.some(({ passengerId, status }) => passengerId === viewerId && status !== 'requested')
  );
}

const formatEta = ({ place, atMs }: ItineraryStop): string => toZonedIso(atMs, place.timeZone);

function toStops(tripId: string, stops: ItineraryStop[], language: Language): Stop[] {
  return stops.slice(1, -1).map((stop, index) => ({
    id: stop.place.placeId,
    tripId,
    order: index + 1,
    place: toPlace(stop.place, language),
    etaAt: formatEta(stop),
    added: stop.added,
  }));
}

export function toTrip(trip: TripRow, viewerId: string | null, language: Language, now: Date): Trip {
  const aboard = isAboard(trip, viewerId);
  const { stops, plan } = aboard ? toItinerary(trip) : toPublishedItinerary(trip);
  const [origin, dest] = [stops[0]!, stops.at(-1)!];
  const { via, distanceKm, ferries } = describeRoute(readPlan(trip.route.plan), language);
  const { make, model, colour, plate } = trip.vehicle;
  return {
    id: trip.id,
    driverId: trip.driverId,
    driver: toPerson(trip.driver),
    vehicleId: trip.vehicleId,
    vehicle: { make, model, colour, plate: aboard ? plate : null },
    originPlace: toPlace(origin.place, language),
    destPlace: toPlace(dest.place, language),
    stops: toStops(trip.id, stops, language),
    departAt: formatEta(origin),
    arriveAt: formatEta(dest),
    seriesId: trip.seriesId,
    seatsTotal: trip.seatsTotal,
    seatPriceCents: trip.seatPriceCents,
    currency: 'CAD',
    prefs: trip.prefs as Preference[],
    distanceKm,
    durationMin: (dest.atMs - origin.atMs) / MINUTE_MS,
    polyline: plan.polyline,
    via,
    ferries,
    tollCents: trip.tollCents,
    maxDetourMin: trip.maxDetourMin,
    status: trip.status as TripStatus,
    editable: trip.driverId === viewerId && isYetToLeave(trip, now) && trip.bookings.length === 0,
  };
}

export async function getTrip(
  app: AppContext,
  tripId: string,
  viewerId: string | null,
  language: Language,
): Promise<Trip> {
  const trip = await findTrip(app.db, tripId);
  if (!trip) throw notFound();
  return toTrip(trip, viewerId, language, app.clock.now());
}
