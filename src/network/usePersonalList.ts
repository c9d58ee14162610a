import {useQuery, type UseQueryOptions} from '@tanstack/react-query';
import {useSession} from '../shared/session/useSession';
import type {Backend} from './Backend';
import {SAVED_ON_DEVICE} from './queryClient';

type ListName = 'appointments' | 'favourites' | 'members' | 'reminders';
type ListOf<Name extends ListName> = Awaited<ReturnType<Backend[Name]>>;

/** One of the person's own lists, kept on the device under `personalKey(name)`. A guest's never loads. */
export function usePersonalList<Name extends ListName>(
  name: Name,
  options?: Pick<UseQueryOptions<ListOf<Name>>, 'refetchInterval'>,
) {
  const {userId, backend, personalKey} = useSession();
  return useQuery<ListOf<Name>>({
    ...SAVED_ON_DEVICE,
    ...options,
    queryKey: personalKey(name),
    queryFn: () => backend[name]() as Promise<ListOf<Name>>,
    enabled: userId !== null,
  });
}
