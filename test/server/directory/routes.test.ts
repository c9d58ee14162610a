import {facilityDetails} from '../../../domain/contract/facility';
import {searchPage} from '../../../domain/contract/search';
import {openPhoneBook} from '../../../domain/phoneBook/openPhoneBook';
import {call, refusal} from '../../support/call';
import {daily} from '../../support/fixtures';
import {startTestServer} from '../../support/server';

const NOW = '2027-03-02T10:00:00+08:00';
const ONLINE = {listed: true, bookingEnabled: true};
const PHARMACY = {type: 'pharmacy', specialties: []};
const FACILITIES = [
  {id: 'online', ...ONLINE, verified: true, name: '「引號」"診所\\'},
  {id: 'unlisted', bookingEnabled: true},
  {id: 'notLive', ...ONLINE, regionCode: 'HUA'},
  {id: 'closedDown', ...ONLINE, closed: true},
  {id: 'byDay', ...PHARMACY, name: '日光藥局', hours: daily('09:00', '12:00')},
  {
    id: 'byNight',
    ...PHARMACY,
    name: '月光藥局',
    hours: daily('18:00', '02:00'),
  },
  {
    id: 'emergency',
    type: 'hospital',
    hasEmergencyRoom: true,
    specialties: ['中醫一般科'],
    lat: null,
    lng: null,
  },
];

let server;
const get = (path, headers) => call(server, `GET ${path}`, {headers});
const itemsOf = async path => (await get(path)).body.items;

beforeAll(async () => {
  server = await startTestServer({
    facilities: FACILITIES,
    live: ['TNN'],
    now: () => new Date(NOW),
  });
  for (const id of ['online', 'unlisted', 'notLive', 'closedDown']) {
    await server.staff.setQueue(id, {nowServing: 18});
    await server.staff.addNews(id, {text: '流感疫苗開打'});
    await server.staff.addSlot(id, {start: '2027-03-03T00:00:00+08:00'});
  }
});
afterAll(() => server.stop());

test.each([
  ['q=pharmacy&type=pharmacy&openNow=true', ['byDay']],
  ['type=pharmacy&openNow=false', ['byDay', 'byNight']],
  ['booking=true', ['online']],
  ['verified=true', ['online']],
  ['region=HUA', ['notLive']],
  ['emergency=true', ['emergency']],
  ['specialty=中醫', ['emergency']],
  ['page=2', []],
])('searching with %s gives %s', async (query, ids) => {
  expect((await itemsOf(`/facilities?${query}`)).map(({id}) => id)).toEqual(
    ids,
  );
});

test('a page follows the contract, and only an online place has a queue', async () => {
  const {body, headers} = await get('/facilities?lat=23&lng=120.2');
  expect(headers['content-type']).toBe('application/json; charset=utf-8');
  expect(searchPage.parse(body)).toEqual(body);
  expect(body.items).toHaveLength(6);
  expect(body.items.filter(item => item.queue)).toMatchObject([
    {
      ...FACILITIES[0],
      queue: {nowServing: 18},
      distanceKm: expect.closeTo(2.47),
    },
  ]);
});

test.each(['unlisted', 'notLive', 'closedDown'])(
  'a place that is %s shows directory data only',
  async id => {
    expect((await get(`/facilities/${id}`)).body).toMatchObject({
      id,
      listed: false,
      bookingEnabled: false,
      news: [],
    });
    expect((await get(`/facilities/${id}/queue`)).body).toEqual({queue: null});
    expect(await itemsOf(`/facilities/${id}/slots?date=2027-03-03`)).toEqual(
      [],
    );
  },
);

test('news is what has been published, pinned first', async () => {
  await server.staff.addNews('online', {
    text: '置頂',
    pinned: true,
    publishedAt: '2026-01-01T00:00:00Z',
  });
  await server.staff.addNews('online', {text: '剛發布', publishedAt: NOW});
  await server.staff.addNews('online', {
    text: '稍後',
    publishedAt: '2027-03-02T10:01:00+08:00',
  });
  const {news} = facilityDetails.parse((await get('/facilities/online')).body);
  expect(news.map(({text}) => text)).toEqual([
    '置頂',
    '剛發布',
    '流感疫苗開打',
  ]);
});

