import type {Profile, ProfileChange} from '../../domain/contract/account';
import {releaseVisits} from '../appointments/release';
import type {ServerContext} from '../context';
import type {Queryable} from '../database/pool';
import {statement} from '../database/statement';
import {accountGone, inAccount} from './inAccount';

export const PROFILE = `id, auth_uid AS "authUid", display_name AS "displayName",
  region_code AS "regionCode", push_enabled AS "pushEnabled", created_at AS "createdAt"`;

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
