import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useRef} from 'react';
import uuid from 'react-native-uuid';
import type {BookingRequest} from '../../../domain/contract/appointment';
import {useSession} from '../../shared/session/useSession';
import {usePersonalListEdits} from '../usePersonalList';

/** Books a slot. A double tap, or a retry after a lost reply, sends the same id and gives one booking. */
export function useBook() {
  const {backend, personalKey} = useSession();
  const queryClient = useQueryClient();
  const list = usePersonalListEdits('appointments');
  const idOfChoice = useRef<Record<string, string>>({});

  return useMutation({
    mutationFn(choice: Omit<BookingRequest, 'id'>) {
      const id = (idOfChoice.current[JSON.stringify(choice)] ??= uuid.v4());
      return backend.book({id, ...choice});
    },
    onSuccess(appointment) {
      idOfChoice.current = {};
      list.put(appointment);
    },
    onError() {
      void queryClient.invalidateQueries({
        queryKey: personalKey('appointments'),
      });
    },
    onSettled() {
      void queryClient.invalidateQueries({queryKey: ['slots']});
    },
  });
}
