// Support's queues. Each leaves out the cases to which the agent who reads it is a party.
import { MAX_COUNTED, type QueueCounts } from '@carpool/domain/contracts/console-queue-contract';
import type { ListPaging } from '@carpool/domain/contracts/console-record-contract';
import type { IdentityCheck, Prisma, Report, Thread } from '../generated/client';
import {
  BOOKING_RECORD,
  findBookingRecords,
  travelledBy,
  TRIP_RECORD,
  type BookingRecordRow,
} from './console-record-dao';
import type { Db } from './database';
import { readByOffset, type Page } from './paging';
import type { AlertRow } from './safety-alert-dao';
import { PERSON_COLUMNS, type UserRow } from './user-dao';

const CHAT = { include: { guest: true, claimer: { select: PERSON_COLUMNS } } } as const;
export type ChatRow = Prisma.ThreadGetPayload<typeof CHAT>;

export type { Thread as LockedChat };

const ALERT = { include: { user: true, trip: TRIP_RECORD } } as const;
type QueuedAlertRow = Prisma.SafetyAlertGetPayload<typeof ALERT>;

const REPORT = { include: { reporter: true, subject: true, booking: BOOKING_RECORD } } as const;
type OpenReportRow = Prisma.ReportGetPayload<typeof REPORT> & { booking: BookingRecordRow | null };

const chatsFor = (not: string): Prisma.ThreadWhereInput => ({ closed: false, guestId: { not } });
const checksFor = (not: string): Prisma.IdentityCheckWhereInput => ({ userId: { not } });

function alertsFor(agentId: string): Prisma.SafetyAlertWhereInput {
  return { handledAt: null, trip: { isNot: travelledBy(agentId) } };
}

function reportsFor(not: string): Prisma.ReportWhereInput {
  return { status: 'open', reporterId: { not }, subjectId: { not } };
}

function earningsFor(not: string): Prisma.BookingWhereInput {
  return { earningState: 'held', passengerId: { not }, driverId: { not } };
}

export async function countQueues(db: Db, agentId: string): Promise<QueueCounts> {
  const take = MAX_COUNTED;
  return {
    chats: await db.thread.count({ where: { ...chatsFor(agentId), waitingSince: { not: null } }, take }),
    alerts: await db.safetyAlert.count({ where: alertsFor(agentId), take }),
    sos: await db.safetyAlert.count({ where: { ...alertsFor(agentId), isSos: true }, take }),
    checks: await db.identityCheck.count({ where: checksFor(agentId), take }),
    reports: await db.report.count({ where: reportsFor(agentId), take }),
    earnings: await db.booking.count({ where: earningsFor(agentId), take }),
  };
}

export function findOpenChats(db: Db, agentId: string, paging: ListPaging): Promise<Page<ChatRow>> {
  return readByOffset(paging, (range) =>
    db.thread.findMany({
      where: chatsFor(agentId),
      orderBy: [{ waitingSince: { sort: 'asc', nulls: 'last' } }, { lastAt: 'desc' }, { id: 'asc' }],
      ...CHAT,
      ...range,
    }),
  );
}

export function findChat(db: Db, id: string): Promise<ChatRow | null> {
  return db.thread.findUnique({ where: { id, hostId: null }, ...CHAT });
}

/** Keeps the chat's next message waiting until the transaction ends. */
export async function lockChat(db: Db, id: string): Promise<Thread | null> {
  await db.$executeRaw`SELECT FROM threads WHERE id = ${id}::uuid FOR NO KEY UPDATE`;
  return db.thread.findUnique({ where: { id, hostId: null } });
}

export async function hasGuestWrittenSince(db: Db, { id, guestId }: Thread, seq: number): Promise<boolean> {
  return (await db.message.count({ where: { threadId: id, seq: { gt: seq }, senderId: guestId }, take: 1 })) > 0;
}

export async function updateChat(db: Db, id: string, data: Prisma.ThreadUncheckedUpdateManyInput): Promise<void> {
  await db.thread.updateMany({ where: { id }, data });
}

export function findOpenAlerts(db: Db, agentId: string, paging: ListPaging): Promise<Page<QueuedAlertRow>> {
  return readByOffset(paging, (range) =>
    db.safetyAlert.findMany({
      where: alertsFor(agentId),
      orderBy: [{ isSos: 'desc' }, { fineAt: { sort: 'desc', nulls: 'first' } }, { at: 'desc' }, { id: 'desc' }],
      ...ALERT,
      ...range,
    }),
  );
}

/** Null for an agent who is in the car, who must not learn that it exists. */
export function findAlertFor(db: Db, agentId: string, id: string): Promise<AlertRow | null> {
  return db.safetyAlert.findUnique({ where: { id, trip: { isNot: travelledBy(agentId) } } });
}

/** False when it was handled already. */
export async function markAlertHandled(db: Db, id: string, handledAt: Date): Promise<boolean> {
  return (await db.safetyAlert.updateMany({ where: { id, handledAt: null }, data: { handledAt } })).count > 0;
}

export function findPendingChecks(
  db: Db,
  agentId: string,
  paging: ListPaging,
): Promise<Page<{ user: UserRow; consentedAt: Date }>> {
  return readByOffset(paging, (range) =>
    db.identityCheck.findMany({
      where: checksFor(agentId),
      select: { user: true, consentedAt: true },
      orderBy: [{ consentedAt: 'asc' }, { userId: 'asc' }],
      ...range,
    }),
  );
}

export function findIdentityCheck(db: Db, userId: string): Promise<IdentityCheck | null> {
  return db.identityCheck.findUnique({ where: { userId } });
}

export function findOpenReports(db: Db, agentId: string, paging: ListPaging): Promise<Page<OpenReportRow>> {
  const query = { where: reportsFor(agentId), orderBy: [{ createdAt: 'asc' as const }, { id: 'asc' as const }] };
  return readByOffset(
    paging,
    (range) => db.report.findMany({ ...query, ...REPORT, ...range }) as Promise<OpenReportRow[]>,
  );
}

export function findReport(db: Db, id: string): Promise<Report | null> {
  return db.report.findUnique({ where: { id } });
}

/** False when it was closed already. */
export async function closeReport(db: Db, id: string, status: string): Promise<boolean> {
  return (await db.report.updateMany({ where: { id, status: 'open' }, data: { status } })).count > 0;
}

export function findHeldEarnings(db: Db, agentId: string, paging: ListPaging): Promise<Page<BookingRecordRow>> {
  return findBookingRecords(db, earningsFor(agentId), paging, { departAt: 'asc' });
}
