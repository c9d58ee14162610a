import {useMutation, useQueryClient} from '@tanstack/react-query';
import {
  facilitySummary,
  type FacilitySummary,
} from '../../../domain/contract/facility';
import type {Favourite} from '../../../domain/contract/favourite';
import {
  addFavourite,
  pinnedIds,
  removeFavourite,
  setPins,
} from '../../../domain/favourites';
import {useFailureToast} from '../../shared/messages/toasts';
import {useSession} from '../../shared/session/useSession';

interface Change {
  apply(favourites: Favourite[]): Favourite[];
  send(): Promise<void>;
}

/** Changes that show at once and are sent in order. A refused one rolls back and says why. */
export function useFavouriteChanges() {
  const {userId, backend, personalKey} = useSession();
  const queryClient = useQueryClient();
  const toastFailure = useFailureToast();
  const queryKey = personalKey('favourites');
  const shown = () => queryClient.getQueryData<Favourite[]>(queryKey);
  const underWay = () =>
    queryClient
      .getMutationCache()
      .findAll({mutationKey: queryKey, status: 'pending'});

  const {mutate} = useMutation({
    mutationKey: queryKey,
    scope: {id: 'favourites'},
    mutationFn: (change: Change) => change.send(),
    onMutate(change) {
      void queryClient.cancelQueries({queryKey});
      // Changes that overlap share one record of what the server has accepted, to roll back to.
      const shared = underWay()[0]?.state.context as
        {accepted?: Favourite[]} | undefined;
      const record = shared ?? {accepted: shown()};
      queryClient.setQueryData<Favourite[]>(
        queryKey,
        list => list && change.apply(list),
      );
      return record;
    },
    onSuccess(_, change, record) {
      record.accepted &&= change.apply(record.accepted);
    },
    onError(error, _, record) {
      queryClient.setQueryData(queryKey, record?.accepted);
      toastFailure(error);
    },
    onSettled() {
      if (underWay().length === 1) {
        void queryClient.invalidateQueries({queryKey});
      }
    },
  });

  const changePins = (change: (pins: string[]) => string[]) => {
    const known = pinnedIds(shown() ?? []);
    const wanted = change(known);
    mutate({
      apply: list => setPins(list, wanted),
      send: () => backend.setPins(wanted, known),
    });
  };

  return {
    add: (facility: FacilitySummary) =>
      mutate({
        apply: list =>
          addFavourite(list, {
            userId: userId ?? '',
            facilityId: facility.id,
            facility: facilitySummary.parse(facility),
            pinned: false,
            pinOrder: null,
            addedAt: new Date().toISOString(),
            queue: null,
          }),
        send: () => backend.addFavourite(facility.id),
      }),
    remove: (id: string) =>
      mutate({
        apply: list => removeFavourite(list, id),
        send: () => backend.removeFavourite(id),
      }),
    pin: (id: string) => changePins(pins => [...new Set([...pins, id])]),
    unpin: (id: string) => changePins(pins => pins.filter(pin => pin !== id)),
    movePin: (id: string, to: number) =>
      changePins(pins => {
        const others = pins.filter(pin => pin !== id);
        return [...others.slice(0, to), id, ...others.slice(to)];
      }),
  };
}
