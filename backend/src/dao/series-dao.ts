// Weekly series. One is running for as long as it has an `extendAt`.
import type { Prisma } from '../generated/client';
import type { Db } from './database';
import type { Terms } from './trip-dao';

const WITH_ROUTE = { route: { select: { plan: true } } } as const;

export type SeriesRow = Prisma.SeriesGetPayload<{ include: typeof WITH_ROUTE }>;
export type Recurrence = Pick<SeriesRow, 'weekdays' | 'time' | 'firstDate' | 'until'>;

export function insertSeries(db: Db, series: Terms & Recurrence, createdAt: Date): Promise<SeriesRow> {
  return db.series.create({ data: { ...series, createdAt }, include: WITH_ROUTE });
}

export function updateSeries(
  db: Db,
  id: string,
  data: Partial<Terms & Recurrence & Pick<SeriesRow, 'extendAt'>>,
): Promise<SeriesRow> {
  return db.series.update({ where: { id }, data, include: WITH_ROUTE });
}

export function findSeries(db: Db, id: string, driverId: string): Promise<SeriesRow | null> {
  return db.series.findUnique({ where: { id, driverId }, include: WITH_ROUTE });
}

export function findRunningSeries(db: Db, driverId: string): Promise<SeriesRow[]> {
  return db.series.findMany({
    where: { driverId, extendAt: { not: null } },
    include: WITH_ROUTE,
    orderBy: { createdAt: 'desc' },
  });
}

export function countRunningSeries(db: Db, driverId: string, vehicleId?: string): Promise<number> {
  return db.series.count({ where: { driverId, vehicleId, extendAt: { not: null } } });
}

export function findDueSeries(db: Db, now: Date, limit: number): Promise<{ id: string; driverId: string }[]> {
  return db.series.findMany({ where: { extendAt: { lte: now } }, select: { id: true, driverId: true }, take: limit });
}

/** The series' trips for `fromDate` and later days, cancelled ones too. */
export async function findSeriesTripIds(db: Db, seriesId: string, fromDate: string): Promise<string[]> {
  const trips = await db.trip.findMany({ where: { seriesId, seriesDate: { gte: fromDate } }, select: { id: true } });
  return trips.map(({ id }) => id);
}

export async function endSeriesOf(db: Db, driverId: string): Promise<void> {
  await db.series.updateMany({ where: { driverId, extendAt: { not: null } }, data: { extendAt: null } });
}
