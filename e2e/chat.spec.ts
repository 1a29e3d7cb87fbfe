// Chat between two browsers: offline sends, live screens, long history, and reporting and blocking.
import type { Page } from '@playwright/test';
import { acceptBookingContract } from '@carpool/domain/contracts/booking-contract';
import { bookSeat } from '../backend/harness/booking-fixtures';
import { createPair } from '../backend/harness/chat-fixtures';
import { connectAs } from '../backend/harness/socket-client';
import { button } from './booking-steps';
import { expect, expectAccessible, test } from './fixtures';

async function write(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await button(page, 'Send').click();
}

test('check 11: a message sent in airplane mode is pending, survives a reload, and is delivered on reconnect', async ({
  sandbox,
  openAs,
}) => {
  const { driver, passenger, threadId } = await createPair(sandbox);
  const sender = await openAs(passenger, `/app/thread/${threadId}`);
  const recipient = await openAs(driver, `/app/thread/${threadId}`);
  await write(recipient, 'See you at the north door');
  await expect(button(sender, /^See you at the north door/)).toBeVisible();

  await sender.context().setOffline(true);
  await expect(sender.getByText('No connection', { exact: true }).last()).toBeVisible();
  await write(sender, 'First');
  await expect(button(sender, 'You: First, Pending')).toBeVisible();
  await sender.context().setOffline(false);
  await expect(button(recipient, /^First/)).toBeVisible();
  await expect(button(sender, /^You: First.*Read$/)).toBeVisible();

  // A phone has the app's files already. Here they alone get through, so that the page can be reloaded.
  let isCutOff = true;
  await sender.route(
    ({ pathname }) => !pathname.startsWith('/app'),
    (route) => (isCutOff ? route.abort('internetdisconnected') : route.continue()),
  );
  await sender.routeWebSocket(/socket\.io/, (socket) => void (isCutOff ? socket.close() : socket.connectToServer()));
  await sender.context().setOffline(true);
  for (const text of ['Second', 'Third']) await write(sender, text);
  await sender.getByRole('textbox', { name: 'Message' }).fill('A draft');
  await sender.goto('about:blank');
  await sender.context().setOffline(false);
  await sender.goto(`/app/thread/${threadId}`);
  await expect(button(sender, /Pending$/)).toHaveCount(2);
  await expect(button(sender, /^See you at the north door/)).toBeVisible();
  await expect(sender.getByRole('textbox', { name: 'Message' })).toHaveValue('A draft');
  await expect(button(recipient, /^Second/)).toHaveCount(0);

  await sender.context().setOffline(true);
  isCutOff = false;
  await sender.context().setOffline(false);
  await expect(button(recipient, /^(First|Second|Third)/)).toHaveText([/Third/, /Second/, /First/]);
  await expect(button(sender, /^You: Third.*Read$/)).toBeVisible();
});

test('badges follow on every device, a banner opens the thread, and typing shows', async ({ sandbox, openAs }) => {
  const { driver, passenger, threadId } = await createPair(sandbox);
  const [phone, tablet] = [await openAs(driver, '/app/profile'), await openAs(driver, '/app/inbox')];
  const sender = await openAs(passenger, `/app/thread/${threadId}`);
  await expect(phone.getByRole('tab', { name: 'Inbox, 1 unread' })).toBeVisible();
  await expectAccessible(tablet);

  await sender.getByRole('textbox', { name: 'Message' }).fill('Can I pay by e-Transfer?');
  await expect(tablet.getByText('Typing…')).toBeVisible();
  await sender.keyboard.press('Enter');
  await expect(tablet.getByRole('tab', { name: 'Inbox, 2 unread' })).toBeVisible();
  await button(phone, 'Open').click();
  await expect(phone.getByText(/Rides are paid in the app/)).toBeVisible();
  await expect(tablet.getByRole('tab', { name: 'Inbox', exact: true })).toBeVisible();
  await expectAccessible(phone);
});

test('requests and acceptances reach the other side with no refresh, and a driver writes to everyone', async ({
  sandbox,
  openAs,
}) => {
  const { driver, passenger, trip, bookingId } = await createPair(sandbox);
  const [driverPage, tripsPage] = [
    await openAs(driver, `/app/trip/${trip.id}/drive`),
    await openAs(passenger, '/app/trips'),
  ];
  await expect(driverPage.getByText('Demo Passenger').first()).toBeVisible();
  await expect(tripsPage.getByText(/Montréal/).first()).toBeVisible();

  const friend = await sandbox.createUser('Demo Friend');
  const second = await bookSeat(friend, trip, { seatNumbers: [2] });
  await expect(driverPage.getByText('Demo Friend').first()).toBeVisible();
  for (const id of [bookingId, second.id]) await driver.call(acceptBookingContract, { id });
  await expect(tripsPage.getByText('Confirmed').first()).toBeVisible();

  const friendPage = await openAs(friend, `/app/thread/${second.threadId}`);
  await button(driverPage, /all passengers/).click();
  await driverPage.getByRole('textbox', { name: 'Message' }).fill('Leaving 10 minutes late');
  await button(driverPage, 'Send to 2 passengers').click();
  for (const page of [tripsPage, friendPage]) await expect(page.getByText('Leaving 10 minutes late')).toBeVisible();
});

test('scrolling back pages through a long history', async ({ sandbox, openAs }) => {
  const { driver, passenger, threadId } = await createPair(sandbox);
  const sender = await connectAs(driver);
  await Promise.all(Array.from({ length: 180 }, (_, index) => sender.send(threadId, `Number ${index + 1}`)));
  sender.socket.close();
  const page = await openAs(passenger, `/app/thread/${threadId}`);
  await page.getByText('Number 180').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(page.getByText('Booking requested')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });
  await button(page, 'Go to the latest message').click();
  await expect(page.getByText('Number 180')).toBeInViewport();
});

test('a message is copied and reported, and its author blocked and unblocked', async ({ sandbox, openAs }) => {
  const { driver, passenger, threadId } = await createPair(sandbox);
  const author = await openAs(driver, `/app/thread/${threadId}`);
  const page = await openAs(passenger, `/app/thread/${threadId}`, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await write(author, 'Something rude');
  await button(page, /^Something rude/).click();
  await button(page, 'Copy').click();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('Something rude');

  await button(page, /^Something rude/).click();
  await button(page, 'Report this message').click();
  await page.getByRole('radio', { name: 'Harassment or threats' }).click();
  await expectAccessible(page);
  await button(page, 'Send report').click();
  await expect(page.getByText('Support will look into it')).toBeVisible();

  await button(page, 'Report or block').click();
  await button(page, /^Block No more/).click();
  await button(page, 'Block').click();
  for (const side of [page, author])
    await expect(side.getByText('You can no longer write to this person.')).toBeVisible();
  await page.goto('/app/blocked');
  await button(page, 'Unblock Demo Driver').click();
  await expect(author.getByText(/read-only because its booking has ended/)).toBeVisible();
});
