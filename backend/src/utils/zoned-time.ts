// Wall-clock time at a place. All zone rules come from moment-timezone: Node's own are out of date in western Canada.
import { toDate } from '@carpool/domain/utils/calendar-day';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@carpool/domain/utils/duration';
import moment from 'moment-timezone';

/** A Date, or milliseconds since the epoch. */
type Instant = Date | number;

export const DAY_MIN = DAY_MS / MINUTE_MS;

// Search formats dozens of times a request, and both look-ups cost more than the rest of the work.
const zones = new Map<string, moment.MomentZone>();
const dates = new Map<number, string>();

function formatDay(day: number): string {
  return dates.get(day) ?? dates.set(day, toDate(day)).get(day)!;
}

/** Minutes ahead of UTC: negative in Canada. */
function findOffsetMin(instantMs: number, timeZone: string): number {
  let zone = zones.get(timeZone);
  if (!zone) {
    zone = moment.tz.zone(timeZone) ?? undefined;
    if (!zone) throw new Error(`Unknown time zone: ${timeZone}`);
    zones.set(timeZone, zone);
  }
  return -zone.utcOffset(instantMs);
}

const pad = (value: number): string => (value < 10 ? `0${value}` : `${value}`);
const CLOCKS = Array.from({ length: DAY_MIN }, (_, minutes) => `${pad(Math.floor(minutes / 60))}:${pad(minutes % 60)}`);
const formatClock = (minutes: number): string => CLOCKS[minutes]!;

/** Whole minutes from 1970-01-01 00:00 on the zone's clock, to compare with `toWallMinutes` at no cost. */
export function toLocalMinutes(instant: Instant, timeZone: string): number {
  return Math.floor(Number(instant) / MINUTE_MS) + findOffsetMin(Number(instant), timeZone);
}

/** Minutes from 1970-01-01 00:00 to a YYYY-MM-DD and HH:mm on the same clock. */
export function toWallMinutes(date: string, time = '00:00'): number {
  return Date.parse(`${date}T${time}Z`) / MINUTE_MS;
}

/**
 * The instant at which a zone's clocks show a date and time. A time that occurs twice takes the first. One that
 * a clock change skips has `exists: false`, and its instant is an hour later on the clock.
 */
export function toInstant(date: string, time: string, timeZone: string): { instant: Date; exists: boolean } {
  const instant = moment.tz(`${date}T${time}`, timeZone).toDate();
  return { instant, exists: toLocalMinutes(instant, timeZone) === toWallMinutes(date, time) };
}

/** YYYY-MM-DD on the zone's calendar. */
export function toLocalDate(instant: Instant, timeZone: string): string {
  return formatDay(Math.floor(toLocalMinutes(instant, timeZone) / DAY_MIN));
}

/** HH:mm on the zone's clock. */
export function toLocalTime(instant: Instant, timeZone: string): string {
  return formatClock(toLocalMinutes(instant, timeZone) % DAY_MIN);
}

/** ISO 8601 to the second, with the zone's offset: `2027-01-15T08:00:00-07:00`. */
export function toZonedIso(instant: Instant, timeZone: string): string {
  const instantMs = Number(instant);
  const offsetMin = findOffsetMin(instantMs, timeZone);
  const localMin = Math.floor(instantMs / MINUTE_MS) + offsetMin;
  const time = `${formatClock(localMin % DAY_MIN)}:${pad(Math.floor((instantMs % MINUTE_MS) / SECOND_MS))}`;
  const offset = `${offsetMin < 0 ? '-' : '+'}${formatClock(Math.abs(offsetMin))}`;
  return `${formatDay(Math.floor(localMin / DAY_MIN))}T${time}${offset}`;
}
