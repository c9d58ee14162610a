import {setTimeout} from 'node:timers/promises';
import {gzipSync} from 'node:zlib';
import {importFiles} from '../../../server/importer/importFiles';
import {createTestDatabase, insertFacility} from '../../support/database';
import {startCommand} from './command';
import {
  aHospital,
  aPlace,
  clinics,
  coordinatesOf,
  listOf,
  recordsOf,
  scratchFolder,
  sessionsOf,
} from './files';

const {write} = scratchFolder();
let database;
let db;
let serial = 0;

beforeAll(async () => {
  database = await createTestDatabase();
  db = database.db;
});
beforeEach(() => db.query('DELETE FROM facilities'));
afterAll(() => database.drop());

const load = (...texts) =>
  importFiles(
    db,
    texts.map(text => write(`file-${1000 + serial++}`, text)),
  );
const rows = async () =>
  (await db.query('SELECT *, xmin FROM facilities ORDER BY id')).rows;
const onlyRow = async () => (await rows())[0];
const startImport = (...files) =>
  startCommand('import', files, {DATABASE_URL: database.url});

test('the command loads records and sessions, with progress and a summary', async () => {
  const places = [
    aPlace({phone: '06-2000158#12'}),
    aPlace({id: '7421010001', contract: 6}),
  ];
  const {code, stdout} = await startImport(
    write('a.csv', sessionsOf(places)),
    write('b.jsonl.gz', gzipSync(recordsOf(places))),
  ).ended;

  expect(code).toBe(0);
  expect(stdout).toMatch(
    /^Reading .*a\.csv\nReading .*b\.jsonl\.gz\nSaving 1 of 1/,
  );
  expect(stdout).toContain(
    '1 × not a clinic, pharmacy or hospital (居家照護): line 2',
  );
  expect(stdout).toContain(
    '1 added, 0 updated, 0 closed, 0 reopened, 0 unchanged',
  );
  expect(await rows()).toMatchObject([
    {
      id: '3521010001',
      type: 'clinic',
      display_name: '晴禾小兒科診所',
      name_en: 'Qinghe Paediatric Clinic',
      specialties: ['兒科', '家醫科'],
      region_code: 'TNN',
      district: '東區',
      street: '長榮路二段',
      address: '臺南市東區長榮路二段100號',
      phone: '+88662000158',
      phone_extension: '12',
      lat: 22.9905,
      lng: 120.2218,
      usual_week: 0o1333330,
      usual_week_note: null,
      usual_week_date: '2025-08-06',
      step_free: true,
      registration_fee: 150,
      website: 'https://clinic.example/',
      source: 'nhi',
      source_date: null,
    },
  ]);
});

test('one bad file fails the command with its cause alone, and nothing changes', async () => {
  const bad = write('z.csv', '');
  const result = await startImport(write('a.jsonl', recordsOf(clinics(2))), bad)
    .ended;
  expect(result).toMatchObject({
    code: 1,
    stderr: `Cannot read ${bad}: it is empty.\n`,
  });
  expect(await rows()).toEqual([]);
});

test('a repeat rewrites only the places that differ', async () => {
  const places = clinics(3);
  const files = all =>
    [recordsOf, listOf, coordinatesOf, sessionsOf].map(format => format(all));
  await load(...files(places));
  const before = await rows();

  const summary = await load(
    ...files(places.with(0, aPlace({phone: '06-2000999'}))),
  );
  const after = await rows();
  expect(summary).toMatchObject({added: 0, updated: 1, unchanged: 2});
  expect(after.slice(1)).toEqual(before.slice(1));
  expect(after[0].phone).toBe('+88662000999');
});

test("staff's fields outlast a change, a closing and a reopening", async () => {
  const places = clinics(3);
  await load(recordsOf(places));
  const hours = [{day: 1, open: '09:00', close: '12:00'}];
  const staffFields = {
    listed: true,
    verified: true,
    booking_enabled: true,
    hours,
  };
  await db.query(
    'UPDATE facilities SET listed = true, verified = true, booking_enabled = true, hours = $1',
    [JSON.stringify(hours)],
  );

  expect(await load(recordsOf(places.slice(1)))).toMatchObject({closed: 1});
  expect(await onlyRow()).toMatchObject({...staffFields, closed: true});
  expect(await load(recordsOf([aPlace({name: '新禾診所'})]))).toMatchObject({
    reopened: 1,
  });
  expect(await onlyRow()).toMatchObject({
    ...staffFields,
    closed: false,
    name: '新禾診所',
  });
});

test('a list never blanks what only the records and sessions give', async () => {
  const place = aHospital({
    contract: 1,
    services: '門診診療',
    record: {firsT_AID_LEVEL: '重度級'},
  });
  await load(recordsOf([place]), sessionsOf([place]));
  const before = await rows();
  await load(listOf([place]));
  expect(await rows()).toEqual(before);
});

test('coordinates stay through a change of floor, but not through a move', async () => {
  await load(coordinatesOf([aPlace()]), listOf([aPlace()]));
  await load(listOf([aPlace({address: '臺南市東區長榮路二段100號1、2樓'})]));
  expect(await onlyRow()).toMatchObject({lat: 22.9905});

  const moved = aPlace({address: '臺南市北區公園路5號', lat: 23.001});
  const {skipped} = await load(listOf([moved]), coordinatesOf([aPlace()]));
  expect(await onlyRow()).toMatchObject({lat: null, lng: null});
  expect(skipped[0].reason).toContain('another address');

  await load(coordinatesOf([moved]));
  expect(await onlyRow()).toMatchObject({lat: 23.001});
});

