import * as queues from '@carpool/domain/contracts/console-queue-contract';
import * as records from '@carpool/domain/contracts/console-record-contract';
import { reportNoShowContract } from '@carpool/domain/contracts/booking-contract';
import { reportMessageContract, reportUserContract } from '@carpool/domain/contracts/moderation-contract';
import { getRewardsContract } from '@carpool/domain/contracts/promo-contract';
import { sendSosContract } from '@carpool/domain/contracts/safety-contract';
import { getMeContract } from '@carpool/domain/contracts/user-contract';
import sharp from 'sharp';
import type { UserClient } from '../../harness/api-client';
import { readIntents } from '../../harness/booking-fixtures';
import { queueCheck, writeToSupport } from '../../harness/console-fixtures';
import { startRide } from '../../harness/ride-fixtures';
import { createScene } from '../../harness/samples/scene';
import { connectAs } from '../../harness/socket-client';
import { createAgent, startTestApp, type TestApp } from '../../harness/test-app';
import { findRoadPoint, stayAt } from '../../harness/tracking-fixtures';
import { provisionUser } from '../service/user-service';

let server: TestApp;
let agent: UserClient;
let colleague: UserClient;
beforeAll(async () => {
  server = await startTestApp();
  [agent, colleague] = [await createAgent(server), await createAgent(server)];
});
afterAll(() => server.stop());

const reason = 'Spoke to both';
const codeOf = async (attempt) => (await attempt).error?.code;
const readLog = async (userId: string) =>
  (await agent.call(records.listAuditContract, { userId })).items.map(({ action }) => action).reverse();
const makeAgent = (user: UserClient) => provisionUser(server.app, user.user.contact, { isAgent: true });
async function readLetters(user: UserClient) {
  await server.advance(0);
  return (await server.readOutbox(user.user.contact)).join('\n');
}

describe('chats', () => {
  test('the longest wait comes first, an answered chat last, and a reply is logged once, without its text', async () => {
    const users = [await server.createUser(), await server.createUser(), await server.createUser()];
    const ids = [];
    for (const user of users) {
      ids.push((await writeToSupport(user)).threadId);
      await server.advance(1);
    }
    await writeToSupport(users[1], 'Anyone?');
    const chat = await connectAs(agent);
    const { clientId } = await chat.send(ids[0], 'A private answer');
    await chat.send(ids[0], 'A private answer', clientId);
    chat.socket.close();

    const first = await agent.call(queues.listChatsContract, { limit: 2 });
    const second = await agent.call(queues.listChatsContract, { limit: 2, cursor: first.nextCursor });
    expect([...first.items, ...second.items].map(({ id }) => id)).toEqual([ids[1], ids[2], ids[0]]);
    expect(second.nextCursor).toBeNull();
    expect((await agent.call(queues.countQueuesContract, {})).chats).toBe(2);
    expect(await readLog(users[0].id)).toEqual(['chat_replied']);
    expect(JSON.stringify(await agent.call(records.listAuditContract, {}))).not.toContain('private');
  });

  test('a claim is taken over only on purpose, and closing never swallows an unseen message', async () => {
    const user = await server.createUser();
    const { threadId: id, seq } = await writeToSupport(user);
    await agent.call(queues.claimChatContract, { id });
    expect(await codeOf(colleague.attempt(queues.claimChatContract, { id }))).toBe('chat_claimed');
    await colleague.call(queues.claimChatContract, { id, takeOver: true });
    const later = await writeToSupport(user, 'One more thing');
    expect(await codeOf(colleague.attempt(queues.closeChatContract, { id, seenSeq: seq }))).toBe('unseen_message');
    await colleague.call(queues.closeChatContract, { id, seenSeq: later.seq });
    expect(await agent.call(queues.getChatContract, { id })).toMatchObject({ closed: true, waitingSince: null });
    await writeToSupport(user, 'Back again');
    expect(await agent.call(queues.getChatContract, { id })).toMatchObject({ closed: false, claimedBy: null });
    expect(await readLog(user.id)).toEqual(['chat_claimed', 'chat_claimed', 'chat_closed']);
  });

  test('a trip’s thread and the agent’s own chat are out of reach', async () => {
    const { threadId } = await (await createScene(server, agent)).request();
    expect(await codeOf(agent.attempt(queues.getChatContract, { id: threadId }))).toBe('not_found');
    const own = (await writeToSupport(agent)).threadId;
    expect(await codeOf(agent.attempt(queues.claimChatContract, { id: own }))).toBe('own_case');
    expect((await agent.call(queues.listChatsContract, {})).items.map(({ id }) => id)).not.toContain(own);
  });
});

test('an SOS comes before a newer alert, with its position, and an agent in the car learns nothing', async () => {
  const ride = await startRide(server);
  await makeAgent(ride.driver);
  const { id } = await ride.passenger.call(sendSosContract, { id: ride.trip.id, lat: 45.6, lng: -73.4 });
  await server.advance(10);
  const offRoute = findRoadPoint(ride.trip, 0.3, 6000);
  await stayAt(ride, offRoute, 4);

  const { items } = await agent.call(queues.listAlertsContract, {});
  expect(items.map(({ kind }) => kind)).toEqual(['sos', 'offroute']);
  expect(items[0]).toMatchObject({ lat: 45.6, user: { id: ride.passenger.id }, trip: { id: ride.trip.id } });
  expect((await agent.call(queues.locateAlertContract, { id })).car).toMatchObject(offRoute);
  expect(await ride.driver.call(queues.countQueuesContract, {})).toMatchObject({ alerts: 0, sos: 0 });
  expect((await ride.driver.call(queues.listAlertsContract, {})).items).toEqual([]);
  expect(await codeOf(ride.driver.attempt(queues.locateAlertContract, { id }))).toBe('not_found');
  expect(await codeOf(ride.driver.attempt(queues.handleAlertContract, { id, reason }))).toBe('not_found');

  await agent.call(queues.handleAlertContract, { id, reason });
  expect(await codeOf(colleague.attempt(queues.handleAlertContract, { id, reason }))).toBe('already_done');
  expect(await codeOf(agent.attempt(queues.locateAlertContract, { id }))).toBe('already_done');
  expect(await readLog(ride.passenger.id)).toEqual(['alert_handled']);
  expect((await ride.driver.call(records.listAuditContract, { userId: ride.passenger.id })).items).toEqual([]);
});

