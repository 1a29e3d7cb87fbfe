import { randomUUID } from 'node:crypto';
import * as booking from '@carpool/domain/contracts/booking-contract';
import * as checkout from '@carpool/domain/contracts/checkout-contract';
import { addCardContract, listCardsContract, removeCardContract } from '@carpool/domain/contracts/payment-contract';
import { searchContract } from '@carpool/domain/contracts/search-contract';
import { editTripContract, getTripContract } from '@carpool/domain/contracts/trip-contract';
import {
  advanceTo,
  bookSeat,
  chooseSeats,
  confirmSeat,
  prepareOrder,
  readIntents,
} from '../../harness/booking-fixtures';
import { draftTrip, publishDaily } from '../../harness/trip-fixtures';
import { useMoneyServer } from './money-setup';

const { createBookingContract: pay, getQuoteContract: quote, holdSeatsContract: hold } = checkout;

const { server, setUp } = useMoneyServer({ RATE_LIMITS: '1' });

describe('a checkout', () => {
  it('charges what search and the quote showed, on acceptance', async () => {
    const { driver, ana, trip } = await setUp();
    const search = { from: 'montreal-qc', to: 'quebec-qc', date: trip.departAt.slice(0, 10), seats: 2 };
    const match = (await ana.call(searchContract, search)).matches.find((found) => found.trip.id === trip.id);
    const price = { subtotalCents: 4000, feeCents: 400, discountCents: 0, totalCents: 4400, promoCode: null };
    expect(match?.totalCents).toBe(4400);
    expect(await ana.call(quote, { ...chooseSeats(trip, { seatNumbers: [1, 2] }), promoCode: null })).toMatchObject(
      price,
    );

    const request = await bookSeat(ana, trip, { seatNumbers: [2, 1] });
    expect(request).toMatchObject({ ...price, status: 'requested', seatNumbers: [1, 2], pickupAt: trip.departAt });
    expect(await readIntents(ana)).toEqual([
      { id: request.paymentIntentId, authorisedCents: 4400, capturedCents: 0, refundedCents: 0, released: false },
    ]);
    expect((await ana.call(booking.getBookingContract, request)).vehicle.plate).toBeNull();

    expect(await driver.call(booking.acceptBookingContract, request)).toMatchObject({
      status: 'confirmed',
      earningCents: 4000,
    });
    expect(await readIntents(ana)).toMatchObject([{ capturedCents: 4400 }]);
    expect((await ana.call(booking.getBookingContract, request)).vehicle.plate).toBe('ABC 123');
  });

  it('keeps the hold after a declined card, and makes no booking', async () => {
    const { ana, ben, trip } = await setUp();
    const order = await prepareOrder(ana, trip, { promoCode: 'WELCOME' });
    expect(await ana.attempt(pay, { ...order, paymentToken: 'tok_declined' })).toMatchObject({
      status: 402,
      error: { code: 'payment_declined', message: 'Insufficient funds' },
    });
    expect((await ana.call(booking.listMyBookingsContract, {})).bookings).toEqual([]);
    expect((await ben.attempt(hold, chooseSeats(trip))).error?.code).toBe('seat_unavailable');
    expect(await ana.call(pay, order)).toMatchObject({ status: 'requested', discountCents: 400 });
  });

  it('charges nothing when the total has changed, and keeps the hold', async () => {
    const { driver, ana, trip } = await setUp();
    const order = await prepareOrder(ana, trip);
    await driver.call(editTripContract, { ...(await draftTrip(driver, { seatPriceCents: 2200 })), id: trip.id });
    expect(await ana.attempt(pay, order)).toMatchObject({
      status: 409,
      error: { code: 'price_changed', details: { totalCents: 2420 } },
    });
    expect(await readIntents(ana)).toEqual([]);
    expect((await ana.call(pay, { ...order, expectedTotalCents: 2420 })).totalCents).toBe(2420);
  });

  it('stops when the driver has changed the time since the hold', async () => {
    const { driver, ana, trip } = await setUp();
    const order = await prepareOrder(ana, trip);
    const draft = await draftTrip(driver, { seatPriceCents: 2000, time: '05:00' });
    await driver.call(editTripContract, { ...draft, id: trip.id });
    expect((await ana.attempt(pay, order)).error?.code).toBe('trip_changed');
  });

  it('authorises once through a lost reply, a double tap and a retry', async () => {
    const { ana, trip } = await setUp();
    const order = await prepareOrder(ana, trip, { paymentToken: 'tok_timeout' });
    const taps = await Promise.all([ana.attempt(pay, order), ana.attempt(pay, order)]);
    expect(taps.map((tap) => tap.status).sort()).toEqual([200, 409]);
    await server().advance(11);
    expect((await ana.attempt(pay, order)).error?.code).toBe('already_booked');
    expect(await readIntents(ana)).toHaveLength(1);
  });

  it('gives the same booking for the same Idempotency-Key', async () => {
    const { ana, trip } = await setUp();
    const order = await prepareOrder(ana, trip);
    const options = { headers: { 'Idempotency-Key': randomUUID() } };
    const [first, second] = await Promise.all([ana.call(pay, order, options), ana.call(pay, order, options)]);
    expect(second).toEqual(first);
    expect(await readIntents(ana)).toHaveLength(1);
  });

  it('repeats a refusal for the same Idempotency-Key, and lets a corrected order have the key', async () => {
    const { driver, ana, trip } = await setUp();
    const options = { headers: { 'Idempotency-Key': randomUUID() } };
    const order = await prepareOrder(ana, trip, { paymentToken: 'tok_declined' });
    expect((await ana.attempt(pay, order, options)).status).toBe(402);
    const request = await ana.call(pay, { ...order, paymentToken: 'tok_capture_fails' }, options);

    const accept = () => driver.attempt(booking.acceptBookingContract, request, options);
    const { error } = await accept();
    expect(error?.code).toBe('payment_declined');
    expect(await accept()).toMatchObject({ status: 402, error });
  });

  it('refuses what is not allowed, with the reason', async () => {
    const { driver, ana, ben, trip } = await setUp();
    const seats = chooseSeats(trip);
    const order = await prepareOrder(ana, trip);
    expect((await driver.attempt(hold, seats)).error?.code).toBe('own_trip');
    expect(await (await server().signIn()).attempt(hold, seats)).toMatchObject({
      status: 403,
      error: { code: 'identity_required' },
    });
    for (const seatNumbers of [[4], [1, 1]])
      expect((await ana.attempt(hold, { ...seats, seatNumbers })).error?.fields).toHaveProperty('seatNumbers');
    expect((await ben.attempt(pay, order)).error?.code).toBe('hold_expired');
    expect((await ana.attempt(pay, { ...order, paymentToken: '4242 4242 4242 4242' })).status).toBe(400);
    const request = await ana.call(pay, order);
    expect((await ben.attempt(booking.getBookingContract, request)).status).toBe(404);
    expect((await ben.attempt(booking.cancelBookingContract, request)).status).toBe(404);
    expect((await ana.attempt(booking.acceptBookingContract, request)).status).toBe(403);
    await advanceTo(ben, trip.departAt, 1);
    expect((await ben.attempt(hold, { ...seats, seatNumbers: [2] })).error?.code).toBe('pickup_passed');
  });
});

