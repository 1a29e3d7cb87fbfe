// The support console at a desk, signed in as the sandbox's demo agent.
import { setTimeout as sleep } from 'node:timers/promises';
import type { BrowserContextOptions, Page } from '@playwright/test';
import { reportNoShowContract } from '@carpool/domain/contracts/booking-contract';
import { reportMessageContract } from '@carpool/domain/contracts/moderation-contract';
import { reviewBookingContract } from '@carpool/domain/contracts/review-contract';
import { sendSosContract } from '@carpool/domain/contracts/safety-contract';
import { getMeContract, updateMeContract } from '@carpool/domain/contracts/user-contract';
import type { ApiClient } from '../backend/harness/api-client';
import { bookSeat, confirmSeat, readIntents } from '../backend/harness/booking-fixtures';
import { queueCheck, writeToSupport } from '../backend/harness/console-fixtures';
import { startRide } from '../backend/harness/ride-fixtures';
import { createScene } from '../backend/harness/samples/scene';
import { connectAs } from '../backend/harness/socket-client';
import { findRoadPoint, stayAt } from '../backend/harness/tracking-fixtures';
import { publishTrip } from '../backend/harness/trip-fixtures';
import { button } from './booking-steps';
import { test as base, expect, expectAccessible } from './fixtures';

const DESK = { viewport: { width: 1366, height: 800 } };
const signInAgent = (sandbox: ApiClient) => sandbox.signIn('agent@demo.example');

const test = base.extend<{ openDesk: (path: string, options?: BrowserContextOptions) => Promise<Page> }>({
  sandboxEnv: { DEMO_DATA: '1' },
  openDesk: ({ sandbox, openAs }, use) =>
    use(async (path, options) => openAs(await signInAgent(sandbox), `/console/${path}`, { ...DESK, ...options })),
});

const link = (page: Page, name: string | RegExp) => page.getByRole('link', { name });
const field = (page: Page, name: string | RegExp) => page.getByRole('textbox', { name });

async function decide(page: Page, action: string, reason = 'Checked with both sides') {
  await button(page, action).click();
  await field(page, 'Reason').fill(reason);
  await button(page, action).click();
  await expect(field(page, 'Reason')).toHaveCount(0);
}

test('an agent signs in with a code beside the app’s own session, and a passenger gets no further', async ({
  sandbox,
  openAs,
}) => {
  const passenger = await sandbox.createUser('Ana Roy');
  await expect((await openAs(passenger, '/console/', DESK)).getByText('This account is not an agent')).toBeVisible();

  const page = await openAs(passenger, '/app/support', DESK);
  await field(page, 'Message').fill('A draft of my own');
  await page.goto('/console');
  await expect(button(page, /Demo Agent/)).toBeVisible();
  await expectAccessible(page);
  await button(page, /Demo Agent/).click();
  await button(page, /^Use /).click();
  await expect(page.getByRole('heading', { name: 'Chats' })).toBeVisible();
  await button(page, 'Sign out').click();
  await expect(button(page, /Demo Agent/)).toBeVisible();

  await page.goto('/app/support');
  await expect(field(page, 'Message')).toHaveValue('A draft of my own');
});

test('a passenger writes to support, the agent answers and refunds, and the passenger sees both', async ({
  sandbox,
  openAs,
  openDesk,
}) => {
  const [driver, passenger] = [await sandbox.createUser('Luc Côté'), await sandbox.createUser('Zoé Gagnon')];
  const { id } = await confirmSeat(passenger, driver, await publishTrip(driver));
  const [desk, phone] = [await openDesk('chats'), await openAs(passenger, '/app/support')];
  await field(phone, 'Message').fill('I was charged too much');
  await button(phone, 'Send').click();
  await expect(phone.getByText(/^Automatic reply/).first()).toBeVisible();

  await link(desk, /Zoé Gagnon Waiting/).click();
  await expect(button(desk, /^I was charged too much/)).toBeVisible();
  await button(desk, 'Claim').click();
  await field(desk, 'Message').fill('Sorry! I am refunding $5.50 now.');
  await desk.keyboard.press('Enter');
  await expect(button(phone, /^Sorry! I am refunding/)).toBeVisible();
  await expect(link(desk, /Zoé Gagnon Answered Yours/)).toBeVisible();
  await expectAccessible(desk);

  await phone.goto(`/app/booking/${id}`);
  await link(desk, /Montréal\s→ Québec/).click();
  await button(desk, 'Refund').click();
  await field(desk, 'Amount').fill('500');
  await field(desk, 'Reason').fill('Goodwill');
  await button(desk, 'Refund').click();
  await expect(desk.getByText(/is left to refund/)).toBeVisible();
  await expectAccessible(desk);
  await field(desk, 'Amount').fill('5,50');
  await button(desk, 'Refund').click();
  await expect(phone.getByText(/We refunded \$5\.50/).first()).toBeVisible();
  expect(await readIntents(passenger)).toMatchObject([{ refundedCents: 550 }]);

  await desk.goBack();
  await button(desk, 'Close chat').click();
  await expect(link(desk, /Zoé Gagnon Answered/)).toHaveCount(0);
  await link(desk, 'Audit log').click();
  await expect(desk.getByRole('main')).toContainText(
    /Closed a chat.*Made a refund · \$5\.50.*Goodwill.*Replied in a chat.*Claimed a chat/,
  );
  await expect(desk.getByRole('main')).not.toContainText('Sorry!');
  await expectAccessible(desk);
});

