// Every page of the app, opened by its link: dark when the device is, accessible, and within a narrow screen.
import { listThreadsContract } from '@carpool/domain/contracts/chat-contract';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { require as requireTypeScript } from 'tsx/cjs/api';
import type { ApiClient, UserClient } from '../backend/harness/api-client';
import { confirmSeat, driveTrip } from '../backend/harness/booking-fixtures';
import { findDateAhead, publishTrip } from '../backend/harness/trip-fixtures';
import { expect, expectAccessible, test } from './fixtures';

const MAX_FIRST_LOAD_BYTES = 800_000;
// The app is a CommonJS package, whose TypeScript Playwright can't import from here.
const { Tabs, ...STACK_PATHS } = requireTypeScript('../frontend/src/router/routes.ts', import.meta.url).PATHS;
const DRIVERS_PAGES = ['Publish', 'EditTrip', 'Republish', 'Series', 'DriverTrip', 'Earnings', 'Vehicles'];

/** A driver and a passenger with a past and a coming trip, and the links that each can open. */
async function listVisits(sandbox: ApiClient): Promise<[UserClient, string[]][]> {
  const [driver, passenger] = [
    await sandbox.createUser('Marie-Ève Tremblay-Gagnon'),
    await sandbox.createUser('Ana Roy'),
  ];
  const past = await publishTrip(driver);
  const pastBooking = await confirmSeat(passenger, driver, past);
  await driveTrip(driver, past);
  const trip = await publishTrip(driver, { stopIds: ['drummondville-qc'], prefs: ['pets', 'quiet'] });
  const booking = await confirmSeat(passenger, driver, trip);
  const repeat = { weekdays: [1, 2, 3, 4, 5, 6, 7], until: await findDateAhead(driver, 7) };
  const weekly = await publishTrip(driver, { date: await findDateAhead(driver, 5), repeat });
  const { threads } = await passenger.call(listThreadsContract, {});

  const ids = {
    EditTrip: weekly.id,
    Series: weekly.seriesId,
    BookingConfirmed: booking.id,
    Booking: booking.id,
    Receipt: pastBooking.id,
    Review: pastBooking.id,
    Thread: threads.find(({ tripId }) => tripId === trip.id).id,
    Person: driver.id,
    Reviews: driver.id,
  };
  const queries = {
    Results: `?from=montreal-qc&to=quebec-qc&date=${trip.departAt.slice(0, 10)}&seats=1`,
    Checkout: '?pickupId=montreal-qc&dropoffId=quebec-qc&seatNumbers=2',
  };
  const pages = Object.entries<string>({ ...Tabs.screens, ...STACK_PATHS });
  const listLinks = (forDriver: boolean) =>
    pages
      .filter(([name]) => DRIVERS_PAGES.includes(name) === forDriver)
      .map(
        ([name, path]) =>
          `/app/${path.replace(':way', 'return').replace(/:\w+/, ids[name] ?? trip.id)}${queries[name] ?? ''}`,
      );
  return [
    [passenger, listLinks(false)],
    [driver, listLinks(true)],
  ];
}

async function openLink(page: Page, link: string) {
  await page.goto(link);
  await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
  await expect(page.getByRole('progressbar', { name: /Loading|Chargement/ })).toHaveCount(0);
  await expect(page.getByText(/could not load|chargement a échoué|hit a problem|a eu un problème/)).toHaveCount(0);
  if (!link.endsWith('/support')) expect(page.url()).toContain(link.split('?')[0]);
  if (process.env.SCREENSHOTS_DIR) {
    const name = `${test.info().tags[0].slice(1)}${link.replace(/\/app|[\da-f-]{36}|\?.*/g, '').replace(/\/+/g, '-')}`;
    await page.waitForLoadState('networkidle');
    await page.screenshot({ path: `${process.env.SCREENSHOTS_DIR}/${name}.png` });
  }
}

/** The mean brightness of what is on screen, from 0 to 255. */
async function measureBrightness(page: Page) {
  const { channels } = await sharp(await page.screenshot()).stats();
  return (channels[0].mean + channels[1].mean + channels[2].mean) / 3;
}

test.describe.configure({ timeout: 600_000 });

test(
  'acceptance check 12: every screen is dark on a dark device',
  { tag: '@dark' },
  async ({ openAs, page, sandbox }) => {
    await page.emulateMedia({ colorScheme: 'dark' });
    await openLink(page, '/app/');
    expect(await measureBrightness(page), 'sign-in').toBeLessThan(80);

    for (const [user, links] of await listVisits(sandbox)) {
      const window = await openAs(user, '/app/', { colorScheme: 'dark' });
      for (const link of links) {
        await openLink(window, link);
        expect.soft(await measureBrightness(window), link).toBeLessThan(80);
        await expectAccessible(window);
      }
    }
  },
);

test('every screen is light and fits 320 points in French', { tag: '@narrow' }, async ({ openAs, sandbox }) => {
  for (const [user, links] of await listVisits(sandbox)) {
    const window = await openAs(user, '/app/', { locale: 'fr-CA', viewport: { width: 320, height: 680 } });
    for (const link of links) {
      await openLink(window, link);
      expect.soft(await measureBrightness(window), link).toBeGreaterThan(140);
      expect.soft(await window.evaluate(listOverflowingTexts), link).toEqual([]);
      await expectAccessible(window);
    }
  }
});

/** Runs in the page. Rows that scroll sideways may run off the edge. */
function listOverflowingTexts() {
  const scrolls = (element: Element | null): boolean =>
    element !== null && (getComputedStyle(element).overflowX === 'auto' || scrolls(element.parentElement));
  return [...document.querySelectorAll('[dir=auto]')]
    .filter((text) => text.getBoundingClientRect().right > window.innerWidth + 1 && !scrolls(text))
    .map((text) => text.textContent);
}

test('the first load is within its budget of gzipped JavaScript', async ({ openAs, sandbox }) => {
  const page = await openAs(await sandbox.createUser(), '/app/', { serviceWorkers: 'block' });
  await expect(page.getByRole('tab', { name: 'Search' })).toBeVisible();

  const sizes = await page.evaluate(() =>
    (performance.getEntriesByType('resource') as PerformanceResourceTiming[])
      .filter(({ name }) => name.endsWith('.js'))
      .map(({ encodedBodySize }) => encodedBodySize),
  );
  expect(sizes).not.toEqual([]);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(MAX_FIRST_LOAD_BYTES);
});
