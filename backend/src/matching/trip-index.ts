// Every trip on offer, in memory, filed under each local date on which it is on the road.
import { MINUTE_MS } from '@carpool/domain/utils/duration';
import { DAY_MIN, toLocalMinutes } from '../utils/zoned-time';
import { DaySheet } from './day-sheet';
import { getMinutesAt, type IndexedRoute } from './indexed-route';
import type { IndexedDriver, IndexedTrip } from './indexed-trip';

/** Things that trips share, kept for as long as one of them is in the index. */
class Shared<Key, Item extends { id: Key }> {
  private readonly entries = new Map<Key, { item: Item; uses: number }>();

  get(id: Key): Item | undefined {
    return this.entries.get(id)?.item;
  }

  count(item: Item, change: 1 | -1): void {
    const uses = (this.entries.get(item.id)?.uses ?? 0) + change;
    if (uses > 0) this.entries.set(item.id, { item, uses });
    else this.entries.delete(item.id);
  }
}

/** The days since 1970 on which a pickup can fall, each with the first call that can, on any of the route's clocks. */
function listDays({ route, departMs, maxDetourMin, delays }: IndexedTrip): [day: number, firstCall: number][] {
  const maxLateMin = delays.reduce((total, { delayMin }) => total + delayMin, maxDetourMin);
  const toDays = (atMin: number): number[] =>
    route.timeZones.map((zone) => Math.floor(toLocalMinutes(departMs + atMin * MINUTE_MS, zone) / DAY_MIN));
  const findLatestDay = (call: number): number => Math.max(...toDays(getMinutesAt(route, call) + maxLateMin));
  const days: [number, number][] = [[Math.min(...toDays(0)), 0]];
  const lastDay = findLatestDay(route.calls.length - 1);
  for (let day = days[0]![0] + 1, call = 0; day <= lastDay; day += 1) {
    while (findLatestDay(call) < day) call += 1;
    days.push([day, call]);
  }
  return days;
}

export class TripIndex {
  readonly routes = new Shared<number, IndexedRoute>();
  readonly drivers = new Shared<string, IndexedDriver>();
  /** Days on which a trip was added or changed, until route alerts take them. */
  readonly changedDays = new Set<number>();
  private readonly trips = new Map<string, IndexedTrip>();
  private readonly sheets = new Map<number, DaySheet>();

  findTrip(id: string): IndexedTrip | undefined {
    return this.trips.get(id);
  }

  findSheet(day: number): DaySheet | undefined {
    return this.sheets.get(day);
  }

  put(trip: IndexedTrip): void {
    this.remove(trip.id);
    this.trips.set(trip.id, trip);
    this.routes.count(trip.route, 1);
    this.drivers.count(trip.driver, 1);
    for (const [day, firstCall] of listDays(trip)) {
      if (!this.sheets.has(day)) this.sheets.set(day, new DaySheet());
      this.sheets.get(day)!.add(trip, firstCall);
      this.changedDays.add(day);
    }
  }

  remove(id: string): void {
    const trip = this.trips.get(id);
    if (!trip) return;
    this.trips.delete(id);
    this.routes.count(trip.route, -1);
    this.drivers.count(trip.driver, -1);
    for (const [day, firstCall] of listDays(trip)) {
      const sheet = this.sheets.get(day)!;
      sheet.remove(trip, firstCall);
      if (sheet.tripCount === 0) this.sheets.delete(day);
    }
  }
}
