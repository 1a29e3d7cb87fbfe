// When a driver may leave: dates and times at the origin, and no two trips at once.
import { MAX_DAYS_AHEAD } from '@carpool/domain/contracts/trip-contract';
import { inThePast, skippedTime, tooFarAhead, tripsOverlap } from '@carpool/domain/refusals/trip-refusals';
import { toDay } from '@carpool/domain/utils/calendar-day';
import { addMs, MINUTE_MS } from '@carpool/domain/utils/duration';
import type { Db } from '../dao/database';
import { findScheduledTrips, type Timetable } from '../dao/trip-dao';
import type { Route } from '../geo/geo-types';
import { requirePlace } from '../geo/place-catalogue';
import { toInstant, toLocalDate, toLocalTime } from '../utils/zoned-time';

export const getOriginZone = (plan: Route): string => requirePlace(plan.waypoints[0]!.placeId).timeZone;

/** From today, on the place's own calendar, to a year ahead. */
export function checkDate(date: string, timeZone: string, now: Date, field: string): void {
  const daysAhead = toDay(date) - toDay(toLocalDate(now, timeZone));
  if (daysAhead < 0) throw inThePast(field);
  if (daysAhead > MAX_DAYS_AHEAD) throw tooFarAhead(field);
}

export function toTimetable({ waypoints }: Route, departAt: Date): Timetable {
  const dest = waypoints.at(-1)!;
  return {
    originId: waypoints[0]!.placeId,
    destId: dest.placeId,
    departAt,
    arriveAt: addMs(departAt, dest.atMin * MINUTE_MS),
  };
}

export function checkDeparture(plan: Route, date: string, time: string, now: Date): Timetable {
  const timeZone = getOriginZone(plan);
  checkDate(date, timeZone, now, 'date');
  const { instant, exists } = toInstant(date, time, timeZone);
  if (!exists) throw skippedTime();
  if (instant <= now) throw inThePast('time');
  return toTimetable(plan, instant);
}

export interface FitOptions {
  /** Trips that these take the place of. */
  replacedIds?: string[];
  onOverlap: 'refuse' | 'skip';
}

/** Fits trips, earliest first, among the driver's others and each other. The driver's schedule must be locked. */
export async function fitTrips<Trip extends Timetable>(
  db: Db,
  driverId: string,
  trips: Trip[],
  { replacedIds = [], onOverlap }: FitOptions,
): Promise<Trip[]> {
  if (trips.length === 0) return [];
  const scheduled = await findScheduledTrips(db, driverId, trips[0]!.departAt, trips.at(-1)!.arriveAt);
  const others = scheduled.filter(({ id }) => !replacedIds.includes(id));
  const fitted: Trip[] = [];
  for (const trip of trips) {
    const clash = [...others, ...fitted].find(
      (other) => other.departAt < trip.arriveAt && trip.departAt < other.arriveAt,
    );
    if (!clash) fitted.push(trip);
    else if (onOverlap === 'refuse') {
      const { timeZone } = requirePlace(clash.originId);
      throw tripsOverlap(toLocalDate(clash.departAt, timeZone), toLocalTime(clash.departAt, timeZone));
    }
  }
  return fitted;
}
