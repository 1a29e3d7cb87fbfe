import * as booking from '@carpool/domain/contracts/booking-contract';
import { holdSeatsContract } from '@carpool/domain/contracts/checkout-contract';
import { getEarningsContract } from '@carpool/domain/contracts/earnings-contract';
import { blockUserContract } from '@carpool/domain/contracts/moderation-contract';
import { getReceiptContract, listPaymentsContract } from '@carpool/domain/contracts/payment-contract';
import { getMeContract } from '@carpool/domain/contracts/user-contract';
import type { UserClient } from '../../harness/api-client';
import { advanceTo, bookSeat, chooseSeats, confirmSeat, readIntents } from '../../harness/booking-fixtures';
import { findPointsAlong } from '../geo/meeting-points';
import { PLACES, requirePlace } from '../geo/place-catalogue';
import { planRoute } from '../geo/route-planner';
import { cancelAllOfUser } from '../service/cancellation-service';
import { refundByAgent } from '../service/support-money-service';
import { useMoneyServer } from './money-setup';

const { acceptBookingContract: accept, cancelBookingContract: cancel, getBookingContract: read } = booking;
const TWO_SEATS = { seatNumbers: [1, 2] };
const HOUR = 60;

const { server, setUp } = useMoneyServer();
const readStrikes = async (user: UserClient) => (await user.call(getMeContract, {})).strikes;

describe('a request', () => {
  it('is released when the driver declines, and can’t be answered again', async () => {
    const { driver, ana, trip } = await setUp();
    const { id } = await bookSeat(ana, trip);
    await driver.call(booking.declineBookingContract, { id, reason: 'No room for skis' });
    expect(await ana.call(read, { id })).toMatchObject({
      status: 'declined',
      endingReason: 'No room for skis',
      actions: [],
    });
    expect(await readIntents(ana)).toMatchObject([{ released: true, capturedCents: 0 }]);
    expect(await driver.attempt(accept, { id })).toMatchObject({ status: 409, error: { code: 'booking_declined' } });
    expect((await ana.call(getReceiptContract, { id })).state).toBe('released');
  });

  it('expires after 12 h, or at the pickup time', async () => {
    const { ana, ben, trip } = await setUp();
    const early = await bookSeat(ana, trip);
    await server().advance(12 * HOUR - 1);
    expect((await ana.call(read, early)).status).toBe('requested');
    await server().advance(1);
    expect(await ana.call(read, early)).toMatchObject({ status: 'declined', ending: 'expired' });

    await advanceTo(ben, trip.departAt, -30);
    const late = await bookSeat(ben, trip);
    await server().advance(30);
    expect((await ben.call(read, late)).status).toBe('declined');
    expect([...(await readIntents(ana)), ...(await readIntents(ben))]).toMatchObject([
      { released: true },
      { released: true },
    ]);
  });

  it('is declined when its capture fails, which frees the seat and tells both sides', async () => {
    const { driver, ana, ben, trip } = await setUp();
    const request = await bookSeat(ana, trip, { paymentToken: 'tok_capture_fails' });
    expect(await driver.attempt(accept, request)).toMatchObject({ status: 402, error: { code: 'payment_declined' } });
    expect(await ana.call(read, request)).toMatchObject({
      status: 'declined',
      endingReason: 'The bank withdrew its authorisation',
    });
    expect((await driver.call(read, request)).endingReason).toBeNull();
    expect(await readIntents(ana)).toMatchObject([{ released: true, capturedCents: 0 }]);
    for (const side of [ana, driver])
      expect((await side.readOutbox(side.user.contact)).at(-1)).toContain('did not go through');
    expect((await bookSeat(ben, trip)).status).toBe('requested');
  });
});

