import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { getBookingContract, listMyBookingsContract } from '@carpool/domain/contracts/booking-contract';
import { listMessagesContract } from '@carpool/domain/contracts/chat-contract';
import { getEarningsContract } from '@carpool/domain/contracts/earnings-contract';
import { getMeContract } from '@carpool/domain/contracts/user-contract';
import { runCarpool } from '../../harness/carpool-command';
import { postgresProgram } from '../../harness/local-servers';
import { createScene } from '../../harness/samples/scene';
import { createServerDatabase, runSql } from '../../harness/scratch-database';
import { startServer } from '../../harness/server-process';
import { assetPath } from '../config/paths';

const RELEASES = assetPath('backend/prisma/releases');
const cleanUps: (() => Promise<void>)[] = [];
afterEach(async () => {
  for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
});

async function createDatabase() {
  const database = await createServerDatabase();
  cleanUps.push(database.remove);
  return database;
}

async function serve(env: Record<string, string>) {
  const server = await startServer(env);
  cleanUps.push(() => server.stop());
  return server;
}

test('a backup of a running server restores its accounts, bookings, chats and money', async () => {
  const [original, restored] = [await createDatabase(), await createDatabase()];
  const server = await serve(original.env);
  const scene = await createScene(server, await server.createUser());
  await scene.message();
  const booking = await scene.completedBooking();
  const readAll = async (url: string) => [
    await scene.passenger.at(url).call(getBookingContract, booking),
    await scene.passenger.at(url).call(listMessagesContract, { id: booking.threadId }),
    await scene.driver.at(url).call(getEarningsContract, {}),
  ];
  const before = await readAll(server.url);

  const backup = execFileSync(postgresProgram('pg_dump'), ['--format=custom', original.url]);
  execFileSync(postgresProgram('pg_restore'), ['--no-owner', '--exit-on-error', '--dbname', restored.url], {
    input: backup,
  });

  expect(await readAll((await serve(restored.env)).url)).toEqual(before);
  expect(await runCarpool(['reconcile'], restored.env)).toContain('Records: 1. Steps still open: 0. Differences: 0.');
});

test.each(readdirSync(RELEASES))('the database of release %s opens whole', async (file) => {
  const database = await createDatabase();
  execFileSync(postgresProgram('psql'), ['--quiet', '--set=ON_ERROR_STOP=1', database.url], {
    input: gunzipSync(readFileSync(`${RELEASES}/${file}`)),
  });
  const countRows = () =>
    runSql(
      database.url,
      `SELECT (SELECT count(*) FROM users) AS users, (SELECT count(*) FROM trips) AS trips,
    (SELECT count(*) FROM bookings) AS bookings, (SELECT count(*) FROM messages) AS messages, (SELECT count(*) FROM ledger_entries) AS entries`,
    );
  const stored = await countRows();
  await runCarpool(['migrate'], database.env);
  expect(await countRows()).toEqual(stored);

  const server = await serve(database.env);
  const passenger = await server.signIn('passenger@release.example');
  expect(await passenger.call(getMeContract, {})).toMatchObject({ name: 'Test Passenger', idStatus: 'verified' });
  const { bookings } = await passenger.call(listMyBookingsContract, { when: 'past' });
  const ridden = bookings.findLast(({ status }) => status === 'completed')!;
  const { messages } = await passenger.call(listMessagesContract, { id: ridden.threadId });
  expect(messages.map(({ body }) => body)).toContain('See you there');
  expect(await runCarpool(['reconcile'], database.env)).toContain('Differences: 0.');
});
