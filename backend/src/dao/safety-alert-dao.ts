// Safety alerts, one row for each person concerned.
import type { LatLng } from '@carpool/domain/contracts/place-contract';
import type { AlertKind } from '@carpool/domain/contracts/safety-contract';
import type { SafetyAlert as AlertRow } from '../generated/client';
import type { Db } from './database';

const MAX_LISTED = 50;

export type { AlertRow };

export function insertAlert(
  db: Db,
  data: { tripId: string; userId: string; kind: AlertKind; at: Date; lat?: number; lng?: number },
): Promise<AlertRow> {
  return db.safetyAlert.create({ data });
}

export function moveAlert(db: Db, id: string, { lat, lng }: LatLng): Promise<AlertRow> {
  return db.safetyAlert.update({ where: { id }, data: { lat, lng } });
}

/** Newest first. */
export function findAlerts(db: Db, tripId: string, userId: string): Promise<AlertRow[]> {
  return db.safetyAlert.findMany({ where: { tripId, userId }, orderBy: { at: 'desc' }, take: MAX_LISTED });
}

/** Returns the alerts that had no answer yet. */
export function markAlertsFine(db: Db, tripId: string, userId: string, fineAt: Date): Promise<AlertRow[]> {
  return db.safetyAlert.updateManyAndReturn({ where: { tripId, userId, fineAt: null }, data: { fineAt } });
}

export async function eraseAlertPositions(db: Db, userId: string): Promise<void> {
  await db.safetyAlert.updateMany({ where: { userId }, data: { lat: null, lng: null } });
}
