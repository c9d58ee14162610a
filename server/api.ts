import express from 'express';
import {authRoutes} from './auth/routes';
import {startSweeping} from './auth/sweep';
import type {ServerContext, ServerServices} from './context';
import {openDatabase} from './database/pool';
import {openDirectory} from './facilities/directory';
import {healthRoutes} from './health/routes';
import {noSuchRoute, replyWithError} from './http/errors';

const RESOURCES = [authRoutes];

export async function createApi(services: ServerServices) {
  const {settings, log} = services;
  const db = openDatabase(settings.DATABASE_URL);
  const directory = await openDirectory({db, log}).catch(async error => {
    await db.end();
    throw error;
  });
  const context: ServerContext = {...services, db, directory};
  const stopSweeping = await startSweeping(context);

  const app = express();
  app.use(
    healthRoutes(context),
    express.json(),
    ...RESOURCES.map(routes => routes(context)),
    noSuchRoute,
    replyWithError(log),
  );

  return {
    app,
    context,
    async close() {
      stopSweeping();
      await directory.close();
      await db.end();
    },
  };
}
