// Checkout in a browser: prices, promos, cards, and every way in which a payment can fail.
import { listCardsContract, addCardContract } from '@carpool/domain/contracts/payment-contract';
import { createSandboxPromoContract } from '@carpool/domain/contracts/promo-contract';
import { editTripContract } from '@carpool/domain/contracts/trip-contract';
import { bookSeat, readIntents } from '../backend/harness/booking-fixtures';
import { draftTrip } from '../backend/harness/trip-fixtures';
import { amount, button, checkoutPath, enterCard, setUpRide, text } from './booking-steps';
import { expect, expectAccessible, test } from './fixtures';

test('check 4: two seats at $20 show 40.00, 4.00 and 44.00 before Pay', async ({ sandbox, openAs }) => {
  const { passenger, trip } = await setUpRide(sandbox);
  const page = await openAs(passenger, checkoutPath(trip, [1, 2]));
  await button(page, /Welcome bonus/).click();
  await page.getByRole('radio', { name: 'No promo' }).click();

  await expect(amount(page, '2 seats × $20.00, $40.00')).toBeVisible();
  await expect(amount(page, 'Platform fee, $4.00')).toBeVisible();
  await expect(amount(page, 'Total, $44.00')).toBeVisible();
  await expect(button(page, 'Pay $44.00')).toBeEnabled();
  await expect(page.getByRole('timer')).toHaveText(/Held for (10:00|9:\d\d)/);
  await expectAccessible(page);
});

test('check 5: the welcome bonus takes off 8.00, and 36.00 is authorised', async ({ sandbox, openAs }) => {
  const { passenger, trip } = await setUpRide(sandbox);
  const page = await openAs(passenger, checkoutPath(trip, [1, 2]));
  await expect(amount(page, 'Discount, −$8.00')).toBeVisible();
  await button(page, 'Pay $36.00').click();

  await expect(page.getByRole('heading', { name: 'Request sent' })).toBeVisible();
  await expect(amount(page, 'Total, $36.00')).toBeVisible();
  await expect(text(page, 'Travel insurance')).toBeVisible();
  expect(await readIntents(passenger)).toMatchObject([{ authorisedCents: 3600, capturedCents: 0 }]);
  await expectAccessible(page);
});

test('check 6: of two devices on the last seat, one books and the other is not charged', async ({
  sandbox,
  openAs,
}) => {
  const { passenger, trip } = await setUpRide(sandbox, { seatsTotal: 1 });
  const people = [passenger, await sandbox.createUser('Omar Haddad')];
  const pages = await Promise.all(people.map((person) => openAs(person, checkoutPath(trip))));
  for (const page of pages) await expect(page.getByRole('timer').or(page.getByRole('alert'))).toBeVisible();
  const winner = (await pages[0]!.getByRole('timer').isVisible()) ? 0 : 1;

  await button(pages[winner]!, /^Pay /).click();
  await expect(pages[winner]!.getByRole('heading', { name: 'Request sent' })).toBeVisible();
  await expect(pages[1 - winner]!.getByRole('alert')).toContainText('Seat no longer available');
  expect(await readIntents(people[winner]!)).toHaveLength(1);
  expect(await readIntents(people[1 - winner]!)).toEqual([]);
  await expectAccessible(pages[1 - winner]!);
});

test('a returning passenger goes from the results to a paid request in three taps', async ({ sandbox, openAs }) => {
  const { passenger, trip } = await setUpRide(sandbox, { originId: 'regina-sk', destId: 'saskatoon-sk' });
  const card = { token: 'tok_ok', brand: 'visa', last4: '4242', expiryMonth: 12, expiryYear: 2040 } as const;
  await passenger.call(addCardContract, card);
  const date = trip.departAt.slice(0, 10);
  const page = await openAs(passenger, `/app/results?from=regina-sk&to=saskatoon-sk&date=${date}&seats=1`);

  await button(page, /Luc Gagnon/).click();
  await button(page, /^Book/).click();
  await expect(page.getByRole('radio', { name: /Visa •••• 4242/ })).toBeChecked();
  await button(page, /^Pay /).click();

  await expect(page.getByRole('heading', { name: 'Request sent' })).toBeVisible();
  expect(await readIntents(passenger)).toHaveLength(1);
  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Request sent' })).toBeHidden();
  await expect(page).not.toHaveURL(/checkout/);
});

