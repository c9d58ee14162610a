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

const onNode = {
  testEnvironment: 'node',
  transform: {
    '\\.(ts|m?js)$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          ['@babel/preset-env', {targets: {node: 'current'}}],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
  transformIgnorePatterns: untransformedExcept(NODE_ES_MODULES),
  setupFiles: ['<rootDir>/test/support/seedProperties.ts'],
};

module.exports = {
  testTimeout: 60000,
  // Jest's default would leave one of two cores idle; more than four would use up PostgreSQL's connections.
  maxWorkers: Math.min(availableParallelism(), 4),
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
      testMatch: ['<rootDir>/test/{app,native}/**/*.test.{ts,tsx}'],
      transform: {'\\.mjs$': 'babel-jest'},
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
