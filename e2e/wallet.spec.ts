// Earnings, payouts, rewards and saved cards in a browser.
import type { Page } from '@playwright/test';
import { advanceTo, confirmSeat, driveTrip } from '../backend/harness/booking-fixtures';
import { amount, button, enterCard, setUpRide, text } from './booking-steps';
import { expect, expectAccessible, test } from './fixtures';

async function enterAccount(page: Page, number: string) {
  await page.getByLabel('Transit number').fill('12345');
  await page.getByLabel('Institution number').fill('815');
  await page.getByLabel('Account number').fill(number);
  await button(page, 'Save account').click();
}

test('a driver runs a trip and is paid out, after a failed payout that says why', async ({ sandbox, openAs }) => {
  const { driver, passenger, trip } = await setUpRide(sandbox);
  await confirmSeat(passenger, driver, trip, { seatNumbers: [1, 2], promoCode: 'WELCOME' });
  await advanceTo(sandbox, trip.departAt, -30);
  const page = await openAs(driver, `/app/trip/${trip.id}/drive`);
  await button(page, 'Start trip').click();
  await page.waitForURL('**/live');
  await advanceTo(sandbox, trip.arriveAt);
  await page.goto(`/app/trip/${trip.id}/drive`);
  await button(page, 'Complete trip').click();
  await button(page, 'Yes, complete the trip').click();
  await expect(button(page, 'Rate Ana Roy')).toBeVisible();

  await page.goto('/app/earnings');
  await expect(amount(page, 'Upcoming, $40.00')).toBeVisible();
  await sandbox.advance(24 * 60 + 1);
  await page.reload();
  await expect(amount(page, 'Due, $40.00')).toBeVisible();
  await expect(page.getByRole('radio', { name: /\$40\.00/ })).toBeVisible();

  await page.goto('/app/delete-account');
  await expect(page.getByRole('alert')).toContainText('We have no way to pay you $40.00');
  await button(page, 'Go to Earnings').click();

  await button(page, 'Set up payouts').click();
  await enterAccount(page, '12');
  await expect(page.getByRole('alert')).toHaveText('This number has 7 to 12 digits.');
  await expectAccessible(page);
  await enterAccount(page, '000 000-0');
  await expect(page.getByRole('alert')).toContainText(
    'The bank account is closed. The $40.00 is back in your balance.',
  );
  await expect(amount(page, 'Balance, $40.00')).toBeVisible();

  await button(page, 'Update payout account').click();
  await enterAccount(page, '1234567');
  await expect(amount(page, 'Paid out, $40.00')).toBeVisible();
  await expect(amount(page, 'Balance, $0.00')).toBeVisible();
  await page.getByRole('tab', { name: 'Payouts' }).click();
  await expect(text(page, /^Paid$/)).toBeVisible();
  await expect(text(page, /^Failed$/)).toBeVisible();
  await expectAccessible(page);
});

test('Rewards shows the wallet, and progress after a ride', async ({ sandbox, openAs }) => {
  const { driver, passenger, trip } = await setUpRide(sandbox);
  const page = await openAs(passenger, '/app/rewards');
  await expect(text(page, 'Welcome bonus · 20% off')).toBeVisible();
  await expectAccessible(page);

  await confirmSeat(passenger, driver, trip);
  await driveTrip(driver, trip);
  await expect(text(page, '4 more trips to your next $5.00 credit')).toBeVisible();
  await expect(text(page, 'No promos right now')).toBeVisible();
});

test('a card is checked, saved and removed', async ({ sandbox, openAs }) => {
  const page = await openAs(await sandbox.createUser(), '/app/cards');
  await enterCard(page, '4242 4242 4242 4241', 'Save card');
  await expect(page.getByRole('alert')).toHaveText('Check the card number: a digit is wrong or missing.');
  await expectAccessible(page);
  await button(page, 'Close').click();
  await expect(text(page, 'What you typed will be lost.')).toBeVisible();
  await button(page, 'Keep editing').click();
  await page.getByLabel('Card number').fill('4242424242424242');
  await button(page, 'Save card').click();
  await expect(text(page, 'Expires 04/40')).toBeVisible();

  await button(page, 'Remove Visa •••• 4242').click();
  await button(page, 'Remove').click();
  await expect(text(page, 'No saved cards')).toBeVisible();
});
