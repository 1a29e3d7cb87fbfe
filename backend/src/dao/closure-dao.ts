// Accounts that are being suspended or deleted.
import type { Db } from './database';
import type { UserRow } from './user-dao';

/** Takes accounts whose settling was left halfway, and books the next try. */
export async function claimUnsettledUsers(db: Db, now: Date, nextTryAt: Date): Promise<string[]> {
  const rows = await db.user.updateManyAndReturn({
    where: { settleAt: { lte: now } },
    data: { settleAt: nextTryAt },
    select: { id: true },
  });
  return rows.map((row) => row.id);
}

/** Empties the account's own rows, and what its owner typed into records that others keep. */
export async function eraseAccountRecords(db: Db, { id, contact, photoId }: UserRow, at: Date): Promise<void> {
  await db.user.update({
    where: { id },
    data: { contact: null, name: '', photoId: null, prefs: [], isAgent: false, idStatus: 'none' },
  });
  // Support may need to know in which car a passenger had an alert.
  await db.vehicle.updateMany({
    where: { ownerId: id, trips: { none: { safetyAlerts: { some: { userId: { not: id } } } } } },
    data: { make: '', model: '', colour: '', plate: '', removedAt: at },
  });
  await db.identityCheck.deleteMany({ where: { userId: id } });
  await db.block.deleteMany({ where: { blockerId: id } });
  await db.booking.updateMany({ where: { passengerId: id }, data: { paymentLabel: null } });
  // One side at a time, so that each has an index. A failed capture's reason is the processor's code.
  for (const side of [{ passengerId: id }, { trip: { driverId: id } }]) {
    await db.booking.updateMany({
      where: { ...side, ending: { not: 'capture_failed' } },
      data: { endingReason: null },
    });
  }
  if (photoId) await db.photo.deleteMany({ where: { id: photoId } });
  if (contact) await db.delivery.deleteMany({ where: { recipient: contact } });
}
