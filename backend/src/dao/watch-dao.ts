// The driver's pings, the watch that sums them up, and the track that outlives both.
import type { TripStatus } from '@carpool/domain/contracts/trip-contract';
import type { Fix, Watch } from '../tracking/car-watch';
import type { Ride } from '../tracking/ride-span';
import { runPrepared, type Db, type Pool } from './database';

/** Forty hours of pings. */
const MAX_READ_PINGS = 10_000;
const BATCH_SIZE = 20;

export interface WatchedTrip {
  id: string;
  driverId: string;
  status: TripStatus;
  routeId: number;
  addedPlaceIds: string[];
  departAt: Date;
  startedAt: Date | null;
  revision: number;
  watch: Watch | null;
  /** The confirmed bookings. */
  rides: (Ride & { passengerId: string })[];
  alerts: { userId: string; kind: string; at: string }[];
}

const READ_TRIP = {
  name: 'read-watched-trip',
  text: `
    SELECT t.id, t.driver_id AS "driverId", t.status, t.route_id AS "routeId", t.added_place_ids AS "addedPlaceIds",
      t.depart_at AS "departAt", t.started_at AS "startedAt", coalesce(w.revision, 0) AS revision, w.state AS watch,
      (SELECT coalesce(json_agg(json_build_object('passengerId', passenger_id, 'pickupPlaceId', pickup_place_id,
        'dropoffPlaceId', dropoff_place_id, 'pickupAt', pickup_at)), '[]')
        FROM bookings WHERE trip_id = t.id AND status = 'confirmed') AS rides,
      (SELECT coalesce(json_agg(json_build_object('userId', user_id, 'kind', kind, 'at', at)), '[]')
        FROM safety_alerts WHERE trip_id = t.id) AS alerts
    FROM trips t LEFT JOIN trip_watches w ON w.trip_id = t.id WHERE t.id = $1::uuid`,
};

const APPEND_PINGS = {
  name: 'append-pings',
  text: `
    WITH saved AS (
      INSERT INTO trip_watches AS w (trip_id, revision, state) VALUES ($1, 1, $3)
      ON CONFLICT (trip_id) DO UPDATE SET revision = w.revision + 1, state = $3 WHERE w.revision = $2
      RETURNING trip_id),
    stored AS (
      INSERT INTO location_pings (trip_id, at, lat, lng)
      SELECT trip_id, at, lat, lng FROM saved, unnest($4::timestamptz[], $5::float8[], $6::float8[]) AS ping (at, lat, lng))
    SELECT FROM saved`,
};

export async function findWatchedTrip(pool: Pool, id: string): Promise<WatchedTrip | undefined> {
  return (await runPrepared<WatchedTrip>(pool, READ_TRIP, [id]))[0];
}

/** Stores pings with the watch that follows from them. Stores nothing, and is false, if another batch came first. */
export async function appendPings(pool: Pool, trip: WatchedTrip, pings: Fix[], watch: Watch): Promise<boolean> {
  const columns = [pings.map(({ atMs }) => new Date(atMs)), pings.map(({ lat }) => lat), pings.map(({ lng }) => lng)];
  return (await runPrepared(pool, APPEND_PINGS, [trip.id, trip.revision, watch, ...columns])).length > 0;
}

/** Keeps the trip's other batches waiting until the transaction ends, and reads it as they left it. */
export async function lockWatchedTrip(db: Db, id: string): Promise<WatchedTrip> {
  await db.$executeRaw`
    INSERT INTO trip_watches AS w (trip_id, revision) VALUES (${id}::uuid, 1)
    ON CONFLICT (trip_id) DO UPDATE SET revision = w.revision + 1`;
  return (await db.$queryRawUnsafe<WatchedTrip[]>(READ_TRIP.text, id))[0]!;
}

/** Returns how many were new. */
export async function insertPings(db: Db, tripId: string, pings: Fix[]): Promise<number> {
  const data = pings.map(({ lat, lng, atMs }) => ({ tripId, lat, lng, at: new Date(atMs) }));
  return (await db.locationPing.createMany({ data, skipDuplicates: true })).count;
}

/** Oldest first. */
export async function findPings(db: Db, tripId: string): Promise<Fix[]> {
  const rows = await db.locationPing.findMany({ where: { tripId }, orderBy: { at: 'asc' }, take: -MAX_READ_PINGS });
  return rows.map(({ lat, lng, at }) => ({ lat, lng, atMs: at.getTime() }));
}

export async function updateWatch(db: Db, tripId: string, watch: Watch): Promise<void> {
  await db.$executeRaw`UPDATE trip_watches SET state = ${JSON.stringify(watch)}::json WHERE trip_id = ${tripId}::uuid`;
}

/** Closes a batch of the watches whose trips have ended, and returns those trips' ids. */
export async function closeWatches(db: Db): Promise<string[]> {
  const rows = await db.$queryRaw<{ id: string }[]>`
    WITH ended AS (
      SELECT t.id, coalesce(t.completed_at, t.cancelled_at) AS at FROM trip_watches w JOIN trips t ON t.id = w.trip_id
      WHERE w.ended_at IS NULL AND t.status <> 'started' LIMIT ${BATCH_SIZE} FOR UPDATE OF w SKIP LOCKED)
    UPDATE trip_watches SET ended_at = ended.at FROM ended WHERE trip_id = ended.id RETURNING ended.id`;
  return rows.map(({ id }) => id);
}

export async function insertTrack(db: Db, tripId: string, polyline: string): Promise<void> {
  await db.tripTrack.createMany({ data: [{ tripId, polyline }] });
}

/** Erases the pings and watches of a batch of trips that ended before an instant, and returns how many trips. */
export function deleteWatchesBefore(db: Db, instant: Date): Promise<number> {
  return db.$executeRaw`
    WITH old AS (SELECT trip_id FROM trip_watches WHERE ended_at < ${instant} LIMIT ${BATCH_SIZE} FOR UPDATE SKIP LOCKED),
    pings AS (DELETE FROM location_pings WHERE trip_id IN (SELECT trip_id FROM old))
    DELETE FROM trip_watches WHERE trip_id IN (SELECT trip_id FROM old)`;
}

/** Spares trips on which someone else had an alert, since support may need to know where that car went. */
export async function deleteDriverPositions(db: Db, driverId: string): Promise<void> {
  await db.$executeRaw`
    WITH own AS (
      SELECT id FROM trips t WHERE driver_id = ${driverId}::uuid
        AND NOT EXISTS (SELECT FROM safety_alerts WHERE trip_id = t.id AND user_id <> t.driver_id)),
    pings AS (DELETE FROM location_pings WHERE trip_id IN (SELECT id FROM own)),
    tracks AS (DELETE FROM trip_tracks WHERE trip_id IN (SELECT id FROM own))
    DELETE FROM trip_watches WHERE trip_id IN (SELECT id FROM own)`;
}
