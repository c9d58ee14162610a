import type {Provider, SignInRequest} from '../../../domain/contract/account';

export type ProviderProof = Pick<
  SignInRequest,
  'idToken' | 'nonce' | 'displayName'
>;

export interface IdentityProvider {
  /** Shows the provider's own sign-in. Null when the person cancels. */
  signIn(): Promise<ProviderProof | null>;
  /** Forgets the chosen account, so that the next person can pick theirs. */
  signOut(): Promise<void>;
  /** Withdraws the app's access. False when only the person can do it, in the provider's settings. */
  revoke(): Promise<boolean>;
}

/** Holds only the providers that are set up for this phone. */
export type IdentityProviders = Partial<Record<Provider, IdentityProvider>>;
