import {randomBytes} from 'node:crypto';
import type {IncomingMessage} from 'node:http';
import {ApiError} from '../../domain/contract/errors';
import {DAY_MS} from '../../domain/taiwanTime';
import type {ServerContext} from '../context';
import {statement} from '../database/statement';
import {sha256} from './sha256';

/** Longer than the 90 days between visits on a chronic prescription. */
const LIFETIME_MS = 180 * DAY_MS;

type SessionStore = Pick<ServerContext, 'db' | 'now'>;
type Request = Pick<IncomingMessage, 'headers'>;

const selectSession = statement<
  [tokenHash: Buffer],
  {userId: string; expiresAtMs: number}
>(
  'select-session',
  `SELECT user_id AS "userId", date_part('epoch', expires_at) * 1000 AS "expiresAtMs"
   FROM sessions WHERE token_hash = $1`,
);

const extendSession = statement<[tokenHash: Buffer, expiresAt: Date]>(
  'extend-session',
  'UPDATE sessions SET expires_at = $2 WHERE token_hash = $1',
);

const deleteSession = statement<
  [tokenHash: Buffer, now: Date],
  {userId: string}
>(
  'delete-session',
  `DELETE FROM sessions WHERE token_hash = $1 AND expires_at > $2
   RETURNING user_id AS "userId"`,
);

const expiryFrom = (now: Date) => new Date(now.getTime() + LIFETIME_MS);

export const bearerTokenOf = ({headers}: Request) =>
  /^Bearer +([\w-]{43})$/i.exec(headers.authorization ?? '')?.[1];

const unauthorized = () => new ApiError('unauthorized', 'Sign in first.');

/** Only the token's hash is to be kept. */
export function newSession(now: Date) {
  const token = randomBytes(32).toString('base64url');
  return {token, tokenHash: sha256(token), expiresAt: expiryFrom(now)};
}

/** Finds a live session's owner. Use extends the session, with one write a day at most. */
export async function findSessionOwner(
  {db, now}: SessionStore,
  token: string,
): Promise<string | undefined> {
  const tokenHash = sha256(token);
  const [session] = await selectSession(db, tokenHash);
  const timeLeft = session ? session.expiresAtMs - +now() : 0;
  if (timeLeft <= 0) {
    return undefined;
  }
  if (timeLeft < LIFETIME_MS - DAY_MS) {
    await extendSession(db, tokenHash, expiryFrom(now()));
  }
  return session?.userId;
}

export async function userIdOf(
  context: SessionStore,
  request: Request,
): Promise<string> {
  const token = bearerTokenOf(request);
  const userId = token && (await findSessionOwner(context, token));
  if (!userId) {
    throw unauthorized();
  }
  return userId;
}

export async function endSession({db, now}: SessionStore, request: Request) {
  const tokenHash = sha256(bearerTokenOf(request) ?? '');
  const [ended] = await deleteSession(db, tokenHash, now());
  if (!ended) {
    throw unauthorized();
  }
}
