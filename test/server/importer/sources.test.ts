import {gzipSync} from 'node:zlib';
import fc from 'fast-check';
import {sessionBit} from '../../../domain/hours';
import {openFile} from '../../../server/importer/sources/readLines';
import {readSource} from '../../../server/importer/sources/readSource';
import {websiteIn} from '../../../server/importer/website';
import {PlainError} from '../../../server/PlainError';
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

const TODAY = '2027-01-07';
const {folder, write} = scratchFolder();

const read = text => readSource('file', [Buffer.from(text)], TODAY);
const valuesOf = async text => (await read(text)).rows.map(row => row.value);
const valueOf = async text => (await valuesOf(text))[0];

describe('records', () => {
  test.each([
    [{nonE_OBS: '提供無障礙廁所'}, {stepFree: false}],
    [{fee: {regisT_FEE_NAME: '門診掛號費 0元。'}}, {registrationFee: 0}],
    [{fee: {regisT_FEE_NAME: '門診掛號費 1,000元。'}}, {registrationFee: 1000}],
    [
      {fee: {regisT_FEE_NAME: '門診掛號費：院所未提供資料。'}},
      {registrationFee: null},
    ],
    [{srV_LIST: '門診診療'}, {hasEmergencyRoom: false}],
    [{srV_LIST: '門診診療、急診業務'}, {hasEmergencyRoom: true}],
    [
      {srV_LIST: '門診診療', firsT_AID_LEVEL: '中度級'},
      {hasEmergencyRoom: true},
    ],
    [{hosP_CNT_TYPE: '基層醫療單位'}, {hasEmergencyRoom: false}],
    [{hosP_TYPE_NAME: '精神科醫院'}, {psychiatric: true}],
    [{hosP_CNT_TYPE: '醫學中心'}, {hospitalLevel: 'medicalCentre'}],
    [
      {funC_TYPE: '-', hosptel: '06-200'},
      {specialties: [], phone: null},
    ],
  ])('%j gives %j', async (record, fields) => {
    expect(await valueOf(recordsOf([aHospital({record})]))).toMatchObject(
      fields,
    );
  });

  test('each skipped row has its line and reason', async () => {
    const places = [
      aPlace({contract: 6}),
      aPlace({name: ' '}),
      aPlace({address: '中山路1號'}),
      aPlace({id: '12'}),
      aPlace({name: '長'.repeat(301)}),
      aPlace({name: ['晴禾']}),
    ];
    const {skipped} = await read(
      `${recordsOf(places)}\n{broken\n${recordsOf([aPlace()])}`,
    );
    expect(skipped.map(({at, reason}) => `${at}: ${reason}`)).toEqual([
      'line 1: not a clinic, pharmacy or hospital (居家照護)',
      'line 2: no name',
      'line 3: the address names no city or county',
      'line 4: the code is not ten letters and digits',
      'line 5: the name or address is over 300 characters',
      'line 6: hosP_NAME has the wrong type',
      'line 8: not valid JSON',
    ]);
  });

  test('keeps rare characters wherever the bytes are split, and drops what cannot be stored', async () => {
    const bytes = Buffer.from(recordsOf([aPlace({name: '𠀋Ａ\ud800診所\0'})]));
    const {rows} = await readSource(
      'file',
      [...bytes].map(byte => Uint8Array.of(byte)),
      TODAY,
    );
    expect(rows[0].value.name).toBe('𠀋A診所');
  });

  test.each([
    ['請上 https://clinic.example/book 掛號', 'https://clinic.example/book'],
    ['WWW.EXAMPLE.COM.TW', 'http://www.example.com.tw/'],
    ['doctor@example.com', null],
    ['ftp://example.com/', null],
    ['intent://scan', null],
    ['https://bank.example@example.com/', null],
    ['http://無', null],
    ['現場掛號', null],
  ])('the website in "%s" is %s', (text, website) => {
    expect(websiteIn(text)).toBe(website);
  });
});

test('N is open, by session and then by day from Monday', async () => {
  const week = ['NYYYYYY', 'YYNYYYY', 'YYYYYYN'].join('');
  expect(
    await valueOf(sessionsOf([aPlace({week, note: '國定假日休診'})])),
  ).toEqual({
    id: '3521010001',
    usualWeek:
      sessionBit(1, 'morning') +
      sessionBit(3, 'afternoon') +
      sessionBit(0, 'evening'),
    usualWeekNote: '國定假日休診',
    usualWeekDate: '2025-08-06',
  });
});

test.each([
  ['', false],
  ['20291231', false],
  ['20270107', false],
  ['20270106', true],
])('an end date of "%s" means closed: %s', async (endDate, closed) => {
  expect(await valueOf(listOf([aPlace({endDate})]))).toMatchObject({closed});
});

