// Reviews, and the rating that follows from them.
import { getBookingContract } from '@carpool/domain/contracts/booking-contract';
import { listReviewsContract, reviewBookingContract } from '@carpool/domain/contracts/review-contract';
import { getProfileContract } from '@carpool/domain/contracts/user-contract';
import { confirmSeat, driveTrip } from '../../harness/booking-fixtures';
import { startTestApp, type TestApp } from '../../harness/test-app';
import { publishTrip } from '../../harness/trip-fixtures';
import { eraseSafetyRecords } from '../service/safety-retention-service';

const DAY_MIN = 24 * 60;

let sandbox: TestApp;
beforeAll(async () => void (sandbox = await startTestApp()));
afterAll(() => sandbox.stop());

async function fillCar(passengerCount: number) {
  const driver = await sandbox.createUser('Luc');
  const trip = await publishTrip(driver);
  const seats = [];
  for (let seat = 1; seat <= passengerCount; seat++) {
    const passenger = await sandbox.createUser(`Passenger ${seat}`);
    seats.push({ passenger, id: (await confirmSeat(passenger, driver, trip, { seatNumbers: [seat] })).id });
  }
  return { driver, trip, seats };
}

test('each side rates a completed booking once, and nobody else can', async () => {
  const { driver, trip, seats } = await fillCar(1);
  const { passenger, id } = seats[0]!;
  const rate = (user = passenger, stars = 4) => user.attempt(reviewBookingContract, { id, stars });
  expect((await rate()).error?.code).toBe('review_too_early');
  await driveTrip(driver, trip);

  for (const stars of [0, 6, 4.5]) expect((await rate(passenger, stars)).error?.fields).toHaveProperty('stars');
  expect((await rate(await sandbox.createUser())).status).toBe(404);
  expect((await rate()).data).toMatchObject({
    bookingId: id,
    authorId: passenger.id,
    subjectId: driver.id,
    stars: 4,
    text: '',
  });
  expect(await rate(passenger, 1)).toMatchObject({ status: 409, error: { code: 'already_reviewed' } });
  expect((await passenger.call(getBookingContract, { id })).actions).not.toContain('review');
  expect((await rate(driver, 5)).data).toMatchObject({ subjectId: passenger.id, authorRole: 'driver' });

  expect(await sandbox.call(getProfileContract, { id: driver.id })).toMatchObject({ ratingAvg: 4, ratingCount: 1 });
  expect(await sandbox.call(getProfileContract, { id: passenger.id })).toMatchObject({ ratingAvg: 5, ratingCount: 1 });
});

test('the average comes from the exact sum, and the list is paged, newest first', async () => {
  const { driver, trip, seats } = await fillCar(3);
  await driveTrip(driver, trip);
  for (const [index, { passenger, id }] of seats.entries()) {
    await passenger.call(reviewBookingContract, { id, stars: [5, 4, 5][index]!, text: ` Ride ${index} ` });
  }

  expect(await sandbox.call(getProfileContract, { id: driver.id })).toMatchObject({ ratingAvg: 4.7, ratingCount: 3 });
  const first = await sandbox.call(listReviewsContract, { id: driver.id, limit: 2 });
  await eraseSafetyRecords(sandbox.app.db, seats[0]!.passenger.id);
  const second = await sandbox.call(listReviewsContract, { id: driver.id, limit: 2, cursor: first.nextCursor! });
  expect(first.reviews.map(({ text }) => text)).toEqual(['Ride 2', 'Ride 1']);
  expect(second).toMatchObject({ reviews: [{ stars: 5, text: '' }], nextCursor: null });
});

test('a review holds 500 characters, and comes within 14 days', async () => {
  const { driver, trip, seats } = await fillCar(1);
  const { passenger, id } = seats[0]!;
  await driveTrip(driver, trip);
  await sandbox.advance(14 * DAY_MIN - 1);

  expect((await passenger.attempt(reviewBookingContract, { id, stars: 5, text: 'a'.repeat(501) })).status).toBe(400);
  await passenger.call(reviewBookingContract, { id, stars: 5, text: '👍'.repeat(500) });
  await sandbox.advance(2);
  expect((await driver.attempt(reviewBookingContract, { id, stars: 5 })).error?.code).toBe('booking_feedback_closed');
});
