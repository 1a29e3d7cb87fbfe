// An agent's decisions about an account: its identity check, its tries, and its suspension.
import type { PendingCheck } from '@carpool/domain/contracts/console-queue-contract';
import type { Listed, ListPaging, Reasoned } from '@carpool/domain/contracts/console-record-contract';
import { MAX_IDENTITY_TRIES } from '@carpool/domain/contracts/user-contract';
import { identityDecided } from '@carpool/domain/refusals/account-refusals';
import { notFound } from '@carpool/domain/refusals/common-refusals';
import { alreadyDone, needsNoTries, photosUnseen } from '@carpool/domain/refusals/console-refusals';
import type { AppContext } from '../config/context';
import { hasViewedPhotos, type AuditDraft } from '../dao/audit-dao';
import { findIdentityCheck, findPendingChecks } from '../dao/console-queue-dao';
import { clearSuspension } from '../dao/console-record-dao';
import { inTransaction, type Tx } from '../dao/database';
import { lockUser, updateUser, type UserRow } from '../dao/user-dao';
import { audit, requireImpartial } from './audit-service';
import { closeAccount, settleAccount } from './closure-service';
import { LETTERS } from './console-letters';
import { toAccount, toListed } from './console-views';
import { queueLetterToUser } from './delivery-service';
import { decideIdentity } from './identity-service';
import { announceUserChange } from './session-service';

type Decision = Omit<AuditDraft, 'at'> & { action: keyof typeof LETTERS; userId: string };

/** Runs `work` with the user locked, then logs the decision and tells them of it. */
export async function decideAboutUser(
  app: AppContext,
  decision: Decision,
  work: (tx: Tx, user: UserRow) => Promise<unknown>,
): Promise<void> {
  const { agentId, userId, action } = decision;
  requireImpartial(agentId, userId);
  await inTransaction(app, async (tx) => {
    const user = await lockUser(tx.db, userId);
    if (!user) throw notFound();
    await work(tx, user);
    await audit(app, tx.db, decision);
    await queueLetterToUser(tx.db, userId, LETTERS[action]);
  });
  if (action === 'user_suspended') await settleAccount(app, userId);
}

export async function listChecks(app: AppContext, agentId: string, paging: ListPaging): Promise<Listed<PendingCheck>> {
  return toListed(await findPendingChecks(app.db, agentId, paging), ({ user, consentedAt }) => ({
    id: user.id,
    user: toAccount(user),
    submittedAt: consentedAt.toISOString(),
  }));
}

export function viewPhotos(
  app: AppContext,
  agentId: string,
  userId: string,
): Promise<{ document: string; selfie: string }> {
  requireImpartial(agentId, userId);
  const toUrl = (sealed: Uint8Array): string => `data:image/jpeg;base64,${app.keys.unseal(sealed).toString('base64')}`;
  return inTransaction(app, async ({ db }) => {
    const check = await findIdentityCheck(db, userId);
    if (!check) throw identityDecided();
    await audit(app, db, { agentId, action: 'photos_viewed', userId });
    return { document: toUrl(check.sealedDocument), selfie: toUrl(check.sealedSelfie) };
  });
}

/** A page left open can't approve photos that the user sent after it was loaded. */
export function decideCheck(app: AppContext, agentId: string, userId: string, approved: boolean): Promise<void> {
  const action = approved ? 'identity_approved' : 'identity_rejected';
  return decideAboutUser(app, { agentId, action, userId }, async (tx) => {
    const check = await findIdentityCheck(tx.db, userId);
    if (check && !(await hasViewedPhotos(tx.db, agentId, userId, check.consentedAt))) throw photosUnseen();
    await decideIdentity(app, tx, userId, approved);
  });
}

export function giveTries(app: AppContext, agentId: string, { id, reason }: Reasoned): Promise<void> {
  return decideAboutUser(app, { agentId, action: 'tries_given', userId: id, reason }, ({ db }, user) => {
    if (user.idStatus === 'verified' || user.idTriesLeft >= MAX_IDENTITY_TRIES) throw needsNoTries();
    return updateUser(db, id, { idTriesLeft: MAX_IDENTITY_TRIES });
  });
}

export function suspendUser(app: AppContext, agentId: string, { id, reason }: Reasoned): Promise<void> {
  return decideAboutUser(app, { agentId, action: 'user_suspended', userId: id, reason }, (tx, user) => {
    if (user.suspendedAt) throw alreadyDone();
    return closeAccount(app, tx, id, 'suspendedAt');
  });
}

export function reinstateUser(app: AppContext, agentId: string, { id, reason }: Reasoned): Promise<void> {
  return decideAboutUser(app, { agentId, action: 'user_reinstated', userId: id, reason }, (tx, user) => {
    if (!user.suspendedAt) throw alreadyDone();
    announceUserChange(app, tx, id);
    return clearSuspension(tx.db, id);
  });
}
