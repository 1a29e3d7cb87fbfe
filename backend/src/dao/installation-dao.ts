// The one row that says what this database is.
import type { Installation } from '../generated/client';
import type { Db } from './database';

/** Stamps a new database, and returns the stamp that it has. */
export async function stampInstallation(
  db: Db,
  stamp: Pick<Installation, 'mode' | 'sandboxSecret'>,
): Promise<Installation> {
  await db.installation.createMany({ data: [stamp], skipDuplicates: true });
  return findInstallation(db);
}

export function findInstallation(db: Db): Promise<Installation> {
  return db.installation.findFirstOrThrow();
}

/** Returns the new offset. */
export async function addClockOffset(db: Db, spanMs: number): Promise<number> {
  const row = await db.installation.update({ where: { id: true }, data: { clockOffsetMs: { increment: spanMs } } });
  return Number(row.clockOffsetMs);
}
