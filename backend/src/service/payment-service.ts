// A passenger's saved cards, receipts and payment history.
import type { InputOf, ReplyOf } from '@carpool/domain/contracts/contract';
import * as contracts from '@carpool/domain/contracts/payment-contract';
import { notFound } from '@carpool/domain/refusals/common-refusals';
import { tooManyCards } from '@carpool/domain/refusals/payment-refusals';
import type { Language } from '@carpool/domain/utils/text';
import type { AppContext } from '../config/context';
import { findBooking, lockPerson } from '../dao/booking-dao';
import { deleteCard, findCards, upsertCard } from '../dao/card-dao';
import { inTransaction } from '../dao/database';
import { findBookingPayments, findPaymentPage, type PaymentRow } from '../dao/ledger-dao';
import { findIntents } from '../dao/processor-dao';
import { requirePlace, toPlace } from '../geo/place-catalogue';
import { toZonedIso } from '../utils/zoned-time';

export function listCards(app: AppContext, userId: string): Promise<contracts.Card[]> {
  return findCards(app.db, userId);
}

export function addCard(app: AppContext, userId: string, draft: contracts.CardDraft): Promise<contracts.Card> {
  return inTransaction(app, async ({ db }) => {
    await lockPerson(db, userId);
    const card = await upsertCard(db, userId, draft, app.clock.now());
    if ((await findCards(db, userId)).length > contracts.MAX_CARDS) throw tooManyCards();
    return card;
  });
}

export async function removeCard(app: AppContext, userId: string, id: string): Promise<void> {
  if (!(await deleteCard(app.db, userId, id))) throw notFound();
}

function toPayment({ id, kind, cents, postedAt, booking }: PaymentRow, language: Language): contracts.Payment {
  const pickup = requirePlace(booking.pickupPlaceId);
  return {
    id: String(id),
    kind,
    amountCents: cents,
    at: toZonedIso(postedAt, pickup.timeZone),
    bookingId: booking.id,
    pickup: toPlace(pickup, language),
    dropoff: toPlace(requirePlace(booking.dropoffPlaceId), language),
  };
}

export async function listPayments(
  app: AppContext,
  userId: string,
  page: InputOf<typeof contracts.listPaymentsContract>,
  language: Language,
): Promise<ReplyOf<typeof contracts.listPaymentsContract>> {
  const { rows, nextCursor } = await findPaymentPage(app.db, userId, page);
  return { payments: rows.map((row) => toPayment(row, language)), nextCursor };
}

export async function getReceipt(
  app: AppContext,
  userId: string,
  bookingId: string,
  language: Language,
): Promise<contracts.Receipt> {
  const payments = (await findBookingPayments(app.db, bookingId)).map((row) => toPayment(row, language));
  const booking = await findBooking(app.db, bookingId);
  if (booking?.passengerId !== userId) throw notFound();
  const sum = (kind: contracts.Payment['kind']): number =>
    payments.reduce((cents, payment) => cents + (payment.kind === kind ? payment.amountCents : 0), 0);
  const uncharged = booking.ending ? 'released' : 'authorised';
  return {
    bookingId,
    state: payments.length > 0 ? 'charged' : uncharged,
    paymentLabel: booking.paymentLabel,
    payments,
    refundPendingCents: booking.refundedCents - sum('refund'),
    netCents: Math.max(0, sum('charge') - booking.refundedCents),
    taxNumbers: app.settings.TAX_NUMBERS ?? null,
  };
}

export async function listSandboxPayments(
  app: AppContext,
  userId: string,
): Promise<ReplyOf<typeof contracts.listSandboxPaymentsContract>> {
  return { intents: await findIntents(app.db, userId) };
}
