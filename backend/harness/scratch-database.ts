// An empty database for one test file or benchmark: on TEST_DATABASE_URL's server if that is set, otherwise embedded.
import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, mkdir, mkdtemp, readdir, readFile, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';
import { assetPath } from '../src/config/paths';
import { runCarpool } from './carpool-command';

export interface ScratchDatabase {
  /** The settings that point a server at it. */
  env: { DATABASE_URL: string } | { DATA_DIR: string };
  remove(): Promise<void>;
}

/** Runs SQL on a connection of its own. */
export async function runSql<Row extends pg.QueryResultRow>(
  databaseUrl: string,
  sql: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  return (await client.query<Row>(sql, values).finally(() => client.end())).rows;
}

export async function createServerDatabase(
  serverUrl = process.env.TEST_DATABASE_URL,
): Promise<ScratchDatabase & { url: string }> {
  if (!serverUrl)
    throw new Error('This needs a PostgreSQL server: run it through `npm run test:servers` or `npm run bench`.');
  const name = `carpool_${randomUUID().replaceAll('-', '')}`;
  await runSql(serverUrl, `CREATE DATABASE ${name}`);
  const url = new URL(`/${name}`, serverUrl).href;
  return {
    url,
    env: { DATABASE_URL: url },
    remove: async () => void (await runSql(serverUrl, `DROP DATABASE ${name} WITH (FORCE)`)),
  };
}

/** Making an embedded database takes seconds and copying one does not, so one is kept for each state of the migrations. */
async function findTemplate(): Promise<string> {
  const folder = assetPath('backend/prisma/migrations');
  const hash = createHash('sha256');
  for (const file of await readdir(folder)) hash.update(await readFile(path.join(folder, file)));
  const cache = assetPath('node_modules/.cache/carpool');
  const template = path.join(cache, hash.digest('hex'));
  if (existsSync(template)) return template;
  await mkdir(cache, { recursive: true });
  const draft = await mkdtemp(path.join(cache, 'draft-'));
  await runCarpool(['migrate'], { DATA_DIR: draft });
  // Another worker may have finished the same template first.
  await rename(draft, template).catch(() => rm(draft, { recursive: true }));
  return template;
}

export async function createEmbeddedDatabase(): Promise<ScratchDatabase> {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'carpool-'));
  await cp(await findTemplate(), dataDir, { recursive: true });
  return { env: { DATA_DIR: dataDir }, remove: () => rm(dataDir, { recursive: true, force: true }) };
}

export function createScratchDatabase(): Promise<ScratchDatabase> {
  return process.env.TEST_DATABASE_URL ? createServerDatabase() : createEmbeddedDatabase();
}
