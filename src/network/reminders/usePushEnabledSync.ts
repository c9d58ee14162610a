import {useQuery} from '@tanstack/react-query';
import {useNotificationPermission} from '../../shared/hooks/useNotificationPermission';
import {profileReceived} from '../../shared/redux/account';
import {useDeviceStore} from '../../shared/redux/hooks';
import {useProfile, useSession} from '../../shared/session/useSession';

/** Makes the profile's `pushEnabled` follow the permission. As a query, it runs again on reconnecting. */
export function usePushEnabledSync() {
  const {backend, personalKey} = useSession();
  const store = useDeviceStore();
  const profile = useProfile();
  const {status} = useNotificationPermission();
  const pushEnabled = status === 'granted';

  useQuery({
    queryKey: personalKey('pushEnabled', pushEnabled),
    enabled: status !== undefined && profile?.pushEnabled === !pushEnabled,
    staleTime: 0,
    async queryFn() {
      const {id} = await backend.changeProfile({pushEnabled});
      // The rest of the reply may be older than a region picked meanwhile.
      const latest = store.getState().account.profile;
      if (latest?.id === id) {
        store.dispatch(profileReceived({...latest, pushEnabled}));
      }
      return pushEnabled;
    },
  });
}
