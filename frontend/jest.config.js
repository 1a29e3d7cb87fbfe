// The app's tests, each run as iOS and as Android.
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
  moduleNameMapper: { '\\.css$': '<rootDir>/jest/empty.ts', '^@/(.*)$': '<rootDir>/$1' },
  setupFilesAfterEnv: ['<rootDir>/jest/setup.tsx'],
});

module.exports = { testTimeout: 60_000, projects: [project('ios'), project('android')] };
