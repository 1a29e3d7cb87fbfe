// What the form behind Publish holds, and what it starts from: nothing, a trip or a series.
import { dateField, type Preference } from '@carpool/domain/contracts/fields';
import type { Place } from '@carpool/domain/contracts/place-contract';
import type { Series } from '@carpool/domain/contracts/series-contract';
import {
  DEFAULT_DETOUR_MIN,
  offerSchema,
  repeatSchema,
  type Repeat,
  type Trip,
} from '@carpool/domain/contracts/trip-contract';
import { listPublishedPlaces, listReturnPlaces } from '@carpool/domain/rules/trip-rules';
import { toDay, toWeekday } from '@carpool/domain/utils/calendar-day';
import type * as z from 'zod';
import { dateOf, laterOf, shiftDate, timeOf } from './calendar';

const WEEK_DAYS = 7;
const DEFAULT_SERIES_WEEKS = 4;
const { shape } = offerSchema;

/** A null follows the route or the user's vehicles, until the driver sets a value of their own. */
export const tripFormSchema = offerSchema.extend({
  date: dateField,
  repeat: repeatSchema.nullable(),
  vehicleId: shape.vehicleId.nullable(),
  via: shape.via.unwrap().nullable(),
  seatPriceCents: shape.seatPriceCents.nullable(),
  tollCents: shape.tollCents.unwrap().nullable(),
});
export type TripFormValues = z.output<typeof tripFormSchema>;

export function startBlank(today: string, prefs: Preference[]): TripFormValues {
  return {
    originId: '',
    destId: '',
    stopIds: [],
    via: null,
    date: shiftDate(today, 1),
    time: '08:00',
    repeat: null,
    vehicleId: null,
    seatsTotal: 3,
    seatPriceCents: null,
    tollCents: null,
    prefs,
    maxDetourMin: DEFAULT_DETOUR_MIN,
  };
}

export function toRouteIds(placeIds: string[]): Pick<TripFormValues, 'originId' | 'stopIds' | 'destId'> {
  return { originId: placeIds[0] ?? '', stopIds: placeIds.slice(1, -1), destId: placeIds.at(-1) ?? '' };
}

const toIds = (places: Place[]): string[] => places.map(({ placeId }) => placeId);

export function startFromTrip(trip: Trip): TripFormValues {
  const when = { date: dateOf(trip.departAt), time: timeOf(trip.departAt), repeat: null };
  return tripFormSchema.parse({ ...trip, ...toRouteIds(toIds(listPublishedPlaces(trip))), ...when });
}

/** The same trip, on the next such weekday. */
export function startAgain(trip: Trip, today: string): TripFormValues {
  const values = startFromTrip(trip);
  const weeksPassed = Math.max(0, Math.floor((toDay(today) - toDay(values.date)) / WEEK_DAYS));
  return { ...values, date: shiftDate(values.date, (weeksPassed + 1) * WEEK_DAYS) };
}

/** The way back, the day after arriving or else tomorrow. Some tolls are charged one way only. */
export function startReturn(trip: Trip, today: string): TripFormValues {
  const date = shiftDate(laterOf(dateOf(trip.arriveAt), today), 1);
  return { ...startFromTrip(trip), ...toRouteIds(toIds(listReturnPlaces(trip))), date, tollCents: null };
}

export function startFromSeries(series: Series, today: string): TripFormValues {
  return tripFormSchema.parse({ ...series, date: today, repeat: series });
}

export function suggestRepeat(date: string): Repeat {
  return { weekdays: [toWeekday(toDay(date))], until: shiftDate(date, DEFAULT_SERIES_WEEKS * WEEK_DAYS - 1) };
}

export function countDepartures(date: string, { weekdays, until }: Repeat): number {
  const days = Array.from({ length: toDay(until) - toDay(date) + 1 }, (_, offset) => toDay(date) + offset);
  return days.filter((day) => weekdays.includes(toWeekday(day))).length;
}
