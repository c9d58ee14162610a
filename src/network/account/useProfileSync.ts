import {useQuery} from '@tanstack/react-query';
import {profileReceived} from '../../shared/redux/account';
import {useDeviceState, useDeviceStore} from '../../shared/redux/hooks';
import {useSession} from '../../shared/session/useSession';

/** Sends a region picked on this phone to the profile, or else takes the profile's. As a query, it runs again on reconnecting. */
export function useProfileSync() {
  const {userId, backend, personalKey} = useSession();
  const store = useDeviceStore();
  const regionCode = useDeviceState(state => state.preferences.region);

  useQuery({
    queryKey: personalKey('profile', regionCode),
    enabled: userId !== null,
    staleTime: 0,
    async queryFn({signal}) {
      const profile = store.getState().preferences.regionUnsent
        ? await backend.changeProfile({regionCode})
        : await backend.profile();
      if (!signal.aborted) {
        store.dispatch(profileReceived(profile));
      }
      return profile;
    },
  });
}
