import { endSeriesContract } from '@carpool/domain/contracts/series-contract';
import { getProfileContract, setPhotoContract, updateMeContract } from '@carpool/domain/contracts/user-contract';
import {
  addVehicleContract,
  listVehiclesContract,
  removeVehicleContract,
} from '@carpool/domain/contracts/vehicle-contract';
import sharp from 'sharp';
import { createPicture } from '../../harness/pictures';
import { startTestApp, type TestApp } from '../../harness/test-app';
import { findDateAhead, publishTrip } from '../../harness/trip-fixtures';

let server: TestApp;
beforeAll(async () => {
  server = await startTestApp();
});
afterAll(() => server.stop());

const CAR = { make: 'Toyota', model: 'Corolla', colour: 'Blue', plate: ' abc  123 ', seats: 4 };

test('a profile is tidied as it is saved, and its public form holds no contact', async () => {
  const user = await server.signIn('private@example.com');
  await user.call(updateMeContract, {
    name: '  E\u0301lise   <b>Test</b> ',
    roles: ['passenger', 'driver'],
    prefs: ['quiet', 'pets', 'quiet'],
  });
  const profile = await server.call(getProfileContract, { id: user.id });
  expect(profile).toMatchObject({
    name: 'Élise <b>Test</b>',
    roles: ['driver', 'passenger'],
    prefs: ['pets', 'quiet'],
    ratingAvg: 0,
  });
  expect(JSON.stringify(profile)).not.toMatch(/private@|authUid|strikes/);
});

test('a user cannot grant themselves verification or the agent role', async () => {
  const user = await server.signIn();
  const wish = { name: 'Test', idStatus: 'verified', isAgent: true };
  expect(await user.call(updateMeContract, wish)).toMatchObject({ name: 'Test', idStatus: 'none', isAgent: false });
});

test('a photo loses its EXIF data, and a new one erases the old', async () => {
  const user = await server.createUser();
  const photo = await sharp(await createPicture())
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '45/1 30/1 0/1' } })
    .toBuffer();
  expect((await sharp(photo).metadata()).exif).toBeDefined();
  const { photoUrl } = await user.call(setPhotoContract, {}, { files: { photo } });
  const served = await sharp(Buffer.from(await (await fetch(server.url + photoUrl)).arrayBuffer())).metadata();
  expect([served.format, served.width, served.exif]).toEqual(['jpeg', 320, undefined]);
  await user.call(setPhotoContract, {}, { files: { photo: await createPicture() } });
  expect((await fetch(server.url + photoUrl)).status).toBe(404);
});

test('only its owner can remove a vehicle', async () => {
  const [owner, other] = [await server.createUser(), await server.createUser()];
  const vehicle = await owner.call(addVehicleContract, CAR);
  expect(vehicle.plate).toBe('ABC 123');
  expect((await other.attempt(removeVehicleContract, vehicle)).status).toBe(404);
  await owner.call(removeVehicleContract, vehicle);
  expect(await owner.call(listVehiclesContract, {})).toEqual({ vehicles: [] });
});

test('a vehicle stays while a series would go on making trips with it', async () => {
  const driver = await server.createUser();
  const { id: vehicleId } = await driver.call(addVehicleContract, CAR);
  const { seriesId } = await publishTrip(driver, {
    vehicleId,
    repeat: { weekdays: [1], until: await findDateAhead(driver, 100) },
  });
  expect((await driver.attempt(removeVehicleContract, { id: vehicleId })).error?.code).toBe('vehicle_in_series');
  await driver.call(endSeriesContract, { id: seriesId! });
  expect((await driver.attempt(removeVehicleContract, { id: vehicleId })).status).toBe(200);
});

describe('an Idempotency-Key', () => {
  const keyed = { headers: { 'Idempotency-Key': 'one' } };

  test('makes parallel repeats return the first result', async () => {
    const user = await server.createUser();
    const results = await Promise.all([1, 2, 3, 4].map(() => user.call(addVehicleContract, CAR, keyed)));
    expect(new Set(results.map(({ id }) => id)).size).toBe(1);
    expect((await user.call(listVehiclesContract, {})).vehicles).toHaveLength(1);
  });

  test('belongs to one user and one request', async () => {
    const [first, second] = [await server.createUser(), await server.createUser()];
    await first.call(addVehicleContract, CAR, keyed);
    expect((await second.call(addVehicleContract, CAR, keyed)).ownerId).toBe(second.id);
    expect((await first.attempt(addVehicleContract, { ...CAR, seats: 2 }, keyed)).error?.code).toBe(
      'idempotency_key_reused',
    );
  });
});
