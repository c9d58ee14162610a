import path from 'node:path';
import {parse} from 'dotenv';
import {phoneInputProblems} from '../../scripts/phoneInputs';
import {PHONE_SETTINGS} from '../../src/native/settings';
import {folderWith, read} from './files';

const SERVER = 'API_URL=https://api.example.test';
const EXAMPLE = read('.env.phone.example');

function problems(files, release) {
  const folder = folderWith(files);
  return [
    ...phoneInputProblems({
      settingsFile: path.join(folder, 'settings'),
      mapPage: path.join(folder, 'map'),
      release,
    }),
  ];
}

test('the example lists every setting, and is enough for a debug build', () => {
  expect(Object.keys(parse(EXAMPLE))).toEqual(PHONE_SETTINGS);
  expect(problems({settings: EXAMPLE}, false)).toEqual([]);
});

test('a complete release passes', () => {
  const settings = `${SERVER}
GOOGLE_IOS_CLIENT_ID=12-ab.apps.googleusercontent.com
GOOGLE_IOS_URL_SCHEME=com.googleusercontent.apps.12-ab`;
  expect(problems({settings, map: ''}, true)).toEqual([]);
});

test.each([
  ['plain HTTP', EXAMPLE, 'https:// in a release'],
  ['no address', 'API_URL=', "API_URL must be the server's address"],
  ['a bare host', 'API_URL=api.example.test', 'starting with https://'],
  ['a comment after a value', `${SERVER} # live`, 'a line of its own'],
  [
    "Google's client without its scheme",
    `${SERVER}\nGOOGLE_IOS_CLIENT_ID=12-ab.apps.googleusercontent.com`,
    'must be com.googleusercontent.apps.12-ab',
  ],
])('a release refuses %s', (_, settings, message) => {
  expect(problems({settings, map: ''}, true)).toEqual([
    expect.stringContaining(message),
  ]);
});

test("even a debug build refuses the server's settings, and does not print them", () => {
  const settings = `${SERVER}\nDATABASE_URL=postgresql://app:hunter2@db.example.test/zhenhao`;
  const found = problems({settings}, false);
  expect(found).toEqual([
    expect.stringContaining('DATABASE_URL is not a phone setting'),
  ]);
  expect(found[0]).not.toContain('hunter2');
});

test("a missing file stops the build, as iOS would fall back to the server's", () => {
  expect(problems({}, false)).toEqual([
    expect.stringContaining('Copy .env.phone.example'),
  ]);
});
