import { once } from 'node:events';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { sendCodeContract, verifyCodeContract } from '@carpool/domain/contracts/auth-contract';
import { decideCheckContract, viewPhotosContract } from '@carpool/domain/contracts/console-queue-contract';
import { getTermsContract, readyContract } from '@carpool/domain/contracts/service-contract';
import { getMeContract, submitIdentityContract } from '@carpool/domain/contracts/user-contract';
import getPort from 'get-port';
import { SMTPServer } from 'smtp-server';
import { UserClient } from '../../harness/api-client';
import { runCarpool } from '../../harness/carpool-command';
import { createPicture } from '../../harness/pictures';
import { createServerDatabase, runSql } from '../../harness/scratch-database';
import { startServer, type ServerProcess } from '../../harness/server-process';
import { ROUTES } from '../router/route-list';

const APP_ORIGIN = 'https://app.example';
const METRICS_TOKEN = 'm'.repeat(32);
const mail: { to: string; source: string }[] = [];
const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS', 'AUTH'],
  disableReverseLookup: true,
  onData: (stream, { envelope }, accept) =>
    void text(stream).then((source) => {
      mail.push({ to: envelope.rcptTo[0].address, source });
      accept();
    }),
});

let folder: string;
let database: Awaited<ReturnType<typeof createServerDatabase>>;
let env: Record<string, string>;
let server: ServerProcess;

async function writeModule(name: string, source: string) {
  await writeFile(path.join(folder, name), source);
  return path.join(folder, name);
}

beforeAll(async () => {
  folder = await mkdtemp(path.join(tmpdir(), 'carpool-live-'));
  database = await createServerDatabase();
  const smtpPort = await getPort();
  await once(smtp.listen(smtpPort, '127.0.0.1'), 'listening');
  const decliningProcessor = `const decline = async () => ({ ok: false, reason: 'declined' });
    export default { authorise: decline, capture: decline, release: decline, refund: decline, payout: decline, async *listRecords() {} };`;
  env = {
    ...database.env,
    SECRET_KEY: 's'.repeat(32),
    PUBLIC_URL: APP_ORIGIN,
    SMTP_URL: `smtp://127.0.0.1:${smtpPort}`,
    MAIL_FROM: 'rides@app.example',
    PAYMENTS_ADAPTER: await writeModule('payments.mjs', decliningProcessor),
    INSURER: 'Test insurer',
    INSURANCE_WORDING_EN: 'Test wording',
    INSURANCE_WORDING_FR: 'Texte d’essai',
    CORS_ORIGINS: `${APP_ORIGIN}, https://second.example`,
    TRUSTED_PROXIES: '1',
    METRICS_TOKEN,
  };
  server = await startServer(env, 'serve');
});

afterAll(async () => {
  await server.stop();
  smtp.close();
  await database.remove();
  await rm(folder, { recursive: true });
});

async function signInByMail(contact: string) {
  await server.call(sendCodeContract, { contact });
  const code = /^(\d{6}) is your/m.exec(mail.findLast(({ to }) => to === contact)!.source)![1];
  return new UserClient(server.url, await server.call(verifyCodeContract, { contact, code }));
}

const readFailure = (args: string[], settings: Record<string, string>) =>
  runCarpool(args, settings).then(
    () => 'It started.',
    ({ stderr }) => stderr,
  );

test('it refuses to start without its settings, and names each', async () => {
  const failure = await readFailure(['serve'], {});
  const needed = [
    'DATABASE_URL',
    'SECRET_KEY',
    'SMTP_URL',
    'PAYMENTS_ADAPTER',
    'INSURER',
    'INSURANCE_WORDING_EN',
    'INSURANCE_WORDING_FR',
  ];
  for (const name of needed) expect(failure).toContain(`${name} is missing`);
  expect(await readFailure(['serve'], { ...env, RATE_LIMITS: '0' })).toContain('RATE_LIMITS');
  const halfAdapter = await writeModule('half.mjs', 'export default { authorise() {} };');
  expect(await readFailure(['serve'], { ...env, PAYMENTS_ADAPTER: halfAdapter })).toMatch(/PAYMENTS_ADAPTER.*capture/);
});

test('each mode refuses the other’s database', async () => {
  expect(await readFailure(['sandbox'], database.env)).toContain('stamped live');
  const other = await createServerDatabase();
  await runCarpool(['migrate'], other.env);
  expect(await readFailure(['serve'], { ...env, ...other.env })).toContain('stamped sandbox');
  await other.remove();
});

