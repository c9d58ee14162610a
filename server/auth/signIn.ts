import type {JWTPayload} from 'jose';
import type {Profile, SignInReply} from '../../domain/contract/account';
import {selfMemberName} from '../../domain/members';
import {DEFAULT_REGION} from '../../domain/regions';
import {PROFILE} from '../account/profiles';
import type {Queryable} from '../database/pool';
import {statement} from '../database/statement';
import {idTokenRefused} from './idTokens';
import {newSession} from './sessions';
import {sha256} from './sha256';

/** The name and region count only for a new account. */
export type Person = Pick<Profile, 'authUid'> &
  Partial<Pick<Profile, 'displayName' | 'regionCode'>>;

// The idle update locks an existing account, so that it cannot be deleted during the sign-in.
const tradeIdToken = statement<
  [
    claimsHash: Buffer,
    claimsExpiry: number | undefined,
    authUid: string,
    displayName: string,
    regionCode: string,
    selfName: string,
    sessionHash: Buffer,
    sessionExpiry: Date,
  ],
  Profile
>(
  'trade-id-token',
  `WITH spent AS (
     INSERT INTO used_id_tokens (claims_hash, expires_at) VALUES ($1, to_timestamp($2))
     ON CONFLICT DO NOTHING RETURNING true
   ), profile AS (
     INSERT INTO users (auth_uid, display_name, region_code) SELECT $3, $4, $5 FROM spent
     ON CONFLICT (auth_uid) DO UPDATE SET display_name = users.display_name
     RETURNING ${PROFILE}
   ), self AS (
     INSERT INTO members (owner_id, name, is_self) SELECT id, $6, true FROM profile
     ON CONFLICT (owner_id) WHERE is_self DO NOTHING
   ), session AS (
     INSERT INTO sessions (token_hash, user_id, expires_at) SELECT $7, id, $8 FROM profile
   )
   SELECT * FROM profile`,
);

/** Trades a verified ID token for a session, once only. A first sign-in makes the account. */
export async function signIn(
  db: Queryable,
  claims: JWTPayload,
  {authUid, displayName = '', regionCode = DEFAULT_REGION}: Person,
  now: Date,
): Promise<SignInReply> {
  const {token, tokenHash, expiresAt} = newSession(now);
  const [profile] = await tradeIdToken(
    db,
    // A token is known by its claims, because one signature can be respelt as other valid ones.
    sha256(JSON.stringify(claims)),
    claims.exp,
    authUid,
    displayName,
    regionCode,
    selfMemberName(displayName),
    tokenHash,
    expiresAt,
  );
  if (!profile) {
    throw idTokenRefused('it has been used before');
  }
  return {token, profile};
}
