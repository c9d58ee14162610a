import {readFileSync} from 'node:fs';
import {pino} from 'pino';
import {createScratchDatabase} from '../../../dev/scratchDatabase';
import {createApi} from '../../../server/api';
import {listen} from '../../../server/listen';
import {readSettings, serverSettings} from '../../../server/settings';
import {httpBackend} from '../../../src/network/httpBackend';
import {startCommand} from '../importer/command';

const TOKEN = 'release-1'.padEnd(43, '-');
const CLINIC = '3521000001';
const UNDONE_GLASS = '33333333-0000-4000-8000-000000000002';

let database, api, listener, backend;

beforeAll(async () => {
  database = await createScratchDatabase();
  const client = await database.db.connect();
  // The dump empties its connection's search path, so that one is not used again.
  await client
    .query(readFileSync('test/fixtures/release-1/database.sql', 'utf8'))
    .finally(() => client.release(true));

  const settings = {DATABASE_URL: database.url, DATABASE_TIMEOUT_MS: '30000'};
  const {code, stderr} = await startCommand('migrate', [], settings).ended;
  if (code !== 0) {
    throw new Error(stderr);
  }
  api = await createApi({
    settings: readSettings(serverSettings, settings),
    log: pino({level: 'error'}, process.stderr),
    now: () => new Date('2027-03-01T10:00:00+08:00'),
    signingKeys: {},
  });
  listener = await listen(api.app, 0, '127.0.0.1');
  backend = httpBackend({baseURL: `http://127.0.0.1:${listener.port}`})({
    token: TOKEN,
    onRefused() {},
  });
});
afterAll(async () => {
  await listener?.close();
  await api?.close();
  await database.drop();
});

const slots = () => backend.slots(CLINIC, {date: '2027-03-08'});

test("release 1's directory and staff tables read back", async () => {
  expect((await backend.regions()).filter(({live}) => live)).toMatchObject([
    {code: 'TNN'},
  ]);
  expect((await backend.search({q: '晴'})).items).toMatchObject([
    {
      id: CLINIC,
      queue: {nowServing: 18, updatedAt: '2027-03-01T01:58:00.000Z'},
    },
  ]);
  expect(await backend.facility(CLINIC)).toMatchObject({
    name: '晴禾小兒科診所',
    specialties: ['兒科'],
    phone: '+88662000158',
    phoneExtension: '12',
    lat: 22.9905,
    usualWeek: 8,
    hours: [{day: 1, open: '09:00', close: '12:00'}],
    verified: true,
    bookingEnabled: true,
    news: [{text: '流感疫苗開打', pinned: true}],
  });
  expect(await slots()).toMatchObject([
    {start: '2027-03-08T01:00:00.000Z', capacity: 3, booked: 1},
  ]);
});

test('its session still opens the whole account', async () => {
  expect(await backend.profile()).toMatchObject({
    authUid: 'google:release-1',
    displayName: '林怡君',
    regionCode: 'TNN',
    pushEnabled: true,
  });
  const members = await backend.members();
  expect(members).toMatchObject([
    {isSelf: true, weightKg: 58, goalSetByHand: false},
    {name: '媽媽', goalMl: 1000},
  ]);
  expect(await backend.waterEntries({})).toMatchObject([
    {memberId: members[1].id, ml: 250, loggedAt: '2027-02-28T23:30:00.000Z'},
  ]);
  expect(await backend.favourites()).toMatchObject([
    {facilityId: CLINIC, pinOrder: 0},
    {facility: {name: '好晴藥局', closed: true}, pinned: false},
  ]);
  const visits = await backend.appointments();
  expect(visits).toMatchObject([
    {memberName: '媽媽', status: 'confirmed', ticketNo: 23},
  ]);
  expect(await backend.reminders()).toMatchObject([
    {
      title: '量血壓',
      fireAt: '2027-03-02T00:00:00.000Z',
      wallClock: '2027-02-02T08:00',
    },
    {appointmentId: visits[0].id, note: '帶健保卡', active: true},
  ]);
});

test('its feedback and spent ID token, which no route gives, are kept', async () => {
  const {rows} = await database.db.query(
    'SELECT message FROM feedback, used_id_tokens',
  );
  expect(rows).toEqual([{message: '找不到這一家'}]);
});

test('its undone glass stays undone, and its booking can be cancelled', async () => {
  const [glass] = await backend.waterEntries({});
  await backend.sendWaterEntries([{...glass, id: UNDONE_GLASS}]);
  expect(await backend.waterEntries({})).toEqual([glass]);

  await backend.cancelAppointment((await backend.appointments())[0].id);
  expect(await slots()).toMatchObject([{booked: 0}]);
  expect(await backend.reminders()).toMatchObject([
    {active: true},
    {active: false},
  ]);
});
