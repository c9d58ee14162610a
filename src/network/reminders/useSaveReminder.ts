import {useMutation} from '@tanstack/react-query';
import type {ReminderDraft} from '../../../domain/contract/reminder';
import {useSession} from '../../shared/session/useSession';
import {usePersonalListEdits} from '../usePersonalList';
import {useAnnounceSaved} from './useAnnounceSaved';

/** Adds or replaces the reminder with this id, so a retry doubles nothing. */
export function useSaveReminder(id: string) {
  const {backend} = useSession();
  const list = usePersonalListEdits('reminders');
  const announce = useAnnounceSaved();
  return useMutation({
    mutationFn: (draft: ReminderDraft) => backend.saveReminder(id, draft),
    onSuccess(saved) {
      list.put(saved);
      void announce([saved]);
    },
  });
}
