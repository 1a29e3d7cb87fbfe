import * as booking from '@carpool/domain/contracts/booking-contract';
import { createBookingContract, getQuoteContract } from '@carpool/domain/contracts/checkout-contract';
import type { RequestOf } from '@carpool/domain/contracts/contract';
import {
  createSandboxPromoContract,
  getRewardsContract,
  listOffersContract,
} from '@carpool/domain/contracts/promo-contract';
import type { Trip } from '@carpool/domain/contracts/trip-contract';
import { deleteMeContract } from '@carpool/domain/contracts/user-contract';
import type { UserClient } from '../../harness/api-client';
import {
  advanceTo,
  bookSeat,
  chooseSeats,
  confirmSeat,
  driveTrip,
  prepareOrder,
  readIntents,
} from '../../harness/booking-fixtures';
import { findDateAhead, publishDaily } from '../../harness/trip-fixtures';
import { endCampaign } from '../service/campaign-service';
import { dismissNoShow } from '../service/support-money-service';
import { useMoneyServer } from './money-setup';

const BEST = { promoCode: undefined, seatNumbers: [1, 2] };
const { server, setUp } = useMoneyServer();

const addPromo = (draft: RequestOf<typeof createSandboxPromoContract>) =>
  server().call(createSandboxPromoContract, { listed: false, ...draft });
const quote = (user: UserClient, trip: Trip, promoCode?: string | null) =>
  user.attempt(getQuoteContract, { ...chooseSeats(trip, BEST), promoCode });
const readWallet = async (user: UserClient) => (await user.call(getRewardsContract, {})).promos.map(({ kind }) => kind);

describe('the welcome bonus', () => {
  it('takes $8 off a first $40 booking, at the platform’s cost', async () => {
    const { driver, ana, trip } = await setUp();
    expect((await quote(ana, trip, ' ')).data).toMatchObject({ totalCents: 4400, promoCode: null });
    const confirmed = await confirmSeat(ana, driver, trip, BEST);
    expect(confirmed).toMatchObject({ discountCents: 800, totalCents: 3600, earningCents: 4000, promoCode: null });
    expect((await ana.call(booking.getBookingContract, confirmed)).promoCode).toBe('WELCOME');
    expect((await quote(ana, trip)).data?.discountCents).toBe(0);
    expect((await quote(ana, trip, 'welcome')).error?.message).toBe('This offer is for a first booking only.');
  });

  it('comes back after a decline or a full refund, and is spent by a late cancellation', async () => {
    const { driver, ana, trip } = await setUp();
    await driver.call(booking.declineBookingContract, await bookSeat(ana, trip, BEST));
    expect(await readWallet(ana)).toEqual(['welcome']);
    await ana.call(booking.cancelBookingContract, await confirmSeat(ana, driver, trip, BEST));
    expect(await readWallet(ana)).toEqual(['welcome']);
    await advanceTo(ana, trip.departAt, -60);
    await ana.call(booking.cancelBookingContract, await confirmSeat(ana, driver, trip, BEST));
    expect(await readWallet(ana)).toEqual([]);
  });

  it('is not given again after the account is deleted and made anew with the same contact', async () => {
    const { driver, ana, trip } = await setUp();
    await confirmSeat(ana, driver, trip, BEST);
    await driveTrip(driver, trip);
    await ana.call(deleteMeContract, { confirm: true });
    const again = await server().createUser('Test User', ana.user.contact);
    expect(again.id).not.toBe(ana.id);
    expect(await readWallet(again)).toEqual([]);
  });

  it('is not given again to an account with the same ID photo', async () => {
    const { ana, ben, trip } = await setUp();
    await bookSeat(ana, trip, BEST);
    const data = [ana, ben].map(({ id }) => ({ userId: id, kind: 'id_photo', hash: 'one photo' }));
    await server().app.db.userMark.createMany({ data });
    expect(await readWallet(ben)).toEqual([]);
  });
});

