import {randomUUID} from 'node:crypto';
import {profileChange, signInRequest} from '../../../domain/contract/account';
import {parseRequest} from '../../../domain/contract/parseRequest';
import {selfMemberName} from '../../../domain/members';
import {DEFAULT_REGION} from '../../../domain/regions';
import {releaseVisits} from './appointments';
import {aMember} from './members';
import {applyChange} from './store';

const newAccount = profile => ({
  profile,
  members: [
    aMember(profile, {name: selfMemberName(profile.displayName), isSelf: true}),
  ],
  water: [],
  deletedWater: [],
  favourites: [],
  reminders: new Map(),
});

export function signIn(store, request) {
  const {
    provider,
    idToken,
    displayName = idToken,
    regionCode = DEFAULT_REGION,
  } = parseRequest(signInRequest, request);
  const authUid = `${provider}:${idToken}`;
  const account =
    store.accounts.get(authUid) ??
    newAccount({
      id: randomUUID(),
      authUid,
      displayName,
      regionCode,
      pushEnabled: false,
      createdAt: store.now().toISOString(),
    });
  const token = randomUUID();
  store.accounts.set(authUid, account);
  store.sessions.set(token, account);
  return {token, profile: account.profile};
}

const deleteWhere = (records, matches) =>
  records.forEach((record, key) => matches(record) && records.delete(key));

export const accountCalls = store => ({
  profile: account => account.profile,

  changeProfile: (account, change) =>
    applyChange(account.profile, parseRequest(profileChange, change)),

  deleteAccount(account) {
    releaseVisits(store, account, store.visitsOf(account));
    store.accounts.delete(account.profile.authUid);
    deleteWhere(store.sessions, owner => owner === account);
    deleteWhere(store.feedback, ({userId}) => userId === account.profile.id);
  },
});
