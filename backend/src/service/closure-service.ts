// Suspending and deleting accounts. Each is marked first, which stops new bookings, and then settled.
import { addMs, MINUTE_MS } from '@carpool/domain/utils/duration';
import type { AppContext } from '../config/context';
import { removeCardsOf } from '../dao/card-dao';
import { claimUnsettledUsers, eraseAccountRecords } from '../dao/closure-dao';
import { inTransaction, type Db, type Tx } from '../dao/database';
import { eraseMessagesOf } from '../dao/message-dao';
import { deleteAlertsOf } from '../dao/route-alert-dao';
import { endSeriesOf } from '../dao/series-dao';
import { hasCarriedBetween } from '../dao/traveller-dao';
import { findUser, updateUser, type UserRow } from '../dao/user-dao';
import { runEachDue } from '../utils/due-work';
import { cancelAllOfUser } from './cancellation-service';
import { eraseSafetyRecords } from './safety-retention-service';
import { endSessions } from './session-service';
import { AFTER_TRIP_MS } from './traveller-service';

function findNextTry(app: AppContext): Date {
  return addMs(app.clock.now(), MINUTE_MS);
}

/** Signs the user out everywhere. Call `settleAccount` after the commit; if that never happens, the sweep does. */
export async function closeAccount(
  app: AppContext,
  tx: Tx,
  userId: string,
  mark: 'suspendedAt' | 'deletedAt',
): Promise<void> {
  await updateUser(tx.db, userId, { [mark]: app.clock.now(), settleAt: findNextTry(app) });
  await endSeriesOf(tx.db, userId);
  await deleteAlertsOf(tx.db, userId);
  await endSessions(app, tx, userId);
}

/** The ledger, bookings and marks stay, and so does the payout account, so that money already earned goes out. */
async function erasePersonalData(db: Db, user: UserRow, at: Date): Promise<void> {
  await eraseAccountRecords(db, user, at);
  await removeCardsOf(db, user.id);
  await eraseMessagesOf(db, user.id);
  await eraseSafetyRecords(db, user.id);
}

/** Cancels a closed account's live bookings and trips, then erases it if it was deleted. Safe to repeat. */
export async function settleAccount(app: AppContext, userId: string): Promise<void> {
  const user = await findUser(app.db, userId);
  if (!user?.settleAt) return;
  await cancelAllOfUser(app, userId, user.deletedAt ? 'deletion' : 'suspension');
  const now = app.clock.now();
  // While a passenger can still send an SOS, it must name the driver and the car. The sweep comes back for the rest.
  if (user.deletedAt && (await hasCarriedBetween(app.db, userId, addMs(now, -AFTER_TRIP_MS), now))) return;
  await inTransaction(app, async ({ db }) => {
    if (user.deletedAt) await erasePersonalData(db, user, user.deletedAt);
    await updateUser(db, userId, { settleAt: null });
  });
}

export async function deleteAccount(app: AppContext, userId: string): Promise<void> {
  await inTransaction(app, (tx) => closeAccount(app, tx, userId, 'deletedAt'));
  await settleAccount(app, userId);
}

export async function settleOverdueAccounts(app: AppContext): Promise<number> {
  const userIds = await claimUnsettledUsers(app.db, app.clock.now(), findNextTry(app));
  return runEachDue(app, userIds, (userId) => settleAccount(app, userId));
}
