// Where and when a ride starts and ends.
import type { Booking, TripSummary } from '@carpool/domain/contracts/booking-contract';
import type { Place } from '@carpool/domain/contracts/place-contract';
import type { ReactElement } from 'react';
import { RouteRail, type RailStop } from '@/components/route-rail';
import { useI18n, type I18n } from '@/src/i18n/i18n';
import { dateOf } from '@/src/utils/calendar';

type Leg = Pick<Booking, 'pickup' | 'dropoff' | 'pickupAt' | 'dropoffAt'>;

export function toLeg(trip: TripSummary): Leg {
  return { pickup: trip.originPlace, dropoff: trip.destPlace, pickupAt: trip.departAt, dropoffAt: trip.arriveAt };
}

/** A stop names its day only when that isn't the day on which the ride starts. */
export function toRailStop(place: Place, at: string, startAt: string, { format }: I18n): RailStop {
  return {
    label: place.label,
    time: format.time(at),
    detail: dateOf(at) === dateOf(startAt) ? undefined : format.date(at),
  };
}

export function LegRail({ leg }: { leg: Leg }): ReactElement {
  const i18n = useI18n();
  const { pickup, pickupAt, dropoff, dropoffAt } = leg;
  return (
    <RouteRail stops={[toRailStop(pickup, pickupAt, pickupAt, i18n), toRailStop(dropoff, dropoffAt, pickupAt, i18n)]} />
  );
}
