import path from 'node:path';
import {createRemoteJWKSet} from 'jose';
import {pino} from 'pino';
import {PROVIDERS} from '../domain/contract/account';
import {NHI_SOURCE} from '../domain/contract/facility';
import {createApi} from './api';
import {forEachProvider, PROVIDER_RULES} from './auth/providers';
import {runCommand} from './commands/runCommand';
import {openDatabase, timeLimits} from './database/pool';
import {requireMigrations} from './database/requirements';
import {messageClassesOf} from './http/messageClasses';
import {listen} from './listen';
import {readSettings, serverSettings} from './settings';

/** The same place whether this file runs from server/ or, once built, from dist/. */
const MIGRATIONS = path.join(__dirname, '../server/migrations');

const stopSignal = () =>
  new Promise(resolve => process.on('SIGINT', resolve).on('SIGTERM', resolve));

runCommand(async () => {
  const settings = readSettings(serverSettings);
  const db = openDatabase(
    settings.DATABASE_URL,
    timeLimits(settings.DATABASE_TIMEOUT_MS),
  );
  await requireMigrations(db, MIGRATIONS);
  await db.end();

  const api = await createApi({
    settings,
    log: pino({level: settings.LOG_LEVEL}),
    now: () => new Date(),
    signingKeys: forEachProvider(provider =>
      createRemoteJWKSet(new URL(PROVIDER_RULES[provider].keysUrl)),
    ),
  });
  const {log, directory, now} = api.context;
  // Node's own report would print the error whole, with any personal data in it.
  process.on('uncaughtException', error => {
    log.fatal({err: error}, 'crashed');
    process.exit(1);
  });

  const madeUp = directory
    .matching({}, now())
    .filter(({source}) => source !== NHI_SOURCE);
  if (madeUp.length > 0) {
    log.warn(
      {places: madeUp.length},
      'This database holds made-up places from `npm run dev`. They, and any simulated queues and slots, will be served as real. For the public, import into a new database.',
    );
  }

  const server = await listen(
    api.app,
    settings.PORT,
    settings.LISTEN_HOST,
    messageClassesOf(api.app),
  );
  const stopped = stopSignal();
  const signIn = PROVIDERS.filter(
    provider => settings[PROVIDER_RULES[provider].audienceSetting].length > 0,
  );
  log.info({port: server.port, signIn}, 'listening');

  log.info({signal: await stopped}, 'stopping');
  await server.close();
  // Every reply is out by now, so a silent database is not worth waiting for.
  setTimeout(() => process.exit(), settings.DATABASE_TIMEOUT_MS).unref();
  await api.close();
});