describe('a hold', () => {
  it('lasts ten minutes', async () => {
    const { ana, ben, trip } = await setUp();
    const order = await prepareOrder(ana, trip);
    await server().advance(9);
    expect(await ben.attempt(hold, chooseSeats(trip))).toMatchObject({
      status: 409,
      error: { code: 'seat_unavailable', message: 'Seat no longer available' },
    });
    await server().advance(1);
    await ben.call(hold, chooseSeats(trip));
    expect((await ana.attempt(pay, order)).error?.code).toBe('hold_expired');
  });

  it('replaces the earlier one, unless it is refused, and can be given up', async () => {
    const { ana, ben, trip } = await setUp();
    await ana.call(hold, chooseSeats(trip));
    const second = await ana.call(hold, chooseSeats(trip, { seatNumbers: [2] }));
    await ben.call(hold, chooseSeats(trip));
    expect((await ana.attempt(hold, chooseSeats(trip))).status).toBe(409);
    expect((await ben.attempt(hold, chooseSeats(trip, { seatNumbers: [2] }))).status).toBe(409);
    await ana.call(checkout.releaseHoldContract, second);
    expect((await ben.attempt(hold, chooseSeats(trip, { seatNumbers: [2] }))).status).toBe(200);
  });

  it('can’t be renewed for ever, or taken on every car', async () => {
    const { ana, ben, trip } = await setUp();
    for (let renewal = 0; renewal < 12; renewal++) await ana.call(hold, chooseSeats(trip));
    expect((await ana.attempt(hold, chooseSeats(trip))).status).toBe(429);

    const driver = await server().createUser();
    const trips = await publishDaily(driver, 21);
    for (const other of trips.slice(0, 10)) await ben.call(hold, chooseSeats(other));
    expect((await ben.attempt(hold, chooseSeats(trips[10]!))).error?.code).toBe('too_many_holds');
    for (const other of trips.slice(0, 20)) await bookSeat(ben, other);
    expect((await ben.attempt(pay, await prepareOrder(ben, trips[20]!))).error?.code).toBe('too_many_open_requests');
  });
});

