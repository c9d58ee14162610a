import {
  appleAuth,
  appleAuthAndroid,
} from '@invertase/react-native-apple-authentication';
import type {IdentityProvider} from '../../shared/services/identity';
import {nullIfCancelled} from './nullIfCancelled';
import {proofOf} from './proofOf';

/** Apple sends the name in parts, and only at the first sign-in. */
function wholeName(given?: string | null, family?: string | null) {
  const familyFirst = [family, given].join('');
  return /^\p{Script=Han}+$/u.test(familyFirst)
    ? familyFirst
    : [given, family].join(' ').trim();
}

// Apple keeps no session in the app, and revoking takes the team's private key.
const withoutSession = {signOut: async () => {}, revoke: async () => false};

export const appleOnIos: IdentityProvider = {
  ...withoutSession,
  async signIn() {
    const reply = await appleAuth
      .performRequest({
        requestedOperation: appleAuth.Operation.LOGIN,
        requestedScopes: [appleAuth.Scope.FULL_NAME],
      })
      .catch(nullIfCancelled(appleAuth.Error.CANCELED));
    return (
      reply &&
      proofOf({
        idToken: reply.identityToken,
        nonce: reply.nonce,
        displayName: wholeName(
          reply.fullName?.givenName,
          reply.fullName?.familyName,
        ),
      })
    );
  },
};

/** Apple's web sign-in, so that an account made on an iPhone opens on Android too. */
export const appleOnAndroid = (
  clientId: string,
  redirectUri: string,
): IdentityProvider => ({
  ...withoutSession,
  async signIn() {
    // Each call makes a new nonce and state.
    appleAuthAndroid.configure({
      clientId,
      redirectUri,
      responseType: appleAuthAndroid.ResponseType.ALL,
      scope: appleAuthAndroid.Scope.NAME,
    });
    const reply = await appleAuthAndroid
      .signIn()
      .catch(nullIfCancelled(appleAuthAndroid.Error.SIGNIN_CANCELLED));
    return (
      reply &&
      proofOf({
        idToken: reply.id_token,
        nonce: reply.nonce,
        displayName: wholeName(
          reply.user?.name?.firstName,
          reply.user?.name?.lastName,
        ),
      })
    );
  },
});
