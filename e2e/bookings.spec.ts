// A booking's life in a browser: answers, cancellations, no-shows, receipts and reading it all offline.
import { getBookingContract } from '@carpool/domain/contracts/booking-contract';
import { getMeContract } from '@carpool/domain/contracts/user-contract';
import { advanceTo, bookSeat, confirmSeat, readIntents } from '../backend/harness/booking-fixtures';
import { findDateAhead, publishTrip } from '../backend/harness/trip-fixtures';
import { amount, button, setUpRide, sheetButton, text } from './booking-steps';
import { expect, expectAccessible, test } from './fixtures';

test('check 7: a declined request is released, and the passenger sees it at once', async ({ sandbox, openAs }) => {
  const { driver, passenger, trip } = await setUpRide(sandbox);
  const { id } = await bookSeat(passenger, trip);
  const riding = await openAs(passenger, `/app/booking/${id}`);
  await expect(text(riding, 'Plate shown once confirmed')).toBeVisible();
  const driving = await openAs(driver, '/app/trips');

  await button(driving, 'Answer').click();
  await expect(amount(driving, 'You earn, $20.00')).toBeVisible();
  await expectAccessible(driving);
  await button(driving, 'Decline').click();
  await driving.getByRole('checkbox', { name: 'No room left' }).click();
  await button(driving, 'Decline request').click();

  await expect(text(riding, /^Declined$/)).toBeVisible();
  await expect(text(riding, 'Reason: No room left')).toBeVisible();
  await expect.poll(() => readIntents(passenger)).toMatchObject([{ capturedCents: 0, released: true }]);
  await expectAccessible(riding);
});

test('a request on a distant trip is counted on the tab and comes first in Trips', async ({ sandbox, openAs }) => {
  const repeat = { weekdays: [1, 2, 3, 4, 5, 6, 7], until: await findDateAhead(await sandbox.createUser(), 40) };
  const { driver, passenger } = await setUpRide(sandbox, { repeat });
  const distant = await publishTrip(driver, { date: await findDateAhead(driver, 45) });
  const page = await openAs(driver, '/app/trips');
  await expect(button(page, 'Manage').first()).toBeVisible();

  await bookSeat(passenger, distant);
  await expect(page.getByRole('tab', { name: 'Trips, 1 request to answer' })).toBeVisible();
  await expect(button(page, 'Answer')).toBeInViewport();
  await button(page, 'Answer').click();
  await button(page, 'Accept').click();
  await button(page, 'Back').click();
  await expect(page.getByRole('tab', { name: 'Trips', exact: true })).toBeVisible();
  await expect(button(page, 'Answer')).toBeHidden();
});

test('when the card fails on acceptance, both sides are told', async ({ sandbox, openAs }) => {
  const { driver, passenger, trip } = await setUpRide(sandbox);
  const { id } = await bookSeat(passenger, trip, { paymentToken: 'tok_capture_fails' });
  const riding = await openAs(passenger, `/app/booking/${id}/confirmed`);
  const driving = await openAs(driver, `/app/trip/${trip.id}/drive`);
  await button(driving, 'Accept').click();

  await expect(text(driving, 'The passenger’s payment did not go through')).toBeVisible();
  await expect(button(driving, /Ana Roy.*Declined/)).toBeVisible();
  await expect(text(riding, 'your payment did not go through. You were not charged.')).toBeVisible();
});

