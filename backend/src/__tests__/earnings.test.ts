import * as booking from '@carpool/domain/contracts/booking-contract';
import * as earnings from '@carpool/domain/contracts/earnings-contract';
import { getRewardsContract } from '@carpool/domain/contracts/promo-contract';
import { endSeriesContract } from '@carpool/domain/contracts/series-contract';
import { getTripContract } from '@carpool/domain/contracts/trip-contract';
import type { UserClient } from '../../harness/api-client';
import { advanceTo, bookSeat, confirmSeat, driveTrip, readIntents } from '../../harness/booking-fixtures';
import { publishDaily } from '../../harness/trip-fixtures';
import { decideEarning, refundByAgent } from '../service/support-money-service';
import { useMoneyServer } from './money-setup';

const { completeTripContract: complete, getBookingContract: read, startTripContract: start } = booking;
const HOUR = 60;

const { server, setUp } = useMoneyServer();
const readEarnings = (driver: UserClient) => driver.call(earnings.getEarningsContract, {});
const setAccount = (driver: UserClient, accountToken: string) =>
  driver.call(earnings.setPayoutAccountContract, { accountToken });
const listReports = (bookingId: string) =>
  server().app.db.report.findMany({ where: { bookingId }, orderBy: { createdAt: 'asc' } });

it('a trip starts from an hour ahead and completes after its last pickup, each once', async () => {
  const { driver, ana, ben, trip } = await setUp({
    originId: 'toronto-on',
    stopIds: ['kingston-on'],
    destId: 'montreal-qc',
  });
  const { pickupAt } = await confirmSeat(ana, driver, trip, { pickupId: 'kingston-on' });
  const refusal = async (contract: typeof start) => (await driver.attempt(contract, trip)).error?.code;
  await advanceTo(ana, trip.departAt, -61);
  await bookSeat(ben, trip, { seatNumbers: [2] });
  expect([await refusal(start), await refusal(complete)]).toEqual(['trip_start_too_early', 'trip_not_started']);
  await server().advance(1);
  expect((await ana.attempt(start, trip)).status).toBe(403);
  expect((await driver.call(start, trip)).status).toBe('started');
  expect(await driver.call(booking.listTripBookingsContract, trip)).toMatchObject({
    trip: { actions: ['cancel'], completeFrom: pickupAt, requestCount: 1, seatsBooked: 1 },
    bookings: [{ actions: ['accept', 'decline'] }, { status: 'confirmed' }],
  });
  expect((await ana.attempt(booking.listTripBookingsContract, trip)).status).toBe(404);
  await advanceTo(ana, pickupAt, -1);
  expect([await refusal(start), await refusal(complete)]).toEqual(['trip_started', 'trip_pickup_ahead']);
  await server().advance(1);
  expect((await driver.call(complete, trip)).status).toBe('completed');
  expect(await refusal(complete)).toBe('trip_completed');
});

it('pays the subtotal, and a late cancellation’s share, 24 h after completion', async () => {
  const { driver, ana, ben, trip } = await setUp();
  await setAccount(driver, 'acct_ok');
  await confirmSeat(ana, driver, trip, { seatNumbers: [1, 2], promoCode: 'WELCOME' });
  const dropped = await confirmSeat(ben, driver, trip, { seatNumbers: [3] });
  expect(await readEarnings(driver)).toMatchObject({ balanceCents: 0, bookedCents: 6000 });
  await advanceTo(ben, trip.departAt, -23 * HOUR);
  await ben.call(booking.cancelBookingContract, dropped);
  await driveTrip(driver, trip);
  await server().advance(24 * HOUR - 1);
  expect(await readEarnings(driver)).toMatchObject({ balanceCents: 5000, upcomingCents: 5000, payouts: [] });
  await server().advance(1);
  const paid = await readEarnings(driver);
  expect(paid).toMatchObject({
    balanceCents: 0,
    paidCents: 5000,
    payouts: [{ amountCents: 5000, status: 'paid' }],
    trips: [{ tripId: trip.id, earningCents: 5000, bookingCount: 2 }],
  });
  expect(paid.months.filter((month) => month.earnedCents)).toEqual([
    { month: trip.departAt.slice(0, 7), earnedCents: 5000 },
  ]);
});

it('pays a late cancellation’s share even if the trip is then withdrawn with its series', async () => {
  const [driver, ana] = [await server().createUser(), await server().createUser()];
  const [trip] = await publishDaily(driver, 2, { seatPriceCents: 2000 });
  await advanceTo(ana, trip!.departAt, -HOUR);
  await ana.call(booking.cancelBookingContract, await confirmSeat(ana, driver, trip!));
  await driver.call(endSeriesContract, { id: trip!.seriesId! });
  await advanceTo(ana, trip!.arriveAt, 30 * HOUR);
  expect((await readEarnings(driver)).dueCents).toBe(1000);
});

it('keeps earnings until an account works, and says why a payout failed', async () => {
  const { driver, ana, trip } = await setUp();
  await confirmSeat(ana, driver, trip);
  await driveTrip(driver, trip);
  await server().advance(48 * HOUR);
  expect(await readEarnings(driver)).toMatchObject({ balanceCents: 2000, dueCents: 2000, payouts: [] });
  await setAccount(driver, 'acct_fails');
  await server().advance(48 * HOUR);
  expect(await readEarnings(driver)).toMatchObject({
    balanceCents: 2000,
    payouts: [{ status: 'failed', reason: 'The bank account is closed' }],
  });
  expect((await setAccount(driver, 'acct_ok')).payoutAccountId).toBe('acct_ok');
  expect(await readEarnings(driver)).toMatchObject({
    balanceCents: 0,
    payouts: [{ status: 'paid' }, { status: 'failed' }],
  });
});

