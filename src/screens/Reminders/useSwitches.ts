import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {reminderDraft, type Reminder} from '../../../domain/contract/reminder';
import {anchorOf, nextTime, timingFrom} from '../../../domain/reminders/times';
import {useSaveReminder} from '../../network/reminders/useSaveReminder';
import {ROUTES} from '../../routes/names';
import {useFailureToast, useToast} from '../../shared/messages/toasts';

/** Turns reminders on and off. It serves the whole list, as a row is reused for other reminders. */
export function useSwitches() {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const toast = useToast();
  const toastFailure = useFailureToast();
  const {mutateAsync: save} = useSaveReminder();
  /** By reminder, the position that is being saved. */
  const [saving, setSaving] = useState<Record<string, boolean | undefined>>({});

  const turn = async (reminder: Reminder, active: boolean) => {
    const {id, repeatDays} = reminder;
    const now = new Date();
    if (active && !nextTime(reminder, now)) {
      toast({text: t('failure.time_has_passed')});
      navigate(ROUTES.ReminderForm, {id});
    } else if (saving[id] === undefined) {
      // A series starts again at its next turn, so that none counts as missed while it was off.
      const timing =
        repeatDays > 0 && timingFrom(anchorOf(reminder), repeatDays, now);
      const draft = reminderDraft.parse({...reminder, ...timing, active});
      setSaving(all => ({...all, [id]: active}));
      await save({id, draft}).catch(toastFailure);
      setSaving(all => ({...all, [id]: undefined}));
    }
  };

  return {saving, turn};
}
