// Blocking a person, and reporting a person or a message.
import { MAX_BLOCKS, type Complaint } from '@carpool/domain/contracts/moderation-contract';
import type { Person } from '@carpool/domain/contracts/user-contract';
import { notYourself, tooManyBlocks } from '@carpool/domain/refusals/chat-refusals';
import { notFound } from '@carpool/domain/refusals/common-refusals';
import type { AppContext } from '../config/context';
import type { Reader } from '../dao/message-dao';
import {
  countOtherBlocks,
  deleteBlock,
  findBlockedPeople,
  findUnsettledBlocks,
  insertBlock,
  insertReport,
} from '../dao/moderation-dao';
import { findUser } from '../dao/user-dao';
import { runEachDue } from '../utils/due-work';
import { cancelBookingsBetween } from './cancellation-service';
import { listMessages } from './thread-service';
import { toPerson } from './user-views';

async function requireSomeoneElse(app: AppContext, userId: string, otherId: string): Promise<void> {
  if (userId === otherId) throw notYourself();
  if (!(await findUser(app.db, otherId))) throw notFound();
}

/** The block is stored first, so that no new booking slips in behind the cancellations. Repeating it is safe. */
export async function blockUser(app: AppContext, blockerId: string, blockedId: string): Promise<void> {
  await requireSomeoneElse(app, blockerId, blockedId);
  if ((await countOtherBlocks(app.db, { blockerId, blockedId })) >= MAX_BLOCKS) throw tooManyBlocks();
  await insertBlock(app.db, { blockerId, blockedId }, app.clock.now());
  await cancelBookingsBetween(app, blockerId, blockedId);
  app.realtime.toUsers([blockerId, blockedId], 'threads:changed', {});
}

/** Finishes the cancellations of a block that a crash cut short. */
export async function settleBlocks(app: AppContext): Promise<number> {
  const blocks = await findUnsettledBlocks(app.db);
  return runEachDue(app, blocks, ({ blockerId, blockedId }) => cancelBookingsBetween(app, blockerId, blockedId));
}

export async function unblockUser(app: AppContext, blockerId: string, blockedId: string): Promise<void> {
  if (await deleteBlock(app.db, { blockerId, blockedId }))
    app.realtime.toUsers([blockerId, blockedId], 'threads:changed', {});
}

export async function listBlockedPeople(app: AppContext, userId: string): Promise<Person[]> {
  return (await findBlockedPeople(app.db, userId)).map(toPerson);
}

/** With an `excerpt`, the report is about that message. */
export async function reportUser(
  app: AppContext,
  reporterId: string,
  subjectId: string,
  { reason, note, excerpt }: Complaint & { excerpt?: string },
): Promise<{ id: string }> {
  await requireSomeoneElse(app, reporterId, subjectId);
  const kind = excerpt === undefined ? 'user' : 'message';
  return insertReport(app.db, { kind, reporterId, subjectId, reason, note, excerpt, createdAt: app.clock.now() });
}

export async function reportMessage(
  app: AppContext,
  reporter: Reader,
  { id, seq, ...complaint }: Complaint & { id: string; seq: number },
): Promise<{ id: string }> {
  const [message] = await listMessages(app, reporter, { id, after: seq - 1, limit: 1 }, 'en');
  if (message?.kind !== 'text' || !message.senderId) throw notFound();
  return reportUser(app, reporter.id, message.senderId, { ...complaint, excerpt: message.body });
}