it('completes a trip that was never started, asks its passengers, and holds what a promo earned', async () => {
  const { driver, ana, ben, trip } = await setUp();
  const withPromo = await confirmSeat(ana, driver, trip, { promoCode: 'WELCOME' });
  await confirmSeat(ben, driver, trip, { seatNumbers: [2] });
  await advanceTo(ana, trip.arriveAt, 6 * HOUR - 1);
  expect((await ana.call(getTripContract, trip)).status).toBe('open');
  await server().advance(25 * HOUR);
  expect((await ana.call(read, withPromo)).actions).toContain('confirm_ride');
  expect((await ana.call(booking.confirmRideContract, { ...withPromo, tookPlace: true })).actions).not.toContain(
    'confirm_ride',
  );
  expect(await readEarnings(driver)).toMatchObject({ dueCents: 2000, heldCents: 2000 });
  await decideEarning(server().app, withPromo.id, 'release');
  await server().advance(0);
  expect(await readEarnings(driver)).toMatchObject({ dueCents: 4000, heldCents: 0 });
  await expect(decideEarning(server().app, withPromo.id, 'withhold')).rejects.toMatchObject({
    code: 'earning_settled',
  });
});

describe('a no-show', () => {
  it('by the driver holds the earning until support decides', async () => {
    const { driver, ana, trip } = await setUp();
    const { id } = await confirmSeat(ana, driver, trip);
    expect((await ana.attempt(booking.reportNoShowContract, { id })).error?.code).toBe('booking_before_pickup');
    await advanceTo(ana, trip.departAt, 20);
    expect((await ana.call(booking.reportNoShowContract, { id, note: 'Waited 20 minutes' })).absent).toEqual([
      'driver',
    ]);
    expect((await ana.attempt(booking.reportNoShowContract, { id })).status).toBe(409);
    await server().advance(72 * HOUR);
    expect(await readEarnings(driver)).toMatchObject({ heldCents: 2000, dueCents: 0 });
    expect(await listReports(id)).toMatchObject([{ kind: 'driver_no_show', note: 'Waited 20 minutes' }]);

    await refundByAgent(server().app, id, 2200);
    await decideEarning(server().app, id, 'withhold');
    expect((await ana.call(read, { id })).status).toBe('refunded');
    expect(await readEarnings(driver)).toMatchObject({ balanceCents: 0, trips: [] });
  });

  it('by the passenger refunds nothing and counts for no loyalty, and can be disputed', async () => {
    const { driver, ana, trip } = await setUp();
    const { id } = await confirmSeat(ana, driver, trip);
    await advanceTo(ana, trip.departAt, 20);
    await driver.call(booking.reportNoShowContract, { id });
    await driveTrip(driver, trip);
    expect(await readIntents(ana)).toMatchObject([{ refundedCents: 0 }]);
    expect((await ana.call(getRewardsContract, {})).completedTrips).toBe(0);
    expect((await readEarnings(driver)).upcomingCents).toBe(2000);
    expect((await ana.call(read, { id })).actions).toContain('dispute');
    await ana.call(booking.reportNoShowContract, { id });
    expect(await listReports(id)).toMatchObject([{ kind: 'passenger_no_show' }, { kind: 'no_show_dispute' }]);
    expect((await readEarnings(driver)).heldCents).toBe(2000);
  });
});

it('pages each side’s trips, earnings and payouts with nothing lost or repeated', async () => {
  const [driver, ana] = [await server().createUser(), await server().createUser()];
  await setAccount(driver, 'acct_ok');
  const trips = await publishDaily(driver, 5);
  for (const trip of trips) for (const seat of [1, 2]) await confirmSeat(ana, driver, trip, { seatNumbers: [seat] });
  for (const trip of trips.slice(0, 3)) {
    await driveTrip(driver, trip);
    await server().advance(20 * HOUR);
  }
  await server().advance(5 * HOUR);
  async function readAll<Page extends { nextCursor: string | null }>(readPage: (cursor?: string) => Promise<Page>) {
    const pages = [await readPage()];
    while (pages.at(-1)!.nextCursor) pages.push(await readPage(pages.at(-1)!.nextCursor!));
    return pages;
  }
  const past = trips
    .slice(0, 3)
    .map(({ id }) => id)
    .reverse();
  const ahead = await readAll((cursor) => driver.call(booking.listMyTripsContract, { limit: 1, cursor }));
  expect(ahead.flatMap((page) => page.trips.map(({ id }) => id))).toEqual([trips[3]!.id, trips[4]!.id]);
  const ridden = await readAll((cursor) =>
    ana.call(booking.listMyBookingsContract, { when: 'past', limit: 1, cursor }),
  );
  expect(ridden.flatMap((page) => page.bookings.map(({ tripId }) => tripId))).toEqual(past.flatMap((id) => [id, id]));
  const earned = await readAll((cursor) => driver.call(earnings.listTripEarningsContract, { limit: 2, cursor }));
  expect(earned.flatMap((page) => page.trips.map(({ tripId }) => tripId))).toEqual(past);
  const paid = await readAll((cursor) => driver.call(earnings.listPayoutsContract, { limit: 1, cursor }));
  expect(paid.flatMap((page) => page.payouts).reduce((cents, payout) => cents + payout.amountCents, 0)).toBe(
    6 * trips[0]!.seatPriceCents,
  );
  expect((await driver.attempt(earnings.listPayoutsContract, { cursor: 'junk' })).status).toBe(400);
});
