import {useMutation} from '@tanstack/react-query';
import {useSession} from '../../shared/session/useSession';
import {usePersonalListEdits} from '../usePersonalList';

/** Deletes a reminder. The upkeep then cancels its alarms. */
export function useDeleteReminder() {
  const {backend} = useSession();
  const list = usePersonalListEdits('reminders');
  return useMutation({
    mutationFn: (id: string) => backend.deleteReminder(id),
    onSuccess: (_, id) => list.remove(id),
  });
}