describe('a passenger who cancels', () => {
  it('48 h ahead gets everything back, once', async () => {
    const { driver, ana, trip } = await setUp();
    const { id } = await confirmSeat(ana, driver, trip, TWO_SEATS);
    await advanceTo(ana, trip.departAt, -48 * HOUR);
    expect((await ana.call(read, { id })).cancellation).toMatchObject({ kind: 'full', refundCents: 4400 });
    expect(await ana.call(cancel, { id })).toMatchObject({ status: 'cancelled', refundedCents: 4400 });
    expect(await ana.attempt(cancel, { id })).toMatchObject({ status: 409, error: { code: 'booking_cancelled' } });
    expect(await readIntents(ana)).toMatchObject([{ capturedCents: 4400, refundedCents: 4400 }]);
    expect(await driver.call(getEarningsContract, {})).toMatchObject({ balanceCents: 0, bookedCents: 0, trips: [] });
  });

  it('late gets half the subtotal, is never surprised by it, and has receipts for both', async () => {
    const { driver, ana, ben, trip } = await setUp();
    const { id } = await confirmSeat(ana, driver, trip, { ...TWO_SEATS, promoCode: 'WELCOME' });
    await advanceTo(ana, (await ana.call(read, { id })).cancellation!.freeUntil);
    expect(await ana.attempt(cancel, { id, expectedRefundCents: 3600 })).toMatchObject({
      status: 409,
      error: { code: 'refund_changed', details: { refundCents: 2000 } },
    });
    expect(await ana.call(cancel, { id, expectedRefundCents: 2000 })).toMatchObject({
      refundedCents: 2000,
      earningCents: 1200,
    });
    expect(await ana.call(getReceiptContract, { id })).toMatchObject({
      netCents: 1600,
      payments: [
        { kind: 'charge', amountCents: 3600 },
        { kind: 'refund', amountCents: 2000 },
      ],
    });
    expect((await ben.attempt(getReceiptContract, { id })).status).toBe(404);
    const newest = await ana.call(listPaymentsContract, { limit: 1 });
    const older = await ana.call(listPaymentsContract, { limit: 1, cursor: newest.nextCursor! });
    expect([newest.payments[0]?.kind, older.payments[0]?.kind, older.nextCursor]).toEqual(['refund', 'charge', null]);
  });

  it('late pays nothing if other pickups have moved theirs by more than 15 minutes', async () => {
    const route = { originId: 'toronto-on', stopIds: ['kingston-on'], destId: 'montreal-qc' };
    const { driver, ana, ben, trip } = await setUp({ ...route, seatsTotal: 7, maxDetourMin: 60 });
    const { id, totalCents } = await confirmSeat(ana, driver, trip, { pickupId: 'kingston-on' });
    await advanceTo(ana, trip.departAt, -HOUR);
    const plan = planRoute([route.originId, ...route.stopIds, route.destId].map((placeId) => requirePlace(placeId)));
    const { places, atM, detourMin } = findPointsAlong(plan, 60);
    const far = [...places].find((_place, index) => detourMin[index]! > 15 && atM[index]! < plan.waypoints[1]!.atM);
    expect((await ana.call(read, { id })).cancellation).toMatchObject({ kind: 'late', pickupMoved: false });
    await confirmSeat(ben, driver, trip, { pickupId: PLACES[far!]!.placeId, seatNumbers: [2] });
    expect((await ana.call(read, { id })).cancellation).toMatchObject({ kind: 'full', pickupMoved: true });
    expect((await ana.call(cancel, { id })).refundedCents).toBe(totalCents);
  });

  it('can’t once their pickup time has passed, and gains nothing by blocking the driver', async () => {
    const { driver, ana, trip } = await setUp();
    const { id } = await confirmSeat(ana, driver, trip);
    await advanceTo(ana, trip.departAt, 1);
    expect((await ana.attempt(cancel, { id })).error?.code).toBe('booking_pickup_passed');
    await ana.call(blockUserContract, { id: driver.id });
    expect(await ana.call(read, { id })).toMatchObject({ status: 'cancelled', refundedCents: 0, earningCents: 2000 });
  });
});

