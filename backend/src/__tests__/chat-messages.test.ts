import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { signOutContract } from '@carpool/domain/contracts/auth-contract';
import { getThreadContract, listMessagesContract, listThreadsContract } from '@carpool/domain/contracts/chat-contract';
import {
  readMessagesEvent,
  renewSessionEvent,
  sendMessageEvent,
  typingEvent,
} from '@carpool/domain/contracts/event-contract';
import jwt from 'jsonwebtoken';
import { createSocketLink } from '../../../frontend/src/chat/socket-link';
import { createPair } from '../../harness/chat-fixtures';
import { connectAs, openSocket } from '../../harness/socket-client';
import { startTestApp, type TestApp } from '../../harness/test-app';
import { provisionUser } from '../service/user-service';

let server: TestApp;
beforeAll(async () => {
  server = await startTestApp({ RATE_LIMITS: '1' });
});
afterAll(() => server.stop());

const closed = (socket) => new Promise((resolve) => socket.once('disconnect', resolve));
const range = (first: number, last: number) => Array.from({ length: last - first + 1 }, (_, index) => first + index);

async function createAgent() {
  const agent = await server.createUser('Demo Agent', `${randomUUID()}@example.com`);
  await provisionUser(server.app, agent.user.contact, { isAgent: true });
  return agent;
}

describe('sending', () => {
  test('a message is stored, numbered and delivered to every device of both members', async () => {
    const { driver, passenger, threadId } = await createPair(server);
    const devices = await Promise.all([passenger, passenger, driver, driver].map((user) => connectAs(user)));
    const message = await devices[0].send(threadId, '  <b>Hello</b>\nthere ');
    expect(message).toMatchObject({
      threadId,
      seq: 2,
      kind: 'text',
      senderId: passenger.id,
      body: '<b>Hello</b>\nthere',
    });
    for (const device of devices) expect(await device.heard('message:new')).toEqual([message]);
    expect((await driver.call(listMessagesContract, { id: threadId, after: 1 })).messages).toEqual([message]);
  });

  test('sends that don’t wait for each other keep their order, and repeats are stored and delivered once', async () => {
    const { driver, passenger, threadId } = await createPair(server);
    const [sender, recipient] = [await connectAs(passenger), await connectAs(driver)];
    const clientIds = range(1, 30).map(() => randomUUID());
    const sendTwice = (id, index) => [sender.send(threadId, `${index}`, id), sender.send(threadId, 'again', id)];
    const replies = await Promise.all(clientIds.flatMap(sendTwice));
    const expected = clientIds.map((clientId, index) => ({ clientId, seq: index + 2, body: `${index}` }));
    expect(replies).toMatchObject(expected.flatMap((message) => [message, message]));
    expect(await recipient.heard('message:new')).toMatchObject(expected);
  });

  test.each([
    ['1,000 families', '👨‍👩‍👧‍👦'.repeat(1000), undefined],
    ['1,000 letters with combining accents', 'e\u0301'.repeat(1000), undefined],
    ['1,001 letters', 'a'.repeat(1001), 'Use at most 1000 characters.'],
    ['spaces', ' \n\t', 'Write a message first.'],
    ['invisible characters', '\u200b\u2060', 'Write a message first.'],
    ['a NUL', 'a\0b', 'This contains a character that is not allowed.'],
    ['a number', 7, 'This must be text.'],
  ])('a body of %s', async (_name, body, reason) => {
    const { passenger, threadId } = await createPair(server);
    const socket = await connectAs(passenger);
    const { data, error } = await socket.attempt(sendMessageEvent, { threadId, clientId: randomUUID(), body });
    expect([data?.seq, error?.fields?.body]).toEqual(reason ? [undefined, reason] : [2, undefined]);
  });

  test('past the rate limit a send is refused, in the socket’s language, with the wait', async () => {
    const { passenger, threadId } = await createPair(server);
    const socket = await connectAs(passenger, 'fr');
    await Promise.all(range(1, 120).map(() => socket.send(threadId, 'Allô')));
    const { error } = await socket.attempt(sendMessageEvent, { threadId, clientId: randomUUID(), body: 'Allô' });
    expect(error).toMatchObject({ code: 'rate_limited', message: expect.stringContaining('Trop de') });
    expect(error?.details?.retryAfterSec).toBeGreaterThan(0);
  });

  test('typing reaches the other side only', async () => {
    const { driver, passenger, threadId } = await createPair(server);
    const [typist, other] = [await connectAs(passenger), await connectAs(driver)];
    await typist.attempt(typingEvent, { threadId });
    expect(await other.heard('message:typing')).toEqual([{ threadId, userId: passenger.id }]);
    expect(await typist.heard('message:typing')).toEqual([]);
  });
});

