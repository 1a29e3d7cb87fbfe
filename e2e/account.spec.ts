// Signing up, the identity check, the profile, and the app with no network.
import { getMeContract } from '@carpool/domain/contracts/user-contract';
import type { Page } from '@playwright/test';
import { confirmSeat } from '../backend/harness/booking-fixtures';
import { createPicture } from '../backend/harness/pictures';
import { publishTrip } from '../backend/harness/trip-fixtures';
import { button } from './booking-steps';
import { expect, expectAccessible, test } from './fixtures';

const heading = (page: Page, name: string) => page.getByRole('heading', { name });

async function signIn(page: Page, contact: string) {
  await page.getByLabel('Phone number or e-mail').fill(contact);
  await button(page, 'Send code').click();
  const shown = await page.getByText(/Your code is \d{6}/).innerText();
  await expectAccessible(page);
  await page.getByLabel('Six-digit code').fill(shown.slice(-6));
}

async function signUp(page: Page, path = '/app') {
  await page.goto(path);
  await signIn(page, `${crypto.randomUUID()}@example.com`);
  await expect(heading(page, 'Set up your profile')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('textbox', { name: 'Name' }).fill('Ana Roy');
  await button(page, 'Continue').click();
  await expect(heading(page, 'Identity check')).toBeVisible();
}

async function choosePhoto(page: Page, name: string, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, name).click();
  await (await chooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

async function submitPhotos(page: Page, document: Buffer, selfie: Buffer) {
  await choosePhoto(page, 'Choose a photo of your ID', document);
  await choosePhoto(page, 'Choose a selfie', selfie);
  await expect(button(page, 'Retake')).toHaveCount(2);
  await page.getByRole('checkbox').check();
  await button(page, 'Submit for verification').click();
}

test('acceptance check 1: a newcomer sets up a profile, and can book only once verified', async ({ page, sandbox }) => {
  const trip = await publishTrip(await sandbox.createUser());
  await signUp(page, `/app/trip/${trip.id}`);
  await button(page, 'Later').click();

  await expect(button(page, 'Book')).toBeDisabled();
  await page.getByRole('button', { name: 'Verify your identity' }).click();
  await submitPhotos(page, await createPicture(), await createPicture());
  await expect(heading(page, 'You’re verified')).toBeVisible();
  await button(page, 'Continue').click();

  await expect(button(page, 'Book')).toBeEnabled();
});

test('three failed identity checks lead to support', async ({ page }) => {
  await signUp(page);
  const picture = await createPicture();
  for (const left of ['2 tries left', '1 try left']) {
    await submitPhotos(page, picture, picture);
    await expect(page.getByRole('alert')).toContainText(`are the same picture.Verification failed. You have ${left}`);
  }
  await submitPhotos(page, picture, picture);

  await button(page, 'Contact support').click();
  await expect(page).toHaveURL(/\/app\/(support|thread)/);
});

test('the language can be chosen before sign-in, and stays', async ({ page }) => {
  await page.goto('/app');
  await button(page, 'Français').click();
  await page.reload();

  await button(page, 'Envoyer le code').click();
  await expect(page.getByRole('alert')).toHaveText('Ce champ est obligatoire.');
  await expect(page.locator('html')).toHaveAttribute('lang', 'fr');
});

test('a profile edit is not lost without a question, and shows once saved', async ({ openAs, sandbox }) => {
  const user = await sandbox.createUser('Ana');
  const page = await openAs(user, '/app/profile');
  await button(page, 'Edit profile').click();
  await choosePhoto(page, 'Add a photo', await createPicture());
  await expect(button(page, 'Change photo')).toBeEnabled();
  await page.getByRole('textbox', { name: 'Name' }).fill('Ana <b>Roy</b>');
  await page.getByRole('checkbox', { name: 'Pets' }).press('Space');
  await button(page, 'Back').click();
  await expectAccessible(page);
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();

  await expect(heading(page, 'Ana <b>Roy</b>')).toBeVisible();
  expect(await user.call(getMeContract, {})).toMatchObject({ prefs: ['pets'], photoUrl: expect.any(String) });
});

test('a call with no answer times out after 15 seconds, and can be tried again', async ({ openAs, sandbox }) => {
  const page = await openAs(await sandbox.createUser(), '/app/profile', { serviceWorkers: 'block' });
  await page.route('**/vehicles', () => undefined, { times: 1 });
  await button(page, 'Vehicles').click();

  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await expect(page.getByText('The server took too long to answer')).toBeVisible({ timeout: 20_000 });
  await button(page, 'Try again').click();
  await expect(heading(page, 'No vehicle yet')).toBeVisible();
});

test('a booking is readable after a cold start with no network, and gone after signing out', async ({
  openAs,
  sandbox,
}) => {
  const [driver, passenger] = [await sandbox.createUser('Denis Offline'), await sandbox.createUser()];
  const booking = await confirmSeat(passenger, driver, await publishTrip(driver));
  const first = await openAs(passenger, `/app/booking/${booking.id}`);
  const readSaved = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(() => readSaved(first)).toContain('Denis Offline');
  await first.evaluate(() => navigator.serviceWorker.ready);

  const context = first.context();
  await first.close();
  await context.setOffline(true);
  const page = await context.newPage();
  await page.goto(`/app/booking/${booking.id}`);
  await expect(page.getByText('Denis Offline').filter({ visible: true }).first()).toBeVisible();
  await expect(page.getByRole('status').filter({ hasText: 'No connection' })).toBeVisible();

  await page.goto('/app/profile');
  await button(page, 'Sign out').click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(button(page, 'Send code')).toBeVisible();
  await expect.poll(() => readSaved(page)).not.toMatch(new RegExp(`Denis Offline|${passenger.id}`));
});

test('a deleted account is signed out, and its contact starts afresh', async ({ openAs, sandbox }) => {
  const page = await openAs(await sandbox.createUser('Ana', '+15145550142'), '/app/delete-account');
  await button(page, 'Delete my account').click();
  await button(page, 'Delete for good').click();

  await signIn(page, '(514) 555 0142');
  await expect(page.getByRole('textbox', { name: 'Name' })).toBeEmpty();
});
