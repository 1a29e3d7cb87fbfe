// What every browser test starts from: a sandbox of its own, whose clock it may move, and signed-in windows onto it.
import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect, type BrowserContext, type BrowserContextOptions, type Page } from '@playwright/test';
import type { UserClient } from '../backend/harness/api-client';
import { toStorageState } from '../backend/harness/browser-session';
import type { Env } from '../backend/harness/carpool-command';
import { startServer, type ServerProcess } from '../backend/harness/server-process';

/** Opens a path such as `/app/trips` in a browser of its own, signed in as that user. */
type OpenAs = (user: UserClient, path?: string, options?: BrowserContextOptions) => Promise<Page>;

export const test = base.extend<{ sandboxEnv: Env; sandbox: ServerProcess; openAs: OpenAs }>({
  sandboxEnv: [{}, { option: true }],

  sandbox: [
    async ({ sandboxEnv }, use) => {
      const server = await startServer(sandboxEnv);
      await use(server);
      await server.stop();
    },
    { timeout: 120_000 },
  ],

  baseURL: ({ sandbox }, use) => use(sandbox.url),

  openAs: async ({ browser }, use) => {
    const contexts: BrowserContext[] = [];
    const crashes: Error[] = [];
    await use(async (user, path = '/app/', options = {}) => {
      const storageState = toStorageState(user, path.split('/')[1]);
      const context = await browser.newContext({ storageState, ...options });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => crashes.push(error));
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(crashes).toEqual([]);
  },
});

export async function expectAccessible(page: Page) {
  // A sheet becomes a dialog only once it has faded in.
  await expect(page.locator('[aria-modal]:not([role])')).toHaveCount(0);
  const listFaults = async () => {
    const { violations } = await new AxeBuilder({ page }).analyze();
    return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`));
  };
  // Asked again, since a toast has too little contrast while it fades.
  await expect.configure({ soft: true }).poll(listFaults, { message: page.url(), timeout: 30_000 }).toEqual([]);
}

export { expect };