test('it has no sandbox routes and no demo data', async () => {
  for (const { contract } of ROUTES.filter((route) => route.contract.path.startsWith('/sandbox'))) {
    expect((await fetch(server.url + contract.path, { method: contract.method })).status).toBe(404);
  }
  expect(
    await runSql(database.url, 'SELECT FROM users UNION ALL SELECT FROM trips UNION ALL SELECT FROM promos'),
  ).toEqual([]);
  expect(await server.call(getTermsContract, {})).toMatchObject({
    mode: 'live',
    insurance: { insurer: 'Test insurer', wording: 'Test wording' },
  });
  expect((await server.attempt(readyContract, {})).status).toBe(200);
});

test('a code arrives by SMTP, and ID photos wait encrypted for an agent', async () => {
  const user = await signInByMail('live@example.com');
  expect(mail[0].source).toContain('From: rides@app.example');
  const files = { document: await createPicture(), selfie: await createPicture() };
  expect((await user.call(submitIdentityContract, { consent: 'true' }, { files })).idStatus).toBe('pending');
  const [{ sealed_document }] = await runSql(database.url, 'SELECT sealed_document FROM identity_checks');
  expect(sealed_document.length).toBeGreaterThan(1000);
  expect(sealed_document.subarray(0, 3).toString('hex')).not.toBe('ffd8ff');
});

test('phones sign in only through the operator’s SMS adapter', async () => {
  expect((await server.attempt(sendCodeContract, { contact: '514 555-0142' })).error?.code).toBe('sms_unavailable');
  const sent = path.join(folder, 'sms.json');
  const adapter = `import { writeFile } from 'node:fs/promises';
    export default { send: (message) => writeFile(${JSON.stringify(sent)}, JSON.stringify(message)) };`;
  const withSms = await startServer({ ...env, SMS_ADAPTER: await writeModule('sms.mjs', adapter) }, 'serve');
  await withSms.call(sendCodeContract, { contact: '514 555-0142' }).finally(() => withSms.stop());
  expect(JSON.parse(await readFile(sent, 'utf8'))).toEqual({
    to: '+15145550142',
    body: expect.stringMatching(/^\d{6} /),
  });
});

test('an agent made by the command approves the check, which erases its photos', async () => {
  await runCarpool(['agent', 'add', ' Agent@Example.com'], env);
  const [agent, user] = [await signInByMail('agent@example.com'), await signInByMail('live@example.com')];
  await agent.call(viewPhotosContract, { id: user.id });
  await agent.call(decideCheckContract, { id: user.id, approved: true });
  expect((await user.call(getMeContract, {})).idStatus).toBe('verified');
  expect(await runSql(database.url, 'SELECT FROM identity_checks')).toEqual([]);
});

test('replies carry security headers, and CORS only for listed origins', async () => {
  const readHeaders = async (Origin: string) => (await fetch(`${server.url}/health`, { headers: { Origin } })).headers;
  const listed = await readHeaders(APP_ORIGIN);
  expect(listed.get('access-control-allow-origin')).toBe(APP_ORIGIN);
  expect(listed.get('strict-transport-security')).toContain('max-age');
  expect(listed.get('x-content-type-options')).toBe('nosniff');
  expect(listed.get('content-security-policy')).toContain("default-src 'none'");
  expect((await fetch(server.url, { redirect: 'manual' })).headers.get('content-security-policy')).toContain(
    "script-src 'self'",
  );
  expect((await readHeaders('https://other.example')).get('access-control-allow-origin')).toBeNull();
});

test('limits count the address that the proxy saw, not one that the caller claims', async () => {
  const askFrom = async (forwarded: string) =>
    (await server.attempt(sendCodeContract, { contact: 'nonsense' }, { headers: { 'X-Forwarded-For': forwarded } }))
      .status;
  for (let sent = 0; sent < 120; sent++) expect(await askFrom(`198.51.100.${sent}, 203.0.113.1`)).toBe(400);
  expect(await askFrom('203.0.113.1')).toBe(429);
  expect(await askFrom('203.0.113.2')).toBe(400);
});

test('metrics need their token', async () => {
  const readMetrics = (token: string) =>
    fetch(`${server.url}/metrics`, { headers: { Authorization: `Bearer ${token}` } });
  expect((await readMetrics('wrong')).status).toBe(401);
  expect(await (await readMetrics(METRICS_TOKEN)).text()).toContain(
    'carpool_request_duration_seconds_count{method="GET",route="/health",status="200"}',
  );
});

test('a request in flight is answered before the server stops', async () => {
  const slow = request(`${server.url}/auth/code`, { method: 'POST', headers: { Expect: '100-continue' } });
  await once(slow, 'continue');
  const stopped = server.kill('SIGTERM');
  await new Promise((resolve) => setTimeout(resolve, 300));
  const [response] = await once(slow.end('{"contact":"last@example.com"}'), 'response');
  expect(response.resume().statusCode).toBe(200);
  await stopped;
  expect(mail.map(({ to }) => to)).toContain('last@example.com');
});