test('check 8: cancelling 48 hours ahead refunds everything', async ({ sandbox, openAs }) => {
  const { driver, passenger, trip } = await setUpRide(sandbox);
  await confirmSeat(passenger, driver, trip, { seatNumbers: [1, 2] });
  await advanceTo(sandbox, trip.departAt, -48 * 60);
  const page = await openAs(passenger, '/app/trips');
  await expect(text(page, '2 seats · ABC 123')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Cancel').click();
  await expect(text(page, /^Free cancellation until .* at 8:00.a\.m\./)).toBeVisible();
  await expect(amount(page, 'Your refund, $44.00')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Cancel booking').click();

  await expect(text(page, 'No upcoming trips')).toBeVisible();
  await page.getByRole('tab', { name: 'Past' }).click();
  await expect(text(page, '$44.00 refunded')).toBeVisible();
  await expect.poll(() => readIntents(passenger)).toMatchObject([{ capturedCents: 4400, refundedCents: 4400 }]);
});

test('a cancellation that turns late shows the new refund first, then its receipt', async ({ sandbox, openAs }) => {
  const { driver, passenger, trip } = await setUpRide(sandbox);
  const { id } = await confirmSeat(passenger, driver, trip, { seatNumbers: [1, 2] });
  const page = await openAs(passenger, `/app/booking/${id}`);
  await button(page, /^Cancel booking/).click();
  await expect(amount(page, 'Your refund, $44.00')).toBeVisible();
  await page.getByLabel('Reason (optional)').fill('Exam <b>moved</b>');
  await advanceTo(sandbox, trip.departAt, -23 * 60);

  await sheetButton(page, 'Cancel booking').click();
  await expect(page.getByRole('alert')).toHaveText('The refund is now $20.00. Nothing has been cancelled.');
  await expect(amount(page, 'Your refund, $20.00')).toBeVisible();
  await sheetButton(page, 'Cancel booking').click();
  await expect(text(page, 'Reason: Exam <b>moved</b>')).toBeVisible();
  await expect.poll(() => readIntents(passenger)).toMatchObject([{ capturedCents: 4400, refundedCents: 2000 }]);

  await page.goto('/app/payments');
  await expect(button(page, /\$44\.00.*Charge/)).toBeVisible();
  await expectAccessible(page);
  await button(page, /\+\$20\.00.*Refund/).click();
  await expect(amount(page, 'Paid after refunds, $24.00')).toBeVisible();
  await expect(text(page, 'The platform fee includes any sales tax.')).toBeVisible();
  await expectAccessible(page);
});

test('a driver is warned of the strike before dropping a passenger', async ({ sandbox, openAs }) => {
  const { driver, passenger, trip } = await setUpRide(sandbox);
  await confirmSeat(passenger, driver, trip);
  const page = await openAs(driver, `/app/trip/${trip.id}/drive`);
  await expect(text(page, 'Pick up Ana Roy')).toBeVisible();
  await expect(button(page, 'Start trip')).toBeDisabled();

  await button(page, /Ana Roy/).click();
  await button(page, 'Remove passenger').click();
  await expect(text(page, 'You will get a strike')).toBeVisible();
  await sheetButton(page, 'Remove passenger').click();

  await expect(text(page, 'You cancelled this booking.')).toBeVisible();
  expect(await driver.call(getMeContract, {})).toMatchObject({ strikes: 1 });
  await expect.poll(() => readIntents(passenger)).toMatchObject([{ refundedCents: 2200 }]);
});

test('cancelling a trip refunds its passengers and moves it to the past', async ({ sandbox, openAs }) => {
  const { driver, passenger, trip } = await setUpRide(sandbox);
  await confirmSeat(passenger, driver, trip);
  const page = await openAs(driver, '/app/trips');
  await button(page, 'Cancel').click();
  await button(page, 'Cancel trip').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await expect(page.getByRole('tab', { name: 'Driver' })).toHaveAttribute('aria-selected', 'true');
  await page.getByRole('tab', { name: 'Past' }).click();
  await expect(button(page, 'Publish again')).toBeVisible();
  await expect.poll(() => readIntents(passenger)).toMatchObject([{ refundedCents: 2200 }]);
});

test('a driver reports a no-show, and the passenger disputes it', async ({ sandbox, openAs }) => {
  const { driver, passenger, trip } = await setUpRide(sandbox);
  const { id } = await confirmSeat(passenger, driver, trip);
  await advanceTo(sandbox, trip.departAt, 15);
  const driving = await openAs(driver, `/app/booking/${id}`);
  await button(driving, 'Ana Roy never came').click();
  await button(driving, 'Send report').click();
  await expect(text(driving, 'You reported that Ana Roy never came.')).toBeVisible();

  const riding = await openAs(passenger, `/app/booking/${id}`);
  await expect(text(riding, 'Luc Gagnon reported that you never came.')).toBeVisible();
  await button(riding, 'Dispute this report').click();
  await button(riding, 'Send report').click();
  await expect(text(driving, 'Ana Roy reported that you never came.')).toBeVisible();
});

test('after a trip that was never started, the passenger says whether it took place', async ({ sandbox, openAs }) => {
  const { driver, passenger, trip } = await setUpRide(sandbox);
  const { id } = await confirmSeat(passenger, driver, trip);
  await advanceTo(sandbox, trip.arriveAt, 7 * 60);
  const page = await openAs(passenger, '/app/trips');
  await page.getByRole('tab', { name: 'Past' }).click();
  await expect(button(page, 'Rate')).toBeVisible();

  await button(page, /Did this ride take place/).click();
  await button(page, 'Yes').click();
  await expect(page.getByRole('heading', { name: 'Did this ride take place?' })).toBeHidden();
  expect((await passenger.call(getBookingContract, { id })).actions).not.toContain('confirm_ride');
});

test('bookings and trips open after a cold start with no server, though only the list was seen', async ({
  sandbox,
  openAs,
}) => {
  const { driver, passenger, trip } = await setUpRide(sandbox, {
    originId: 'toronto-on',
    destId: 'montreal-qc',
    seatPriceCents: 4000,
  });
  const { pickup } = await confirmSeat(passenger, driver, trip, { pickupId: 'kingston-on.on-401' });
  for (const [user, onlyInside] of [
    [passenger, /^ABC 123$/],
    [driver, 'Pick up Ana Roy'],
  ] as const) {
    const page = await openAs(user, '/app/trips');
    await page.waitForFunction(() => /"polyline"/.test(localStorage.REACT_QUERY_OFFLINE_CACHE ?? ''));
    await page.waitForFunction(() => /ABC 123.*ABC 123/.test(localStorage.REACT_QUERY_OFFLINE_CACHE));
    // A phone has the app's own files with it.
    await page.route(
      (url) => !url.pathname.startsWith('/app'),
      (route) => route.abort(),
    );
    await page.reload();

    await button(page, /Montréal/).click();
    await expect(text(page, onlyInside)).toBeVisible();
    await expect(text(page, pickup.label)).toBeVisible();
    await expect(page.getByLabel(/^Map of the route/)).toBeVisible();
  }
});
