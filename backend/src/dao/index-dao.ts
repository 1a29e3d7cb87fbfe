// What the search index reads: the change log, trips on offer, their drivers, and who searches.
import type { OfferedTrip } from '../matching/indexed-trip';
import type { Searcher } from '../matching/match-query';
import { runPrepared, type Db, type Pool } from './database';
import { PERSON_COLUMNS, type PersonRow } from './user-dao';

/** How far a reader has got: it has seen every transaction below `nextXact` except `openXacts`. */
export interface LogMark {
  nextXact: string;
  openXacts: string[];
  /** By the database server's own clock. */
  readAtMs: number;
  serverStart: string;
}

interface Changes extends LogMark {
  tripIds: string[];
  userIds: string[];
}

// Not prepared: a plan made while the log was empty would scan all of it once it had grown.
const CHANGES = `
  WITH mark AS (
    SELECT pg_snapshot_xmax(pg_current_snapshot())::text::bigint AS next_xact
  ), unseen AS (
    SELECT trip_id, user_id FROM index_changes
    WHERE (xact_id >= $1 AND xact_id < (SELECT next_xact FROM mark)) OR xact_id = ANY ($2)
  )
  SELECT next_xact::text AS "nextXact",
    ARRAY(SELECT pg_snapshot_xip(pg_current_snapshot())::text) AS "openXacts",
    (extract(epoch FROM clock_timestamp()) * 1000)::float8 AS "readAtMs",
    pg_postmaster_start_time()::text AS "serverStart",
    ARRAY(SELECT DISTINCT trip_id::text FROM unseen WHERE trip_id IS NOT NULL) AS "tripIds",
    ARRAY(SELECT DISTINCT user_id::text FROM unseen WHERE user_id IS NOT NULL) AS "userIds"
  FROM mark`;

const OFFERED_TRIPS = `
  SELECT id, version, driver_id AS "driverId", route_id AS "routeId",
    (extract(epoch FROM depart_at) * 1000)::float8 AS "departMs", seats_total AS "seatsTotal",
    seat_price_cents AS "seatPriceCents", toll_cents AS "tollCents", to_json(prefs) AS prefs,
    max_detour_min AS "maxDetourMin", to_json(added_place_ids) AS "addedPlaceIds", stop_delays AS "stopDelays",
    to_json(ARRAY(
      SELECT json_build_object(
        'seat', seat, 'fromM', lower(leg), 'toM', upper(leg), 'passengerId', passenger_id,
        'untilMs', extract(epoch FROM expires_at) * 1000
      ) FROM seat_claims WHERE trip_id = trips.id
    )) AS claims,
    to_json(ARRAY(
      SELECT unnest(ARRAY[pickup_place_id, dropoff_place_id]) FROM bookings
      WHERE trip_id = trips.id AND status IN ('requested', 'confirmed') AND pickup_detour_min + dropoff_detour_min > 0
    )) AS "livePlaceIds"
  FROM trips
  WHERE id = ANY ($1) AND status IN ('open', 'full')
    AND (SELECT suspended_at IS NULL AND deleted_at IS NULL FROM users WHERE users.id = driver_id)`;

/** What has committed since a mark, and the new mark. With no mark it gives only the new one. */
export async function readChanges(pool: Pool, since: LogMark | null): Promise<Changes> {
  return (await pool.query<Changes>(CHANGES, [since?.nextXact, since?.openXacts])).rows[0]!;
}

export async function deleteOldChanges(db: Db, keptMin: number): Promise<void> {
  await db.$executeRaw`DELETE FROM index_changes WHERE logged_at < clock_timestamp() - ${keptMin} * interval '1 minute'`;
}

/** Those of the given trips that are still open or full, with a driver in good standing. */
export async function findOfferedTrips(pool: Pool, ids: string[]): Promise<OfferedTrip[]> {
  return (await pool.query<OfferedTrip>(OFFERED_TRIPS, [ids])).rows;
}

/** By departure, so that a day's trips end up side by side in memory. */
export async function findOfferedTripIds(db: Db): Promise<string[]> {
  const rows = await db.$queryRaw<
    { id: string }[]
  >`SELECT id FROM trips WHERE status IN ('open', 'full') ORDER BY depart_at`;
  return rows.map(({ id }) => id);
}

export function findDrivers(db: Db, ids: string[]): Promise<PersonRow[]> {
  return db.user.findMany({
    where: { id: { in: ids } },
    select: PERSON_COLUMNS,
  });
}

const SEARCHER = {
  name: 'find-searcher',
  text: `
    SELECT prefs, ARRAY(
      SELECT blocked_id FROM blocks WHERE blocker_id = $1 UNION SELECT blocker_id FROM blocks WHERE blocked_id = $1
    ) AS blocked FROM users WHERE id = $1`,
};

export async function findSearcher(pool: Pool, userId: string): Promise<Searcher> {
  const [row] = await runPrepared<{ prefs: string[]; blocked: string[] }>(pool, SEARCHER, [userId]);
  return { userId, prefs: row?.prefs ?? [], blockedIds: new Set(row?.blocked) };
}
