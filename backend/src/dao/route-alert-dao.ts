// Alerts for routes and dates that have no ride yet.
import type { RouteAlert as RouteAlertRow } from '../generated/client';
import type { Db } from './database';

export type { RouteAlertRow };

export function upsertRouteAlert(
  db: Db,
  { seats, ...key }: Omit<RouteAlertRow, 'id' | 'firedAt'>,
): Promise<RouteAlertRow> {
  return db.routeAlert.upsert({
    where: { userId_fromId_toId_date: key },
    create: { ...key, seats },
    update: { seats, firedAt: null },
  });
}

export function findRouteAlerts(db: Db, userId: string): Promise<RouteAlertRow[]> {
  return db.routeAlert.findMany({ where: { userId }, orderBy: [{ date: 'asc' }, { id: 'asc' }] });
}

export function findWaitingAlerts(db: Db, date: string): Promise<RouteAlertRow[]> {
  return db.routeAlert.findMany({ where: { date, firedAt: null } });
}

export async function findAwaitedDates(db: Db, dates: string[]): Promise<string[]> {
  const groups = await db.routeAlert.groupBy({ by: ['date'], where: { date: { in: dates }, firedAt: null } });
  return groups.map(({ date }) => date);
}

/** True for the one caller that finds it still waiting. */
export async function markAlertFired(db: Db, id: string, firedAt: Date): Promise<boolean> {
  return (await db.routeAlert.updateMany({ where: { id, firedAt: null }, data: { firedAt } })).count > 0;
}

/** False when the user has no such alert. */
export async function deleteRouteAlert(db: Db, userId: string, id: string): Promise<boolean> {
  return (await db.routeAlert.deleteMany({ where: { id, userId } })).count > 0;
}

export async function deleteAlertsBefore(db: Db, date: string): Promise<void> {
  await db.routeAlert.deleteMany({ where: { date: { lt: date } } });
}

export async function deleteAlertsOf(db: Db, userId: string): Promise<void> {
  await db.routeAlert.deleteMany({ where: { userId } });
}
