import type {RequestHandler} from 'express';
import type {Queryable} from '../database/pool';

/** The directory is loaded before the server listens, so only the database is left to ask. */
export function checkHealth(db: Queryable): RequestHandler {
  // Monitors are not rate-limited, so checks that overlap share one query.
  let check: Promise<unknown> | undefined;

  return async (_request, response) => {
    await (check ??= db.query('SELECT 1').finally(() => (check = undefined)));
    response.json({status: 'ok'});
  };
}
