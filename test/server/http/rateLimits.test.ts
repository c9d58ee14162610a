import {randomBytes} from 'node:crypto';
import {HOUR_MS} from '../../../domain/taiwanTime';
import {call, refusal} from '../../support/call';
import {startTestServer} from '../../support/server';

const FIVE_THEN_REFUSED = [200, 200, 200, 200, 200, 429];

const from = address => ({headers: {'X-Forwarded-For': address}});
const madeUpToken = () => randomBytes(32).toString('base64url');

async function sixStatuses(server, optionsOf = () => ({})) {
  const statuses = [];
  for (let i = 1; i <= 6; i++) {
    statuses.push((await call(server, 'GET /regions', optionsOf(i))).status);
  }
  return statuses;
}

describe('with no proxy', () => {
  let server;
  const start = async RATE_LIMIT_PER_MINUTE => {
    server = await startTestServer({settings: {RATE_LIMIT_PER_MINUTE}});
  };
  afterEach(() => server.stop());

  test("a guest's sixth request is refused, whatever it claims to be forwarded for", async () => {
    await start('5');
    expect(await sixStatuses(server, i => from(`203.0.113.${i}`))).toEqual(
      FIVE_THEN_REFUSED,
    );
    const reply = await call(server, 'GET /regions');
    expect(reply).toMatchObject(refusal(429, 'too_many_requests'));
    expect(reply.headers['retry-after']).toMatch(/^[1-9]\d?$/);
    expect((await call(server, 'GET /health')).status).toBe(200);
  });

  test('feedback gets a hundredth of the limit', async () => {
    await start('200');
    const send = async message => {
      const json = {kind: 'suggestion', message};
      return (await call(server, 'POST /feedback', {json})).status;
    };
    expect(await send('一')).toBeLessThan(300);
    expect(await send('二')).toBeLessThan(300);
    expect(await send('三')).toBe(429);
    expect((await call(server, 'GET /regions')).status).toBe(200);
  });
});

describe('behind one proxy', () => {
  let server;
  let time = Date.now();
  beforeAll(async () => {
    server = await startTestServer({
      now: () => new Date(time),
      settings: {RATE_LIMIT_PER_MINUTE: '5', TRUST_PROXY: '1'},
    });
  });
  afterAll(() => server.stop());

  test('only the address that the proxy added counts', async () => {
    for (const address of ['198.51.100.1', '198.51.100.2']) {
      expect(
        await sixStatuses(server, i => from(`203.0.113.${i}, ${address}`)),
      ).toEqual(FIVE_THEN_REFUSED);
    }
  });

  test.each([
    ['an IPv6 network', i => `2001:db8:0:1::${i}`],
    ['both spellings of IPv4', i => `${i % 2 ? '::ffff:' : ''}198.51.100.3`],
  ])('%s: one client', async (_, addressOf) => {
    expect(await sixStatuses(server, i => from(addressOf(i)))).toEqual(
      FIVE_THEN_REFUSED,
    );
  });

  test('made-up tokens share the address, and past the limit cost no query', async () => {
    const attempt = () => ({...from('198.51.100.4'), token: madeUpToken()});
    expect(await sixStatuses(server, attempt)).toEqual(FIVE_THEN_REFUSED);
    const asGuest = await call(server, 'GET /regions', from('198.51.100.4'));
    expect(asGuest.status).toBe(429);

    const query = jest.spyOn(server.context.db, 'query');
    await sixStatuses(server, attempt);
    expect(JSON.stringify(query.mock.calls)).not.toMatch(/sessions/);
    query.mockRestore();
  });

  test('an account has its own share on a busy address, and one for all its phones', async () => {
    const carrier = from('198.51.100.5');
    const phones = [await server.signIn('one'), await server.signIn('one')];
    expect(await sixStatuses(server, () => carrier)).toEqual(FIVE_THEN_REFUSED);
    expect(
      await sixStatuses(server, i => ({
        ...carrier,
        token: phones[i % 2].token,
      })),
    ).toEqual(FIVE_THEN_REFUSED);
  });

  test("neighbours' made-up tokens never lock out a known phone, and one that signed out is forgotten", async () => {
    const carrier = from('198.51.100.6');
    const phones = [await server.signIn(), await server.signIn()];
    const statuses = () =>
      Promise.all(
        phones.map(
          async ({token}) =>
            (await call(server, 'GET /regions', {...carrier, token})).status,
        ),
      );
    expect(await statuses()).toEqual([200, 200]);
    await call(server, 'DELETE /auth/session', {token: phones[1].token});

    time += HOUR_MS;
    await sixStatuses(server, () => ({...carrier, token: madeUpToken()}));
    await sixStatuses(server, () => carrier);
    expect(await statuses()).toEqual([200, 429]);
  });
});
