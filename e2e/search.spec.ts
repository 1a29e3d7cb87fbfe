// Finding a ride: places, results, filters, alerts and Trip detail.
import { listMyBookingsContract } from '@carpool/domain/contracts/booking-contract';
import { searchContract } from '@carpool/domain/contracts/search-contract';
import { formatCents } from '@carpool/domain/utils/money';
import type { ApiClient } from '../backend/harness/api-client';
import { bookSeat, readIntents } from '../backend/harness/booking-fixtures';
import { findDateAhead, publishTrip, type TripRequest } from '../backend/harness/trip-fixtures';
import { amount, button, enterCard, text } from './booking-steps';
import { expect, expectAccessible, test } from './fixtures';
import { chooseDate, choosePlace, resultsPath, rideCards } from './search-steps';

const publishAs = async (sandbox: ApiClient, name: string, changes: Partial<TripRequest>) =>
  publishTrip(await sandbox.createUser(name), changes);

test('Belleville to Cornwall is booked on a Toronto to Montréal trip that lists no stop', async ({
  sandbox,
  openAs,
}) => {
  const date = await findDateAhead(sandbox, 4);
  const trip = await publishAs(sandbox, 'Noor Haddad', { originId: 'toronto-on', destId: 'montreal-qc', date });
  const { matches } = await sandbox.call(searchContract, { from: 'belleville-on', to: 'cornwall-on', date });
  const match = matches.find((found) => found.trip.id === trip.id);
  const passenger = await sandbox.createUser();
  const page = await openAs(passenger);

  await choosePlace(page, 'From', ' BELLEVILLE');
  await choosePlace(page, 'To', 'cornwall ontario');
  await chooseDate(page, 'Date', date);
  await button(page, 'Search').click();
  const card = rideCards(page).filter({ hasText: 'Noor Haddad' });
  await expect(card).toContainText(/at Belleville.*at Cornwall/);
  await expect(card).toContainText(formatCents(match.totalCents, 'en'));
  await expect(card).toContainText('Part of a Toronto → Montréal trip');
  await card.click();

  await expect(text(page, /pay for that part only/)).toBeVisible();
  await expect(amount(page, /^1 seat ×/)).toContainText(formatCents(match.seatPriceCents, 'en'));
  await button(page, 'Book').click();
  await enterCard(page, '4242424242424242');
  await button(page, /^Pay /).click();
  await expect(page.getByRole('heading', { name: 'Request sent' })).toBeVisible();

  const [booking] = (await passenger.call(listMyBookingsContract, {})).bookings;
  expect([booking.pickup.city, booking.dropoff.city, booking.pickupAt]).toEqual([
    'Belleville',
    'Cornwall',
    match.pickup.at,
  ]);
  expect(booking.totalCents + booking.discountCents).toBe(match.totalCents);
  expect(booking.subtotalCents).toBeLessThan(trip.seatPriceCents / 1.5);
  expect(await readIntents(passenger)).toMatchObject([{ authorisedCents: booking.totalCents }]);
});

