import {once} from 'node:events';
import {connect} from 'node:net';
import {gzipSync} from 'node:zlib';
import {call, refusal} from '../../support/call';
import {startTestServer} from '../../support/server';

let server;
let token;
beforeAll(async () => {
  server = await startTestServer({facilities: [{}]});
  ({token} = await server.signIn());
});
afterAll(() => server.stop());

/** Sends bytes that `fetch` would refuse or tidy. */
async function sendRaw(head) {
  const socket = connect(new URL(server.url).port, '127.0.0.1');
  socket.write(`${head}\r\nHost: localhost\r\n\r\n`);
  const [top, body] = String(await once(socket, 'data')).split('\r\n\r\n');
  socket.destroy();
  return {status: Number(top.split(' ')[1]), body: JSON.parse(body)};
}

test.each(['GET /account', 'GET /members', 'GET /health', 'GET /nowhere'])(
  '%s carries security headers and may not be cached',
  async route => {
    const {headers} = await call(server, route, {token});
    expect(headers).toMatchObject({
      'cache-control': 'no-store',
      'content-security-policy': "default-src 'none';frame-ancestors 'none'",
      'strict-transport-security': expect.stringContaining('max-age='),
      'x-content-type-options': 'nosniff',
    });
    expect(headers).not.toHaveProperty('x-powered-by');
  },
);

test.each([
  ['GET /', 404, 'not_found', /no such route/],
  ['PATCH /regions', 404, 'not_found', /no such route/],
  ['GET /facilities/%E0%A4%A', 400, 'invalid_request', /percent-encoded/],
  ['GET /facilities?q=%A4%FA', 400, 'invalid_request', /UTF-8/],
  ['GET /facilities?q=a&q=b', 400, 'invalid_request', /^q: /],
])('%s gives %i', async (route, ...error) => {
  expect(await call(server, route)).toMatchObject(refusal(...error));
});

test.each([
  [
    'a long address',
    `GET /?q=${'a'.repeat(20_000)} HTTP/1.1`,
    413,
    'too_large',
    /too long/,
  ],
  [
    'unescaped Chinese',
    'GET /facilities?q=牙醫 HTTP/1.1',
    400,
    'invalid_request',
    /percent-encoded/,
  ],
  ['another protocol', 'HELO', 400, 'invalid_request', /HTTP/],
  [
    'a huge body, before any of it is sent',
    'POST /feedback HTTP/1.1\r\nContent-Length: 999999999',
    413,
    'too_large',
    /256 kB/,
  ],
])('%s is refused in JSON', async (_, head, ...error) => {
  expect(await sendRaw(head)).toMatchObject(refusal(...error));
});

describe('a body', () => {
  const send = (body, headers) =>
    call(server, 'PATCH /account', {body, headers, token});
  const nested = levels => `${'{"a":'.repeat(levels)}1${'}'.repeat(levels)}`;

  test.each([
    ['cut short', '{"displayName":'],
    ['no object', '"text"'],
    ['in Big5', Buffer.from('{"displayName":"\xa4\xfd"}', 'latin1')],
    ['compressed', gzipSync('{}'), {'Content-Encoding': 'gzip'}],
    ['in an unknown charset', '{}', {'Content-Type': 'text/json; charset=x'}],
  ])('that is %s is refused', async (_, ...request) => {
    expect(await send(...request)).toMatchObject(
      refusal(400, 'invalid_request', /JSON object, in UTF-8/),
    );
  });

  test.each(['application/x-www-form-urlencoded', 'nonsense;;'])(
    'is read with a byte order mark, and labelled %s',
    async type => {
      const reply = await send('\ufeff{"displayName":"王"}', {
        'Content-Type': type,
      });
      expect(reply.body.displayName).toBe('王');
    },
  );

  test('may be 256 kB and no more', async () => {
    expect((await send('{}'.padEnd(256 * 1024))).status).toBe(200);
    const tooLarge = '{}'.padEnd(256 * 1024 + 1);
    expect(await send(tooLarge)).toMatchObject(refusal(413, 'too_large'));
    const ofUnstatedLength = await fetch(`${server.url}/feedback`, {
      method: 'POST',
      body: new Blob([tooLarge]).stream(),
      duplex: 'half',
    });
    expect(ofUnstatedLength.status).toBe(413);
  });

  test('may be 8 levels deep and no more', async () => {
    expect((await send(nested(8))).status).toBe(200);
    for (const levels of [9, 40_000]) {
      expect(await send(nested(levels))).toMatchObject(
        refusal(400, 'invalid_request', /8 levels/),
      );
    }
  });
});

test('an empty query value counts as absent', async () => {
  const {body} = await call(
    server,
    'GET /facilities?q=&type=&openNow&page=&lat=&lng=',
  );
  expect(body).toMatchObject({page: 1, items: [{id: server.facilities[0].id}]});
});

test('an instant needs no seconds', async () => {
  const [{id}] = (await call(server, 'GET /members', {token})).body.items;
  const entries = [
    {id, memberId: id, ml: 250, loggedAt: '2027-03-01T08:00+08:00'},
  ];
  await call(server, 'POST /water-entries', {token, json: {entries}});
  const {body} = await call(
    server,
    'GET /water-entries?from=2027-03-01T00:00Z',
    {token},
  );
  expect(body.items).toMatchObject([{loggedAt: '2027-03-01T00:00:00.000Z'}]);
});
