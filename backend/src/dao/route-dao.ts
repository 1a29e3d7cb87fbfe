// Routes, stored once each and never changed.
import type { Prisma, Route as RouteRow } from '../generated/client';
import type { Route } from '../geo/geo-types';
import type { StoredCall } from '../matching/indexed-route';
import type { Db } from './database';

interface NewRoute {
  fingerprint: string;
  plan: Route;
  calls: StoredCall[];
}

interface RouteCalls extends Pick<Route, 'ferries'> {
  id: number;
  calls: StoredCall[];
}

export const readPlan = (json: Prisma.JsonValue): Route => json as unknown as Route;
export const writePlan = (plan: Route): Prisma.InputJsonValue => plan as unknown as Prisma.InputJsonValue;
export const readCalls = (row: Pick<RouteRow, 'calls'>): StoredCall[] => row.calls as StoredCall[];

export async function findRouteId(db: Db, fingerprint: string): Promise<number | undefined> {
  return (await db.route.findUnique({ where: { fingerprint }, select: { id: true } }))?.id;
}

/** Gives the id of the same route if someone else stored it first. */
export async function insertRoute(db: Db, { fingerprint, plan, calls }: NewRoute): Promise<number> {
  const [row] = await db.$queryRaw<{ id: number }[]>`
    INSERT INTO routes (fingerprint, distance_m, plan, calls)
    VALUES (${fingerprint}, ${plan.distanceM}, ${JSON.stringify(plan)}::json, ${JSON.stringify(calls)}::json)
    ON CONFLICT (fingerprint) DO UPDATE SET fingerprint = excluded.fingerprint
    RETURNING id`;
  return row!.id;
}

export async function findRouteCalls(db: Db, ids: number[]): Promise<RouteCalls[]> {
  // As text, since the client would walk every number of a parsed value.
  const rows = await db.$queryRaw<{ json: string }[]>`
    SELECT json_build_object('id', id, 'calls', calls, 'ferries', plan -> 'ferries')::text AS json
    FROM routes WHERE id = ANY (${ids}::integer[])`;
  return rows.map(({ json }) => JSON.parse(json) as RouteCalls);
}
