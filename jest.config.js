const transformedPackages = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  'immer',
  'lucide-react-native',
  'react-redux',
];

module.exports = {
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['**/__tests__/**/*.test.ts'],
      // Global lookups are slow in Jest's VM context, and the engine calls Math in its inner loops.
      sandboxInjectedGlobals: ['Math', 'Infinity'],
    },
    {
      displayName: 'react-native',
      preset: '@react-native/jest-preset',
      testMatch: ['**/__tests__/**/*.test.tsx'],
      transform: {'\\.mjs$': 'babel-jest'},
      transformIgnorePatterns: [
        `node_modules/(?!(${transformedPackages.join('|')})/)`,
      ],
    },
  ],
};
