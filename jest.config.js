const transformedPackages = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  'immer',
  'lucide-react-native',
  'react-redux',
];

const DEVICE_TEST_DIRECTORY = '<rootDir>/src/services/device/__tests__';

// Global lookups are slow in Jest's VM context, and the engine calls Math in its inner loops.
const sandboxInjectedGlobals = ['Math', 'Infinity'];

const nodeProject = {
  testEnvironment: 'node',
  testMatch: ['**/__tests__/**/*.test.ts'],
  sandboxInjectedGlobals,
};

// Runs once, and only when a selected test belongs to a project that names it.
const globalSetup = '<rootDir>/scripts/worklets/generateWorklets.js';

module.exports = {
  // Tests that run an analysis or start a process exceed the default 5 s on a busy machine.
  testTimeout: 60_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'node',
      testPathIgnorePatterns: ['/node_modules/', DEVICE_TEST_DIRECTORY],
    },
    {
      ...nodeProject,
      displayName: 'worklets',
      roots: [DEVICE_TEST_DIRECTORY],
      globalSetup,
    },
    {
      displayName: 'react-native',
      preset: '@react-native/jest-preset',
      testMatch: ['**/__tests__/**/*.test.tsx'],
      globalSetup,
      sandboxInjectedGlobals,
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup', './jest.setup.js'],
      transform: {'\\.mjs$': 'babel-jest'},
      transformIgnorePatterns: [
        `node_modules/(?!(${transformedPackages.join('|')})/)`,
      ],
    },
  ],
};
