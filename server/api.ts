import express from 'express';
import {accountRoutes} from './account/routes';
import {appointmentRoutes} from './appointments/routes';
import {authRoutes} from './auth/routes';
import {startSweeping} from './auth/sweep';
import type {ServerContext, ServerServices} from './context';
import {openDatabase, timeLimits} from './database/pool';
import {openDirectory} from './facilities/directory';
import {facilityRoutes} from './facilities/routes';
import {favouriteRoutes} from './favourites/routes';
import {feedbackRoutes} from './feedback/routes';
import {checkHealth} from './health/checkHealth';
import {noSuchRoute, replyWithError} from './http/errors';
import {forbidCaching, securityHeaders} from './http/headers';
import {parseQuery, readBody} from './http/input';
import {logRequests, withoutPersonalData} from './http/log';
import {createRateLimits} from './http/rateLimits';
import {markerRoutes} from './map/routes';
import {memberRoutes} from './members/routes';
import {regionRoutes} from './regions/routes';
import {reminderRoutes} from './reminders/routes';
import {waterRoutes} from './water/routes';

/** The busiest come first: Express spends a turn of the event loop on each router that it passes. */
const RESOURCES = [
  facilityRoutes,
  markerRoutes,
  regionRoutes,
  appointmentRoutes,
  waterRoutes,
  favouriteRoutes,
  memberRoutes,
  reminderRoutes,
  accountRoutes,
  authRoutes,
  feedbackRoutes,
];

function createApp(context: ServerContext) {
  const limits = createRateLimits(context);
  const app = express();
  app.disable('etag');
  app.disable('x-powered-by');
  app.set('query parser', parseQuery);
  app.set('trust proxy', context.settings.TRUST_PROXY);

  app.use(logRequests(context.log), securityHeaders, forbidCaching);
  app.get('/health', checkHealth(context.db));
  app.use(limits.everyRequest);
  app.use('/feedback', limits.feedback);
  app.use(readBody, ...RESOURCES.map(routes => routes(context)));
  app.use(noSuchRoute, replyWithError(context.log));
  return app;
}

export async function createApi(services: ServerServices) {
  const {DATABASE_URL, DATABASE_TIMEOUT_MS} = services.settings;
  const log = withoutPersonalData(services.log);
  const db = openDatabase(DATABASE_URL, timeLimits(DATABASE_TIMEOUT_MS));
  const directory = await openDirectory({db, log}).catch(async error => {
    await db.end();
    throw error;
  });
  const context: ServerContext = {...services, log, db, directory};
  const stopSweeping = await startSweeping(context);

  return {
    app: createApp(context),
    context,
    async close() {
      stopSweeping();
      await directory.close();
      await db.end();
    },
  };
}
