import fc from 'fast-check';
import * as z from 'zod';
import type { UserClient } from '../../harness/api-client';
import { OPERATIONS } from '../../harness/samples/operations';
import { createScene } from '../../harness/samples/scene';
import { createAgent, startTestApp, type TestApp } from '../../harness/test-app';
import { ROUTES } from '../router/route-list';

let server: TestApp;
let agent: UserClient;
beforeAll(async () => {
  server = await startTestApp();
  agent = await createAgent(server);
});
afterAll(() => server.stop());

const nest = (depth: number): unknown => (depth === 0 ? 1 : [nest(depth - 1)]);
const JUNK = [
  undefined,
  null,
  '',
  true,
  -1,
  0.5,
  2 ** 31,
  1e308,
  'a\u0000b',
  '2027-02-30',
  '9999-12-31T23:59:59Z',
  '24:61',
  "'); DROP TABLE users; --",
  '__proto__',
  'x'.repeat(5000),
  '00000000-0000-4000-8000-000000000000',
  [null],
  [2 ** 31],
  Array(1500).fill(1),
  { length: 1 },
  nest(200),
  ...fc.sample(fc.jsonValue({ maxDepth: 3 }), { seed: 20270106, numRuns: 4 }),
];

/** The input with junk in one field, and with junk in each field of an object or a list's first item under it. */
function* spoil(value: unknown, fields = Object.keys(value as object)): Generator<[string, unknown]> {
  for (const field of fields) {
    const inner = (value as Record<string, unknown>)[field];
    const spoilt =
      typeof inner === 'object' && inner
        ? [...spoil(inner, Object.keys(inner).slice(0, Array.isArray(inner) ? 1 : 9))]
        : [];
    for (const junk of [...JUNK, ...spoilt.map(([, each]) => each)]) {
      yield [field, Object.assign(Array.isArray(value) ? [] : {}, value, { [field]: junk })];
    }
  }
}

test.each(OPERATIONS.filter(({ name }) => name !== 'POST /sandbox/clock'))(
  '$name answers junk in any field with a clear refusal, never a fault',
  async (operation) => {
    const fields = Object.keys(
      z.toJSONSchema(operation.input, { io: 'input', unrepresentable: 'any' }).properties ?? {},
    );
    const [caller, input, files] = await operation.prepare(await createScene(server, agent));
    const isTyped = !operation.name.startsWith('GET ') && !files;
    const faults = [];
    for (const [field, spoilt] of spoil(input, fields) as Iterable<[string, Record<string, unknown>]>) {
      const isInPath = operation.name.includes(`:${field}`);
      if (isInPath && ['', '.', '..'].includes(String(spoilt[field]))) continue;
      const { status = 200, error } = await operation.send(caller, spoilt, files);
      const mustRefuse = isTyped && !operation.input.safeParse(spoilt).success;
      const namesField = Object.keys(error?.fields ?? {}).length > 0;
      if (
        status >= 500 ||
        error?.code === 'server_error' ||
        ((mustRefuse || error?.code === 'invalid_input') && !namesField && error?.code !== 'unauthorised')
      ) {
        faults.push({ field, junk: JSON.stringify(spoilt[field])?.slice(0, 80), status, error });
      }
    }
    expect(faults).toEqual([]);
  },
);

test.each([
  ['broken JSON', '{"a":', 400],
  ['a list', '[]', 400],
  ['bytes', '\u0000\u00ff', 400],
  ['100,000 levels of nesting', `${'['.repeat(100_000)}${']'.repeat(100_000)}`, 400],
  ['a megabyte', JSON.stringify({ name: 'x'.repeat(1_000_000) }), 413],
])('every POST refuses a body of %s', async (_kind, body, status) => {
  for (const { contract } of ROUTES.filter((route) => route.contract.method === 'POST' && !route.contract.files)) {
    const response = await fetch(server.url + contract.path, {
      method: 'POST',
      body,
      headers: { Authorization: `Bearer ${agent.sessionToken}` },
    });
    const { error } = JSON.parse(await response.text());
    expect([contract.path, response.status, Object.keys(error.fields)]).toEqual([contract.path, status, ['body']]);
  }
});

test.each([
  '/users/%E0%A4%A',
  '/app/%00',
  '/app/%E0%A4%A',
  '/app/..%2f..%2f..%2fpackage.json',
  '/photos/x',
  '/places?q[a]=1&q=2&q=3',
  '/nowhere',
])('%s is no fault and no leak', async (path) => {
  const response = await fetch(server.url + path);
  expect(response.status).toBeLessThan(500);
  expect(await response.text()).not.toMatch(/workspaces|node_modules/);
});
