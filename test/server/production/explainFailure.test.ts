import {once} from 'node:events';
import {readFileSync} from 'node:fs';
import {createServer} from 'node:net';
import {userInfo} from 'node:os';
import {parse} from 'dotenv';
import pg from 'pg';
import {siblingDatabaseUrl} from '../../../dev/localDatabase';
import {createScratchDatabase} from '../../../dev/scratchDatabase';
import {explainFailure} from '../../../server/commands/explainFailure';
import {openDatabase} from '../../../server/database/pool';
import {
  requireMigratable,
  requireMigrations,
} from '../../../server/database/requirements';
import {listen} from '../../../server/listen';
import {readSettings, serverSettings} from '../../../server/settings';

const explain = work =>
  Promise.resolve()
    .then(work)
    .then(() => 'It worked', explainFailure);

const explainConnecting = (DATABASE_URL, options) =>
  explain(() => {
    readSettings(serverSettings, {DATABASE_URL});
    const db = openDatabase(DATABASE_URL, options);
    return db.query('SELECT 1').finally(() => db.end());
  });

/** One message in PostgreSQL's wire format. */
function message(type, content) {
  const bytes = Buffer.from(`${type}....${content}`);
  bytes.writeInt32BE(bytes.length - 1, 1);
  return bytes;
}

const fatal = (code, routine, text) =>
  message('E', `SFATAL\0C${code}\0R${routine}\0M${text}\0\0`);

/** Connects to a stand-in that gives these replies in turn, since the real server's logins are not ours to change. */
async function explainReplies(replies, password = ':hunter2', options) {
  const sockets = [];
  const standIn = createServer(socket => {
    sockets.push(socket);
    socket.on('data', () => socket.write(replies.shift() ?? ''));
    socket.on('error', () => {});
  });
  await once(standIn.listen(0, '127.0.0.1'), 'listening');
  const url = `postgresql://mei${password}@127.0.0.1:${standIn.address().port}/x`;
  const explanation = await explainConnecting(url, options);
  sockets.forEach(socket => socket.destroy());
  standIn.close();
  return explanation;
}

test.each([
  [
    '28000',
    'InitializeSessionUserId',
    'role "mei" does not exist',
    /no role "mei".*createuser --createdb mei/,
  ],
  [
    '28000',
    'auth_failed',
    'Peer authentication failed for user "mei"',
    /Peer.*pg_hba\.conf/,
  ],
  [
    '28P01',
    'auth_failed',
    'password authentication failed for user "mei"',
    /refused the password for "mei".*DATABASE_URL/,
  ],
  [
    '42501',
    'createdb',
    'permission denied to create database',
    /may not create databases.*CREATEDB/,
  ],
  [
    '42501',
    'aclcheck_error',
    'permission denied for schema public',
    /schema public.*owner/,
  ],
  [
    '57P03',
    'ProcessStartupPacket',
    'the database system is starting up',
    /starting up.*try again/,
  ],
])('%s from %s: %s', async (code, routine, text, expected) => {
  const explanation = await explainReplies([fatal(code, routine, text)]);
  expect(explanation).toMatch(expected);
  expect(explanation).not.toMatch(/hunter2|\n/);
});

test('a password is needed', async () => {
  const environment = jest.replaceProperty(process, 'env', {});
  const challenge = [
    message('R', '\0\0\0\x0aSCRAM-SHA-256\0\0'),
    message('R', '\0\0\0\x0br=nonce,s=c2FsdA==,i=4096'),
  ];
  const explanation = await explainReplies(challenge, '');
  environment.restore();
  expect(explanation).toMatch(/needs a password.*PGPASSWORD/);
});

test('a server that never answers', async () => {
  expect(await explainReplies([], '', {connectionTimeoutMillis: 50})).toMatch(
    /not answering.*DATABASE_URL/,
  );
});

test('a busy port, and no server once it is free', async () => {
  const {port, close} = await listen(() => {}, 0, '127.0.0.1');
  expect(await explain(() => listen(() => {}, port, '127.0.0.1'))).toMatch(
    `Port ${port} is already in use`,
  );
  await close();
  expect(
    await explainConnecting(`postgresql://mei:hunter2@127.0.0.1:${port}/x`),
  ).toBe(
    `No PostgreSQL server answers at 127.0.0.1 port ${port}. Start it, or set DATABASE_URL to one that is running.`,
  );
});

