import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {useToast} from '../../shared/messages/toasts';
import {useSession} from '../../shared/session/useSession';
import {usePersonalListEdits} from '../usePersonalList';

/** Cancels a booking. The server turns its reminder off, and the reminders' upkeep follows. */
export function useCancelAppointment() {
  const {t} = useTranslation();
  const {backend} = useSession();
  const toast = useToast();
  const list = usePersonalListEdits('appointments');
  return useMutation({
    mutationFn: (id: string) => backend.cancelAppointment(id),
    onSuccess(appointment) {
      list.put(appointment);
      toast({text: t('appointments.cancelled')});
    },
  });
}
