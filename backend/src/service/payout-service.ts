// Earnings fall due, and go out to the driver's payout account.
import { randomUUID } from 'node:crypto';
import type { User } from '@carpool/domain/contracts/user-contract';
import { postEarningMove, postPayout } from '@carpool/domain/rules/ledger-rules';
import type { AppContext } from '../config/context';
import { lockPerson } from '../dao/booking-dao';
import { inTransaction, type Db } from '../dao/database';
import { findDriversWithDueEarnings, insertPayout, markEarningsDue } from '../dao/earnings-dao';
import { findMonthTotals, insertPostings } from '../dao/ledger-dao';
import { insertSteps, type StepRow } from '../dao/payment-step-dao';
import { findUser, updateUser } from '../dao/user-dao';
import { runEachDue } from '../utils/due-work';
import { postForPayout, sumTotals, toBookingPostings } from './ledger-service';
import { runSteps } from './payment-step-service';
import { findLeaseEnd } from './trip-change-service';
import { getUser } from './user-service';

/** The step has the payout's id, so the processor's record of it does too. */
async function openPayout(app: AppContext, db: Db, driverId: string): Promise<StepRow[]> {
  const target = (await findUser(db, driverId))?.payoutAccountId;
  const amountCents = sumTotals(await findMonthTotals(db, driverId)).due;
  if (!target || !amountCents) return [];
  const id = randomUUID();
  const now = app.clock.now();
  await insertPayout(db, { id, driverId, amountCents, status: 'pending', createdAt: now });
  await postForPayout(db, id, driverId, postPayout('pending', amountCents), now);
  const dueAt = findLeaseEnd(app);
  const steps: StepRow[] = [
    { id, kind: 'payout', subjectId: id, tripId: null, userId: driverId, target, amountCents, dueAt },
  ];
  await insertSteps(db, steps);
  return steps;
}

/** Pays out all that is due, if `prepare` says that there is a new reason to try. */
async function payOutAfter(app: AppContext, driverId: string, prepare: (db: Db) => Promise<boolean>): Promise<void> {
  const steps = await inTransaction(app, async ({ db }) => {
    await lockPerson(db, driverId);
    return (await prepare(db)) ? openPayout(app, db, driverId) : [];
  });
  await runSteps(app, steps);
}

export async function setPayoutAccount(app: AppContext, driverId: string, payoutAccountId: string): Promise<User> {
  await payOutAfter(app, driverId, async (db) => Boolean(await updateUser(db, driverId, { payoutAccountId })));
  return getUser(app, driverId);
}

export async function payDueEarnings(app: AppContext): Promise<number> {
  const now = app.clock.now();
  return runEachDue(app, await findDriversWithDueEarnings(app.db, now), (driverId) =>
    payOutAfter(app, driverId, async (db) => {
      const postings = (await markEarningsDue(db, driverId, now)).flatMap((booking) =>
        toBookingPostings(booking, postEarningMove('upcoming', 'due', booking.earningCents), now),
      );
      await insertPostings(db, postings);
      return postings.length > 0;
    }),
  );
}
