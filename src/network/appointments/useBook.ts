import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';
import uuid from 'react-native-uuid';
import type {BookingRequest} from '../../../domain/contract/appointment';
import {useSession} from '../../shared/session/useSession';
import {usePersonalListEdits} from '../usePersonalList';
import {useAppointments} from './useAppointments';

/**
 * Makes one booking. Every try carries the same id, so a double tap, or another
 * time picked after a lost reply, cannot give a second.
 */
export function useBook() {
  const {backend, personalKey} = useSession();
  const queryClient = useQueryClient();
  const list = usePersonalListEdits('appointments');
  const [id, setId] = useState(() => uuid.v4());
  const listed = useAppointments().data?.find(visit => visit.id === id);

  const refreshSlots = () => {
    void queryClient.invalidateQueries({queryKey: ['slots']});
  };

  const attempt = useMutation({
    mutationFn: (choice: Omit<BookingRequest, 'id'>) =>
      backend.book({id, ...choice}),
    onSuccess: list.put,
    onError() {
      refreshSlots();
      void queryClient.invalidateQueries({
        queryKey: personalKey('appointments'),
      });
    },
  });

  return {
    attempt,
    /** With the clinic's latest answer. */
    booked: listed ?? attempt.data,
    startOver() {
      attempt.reset();
      setId(uuid.v4());
      refreshSlots();
    },
  };
}
