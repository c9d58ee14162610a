import {useQuery} from '@tanstack/react-query';
import {useSession} from '../../shared/session/useSession';
import {SAVED_ON_DEVICE} from '../queryClient';

/** The 22 regions, and which of them have online data. */
export function useRegions() {
  const {backend} = useSession();
  return useQuery({
    ...SAVED_ON_DEVICE,
    queryKey: ['regions'],
    queryFn: () => backend.regions(),
  });
}
