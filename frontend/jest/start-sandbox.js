// Starts the sandbox that every test of the app calls.
const { tsImport } = require('tsx/esm/api');

module.exports = async () => {
  const { startServer } = await tsImport('../../backend/harness/server-process.ts', __filename);
  globalThis.sandbox = await startServer();
  process.env.EXPO_PUBLIC_API_URL = globalThis.sandbox.url;
};
