import {PROVIDERS, type Profile} from '../../../domain/contract/account';

/** The provider that a person signed in with. */
export const providerOf = (profile: Profile | null) =>
  PROVIDERS.find(provider => profile?.authUid.startsWith(`${provider}:`));

export const PROVIDER_NAMES = {line: 'LINE', google: 'Google', apple: 'Apple'};
