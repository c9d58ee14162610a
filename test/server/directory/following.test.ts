import {setTimeout as sleep} from 'node:timers/promises';
import {openDatabase} from '../../../server/database/pool';
import {openDirectory} from '../../../server/facilities/directory';
import {
  createTestDatabase,
  insertFacility,
  staffOf,
} from '../../support/database';
import {daily} from '../../support/fixtures';

const NOW = new Date('2027-03-02T10:00:00+08:00');
const log = {info: jest.fn(), warn: jest.fn()};
let database, db, pool, directory;
let isCutOff = false;

beforeAll(async () => {
  database = await createTestDatabase();
  db = database.db;
  pool = openDatabase(database.url, {application_name: 'follower'});
  const query = (...args) =>
    isCutOff ? Promise.reject(new Error('Cut off')) : pool.query(...args);
  directory = await openDirectory({db: {query}, log});
});

afterAll(async () => {
  await directory.close();
  await pool.end();
  await database.drop();
});

const idsMatching = filters =>
  directory.matching(filters, NOW).map(({id}) => id);
const update = (id, change, client = db) =>
  client.query(`UPDATE facilities SET ${change} WHERE id = $1`, [id]);

async function add(overrides) {
  const {id} = await insertFacility(db, overrides);
  await directory.refresh();
  return id;
}

async function until(isDone) {
  while (!isDone()) {
    await sleep(20, null, {ref: false});
  }
}

test('a new place arrives by itself, with every field', async () => {
  const place = await insertFacility(db, {
    hours: daily('09:00', '12:00'),
    sourceDate: '2026-12-31',
  });
  await until(() => directory.find(place.id));
  expect(directory.find(place.id)).toEqual(place);
  expect(idsMatching({openNow: true})).toContain(place.id);
});

test('a queue is followed through a late commit, unlisting and deletion', async () => {
  const staff = staffOf(db);
  await staff.setLive('PEN');
  const id = await add({regionCode: 'PEN', listed: true});
  const other = await add({regionCode: 'PEN', listed: true});
  const servedAfter = async write => {
    await write;
    await directory.refresh();
    return directory.queueOf(id)?.nowServing;
  };
  expect(await servedAfter(staff.setQueue(id, {nowServing: 3}))).toBe(3);

  const slow = await db.connect();
  await slow.query('BEGIN');
  await staffOf(slow).setQueue(id, {nowServing: 4});
  expect(await servedAfter(staff.setQueue(other))).toBe(3);
  expect(await servedAfter(slow.query('COMMIT'))).toBe(4);
  slow.release();

  expect(await servedAfter(update(id, 'listed = false'))).toBeUndefined();
  expect(await servedAfter(update(id, 'listed = true'))).toBe(4);
  expect(
    await servedAfter(
      db.query('DELETE FROM queue_status WHERE facility_id = $1', [id]),
    ),
  ).toBeUndefined();
  expect(directory.queueOf(other).nowServing).toBe(18);
});

test('renaming, closing, reopening and deleting all reach search', async () => {
  const id = await add({name: '舊名診所'});
  const after = async change => {
    await update(id, change);
    await directory.refresh();
    return idsMatching({q: '嶄新'});
  };
  expect(await after("name = '嶄新診所', display_name = '嶄新診所'")).toEqual([
    id,
  ]);
  expect(idsMatching({q: '舊名'})).toEqual([]);
  const summary = () => JSON.parse(Buffer.from(directory.summaryJsonOf(id)));
  expect(summary().closed).toBe(false);
  expect(await after('closed = true')).toEqual([]);
  expect(summary().closed).toBe(true);
  expect(await after('closed = false')).toEqual([id]);

  await db.query('DELETE FROM facilities WHERE id = $1', [id]);
  await directory.refresh();
  expect([directory.find(id), idsMatching({q: '嶄新'})]).toEqual([
    undefined,
    [],
  ]);
});

test("a region's places are online only while it is live", async () => {
  const id = await add({regionCode: 'HUA', listed: true, bookingEnabled: true});
  for (const live of [false, true, false]) {
    await staffOf(db).setLive('HUA', live);
    await directory.refresh();
    expect(directory.find(id)).toMatchObject({
      listed: live,
      bookingEnabled: live,
    });
    expect(idsMatching({booking: true})).toEqual(live ? [id] : []);
  }
});

test('only what changed is read again', async () => {
  const [changed, untouched] = [await add(), await add()];
  const before = directory.find(untouched);
  const {version} = directory;
  await directory.refresh();
  expect(directory.version).toBe(version);

  await update(changed, 'verified = true');
  await directory.refresh();
  expect(directory.version).not.toBe(version);
  expect(idsMatching({verified: true})).toContain(changed);
  expect(directory.find(untouched)).toBe(before);
});

test('a write that began first and commits last is not missed', async () => {
  const [slow, quick] = [await add(), await add()];
  const verified = () => [slow, quick].map(id => directory.find(id).verified);
  const client = await db.connect();
  try {
    await client.query('BEGIN');
    await update(slow, 'verified = true', client);
    await update(quick, 'verified = true');
    await directory.refresh();
    expect(verified()).toEqual([false, true]);
    await client.query('COMMIT');
  } finally {
    client.release();
  }
  await directory.refresh();
  expect(verified()).toEqual([true, true]);
});

test('it keeps answering while cut off, then catches up by itself', async () => {
  const id = await add();
  isCutOff = true;
  await db.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND application_name = 'follower'`,
  );
  await until(() => log.warn.mock.calls.length > 0);
  await update(id, 'verified = true');
  expect(directory.find(id).verified).toBe(false);

  isCutOff = false;
  await until(() => directory.find(id).verified);
  expect(log.warn).toHaveBeenCalledTimes(1);
});

test.each([
  'null',
  '"9 to 5"',
  '{"day": 2}',
  '[null]',
  '[{"day": 7, "open": "09:00", "close": "12:00"}]',
  '[{"day": 2, "open": "09:00", "close": "12:00"}, {"day": 3, "open": 9}]',
])('hours of %s are refused, and the old ones stay', async hours => {
  const id = await add({hours: daily('09:00', '12:00')});
  await expect(update(id, `hours = '${hours}'`)).rejects.toThrow(
    /hours must be a list like/,
  );
  await directory.refresh();
  expect(directory.find(id).hours).toEqual(daily('09:00', '12:00'));
});
