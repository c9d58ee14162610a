import {
  GoogleSignin,
  type ConfigureParams,
} from '@react-native-google-signin/google-signin';
import type {IdentityProvider} from '../../shared/services/identity';
import {proofOf} from './proofOf';

export function google(clientIds: ConfigureParams): IdentityProvider {
  GoogleSignin.configure(clientIds);
  return {
    async signIn() {
      await GoogleSignin.hasPlayServices();
      // While signed in, Android hands back its last ID token, which the server accepts only once.
      await GoogleSignin.signOut();
      const {data} = await GoogleSignin.signIn();
      return data && proofOf({idToken: data.idToken});
    },
    async signOut() {
      await GoogleSignin.signOut();
    },
    async revoke() {
      try {
        const {type} = await GoogleSignin.signInSilently();
        if (type !== 'success') {
          return false;
        }
        await GoogleSignin.revokeAccess();
        return true;
      } catch {
        return false;
      }
    },
  };
}
