import {
  inTransaction,
  type Database,
  type Queryable,
} from '../server/database/pool';

/** A transaction that no other one like it overlaps, even from a second dev server. */
export const takeTurns = <Result>(
  db: Database,
  work: (client: Queryable) => Promise<Result>,
) =>
  inTransaction(db, async client => {
    await client.query("SELECT pg_advisory_xact_lock(hashtext('dev'))");
    return work(client);
  });