describe('seats', () => {
  it('are shared by legs that don’t overlap, and fill the trip only on every leg', async () => {
    const route = { originId: 'toronto-on', stopIds: ['kingston-on'], destId: 'montreal-qc', seatsTotal: 1 };
    const { driver, ana, ben, trip } = await setUp(route);
    const readStatus = async () => (await ana.call(getTripContract, trip)).status;
    const first = await confirmSeat(ana, driver, trip, { dropoffId: 'kingston-on' });
    expect(first.subtotalCents).toBeLessThan(trip.seatPriceCents * 0.6);
    expect(await readStatus()).toBe('open');
    expect((await ben.attempt(hold, chooseSeats(trip))).error?.code).toBe('seat_unavailable');
    const second = await bookSeat(ben, trip, { pickupId: 'kingston-on' });
    expect(await readStatus()).toBe('open');
    await driver.call(booking.acceptBookingContract, second);
    expect(await readStatus()).toBe('full');
    await ana.call(booking.cancelBookingContract, first);
    expect(await readStatus()).toBe('open');
  });

  it('are guarded by the database itself', async () => {
    const { ana, trip } = await setUp();
    await bookSeat(ana, trip);
    const insert = server().app.db.$executeRaw`
      INSERT INTO seat_claims (owner_id, seat, trip_id, passenger_id, leg)
      VALUES (gen_random_uuid(), 1, ${trip.id}::uuid, ${ana.id}::uuid, int4range(1000, 2000))`;
    await expect(insert).rejects.toThrow('seat_claims_no_overlap');
  });

  it('are searchable and bookable as soon as a passenger withdraws', async () => {
    const { ana, ben, trip } = await setUp({ seatsTotal: 1 });
    const search = { from: 'montreal-qc', to: 'quebec-qc', date: trip.departAt.slice(0, 10), seats: 1, limit: 100 };
    const isFound = async () =>
      (await ben.call(searchContract, search)).matches.some((match) => match.trip.id === trip.id);
    const request = await bookSeat(ana, trip);
    expect(await isFound()).toBe(false);
    await ana.call(booking.cancelBookingContract, request);
    expect(await isFound()).toBe(true);
    expect((await bookSeat(ben, trip)).status).toBe('requested');
  });

  it('can be booked again for a friend, in the same thread', async () => {
    const { ana, trip } = await setUp();
    const first = await bookSeat(ana, trip);
    expect((await bookSeat(ana, trip, { seatNumbers: [2] })).threadId).toBe(first.threadId);
  });
});

it('saves a card once, up to a limit, and removes only one’s own', async () => {
  const { ana, ben } = await setUp();
  const card = { token: 'tok_ok', brand: 'visa', last4: '4242', expiryMonth: 1, expiryYear: 2031 } as const;
  await ana.call(addCardContract, card);
  const saved = await ana.call(addCardContract, card);
  expect((await ana.call(listCardsContract, {})).cards).toEqual([saved]);
  for (let month = 2; month <= 10; month++) await ana.call(addCardContract, { ...card, expiryMonth: month });
  expect((await ana.attempt(addCardContract, { ...card, expiryMonth: 11 })).error?.code).toBe('too_many_cards');
  expect((await ben.attempt(removeCardContract, saved)).status).toBe(404);
  await ana.call(removeCardContract, saved);
  expect((await ana.call(listCardsContract, {})).cards).toHaveLength(9);
});
