// A browser's storage as it is once a user has signed in.
import { randomUUID } from 'node:crypto';
import type { BrowserContextOptions } from '@playwright/test';
import type { UserClient } from './api-client';

/** `site` is `app` or `console`, which keep separate sessions. */
export function toStorageState({ id, url, signedIn }: UserClient, site: string): BrowserContextOptions['storageState'] {
  const { sessionToken, refreshToken } = signedIn;
  const session = { userId: id, sessionToken, refreshToken, refreshKey: randomUUID() };
  const stored = { name: `${site}.session`, value: JSON.stringify({ state: { session }, version: 0 }) };
  return { cookies: [], origins: [{ origin: url, localStorage: [stored] }] };
}
