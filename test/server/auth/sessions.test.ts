import {createHash} from 'node:crypto';
import {DAY_MS, HOUR_MS} from '../../../domain/taiwanTime';
import {startSweeping} from '../../../server/auth/sweep';
import {call, refusal} from '../../support/call';
import {startTestServer} from '../../support/server';

let time = Date.parse('2021-05-05T04:00:00Z');
let server;
beforeAll(async () => {
  server = await startTestServer({now: () => new Date(time)});
});
beforeEach(() => server.db.query('TRUNCATE sessions, used_id_tokens'));
afterAll(() => server.stop());

const statusFor = async ({token}) =>
  (await call(server, 'GET /account', {token})).status;

const rowsOf = async table =>
  (await server.db.query(`SELECT xmin, * FROM ${table}`)).rows;

test('only the hash of a token is stored, and the hash is no token', async () => {
  const {token} = await server.signIn();
  expect(Buffer.from(token, 'base64url')).toHaveLength(32);
  const [session] = await rowsOf('sessions');
  const stored = session.token_hash.toString('base64url');
  expect(stored).toBe(createHash('sha256').update(token).digest('base64url'));
  expect(await statusFor({token: stored})).toBe(401);
});

test.each([
  '',
  'Bearer',
  'Bearer null',
  `Bearer ${'a'.repeat(43)}`,
  'Basic YTpi',
])('the header %j is refused', async Authorization => {
  for (const route of ['GET /account', 'DELETE /auth/session']) {
    expect(await call(server, route, {headers: {Authorization}})).toMatchObject(
      refusal(401, 'unauthorized'),
    );
  }
});

test("signing out ends that phone's session at once, and no other", async () => {
  const phone = await server.signIn('two-phones');
  const tablet = await server.signIn('two-phones');
  expect(await statusFor(phone)).toBe(200);
  await phone.backend.signOut();
  expect(await statusFor(phone)).toBe(401);
  expect(await statusFor(tablet)).toBe(200);
  expect((await call(server, 'GET /regions', phone)).status).toBe(200);
});

test('a session ends 180 days after its last use', async () => {
  const used = await server.signIn();
  const unused = await server.signIn();
  time += 179 * DAY_MS;
  expect(await statusFor(used)).toBe(200);
  time += DAY_MS;
  expect(await statusFor(unused)).toBe(401);
  time += 178 * DAY_MS;
  expect(await statusFor(used)).toBe(200);
});

test('requests within a day write nothing', async () => {
  const person = await server.signIn();
  const before = await rowsOf('sessions');
  time += 23 * HOUR_MS;
  expect(await statusFor(person)).toBe(200);
  expect(await rowsOf('sessions')).toEqual(before);
});

test('the sweep deletes what has expired and keeps the rest', async () => {
  await server.signIn();
  time += 181 * DAY_MS;
  const recent = await server.signIn();
  const stopSweeping = await startSweeping(server.context);
  stopSweeping();
  expect(await rowsOf('sessions')).toHaveLength(1);
  expect(await rowsOf('used_id_tokens')).toHaveLength(1);
  expect(await statusFor(recent)).toBe(200);
});