test('a typed code applies, and one that does not says exactly why', async ({ sandbox, openAs }) => {
  const { passenger, trip } = await setUpRide(sandbox);
  await sandbox.call(createSandboxPromoContract, { code: 'HALF', percentOff: 50, listed: false });
  const big = { code: 'BIG', amountOffCents: 1500, minSubtotalCents: 6000, listed: false };
  await sandbox.call(createSandboxPromoContract, big);
  const page = await openAs(passenger, checkoutPath(trip));
  const typeCode = async (code: string) => {
    await page.getByRole('textbox', { name: 'Promo code' }).fill(code);
    await button(page, 'Apply').click();
  };

  await button(page, /Welcome bonus/).click();
  await typeCode('nope');
  await expect(page.getByRole('alert')).toHaveText('We don’t know this code. Check its spelling.');
  await typeCode('big');
  await expect(page.getByRole('alert')).toHaveText('This code needs a subtotal of $60.00 or more, before the fee.');
  await expectAccessible(page);
  await typeCode(' ha lf ');
  await button(page, 'Pay $12.00').click();

  await expect(page.getByRole('heading', { name: 'Request sent' })).toBeVisible();
  expect(await readIntents(passenger)).toMatchObject([{ authorisedCents: 1200 }]);
});

test('a code that runs out before Pay charges nothing and shows the new total', async ({ sandbox, openAs }) => {
  const { passenger, trip } = await setUpRide(sandbox);
  await sandbox.call(createSandboxPromoContract, { code: 'ONCE', percentOff: 50, maxUses: 1, listed: false });
  const page = await openAs(passenger, checkoutPath(trip));
  await button(page, /Welcome bonus/).click();
  await page.getByRole('textbox', { name: 'Promo code' }).fill('ONCE');
  await button(page, 'Apply').click();
  await expect(button(page, 'Pay $12.00')).toBeEnabled();
  await bookSeat(await sandbox.createUser(), trip, { seatNumbers: [2], promoCode: 'ONCE' });

  await button(page, 'Pay $12.00').click();
  await expect(page.getByRole('alert')).toContainText('This code has reached its limit of uses.');
  await expect(button(page, 'Pay $18.00')).toBeEnabled();
  expect(await readIntents(passenger)).toEqual([]);
});

test('a price that the driver changes is shown before anything is charged', async ({ sandbox, openAs }) => {
  const { driver, passenger, trip } = await setUpRide(sandbox);
  const page = await openAs(passenger, checkoutPath(trip));
  await expect(button(page, 'Pay $18.00')).toBeEnabled();
  const draft = await draftTrip(driver, { vehicleId: trip.vehicleId, seatPriceCents: 2500 });
  await driver.call(editTripContract, { ...draft, id: trip.id });

  await button(page, 'Pay $18.00').click();
  await expect(page.getByRole('alert')).toContainText('The total is now $22.50. You have not been charged.');
  expect(await readIntents(passenger)).toEqual([]);
  await button(page, 'Pay $22.50').click();
  await expect(page.getByRole('heading', { name: 'Request sent' })).toBeVisible();
});

test('a declined card shows the reason, keeps the seat and is not saved', async ({ sandbox, openAs }) => {
  const { passenger, trip } = await setUpRide(sandbox);
  const page = await openAs(passenger, checkoutPath(trip));
  const sent: string[] = [];
  page.on('request', (request) => sent.push(request.url() + request.postData()));

  await enterCard(page, '4000 0000 0000 9995');
  await button(page, 'Pay $18.00').click();
  await expect(page.getByRole('alert')).toContainText('Payment declined: Insufficient funds');
  await expectAccessible(page);
  await enterCard(page, '5555-5555-5555-4444');
  await button(page, 'Pay $18.00').click();

  await expect(page.getByRole('heading', { name: 'Request sent' })).toBeVisible();
  await expect
    .poll(async () => (await passenger.call(listCardsContract, {})).cards)
    .toMatchObject([{ brand: 'mastercard', last4: '4444' }]);
  expect(sent.join()).not.toMatch(/4000.?0000.?0000|5555.?5555/);
});

