import {HOUR_MS} from '../../domain/taiwanTime';
import type {ServerContext} from '../context';

/** Deletes expired sessions and ID tokens now and every hour, until the returned function is called. */
export async function startSweeping({db, now, log}: ServerContext) {
  const sweep = () =>
    db
      .query(
        // The extra hour keeps a token spent for a process whose clock runs behind.
        `WITH ended AS (DELETE FROM sessions WHERE expires_at < $1)
         DELETE FROM used_id_tokens WHERE expires_at < $1 - interval '1 hour'`,
        [now()],
      )
      .catch((error: unknown) => log.warn({err: error}, 'sweep failed'));

  await sweep();
  const timer = setInterval(sweep, HOUR_MS);
  return () => clearInterval(timer);
}
