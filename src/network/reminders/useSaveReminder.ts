import {useMutation} from '@tanstack/react-query';
import type {ReminderDraft} from '../../../domain/contract/reminder';
import {useSession} from '../../shared/session/useSession';
import {usePersonalListEdits} from '../usePersonalList';
import {useAnnounceSaved} from './useAnnounceSaved';

/** Adds or replaces a reminder by its id, so a retry doubles nothing. */
export function useSaveReminder() {
  const {backend} = useSession();
  const list = usePersonalListEdits('reminders');
  const announce = useAnnounceSaved();
  return useMutation({
    mutationFn: ({id, draft}: {id: string; draft: ReminderDraft}) =>
      backend.saveReminder(id, draft),
    onSuccess(saved) {
      list.put(saved);
      void announce([saved]);
    },
  });
}
