// Runs a command with TEST_DATABASE_URL and TEST_REDIS_URL set, starting a throwaway server for each that is not.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { startPostgres, startRedis, type LocalServer } from './local-servers';

const [command = '', ...args] = process.argv.slice(2);
const started: LocalServer[] = [];

try {
  for (const [name, start] of Object.entries({ TEST_DATABASE_URL: startPostgres, TEST_REDIS_URL: startRedis })) {
    if (process.env[name]) continue;
    const server = await start();
    started.push(server);
    process.env[name] = server.url;
  }
  // Ctrl-C ends the command, and the servers are then removed below.
  process.on('SIGINT', () => undefined);
  const [code] = (await once(spawn(command, args, { stdio: 'inherit' }), 'exit')) as [number | null];
  process.exitCode = code ?? 1;
} finally {
  for (const server of started) await server.remove();
}
