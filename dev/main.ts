import {EventEmitter, once} from 'node:events';
import express from 'express';
import {pino} from 'pino';
import {z} from 'zod';
import {findDataFolder} from '../scripts/dataFolder';
import {createApi} from '../server/api';
import {runCommand} from '../server/commands/runCommand';
import {migrate} from '../server/database/migrate';
import {listen} from '../server/listen';
import {port, readSettings, serverSettings} from '../server/settings';
import {openOrCreateDatabase} from './devDatabase';
import {devRoutes} from './devRoutes';
import {directoryFilesIn} from './directoryFiles';
import {createDevIssuer} from './issuer';
import {loadDirectory} from './loadDirectory';
import {localDatabaseUrl} from './localDatabase';
import {serveApp} from './serveApp';
import {serveMap} from './serveMap';
import {startSimulator} from './simulator/startSimulator';

const HOST = '127.0.0.1';

const devSettings = serverSettings.extend({
  APP_PORT: port.default(5173),
  SIMULATE: z.stringbool('must be 0 or 1').optional(),
});

const say = console.log;

// Leaving through `exit` lets the map stop its child process.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => process.exit());
}

runCommand(async () => {
  const dataFolder = findDataFolder();
  const files = dataFolder ? directoryFilesIn(dataFolder) : null;
  const issuer = await createDevIssuer();
  const settings = readSettings(devSettings, {
    ...process.env,
    ...issuer.audiences,
    LOG_LEVEL: process.env.LOG_LEVEL || 'warn',
    DATABASE_URL:
      process.env.DATABASE_URL ||
      localDatabaseUrl(files ? 'zhenhao_dev' : 'zhenhao_sample'),
  });
  const db = await openOrCreateDatabase(settings.DATABASE_URL);

  // Both ports are taken before the slow work, so that a busy one is reported at once.
  const startUp = new EventEmitter();
  const ready = once(startUp, 'ready');
  const app = express().disable('x-powered-by');
  app.use((_request, _response, next) => ready.then(() => next()));
  const apiUrl = `http://${HOST}:${(await listen(app, settings.PORT, HOST)).port}`;
  const appPort = await serveApp(HOST, settings.APP_PORT, apiUrl);

  await migrate(db);
  const {isSample, loadedByDev} = await loadDirectory(db, files, say);
  const simulator = await startSimulator(db, {
    wanted: settings.SIMULATE,
    loadedByDev,
    say,
  });
  const api = await createApi({
    settings,
    log: pino({level: settings.LOG_LEVEL}),
    now: () => new Date(),
    signingKeys: issuer.signingKeys,
  });
  app.use('/map-page', serveMap(dataFolder, say));
  app.use(devRoutes(api.context, {issuer, simulator, isSample}), api.app);
  startUp.emit('ready');

  say(
    `Zhenhao is running on the ${isSample ? 'made-up sample' : 'real'} directory. Ctrl-C stops it.`,
  );
  say(`  App  http://${HOST}:${appPort}`);
  say(`  API  ${apiUrl}`);
});
