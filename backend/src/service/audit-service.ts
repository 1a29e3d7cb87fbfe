// What every agent action shares: nobody acts on their own case, and the action is logged in its own transaction.
import type { AuditAction, AuditEntry, Listed, ListPaging } from '@carpool/domain/contracts/console-record-contract';
import { ownCase } from '@carpool/domain/refusals/console-refusals';
import type { AppContext } from '../config/context';
import { findAuditEntries, insertAuditEntry, type AuditDraft } from '../dao/audit-dao';
import type { Db } from '../dao/database';
import { toListed } from './console-views';
import { toPerson } from './user-views';

export function requireImpartial(agentId: string, ...partyIds: string[]): void {
  if (partyIds.includes(agentId)) throw ownCase();
}

/** `db` is the action's transaction. */
export function audit(app: AppContext, db: Db, entry: Omit<AuditDraft, 'at'>): Promise<void> {
  return insertAuditEntry(db, { ...entry, at: app.clock.now() });
}

export async function listAudit(
  app: AppContext,
  agentId: string,
  query: ListPaging & { userId?: string },
): Promise<Listed<AuditEntry>> {
  return toListed(await findAuditEntries(app.db, agentId, query), ({ agentId: _agent, userId: _user, ...row }) => ({
    ...row,
    at: row.at.toISOString(),
    action: row.action as AuditAction,
    agent: toPerson(row.agent),
    user: row.user && toPerson(row.user),
  }));
}
