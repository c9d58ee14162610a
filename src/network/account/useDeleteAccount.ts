import {useMutation} from '@tanstack/react-query';
import {deletionWentUnanswered} from '../../shared/redux/account';
import {useDeviceDispatch, useDeviceState} from '../../shared/redux/hooks';
import {useServices} from '../../shared/services';
import {useSession} from '../../shared/session/useSession';
import {failureOf} from '../failure';
import {providerOf} from './providerOf';

/** Clears a deleted account from the device. Gives the provider whose access only the person can withdraw, if any. */
export function useFinishDeletion() {
  const {identityProviders} = useServices();
  const session = useSession();
  const provider = useDeviceState(({account}) => providerOf(account.profile));
  return async () => {
    await session.end();
    const revoked =
      provider &&
      (await identityProviders[provider]?.revoke().catch(() => false));
    return {stillLinked: revoked ? undefined : provider};
  };
}

/** Deletes the account on the server, then on the device. */
export function useDeleteAccount() {
  const {backend} = useSession();
  const dispatch = useDeviceDispatch();
  const finish = useFinishDeletion();
  return useMutation({
    mutationFn: () => backend.deleteAccount().then(finish),
    onError(error) {
      if (failureOf(error) !== 'unauthorized') {
        dispatch(deletionWentUnanswered());
      }
    },
  });
}
