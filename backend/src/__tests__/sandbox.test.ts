import { once } from 'node:events';
import { get } from 'node:http';
import { refreshTokensContract } from '@carpool/domain/contracts/auth-contract';
import { getMeContract } from '@carpool/domain/contracts/user-contract';
import { runCarpool } from '../../harness/carpool-command';
import { createEmbeddedDatabase, type ScratchDatabase } from '../../harness/scratch-database';
import { startServer, type ServerProcess } from '../../harness/server-process';

let database: ScratchDatabase;
let server: ServerProcess;
beforeAll(async () => {
  database = await createEmbeddedDatabase();
  server = await startServer(database.env);
});
afterAll(() => server.stop().then(database.remove));

async function readClockStatus(headers: Record<string, string>) {
  const [response] = await once(get(`${server.url}/sandbox/clock`, { headers }), 'response');
  return response.resume().statusCode;
}

test('sandbox routes answer programs and the sandbox’s own pages', async () => {
  expect(await readClockStatus({})).toBe(200);
  expect(await readClockStatus({ Origin: server.url, 'Sec-Fetch-Site': 'same-origin' })).toBe(200);
});

test.each([
  ['another site', { Origin: 'https://other.example' }],
  ['an image on another site', { 'Sec-Fetch-Site': 'cross-site' }],
  ['a foreign name for this machine', { Host: 'other.example' }],
  ['a proxy', { 'X-Forwarded-For': '203.0.113.7' }],
])('they refuse %s', async (_caller, headers) => {
  expect(await readClockStatus(headers)).toBe(403);
});

test('a second process is kept out of the data folder', async () => {
  await expect(runCarpool(['migrate'], database.env)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Another process is using'),
  });
});

test('accounts, tokens and the clock survive a crash', async () => {
  const user = await server.createUser('Survivor');
  const moved = await server.advance(600);
  await server.kill('SIGKILL');
  await server.start();
  expect((await user.call(getMeContract, {})).name).toBe('Survivor');
  expect((await server.attempt(refreshTokensContract, user.signedIn)).status).toBe(200);
  expect((await server.advance(0)).getTime()).toBeGreaterThan(moved.getTime());
});
