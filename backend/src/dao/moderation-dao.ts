// Blocks and reports.
import { LIVE_STATUSES } from '@carpool/domain/rules/booking-rules';
import type { Prisma } from '../generated/client';
import type { Db } from './database';
import { PERSON_COLUMNS, type PersonRow } from './user-dao';

interface BlockKey {
  blockerId: string;
  blockedId: string;
}

export function countOtherBlocks(db: Db, { blockerId, blockedId }: BlockKey): Promise<number> {
  return db.block.count({ where: { blockerId, blockedId: { not: blockedId } } });
}

export async function insertBlock(db: Db, key: BlockKey, createdAt: Date): Promise<void> {
  await db.block.createMany({ data: [{ ...key, createdAt }], skipDuplicates: true });
}

/** Blocks between two people who still have a live booking together, oldest first. */
export function findUnsettledBlocks(db: Db): Promise<BlockKey[]> {
  return db.$queryRaw`
    SELECT blocker_id AS "blockerId", blocked_id AS "blockedId" FROM blocks WHERE EXISTS (
      SELECT FROM bookings WHERE status = ANY (${LIVE_STATUSES})
        AND (passenger_id, driver_id) IN ((blocker_id, blocked_id), (blocked_id, blocker_id))
    ) ORDER BY created_at`;
}

export async function deleteBlock(db: Db, where: BlockKey): Promise<boolean> {
  return (await db.block.deleteMany({ where })).count > 0;
}

export async function findBlockedPeople(db: Db, blockerId: string): Promise<PersonRow[]> {
  const blocks = await db.block.findMany({
    where: { blockerId, blocked: { deletedAt: null } },
    orderBy: { createdAt: 'desc' },
    select: { blocked: { select: PERSON_COLUMNS } },
  });
  return blocks.map(({ blocked }) => blocked);
}

export function insertReport(db: Db, data: Prisma.ReportUncheckedCreateInput): Promise<{ id: string }> {
  return db.report.create({ data, select: { id: true } });
}
