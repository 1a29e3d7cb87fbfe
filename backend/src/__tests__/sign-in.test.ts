import {
  refreshTokensContract,
  sendCodeContract,
  signOutContract,
  verifyCodeContract,
} from '@carpool/domain/contracts/auth-contract';
import { getMeContract } from '@carpool/domain/contracts/user-contract';
import { jest } from '@jest/globals';
import { ApiClient } from '../../harness/api-client';
import { startTestApp, type TestApp } from '../../harness/test-app';
import { identify } from '../service/session-service';

let server: TestApp;
beforeAll(async () => {
  server = await startTestApp({ RATE_LIMITS: '1' });
});
afterAll(() => server.stop());

const requestCode = (contact: string) => server.requestCode(contact);
const signIn = async (contact: string) => (await server.signIn(contact)).signedIn;
const otherThan = (code: string) => (code === '000000' ? '111111' : '000000');

test.each([
  ['+15145550142', ['514 555-0142', '(514) 555 0142', '\u202a+1 514.555.0142\u202c']],
  ['ana@example.com', ['Ana@Example.com ', ' ana@example.com']],
])('%s is one account however it is typed', async (contact, spellings) => {
  const ids = new Set();
  for (const spelling of spellings) {
    const { user } = await signIn(spelling);
    expect(user).toMatchObject({ contact, name: '', idStatus: 'none', strikes: 0 });
    ids.add(user.id);
  }
  expect(ids.size).toBe(1);
});

test.each(['555-0142', 'ana@', 'ana@example', 'a@example.com, b@example.com'])(
  '%s is refused beside its field',
  async (contact) => {
    const { status, error } = await server.attempt(
      sendCodeContract,
      { contact },
      { headers: { 'Accept-Language': 'fr-CA,en;q=0.5' } },
    );
    expect(status).toBe(400);
    expect(error?.fields?.contact).toMatch(/^Entrez un numéro/);
  },
);

test('a code works once, typed with a space or not', async () => {
  const contact = 'once@example.com';
  const code = await requestCode(contact);
  expect(
    (await server.attempt(verifyCodeContract, { contact, code: `${code.slice(0, 3)} ${code.slice(3)}` })).status,
  ).toBe(200);
  expect((await server.attempt(verifyCodeContract, { contact, code })).error?.code).toBe('code_expired');
});

test.each([
  [4, 200],
  [5, 400],
])('after %i wrong tries the right code gets %i', async (wrongTries, status) => {
  const contact = `tries${wrongTries}@example.com`;
  const code = await requestCode(contact);
  for (let tried = 0; tried < wrongTries; tried++) {
    expect((await server.attempt(verifyCodeContract, { contact, code: otherThan(code) })).error?.code).toBe(
      'code_wrong',
    );
  }
  expect((await server.attempt(verifyCodeContract, { contact, code })).status).toBe(status);
});

test('a code lasts ten minutes', async () => {
  const [early, late] = [await requestCode('early@example.com'), await requestCode('late@example.com')];
  await server.advance(9);
  expect((await server.attempt(verifyCodeContract, { contact: 'early@example.com', code: early })).status).toBe(200);
  await server.advance(1);
  expect((await server.attempt(verifyCodeContract, { contact: 'late@example.com', code: late })).error?.code).toBe(
    'code_expired',
  );
});

test('the sixth code in ten minutes is refused', async () => {
  const statuses = [];
  for (let sent = 0; sent < 6; sent++)
    statuses.push((await server.attempt(sendCodeContract, { contact: 'eager@example.com' })).status);
  expect(statuses).toEqual([200, 200, 200, 200, 200, 429]);
});

test('a refresh token works once, unless the same request is repeated under its key', async () => {
  const { refreshToken, user } = await signIn('refresh@example.com');
  const keyed = { headers: { 'Idempotency-Key': 'lost-reply' } };
  const tokens = await server.call(refreshTokensContract, { refreshToken }, keyed);
  expect((await server.attempt(refreshTokensContract, { refreshToken })).status).toBe(401);
  expect((await server.attempt(refreshTokensContract, { refreshToken: 'guess' }, keyed)).status).toBe(401);
  expect(await server.call(refreshTokensContract, { refreshToken }, keyed)).toEqual(tokens);
  expect((await new ApiClient(server.url, tokens.sessionToken).call(getMeContract, {})).id).toBe(user.id);
});

test('signing out ends that device’s tokens at once, and no other’s', async () => {
  const [phone, tablet] = [await signIn('two@example.com'), await signIn('two@example.com')];
  await new ApiClient(server.url, phone.sessionToken).call(signOutContract, {});
  expect((await new ApiClient(server.url, phone.sessionToken).attempt(getMeContract, {})).status).toBe(401);
  expect((await server.attempt(refreshTokensContract, { refreshToken: phone.refreshToken })).status).toBe(401);
  expect((await new ApiClient(server.url, tablet.sessionToken).attempt(getMeContract, {})).status).toBe(200);
});

test('a token that has worked stops working when it expires', async () => {
  const user = await server.createUser();
  await user.call(getMeContract, {});
  const later = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 61 * 60_000);
  await expect(
    identify(server.app, user.signedIn.sessionToken).finally(() => later.mockRestore()),
  ).rejects.toMatchObject({ status: 401 });
});