test('sorts, filters and the day strip change the rides shown', async ({ sandbox, openAs }) => {
  const [date, nextDate] = [await findDateAhead(sandbox, 4), await findDateAhead(sandbox, 5)];
  const road = { originId: 'calgary-ab', destId: 'edmonton-ab', date };
  await publishAs(sandbox, 'Early', { ...road, time: '07:00', seatPriceCents: 2500 });
  await publishAs(sandbox, 'Cheap', { ...road, time: '13:00', seatPriceCents: 1500, prefs: ['pets'] });
  await publishAs(sandbox, 'Late', { ...road, time: '18:20', seatPriceCents: 2000, prefs: ['pets', 'quiet'] });
  await publishAs(sandbox, 'Next', { ...road, date: nextDate, seatPriceCents: 1200 });
  const page = await openAs(await sandbox.createUser(), `${resultsPath(road.originId, road.destId, date)}&time=18:00`);
  const cards = rideCards(page);
  const chip = (name: string | RegExp) => page.getByRole('checkbox', { name }).last();

  await expect(cards).toHaveText([/Late.*\$22\.00.*\$20\.00 \+ \$2\.00 fee.*20.min after your time/, /Cheap/, /Early/]);
  await page.getByRole('tab', { name: 'Cheapest' }).click();
  await expect(cards).toHaveText([/Cheap/, /Late/, /Early/]);
  await page.getByRole('tab', { name: 'Earliest' }).click();
  await expect(cards).toHaveText([/Early/, /Cheap/, /Late/]);

  await chip('Pets').click();
  await expect(cards).toHaveText([/Cheap/, /Late/]);
  await chip('Morning').click();
  await expect(text(page, 'No rides match your filters')).toBeVisible();
  await button(page, 'Clear filters').click();

  await button(page, 'Filters').click();
  await page.getByLabel('Not before').fill('12:30');
  await expect(button(page, 'Show 2 rides')).toBeVisible();
  // Above Late's seat price, and below its price with the fee.
  await page.getByLabel('Maximum price').fill('21,50 $');
  await expect(button(page, 'Show 1 ride')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Show 1 ride').click();
  await expect(cards).toHaveText([/Cheap/]);
  await chip('Up to $21.50').click();
  await chip(/^12:30/).click();
  await expect(cards).toHaveCount(3);

  await page.getByRole('tab', { name: '1 ride, from $13.20' }).click();
  await expect(cards).toHaveText([/Next/]);
  await button(page, 'Swap departure and arrival').click();
  await expect(page.getByRole('heading', { name: 'Edmonton → Calgary' })).toBeVisible();
  await expect(cards).toHaveCount(0);
});

test('a long list comes a page at a time', async ({ sandbox, openAs }) => {
  const road = { originId: 'winnipeg-mb', destId: 'brandon-mb', date: await findDateAhead(sandbox, 4) };
  await Promise.all(Array.from({ length: 23 }, (_, index) => publishAs(sandbox, `Driver ${index}`, road)));
  const page = await openAs(await sandbox.createUser(), resultsPath(road.originId, road.destId, road.date));

  await expect(rideCards(page)).toHaveCount(20);
  await button(page, 'Show more').click();
  await expect(rideCards(page)).toHaveCount(23);
  expect(new Set(await rideCards(page).allInnerTexts()).size).toBe(23);
});

test('a search from the current position measures from it, and the pickup filter does too', async ({
  sandbox,
  openAs,
}) => {
  const date = await findDateAhead(sandbox, 6);
  await publishAs(sandbox, 'Gwen Price', { originId: 'halifax-ns', destId: 'moncton-nb', date });
  const inTruro = { geolocation: { latitude: 45.365, longitude: -63.265 }, permissions: ['geolocation'] };
  const page = await openAs(await sandbox.createUser(), '/app/', inTruro);

  await button(page, /^From,/).click();
  await button(page, 'Use my current position').click();
  await expect(button(page, /^From,.*Truro/)).toBeVisible();
  await choosePlace(page, 'To', 'moncton');
  await chooseDate(page, 'Date', date);
  await button(page, 'Search').click();
  await expect(rideCards(page)).toHaveText([/Gwen Price.*km from you/]);
  await rideCards(page).click();
  const map = page.getByRole('group', { name: 'Map of the meeting points' });
  await map.scrollIntoViewIfNeeded();
  await expect(map.getByRole('img', { name: 'Your position' })).toBeInViewport();
  await button(page, 'Back').last().click();

  await button(page, 'Filters').click();
  await page.getByRole('checkbox', { name: /^2.km/ }).click();
  await button(page, 'No rides').click();
  await expect(text(page, 'No rides match your filters')).toBeVisible();
});

test('an alert is saved on an empty route, fires on a publish, and leads to the ride', async ({ sandbox, openAs }) => {
  const date = await findDateAhead(sandbox, 4);
  const passenger = await sandbox.createUser();
  const page = await openAs(passenger);
  await choosePlace(page, 'From', 'thunder bay');
  await choosePlace(page, 'To', 'kenora');
  await chooseDate(page, 'Date', date);
  await button(page, 'Search').click();

  await expect(text(page, 'No rides yet on this route')).toBeVisible();
  await button(page, 'Save an alert').click();
  await expect(text(page, 'Alert saved')).toBeVisible();
  await expectAccessible(page);
  await publishAs(sandbox, 'Ivan Bell', { originId: 'thunder-bay-on', destId: 'kenora-on', date });
  await expect.poll(() => sandbox.readOutbox(passenger.user.contact)).toEqual([expect.stringContaining('Kenora')]);

  await page.goto('/app/');
  await expect(button(page, /Thunder Bay.→ Kenora.*1 seat/)).toBeVisible();
  await button(page, 'Route alerts').click();
  await button(page, /Ride found/).click();
  await expect(rideCards(page)).toHaveText([/Ivan Bell/]);
  await button(page, 'Back').click();
  await button(page, /^Remove the alert/).click();
  await expect(text(page, 'No alerts')).toBeVisible();
});

test('the meeting point and seats chosen on Trip detail reach Checkout', async ({ sandbox, openAs }) => {
  const trip = await publishAs(sandbox, 'Hana Ito', { originId: 'toronto-on', destId: 'ottawa-on', seatsTotal: 4 });
  await bookSeat(await sandbox.createUser(), trip, { seatNumbers: [1] });
  const page = await openAs(await sandbox.createUser(), `/app/trip/${trip.id}?seats=2`);
  const seat = (number: number) => page.getByRole('checkbox', { name: `Seat ${number}` });

  await expect(seat(1)).toBeDisabled();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveText(['2', '3']);
  await seat(2).click();
  await seat(3).click();
  await expect(button(page, 'Book')).toBeDisabled();
  await seat(4).click();

  const pin = page.getByRole('group', { name: 'Map of the meeting points' }).getByRole('button').last();
  const meetingPoint = await pin.getAttribute('aria-label');
  await pin.press('Enter');
  await expect(amount(page, /^Discount/)).toBeVisible();
  await expect(page.getByRole('radio', { name: meetingPoint })).toBeChecked();
  const total = await amount(page, /^Total,/).getAttribute('aria-label');
  await button(page, 'Book').click();
  await expect(page).toHaveURL(/checkout.*seatNumbers=4/);
  await expect(text(page, meetingPoint)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Checkout' })).toBeVisible();
  await expect(amount(page, total)).toBeVisible();
});

for (const words of [
  {
    locale: 'en-CA',
    own: 'Your trip',
    passed: 'This date has passed',
    alert: 'Save an alert',
    search: /^Search on/,
    ride: /^See 1 ride/,
  },
  {
    locale: 'fr-CA',
    own: 'Votre trajet',
    passed: 'Cette date est passée',
    alert: 'Créer une alerte',
    search: /^Chercher le/,
    ride: /^Voir 1 trajet/,
  },
]) {
  const { locale } = words;

  test(`a driver’s own trip is listed and marked as theirs (${locale})`, async ({ sandbox, openAs }) => {
    const road = { originId: 'winnipeg-mb', destId: 'brandon-mb', date: await findDateAhead(sandbox, 4) };
    const driver = await sandbox.createUser('Mia Chen');
    await publishTrip(driver, road);
    await publishAs(sandbox, 'Omar Ali', road);
    const page = await openAs(driver, resultsPath(road.originId, road.destId, road.date), { locale });

    await expect(rideCards(page).filter({ hasText: 'Mia Chen' })).toContainText(words.own);
    await expect(rideCards(page).filter({ hasText: 'Omar Ali' })).not.toContainText(words.own);
  });

  test(`a past date leads to a day still to come, not to an alert (${locale})`, async ({ sandbox, openAs }) => {
    const path = resultsPath('thunder-bay-on', 'kenora-on', await findDateAhead(sandbox, -2));
    const page = await openAs(await sandbox.createUser(), path, { locale });

    await expect(text(page, words.passed)).toBeVisible();
    await expect(button(page, words.alert)).toBeHidden();
    await button(page, words.search).click();
    await expect(button(page, words.alert)).toBeVisible();

    await publishAs(sandbox, 'Ivan Bell', { originId: 'thunder-bay-on', destId: 'kenora-on' });
    await page.goto(path);
    await button(page, words.ride).click();
    await expect(rideCards(page)).toHaveText([/Ivan Bell/]);
  });
}

test('the day strip shows fewer days in a browser’s larger text', async ({ sandbox, openAs }) => {
  const path = resultsPath('toronto-on', 'montreal-qc', await findDateAhead(sandbox, 4));
  const page = await openAs(await sandbox.createUser(), path);
  const days = page.getByRole('tablist', { name: 'Days' }).getByRole('tab');
  await expect(days).toHaveCount(5);

  const browser = await page.context().newCDPSession(page);
  await browser.send('Page.setFontSizes', { fontSizes: { standard: 26 } });
  await page.reload();
  await expect(days).toHaveCount(3);
});
