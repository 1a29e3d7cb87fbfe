// The core job from end to end, on the demo data and the embedded database that `npm start` serves.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { createPicture } from '../backend/harness/pictures';
import { startServer } from '../backend/harness/server-process';
import { amount, button, enterCard, text } from './booking-steps';
import { expect, test } from './fixtures';

async function signIn(page: Page, url: string, contact: string) {
  await page.goto(url);
  await page.getByLabel('Phone number or e-mail').fill(contact);
  await button(page, 'Send code').click();
  await button(page, 'Use this code').click();
}

async function verifyIdentity(page: Page) {
  for (const name of ['Photograph your ID', 'Take a selfie']) {
    const chooser = page.waitForEvent('filechooser');
    await button(page, name).click();
    await (await chooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await createPicture() });
  }
  await page.getByRole('checkbox').click();
  await button(page, 'Submit for verification').click();
  await expect(text(page, 'You’re verified')).toBeVisible();
  await button(page, 'Continue').click();
}

async function choosePlace(page: Page, field: 'From' | 'To', typed: string, label: string) {
  await button(page, new RegExp(`^${field},`)).click();
  await page.getByLabel('City or meeting point').fill(typed);
  await page.getByRole('dialog').getByRole('button', { name: label }).first().click();
}

test('a newcomer books two seats, the driver accepts, and it is all there after a restart', async ({
  page,
  browser,
}) => {
  test.slow();
  const folder = await mkdtemp(path.join(tmpdir(), 'carpool-journey-'));
  const server = await startServer({ DATA_DIR: folder, DEMO_DATA: '1', RATE_LIMITS: '1' });
  const driving = await browser.newPage();
  try {
    await signIn(page, server.url, '(514) 555-0142');
    await page.getByRole('textbox', { name: 'Name' }).fill('Ana Roy');
    await button(page, 'Continue').click();
    await verifyIdentity(page);

    await choosePlace(page, 'From', 'montreal', 'Montréal, QC');
    await choosePlace(page, 'To', 'quebec city', 'Québec');
    await button(page, 'Increase Seats').click();
    await button(page, 'Search').click();
    // Today's rides may all have left.
    await page
      .getByRole('tab', { name: /rides?, from/ })
      .last()
      .click();
    await button(page, /Demo Driver.*free seats/)
      .first()
      .click();
    await button(page, /^Book/).click();

    await expect(text(page, 'Seats 1, 2')).toBeVisible();
    await enterCard(page, '4242424242424242');
    const total = (await button(page, /^Pay /).innerText()).replace('Pay ', '');
    await expect(amount(page, `Total, ${total}`)).toBeVisible();
    await button(page, `Pay ${total}`).click();
    await expect(page.getByRole('heading', { name: 'Request sent' })).toBeVisible();

    await signIn(driving, server.url, 'driver@demo.example');
    await driving.getByRole('tab', { name: 'Trips' }).click();
    await button(driving, 'Answer').click();
    await button(driving, 'Accept').click();
    await expect(page.getByRole('heading', { name: 'Booking confirmed' })).toBeVisible();

    await server.kill('SIGTERM');
    await server.start();
    for (const window of [page, driving])
      await window.evaluate(() => localStorage.removeItem('REACT_QUERY_OFFLINE_CACHE'));
    await page.goto(`${server.url}/app/payments`);
    await button(page, /Charge/).click();
    await expect(amount(page, `Charge, ${total}`)).toBeVisible();
    await expect(text(page, 'Visa •••• 4242')).toBeVisible();
    await driving.reload();
    await expect(text(driving, 'Pick up Ana Roy')).toBeVisible();
  } finally {
    await driving.close();
    await server.stop();
    await rm(folder, { recursive: true });
  }
});
