import {call, refusal} from '../support/call';
import {daily} from '../support/fixtures';
import {startTestServer} from '../support/server';

const TAIWAN = {west: 118, south: 21, east: 123, north: 27, zoom: 6};

let server;
let now = new Date('2027-01-07T11:59:59+08:00');
beforeAll(async () => {
  server = await startTestServer({
    now: () => now,
    live: ['TNN'],
    facilities: [
      {listed: true, bookingEnabled: true, hours: daily('08:00', '12:00')},
      {
        name: '沐光牙醫診所',
        specialties: ['牙科'],
        verified: true,
        listed: true,
        lat: 22.98,
      },
      {
        name: '好晴藥局',
        type: 'pharmacy',
        specialties: [],
        regionCode: 'TPE',
        lat: 25.04,
        lng: 121.55,
      },
      {name: '青田醫院', type: 'hospital', hasEmergencyRoom: true, lat: 23.1},
      {name: '南風診所', closed: true},
    ],
  });
});
afterAll(() => server.stop());

const countOf = async request =>
  (await server.guest.markers(request)).reduce(
    (sum, {count}) => sum + count,
    0,
  );

test.each([
  [{}, 4],
  [{q: '沐光'}, 1],
  [{type: 'clinic'}, 2],
  [{specialty: '牙科'}, 1],
  [{region: 'TNN'}, 3],
  [{openNow: true}, 1],
  [{booking: true}, 1],
  [{verified: true}, 1],
  [{emergency: true}, 1],
])('markers for %j count what search finds', async (filters, count) => {
  expect(await countOf({...TAIWAN, ...filters})).toBe(count);
  expect((await server.guest.search(filters)).items).toHaveLength(count);
});

test('only the area asked for is given', async () => {
  const {id, name, nameEn} = server.facilities[2];
  expect(await server.guest.markers({...TAIWAN, south: 24})).toEqual([
    {
      lat: 25.04,
      lng: 121.55,
      count: 1,
      type: 'pharmacy',
      places: [{id, name, nameEn, type: 'pharmacy'}],
    },
  ]);
});

test('the whole world at the closest zoom is answered in full', async () => {
  expect(
    await countOf({west: -180, south: -90, east: 180, north: 90, zoom: 22}),
  ).toBe(4);
});

test.each([
  [{zoom: ''}, /^zoom/],
  [{zoom: 23}, /^zoom/],
  [{north: 'NaN'}, /^north/],
  [{west: 124}, /west before east/],
  [{type: 'vet'}, /^type/],
])('%j is refused with the cause', async (change, cause) => {
  const query = new URLSearchParams({...TAIWAN, ...change});
  expect(await call(server, `GET /markers?${query}`)).toMatchObject(
    refusal(400, 'invalid_request', cause),
  );
});

test('markers follow the clock, and what staff write', async () => {
  const openNow = {...TAIWAN, openNow: true};
  expect(await countOf(openNow)).toBe(1);
  now = new Date('2027-01-07T12:00:00+08:00');
  expect(await countOf(openNow)).toBe(0);

  await server.db.query('UPDATE facilities SET hours = $1 WHERE listed', [
    JSON.stringify(daily('08:00', '18:00')),
  ]);
  await server.refresh();
  expect(await countOf(openNow)).toBe(2);
});
