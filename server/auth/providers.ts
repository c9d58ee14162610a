import type {Provider} from '../../domain/contract/account';
import {sha256} from './sha256';

export type AudienceSetting =
  'GOOGLE_CLIENT_IDS' | 'APPLE_CLIENT_IDS' | 'LINE_CHANNEL_IDS';

interface ProviderRules {
  name: string;
  issuers: [string, ...string[]];
  keysUrl: string;
  algorithm: 'RS256' | 'ES256';
  audienceSetting: AudienceSetting;
  needsNonce: boolean;
  /** What the token holds for the nonce that the app sends. */
  nonceClaim(nonce: string): string;
}

export const PROVIDER_RULES: Record<Provider, ProviderRules> = {
  google: {
    name: 'Google',
    issuers: ['https://accounts.google.com', 'accounts.google.com'],
    keysUrl: 'https://www.googleapis.com/oauth2/v3/certs',
    algorithm: 'RS256',
    audienceSetting: 'GOOGLE_CLIENT_IDS',
    // The app's library can neither set a nonce nor read one that Google's SDK made.
    needsNonce: false,
    nonceClaim: nonce => nonce,
  },
  apple: {
    name: 'Apple',
    issuers: ['https://appleid.apple.com'],
    keysUrl: 'https://appleid.apple.com/auth/keys',
    algorithm: 'RS256',
    audienceSetting: 'APPLE_CLIENT_IDS',
    needsNonce: true,
    nonceClaim: nonce => sha256(nonce).toString('hex'),
  },
  line: {
    name: 'LINE',
    issuers: ['https://access.line.me'],
    keysUrl: 'https://api.line.me/oauth2/v2.1/certs',
    algorithm: 'ES256',
    audienceSetting: 'LINE_CHANNEL_IDS',
    needsNonce: true,
    nonceClaim: nonce => nonce,
  },
};

export const forEachProvider = <Value>(
  valueOf: (provider: Provider) => Value,
): Record<Provider, Value> => ({
  google: valueOf('google'),
  apple: valueOf('apple'),
  line: valueOf('line'),
});
