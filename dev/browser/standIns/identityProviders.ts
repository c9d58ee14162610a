import {PROVIDERS, type Provider} from '../../../domain/contract/account';
import type {
  IdentityProvider,
  IdentityProviders,
  ProviderProof,
} from '../../../src/shared/services/identity';
import {devServer} from '../devServer';
import {systemDialog} from './systemDialog';

const NEW = 'New, empty account';
const DEMO = 'Family with a visit under way';

/** The dev issuer's chooser, in place of a provider's own sign-in. */
const chooser = (provider: Provider): IdentityProvider => ({
  async signIn() {
    const choice = await systemDialog(
      'Test login',
      `The dev issuer signs as "${provider}".`,
      [NEW, DEMO, 'Cancel'],
    );
    if (choice === DEMO) {
      return (await devServer.post<ProviderProof>('/demo-account', {provider}))
        .data;
    }
    if (choice === NEW) {
      const login = {provider, subject: crypto.randomUUID(), name: '測試帳號'};
      return (await devServer.post<ProviderProof>('/id-token', login)).data;
    }
    return null;
  },
  signOut: async () => {},
  // As on a phone, only the person can withdraw Apple's access.
  revoke: async () => provider !== 'apple',
});

export const identityProviders: IdentityProviders = Object.fromEntries(
  PROVIDERS.map(provider => [provider, chooser(provider)]),
);
