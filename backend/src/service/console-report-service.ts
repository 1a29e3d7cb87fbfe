// Support's queue of reports. A decision moves no money: a refund or a held earning is decided on the booking.
import type { decideReportContract, OpenReport } from '@carpool/domain/contracts/console-queue-contract';
import type { Listed, ListPaging } from '@carpool/domain/contracts/console-record-contract';
import type { InputOf } from '@carpool/domain/contracts/contract';
import { notFound } from '@carpool/domain/refusals/common-refusals';
import { alreadyDone } from '@carpool/domain/refusals/console-refusals';
import type { Language } from '@carpool/domain/utils/text';
import type { AppContext } from '../config/context';
import { closeReport, findOpenReports, findReport } from '../dao/console-queue-dao';
import { inTransaction, type Db } from '../dao/database';
import { audit, requireImpartial } from './audit-service';
import { closeAccount } from './closure-service';
import { decideAboutUser } from './console-account-service';
import { toAccount, toBookingRecord, toListed } from './console-views';
import { dismissNoShow } from './support-money-service';

export async function listReports(
  app: AppContext,
  agentId: string,
  paging: ListPaging,
  language: Language,
): Promise<Listed<OpenReport>> {
  return toListed(await findOpenReports(app.db, agentId, paging), (row) => ({
    id: row.id,
    kind: row.kind as OpenReport['kind'],
    reason: row.reason as OpenReport['reason'],
    note: row.note,
    excerpt: row.excerpt,
    reporter: toAccount(row.reporter),
    subject: toAccount(row.subject),
    booking: row.booking && toBookingRecord(row.booking, language),
    createdAt: row.createdAt.toISOString(),
  }));
}

export async function decideReport(
  app: AppContext,
  agentId: string,
  { id, outcome, reason }: InputOf<typeof decideReportContract>,
): Promise<void> {
  const report = await findReport(app.db, id);
  if (!report) throw notFound();
  const { kind, reporterId, subjectId, bookingId } = report;
  requireImpartial(agentId, reporterId, subjectId);
  const entry = { agentId, userId: subjectId, bookingId, reason };
  const close = async (db: Db): Promise<void> => {
    if (!(await closeReport(db, id, outcome))) throw alreadyDone();
  };
  const dismiss = async (db: Db): Promise<void> => {
    await close(db);
    await audit(app, db, { ...entry, action: 'report_dismissed' });
  };

  if (outcome !== 'dismissed') {
    return decideAboutUser(app, { ...entry, action: `user_${outcome}` }, async (tx, user) => {
      await close(tx.db);
      if (outcome === 'suspended' && !user.suspendedAt) await closeAccount(app, tx, subjectId, 'suspendedAt');
    });
  }
  if (bookingId) return dismissNoShow(app, bookingId, kind === 'passenger_no_show' ? 'passenger' : 'driver', dismiss);
  return inTransaction(app, ({ db }) => dismiss(db));
}
