// Tests of the domain and the backend. The app's own run from frontend/, under both jest-expo presets.
const node = {
  testEnvironment: 'node',
  extensionsToTreatAsEsm: ['.ts'],
  setupFiles: ['<rootDir>/backend/harness/jest-setup.ts'],
  transform: { '\\.ts$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
};

export default {
  testTimeout: 60_000,
  projects: [
    { ...node, displayName: 'domain', roots: ['<rootDir>/domain'], testMatch: ['**/*.test.ts'] },
    {
      ...node,
      displayName: 'backend',
      roots: ['<rootDir>/backend'],
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['\\.server\\.test\\.ts$'],
    },
    { ...node, displayName: 'servers', roots: ['<rootDir>/backend'], testMatch: ['**/*.server.test.ts'] },
  ],
};
