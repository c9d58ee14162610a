import {randomUUID} from 'node:crypto';
import {pino} from 'pino';
import {call, refusal} from '../../support/call';
import {startTestServer} from '../../support/server';

const lines = [];
const logged = () => lines.map(line => JSON.parse(line));

let server;
beforeAll(async () => {
  server = await startTestServer({
    facilities: [{id: 'SECRETCLINIC'}],
    log: pino({level: 'debug'}, {write: line => lines.push(line)}),
  });
});
beforeEach(() => {
  lines.length = 0;
});
afterAll(() => server.stop());

test('a request is logged by its pattern, with nothing that the person sent', async () => {
  const {token, profile} = await server.signIn('SECRET-subject', 'SECRET name');
  const id = randomUUID();
  await call(server, 'GET /facilities?q=SECRET&lat=22.98765&lng=120.2', {
    token,
  });
  await call(server, 'GET /facilities/SECRETCLINIC/queue', {token});
  await call(server, `DELETE /members/${id}`, {token});
  await call(server, 'GET /SECRET');
  await call(server, 'GET /facilities/SECRET%');
  await call(server, 'POST /feedback', {body: '{"message": SECRET'});

  expect(logged().map(({route, status}) => `${route} ${status}`)).toEqual([
    'POST /auth/session 200',
    'GET /facilities 200',
    'GET /facilities/:id/queue 200',
    'DELETE /members/:id 404',
    'GET * 404',
    'GET * 400',
    'POST * 400',
  ]);
  for (const secret of [
    'SECRET',
    '22.98765',
    '127.0.0.1',
    token,
    id,
    profile.id,
  ]) {
    expect(lines.join()).not.toContain(secret);
  }
});

test.each([
  ['detail', "display_name NOT LIKE '%SECRET%'", '23514'],
  ['message', 'display_name::integer > 0', '22P02'],
])(
  "a fault is logged without the text that PostgreSQL's %s quotes",
  async (_, check, code) => {
    const {token} = await server.signIn();
    await server.db.query(
      `ALTER TABLE users ADD CONSTRAINT fault CHECK (${check}) NOT VALID`,
    );
    const reply = await call(server, 'PATCH /account', {
      json: {displayName: 'SECRET\n    at SECRET'},
      token,
    });
    await server.db.query('ALTER TABLE users DROP CONSTRAINT fault');

    expect(reply).toMatchObject(refusal(500, 'internal'));
    expect(logged().find(line => line.err)).toMatchObject({
      route: 'PATCH /account',
      err: {code, stack: expect.arrayContaining([expect.any(String)])},
    });
    expect(lines.join() + reply.body.error.message).not.toContain('SECRET');
  },
);