describe('saved again by a spreadsheet', () => {
  const places = [
    aHospital({id: '0921019990', phone: '062000100', endDate: '20291231'}),
    aPlace(),
  ];
  const separator = mark => text =>
    text.replace(/"[^"]*"|,/g, found => (found === ',' ? mark : found));
  const swap = (from, to) => text => text.replaceAll(from, to);
  const dates = date => swap(/20250806070046/g, date);

  test.each([
    ['semicolons', separator(';')],
    ['tabs', separator('\t')],
    ['spaces after commas', separator(', ')],
    [
      'a title and a separator hint',
      swap('\ufeff', 'sep=,\n"特約機構, 全國",,\n\n'),
    ],
    ['empty rows', swap('\r\n', '\r\n,,,\n\n')],
    ['empty columns', swap('\r\n', ',,\r\n')],
    ['old Mac line ends', swap('\r\n', '\r')],
    ['no last line end', text => text.trimEnd()],
    ['lost leading zeros', swap(/\b0(?=\d)/g, '')],
    ['codes guarded as text', swap('0921019990', '="0921019990"')],
    ['thousands separators', swap('3521010001', '"3,521,010,001"')],
    ['decimal places', swap(/\b(3521010001|20291231|4)(?=,)/g, '$1.0')],
    ['scientific notation in full', swap('3521010001', '3.521010001E+09')],
    ['a time rounded away', dates('2.0250806E+13')],
    ['a date with slashes', dates('2025/8/6 上午 07:00')],
    ['an ISO date', dates('2025-08-06T07:00:46')],
    ['a Republic year', dates('114年8月6日')],
  ])('loads the same with %s', async (_, change) => {
    for (const text of [listOf(places), sessionsOf(places)]) {
      expect(await valuesOf(change(text))).toEqual(await valuesOf(text));
    }
  });
});

test.each([
  ['', 'it is empty'],
  [listOf([]), 'it has no rows'],
  ['<html>維護中</html>', 'no header row has the column 醫事機構代碼'],
  [Buffer.from([0xc2, 0xe5, 0xa8, 0xc6]), 'not UTF-8'],
  [Buffer.from(listOf([aPlace()]), 'utf16le'), 'not UTF-8'],
  [listOf([aPlace()]).replace('地址', '住所'), 'its header lacks 地址'],
  [listOf([aPlace()]).replace('備註', '電話'), 'two columns named 電話'],
  [
    listOf([aPlace(), aPlace({id: '3.52101E+09'})]),
    'line 3: a spreadsheet has rounded a number to 3.52101E+09',
  ],
  [sessionsOf([aPlace({published: '2.02508E+13'})]), 'scientific notation'],
  [
    listOf([aPlace({endDate: '01/02/2027'})]),
    'line 2: the date 01/02/2027 does not begin with its year',
  ],
  [
    sessionsOf([aPlace({week: 'NNY'})]),
    'On line 2: 看診星期 is not 21 letters',
  ],
  [listOf(clinics(2)).slice(0, -15), 'line 3 stops short'],
  [
    listOf(clinics(2)).slice(0, -25),
    'quotation mark after line 2 is never closed',
  ],
  [recordsOf(clinics(2)).slice(0, -20), 'looks cut off'],
  [coordinatesOf(clinics(2)).slice(0, -20), 'not valid JSON'],
  [coordinatesOf([aPlace({lat: 0, lng: 0})]), 'outside Taiwan'],
  ['{"message": "busy"}', 'neither the coordinates'],
])('refuses bad file %#, naming the cause', async (content, cause) => {
  const error = await read(content).catch(thrown => thrown);
  expect(error).toBeInstanceOf(PlainError);
  expect(error.message).toContain(cause);
});

test('names the cause when a file cannot be opened or unpacked', async () => {
  const open = file => readSource(file, openFile(file), TODAY);
  const records = recordsOf(clinics(3));
  await expect(open(`${folder}/absent.jsonl.gz`)).rejects.toThrow(
    'there is no such file',
  );
  await expect(open(folder)).rejects.toThrow('it is a folder');
  await expect(open(write('plain.gz', records))).rejects.toThrow('not gzip');
  await expect(
    open(write('cut.gz', gzipSync(records).subarray(0, -4))),
  ).rejects.toThrow('cut off');
});

test('a file cut anywhere is refused, or gives only rows of the whole file', async () => {
  const places = clinics(3, {endDate: '20291231'});
  const files = [recordsOf, listOf, sessionsOf, coordinatesOf].map(format =>
    Buffer.from(format(places)),
  );
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...files), fc.nat(), async (whole, at) => {
      const values = await valuesOf(whole.subarray(0, at % whole.length)).catch(
        error => (error instanceof PlainError ? [] : [error]),
      );
      expect(values).toEqual((await valuesOf(whole)).slice(0, values.length));
    }),
    {numRuns: 300},
  );
});
