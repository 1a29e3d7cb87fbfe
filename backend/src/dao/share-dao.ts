// Shared links, each with the last position of its owner's phone.
import type { LocationShare as ShareRow } from '../generated/client';
import type { Fix } from '../tracking/car-watch';
import type { Db } from './database';

export type { ShareRow };

export function findShare(db: Db, where: { id: string } | { token: string }): Promise<ShareRow | null> {
  return db.locationShare.findUnique({ where });
}

export function findOpenShare(db: Db, tripId: string, userId: string): Promise<ShareRow | null> {
  return db.locationShare.findFirst({ where: { tripId, userId, revoked: false } });
}

/** A user's open links to other people's trips that are planned to be on the road between two instants. */
export function findPassengerShares(db: Db, userId: string, from: Date, to: Date): Promise<ShareRow[]> {
  const trip = { driverId: { not: userId }, arriveAt: { gte: from }, departAt: { lte: to } };
  return db.locationShare.findMany({ where: { userId, revoked: false, trip } });
}

export function insertShare(db: Db, tripId: string, userId: string, token: string): Promise<ShareRow> {
  return db.locationShare.create({ data: { tripId, userId, token } });
}

/** Adds to the contacts who hold the link. */
export function markShareSent(db: Db, { id, sentTo }: ShareRow, contactIds: string[]): Promise<ShareRow> {
  return db.locationShare.update({ where: { id }, data: { sentTo: [...new Set([...sentTo, ...contactIds])] } });
}

export async function markShareRevoked(db: Db, id: string): Promise<void> {
  await db.locationShare.updateMany({
    where: { id },
    data: { revoked: true, ownLat: null, ownLng: null, ownAt: null },
  });
}

/** A position that is older than the one kept changes nothing. */
export async function updateOwnFix(db: Db, id: string, { lat, lng, atMs }: Fix): Promise<void> {
  const ownAt = new Date(atMs);
  await db.locationShare.updateMany({
    where: { id, revoked: false, OR: [{ ownAt: null }, { ownAt: { lt: ownAt } }] },
    data: { ownLat: lat, ownLng: lng, ownAt },
  });
}

export function readOwnFix({ ownLat, ownLng, ownAt }: ShareRow): Fix | null {
  return ownAt && { lat: ownLat!, lng: ownLng!, atMs: ownAt.getTime() };
}

export async function deleteSharesBefore(db: Db, instant: Date): Promise<void> {
  const trip = { OR: [{ completedAt: { lt: instant } }, { cancelledAt: { lt: instant } }] };
  await db.locationShare.deleteMany({ where: { trip } });
}

export async function deleteSharesOf(db: Db, userId: string): Promise<void> {
  await db.locationShare.deleteMany({ where: { userId } });
}
