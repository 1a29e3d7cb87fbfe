// Compares the ledger with the processor's own records. It changes nothing.
import type { AppContext } from '../config/context';
import { findStrayTotals, sumBookings, sumPaidPayouts, type BookedMoney } from '../dao/ledger-dao';
import { findSteps } from '../dao/payment-step-dao';
import type { IntentRecord } from '../ports/payments-port';

interface Reconciliation {
  recordCount: number;
  /** Calls still owed to the processor. What they concern is left out of the comparison. */
  openStepCount: number;
  differences: string[];
}

function compareIntent(intent: IntentRecord, booking: BookedMoney | undefined): string[] {
  if (!booking) return intent.released ? [] : [`Intent ${intent.id} is not released, and has no booking.`];
  const pairs = {
    authorised: [booking.totalCents, intent.authorisedCents],
    captured: [booking.chargedCents, intent.capturedCents],
    refunded: [booking.refundedCents, intent.refundedCents],
    'refund promised': [booking.decidedRefundCents, intent.refundedCents],
    'owed to the passenger': [booking.owedCents, 0],
    released: [booking.status !== 'requested' && booking.chargedCents === 0, intent.released],
  };
  return Object.entries(pairs)
    .filter(([, [ours, theirs]]) => ours !== theirs)
    .map(([name, [ours, theirs]]) => `Booking ${booking.id}, ${name}: ${ours} here, ${theirs} at the processor.`);
}

async function compare({ db, payments }: AppContext): Promise<Reconciliation> {
  const steps = await findSteps(db);
  const open = new Set(steps.flatMap((step) => [step.id, step.target]));
  const bookings = new Map((await sumBookings(db)).map((booking) => [booking.intentId, booking]));
  const payouts = new Map((await sumPaidPayouts(db)).map(({ id, cents }) => [id, cents]));
  const differences = (await findStrayTotals(db)).map(
    ({ driverId, account, cents }) => `Driver ${driverId}, ${account}: the total is ${cents} off its entries.`,
  );
  let recordCount = 0;
  for await (const record of payments.listRecords()) {
    recordCount += 1;
    if (record.kind === 'intent') {
      if (!open.has(record.key) && !open.has(record.id))
        differences.push(...compareIntent(record, bookings.get(record.id)));
      bookings.delete(record.id);
    } else {
      const cents = payouts.get(record.key) ?? 0;
      if (!open.has(record.key) && cents !== record.amountCents) {
        differences.push(`Payout ${record.key}: ${cents} here, ${record.amountCents} at the processor.`);
      }
      payouts.delete(record.key);
    }
  }
  for (const { id } of bookings.values()) differences.push(`Booking ${id} has no intent at the processor.`);
  for (const id of payouts.keys()) differences.push(`Payout ${id} has no record at the processor.`);
  return { recordCount, openStepCount: steps.length, differences };
}

/** The two sides can't be read at one instant, so a difference counts only if a second look finds it unchanged. */
export async function reconcile(app: AppContext): Promise<Reconciliation> {
  const first = await compare(app);
  if (first.differences.length === 0) return first;
  const second = await compare(app);
  const seen = new Set(first.differences);
  return { ...second, differences: second.differences.filter((difference) => seen.has(difference)) };
}
