import Line, {Scope} from '@xmartlabs/react-native-line';
import type {IdentityProvider} from '../../shared/services/identity';
import {nullIfCancelled} from './nullIfCancelled';
import {proofOf} from './proofOf';

const CANCELLED_ON_IOS = '3003';
const CANCELLED_ON_ANDROID = [
  'LOGIN_CANCELLED',
  'CANCEL',
  // Cancel or Back on the consent screen.
  'AUTHENTICATION_AGENT_ERROR',
];

export function line(channelId: string): IdentityProvider {
  async function signOut() {
    await Line.setup({channelId});
    // Fails offline or without a token. Every sign-in goes through LINE again regardless.
    await Line.logout().catch(() => {});
  }

  return {
    async signIn() {
      await Line.setup({channelId});
      const result = await Line.login({
        scopes: [Scope.OpenId, Scope.Profile],
      }).catch(nullIfCancelled(CANCELLED_ON_IOS, ...CANCELLED_ON_ANDROID));
      return (
        result &&
        proofOf({
          idToken: result.accessToken.idToken,
          nonce: result.idTokenNonce,
        })
      );
    },
    signOut,
    // Signing out revokes the token, but unlinking the app takes the channel's secret.
    async revoke() {
      await signOut();
      return false;
    },
  };
}
