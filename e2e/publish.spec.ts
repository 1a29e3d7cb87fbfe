// Publishing: one trip, a weekly series, editing, and the return.
import { listMyTripsContract } from '@carpool/domain/contracts/booking-contract';
import { getTripContract } from '@carpool/domain/contracts/trip-contract';
import { addVehicleContract } from '@carpool/domain/contracts/vehicle-contract';
import { toDate, toDay, toWeekday } from '@carpool/domain/utils/calendar-day';
import type { Page } from '@playwright/test';
import type { ApiClient, UserClient } from '../backend/harness/api-client';
import { bookSeat, driveTrip } from '../backend/harness/booking-fixtures';
import { findDateAhead, publishTrip } from '../backend/harness/trip-fixtures';
import { amount, button, text } from './booking-steps';
import { expect, expectAccessible, test } from './fixtures';
import { chooseDate, choosePlace, resultsPath, rideCards } from './search-steps';

async function createDriver(sandbox: ApiClient, name?: string) {
  const driver = await sandbox.createUser(name);
  await driver.call(addVehicleContract, { make: 'Kia', model: 'Carnival', colour: 'Blue', plate: 'K1A 234', seats: 7 });
  return driver;
}

async function listUpcoming(driver: UserClient) {
  const { trips } = await driver.call(listMyTripsContract, {});
  return Promise.all(trips.map(({ id }) => driver.call(getTripContract, { id })));
}

async function chooseEnds(page: Page, from: string, to: string) {
  await choosePlace(page, 'From', from);
  await choosePlace(page, 'To', to);
}

const price = (page: Page) => page.getByRole('textbox', { name: 'Price per seat' });
const DRIVER_TRIP = /\/drive$/;

test('check 2: Montréal to Québec, 3 seats at $20, is found with 3 free seats', async ({ sandbox, openAs }) => {
  const date = await findDateAhead(sandbox, 9);
  const page = await openAs(await sandbox.createUser('Odile Caron'), '/app/publish');
  await chooseEnds(page, 'montreal', 'Quebec City');
  await chooseDate(page, 'Date', date);
  await price(page).fill('20');

  // A first-time driver adds their car, and finds the form as they left it.
  await button(page, 'Add your vehicle').click();
  for (const [name, value] of Object.entries({ Make: 'Kia', Model: 'Soul', Colour: 'Red', plate: 'K1A 234' })) {
    await page.getByRole('textbox', { name }).fill(value);
  }
  await button(page, /^(Save|Add vehicle)/).click();
  await button(page, 'Publish trip').click();
  await expect(page).toHaveURL(DRIVER_TRIP);
  await button(page, 'Back').click();
  await expect(button(page, 'From, Choose a place')).toBeVisible();

  const searching = await openAs(await sandbox.createUser(), resultsPath('montreal-qc', 'quebec-qc', date));
  await expect(rideCards(searching).filter({ hasText: 'Odile Caron' })).toHaveText(
    /\$22\.00.*\$20\.00 \+ \$2\.00 fee.*8:00.a\.m\..*3 free seats/,
  );
});