describe('a campaign', () => {
  it('is preselected when it saves most, if it is listed', async () => {
    const { ana, trip } = await setUp();
    await addPromo({ code: 'SECRET', percentOff: 90 });
    await addPromo({ code: 'HALF', percentOff: 50, listed: true });
    await addPromo({ code: 'BIG', amountOffCents: 3000, minSubtotalCents: 5000, listed: true });
    expect((await quote(ana, trip)).data).toMatchObject({
      promoCode: 'HALF',
      totalCents: 2400,
      promos: [
        { code: 'HALF', discountCents: 2000, reason: null },
        { code: 'WELCOME', discountCents: 800 },
        { code: 'BIG', discountCents: 0, reason: 'This code needs a subtotal of $50.00 or more, before the fee.' },
      ],
    });
    const order = await prepareOrder(ana, trip, BEST);
    const listOffers = async () => (await server().call(listOffersContract, {})).offers.map(({ code }) => code).sort();
    expect(await listOffers()).toEqual(['BIG', 'HALF', 'WELCOME']);

    const { app } = server();
    for (const code of ['HALF', 'BIG']) await endCampaign(app, app.db, code, 'en');
    expect(await listOffers()).toEqual(['WELCOME']);
    expect((await ana.attempt(createBookingContract, order)).error).toMatchObject({
      code: 'price_changed',
      details: { totalCents: 3600, promoCode: 'WELCOME' },
    });
    expect(await readIntents(ana)).toEqual([]);
  });

  it('takes any letter case and stray spaces, and never eats the fee', async () => {
    const { ana, trip } = await setUp();
    await addPromo({ code: 'Été27', amountOffCents: 9000 });
    expect((await quote(ana, trip, ' été 27 ')).data).toMatchObject({
      promoCode: 'ÉTÉ27',
      discountCents: 4000,
      totalCents: 400,
    });
    for (const code of ['ÉTÉ27', 'welcome']) {
      expect((await server().attempt(createSandboxPromoContract, { code, percentOff: 5 })).status).toBe(409);
    }
  });

  it('says exactly why it doesn’t apply', async () => {
    const { ana, ben, trip } = await setUp();
    const why = async (user: UserClient, code: string) => (await quote(user, trip, code)).error;
    const lastDay = await findDateAhead(ana, 1);
    const { validUntil } = await addPromo({ code: 'SOON', percentOff: 10, validUntil: lastDay });
    await addPromo({ code: 'WEST', percentOff: 10, originId: 'calgary-ab', destId: 'edmonton-ab' });
    await addPromo({ code: 'EAST', percentOff: 10, originId: 'montreal-qc', destId: 'quebec-qc', maxUses: 1 });
    const request = await bookSeat(ana, trip, { promoCode: 'EAST', seatNumbers: [3] });

    expect(await why(ana, 'NOPE')).toMatchObject({
      code: 'promo_invalid',
      fields: { promoCode: expect.stringContaining('spelling') },
    });
    expect((await why(ana, 'WEST'))?.message).toBe('This code is only for rides from Calgary, AB to Edmonton, AB.');
    expect((await why(ana, 'EAST'))?.message).toBe('You have already used this code.');
    expect((await why(ben, 'EAST'))?.message).toBe('This code has reached its limit of uses.');
    await ana.call(booking.cancelBookingContract, request);
    expect(await why(ben, 'EAST')).toBeUndefined();

    expect(validUntil).toContain(`${lastDay}T23:59:59`);
    await advanceTo(ana, validUntil!, -1);
    expect(await why(ana, 'SOON')).toBeUndefined();
    await server().advance(2);
    expect((await why(ana, 'SOON'))?.message).toBe('This code has expired.');
  });
});

it('loyalty earns one $5 credit for the fifth trip that the passenger came to', async () => {
  const { ana, ben } = await setUp();
  const driver = await server().createUser();
  const trips = await publishDaily(driver, 6, { seatPriceCents: 2000 });
  await confirmSeat(ana, driver, trips[0]!, { seatNumbers: [2] });
  let last = { id: '' };
  for (const trip of trips.slice(0, 5)) {
    expect(await readWallet(ana)).toEqual([]);
    last = await confirmSeat(ana, driver, trip);
    await driveTrip(driver, trip);
  }
  expect(await ana.call(getRewardsContract, {})).toMatchObject({
    completedTrips: 5,
    tripsToNextCredit: 5,
    promos: [{ kind: 'loyalty', amountOffCents: 500 }],
  });

  await driver.call(booking.reportNoShowContract, last);
  expect(await ana.call(getRewardsContract, {})).toMatchObject({ completedTrips: 4, promos: [] });
  await dismissNoShow(server().app, last.id, 'passenger');
  const [credit] = (await ana.call(getRewardsContract, {})).promos;
  expect((await quote(ben, trips[5]!, credit!.code)).error?.code).toBe('promo_invalid');
  expect(await confirmSeat(ana, driver, trips[5]!, BEST)).toMatchObject({ discountCents: 500, totalCents: 3900 });
  await driveTrip(driver, trips[5]!);
  expect(await ana.call(getRewardsContract, {})).toMatchObject({ completedTrips: 6, promos: [] });
});
