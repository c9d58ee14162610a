import type {Profile, ProfileChange} from '../../domain/contract/account';
import {selfMemberName} from '../../domain/members';
import {DEFAULT_REGION} from '../../domain/regions';
import {releaseVisits} from '../appointments/release';
import type {ServerContext} from '../context';
import type {Queryable} from '../database/pool';
import {rowStatement, statement} from '../database/statement';
import {accountGone, inAccount} from './inAccount';

const PROFILE = `id, auth_uid AS "authUid", display_name AS "displayName",
  region_code AS "regionCode", push_enabled AS "pushEnabled", created_at AS "createdAt"`;

// The idle update locks an existing account, so that it cannot be deleted during the sign-in.
const upsertProfile = rowStatement<
  [authUid: string, displayName: string, regionCode: string, selfName: string],
  Profile
>(
  'upsert-profile',
  `WITH profile AS (
     INSERT INTO users (auth_uid, display_name, region_code) VALUES ($1, $2, $3)
     ON CONFLICT (auth_uid) DO UPDATE SET display_name = users.display_name
     RETURNING ${PROFILE}
   ), self AS (
     INSERT INTO members (owner_id, name, is_self) SELECT id, $4, true FROM profile
     ON CONFLICT (owner_id) WHERE is_self DO NOTHING
   )
   SELECT * FROM profile`,
);

const selectProfile = statement<[userId: string], Profile>(
  'select-profile',
  `SELECT ${PROFILE} FROM users WHERE id = $1`,
);

const updateProfile = statement<
  [userId: string, displayName?: string, regionCode?: string, push?: boolean],
  Profile
>(
  'update-profile',
  `UPDATE users SET
     display_name = coalesce($2, display_name),
     region_code = coalesce($3, region_code),
     push_enabled = coalesce($4, push_enabled)
   WHERE id = $1 RETURNING ${PROFILE}`,
);

const deleteUser = statement<[userId: string]>(
  'delete-user',
  'DELETE FROM users WHERE id = $1',
);

function unlessDeleted([profile]: Profile[]): Profile {
  if (!profile) {
    throw accountGone();
  }
  return profile;
}

export const findOrCreateProfile = (
  client: Queryable,
  {
    authUid,
    displayName = '',
    regionCode = DEFAULT_REGION,
  }: Pick<Profile, 'authUid'> & Omit<ProfileChange, 'pushEnabled'>,
) =>
  upsertProfile(
    client,
    authUid,
    displayName,
    regionCode,
    selfMemberName(displayName),
  );

export const loadProfile = async (db: Queryable, userId: string) =>
  unlessDeleted(await selectProfile(db, userId));

export const changeProfile = async (
  db: Queryable,
  userId: string,
  {displayName, regionCode, pushEnabled}: ProfileChange,
) =>
  unlessDeleted(
    await updateProfile(db, userId, displayName, regionCode, pushEnabled),
  );

/** Foreign keys take every other record with the user, sessions included. */
export const deleteAccount = ({db, now}: ServerContext, userId: string) =>
  inAccount(db, userId, async client => {
    await releaseVisits(client, {userId}, now());
    await deleteUser(client, userId);
  });