test('an SOS shows at once on any page, with its trip and position', async ({ sandbox, openDesk }) => {
  const ride = await startRide(sandbox);
  await stayAt(ride, findRoadPoint(ride.trip, 0.4));
  const desk = await openDesk('audit');
  await expect(desk.getByRole('heading', { name: 'Audit log' })).toBeVisible();
  await ride.passenger.call(sendSosContract, { id: ride.trip.id, lat: 45.88, lng: -72.48 });
  await link(desk, '1 SOS needs an agent').click({ timeout: 5000 });
  await expect(desk).toHaveTitle(/^SOS/);
  await expect(desk.getByText('45.88000, -72.48000')).toBeVisible();
  await expect(desk.getByRole('img', { name: 'The car' })).toBeVisible();
  await expect(link(desk, /Montréal\s→ Québec/)).toBeVisible();
  await expectAccessible(desk);
  await decide(desk, 'Mark as handled');
  await expect(desk.getByText('No open alerts')).toBeVisible();
});

test('an SOS sent while the queues are first loading shows at once', async ({ sandbox, openDesk }) => {
  const ride = await startRide(sandbox);
  const desk = await openDesk('audit');
  let sos: Promise<unknown> | undefined;
  await desk.route('**/agent/queues', async (route) => {
    const isBeforeSos = !sos;
    const response = await route.fetch();
    // Replies read before the SOS arrive only after its event.
    if (isBeforeSos) {
      await (sos ??= sleep(1000).then(() => ride.passenger.call(sendSosContract, ride.trip)));
      await sleep(500);
    }
    await route.fulfill({ response });
  });
  await desk.reload();
  await expect(link(desk, '1 SOS needs an agent')).toBeVisible({ timeout: 8000 });
});

test('an identity check is rejected, given more tries, then approved', async ({ sandbox, openAs, openDesk }) => {
  const user = await queueCheck(sandbox);
  const desk = await openDesk('checks');
  await button(desk, 'Show the photos').click();
  await expect(desk.getByRole('img', { name: 'Selfie' })).toHaveJSProperty('naturalWidth', 800);
  await expectAccessible(desk);
  await button(desk, 'Reject').click();
  await expect(desk.getByText('No checks are pending')).toBeVisible();

  await link(desk, 'Find').click();
  await field(desk, /^Name/).fill(user.user.contact.toUpperCase());
  await desk.keyboard.press('Enter');
  await link(desk, 'No name').click();
  await decide(desk, 'Give more tries');
  await expect(desk.getByRole('main')).toContainText(/Gave more tries.*Rejected an identity.*Viewed ID photos/);

  await queueCheck(sandbox, user);
  await user.call(updateMeContract, { name: 'Test Applicant' });
  const phone = await openAs(user, '/app/identity');
  await expect(phone.getByRole('heading', { name: 'Verification pending' })).toBeVisible();
  await link(desk, 'Identity checks').click();
  await button(desk, 'Show the photos').click();
  await button(desk, 'Approve').click();
  await expect(desk.getByText('No checks are pending')).toBeVisible();
  expect(await user.call(getMeContract, {})).toMatchObject({ idStatus: 'verified', idTriesLeft: 3 });
  await expect(phone.getByRole('heading', { name: 'You’re verified' })).toBeVisible();
});

