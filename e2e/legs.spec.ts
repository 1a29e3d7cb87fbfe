// A passenger's own leg of a trip: its ferries, its map and its road.
import { publishTrip } from '../backend/harness/trip-fixtures';
import { text } from './booking-steps';
import { expect, expectAccessible, test } from './fixtures';
import { resultsPath, rideCards } from './search-steps';

const LANGUAGES = [
  {
    locale: 'en-CA',
    map: 'Map of the route',
    fare: 'Ferry: about $20.00 extra per person',
    crossing: 'Ferry · 2 h 5 min with check-in',
    notice: 'pays the ferry about $20.00',
    ferry: /ferry/i,
    centre: 'Truro centre',
  },
  {
    locale: 'fr-CA',
    map: 'Carte de l’itinéraire',
    fare: 'Traversier : env. 20,00 $ en sus par personne',
    crossing: 'Traversier · 2 h 5 min avec l’embarquement',
    notice: 'y paie environ 20,00 $',
    ferry: /traversier/i,
    centre: 'Truro (centre)',
  },
];

for (const { locale, ...words } of LANGUAGES) {
  test(`a ferry is priced, drawn and timed before booking (${locale})`, async ({ sandbox, openAs }) => {
    const road = { originId: 'vancouver-bc', destId: 'victoria-bc' };
    const trip = await publishTrip(await sandbox.createUser('Kai Wong'), road);
    const path = resultsPath(road.originId, road.destId, trip.departAt.slice(0, 10));
    const page = await openAs(await sandbox.createUser(), path, { locale });
    const card = rideCards(page).filter({ hasText: 'Kai Wong' });

    await expect(card).toContainText(words.fare);
    await card.click();
    await expect(text(page, words.notice)).toBeVisible();
    await expect(text(page, words.crossing)).toBeVisible();
    await expect(text(page, `Via ${trip.via}`)).toBeVisible();
    await expect(page.getByRole('group', { name: words.map }).locator('path[stroke="var(--blue)"]')).toBeVisible();
    await expectAccessible(page);
  });

  test(`a short leg has its own map, and not the trip’s ferry or road (${locale})`, async ({ sandbox, openAs }) => {
    const trip = await publishTrip(await sandbox.createUser(), { originId: 'halifax-ns', destId: 'st-johns-nl' });
    const path = `/app/trip/${trip.id}?from=truro-ns&to=antigonish-ns`;
    const page = await openAs(await sandbox.createUser(), path, { locale });
    const pin = (name: string) => page.getByRole('group', { name: words.map }).getByRole('img', { name });

    const [pickup, dropoff] = [await pin('Truro').boundingBox(), await pin('Antigonish').boundingBox()];
    expect(dropoff.x - pickup.x).toBeGreaterThan(200);
    await expect(page.getByText(words.ferry)).toHaveCount(0);
    await expect(page.getByText(/^Via /)).toHaveCount(0);
    await expect(page.getByRole('img', { name: words.centre })).toBeVisible();
  });
}

test('each crossing stands between the stops that it joins, also on a way back', async ({ sandbox, openAs }) => {
  const road = { originId: 'vancouver-bc', stopIds: ['victoria-bc'], destId: 'abbotsford-bc' };
  const trip = await publishTrip(await sandbox.createUser(), road);
  const page = await openAs(await sandbox.createUser(), `/app/trip/${trip.id}`);
  const rows = page.getByText(/^((Vancouver|Victoria|Abbotsford), BC|Ferry · .*)$/);
  const itinerary = page.getByRole('group', { name: 'Map of the route' }).locator('..').locator(rows);

  await expect(itinerary).toHaveText([/Vancouver/, /Ferry/, /Victoria/, /Ferry/, /Abbotsford/]);
  await page.goto(`/app/trip/${trip.id}?from=victoria-bc`);
  await expect(itinerary).toHaveText([/Vancouver/, /Victoria/, /Ferry/, /Abbotsford/]);
});