test('after a lost reply, trying again finds the booking and charges once', async ({ sandbox, openAs }) => {
  const { passenger, trip } = await setUpRide(sandbox);
  const page = await openAs(passenger, checkoutPath(trip));
  // The server gets the order, and its reply never arrives.
  await page.route('**/bookings', (route) => route.fetch(), { times: 1 });

  await button(page, 'Pay $18.00').click();
  await expect(page.getByRole('alert')).toContainText('you can’t be charged twice', { timeout: 30_000 });
  await expect(amount(page, 'Total, $18.00')).toBeVisible();
  await button(page, 'Try again').click();

  await expect(page.getByRole('heading', { name: 'Request sent' })).toBeVisible();
  expect(await readIntents(passenger)).toMatchObject([{ authorisedCents: 1800 }]);
});

test('a double tap on a card whose bank is slow to answer authorises once', async ({ sandbox, openAs }) => {
  const { passenger, trip } = await setUpRide(sandbox);
  const page = await openAs(passenger, checkoutPath(trip));
  await enterCard(page, '4000 0000 0000 0119');
  await button(page, 'Pay $18.00').dblclick();

  await expect(page.getByRole('heading', { name: 'Request sent' })).toBeVisible();
  expect(await readIntents(passenger)).toMatchObject([{ authorisedCents: 1800, released: false }]);
});

test('Pay with no connection says so, and never fires later', async ({ sandbox, openAs }) => {
  const { passenger, trip } = await setUpRide(sandbox);
  const page = await openAs(passenger, checkoutPath(trip));
  await expect(button(page, 'Pay $18.00')).toBeEnabled();
  await page.context().setOffline(true);
  await expect(page.getByRole('status').filter({ hasText: 'No connection' })).toBeVisible();

  await button(page, 'Pay $18.00').click();
  await expect(page.getByRole('alert')).toContainText('No connection');
  const repriced = page.waitForResponse('**/quotes');
  await page.context().setOffline(false);
  await repriced;
  expect(await readIntents(passenger)).toEqual([]);

  await button(page, 'Pay $18.00').click();
  await expect(page.getByRole('heading', { name: 'Request sent' })).toBeVisible();
  expect(await readIntents(passenger)).toHaveLength(1);
});

test('a hold that ran out is taken again, and leaving frees the seat at once', async ({ sandbox, openAs }) => {
  const { passenger, trip } = await setUpRide(sandbox);
  const page = await openAs(passenger, checkoutPath(trip));
  await expect(button(page, 'Pay $18.00')).toBeEnabled();
  await sandbox.advance(11);

  await button(page, 'Pay $18.00').click();
  await expect(page.getByRole('alert')).toContainText('Your seats are no longer held');
  await button(page, 'Hold the seats again').click();
  await expect(page.getByRole('timer')).toHaveText(/Held for (10:00|9:\d\d)/);

  const released = page.waitForResponse('**/release');
  await button(page, 'Back').click();
  await released;
  expect(await bookSeat(await sandbox.createUser(), trip)).toMatchObject({ seatNumbers: [1] });
  expect(await readIntents(passenger)).toEqual([]);
});

test('a booking that the passenger already has is pointed out before a second one', async ({ sandbox, openAs }) => {
  const { passenger, trip } = await setUpRide(sandbox);
  await bookSeat(passenger, trip);
  const page = await openAs(passenger, checkoutPath(trip, [2]));

  await expect(text(page, 'You already have a booking on this trip')).toBeVisible();
  await expect(button(page, 'Pay $22.00')).toBeEnabled();
});
