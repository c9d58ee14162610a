import {fork} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {findOrCreateProfile} from '../../../server/account/profiles';
import {startSession} from '../../../server/auth/sessions';
import {httpBackend} from '../../../src/network/httpBackend';
import {
  aGlass,
  aReminder,
  book,
  inHours,
  outcome,
  setUpWorld,
  START,
  tally,
  times,
} from '../../contract/world';
import {startTestServer} from '../../support/server';

const ZONES = ['Asia/Taipei', 'UTC', 'America/Los_Angeles'];
const world = setUpWorld(startTestServer);

describe('server processes in three time zones on one database', () => {
  const children = [];
  const ports = {};
  const connect = (zone, token) =>
    httpBackend({baseURL: `http://127.0.0.1:${ports[zone]}`})({
      token,
      onRefused() {},
    });

  async function startIn(zone) {
    const child = fork(require.resolve('./serverProcess'), {
      execArgv: ['--import', 'tsx'],
      env: {
        ...process.env,
        TZ: zone,
        PGOPTIONS: `-c timezone=${zone}`,
        NOW: inHours(0),
        DATABASE_URL: world.databaseUrl,
        DATABASE_TIMEOUT_MS: '30000',
        RATE_LIMIT_PER_MINUTE: '100000',
      },
    });
    children.push({child, exited: once(child, 'exit')});
    [ports[zone]] = await once(child, 'message');
  }

  beforeAll(() => Promise.all(ZONES.map(startIn)));
  afterAll(async () => {
    children.forEach(({child}) => child.kill());
    await Promise.all(children.map(({exited}) => exited));
  });

  test('200 people racing for 3 places get exactly 3', async () => {
    const slotId = await world.addSlot(24, 3);
    const people = await Promise.all(
      times(200, async n => {
        const {id} = await findOrCreateProfile(world.db, {
          authUid: `line:${n}`,
        });
        return connect(
          ZONES[n % 3],
          await startSession(world.db, id, new Date(START)),
        );
      }),
    );

    expect(await tally(people.map(backend => book(backend, slotId)))).toEqual({
      ok: 3,
      '409 slot_full': 197,
    });
    const stored = await world.db.query(
      'SELECT FROM appointments WHERE slot_id = $1',
      [slotId],
    );
    expect([stored.rowCount, await world.booked(slotId)]).toEqual([3, 3]);
  });

  test.each(ZONES)('the time rules are the same in %s', async zone => {
    const {token, self} = await world.signUp();
    const backend = connect(zone, token);
    const bookIn = async hours => book(backend, await world.addSlot(hours));
    const cancelIn = async hours =>
      backend.cancelAppointment((await bookIn(hours)).id);
    const remind = fields =>
      backend.saveReminder(randomUUID(), aReminder(fields));

    expect(await outcome(bookIn(0))).toBe('422 slot_started');
    expect(await outcome(cancelIn(0.99))).toBe('422 cancel_too_late');
    expect(await cancelIn(1)).toMatchObject({
      status: 'cancelled',
      start: inHours(1),
      createdAt: inHours(0),
    });

    expect(await outcome(remind({fireAt: inHours(0)}))).toBe(
      '422 time_has_passed',
    );
    expect(await remind({fireAt: '2027-03-14T07:45:00+08:00'})).toMatchObject({
      fireAt: inHours(0.25),
    });
    const daily = {repeatDays: 1, wallClock: '2027-03-14T07:00'};
    expect(await remind({...daily, fireAt: inHours(-0.5)})).toMatchObject({
      ...daily,
      fireAt: inHours(23.5),
    });

    const today = aGlass(self.id);
    const yesterday = aGlass(self.id, {loggedAt: '2027-03-13T23:59:00+08:00'});
    await backend.sendWaterEntries([today, yesterday]);
    expect(
      await backend.waterEntries({from: '2027-03-14T00:00:00+08:00'}),
    ).toEqual([today]);

    const soon = await bookIn(0.25);
    await backend.deleteAccount();
    expect(await world.booked(soon.slotId)).toBe(0);
  });
});
