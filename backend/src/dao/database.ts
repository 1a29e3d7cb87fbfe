// The connection to PostgreSQL, its migrations, and the ways in which DAOs run their SQL.
import { PrismaPg } from '@prisma/adapter-pg';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import type { Logger } from 'pino';
import { assetPath } from '../config/paths';
import { StartupError, type Settings } from '../config/settings';
import { PrismaClient, type Prisma } from '../generated/client';
import { startEmbeddedDatabase } from './embedded-database';

const WAIT_LIMIT_MS = 30_000;
const VACUUM_EVERY_MS = 5 * 60_000;

/** What a DAO function takes: `app.db`, or `tx.db` inside a transaction. */
export type Db = Prisma.TransactionClient;
export type Pool = pg.Pool;

export interface Database {
  db: PrismaClient;
  /** For `runPrepared`, on measured hot paths. */
  pool: Pool;
}

/** The embedded database has one connection, so inside a transaction use `tx.db` alone, and call no port. */
export interface Tx {
  db: Db;
  afterCommit(effect: () => void): void;
}

export async function inTransaction<Result>({ db }: Database, work: (tx: Tx) => Promise<Result>): Promise<Result> {
  const effects: (() => void)[] = [];
  const result = await db.$transaction((client) => work({ db: client, afterCommit: (effect) => effects.push(effect) }));
  for (const effect of effects) effect();
  return result;
}

/** One named statement as its own transaction. Unlike `pool.query`, a refused statement keeps its connection. */
export async function runPrepared<Row extends pg.QueryResultRow>(
  pool: Pool,
  statement: { name: string; text: string },
  values: unknown[],
): Promise<Row[]> {
  const client = await pool.connect();
  try {
    return (await client.query<Row>({ ...statement, values })).rows;
  } finally {
    client.release();
  }
}

/** Makes other transactions that name the same `key` wait until this one ends. */
export async function lockKey(db: Db, key: string): Promise<void> {
  await db.$executeRaw`SELECT pg_advisory_xact_lock(hashtextextended(${key}, 0))`;
}

async function migrate(pool: Pool, log: Logger): Promise<void> {
  const dbClient = await pool.connect().catch((error: Error) => {
    throw new StartupError(`DATABASE_URL: PostgreSQL refused the connection (${error.message}).`);
  });
  await runner({
    dbClient,
    dir: assetPath('backend/prisma/migrations'),
    migrationsTable: 'migrations',
    direction: 'up',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: (message) => log.debug(message),
  }).finally(() => dbClient.release());
}

function createPool(config: pg.PoolConfig, log: Logger): Pool {
  const pool = new pg.Pool({
    ...config,
    idleTimeoutMillis: 0,
    connectionTimeoutMillis: WAIT_LIMIT_MS,
    // Prisma stores wrong instants in any other zone. The embedded database keeps one session across connections.
    onConnect: (client) => client.query("DEALLOCATE ALL; SET TIME ZONE 'UTC'"),
  });
  // A lost connection fails its own query and leaves the pool; unheard, the event would end the process.
  pool.on('connect', (client) => client.on('error', (err) => log.warn({ err }, 'database connection lost')));
  return pool.on('error', () => undefined);
}

/** Opens the server at DATABASE_URL, or else the embedded database, and brings its tables up to date. */
export async function openDatabase(
  settings: Settings,
  log: Logger,
  onStop: (cleanUp: () => unknown) => void,
): Promise<Database> {
  const pool = createPool(
    settings.DATABASE_URL
      ? { connectionString: settings.DATABASE_URL, max: settings.DATABASE_POOL_SIZE }
      : { connectionString: await startEmbeddedDatabase(settings.DATA_DIR, onStop), max: 1 },
    log,
  );
  onStop(() => pool.end());
  await migrate(pool, log);
  if (!settings.DATABASE_URL) {
    const vacuum = (): void => void pool.query('VACUUM ANALYZE').catch((err: unknown) => log.warn({ err }, 'vacuum'));
    const timer = setInterval(vacuum, VACUUM_EVERY_MS);
    onStop(() => clearInterval(timer));
  }
  const transactionOptions = { maxWait: WAIT_LIMIT_MS, timeout: WAIT_LIMIT_MS };
  const db = new PrismaClient({ adapter: new PrismaPg(pool), transactionOptions });
  onStop(() => db.$disconnect());
  return { db, pool };
}
