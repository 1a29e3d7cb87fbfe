// Samples for bookings and money.
import { randomBytes } from 'node:crypto';
import * as booking from '@carpool/domain/contracts/booking-contract';
import * as checkout from '@carpool/domain/contracts/checkout-contract';
import * as earnings from '@carpool/domain/contracts/earnings-contract';
import * as payment from '@carpool/domain/contracts/payment-contract';
import * as promo from '@carpool/domain/contracts/promo-contract';
import { advanceTo, chooseSeats, prepareOrder } from '../booking-fixtures';
import { privateSample, sample, type Sample } from './sample';

const CARD = { token: 'tok_ok', brand: 'visa', last4: '4242', expiryMonth: 12, expiryYear: 2099 } as const;
const PAST = { when: 'past' } as const;
const AUTO_COMPLETED_MIN = 6 * 60 + 1;

export const bookingSamples: Sample[] = [
  sample(checkout.getCostSettingsContract, (s) => [s.sandbox, {}]),
  sample(checkout.getQuoteContract, async (s) => [s.passenger, chooseSeats(await s.trip())]),
  sample(checkout.holdSeatsContract, async (s) => [s.passenger, chooseSeats(await s.trip())]),
  privateSample(checkout.releaseHoldContract, async (s) => [
    s.passenger,
    { id: (await prepareOrder(s.passenger, await s.trip())).holdId },
  ]),
  privateSample(checkout.createBookingContract, async (s) => [
    s.passenger,
    await prepareOrder(s.passenger, await s.trip()),
  ]),
  privateSample(booking.getBookingContract, async (s) => [s.passenger, { id: (await s.request()).id }]),
  privateSample(booking.acceptBookingContract, async (s) => [s.driver, { id: (await s.request()).id }]),
  privateSample(booking.declineBookingContract, async (s) => [s.driver, { id: (await s.request()).id }]),
  privateSample(booking.cancelBookingContract, async (s) => [s.passenger, { id: (await s.booking()).id }]),
  privateSample(booking.reportNoShowContract, async (s) => [s.driver, { id: (await s.completedBooking()).id }]),
  privateSample(booking.confirmRideContract, async (s) => {
    const { id } = await s.booking();
    await advanceTo(s.sandbox, (await s.trip()).arriveAt, AUTO_COMPLETED_MIN);
    return [s.passenger, { id, tookPlace: true }];
  }),
  sample(booking.listMyBookingsContract, (s) => [s.passenger, PAST]),
  sample(booking.listMyTripsContract, (s) => [s.driver, PAST]),
  privateSample(booking.listTripBookingsContract, async (s) => [s.driver, { id: (await s.request()).tripId }]),
  privateSample(booking.startTripContract, async (s) => [s.driver, { id: (await s.booking()).tripId }]),
  privateSample(booking.completeTripContract, async (s) => [s.driver, { id: (await s.ride()).id }]),
  privateSample(booking.cancelTripContract, async (s) => [s.driver, { id: (await s.booking()).tripId }]),
  sample(promo.listOffersContract, (s) => [s.passenger, {}]),
  sample(promo.getRewardsContract, (s) => [s.passenger, {}]),
  sample(promo.createSandboxPromoContract, (s) => [
    s.sandbox,
    { code: randomBytes(6).toString('hex'), percentOff: 10, listed: false },
  ]),
  sample(payment.listCardsContract, (s) => [s.passenger, {}]),
  sample(payment.addCardContract, (s) => [s.passenger, CARD]),
  privateSample(payment.removeCardContract, async (s) => [
    s.passenger,
    { id: (await s.passenger.call(payment.addCardContract, CARD)).id },
  ]),
  sample(payment.listPaymentsContract, (s) => [s.passenger, {}]),
  privateSample(payment.getReceiptContract, async (s) => [s.passenger, { id: (await s.booking()).id }]),
  sample(payment.listSandboxPaymentsContract, (s) => [s.sandbox, { userId: s.passenger.id }]),
  sample(earnings.getEarningsContract, (s) => [s.driver, {}]),
  sample(earnings.listPayoutsContract, (s) => [s.driver, {}]),
  sample(earnings.listTripEarningsContract, (s) => [s.driver, {}]),
  sample(earnings.setPayoutAccountContract, (s) => [s.driver, { accountToken: 'acct_ok' }]),
];
