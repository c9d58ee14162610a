import {
  useQuery,
  useQueryClient,
  type UseQueryOptions,
} from '@tanstack/react-query';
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

/** Shows a change that the server has accepted in the list at once, then reads the list again. */
export function usePersonalListEdits<
  Name extends Exclude<ListName, 'favourites'>,
>(name: Name) {
  type Item = ListOf<Name>[number];
  const queryKey = useSession().personalKey(name);
  const queryClient = useQueryClient();

  const edit = (change: (items: Item[]) => Item[]) => {
    queryClient.setQueryData<Item[]>(queryKey, items => items && change(items));
    void queryClient.invalidateQueries({queryKey});
  };

  return {
    put: (saved: Item) =>
      edit(items =>
        items.some(({id}) => id === saved.id)
          ? items.map(item => (item.id === saved.id ? saved : item))
          : [...items, saved],
      ),
    remove: (removedId: string) =>
      edit(items => items.filter(({id}) => id !== removedId)),
  };
}
