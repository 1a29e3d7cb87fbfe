// Starts the sandbox that every test of the app calls.
import { tsImport } from 'tsx/esm/api';

export default async () => {
  const { startServer } = await tsImport('../../backend/harness/server-process.ts', import.meta.url);
  globalThis.sandbox = await startServer();
  process.env.EXPO_PUBLIC_API_URL = globalThis.sandbox.url;
};
