// A real server in a process of its own, which can be stopped, killed and started again.
import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import getPort from 'get-port';
import { ApiClient } from './api-client';
import { spawnCarpool, type Env } from './carpool-command';
import { createScratchDatabase, type ScratchDatabase } from './scratch-database';

export const QUIET_SANDBOX: Env = { DEMO_DATA: '0', RATE_LIMITS: '0', LOG_LEVEL: 'error' };

export class ServerProcess extends ApiClient {
  private child?: ChildProcess;

  constructor(
    readonly env: Env,
    private readonly command: 'sandbox' | 'serve',
    private readonly ownDatabase?: ScratchDatabase,
  ) {
    super(`http://127.0.0.1:${env.PORT}`);
  }

  get pid(): number | undefined {
    return this.child?.pid;
  }

  /** Starts it, on the same port and database as before. */
  async start(extraEnv: Env = {}): Promise<void> {
    const child = await spawnCarpool([this.command], { ...this.env, ...extraEnv });
    this.child = child;
    await new Promise<void>((resolve, reject) => {
      child.once('exit', (code) => reject(new Error(`The server ended with code ${code} before it was ready.`)));
      createInterface(child.stdout).on('line', (line) => {
        if (line.includes(' is ready at ')) resolve();
        else if (line.startsWith('{')) process.stderr.write(`${line}\n`);
      });
    });
  }

  /** Ends the process and keeps its data. SIGKILL is a crash. */
  async kill(signal: 'SIGTERM' | 'SIGKILL' = 'SIGKILL'): Promise<void> {
    if (this.child?.kill(signal)) await once(this.child, 'exit');
  }

  /** Ends the process, and removes the database if it was made for it. */
  async stop(): Promise<void> {
    await this.kill('SIGTERM');
    await this.ownDatabase?.remove();
  }
}

/** With no DATABASE_URL or DATA_DIR in `env`, the server gets an empty database of its own. */
export async function startServer(env: Env = {}, command: 'sandbox' | 'serve' = 'sandbox'): Promise<ServerProcess> {
  const database = env.DATABASE_URL || env.DATA_DIR ? undefined : await createScratchDatabase();
  const defaults = command === 'sandbox' ? QUIET_SANDBOX : { LOG_LEVEL: 'error' };
  const server = new ServerProcess(
    { ...defaults, PORT: String(await getPort()), ...database?.env, ...env },
    command,
    database,
  );
  await server.start();
  return server;
}