test("slots are picked by Taiwan's date", async () => {
  for (const start of ['03-02T23:59', '03-03T23:59', '03-04T00:00']) {
    await server.staff.addSlot('online', {start: `2027-${start}:00+08:00`});
  }
  const startsOf = async range =>
    (await itemsOf(`/facilities/online/slots?${range}`)).map(
      ({start}) => start,
    );
  expect(await startsOf('date=2027-03-03')).toEqual([
    '2027-03-02T16:00:00.000Z',
    '2027-03-03T15:59:00.000Z',
  ]);
  expect(await startsOf('date=2027-03-03&days=2')).toHaveLength(3);
});

test('regions say which are live, and list their online places', async () => {
  const regions = await itemsOf('/regions');
  expect(regions).toHaveLength(22);
  expect(regions.filter(({live}) => live)).toMatchObject([
    {code: 'TNN', name: '臺南市'},
  ]);
  expect(await itemsOf('/regions/TNN/live')).toMatchObject([
    {facilityId: 'online', bookingEnabled: true, queue: {nowServing: 18}},
  ]);
  expect(await itemsOf('/regions/HUA/live')).toEqual([]);

  const inHualienWhen = async live => {
    await server.db.query("UPDATE regions SET live = $1 WHERE code = 'HUA'", [
      live,
    ]);
    await server.refresh();
    return itemsOf('/regions/HUA/live');
  };
  expect(await inHualienWhen(true)).toMatchObject([{facilityId: 'notLive'}]);
  expect(await inHualienWhen(false)).toEqual([]);
});

test.each([
  '/facilities?lat=23',
  '/facilities?page=0',
  '/facilities?q=a&q=b',
  `/facilities?q=${'a'.repeat(101)}`,
  '/facilities/online/slots',
  '/facilities/online/slots?date=2027-02-30',
])('%s is malformed', async path => {
  expect(await get(path)).toMatchObject(refusal(400, 'invalid_request'));
});

test.each([
  '/facilities/absent',
  '/facilities/%00/queue',
  '/facilities/absent/slots?date=2027-03-03',
  '/regions/XXX/phone-book',
  '/regions/constructor/live',
])('%s is not found', async path => {
  expect(await get(path)).toMatchObject(refusal(404, 'not_found'));
});

describe('the phone book', () => {
  const PATH = '/regions/TNN/phone-book';

  test('is compressed for those who accept it', async () => {
    const zipped = await get(PATH);
    const plain = await get(PATH, {'Accept-Encoding': 'identity'});
    expect(zipped.headers['content-encoding']).toBe('gzip');
    expect(plain.headers['content-encoding']).toBeUndefined();
    expect(plain.body).toEqual(zipped.body);
    expect(openPhoneBook(JSON.stringify(zipped.body)).size).toBe(5);
  });

  test('has the same ETag on every server', async () => {
    const other = await startTestServer({
      facilities: [...FACILITIES].reverse(),
      live: ['TNN'],
    });
    const {headers} = await call(other, `GET ${PATH}`).finally(other.stop);
    expect(await get(PATH, {'If-None-Match': headers.etag})).toMatchObject({
      status: 304,
      body: undefined,
    });
  });

  test('is sent again only when its own content changes, which search shows too', async () => {
    const saved = {'If-None-Match': (await get(PATH)).headers.etag};
    const after = async change => {
      await server.db.query(
        `UPDATE facilities SET ${change} WHERE id = 'byNight'`,
      );
      await server.refresh();
      return get(PATH, saved);
    };
    expect((await after('registration_fee = 100')).status).toBe(304);
    const {body} = await after("phone_extension = '12'");
    expect(
      openPhoneBook(JSON.stringify(body)).find('byNight').phoneExtension,
    ).toBe('12');
    expect(await itemsOf('/facilities?q=月光')).toMatchObject([
      {phoneExtension: '12'},
    ]);
  });
});