test('check 3: Mondays and Fridays for 3 weeks make 6 trips', async ({ sandbox, openAs }) => {
  const soon = toDay(await findDateAhead(sandbox, 2));
  const monday = soon + 8 - toWeekday(soon);
  const driver = await createDriver(sandbox);
  const page = await openAs(driver, '/app/publish');
  await chooseEnds(page, 'sherbrooke', 'trois rivieres');
  await chooseDate(page, 'Date', toDate(monday));
  await page.getByRole('switch', { name: 'Repeat every week' }).click();
  await expect(page.getByRole('checkbox', { name: 'Monday' })).toBeChecked();
  await page.getByRole('checkbox', { name: 'Friday' }).click();
  await chooseDate(page, 'Until', toDate(monday + 20));
  await expect(text(page, '6 trips in all')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Publish weekly trips').click();

  await expect(text(page, '6 trips published')).toBeVisible();
  expect((await listUpcoming(driver)).map(({ departAt }) => departAt.slice(0, 16))).toEqual(
    [0, 4, 7, 11, 14, 18].map((days) => `${toDate(monday + days)}T08:00`),
  );
});

test('a price outside the range is refused as typed, and the chosen road is kept', async ({ sandbox, openAs }) => {
  const driver = await createDriver(sandbox);
  const page = await openAs(driver, '/app/publish');
  await chooseEnds(page, 'quebec city', 'montreal');
  await page.getByRole('radio', { name: 'Via A-40' }).click();
  await price(page).fill('45');
  await button(page, 'Publish trip').click();
  await expect(text(page, /^Price per seat: Set a seat price from \$\d+\.\d0 to \$\d+\.\d0/)).toBeVisible();
  await expect(price(page)).toHaveValue('$45.00');

  await price(page).fill('twenty');
  await button(page, 'Publish trip').click();
  await expect(text(page, 'Type an amount, such as $20.50.')).toBeVisible();
  await expect(price(page)).toHaveValue('twenty');

  await price(page).fill('20,50 $');
  await page.getByRole('checkbox', { name: 'Quiet ride' }).click();
  await button(page, 'Decrease Detour budget').click();
  await button(page, 'Publish trip').click();
  await expect(page).toHaveURL(DRIVER_TRIP);
  expect(await listUpcoming(driver)).toMatchObject([
    { seatPriceCents: 2050, via: 'A-40', prefs: ['quiet'], maxDetourMin: 10 },
  ]);
});

test('known tolls raise the prefilled price and can be changed, and a full van is warned', async ({
  sandbox,
  openAs,
}) => {
  const driver = await createDriver(sandbox);
  const page = await openAs(driver, '/app/publish');
  await chooseEnds(page, 'charlottetown', 'moncton');
  await expect(text(page, /Our estimate.*Confederation Bridge/)).toBeVisible();
  const suggested = (await text(page, /^Suggested:/).innerText()).replace('Suggested: ', '');
  await expect(price(page)).not.toHaveValue(suggested);

  const tolls = page.getByRole('textbox', { name: 'Tolls and ferry fares' });
  await tolls.fill('');
  await expect(price(page)).toHaveValue(suggested);
  await tolls.fill('30,5');
  await expect(amount(page, 'Tolls and ferries, $30.50')).toBeVisible();

  for (let seats = 4; seats <= 7; seats++) await button(page, 'Increase Seats offered').click();
  await expect(text(page, /no-profit limit/)).toBeVisible();
  await button(page, /^Set \$/).click();
  await expect(page.getByText(/no-profit limit/)).toBeHidden();
  await button(page, 'Publish trip').click();
  await expect(page).toHaveURL(DRIVER_TRIP);
  expect(await listUpcoming(driver)).toMatchObject([{ tollCents: 3050, seatsTotal: 7 }]);
});

test('stops are added, reordered and removed, and a place with no road says so', async ({ sandbox, openAs }) => {
  const driver = await createDriver(sandbox);
  const page = await openAs(driver, '/app/publish');
  await chooseEnds(page, 'windsor', 'iqaluit');
  await expect(text(page, /no road from Windsor/)).toBeVisible();
  await expect(button(page, 'Publish trip')).toBeDisabled();

  await choosePlace(page, 'To', 'yorkdale station');
  for (const stop of ['kitchener', 'london', 'sarnia']) await choosePlace(page, 'Add a stop', stop);
  await button(page, 'Remove stop 3').click();
  await button(page, 'Move stop 2 earlier').click();
  await button(page, 'Publish trip').click();
  await expect(page).toHaveURL(DRIVER_TRIP);
  expect(await listUpcoming(driver)).toMatchObject([
    { stops: [{ id: 'london-on' }, { id: 'kitchener-on' }], destPlace: { kind: 'meeting', city: 'Toronto' } },
  ]);
});

test('offline nothing is published, and after a lost reply it is published once', async ({ sandbox, openAs }) => {
  const driver = await createDriver(sandbox);
  const page = await openAs(driver, '/app/publish');
  await chooseEnds(page, 'sudbury', 'north bay');
  await expect(button(page, 'Publish trip')).toBeEnabled();
  await page.context().setOffline(true);
  await button(page, 'Publish trip').click();
  await expect(page.getByRole('alert')).toHaveText('No connection');
  await page.context().setOffline(false);
  await expect(page.getByRole('status').filter({ hasText: 'No connection' })).toHaveCount(0);
  expect(await listUpcoming(driver)).toEqual([]);

  await page.route('/trips', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Publish trip').click();
  await expect.poll(() => listUpcoming(driver)).toHaveLength(1);
  await button(page, 'Publish trip').click();
  await expect(page).toHaveURL(DRIVER_TRIP);
  expect(await listUpcoming(driver)).toHaveLength(1);
});

test('a past trip’s return is published in three taps, with its stops reversed', async ({ sandbox, openAs }) => {
  const driver = await sandbox.createUser();
  const stopIds = ['drummondville-qc', 'victoriaville-qc'];
  await driveTrip(driver, await publishTrip(driver, { stopIds, seatPriceCents: 2100, prefs: ['pets'] }));
  const page = await openAs(driver, '/app/trips');
  await page.getByRole('tab', { name: 'Driver' }).click();

  await page.getByRole('tab', { name: 'Past' }).click();
  await button(page, 'Publish the return').click();
  await button(page, 'Publish trip').click();

  await expect(page.getByRole('heading', { name: 'Québec → Montréal' })).toBeVisible();
  const [trip] = await listUpcoming(driver);
  expect(trip.stops.map(({ id }) => id)).toEqual(stopIds.toReversed());
  expect(trip).toMatchObject({ seatPriceCents: 2100, prefs: ['pets'] });
  expect(trip.departAt).toContain(`${await findDateAhead(sandbox, 1)}T08:00`);
});

test('a trip can be edited until it has a request', async ({ sandbox, openAs }) => {
  const driver = await sandbox.createUser();
  const trip = await publishTrip(driver);
  const page = await openAs(driver, `/app/trip/${trip.id}/drive`);
  await button(page, 'Edit this trip').click();
  await page.getByLabel('Time', { exact: true }).fill('14:45');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(page).toHaveURL(DRIVER_TRIP);
  await expect(text(page, /at 2:45.p\.m\./)).toBeVisible();

  await bookSeat(await sandbox.createUser(), trip);
  await page.goto(`/app/trip/${trip.id}/edit`);
  await expect(text(page, 'This trip can’t be changed')).toBeVisible();
});

test('editing and ending a series leave its booked trip alone', async ({ sandbox, openAs }) => {
  const driver = await sandbox.createUser();
  const repeat = { weekdays: [1, 2, 3, 4, 5, 6, 7], until: await findDateAhead(sandbox, 5) };
  await bookSeat(await sandbox.createUser(), await publishTrip(driver, { seatPriceCents: 2000, repeat }));
  const listPrices = async () => (await listUpcoming(driver)).map(({ seatPriceCents }) => seatPriceCents);
  const page = await openAs(driver, '/app/publish');
  const seriesRow = button(page, /Montréal.→ Québec.*until/);

  await seriesRow.click();
  await price(page).fill('15');
  await button(page, 'Save').click();
  await expect(text(page, 'Series saved. 1 booked trip stays as it was.')).toBeVisible();
  expect(await listPrices()).toEqual([2000, 1500, 1500]);

  await seriesRow.click();
  await price(page).fill('16');
  await button(page, 'End the series').click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'End the series' }).click();
  await expect(page).toHaveURL(/\/publish$/);
  await expect(seriesRow).toBeHidden();
  expect(await listPrices()).toEqual([2000]);
});
