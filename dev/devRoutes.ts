import {Router} from 'express';
import {z} from 'zod';
import {signInRequest} from '../domain/contract/account';
import {ApiError} from '../domain/contract/errors';
import {calendarDate, facilityId} from '../domain/contract/fields';
import {parseRequest} from '../domain/contract/parseRequest';
import type {ServerContext} from '../server/context';
import {replyWithError} from '../server/http/errors';
import {readBody} from '../server/http/input';
import {DEMO_LOGIN, prepareDemoAccount} from './demoAccount/demoAccount';
import type {createDevIssuer} from './issuer';
import {SIMULATOR_SOURCE} from './madeUpFacility';
import type {Simulator} from './simulator/simulator';
import {fillSlots} from './simulator/slots';

const demoRequest = signInRequest.pick({provider: true});
const fillRequest = z.object({facilityId, date: calendarDate.optional()});

interface StandIns {
  issuer: Awaited<ReturnType<typeof createDevIssuer>>;
  simulator: Simulator | null;
  isSample: boolean;
}

/** What the dev page asks and does. */
export function devRoutes(
  {db, directory, log, now}: ServerContext,
  {issuer, simulator, isSample}: StandIns,
): Router {
  const routes = Router();
  routes.use('/dev', readBody);
  routes.use(issuer.routes);

  routes.get('/dev/state', async (_request, response) => {
    const {rows} = await db.query<{phone: string}>(
      'SELECT phone FROM facilities WHERE source = $1',
      [SIMULATOR_SOURCE],
    );
    response.json({
      sample: isSample,
      simulated: rows.length > 0,
      madeUpPhones: rows.map(({phone}) => phone),
    });
  });

  routes.post('/dev/demo-account', async (request, response) => {
    const {provider} = parseRequest(demoRequest, request.body);
    await prepareDemoAccount(
      db,
      {provider, withVisits: simulator !== null},
      now(),
    );
    response.json(await issuer.issue({provider, ...DEMO_LOGIN}));
  });

  if (simulator) {
    routes.post('/dev/simulator/reject-next', (_request, response) => {
      simulator.rejectNext();
      response.json({});
    });
    routes.post('/dev/simulator/fill-slots', async (request, response) => {
      const wanted = parseRequest(fillRequest, request.body);
      if (!directory.find(wanted.facilityId)) {
        throw new ApiError('not_found', 'There is no such facility.');
      }
      response.json(await fillSlots(db, wanted, now().getTime()));
    });
  } else {
    routes.use('/dev/simulator', () => {
      throw new ApiError('not_found', 'The clinic simulator is off.');
    });
  }

  return routes.use(replyWithError(log));
}
