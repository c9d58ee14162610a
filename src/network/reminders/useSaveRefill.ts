import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import uuid from 'react-native-uuid';
import type {Reminder, ReminderDraft} from '../../../domain/contract/reminder';
import {useSession} from '../../shared/session/useSession';
import {usePersonalListEdits} from '../usePersonalList';
import {useAnnounceSaved} from './useAnnounceSaved';

/** Saves a prescription's reminders. Each try replaces whatever the tries before it left on the server. */
export function useSaveRefill() {
  const {backend} = useSession();
  const list = usePersonalListEdits('reminders');
  const announce = useAnnounceSaved();
  const [idsUsed] = useState<string[]>([]);
  return useMutation({
    async mutationFn(drafts: ReminderDraft[]) {
      const saved: Reminder[] = [];
      for (const [index, draft] of drafts.entries()) {
        const id = (idsUsed[index] ??= uuid.v4());
        const reminder = await backend.saveReminder(id, draft);
        list.put(reminder);
        saved.push(reminder);
      }
      for (const id of idsUsed.slice(drafts.length)) {
        await backend.deleteReminder(id);
        list.remove(id);
      }
      void announce(saved);
    },
  });
}
