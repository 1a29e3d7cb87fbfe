import { readdirSync, readFileSync } from 'node:fs';
import { startTestApp } from '../../harness/test-app';
import { assetPath } from '../config/paths';
import { describeApi } from '../router/openapi';
import { ROUTES } from '../router/route-list';

const SQL_TYPES: Record<string, string[]> = {
  String: ['text', 'uuid'],
  Int: ['int2', 'int4'],
  BigInt: ['int8'],
  Float: ['float4', 'float8'],
  Boolean: ['bool'],
  DateTime: ['timestamptz', 'date'],
  Bytes: ['bytea'],
  Json: ['json', 'jsonb'],
};

/** Each scalar field of each Prisma model, as `table.column Type`. */
function listModelColumns() {
  const folder = assetPath('backend/prisma/schema');
  const source = readdirSync(folder)
    .map((file) => readFileSync(`${folder}/${file}`, 'utf8'))
    .join('\n');
  return [...source.matchAll(/^model \w+ \{$(.*?)^\}/gms)].flatMap(([, body]) => {
    const table = /@@map\("(\w+)"\)/.exec(body)![1];
    return [...body.matchAll(/^ +(\w+) +(\w+)(\[\]|\?)?(.*)$/gm)]
      .filter(([, , type]) => type in SQL_TYPES)
      .map(
        ([, name, type, shape = '', rest]) => `${table}.${/@map\("(\w+)"\)/.exec(rest)?.[1] ?? name} ${type}${shape}`,
      );
  });
}

test('the Prisma models agree with the tables that the migrations build', async () => {
  const server = await startTestApp();
  const { rows } = await server.app.pool
    .query(
      `SELECT table_name, column_name, udt_name, is_nullable FROM information_schema.columns WHERE table_schema = 'public'`,
    )
    .finally(() => server.stop());
  const tableColumns = rows.map(({ table_name, column_name, udt_name, is_nullable }) => {
    const type = Object.keys(SQL_TYPES).find((name) => SQL_TYPES[name].includes(udt_name.replace(/^_/, '')));
    return `${table_name}.${column_name} ${type}${udt_name.startsWith('_') ? '[]' : is_nullable === 'YES' ? '?' : ''}`;
  });
  const modelColumns = listModelColumns();
  expect(modelColumns).toContain('users.contact String?');
  expect(modelColumns.filter((column) => !tableColumns.includes(column))).toEqual([]);
});

test('docs/openapi.json is what `npm run openapi` writes', () => {
  const written = JSON.parse(readFileSync(assetPath('docs/openapi.json'), 'utf8'));
  expect(written).toEqual(JSON.parse(JSON.stringify(describeApi(ROUTES))));
});
