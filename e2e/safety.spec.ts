// Live trip, the share page, trusted contacts and reviews.
import { readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { reviewBookingContract } from '@carpool/domain/contracts/review-contract';
import { getLiveTripContract, shareTripContract } from '@carpool/domain/contracts/tracking-contract';
import { confirmSeat, driveTrip } from '../backend/harness/booking-fixtures';
import { startRide } from '../backend/harness/ride-fixtures';
import { findRoadPoint, stayAt } from '../backend/harness/tracking-fixtures';
import { publishTrip } from '../backend/harness/trip-fixtures';
import { expect, expectAccessible, test } from './fixtures';

const locatedAt = ({ lat, lng }: { lat: number; lng: number }) => ({
  geolocation: { latitude: lat, longitude: lng },
  permissions: ['geolocation', 'clipboard-read', 'clipboard-write'],
});

test('check 9: 3 km off route for 3 minutes alerts the passenger and their contacts', async ({ sandbox, openAs }) => {
  const ride = await startRide(sandbox);
  const { trip, passenger, driver, friend } = ride;
  const page = await openAs(passenger, `/app/trip/${trip.id}/live`);
  await expect(page.getByText('Waiting for the driver’s first position.')).toBeVisible();
  await stayAt(ride, findRoadPoint(trip, 0.49));
  await expect(page.getByRole('img', { name: 'The car' })).toBeVisible();

  await stayAt(ride, findRoadPoint(trip, 0.5, 3000), 3);

  await expect(page.getByRole('alert').filter({ hasText: 'More than 2 km' })).toContainText('The car is off route');
  expect(await sandbox.readOutbox(friend)).toEqual([expect.stringContaining('off route')]);
  expect((await driver.call(getLiveTripContract, { id: trip.id })).alerts).toEqual([]);
  await page.getByRole('button', { name: 'I’m fine' }).click();
  await expect(page.getByText('You answered “I’m fine”.')).toBeVisible();
  expect((await sandbox.readOutbox(friend)).at(-1)).toContain('Ana Roy answered “I’m fine”');

  await sandbox.advance(10);
  await page.reload();
  await expect(page.getByText('No signal')).toBeVisible();
  await expectAccessible(page);
});

test('check 10: four stars update the driver’s rating, and a second rating is refused', async ({ sandbox, openAs }) => {
  const [driver, passenger] = [await sandbox.createUser('Luc Côté'), await sandbox.createUser('Ana Roy')];
  const trip = await publishTrip(driver);
  const { id } = await confirmSeat(passenger, driver, trip);
  await driveTrip(driver, trip);
  const page = await openAs(passenger, `/app/booking/${id}`);

  await page.getByRole('button', { name: /^Rate/ }).click();
  await page.getByRole('button', { name: 'Send review' }).click();
  await expect(page.getByText('Give 1 to 5 stars.')).toBeVisible();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByLabel('Your review').fill('<b>Smooth</b> ride');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Send review' }).click();

  await expect(page.getByRole('img', { name: 'Rated 4.0 out of 5, 1 review' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Rate(?!d)/ })).toBeHidden();
  await page.goto(`/app/user/${driver.id}`);
  await expect(page.getByText('<b>Smooth</b> ride')).toBeVisible();
  await expectAccessible(page);
  await page.goto(`/app/booking/${id}/review`);
  await expect(page.getByText('Nothing to rate')).toBeVisible();
  expect((await passenger.attempt(reviewBookingContract, { id, stars: 1 })).error?.code).toBe('already_reviewed');
});

test('a contact follows the link signed out, sees an SOS, and loses it when sharing stops', async ({
  sandbox,
  openAs,
  page: outside,
}) => {
  const name = '<img src=x> Ana';
  const { trip, passenger } = await startRide(sandbox, {}, name);
  const here = findRoadPoint(trip, 0.3);
  const app = await openAs(passenger, `/app/trip/${trip.id}/live`, locatedAt(here));

  await app.getByRole('button', { name: 'Manage contacts' }).click();
  await app.getByLabel('Name').fill('Maman');
  await app.getByLabel('Phone number or e-mail').fill('(514) 555 0142');
  await app.getByRole('button', { name: 'Add contact' }).click();
  await expect(app.getByText('514 555-0142')).toBeVisible();
  await expectAccessible(app);
  await app.getByRole('button', { name: 'Back' }).click();
  await app.getByRole('button', { name: 'Share with contacts' }).click();
  await app.getByRole('button', { name: 'Copy link' }).click();
  await expect(app.getByText('Link copied')).toBeVisible();
  const url = await app.evaluate(() => navigator.clipboard.readText());
  expect(await sandbox.readOutbox('514-555-0142')).toEqual([expect.stringContaining(url)]);

  await outside.goto(url);
  await expect(outside.getByRole('heading', { level: 1 })).toHaveText(`${name}’s trip`);
  await expect(outside.getByText(`${here.lat.toFixed(4)}, ${here.lng.toFixed(4)}`)).toBeVisible();
  await expect(outside.getByText('Estimated arrival')).toBeVisible();

  await app.getByRole('button', { name: 'Safety alert' }).click();
  await expect(app.getByRole('button', { name: 'Call 911' })).toBeVisible();
  await app.getByRole('button', { name: 'Send SOS' }).click();
  await expect(outside.getByRole('alert')).toContainText(`SOS: ${name} needs help`);
  await expectAccessible(outside);
  await outside.getByRole('button', { name: 'Français' }).click();
  await expect(outside.getByRole('link', { name: 'Appeler le 911' })).toHaveAttribute('href', 'tel:911');

  await app.getByRole('button', { name: 'Stop sharing' }).click();
  await expect(outside.getByRole('heading', { level: 1 })).toHaveText('Ce lien n’est plus actif');
  await expectAccessible(outside);
});

test('the driver’s browser moves the car, and catches up after losing its connection', async ({
  sandbox,
  openAs,
  page,
}) => {
  const { trip, driver, passenger } = await startRide(sandbox);
  const [first, second] = [findRoadPoint(trip, 0.3), findRoadPoint(trip, 0.31)];
  const { url } = await passenger.call(shareTripContract, { id: trip.id });
  const car = await openAs(driver, `/app/trip/${trip.id}/live`, locatedAt(first));
  await page.goto(url);
  await expect(page.getByText(first.lat.toFixed(4))).toBeVisible();

  await car.context().setOffline(true);
  await car.context().setGeolocation(locatedAt(second).geolocation);
  await car.waitForEvent('requestfailed', {
    predicate: (request) => request.url().endsWith('/pings'),
    timeout: 30_000,
  });
  await car.context().setOffline(false);

  await expect(page.getByText(second.lat.toFixed(4))).toBeVisible({ timeout: 30_000 });
});

test('the share page is at most 150 KB of gzipped JavaScript', () => {
  expect(gzipSync(readFileSync('frontend/dist/share/index.js')).length).toBeLessThanOrEqual(150_000);
});
