import type { UserClient } from '../../harness/api-client';
import { OPERATIONS, type Operation } from '../../harness/samples/operations';
import { createScene } from '../../harness/samples/scene';
import { createAgent, startTestApp, type TestApp } from '../../harness/test-app';
import { needsToken } from '../router/route';

let server: TestApp;
let agent: UserClient;
let otherUser: UserClient;
let newcomer: UserClient;
beforeAll(async () => {
  server = await startTestApp();
  [agent, otherUser, newcomer] = [await createAgent(server), await server.createUser(), await server.signIn()];
});
afterAll(() => server.stop());

const HIDDEN = expect.stringMatching(/^(forbidden|not_found|hold_expired|unauthorised)$/);

/** Each kind of caller whom the operation must refuse, with the refusal's code. */
function listRefusals({ access, isPrivate }: Operation) {
  return [
    ...(needsToken(access) ? [{ who: 'a stranger', caller: server, code: 'unauthorised' }] : []),
    ...(access === 'verified' ? [{ who: 'an unverified user', caller: newcomer, code: 'identity_required' }] : []),
    ...(access === 'agent' ? [{ who: 'another user', caller: otherUser, code: 'forbidden' }] : []),
    ...(isPrivate
      ? [
          { who: 'another user', caller: otherUser, code: HIDDEN },
          { who: 'an agent', caller: agent, code: HIDDEN },
        ]
      : []),
  ];
}

test.each(OPERATIONS)(
  '$name ($access) refuses those whom it is not for, and serves its own caller',
  async (operation) => {
    const [caller, input, files] = await operation.prepare(await createScene(server, agent));
    for (const { who, caller: intruder, code } of listRefusals(operation)) {
      const { error } = await operation.send(intruder, input, files);
      expect({ who, code: error?.code }).toEqual({ who, code });
    }
    expect((await operation.send(caller, input, files)).error).toBeUndefined();
  },
);

test('only these need no token, outside the sandbox', () => {
  const open = OPERATIONS.filter(({ access }) => access === 'anonymous' || access === 'public').map(({ name }) => name);
  expect(open.filter((name) => !name.startsWith('GET ')).sort()).toEqual([
    'POST /auth/code',
    'POST /auth/refresh',
    'POST /auth/verify',
  ]);
  expect(OPERATIONS.filter(({ name }) => name.includes('/sandbox/'))).toEqual(
    OPERATIONS.filter(({ access }) => access === 'sandbox'),
  );
});

test('a signed-in user’s operation on a record is private, unless the record is a profile', () => {
  const onRecords = OPERATIONS.filter(
    ({ name, access }) => ['user', 'verified'].includes(access) && name.includes('/:'),
  );
  expect(onRecords.filter(({ name, isPrivate }) => !isPrivate && !name.includes('/users/:id'))).toEqual([]);
});
