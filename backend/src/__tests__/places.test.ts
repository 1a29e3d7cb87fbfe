import {
  getBaseMapContract,
  getDirectionsContract,
  getPlaceContract,
  suggestPlacesContract,
} from '@carpool/domain/contracts/place-contract';
import { startTestApp, type TestApp } from '../../harness/test-app';
import { decodePath, isInBox } from '../geo/geometry';

let server: TestApp;
beforeAll(async () => {
  server = await startTestApp();
});
afterAll(() => server.stop());

test('places come in the caller’s language', async () => {
  const [first] = await server.call(
    suggestPlacesContract,
    { q: 'sudbury' },
    { headers: { 'Accept-Language': 'fr-CA' } },
  );
  expect(first).toMatchObject({ label: 'Grand Sudbury, ON', province: 'ON', timeZone: 'America/Toronto' });
  expect(await server.call(getPlaceContract, { placeId: 'at:45.5:-73.57' })).toMatchObject({ city: 'Montréal' });
});

test('directions carry the price range, the other highway and the ferry', async () => {
  const toQuebec = await server.call(getDirectionsContract, { places: ['montreal-qc', 'quebec-qc'] });
  expect(toQuebec).toMatchObject({
    suggestedCents: 1800,
    minCents: 900,
    maxCents: 2700,
    alternatives: [{ via: 'A-40' }],
  });
  const toVictoria = await server.call(getDirectionsContract, { places: ['vancouver-bc', 'victoria-bc'] });
  expect(toVictoria).toMatchObject({ ferries: [{ perPersonCents: 2000 }], tolls: [{ kind: 'ferry', cents: 8500 }] });
});

test.each([
  [['ottawa-on', 'iqaluit-nu'], 'no_route'],
  [['ottawa-on', 'atlantis'], 'unknown_place'],
  [['ottawa-on'], 'invalid_input'],
  [Array<string>(8).fill('ottawa-on'), 'invalid_input'],
])('directions for %j are refused with %s', async (places, code) => {
  expect(await server.attempt(getDirectionsContract, { places })).toMatchObject({ status: 400, error: { code } });
});

test('the base map covers its box, and stays small at any size', async () => {
  const map = await server.call(getBaseMapContract, { west: -74, south: 45.3, east: -71, north: 47 });
  expect(map.towns.slice(0, 2).map(({ name }) => name)).toEqual(['Montréal', 'Québec']);
  expect(map.highways.length).toBeGreaterThan(20);
  expect(map.highways.flatMap(decodePath).every((point) => isInBox(point, [-74.5, 44.8, -70.5, 47.5]))).toBe(true);

  const world = await server.call(getBaseMapContract, { west: -180, south: -90, east: 180, north: 90 });
  expect(world.land.length).toBeGreaterThan(0);
  for (const drawn of [map, world]) expect(JSON.stringify(drawn).length).toBeLessThan(100_000);
  expect((await server.attempt(getBaseMapContract, { west: 1, south: 0, east: 0, north: 1 })).status).toBe(400);
});
