import {Router} from 'express';
import type {ServerContext} from '../context';

/** The directory is loaded before the server listens, so only the database is left to ask. */
export function healthRoutes({db}: ServerContext): Router {
  // This route has no rate limit, so checks that overlap share one query.
  let check: Promise<unknown> | undefined;

  return Router().get('/health', async (_request, response) => {
    await (check ??= db.query('SELECT 1').finally(() => (check = undefined)));
    response.json({status: 'ok'});
  });
}
