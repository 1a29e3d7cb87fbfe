// What a support agent can do with a booking's money. A refund is the platform's cost unless the earning is withheld too.
import type { Role } from '@carpool/domain/contracts/user-contract';
import { earningSettled, nothingToRefund, refundTooLarge } from '@carpool/domain/refusals/payment-refusals';
import { findRefundableCents } from '@carpool/domain/rules/cancellation-rules';
import { postEarningMove, postGoodwill } from '@carpool/domain/rules/ledger-rules';
import type { AppContext } from '../config/context';
import { updateBooking, type BookingRow } from '../dao/booking-dao';
import type { Db } from '../dao/database';
import { endBooking, oweRefund, returnPromo } from './booking-move-service';
import { moveEarning, postForBooking } from './ledger-service';
import { isHoldable } from './no-show-service';
import { runSteps } from './payment-step-service';
import { reviseCredits } from './reward-service';
import { changeBooking, noteEvent, type TripChange } from './trip-change-service';

/** Writes the caller's own records, such as an audit entry, in the same transaction. */
type Alongside = (db: Db) => Promise<unknown>;

async function decide(
  app: AppContext,
  bookingId: string,
  alongside: Alongside | undefined,
  work: (change: TripChange, booking: BookingRow) => Promise<void>,
): Promise<void> {
  const steps = await changeBooking(app, bookingId, async (change, booking) => {
    await work(change, booking);
    await alongside?.(change.db);
  });
  await runSteps(app, steps);
}

/** Refunding all that is left makes the booking `refunded`; if its ride is still ahead, that frees its seats. */
export function refundByAgent(
  app: AppContext,
  bookingId: string,
  amountCents: number,
  alongside?: Alongside,
): Promise<void> {
  return decide(app, bookingId, alongside, async (change, booking) => {
    const { db, at } = change;
    const leftCents = findRefundableCents(booking);
    if (leftCents === 0) throw nothingToRefund();
    if (amountCents > leftCents) throw refundTooLarge(leftCents);
    if (amountCents === leftCents && booking.status === 'confirmed') {
      return endBooking(change, booking, { ending: 'refunded_by_support', actorId: null });
    }
    await postForBooking(db, booking, postGoodwill(amountCents), at);
    await oweRefund(change, booking, amountCents);
    if (amountCents === leftCents) {
      await updateBooking(db, booking, { status: 'refunded' });
      await returnPromo(change, booking);
      await reviseCredits(db, booking.passengerId, at);
    }
    noteEvent(change, booking, 'refunded', null, { amountCents });
  });
}

/** `hold` keeps an earning waiting, `release` sends a held one on its way, and `withhold` takes it for good. */
export function decideEarning(
  app: AppContext,
  bookingId: string,
  decision: 'hold' | 'release' | 'withhold',
  alongside?: Alongside,
): Promise<void> {
  return decide(app, bookingId, alongside, async ({ db, at }, booking) => {
    const state = booking.earningState!;
    const isMoot = decision === 'hold' ? state === 'held' : decision === 'release' && state !== 'held';
    if (!isHoldable(booking) || isMoot) throw earningSettled();
    if (decision === 'withhold') {
      await postForBooking(db, booking, postEarningMove(state, 'support', booking.earningCents), at);
      await updateBooking(db, booking, { earningCents: 0 });
    }
    const resting = booking.status === 'confirmed' ? 'booked' : 'upcoming';
    await moveEarning(db, booking, decision === 'hold' ? 'held' : resting, at);
  });
}

/** Finds that the side who was reported as absent did come, so the trip counts toward loyalty again. */
export function dismissNoShow(
  app: AppContext,
  bookingId: string,
  reported: Role,
  alongside?: Alongside,
): Promise<void> {
  return decide(app, bookingId, alongside, async ({ db, at }, booking) => {
    await updateBooking(db, booking, { [`${reported}NoShow`]: 'dismissed' });
    await reviseCredits(db, booking.passengerId, at);
  });
}
