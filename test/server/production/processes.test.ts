import {randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {setTimeout as pause} from 'node:timers/promises';
import {signInAs} from '../../../dev/signInAs';
import {DAY_MS} from '../../../domain/taiwanTime';
import {inTransaction} from '../../../server/database/pool';
import {call, refusal} from '../../support/call';
import {
  createTestDatabase,
  insertFacility,
  staffOf,
} from '../../support/database';
import {startDatabaseProxy} from '../../support/databaseProxy';
import {startMixedLoad} from '../../support/mixedLoad';
import {buildServer} from '../../support/serverProcess';

let build;
let database;
let clinic;

beforeAll(async () => {
  [build, database] = await Promise.all([buildServer(), createTestDatabase()]);
  clinic = await insertFacility(database.db, {
    listed: true,
    bookingEnabled: true,
  });
  await staffOf(database.db).setLive(clinic.regionCode);
});
afterEach(() => build.stopAll());
afterAll(() => Promise.all([build.remove(), database.drop()]));

const start = settings =>
  build.start({DATABASE_URL: database.url, ...settings});
const rowsOf = async (...query) => (await database.db.query(...query)).rows;

const addSlot = () =>
  staffOf(database.db).addSlot(clinic.id, {
    start: Date.now() + DAY_MS,
    capacity: 3,
  });

const addPeople = count =>
  inTransaction(database.db, async client => {
    const people = [];
    while (people.length < count) {
      const {token, profile} = await signInAs(client, {authUid: randomUUID()});
      const {rows} = await client.query(
        'SELECT id FROM members WHERE owner_id = $1',
        [profile.id],
      );
      people.push({token, memberId: rows[0].id});
    }
    return people;
  });

async function until(condition) {
  for (let tries = 0; !(await condition()); tries++) {
    if (tries === 4000) {
      throw new Error(`Never came true: ${condition}`);
    }
    await pause(10);
  }
}

test('serves guests with every provider off, and holds nothing from dev or test', async () => {
  const server = await start();
  expect((await call(server, 'GET /health')).status).toBe(200);
  expect((await call(server, 'GET /facilities')).body.items).toHaveLength(1);
  expect((await call(server, 'POST /dev/id-token')).status).toBe(404);

  expect(server.output).not.toMatch(/made-up/);

  const {sources} = JSON.parse(readFileSync(`${build.file}.map`, 'utf8'));
  const folders = new Set(sources.map(source => source.split('/')[1]));
  expect(folders).toEqual(new Set(['domain', 'server']));
});

test('warns once of made-up places, and serves all the same', async () => {
  await insertFacility(database.db, {source: 'simulator'});
  const server = await start();
  await rowsOf(`DELETE FROM facilities WHERE source = 'simulator'`);
  expect(server.output.match(/"level":40.*made-up places/g)).toHaveLength(1);
  expect((await call(server, 'GET /health')).status).toBe(200);
});

test('refuses to start without the latest migration, in one line', async () => {
  const latest = 'WHERE id = (SELECT max(id) FROM migrations)';
  await rowsOf(`UPDATE migrations SET name = reverse(name) ${latest}`);
  const server = await start();
  await rowsOf(`UPDATE migrations SET name = reverse(name) ${latest}`);
  expect(server.output).toMatch(
    /^The database lacks \w+\. Run `npm run migrate` first\.\n$/,
  );
  expect(await server.exitCode).toBe(1);
});

test('on SIGTERM, finishes the request under way and then exits', async () => {
  const [server, [{token}]] = await Promise.all([start(), addPeople(1)]);
  let reply;
  await inTransaction(database.db, async client => {
    await client.query('LOCK users');
    reply = call(server, 'PATCH /account', {token, json: {regionCode: 'KIN'}});
    const waiting = `SELECT FROM pg_stat_activity
                     WHERE datname = current_database() AND wait_event_type = 'Lock'`;
    await until(async () => (await rowsOf(waiting)).length > 0);
    server.stop('SIGTERM');
    await until(() =>
      call(server, 'GET /health').then(
        () => false,
        () => true,
      ),
    );
  });
  expect((await reply).body.regionCode).toBe('KIN');
  expect(await server.exitCode).toBe(0);
});

test('200 people racing for 3 places through two processes get exactly 3', async () => {
  const [slotId, people, ...servers] = await Promise.all([
    addSlot(),
    addPeople(200),
    start(),
    start(),
  ]);
  const replies = await Promise.all(
    people.map(({token}, i) =>
      call(servers[i % 2], 'POST /appointments', {
        token,
        json: {id: randomUUID(), slotId},
      }),
    ),
  );

  const winners = replies.filter(({status}) => status === 201);
  expect(winners).toHaveLength(3);
  expect(
    replies.filter(({body}) => body.error?.code === 'slot_full'),
  ).toHaveLength(197);
  expect(
    await rowsOf(
      `SELECT booked, ARRAY(SELECT id FROM appointments WHERE slot_id = $1 ORDER BY id) AS ids
       FROM slots WHERE id = $1`,
      [slotId],
    ),
  ).toEqual([{booked: 3, ids: winners.map(({body}) => body.id).sort()}]);
});

test('under load, nothing acknowledged is lost or doubled by a killed process, a failing database or dropped replies', async () => {
  await rowsOf('DELETE FROM appointments');
  const proxy = await startDatabaseProxy(database.url);
  const settings = {DATABASE_URL: proxy.url, DATABASE_TIMEOUT_MS: '2000'};
  const servers = await Promise.all([start(settings), start(settings)]);
  const load = startMixedLoad({
    servers,
    people: await addPeople(6),
    slotIds: [await addSlot(), await addSlot()],
  });
  const untilMoreWorkIsDone = () => {
    const before = load.water.length;
    return until(() => load.water.length >= before + 12);
  };

  try {
    await untilMoreWorkIsDone();
    await servers[0].stop('SIGKILL');
    await until(() => load.unanswered > 0);
    servers[0] = await start(settings);

    for (const fault of ['losing commits', 'cut', 'silent']) {
      await untilMoreWorkIsDone();
      const answered = load.statuses.length;
      proxy.setMode(fault);
      if (fault !== 'losing commits') {
        expect(await call(servers[0], 'GET /health')).toMatchObject(
          refusal(503, 'database_away'),
        );
      }
      await until(() => load.statuses.includes(503, answered));
      proxy.setMode('open');
    }

    await untilMoreWorkIsDone();
    await load.finish();
    for (const server of servers) {
      await until(
        async () => (await call(server, 'GET /health')).status === 200,
      );
    }
  } finally {
    load.abandon();
    await proxy.close();
  }

  expect(load.dropped).toBeGreaterThan(0);
  expect([200, 201, 409, 503]).toEqual(
    expect.arrayContaining([...new Set(load.statuses)]),
  );
  const [stored] = await rowsOf(
    `SELECT ARRAY(SELECT id FROM water_entries ORDER BY id) AS water,
            (SELECT json_object_agg(id, status) FROM appointments) AS bookings`,
  );
  expect(stored).toEqual({water: load.water.sort(), bookings: load.bookings});
  expect(
    await rowsOf(
      `SELECT id FROM slots WHERE booked <>
         (SELECT count(*) FROM appointments WHERE slot_id = slots.id AND status = 'pending')`,
    ),
  ).toEqual([]);
});
