// The app's tests, each run as iOS and as Android, against one real sandbox.
const UNCOMPILED = [
  '(jest-)?react-native.*',
  '@react-native.*',
  'expo.*',
  '@expo.*',
  '@react-navigation',
  'standard-navigation',
  '@rn-primitives',
  'nativewind',
  'sonner-native',
  'lucide-react-native',
  'd3-.*',
  'internmap',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/__tests__/**/*.test.{ts,tsx}'],
  transform: { '\\.mjs$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform } }] },
  transformIgnorePatterns: [`/node_modules/(?!(${UNCOMPILED.join('|')})/)`],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/jest/empty.ts',
    '^@/(.*)$': '<rootDir>/$1',
    // Under Jest there is no XMLHttpRequest to reach the sandbox with.
    '^axios$': require.resolve('axios'),
  },
  setupFilesAfterEnv: ['<rootDir>/jest/setup.ts'],
});

module.exports = {
  testTimeout: 60_000,
  globalSetup: './jest/start-sandbox.mjs',
  globalTeardown: './jest/stop-sandbox.js',
  projects: [project('ios'), project('android')],
};
