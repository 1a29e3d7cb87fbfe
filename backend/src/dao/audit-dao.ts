// The audit log. Entries can only be added.
import type { AuditAction, ListPaging } from '@carpool/domain/contracts/console-record-contract';
import type { Prisma } from '../generated/client';
import { travelledBy } from './console-record-dao';
import type { Db } from './database';
import { toPage, type Page } from './paging';
import { PERSON_COLUMNS } from './user-dao';

const PEOPLE = { agent: { select: PERSON_COLUMNS }, user: { select: PERSON_COLUMNS } } as const;
type AuditRow = Prisma.AuditEntryGetPayload<{ include: typeof PEOPLE }>;
export type AuditDraft = Prisma.AuditEntryCreateManyInput & { action: AuditAction };

export async function insertAuditEntry(db: Db, data: AuditDraft): Promise<void> {
  await db.auditEntry.createMany({ data });
}

export async function hasViewedPhotos(db: Db, agentId: string, userId: string, since: Date): Promise<boolean> {
  const action: AuditAction = 'photos_viewed';
  return (await db.auditEntry.count({ where: { userId, agentId, action, at: { gte: since } }, take: 1 })) > 0;
}

/** Leaves out what concerns the reader: it could tell them who reported them, or of an SOS from their car. */
export async function findAuditEntries(
  db: Db,
  readerId: string,
  { userId, limit, cursor }: ListPaging & { userId?: string },
): Promise<Page<AuditRow>> {
  const rows = await db.auditEntry.findMany({
    where: { userId, id: { lt: cursor }, user: { isNot: { id: readerId } }, trip: { isNot: travelledBy(readerId) } },
    include: PEOPLE,
    orderBy: { id: 'desc' },
    take: limit + 1,
  });
  return toPage(rows, limit, ({ id }) => String(id));
}
