import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {directoryFilesIn} from '../../dev/directoryFiles';
import {loadDirectory} from '../../dev/loadDirectory';
import {dropDatabase, siblingDatabaseUrl} from '../../dev/localDatabase';
import {sourcesIn} from '../../dev/madeUpFacility';
import {startSimulator} from '../../dev/simulator/startSimulator';
import {listen} from '../../server/listen';
import {createTestDatabase, insertFacility} from '../support/database';

let database;
beforeAll(async () => (database = await createTestDatabase()));
afterEach(() => database.db.query('DELETE FROM facilities'));
afterAll(() => database.drop());

async function refusalOf(settings) {
  const {code, stdout, stderr} = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'dev/main.ts'],
    {
      env: {
        ...process.env,
        DATA_DIR: '',
        PORT: '0',
        APP_PORT: '0',
        ...settings,
      },
      timeout: 50_000,
    },
  ).catch(failure => failure);
  expect(code).toBe(1);
  return (stdout + stderr).trim().split('\n');
}

test('a wrong DATABASE_URL gives one plain message', async () => {
  expect(await refusalOf({DATABASE_URL: 'localhost/zhenhao'})).toEqual([
    expect.stringMatching(/^DATABASE_URL must look like/),
  ]);
});

test('an absent database is no obstacle, and a busy port gives one plain message', async () => {
  const name = `${database.name}_absent`;
  const busy = await listen(() => {}, 0, '127.0.0.1');
  try {
    const DATABASE_URL = siblingDatabaseUrl(database.url, name);
    expect(await refusalOf({DATABASE_URL, APP_PORT: busy.port})).toEqual([
      expect.stringMatching(`^Port ${busy.port} is already in use.*APP_PORT`),
    ]);
  } finally {
    await busy.close();
    await dropDatabase(database.url, name);
  }
});

test.each([
  [`${__dirname}/absent`, /^There is no folder .*DATA_DIR/],
  [__filename, /^There is no folder .*DATA_DIR/],
  [__dirname, /holds no \.jsonl\.gz.*DATA_DIR/],
])('a wrong DATA_DIR is named, case %#', (folder, message) => {
  expect(() => directoryFilesIn(folder)).toThrow(message);
});

test('nothing made up goes into a directory that someone else loaded', async () => {
  const {db} = database;
  const say = jest.fn();
  await insertFacility(db, {usualWeek: 1});

  const {isSample, loadedByDev} = await loadDirectory(db, null, say);
  expect(isSample).toBe(false);
  expect(await startSimulator(db, {loadedByDev, say})).toBeNull();
  expect(await sourcesIn(db)).toEqual(new Set(['nhi']));
  expect(say).toHaveBeenLastCalledWith(expect.stringContaining('SIMULATE=1'));
});

test('SIMULATE=0 writes nothing', async () => {
  await startSimulator(database.db, {wanted: false, loadedByDev: true});
  expect(await sourcesIn(database.db)).toEqual(new Set());
});