describe('a driver', () => {
  it('who cancels a trip refunds everyone and gets one strike', async () => {
    const { driver, ana, ben, trip } = await setUp();
    await confirmSeat(ana, driver, trip);
    await advanceTo(ana, trip.departAt, -HOUR);
    await confirmSeat(ana, driver, trip, { seatNumbers: [2] });
    await bookSeat(ben, trip, { seatNumbers: [3] });
    expect((await ana.attempt(booking.cancelTripContract, trip)).status).toBe(403);
    expect((await driver.call(booking.cancelTripContract, trip)).status).toBe('cancelled');
    expect((await driver.attempt(booking.cancelTripContract, trip)).status).toBe(409);
    expect(await readIntents(ana)).toMatchObject([{ refundedCents: 2200 }, { refundedCents: 2200 }]);
    expect(await readIntents(ben)).toMatchObject([{ released: true }]);
    expect(await readStrikes(driver)).toBe(1);
    expect((await ben.attempt(holdSeatsContract, chooseSeats(trip))).error?.code).toBe('trip_closed');
  });

  it('who drops a passenger on the road refunds them in full and gets a strike', async () => {
    const { driver, ana, trip } = await setUp();
    const { id } = await confirmSeat(ana, driver, trip);
    await advanceTo(ana, trip.departAt, HOUR);
    await driver.call(booking.startTripContract, trip);
    expect((await driver.call(read, { id })).cancellation).toMatchObject({ strike: true, refundCents: 2200 });
    expect(await driver.call(cancel, { id })).toMatchObject({ refundedCents: 2200, earningCents: 0 });
    expect(await readStrikes(driver)).toBe(1);
  });

  it('gets a strike for cancelling a trip that someone had only requested', async () => {
    const { driver, ana, trip } = await setUp();
    await bookSeat(ana, trip);
    await driver.call(booking.cancelTripContract, trip);
    expect(await readStrikes(driver)).toBe(1);
  });

  it('gets no strike for a trip that nobody is booked on', async () => {
    const { driver, ana, trip } = await setUp();
    await ana.call(cancel, await bookSeat(ana, trip));
    await driver.call(booking.cancelTripContract, trip);
    expect(await readStrikes(driver)).toBe(0);
  });
});

it('a block cancels as by the blocker, and bars new bookings', async () => {
  const { driver, ana, trip } = await setUp();
  const { id } = await confirmSeat(ana, driver, trip);
  await driver.call(blockUserContract, { id: ana.id });
  expect(await ana.call(read, { id })).toMatchObject({ ending: 'cancelled_by_driver', refundedCents: 2200 });
  expect(await readStrikes(driver)).toBe(1);
  expect((await ana.attempt(holdSeatsContract, chooseSeats(trip))).status).toBe(403);
});

it('a deletion is the passenger’s own cancellation, and a suspension refunds in full', async () => {
  const { driver, ana, ben, trip } = await setUp();
  await confirmSeat(ana, driver, trip);
  await confirmSeat(ben, driver, trip, { seatNumbers: [2] });
  await advanceTo(ana, trip.departAt, -HOUR);
  await cancelAllOfUser(server().app, ana.id, 'deletion');
  await cancelAllOfUser(server().app, ben.id, 'suspension');
  await cancelAllOfUser(server().app, driver.id, 'deletion');
  expect(await readIntents(ana)).toMatchObject([{ refundedCents: 1000 }]);
  expect(await readIntents(ben)).toMatchObject([{ refundedCents: 2200 }]);
  expect((await driver.call(booking.listMyTripsContract, { when: 'past' })).trips).toMatchObject([
    { status: 'cancelled' },
  ]);
});

it('support refunds in parts, never more than was paid', async () => {
  const { driver, ana, ben, trip } = await setUp();
  const { id } = await bookSeat(ana, trip);
  const refund = (cents: number) => refundByAgent(server().app, id, cents);
  await expect(refund(100)).rejects.toMatchObject({ code: 'nothing_to_refund' });
  await driver.call(accept, { id });
  await refund(700);
  expect(await ana.call(read, { id })).toMatchObject({ status: 'confirmed', refundedCents: 700, earningCents: 2000 });
  await expect(refund(1501)).rejects.toMatchObject({ code: 'refund_too_large' });
  await refund(1500);
  expect(await ana.call(read, { id })).toMatchObject({ status: 'refunded', refundedCents: 2200, earningCents: 0 });
  expect(await readIntents(ana)).toMatchObject([{ refundedCents: 2200 }]);
  expect((await bookSeat(ben, trip)).status).toBe('requested');
});
