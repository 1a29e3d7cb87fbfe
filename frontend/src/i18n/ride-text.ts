// A ride in words, for its result card and for Trip detail.
import type { Place } from '@carpool/domain/contracts/place-contract';
import type { Ride } from '@carpool/domain/contracts/search-contract';
import { MINUTE_MS } from '@carpool/domain/utils/duration';
import { dateOf } from '../utils/calendar';
import { isWhereAsked } from '../utils/itinerary';
import { nameShortly } from '../utils/place-names';
import type { I18n } from './i18n';

const ON_TIME_MIN = 5;

const offsetOf = (iso: string): string => iso.slice(-6);

/** "3 km from you", or from the place that was searched for. */
export function describeDistance(
  end: Ride['pickup'],
  asked: Place | undefined,
  { t, format }: I18n,
): string | undefined {
  if (!asked || isWhereAsked(end)) return undefined;
  const distance = format.distance(end.distanceKm);
  if (asked.kind === 'position') return t('search.ride.fromYou', { distance });
  if (asked.kind === 'city' && asked.city === end.place.city) return t('search.ride.fromCentre', { distance });
  return t('search.ride.fromPlace', { distance, place: nameShortly(asked) });
}

/** The place that `describeDistance` measures from. */
export function nameSearchedPlace(asked: Place, { t }: I18n): string {
  if (asked.kind === 'position') return t('search.place.kinds.position');
  return asked.kind === 'city' ? t('search.trip.centreOf', { city: asked.city }) : asked.label;
}

/** Warns of an arrival on another day, or on another clock. */
export function describeArrival({ pickup, dropoff }: Ride, { t, format }: I18n): string | undefined {
  const notes = [
    dateOf(dropoff.at) !== dateOf(pickup.at) && format.date(dropoff.at),
    offsetOf(dropoff.at) !== offsetOf(pickup.at) && t('search.ride.localTime'),
  ];
  return joinDetails(notes);
}

export function describeTimeDiff(diffMin: number, { t, format }: I18n): string {
  if (Math.abs(diffMin) <= ON_TIME_MIN) return t('search.ride.onTime');
  return t(diffMin > 0 ? 'search.ride.after' : 'search.ride.before', { duration: format.duration(Math.abs(diffMin)) });
}

export function describeDuration({ pickup, dropoff }: Ride, { format }: I18n): string {
  return format.duration((Date.parse(dropoff.at) - Date.parse(pickup.at)) / MINUTE_MS);
}

/** What the ride's crossings add for each passenger, outside the booking. */
export function describeFerries({ ferries }: Ride, { t, format }: I18n): string | undefined {
  if (ferries.length === 0) return undefined;
  const fareCents = ferries.reduce((sum, { perPersonCents }) => sum + perPersonCents, 0);
  return t(fareCents > 0 ? 'search.ride.ferryFare' : 'search.ride.ferryFree', {
    count: ferries.length,
    fare: format.money(fareCents),
  });
}

/** Undefined when there is nothing to say. */
export function joinDetails(details: (string | false | undefined)[]): string | undefined {
  return details.filter(Boolean).join(' · ') || undefined;
}