test('an address without its district gets it from the position, and keeps it', async () => {
  const places = [aPlace({address: '臺南市長榮路二段100號'})];
  await load(listOf(places), coordinatesOf(places));
  expect(await onlyRow()).toMatchObject({
    district: '東區',
    address: '臺南市東區長榮路二段100號',
  });
  expect(await load(listOf(places))).toMatchObject({unchanged: 1});
});

test('a list wins over the records, and a later week over an earlier one', async () => {
  await load(
    sessionsOf([aPlace({note: '新', published: '20260101'})]),
    sessionsOf([aPlace({note: '舊'})]),
    listOf([aPlace({name: '新禾診所'})]),
    recordsOf([aPlace()]),
  );
  expect(await onlyRow()).toMatchObject({
    name: '新禾診所',
    usual_week_note: '新',
    registration_fee: 150,
  });
});

test('places from another source are neither changed nor closed', async () => {
  const places = clinics(4);
  await insertFacility(db, {
    id: places[0].id,
    name: '夜間診所',
    source: 'other',
  });
  await insertFacility(db, {id: places[1].id, source: 'other'});
  const before = await rows();
  await load(recordsOf(places.toSpliced(1, 1)));
  expect((await rows()).slice(0, 2)).toEqual(before);
});

test('a database that holds the sample is refused', async () => {
  await insertFacility(db, {source: 'sample'});
  await expect(load(recordsOf(clinics(2)))).rejects.toThrow(
    'holds the made-up sample',
  );
  expect(await rows()).toHaveLength(1);
});

/** Holds an import up at the row of `id`, until `release`. */
async function blockAt(id) {
  const client = await db.connect();
  await client.query('BEGIN');
  await insertFacility(client, {id});
  return {
    async untilWaiting(count) {
      const waiting = `SELECT FROM pg_stat_activity
        WHERE datname = current_database() AND wait_event_type = 'Lock'`;
      while ((await db.query(waiting)).rowCount < count) {
        await setTimeout(20);
      }
    },
    async release() {
      await client.query('ROLLBACK');
      client.release();
    },
  };
}

test('two imports at once take turns', async () => {
  const places = clinics(5);
  const block = await blockAt(places[2].id);
  const both = Promise.all([
    load(recordsOf(places)),
    load(recordsOf(places.toReversed())),
  ]);
  await block.untilWaiting(2);
  await block.release();
  expect((await both).map(summary => summary.added).sort()).toEqual([0, 5]);
});

test('an import killed midway shows nothing, leaves nothing, and can be run again', async () => {
  await load(recordsOf([aPlace({name: '舊禾診所'})]));
  const before = await rows();
  // More than one statement's worth, so that some rows are written when it dies.
  const places = clinics(2100);
  const file = write('many.jsonl', recordsOf(places));
  const block = await blockAt(places.at(-1).id);

  const {child, ended} = startImport(file);
  await block.untilWaiting(1);
  expect(await rows()).toEqual(before);
  child.kill('SIGKILL');
  await ended;
  await block.release();

  expect(await load(recordsOf(places.slice(0, 2)))).toMatchObject({
    added: 1,
    updated: 1,
    open: {total: 2},
  });
});

test('a note that denies an emergency room wins, whichever file comes first, until it changes', async () => {
  const hospital = [aHospital({note: '本院無急診'})];
  const after = async (...texts) => {
    await load(...texts);
    return (await onlyRow()).has_emergency_room;
  };
  expect(await after(listOf(hospital))).toBe(true);
  expect(await after(sessionsOf(hospital))).toBe(false);
  expect(await after(listOf(hospital))).toBe(false);
  expect(await after(recordsOf(hospital))).toBe(false);
  expect(await after(listOf(hospital), sessionsOf([aHospital()]))).toBe(true);
});

test.each([
  ['無急診，週六下午無門診', false],
  ['週日休診。（未提供夜診及急診服務）', false],
  ['請先來電，本院無急診、快篩服務。', false],
  ['晚上10點至隔日早上8點無提供急診服務', true],
  ['急診8:30~21:45（未提供24小時急診）', true],
  ['急診全年無休，無急診掛號費', true],
])('with the note %s, hasEmergencyRoom is %s', async (note, expected) => {
  const hospital = [aHospital({note})];
  await load(recordsOf(hospital), sessionsOf(hospital));
  expect((await onlyRow()).has_emergency_room).toBe(expected);
});

test.each([recordsOf, listOf])(
  '%p: haemodialysis adds its specialty, last and once',
  async format => {
    const services = '門診診療,血液透析';
    await load(
      format([
        aPlace({services}),
        aPlace({id: '3521010002', services, specialties: ['洗腎科', '內科']}),
        aPlace({id: '3521010003', services: '腹膜透析業務'}),
      ]),
    );
    expect((await rows()).map(row => row.specialties.join())).toEqual([
      '兒科,家醫科,洗腎科',
      '洗腎科,內科',
      '兒科,家醫科',
    ]);
  },
);
