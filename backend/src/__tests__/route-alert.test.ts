import { cancelBookingContract } from '@carpool/domain/contracts/booking-contract';
import { holdSeatsContract } from '@carpool/domain/contracts/checkout-contract';
import * as alerts from '@carpool/domain/contracts/route-alert-contract';
import type { UserClient } from '../../harness/api-client';
import { bookSeat, chooseSeats } from '../../harness/booking-fixtures';
import { startTestApp, type TestApp } from '../../harness/test-app';
import { findDateAhead, publishTrip } from '../../harness/trip-fixtures';

const MONTREAL_QUEBEC = { from: 'montreal-qc', to: 'quebec-qc' };

let server: TestApp;
beforeAll(async () => {
  server = await startTestApp();
});
afterAll(() => server.stop());

const readLetters = (user: UserClient) => server.readOutbox(user.user.contact);

test('an alert fires once, for a trip that passes both places on its date', async () => {
  const [user, date] = [await server.createUser(), await findDateAhead(server, 5)];
  const alert = await user.call(alerts.saveRouteAlertContract, { from: 'belleville-on', to: 'cornwall-on', date });
  expect(alert).toMatchObject({ fromCity: 'Belleville', toCity: 'Cornwall', firedAt: null });
  const eastward = { originId: 'toronto-on', destId: 'montreal-qc' };
  await publishTrip(await server.createUser(), eastward);
  await publishTrip(await server.createUser(), { originId: 'montreal-qc', destId: 'toronto-on', date });
  await publishTrip(user, { ...eastward, date });
  expect(await readLetters(user)).toEqual([]);
  const day = new Date(date).toLocaleDateString('en-US', { dateStyle: 'long', timeZone: 'UTC' });
  for (const time of ['08:00', '09:00']) {
    await publishTrip(await server.createUser(), { ...eastward, date, time });
    expect(await readLetters(user)).toEqual([expect.stringContaining(`Belleville to Cornwall on ${day}`)]);
  }
  expect((await readLetters(user))[0]).toContain(`/app/results?from=belleville-on&to=cornwall-on&date=${date}&seats=1`);
  expect((await user.call(alerts.listRouteAlertsContract, {})).alerts[0]!.firedAt).not.toBeNull();
});

test('an alert between places that no road joins is refused', async () => {
  const draft = { from: 'regina-sk', to: 'iqaluit-nu', date: await findDateAhead(server, 5) };
  expect((await (await server.createUser()).attempt(alerts.saveRouteAlertContract, draft)).error?.code).toBe(
    'no_route',
  );
});

test('an alert fires when a request is withdrawn or a hold lapses', async () => {
  const [first, second, passenger] = [await server.createUser(), await server.createUser(), await server.createUser()];
  const date = await findDateAhead(server, 6);
  const trip = await publishTrip(await server.createUser(), { date, seatsTotal: 1 });
  const draft = { ...MONTREAL_QUEBEC, date };
  expect((await first.attempt(alerts.saveRouteAlertContract, draft)).error?.code).toBe('rides_available');

  const { id } = await bookSeat(passenger, trip);
  await first.call(alerts.saveRouteAlertContract, draft);
  await passenger.call(cancelBookingContract, { id });
  expect(await readLetters(first)).toHaveLength(1);

  await passenger.call(holdSeatsContract, chooseSeats(trip));
  await second.call(alerts.saveRouteAlertContract, draft);
  expect(await readLetters(second)).toEqual([]);
  await server.advance(11);
  expect(await readLetters(second)).toHaveLength(1);
});

test('alerts are a user’s own, are saved once, are limited, and go when their date has passed', async () => {
  const user = await server.createUser();
  const save = async (days: number) =>
    user.attempt(alerts.saveRouteAlertContract, {
      from: 'halifax-ns',
      to: 'moncton-nb',
      date: await findDateAhead(server, days),
    });
  const count = async () => (await user.call(alerts.listRouteAlertsContract, {})).alerts.length;
  for (let days = 1; days <= alerts.MAX_ROUTE_ALERTS; days += 1) await save(days);
  expect((await save(-2)).error?.code).toBe('in_the_past');
  expect((await save(30)).error?.code).toBe('too_many_alerts');
  const { id } = (await save(1)).data!;
  expect((await (await server.createUser()).attempt(alerts.removeRouteAlertContract, { id })).status).toBe(404);
  await user.call(alerts.removeRouteAlertContract, { id });
  expect(await count()).toBe(alerts.MAX_ROUTE_ALERTS - 1);
  await server.advance(30 * 24 * 60);
  expect(await count()).toBe(0);
});
