const {availableParallelism} = require('node:os');

const untransformedExcept = packages => [
  `node_modules/(?!(${packages.join('|')})/)`,
];

// These ship only ES modules, which Jest cannot require.
const NODE_ES_MODULES = ['jose', 'geojson-vt', 'd3-[a-z]+', 'internmap'];
const APP_ES_MODULES = [
  '(@[a-z-]+/)?[a-z-]*react-native[a-z-]*',
  '@react-native[a-z-]*',
  '@react-navigation',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'standard-navigation',
  'immer',
  'react-redux',
];

// Each use of a global is slow in Jest's sandbox, unless it is handed in.
const sandboxInjectedGlobals = ['Array', 'JSON', 'Math', 'Number', 'Object'];

const ESBUILD = '<rootDir>/test/support/esbuildTransform.js';

const onNode = {
  sandboxInjectedGlobals,
  testEnvironment: 'node',
  transform: {'\\.(ts|m?js)$': ESBUILD},
  transformIgnorePatterns: untransformedExcept(NODE_ES_MODULES),
  setupFiles: ['<rootDir>/test/support/seedProperties.ts'],
};

module.exports = {
  testTimeout: 60000,
  // A spare worker runs while another waits for PostgreSQL or Chromium; more than four would use up PostgreSQL's connections.
  maxWorkers: Math.min(availableParallelism() + 1, 4),
  projects: [
    {
      ...onNode,
      displayName: 'rules',
      testMatch: ['<rootDir>/test/{domain,map,project}/**/*.test.ts'],
    },
    {
      ...onNode,
      displayName: 'server',
      testMatch: ['<rootDir>/test/{server,contract,dev}/**/*.test.ts'],
      globalSetup: '<rootDir>/test/support/setUpDatabase.ts',
      globalTeardown: '<rootDir>/test/support/tearDown.ts',
    },
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      sandboxInjectedGlobals,
      testMatch: ['<rootDir>/test/{app,native}/**/*.test.{ts,tsx}'],
      // Babel takes the app, as it does for a phone, and the libraries written in Flow.
      transform: {
        'node_modules/(?!@?react-native(-config)?/).+\\.(tsx?|js)$': ESBUILD,
        '\\.mjs$': 'babel-jest',
      },
      transformIgnorePatterns: untransformedExcept([
        ...APP_ES_MODULES,
        ...NODE_ES_MODULES,
      ]),
      setupFiles: [
        'react-native-gesture-handler/jestSetup.js',
        '<rootDir>/test/support/seedProperties.ts',
      ],
      setupFilesAfterEnv: ['<rootDir>/test/support/setUpApp.ts'],
    },
    {
      ...onNode,
      displayName: 'browser',
      testMatch: ['<rootDir>/test/browser/**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/support/browserMatchers.ts'],
      globalSetup: '<rootDir>/test/support/setUpBrowser.ts',
      globalTeardown: '<rootDir>/test/support/tearDown.ts',
    },
  ],
};
