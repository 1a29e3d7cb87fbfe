// Copies trips, with their routes and drivers, from the database into a search index.
import type { Database } from '../dao/database';
import { findDrivers, findOfferedTrips } from '../dao/index-dao';
import { findRouteCalls } from '../dao/route-dao';
import type { PersonRow } from '../dao/user-dao';
import { toIndexedRoute } from '../matching/indexed-route';
import { toIndexedTrip, type IndexedDriver } from '../matching/indexed-trip';
import { toAsciiJson } from '../matching/match-json';
import type { TripIndex } from '../matching/trip-index';
import { toPerson } from './user-views';

/** Small enough that requests are served between batches of a long load. */
const BATCH_SIZE = 500;

function* inBatches(ids: string[]): Generator<string[]> {
  for (let at = 0; at < ids.length; at += BATCH_SIZE) yield ids.slice(at, at + BATCH_SIZE);
}

function toDriver(row: PersonRow): IndexedDriver {
  return { id: row.id, cardJson: toAsciiJson(toPerson(row)) };
}

/** Takes what the index already has, and loads the rest. */
async function gather<Key, Item extends { id: Key }>(
  ids: Key[],
  known: { get(id: Key): Item | undefined },
  load: (ids: Key[]) => Promise<Item[]>,
): Promise<Map<Key, Item | undefined>> {
  const items = new Map(ids.map((id) => [id, known.get(id)]));
  const missing = [...items.keys()].filter((id) => !items.get(id));
  if (missing.length > 0) for (const item of await load(missing)) items.set(item.id, item);
  return items;
}

/** Makes the index agree with the database on these trips: those no longer on offer leave it. */
export async function loadTrips({ db, pool }: Database, index: TripIndex, tripIds: string[]): Promise<void> {
  for (const ids of inBatches(tripIds)) {
    const trips = await findOfferedTrips(pool, ids);
    const routes = await gather(
      trips.map((trip) => trip.routeId),
      index.routes,
      async (missing) =>
        (await findRouteCalls(db, missing)).map(({ id, calls, ferries }) => toIndexedRoute(id, calls, ferries)),
    );
    const drivers = await gather(
      trips.map((trip) => trip.driverId),
      index.drivers,
      async (missing) => (await findDrivers(db, missing)).map(toDriver),
    );
    const offered = new Set(trips.map((trip) => trip.id));
    for (const id of ids) if (!offered.has(id)) index.remove(id);
    for (const trip of trips) index.put(toIndexedTrip(trip, routes.get(trip.routeId)!, drivers.get(trip.driverId)!));
  }
}

/** Refreshes the cards of those users who have a trip in the index. */
export async function loadDrivers({ db }: Database, index: TripIndex, userIds: string[]): Promise<void> {
  for (const ids of inBatches(userIds.filter((id) => index.drivers.get(id)))) {
    for (const row of await findDrivers(db, ids)) Object.assign(index.drivers.get(row.id)!, toDriver(row));
  }
}
