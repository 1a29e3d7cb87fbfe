// Turns a hold into a paid request: price it, record the intent, call the processor, record the booking.
import { randomUUID } from 'node:crypto';
import type { Booking } from '@carpool/domain/contracts/booking-contract';
import type { Order } from '@carpool/domain/contracts/checkout-contract';
import { alreadyBooked, tripChanged } from '@carpool/domain/refusals/booking-refusals';
import { paymentDeclined, priceChanged, processorUnavailable } from '@carpool/domain/refusals/payment-refusals';
import type { Refusal } from '@carpool/domain/refusals/refusal';
import { MAX_OPEN_REQUESTS, findAnswerDeadline } from '@carpool/domain/rules/booking-rules';
import { WELCOME_BONUS } from '@carpool/domain/rules/promo-rules';
import type { Language } from '@carpool/domain/utils/text';
import type { AppContext } from '../config/context';
import { findBookingKey } from '../dao/booking-dao';
import { beginCheckout, finishCheckout, readHold, type CheckoutFault, type NewBooking } from '../dao/checkout-dao';
import type { StepRow } from '../dao/payment-step-dao';
import type { Leg } from '../matching/trip-leg';
import { announce } from './announce-service';
import { toBooking } from './booking-views';
import { CHECKOUT_REFUSALS, capOf } from './hold-service';
import { resolveLeg } from './leg-service';
import { abandonCheckout, authorise, runSteps } from './payment-step-service';
import { priceChoice, toPromoChoice, type PricedSeats } from './quote-service';
import { findLeaseEnd } from './trip-change-service';

/** A promo can be taken between pricing and reserving it. Pricing again then gives the exact reason, or a new total. */
const PRICING_TRIES = 3;

interface Checkout {
  leg: Leg;
  seatNumbers: number[];
  price: PricedSeats;
  step: StepRow;
}

async function explain(app: AppContext, passengerId: string, holdId: string, fault: CheckoutFault): Promise<Refusal> {
  const isBooked = fault === 'hold_gone' && (await findBookingKey(app.db, holdId))?.passengerId === passengerId;
  return isBooked ? alreadyBooked() : CHECKOUT_REFUSALS[fault]();
}

async function begin(app: AppContext, userId: string, order: Order, triesLeft = PRICING_TRIES): Promise<Checkout> {
  const { holdId, paymentToken: target, expectedTotalCents } = order;
  const choice = toPromoChoice(order.promoCode);
  const now = app.clock.now();
  const hold = await readHold(app.pool, userId, { holdId, promoCode: choice }, now);
  if (!hold || hold.isPaying) throw await explain(app, userId, holdId, hold ? 'paying' : 'hold_gone');

  const { tripId, seatNumbers } = hold;
  const leg = await resolveLeg(app, hold);
  if (leg.departAt.getTime() !== hold.departAt.getTime()) throw tripChanged();
  const price = priceChoice(leg, seatNumbers.length, hold.wallet, choice, now);
  const { totalCents: amountCents, promoCode: code } = price;
  if (amountCents !== expectedTotalCents) throw priceChanged(price);

  const dueAt = findLeaseEnd(app);
  const step: StepRow = {
    id: randomUUID(),
    kind: 'authorise',
    subjectId: holdId,
    tripId,
    userId,
    target,
    amountCents,
    dueAt,
  };
  const promo = { code, hasRow: code !== WELCOME_BONUS.code };
  const outcome = await beginCheckout(app.pool, step, promo, capOf(app, MAX_OPEN_REQUESTS));
  if (outcome === 'ok') return { leg, seatNumbers, price, step };
  if (outcome === 'promo_taken' && triesLeft > 1) return begin(app, userId, order, triesLeft - 1);
  throw await explain(app, userId, holdId, outcome);
}

function draftBooking(
  { leg, seatNumbers, price, step }: Checkout,
  order: Order,
  intentId: string,
  now: Date,
): NewBooking {
  const { pickup, dropoff } = leg;
  return {
    ...price,
    id: order.holdId,
    tripId: leg.tripId,
    passengerId: step.userId,
    driverId: leg.driverId,
    status: 'requested',
    seatNumbers,
    pickupPlaceId: pickup.place.placeId,
    dropoffPlaceId: dropoff.place.placeId,
    pickupDetourMin: pickup.detourMin,
    dropoffDetourMin: dropoff.detourMin,
    departAt: leg.departAt,
    pickupAt: pickup.at,
    dropoffAt: dropoff.at,
    promisedPickupAt: pickup.at,
    paymentIntentId: intentId,
    paymentLabel: order.paymentLabel || null,
    refundedCents: 0,
    earningCents: 0,
    rideInDoubt: false,
    answerBy: findAnswerDeadline(now, pickup.at),
    createdAt: now,
  };
}

export async function createBooking(
  app: AppContext,
  userId: string,
  order: Order,
  language: Language,
): Promise<Booking> {
  const checkout = await begin(app, userId, order);
  const { step, leg } = checkout;
  const answer = await authorise(app, step).catch(async (err: unknown) => {
    app.log.error({ err, step: step.id }, 'authorisation left for the sweep');
    await abandonCheckout(app, step);
    throw processorUnavailable();
  });
  if (!answer.ok) {
    await abandonCheckout(app, step, answer);
    throw paymentDeclined(answer.reason);
  }
  const booking = draftBooking(checkout, order, answer.intentId, app.clock.now());
  const finished = await finishCheckout(app.pool, step.id, leg.tripVersion, booking);
  if (finished.outcome !== 'ok') {
    await runSteps(app, await abandonCheckout(app, step, answer));
    throw await explain(app, userId, order.holdId, finished.outcome);
  }
  announce(app, [finished.posted]);
  return toBooking({ ...booking, threadId: finished.posted.threadId }, language);
}