describe('identity checks', () => {
  test('each view is logged, only photos that were seen can be approved, and deciding erases them', async () => {
    const user = await queueCheck(server);
    const { id } = user;
    const { selfie } = await agent.call(queues.viewPhotosContract, { id });
    expect((await sharp(Buffer.from(selfie.split(',')[1], 'base64')).metadata()).format).toBe('jpeg');
    await colleague.call(queues.viewPhotosContract, { id });
    await colleague.call(queues.decideCheckContract, { id, approved: false });
    expect(await user.call(getMeContract, {})).toMatchObject({ idStatus: 'failed', idTriesLeft: 2 });
    await agent.call(records.giveTriesContract, { id, reason });
    expect((await user.call(getMeContract, {})).idTriesLeft).toBe(3);

    await queueCheck(server, user);
    expect(await codeOf(agent.attempt(queues.decideCheckContract, { id, approved: true }))).toBe('photos_unseen');
    await agent.call(queues.viewPhotosContract, { id });
    await agent.call(queues.decideCheckContract, { id, approved: true });
    expect((await user.call(getMeContract, {})).idStatus).toBe('verified');
    expect(await codeOf(agent.attempt(queues.viewPhotosContract, { id }))).toBe('identity_decided');
    expect(await readLetters(user)).toContain('Your identity is verified');
    expect((await readLog(id)).join(' ')).toBe(
      'photos_viewed photos_viewed identity_rejected tries_given photos_viewed identity_approved',
    );
  });

  test('an agent can’t verify themselves', async () => {
    const user = await queueCheck(server);
    await makeAgent(user);
    expect(await codeOf(user.attempt(queues.viewPhotosContract, { id: user.id }))).toBe('own_case');
    expect(await codeOf(user.attempt(queues.decideCheckContract, { id: user.id, approved: true }))).toBe('own_case');
  });
});

describe('reports', () => {
  const findReport = async (subject: UserClient, reader = agent) =>
    (await reader.call(queues.listReportsContract, {})).items.find((report) => report.subject.id === subject.id);

  test('a warning reaches the user without the agent’s reason; an agent who is reported sees no report', async () => {
    const scene = await createScene(server, agent);
    const { threadId, seq } = await scene.message();
    const { id } = await scene.passenger.call(reportMessageContract, { id: threadId, seq, reason: 'harassment' });
    await makeAgent(scene.driver);
    expect(await findReport(scene.driver)).toMatchObject({ kind: 'message', excerpt: 'See you there' });
    expect(await findReport(scene.driver, scene.driver)).toBeUndefined();
    const decision = { id, outcome: 'warned', reason } as const;
    expect(await codeOf(scene.driver.attempt(queues.decideReportContract, decision))).toBe('own_case');

    const codes = await Promise.all(
      [agent, colleague].map((each) => codeOf(each.attempt(queues.decideReportContract, decision))),
    );
    expect(codes.sort()).toEqual(['already_done', undefined]);
    expect(await readLetters(scene.driver)).toContain('a warning');
    expect(await readLetters(scene.driver)).not.toContain(reason);
    expect(await readLog(scene.driver.id)).toEqual(['user_warned']);
  });

  test('a suspension signs the user out and refunds their passengers in full, until it is lifted', async () => {
    const scene = await createScene(server, agent);
    const { driver, passenger } = scene;
    const { totalCents } = await scene.booking();
    const { id } = await passenger.call(reportUserContract, { id: driver.id, reason: 'unsafe' });
    await agent.call(queues.decideReportContract, { id, outcome: 'suspended', reason });
    expect((await driver.attempt(getMeContract, {})).status).toBe(401);
    expect(await readIntents(passenger)).toMatchObject([{ refundedCents: totalCents }]);
    await expect(server.signIn(driver.user.contact)).rejects.toThrow('suspended');

    await agent.call(records.reinstateUserContract, { id: driver.id, reason });
    expect((await server.signIn(driver.user.contact)).id).toBe(driver.id);
    expect(await readLog(driver.id)).toEqual(['user_suspended', 'user_reinstated']);
  });

  test('dismissing a no-show gives the passenger’s trip back its count', async () => {
    const scene = await createScene(server, agent);
    await scene.driver.call(reportNoShowContract, { id: (await scene.completedBooking()).id });
    const countTrips = async () => (await scene.passenger.call(getRewardsContract, {})).completedTrips;
    expect(await countTrips()).toBe(0);
    const { id } = await findReport(scene.passenger);
    await agent.call(queues.decideReportContract, { id, outcome: 'dismissed', reason });
    expect(await countTrips()).toBe(1);
    expect(await findReport(scene.passenger)).toBeUndefined();
  });
});
