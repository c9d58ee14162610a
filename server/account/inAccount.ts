import pg from 'pg';
import {ApiError} from '../../domain/contract/errors';
import {idTaken} from '../../domain/refusals';
import {inTransaction, type Database, type Queryable} from '../database/pool';
import {statement} from '../database/statement';

export const accountGone = () =>
  new ApiError('unauthorized', 'The account has been deleted');

const isIdClash = (error: unknown) =>
  error instanceof pg.DatabaseError && error.constraint?.endsWith('_pkey');

const lockAccount = statement<[userId: string], {id: string}>(
  'lock-account',
  'SELECT id FROM users WHERE id = $1 FOR NO KEY UPDATE',
);

/**
 * A transaction that has the account to itself, so what it reads stays true
 * however the person's phones, retries and deletion race.
 */
export const inAccount = <Result>(
  db: Database,
  userId: string,
  work: (client: Queryable) => Promise<Result>,
) =>
  inTransaction(db, async client => {
    const [account] = await lockAccount(client, userId);
    if (!account) {
      throw accountGone();
    }
    return work(client);
  }).catch((error: unknown) => {
    // Clients make ids, and another account may hold this one.
    throw isIdClash(error) ? idTaken() : error;
  });
