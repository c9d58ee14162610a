import {userInfo} from 'node:os';
import pg from 'pg';
import {isDatabaseAway} from './isDatabaseAway';

export type Database = pg.Pool;
export type Queryable = Pick<pg.ClientBase, 'query'>;

const {DATE, TIMESTAMPTZ} = pg.types.builtins;

/** A list holds hundreds, so PostgreSQL's usual spelling is rewritten without making a Date. */
function readInstant(value: string) {
  if (!value.endsWith('+00')) {
    return new Date(value).toISOString();
  }
  const ms = value.slice(20, -3).padEnd(3, '0').slice(0, 3);
  return `${value.slice(0, 10)}T${value.slice(11, 19)}.${ms}Z`;
}

// Rows arrive in the API's own shape: dates as YYYY-MM-DD, instants as ISO 8601.
const types = new pg.TypeOverrides();
types.setTypeParser(DATE, value => value);
types.setTypeParser(TIMESTAMPTZ, readInstant);

export function openDatabase(url: string, options?: pg.PoolConfig): Database {
  // `pg` goes by $USER, which services and containers leave unset; psql asks the system.
  if (!new pg.Client(url).user) {
    pg.defaults.user = userInfo().username;
  }
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
    types,
    ...options,
  });
  // A lost connection fails its own query and is replaced; unheard, it would end the process.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  return pool;
}

/** Pool options under which no query waits much longer than `ms`, even on a server that has gone silent. */
export const timeLimits = (ms: number): pg.PoolConfig => ({
  connectionTimeoutMillis: ms,
  statement_timeout: ms,
  // Later than PostgreSQL's own limit, which also stops the work.
  query_timeout: ms * 1.1,
  // Frees the locks of a process that was cut off in mid-transaction.
  idle_in_transaction_session_timeout: ms * 2,
});

export async function inTransaction<Result>(
  db: Database,
  work: (client: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await db.connect();
  let broken = false;
  try {
    await client.query('BEGIN');
    const result = await work(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    // A silent connection would keep ROLLBACK waiting too; closing it rolls back.
    broken = isDatabaseAway(error);
    if (!broken) {
      await client.query('ROLLBACK').catch(() => (broken = true));
    }
    throw error;
  } finally {
    client.release(broken);
  }
}
