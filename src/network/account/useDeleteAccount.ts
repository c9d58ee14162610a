import {useMutation} from '@tanstack/react-query';
import {useServices} from '../../shared/services';
import {useProfile, useSession} from '../../shared/session/useSession';
import {providerOf} from './providerOf';

/** Deletes the account and clears the device. Gives the provider whose access only the person can withdraw, if any. */
export function useDeleteAccount() {
  const {identityProviders} = useServices();
  const session = useSession();
  const provider = providerOf(useProfile());
  return useMutation({
    async mutationFn() {
      await session.backend.deleteAccount();
      await session.end();
      const revoked =
        provider &&
        (await identityProviders[provider]?.revoke().catch(() => false));
      return {stillLinked: revoked ? undefined : provider};
    },
  });
}