describe('reading', () => {
  test('history is paged by number, oldest first', async () => {
    const { passenger, threadId: id } = await createPair(server);
    const socket = await connectAs(passenger);
    await Promise.all(range(2, 60).map((seq) => socket.send(id, `${seq}`)));
    const page = async (query) =>
      (await passenger.call(listMessagesContract, { id, ...query })).messages.map(({ seq }) => seq);
    expect(await page({})).toEqual(range(11, 60));
    expect(await page({ before: 11 })).toEqual(range(1, 10));
    expect(await page({ before: 999, limit: 2 })).toEqual([59, 60]);
    expect(await page({ after: 0, limit: 3 })).toEqual([1, 2, 3]);
    expect(await page({ after: 5, before: 8 })).toEqual([6, 7]);
    expect(await page({ after: 60 })).toEqual([]);
    expect(await page({ after: 2 ** 31 - 1 })).toEqual([]);
    expect((await passenger.attempt(listMessagesContract, { id, limit: 201 })).status).toBe(400);
  });

  test('a thread read on one device is read on all, and the sender learns it', async () => {
    const { driver, passenger, threadId } = await createPair(server);
    const [sender, phone, tablet] = await Promise.all([passenger, driver, driver].map((user) => connectAs(user)));
    for (const body of ['one', 'two']) await sender.send(threadId, body);
    await phone.send(threadId, 'three');
    const view = (user) => user.call(getThreadContract, { id: threadId });
    expect([(await view(driver)).unread, (await view(passenger)).unread]).toEqual([3, 1]);

    await phone.attempt(readMessagesEvent, { threadId, seq: 2 });
    await phone.attempt(readMessagesEvent, { threadId, seq: 1 });
    for (const device of [tablet, sender])
      expect(await device.heard('message:read')).toEqual([{ threadId, seq: 2, userId: driver.id }]);
    expect(await view(driver)).toMatchObject({ unread: 1, readSeq: 2 });
    expect(await view(passenger)).toMatchObject({ unread: 1, otherReadSeq: 2 });
    const { messages } = await passenger.call(listMessagesContract, { id: threadId });
    expect(messages.map(({ readAt }) => readAt !== null)).toEqual([true, true, false, false]);

    // A number from the future can't mark later messages as read.
    await phone.attempt(readMessagesEvent, { threadId, seq: 999 });
    await sender.send(threadId, 'four');
    expect(await view(driver)).toMatchObject({ unread: 1, readSeq: 4 });
  });

  test('to a stranger or an agent, a trip thread doesn’t exist', async () => {
    const { passenger, threadId } = await createPair(server);
    for (const outsider of [await server.createUser(), await createAgent()]) {
      const socket = await connectAs(outsider);
      await (await connectAs(passenger)).send(threadId, 'Private');
      const refusals = await Promise.all([
        outsider.attempt(getThreadContract, { id: threadId }),
        outsider.attempt(listMessagesContract, { id: threadId }),
        socket.attempt(sendMessageEvent, { threadId, clientId: randomUUID(), body: 'Hi' }),
        socket.attempt(readMessagesEvent, { threadId, seq: 1 }),
        socket.attempt(typingEvent, { threadId }),
      ]);
      expect(refusals.map(({ error }) => error?.code)).toEqual(Array(5).fill('not_found'));
      expect(await socket.heard('message:new')).toEqual([]);
    }
  });
});

