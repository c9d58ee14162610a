import {randomUUID} from 'node:crypto';
import {signIn, type Person} from '../server/auth/signIn';
import type {Queryable} from '../server/database/pool';

/** An account and a session, made straight in the database with no provider. */
export const signInAs = (db: Queryable, person: Person) =>
  signIn(db, {jti: randomUUID(), exp: 0}, person, new Date());