test('a no-show report ends in a withheld earning and a suspension, which is then lifted', async ({
  sandbox,
  openDesk,
}) => {
  const scene = await createScene(sandbox, await signInAgent(sandbox));
  await scene.passenger.call(reportNoShowContract, { id: (await scene.completedBooking()).id, note: 'Nobody came' });
  const desk = await openDesk('earnings');
  await expect(button(desk, 'Release earning')).toBeVisible();
  await expectAccessible(desk);
  await link(desk, 'Reports').click();
  await expect(desk.getByText('Nobody came')).toBeVisible();
  await expectAccessible(desk);
  await decide(desk, 'Withhold earning');
  await decide(desk, 'Suspend');
  await expect(desk.getByText('No open reports')).toBeVisible();
  expect((await scene.driver.attempt(getMeContract, {})).status).toBe(401);

  await desk.goto(`/console/users/${scene.driver.id}`);
  await decide(desk, 'Lift the suspension');
  await expect(desk.getByRole('main')).toContainText(/Strikes.*Lifted a suspension.*Suspended an.*Withheld an earning/);
});

test('a campaign is created, used and ended', async ({ sandbox, openDesk }) => {
  const desk = await openDesk('campaigns');
  await button(desk, 'New campaign').click();
  await field(desk, 'Code').fill('hiver 5');
  await button(desk, 'Create campaign').click();
  await expect(desk.getByText('Give either a percentage or an amount.')).toBeVisible();
  await field(desk, 'Or amount off').fill('5 $');
  await field(desk, 'Most uses').fill('100');
  for (const [end, city] of [
    ['From', 'montreal'],
    ['To', 'quebec city'],
  ]) {
    await button(desk, `${end} city, Anywhere`).click();
    await desk.getByRole('dialog').getByRole('textbox').fill(city);
    await desk.keyboard.press('Enter');
    await expect(desk.getByRole('dialog')).toHaveCount(0);
  }
  await expectAccessible(desk);
  await button(desk, 'Create campaign').click();
  const campaign = desk.getByRole('group', { name: 'HIVER5' });
  await expect(campaign).toContainText(/\$5\.00 off.*Montréal → Québec/);

  const trip = await publishTrip(await sandbox.createUser());
  await bookSeat(await sandbox.createUser(), trip, { promoCode: 'Hiver5' });
  await campaign.getByRole('button', { name: 'End' }).click();
  await desk.getByRole('alertdialog').getByRole('button', { name: 'End' }).click();
  await expect(campaign).toContainText(/1 use of 100.*Ended/);
});

test('markup in a name, a message or a review shows as text, here in French and the dark theme', async ({
  sandbox,
  openDesk,
}) => {
  const [name, message, review] = ['name', 'message', 'review'].map((part) => `<img src=x><b id=typed>${part}</b>`);
  const scene = await createScene(sandbox, await signInAgent(sandbox));
  const { driver, passenger } = scene;
  const { id, tripId, threadId } = await scene.completedBooking();
  await driver.call(updateMeContract, { name });
  await passenger.call(reviewBookingContract, { id, stars: 2, text: review });
  const chat = await connectAs(driver);
  const { seq } = await chat.send(threadId, message).finally(() => chat.socket.close());
  await passenger.call(reportMessageContract, { id: threadId, seq, reason: 'spam' });
  const support = await writeToSupport(driver, message);

  const desk = await openDesk('', { locale: 'fr-CA', colorScheme: 'dark' });
  for (const [path, ...texts] of [
    [`chats/${support.threadId}`, name, message, 'Prendre en charge'],
    ['reports', name, message],
    [`users/${driver.id}`, name, review],
    [`trips/${tripId}`, name],
    [`bookings/${id}`, name],
    ['find?q=typed', name],
  ]) {
    await desk.goto(`/console/${path}`);
    for (const text of texts) await expect(desk.getByRole('main')).toContainText(text);
    await expect(desk.locator('#typed, img[src=x]')).toHaveCount(0);
    await expectAccessible(desk);
  }
  await expect(desk.locator('html')).toHaveAttribute('lang', 'fr');
  await link(desk, 'Signalements').click();
  await button(desk, 'Rejeter').click();
  await field(desk, 'Motif').fill('Rien de grave');
  await button(desk, 'Rejeter').click();
  await expect(desk.getByText('Aucun signalement en cours')).toBeVisible();
});
