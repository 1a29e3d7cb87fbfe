// The app's own chat client, on a bad network, against two servers that get killed.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { getThreadContract, listMessagesContract } from '@carpool/domain/contracts/chat-contract';
import fc from 'fast-check';
import { startChatClient } from '../../../frontend/src/chat/chat-client';
import { countUnread } from '../../../frontend/src/chat/chat-state';
import { createSocketLink } from '../../../frontend/src/chat/socket-link';
import { bookSeat } from '../../harness/booking-fixtures';
import { startRedis } from '../../harness/local-servers';
import { createServerDatabase } from '../../harness/scratch-database';
import { startServer } from '../../harness/server-process';
import { publishTrip } from '../../harness/trip-fixtures';

const SEED = Number(process.env.SEED ?? 20270115);
const MESSAGES = 5000;
const KILL_EVERY = 800;
const MAX_WAITING = 150;

const rolls = fc.sample(fc.noBias(fc.nat(9999)), { seed: SEED, numRuns: 10 * MESSAGES });
const roll = (sides: number) => rolls.pop()! % sides;
const pick = (items) => items[roll(items.length)];

async function until(isDone: () => boolean | Promise<boolean>, limitMs = 60_000) {
  for (const endMs = Date.now() + limitMs; !(await isDone()); await sleep(10))
    if (Date.now() > endMs) throw new Error(`Timed out, with seed ${SEED}: ${isDone}`);
}

