import {existsSync, readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import express from 'express';
import {download} from '../../../server/importer/download';
import {importFiles} from '../../../server/importer/importFiles';
import {listen} from '../../../server/listen';
import {createTestDatabase} from '../../support/database';
import {startCommand} from './command';
import {
  aPlace,
  coordinatesOf,
  listOf,
  scratchFolder,
  sessionsOf,
} from './files';

const LISTS = [
  'D21001-003',
  'D21002-005',
  'D21003-003',
  'D21004-009',
  'D21005-001',
];
const scratch = scratchFolder();
let server, baseUrl, folder, places, requests, answerCoordinates;
let serial = 0;

beforeAll(async () => {
  const mock = express()
    .get('/api/iode0000s01/Dataset', (request, reply) => {
      const id = request.query.rId.replace('A21030000I-', '');
      requests.push(id);
      reply.send(
        id === 'D21006-001'
          ? sessionsOf(places)
          : listOf([places[LISTS.indexOf(id)]]),
      );
    })
    .post(
      '/api/inae1000/INAEmapS01/search',
      express.json(),
      (request, reply) => {
        requests.push(request.body);
        answerCoordinates(reply);
      },
    );
  server = await listen(mock, 0, '127.0.0.1');
  baseUrl = `http://127.0.0.1:${server.port}`;
});
afterAll(() => server.close());

beforeEach(() => {
  folder = path.join(scratch.folder, `data-${serial++}`);
  places = [1, 2, 3, 4, 5].map(contract =>
    aPlace({id: `${contract}521010001`, contract}),
  );
  requests = [];
  answerCoordinates = reply => reply.send(coordinatesOf(places));
});

const savedFiles = () =>
  readdirSync(folder).map(file => path.join(folder, file));

test('the command makes seven requests', async () => {
  const {code, stdout} = await startCommand('download', [folder], {
    NHI_URL: baseUrl,
  }).ended;
  expect(code).toBe(0);
  expect(stdout).toContain('(7 of 7)\nSaved.');
  expect(requests).toEqual([
    ...LISTS,
    'D21006-001',
    {datatype: '1', keyword: '', km: 20000, lat: 25.0375, lng: 121.5644},
  ]);
});

test("the folder's files give the directory, dated by the day of the download in Taiwan", async () => {
  await download({baseUrl, folder, now: new Date('2027-01-04T17:00:00Z')});
  const {db, drop} = await createTestDatabase();
  try {
    expect(await importFiles(db, savedFiles())).toMatchObject({
      open: {total: 5, withoutPhone: 0, withoutPosition: 0, withoutWeek: 0},
      skipped: [],
    });
    const {rows} = await db.query(
      'SELECT DISTINCT source_date FROM facilities',
    );
    expect(rows).toEqual([{source_date: '2027-01-05'}]);
  } finally {
    await drop();
  }
});

test.each([
  ['an error', reply => reply.sendStatus(503), /coordinates\.json.*503/],
  [
    'a maintenance page',
    reply => reply.send('<html>維護中</html>'),
    /Cannot read the reply for coordinates/,
  ],
  ['no rows', reply => reply.json({mapdata: []}), /no rows/],
  ['another file', reply => reply.send(listOf(places)), /not coordinates/],
  [
    'a lost connection',
    reply =>
      reply
        .set('Content-Length', '999')
        .write('{"mapdata": [', () => reply.destroy()),
    /Cannot fetch coordinates/,
  ],
])(
  '%s in the last reply leaves the earlier files whole',
  async (_, answer, cause) => {
    const contents = () =>
      savedFiles().map(file => [file, readFileSync(file, 'utf8')]);
    await download({baseUrl, folder});
    const before = contents();

    places = places.map(place => ({...place, name: '新禾診所'}));
    answerCoordinates = answer;
    await expect(download({baseUrl, folder})).rejects.toThrow(cause);
    expect(contents()).toEqual(before);
  },
);

test('a first download that stalls gives up, and leaves no folder to be taken for data', async () => {
  answerCoordinates = () => {};
  await expect(download({baseUrl, folder, timeLimitMs: 200})).rejects.toThrow(
    'took too long',
  );
  expect(existsSync(folder)).toBe(false);
});
