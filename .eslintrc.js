const folders = (names, message) => ({
  group: names.flatMap(name =>
    ['./', '../', '../../', '../../../', '../../../../'].map(
      up => `${up}${name}/**`,
    ),
  ),
  message,
});

const TOOLING = folders(
  ['dev', 'test', 'bench', 'scripts'],
  'Nothing that ships knows the tooling.',
);
const APP = folders(['src'], 'Only the entries know the app.');
const SERVER = folders(['server'], 'Reach the server through its API.');
const NODE = {group: ['node:*'], message: 'This code also runs on a phone.'};
const PHONE_ONLY = {
  group: [
    '@invertase/*',
    '@react-native-clipboard/*',
    '@react-native-community/geolocation',
    '@react-native-google-signin/*',
    '@xmartlabs/*',
    'react-native-config',
    'react-native-date-picker',
    'react-native-haptic-feedback',
    'react-native-keychain',
    'react-native-localize',
    'react-native-notify-kit',
    'react-native-permissions',
    'react-native-webview',
    '**/native/*',
  ],
  message: 'Phone-only code stays in src/native and is handed in as a service.',
};
const ALL_ICONS = {
  name: 'lucide-react-native',
  message: 'Import icons one by one: the root adds 1.9 MB.',
};

const forbid = (files, ...patterns) => ({
  files,
  rules: {'no-restricted-imports': ['error', {paths: [ALL_ICONS], patterns}]},
});

module.exports = {
  root: true,
  extends: '@react-native',
  env: {es2022: true},
  ignorePatterns: ['dist/', '.cache/', 'android/', 'ios/', '!.*.js'],
  reportUnusedDisableDirectives: true,
  rules: {
    // Weekly sessions and the search index are bit sets.
    'no-bitwise': 'off',
    'no-void': ['error', {allowAsStatement: true}],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {'@typescript-eslint/no-explicit-any': 'error'},
    },
    forbid(['domain/**'], TOOLING, APP, SERVER, NODE, {
      group: ['react', 'react-native*', 'express', 'pg'],
      message: 'The domain is pure rules.',
    }),
    forbid(['server/**'], TOOLING, APP),
    forbid(['src/**'], TOOLING, SERVER, NODE, PHONE_ONLY),
    forbid(['src/native/**', './index.js'], TOOLING, SERVER, NODE),
    {
      files: ['src/**', 'domain/**'],
      rules: {
        'no-restricted-globals': [
          'error',
          '__DEV__',
          'process',
          'window',
          'document',
        ],
      },
    },
    {files: ['test/**'], env: {jest: true, node: true, browser: true}},
  ],
};
