// ID photos that wait for an agent.
import type { IdentityCheck } from '../generated/client';
import type { Db } from './database';

export async function insertIdentityCheck(db: Db, data: IdentityCheck): Promise<void> {
  await db.identityCheck.create({ data });
}

/** False when there was none. */
export async function deleteIdentityCheck(db: Db, userId: string): Promise<boolean> {
  return (await db.identityCheck.deleteMany({ where: { userId } })).count > 0;
}

export async function findChecksBefore(db: Db, cutOff: Date): Promise<string[]> {
  const rows = await db.identityCheck.findMany({
    where: { consentedAt: { lt: cutOff } },
    select: { userId: true },
    take: 100,
  });
  return rows.map((row) => row.userId);
}