test('support answers automatically once a conversation, and any agent can reply', async () => {
  const [user, agent] = [await server.signIn(), await createAgent()];
  const { threads } = await user.call(listThreadsContract, {});
  expect(threads).toMatchObject([{ kind: 'support', memberIds: [user.id], unread: 0, readOnly: null }]);
  const where = { id: threads[0].id };
  const queued = () => server.app.db.thread.findUniqueOrThrow({ where });
  const [asker, desk] = [await connectAs(user), await connectAs(agent)];

  const first = await asker.send(where.id, 'Help');
  await asker.send(where.id, 'Please');
  expect((await queued()).waitingSince?.toISOString()).toBe(first.sentAt);
  await desk.send(where.id, 'Here I am');
  expect(await queued()).toMatchObject({ waitingSince: null, closed: false });
  await server.app.db.thread.update({ where, data: { closed: true } });
  await asker.send(where.id, 'One more thing');

  const automatic = expect.stringMatching(/^Automatic reply/);
  const bodies = ['Help', automatic, 'Please', 'Here I am', 'One more thing', automatic];
  for (const socket of [asker, desk])
    expect((await socket.heard('message:new')).map(({ body }) => body)).toEqual(bodies);
  expect((await (await server.createUser()).attempt(listMessagesContract, where)).status).toBe(404);

  await provisionUser(server.app, agent.user.contact, { isAgent: false });
  expect((await agent.attempt(listMessagesContract, where)).status).toBe(404);
  await asker.send(where.id, 'Not for a former agent');
  expect(await desk.heard('message:new')).toHaveLength(bodies.length);
});

describe('a socket’s session', () => {
  function signToken(user, lifeSec: number) {
    const claims = { ...jwt.decode(user.sessionToken), exp: Math.ceil(Date.now() / 1000) + lifeSec };
    return jwt.sign(claims, server.app.keys.sessionKey);
  }

  test.each([undefined, 'junk', { nested: true }])('the token %p is turned away', async (token) => {
    await expect(openSocket(server.url, { token })).rejects.toMatchObject({
      data: { error: { code: 'unauthorised' } },
    });
  });

  test('signing out closes it', async () => {
    const user = await server.createUser();
    const closing = closed((await connectAs(user)).socket);
    await user.call(signOutContract, {});
    expect(await closing).toBe('io server disconnect');
  });

  test('it closes when its token expires, unless the same user renews it', async () => {
    const [user, other] = [await server.createUser(), await server.createUser()];
    const expiring = { url: server.url, sessionToken: signToken(user, 2) };
    const [renewed, idle] = [await connectAs(expiring), await connectAs(expiring)];
    expect(await renewed.attempt(renewSessionEvent, { token: user.sessionToken! })).toEqual({ data: {} });
    expect((await idle.attempt(renewSessionEvent, { token: other.sessionToken! })).error?.code).toBe('unauthorised');
    await closed(idle.socket);
    await sleep(100);
    expect(renewed.socket.connected).toBe(true);
  });

  test('the app’s link replaces a refused token, renews an expiring one in place, and returns after a close', async () => {
    const user = await server.createUser();
    const tokens = [signToken(user, -5), signToken(user, 2), user.sessionToken!];
    const getAuth = () => ({ token: tokens[0], language: 'en' });
    const link = createSocketLink({ url: server.url, getAuth, refreshSession: async () => tokens.shift() });
    const history: string[] = [];
    for (const event of ['connect', 'disconnect'] as const) link.on(event, () => history.push(event));
    link.open();
    await sleep(3500);
    expect([history, tokens]).toEqual([['connect'], [user.sessionToken]]);

    server.app.realtime.disconnect(user.id);
    await new Promise((resolve) => link.on('connect', resolve));
    link.close();
    expect(tokens).toEqual([user.sessionToken]);
  });
});