/** One device's way to the servers, which takes each in turn. It can cut connections, or swallow what comes back. */
async function createNetwork(servers) {
  const pipes = new Set();
  const network = { isDeaf: false, lostAcks: 0, url: '', cut: () => pipes.forEach((pipe) => pipe.destroy()) };
  let turn = 0;
  const proxy = createServer({ noDelay: true }, (device) => {
    const server = connect({
      port: Number(servers[turn++ % servers.length].env.PORT),
      host: '127.0.0.1',
      noDelay: true,
    });
    pipes.add(device.on('close', () => pipes.delete(device)));
    device.pipe(server);
    server.on('data', (chunk) => {
      if (!network.isDeaf) return void device.write(chunk);
      if (/43\d+\[\{"data":\{"id"/.test(chunk.toString())) network.lostAcks++;
      // A stream with a hole in it is of no further use.
      server.pause();
      setTimeout(() => device.destroy(), 50);
    });
    for (const end of [device, server])
      end.on('error', () => undefined).on('close', () => [device, server].forEach((both) => both.destroy()));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(network, { url: `http://127.0.0.1:${proxy.address().port}`, close: () => proxy.close() });
}

async function createDevice(name: string, user, threadIds: string[], servers) {
  const network = await createNetwork(servers);
  const disk = new Map();
  const keyValues = {
    getAllKeys: async () => [...disk.keys()],
    multiGet: async (keys) => keys.map((key) => [key, disk.get(key)]),
    setItem: async (key, value) => void disk.set(key, value),
    multiRemove: async (keys) => keys.forEach((key) => disk.delete(key)),
  };
  const device = {
    name,
    user,
    threadIds,
    network,
    state: () => device.chat.store.getState(),
    async launch() {
      const getAuth = () => ({ token: user.sessionToken, language: 'en' });
      const link = createSocketLink({ url: network.url, getAuth, refreshSession: async () => undefined });
      const call = (contract, input) => user.at(network.url).call(contract, input);
      device.chat = await startChatClient({
        userId: user.id,
        link,
        call,
        keyValues,
        createId: randomUUID,
        pollMs: 5000,
      });
      device.quit = () => [device.chat.stop(), link.close()];
      link.open();
    },
  };
  await device.launch();
  return device;
}

async function readHistory(user, id: string) {
  const history = [];
  for (let page; page?.length !== 0; history.push(...page))
    page = (await user.call(listMessagesContract, { id, after: history.length, limit: 200 })).messages;
  return history;
}

const cleanUps = [];
afterAll(async () => {
  for (const cleanUp of cleanUps.reverse()) await cleanUp();
});

test('5,000 messages survive dropped connections, lost acknowledgements, app restarts and server kills', async () => {
  const [database, redis] = [await createServerDatabase(), await startRedis()];
  cleanUps.push(database.remove, () => redis.remove());
  const env = { ...database.env, REDIS_URL: redis.url };
  const servers = [await startServer(env), await startServer(env)];
  cleanUps.push(() => Promise.all(servers.map((server) => server.stop())));

  const driver = await servers[0].createUser();
  const trip = await publishTrip(driver);
  const riders = [];
  for (const seat of [1, 2, 3]) {
    const user = await servers[0].createUser();
    riders.push({ user, threadIds: [(await bookSeat(user, trip, { seatNumbers: [seat] })).threadId] });
  }
  const people = [{ user: driver, threadIds: riders.flatMap(({ threadIds }) => threadIds) }, ...riders];
  const devices = await Promise.all(
    [...people, ...people].map(({ user, threadIds }, index) =>
      createDevice(`device ${index}`, user, threadIds, servers),
    ),
  );
  cleanUps.push(() => devices.forEach((device) => [device.quit(), device.network.cut(), device.network.close()]));
  const countWaiting = () => devices.reduce((count, device) => count + device.state().outbox.length, 0);

  const written = [];
  let restarting = Promise.resolve();
  for (let number = 1; number <= MESSAGES; number++) {
    const device = pick(devices);
    const message = { threadId: pick(device.threadIds), body: `${device.name}: ${number}` };
    written.push(message);
    await device.chat.send(message.threadId, message.body);

    const [victim, fault] = [pick(devices), roll(1000)];
    if (fault < 15) victim.network.cut();
    else if (fault < 35) {
      device.network.isDeaf = true;
      setTimeout(() => (device.network.isDeaf = false), 30);
    } else if (fault < 40) {
      victim.quit();
      await victim.launch();
    } else if (fault < 140 && number < MESSAGES - 200)
      victim.chat.markRead(victim.threadIds[fault % victim.threadIds.length]);
    if (number % KILL_EVERY === 0) {
      await restarting;
      const server = servers[(number / KILL_EVERY) % 2];
      restarting = server.kill().then(() => server.start());
    }
    await sleep(1);
    await until(() => countWaiting() < MAX_WAITING);
  }
  await restarting;
  await until(() => countWaiting() === 0);
  expect(devices.reduce((count, { network }) => count + network.lostAcks, 0)).toBeGreaterThan(10);

  for (const id of people[0].threadIds) {
    const history = await readHistory(driver, id);
    const sent = written.filter(({ threadId }) => threadId === id);
    expect(history.map(({ seq }) => seq)).toEqual(Array.from({ length: sent.length + 1 }, (_, index) => index + 1));

    for (const device of devices.filter(({ threadIds }) => threadIds.includes(id))) {
      const own = (messages) => messages.map(({ body }) => body).filter((body) => body.startsWith(device.name));
      expect(own(history)).toEqual(own(sent));

      // Each device gets there by itself. Only scrolling back is done for it.
      const held = () => device.state().messages[id];
      await until(() => held().at(-1).seq === history.length && held().length === history.length - held()[0].seq + 1);
      while (held()[0].seq > 1) await device.chat.loadEarlier(id).catch(() => sleep(10));
      expect(held().map((message) => message.id)).toEqual(history.map((message) => message.id));

      // A read mark that was lost is sent again, so the server and the user's two devices settle on the furthest.
      const twins = devices.filter(({ user }) => user === device.user);
      const fetchThread = () => device.user.call(getThreadContract, { id });
      await until(async () => {
        const { readSeq } = await fetchThread();
        return twins.every((twin) => twin.state().threads[id].readSeq === readSeq);
      });
      const { unread, readSeq } = await fetchThread();
      const expected = history.filter(({ seq, senderId }) => seq > readSeq && senderId !== device.user.id).length;
      expect([readSeq, expected]).not.toContain(0);
      expect([unread, countUnread(device.state().threads[id], held(), device.user.id)]).toEqual([expected, expected]);
    }
  }
}, 300_000);