test('an unknown host, and a host with two addresses', () => {
  const socketError = fields => Object.assign(new Error(), fields);
  expect(
    explainFailure(socketError({code: 'ENOTFOUND', syscall: 'getaddrinfo'})),
  ).toMatch(/host was not found/);
  const refusals = ['::1', '127.0.0.1'].map(address =>
    socketError({
      code: 'ECONNREFUSED',
      syscall: 'connect',
      address,
      port: 5432,
    }),
  );
  expect(explainFailure(new AggregateError(refusals))).toMatch(
    'No PostgreSQL server answers at ::1 port 5432',
  );
});

test('no such database, and one that is not migrated', async () => {
  const {db, url, name, drop} = await createScratchDatabase();
  const check = () => explain(() => requireMigrations(db, 'server/migrations'));
  try {
    expect(
      await explainConnecting(siblingDatabaseUrl(url, `${name}_x`)),
    ).toMatch(/no database "\w+_x".*createdb/);
    expect(await check()).toMatch(/not been migrated.*npm run migrate/);
    await db.query("CREATE TABLE migrations AS SELECT '001_directory' AS name");
    expect(await check()).toMatch(/lacks 002_.*npm run migrate/);
  } finally {
    await drop();
  }
});

test.each([
  [{encoding: 'SQL_ASCII', mayCreate: true}, /SQL_ASCII, not UTF8.*createdb/],
  [{encoding: 'UTF8', mayCreate: false}, /may not create tables.*owner/],
])('a database that cannot be migrated: %j', async (row, expected) => {
  const db = {query: async () => ({rows: [row]})};
  expect(await explain(() => requireMigratable(db))).toMatch(expected);
});

test('a missing certificate file', async () => {
  expect(
    await explainConnecting('postgresql://127.0.0.1/x?sslrootcert=missing.pem'),
  ).toMatch(/^Cannot open missing\.pem \(ENOENT\)/);
});

test.each([
  'mei:hunter2@127.0.0.1/x',
  'mysql://mei:hunter2@127.0.0.1/x',
  'postgresql://mei:hunter2@127.0.0.1:port/x',
  'postgresql://mei:hunter2#1@127.0.0.1/x',
  'postgresql://mei:1/hunter2@127.0.0.1/x',
  'postgresql://mei:hunter2%ff@127.0.0.1/x',
])('the malformed address %s', async url => {
  const explanation = await explainConnecting(url);
  expect(explanation).toMatch(/^DATABASE_URL must look like/);
  expect(explanation).not.toContain('hunter2');
});

test('every bad setting is named at once', async () => {
  const environment = {
    PORT: '70000',
    RATE_LIMIT_PER_MINUTE: '0',
    TRUST_PROXY: 'true',
  };
  const explanation = await explain(() =>
    readSettings(serverSettings, environment),
  );
  expect(explanation.split('\n')).toEqual([
    expect.stringMatching(/^DATABASE_URL is required/),
    'PORT must be a whole number from 0 to 65535.',
    expect.stringMatching(/^RATE_LIMIT_PER_MINUTE must be a whole number/),
    'TRUST_PROXY must be a whole number from 0 to 10.',
  ]);
});

test('.env.example lists every setting with its default', () => {
  const example = parse(
    readFileSync('.env.example', 'utf8').replace(/^# (?=[A-Z_]+=)/gm, ''),
  );
  expect(Object.keys(example)).toEqual(
    expect.arrayContaining(Object.keys(serverSettings.shape)),
  );
  expect(readSettings(serverSettings, example)).toEqual(
    readSettings(serverSettings, {DATABASE_URL: example.DATABASE_URL}),
  );
});

test('a bug is not explained away', () => {
  expect(explainFailure(new TypeError('x is not a function'))).toBeNull();
  expect(explainFailure(undefined)).toBeNull();
});

test("with no user in the address, PGUSER or USER, the role is the system's user", () => {
  const url = 'postgresql:///zhenhao';
  jest.replaceProperty(process, 'env', {});
  jest.replaceProperty(pg.defaults, 'user', undefined);
  const {user} = new pg.Client(openDatabase(url).options);
  jest.restoreAllMocks();
  expect(user).toBe(userInfo().username);
});
