// The trips of a weekly series: which days it has, and creating, rewriting or withdrawing their trips.
import { toDate, toDay, toWeekday } from '@carpool/domain/utils/calendar-day';
import { addMs, DAY_MS } from '@carpool/domain/utils/duration';
import type { Db } from '../dao/database';
import { readPlan } from '../dao/route-dao';
import { findSeriesTripIds, updateSeries, type Recurrence, type SeriesRow } from '../dao/series-dao';
import { insertTrips, lockTrips, replaceTrip, withdrawTrips } from '../dao/trip-dao';
import type { LockedTrip, NewTrip } from '../dao/trip-dao';
import { toInstant, toLocalDate } from '../utils/zoned-time';
import { fitTrips, getOriginZone, toTimetable, type FitOptions } from './timetable-service';
import { isYetToLeave } from './trip-view-service';

const HORIZON_MS = 8 * 7 * DAY_MS;

interface Departure {
  date: string;
  at: Date;
}

/** The series' trips from today on: those that an edit may touch, and the rest. */
export interface SeriesTrips {
  free: LockedTrip[];
  fixed: LockedTrip[];
}

/** All that are still ahead. Each keeps the wall-clock time, or is an hour later on a day that skips it. */
export function listDepartures(
  { weekdays, time, firstDate, until }: Recurrence,
  timeZone: string,
  now: Date,
): Departure[] {
  const firstDay = Math.max(toDay(firstDate), toDay(toLocalDate(now, timeZone)));
  return Array.from({ length: toDay(until) - firstDay + 1 }, (_, offset) => firstDay + offset)
    .filter((day) => weekdays.includes(toWeekday(day)))
    .map(toDate)
    .map((date) => ({ date, at: toInstant(date, time, timeZone).instant }))
    .filter(({ at }) => at > now);
}

export async function lockSeriesTrips(db: Db, series: SeriesRow, now: Date): Promise<SeriesTrips> {
  const today = toLocalDate(now, getOriginZone(readPlan(series.route.plan)));
  const trips = await lockTrips(db, series.driverId, await findSeriesTripIds(db, series.id, today));
  const free = trips.filter((trip) => isYetToLeave(trip, now) && !trip.isBooked);
  return { free, fixed: trips.filter((trip) => !free.includes(trip)) };
}

function toSeriesTrip(series: SeriesRow, { date, at }: Departure): NewTrip {
  const { id, driverId, vehicleId, routeId, seatsTotal, seatPriceCents, tollCents, prefs, maxDetourMin } = series;
  const terms = { driverId, vehicleId, routeId, seatsTotal, seatPriceCents, tollCents, prefs, maxDetourMin };
  return { ...terms, ...toTimetable(readPlan(series.route.plan), at), seriesId: id, seriesDate: date };
}

/** The sweep comes back when the next trip enters the horizon, and a last time when the last one has left. */
function findExtendAt(departures: Departure[], horizon: Date): Date | null {
  const next = departures.find(({ at }) => at > horizon);
  return next ? addMs(next.at, -HORIZON_MS) : (departures.at(-1)?.at ?? null);
}

/**
 * Gives each of the series' days in the next 8 weeks a trip. A `fixed` trip keeps its day as it is; a `free` one is
 * rewritten, or withdrawn if its day has left the series. Returns the ids of the new trips.
 */
export async function fillSeries(
  db: Db,
  series: SeriesRow,
  { free, fixed }: SeriesTrips,
  now: Date,
  onOverlap: FitOptions['onOverlap'],
): Promise<string[]> {
  const horizon = addMs(now, HORIZON_MS);
  const departures = listDepartures(series, getOriginZone(readPlan(series.route.plan)), now);
  const wanted = departures
    .filter(({ date, at }) => at <= horizon && !fixed.some((trip) => trip.seriesDate === date))
    .map((departure) => toSeriesTrip(series, departure));
  const fitted = await fitTrips(db, series.driverId, wanted, { replacedIds: free.map(({ id }) => id), onOverlap });
  const byDate = new Map(fitted.map((trip) => [trip.seriesDate, trip]));
  for (const old of free) {
    const trip = byDate.get(old.seriesDate);
    await (trip ? replaceTrip(db, old, trip) : withdrawTrips(db, [old.id], now));
    byDate.delete(old.seriesDate);
  }
  await updateSeries(db, series.id, { extendAt: findExtendAt(departures, horizon) });
  return insertTrips(db, [...byDate.values()], now);
}
