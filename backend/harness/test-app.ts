// The real server inside the test's own process, for tests that also look at its context.
import type { AppContext } from '../src/config/context';
import { readSettings } from '../src/config/settings';
import { serve } from '../src/server';
import { provisionUser } from '../src/service/user-service';
import { ApiClient, type UserClient } from './api-client';
import type { Env } from './carpool-command';
import { createScratchDatabase } from './scratch-database';
import { QUIET_SANDBOX } from './server-process';

export type TestApp = ApiClient & { app: AppContext; stop(): Promise<void> };

export async function startTestApp(env: Env = {}): Promise<TestApp> {
  const database = await createScratchDatabase();
  const { app, stop } = await serve(readSettings('sandbox', { ...QUIET_SANDBOX, PORT: '0', ...database.env, ...env }));
  return Object.assign(new ApiClient(app.publicUrl()), { app, stop: () => stop().finally(() => database.remove()) });
}

export async function createAgent(server: TestApp): Promise<UserClient> {
  const agent = await server.createUser('Test Agent');
  await provisionUser(server.app, agent.user.contact, { isAgent: true });
  return agent;
}
