import { cancelTripContract, listMyTripsContract } from '@carpool/domain/contracts/booking-contract';
import { editSeriesContract, endSeriesContract, listSeriesContract } from '@carpool/domain/contracts/series-contract';
import { getTripContract, publishTripContract } from '@carpool/domain/contracts/trip-contract';
import { toDate, toDay, toWeekday } from '@carpool/domain/utils/calendar-day';
import type { UserClient } from '../../harness/api-client';
import { advanceTo, bookSeat } from '../../harness/booking-fixtures';
import { startTestApp, type TestApp } from '../../harness/test-app';
import { draftTrip, findClockChange, findDateAhead, findMatch, publishTrip } from '../../harness/trip-fixtures';

const [MONDAY, WEDNESDAY, FRIDAY, SUNDAY] = [1, 3, 5, 7];
const WEEK_MIN = 7 * 24 * 60;

let server: TestApp;
beforeAll(async () => {
  server = await startTestApp();
});
afterAll(() => server.stop());

/** Dates counted from a Monday two to eight days away. */
async function countFromMonday() {
  const soon = toDay(await findDateAhead(server, 2));
  return (days: number) => toDate(soon + ((8 - toWeekday(soon)) % 7) + days);
}

async function publishSeries(date: string, weekdays: number[], until: string, time = '08:00') {
  const driver = await server.createUser();
  const { trips } = await driver.call(
    publishTripContract,
    await draftTrip(driver, { date, time, repeat: { weekdays, until } }),
  );
  return { driver, trips, series: (await driver.call(listSeriesContract, {})).series[0]! };
}

async function listUpcoming(driver: UserClient) {
  const { trips } = await driver.call(listMyTripsContract, { when: 'upcoming' });
  return trips.map(({ departAt }) => departAt.slice(0, 16));
}

test('Monday and Friday for three weeks makes six trips', async () => {
  const on = await countFromMonday();
  const { trips, series } = await publishSeries(on(0), [FRIDAY, MONDAY, FRIDAY], on(20));
  expect(trips.map(({ departAt }) => departAt.slice(0, 10))).toEqual([0, 4, 7, 11, 14, 18].map(on));
  expect(new Set(trips.map(({ seriesId }) => seriesId))).toEqual(new Set([series.id]));
  expect(await findMatch(server, trips[5]!)).toBeDefined();
});

test('a series with no day in it, or one that overlaps a trip, creates nothing', async () => {
  const on = await countFromMonday();
  const driver = await server.createUser();
  await publishTrip(driver, { date: on(7), time: '09:00' });
  const attempt = async (weekdays: number[], until: string) =>
    (await driver.attempt(publishTripContract, await draftTrip(driver, { date: on(0), repeat: { weekdays, until } })))
      .error?.code;
  expect(await attempt([FRIDAY], on(2))).toBe('empty_series');
  expect(await attempt([MONDAY], on(-1))).toBe('empty_series');
  expect(await attempt([MONDAY], on(20))).toBe('trips_overlap');
  expect(await listUpcoming(driver)).toHaveLength(1);
  expect((await driver.call(listSeriesContract, {})).series).toEqual([]);
});

test('editing a series rewrites its unbooked trips, and leaves booked and cancelled ones alone', async () => {
  const on = await countFromMonday();
  const { driver, trips, series } = await publishSeries(on(0), [MONDAY, FRIDAY], on(14));
  await bookSeat(await server.createUser(), trips[1]!);
  await driver.call(cancelTripContract, trips[2]!);
  const edit = { ...series, weekdays: [MONDAY, WEDNESDAY], time: '09:00', seatPriceCents: 1500 };
  expect((await (await server.createUser()).attempt(editSeriesContract, edit)).status).toBe(404);
  expect(await driver.call(editSeriesContract, edit)).toMatchObject({ keptTrips: 1, series: { time: '09:00' } });
  expect(await listUpcoming(driver)).toEqual([
    `${on(0)}T09:00`,
    `${on(2)}T09:00`,
    `${on(4)}T08:00`,
    `${on(9)}T09:00`,
    `${on(14)}T09:00`,
  ]);
  expect((await findMatch(server, trips[0]!))?.seatPriceCents).toBe(1500);
  expect((await findMatch(server, trips[1]!))?.seatPriceCents).toBe(series.seatPriceCents);
});

test('ending a series withdraws its unbooked trips, once', async () => {
  const on = await countFromMonday();
  const { driver, trips, series } = await publishSeries(on(0), [MONDAY], on(14));
  await bookSeat(await server.createUser(), trips[1]!);
  expect(await driver.call(endSeriesContract, series)).toEqual({ keptTrips: 1 });
  expect(await listUpcoming(driver)).toEqual([`${on(7)}T08:00`]);
  expect((await server.call(getTripContract, trips[0]!)).status).toBe('cancelled');
  expect((await driver.attempt(endSeriesContract, series)).error?.code).toBe('series_ended');
});

test('the sweep keeps a series 8 weeks ahead, skips a day that is taken, and stops at its end', async () => {
  const on = await countFromMonday();
  await advanceTo(server, on(-1));
  const { driver, trips } = await publishSeries(on(0), [MONDAY], on(70));
  expect(trips).toHaveLength(8);
  await publishTrip(driver, { date: on(63), time: '07:00' });
  await server.advance(3 * WEEK_MIN);
  expect((await listUpcoming(driver)).slice(-4)).toEqual([
    `${on(49)}T08:00`,
    `${on(56)}T08:00`,
    `${on(63)}T07:00`,
    `${on(70)}T08:00`,
  ]);
  await server.advance(8 * WEEK_MIN);
  expect(await listUpcoming(driver)).toEqual([]);
  expect((await driver.call(listSeriesContract, {})).series).toEqual([]);
});

test('a series keeps its time across a clock change, and moves only a trip whose time is skipped', async () => {
  await advanceTo(server, await findClockChange(server, 'back'));
  const change = toDay(await findClockChange(server, 'forward'));
  await advanceTo(server, toDate(change - 10));
  const readTimes = async (time: string) =>
    (await publishSeries(toDate(change - 7), [SUNDAY], toDate(change + 7), time)).trips.map(({ departAt }) =>
      departAt.slice(11),
    );
  expect(await readTimes('08:00')).toEqual(['08:00:00-05:00', '08:00:00-04:00', '08:00:00-04:00']);
  expect(await readTimes('02:30')).toEqual(['02:30:00-05:00', '03:30:00-04:00', '02:30:00-04:00']);
});
