import {randomUUID} from 'node:crypto';
import express from 'express';
import {pino} from 'pino';
import {createDevIssuer} from '../../dev/issuer';
import {createApi} from '../../server/api';
import {listen} from '../../server/listen';
import {readSettings, serverSettings} from '../../server/settings';
import {httpBackend} from '../../src/network/httpBackend';
import {createTestDatabase, insertFacility, staffOf} from './database';

/** The real API on a loopback port, with a database of its own. `settings` are given as in the environment. */
export async function startTestServer({
  facilities = [],
  live = [],
  now = () => new Date(),
  settings = {},
  ...services
} = {}) {
  const [{db, url: databaseUrl, drop}, issuer] = await Promise.all([
    createTestDatabase(),
    createDevIssuer(now),
  ]);
  const staff = staffOf(db);
  const inserted = [];
  let api;
  try {
    for (const overrides of facilities) {
      inserted.push(await insertFacility(db, overrides));
    }
    await Promise.all(live.map(code => staff.setLive(code)));
    api = await createApi({
      settings: readSettings(serverSettings, {
        DATABASE_URL: databaseUrl,
        DATABASE_TIMEOUT_MS: '30000',
        RATE_LIMIT_PER_MINUTE: '100000000',
        ...issuer.audiences,
        ...settings,
      }),
      log: pino({level: 'error'}, process.stderr),
      now,
      signingKeys: issuer.signingKeys,
      ...services,
    });
  } catch (error) {
    await drop();
    throw error;
  }

  const app = express().use(issuer.routes, api.app);
  const listener = await listen(app, 0, '127.0.0.1');
  const url = `http://127.0.0.1:${listener.port}`;
  const connect = httpBackend({baseURL: url});
  const {refresh} = api.context.directory;

  return {
    url,
    app,
    db,
    databaseUrl,
    issuer,
    staff: {
      ...staff,
      setQueue: (id, queue) => staff.setQueue(id, queue).then(refresh),
    },
    context: api.context,
    facilities: inserted,
    refresh,
    guest: connect(null),
    async signIn(subject = randomUUID(), name = '林怡君') {
      const provider = 'google';
      const proof = await issuer.issue({provider, subject, name});
      const {token, profile} = await connect(null).signIn({provider, ...proof});
      return {token, profile, backend: connect({token, onRefused() {}})};
    },
    async stop() {
      await listener.close();
      await api.close();
      await drop();
    },
  };
}
