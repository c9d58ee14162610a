import {useTranslation} from 'react-i18next';
import type {Reminder} from '../../../domain/contract/reminder';
import {nextRing} from '../../../domain/reminders/times';
import {useReminderWords} from '../../components/reminder/useReminderWords';
import {useNotificationPermission} from '../../shared/hooks/useNotificationPermission';
import {useToast} from '../../shared/messages/toasts';

/** After a save: asks for permission the first time, then says when the reminders ring, or that they cannot. */
export function useAnnounceSaved() {
  const {t} = useTranslation();
  const toast = useToast();
  const {when} = useReminderWords();
  const {ask} = useNotificationPermission();

  return async (saved: Reminder[]) => {
    const times = saved.flatMap(each => nextRing(each, new Date()) ?? []);
    if (times.length === 0) {
      toast({text: t('reminders.saved.off')});
    } else if ((await ask()) === 'granted') {
      const time = times.map(when).join(t('common.listSeparator'));
      toast({text: t('reminders.saved.rings', {time})});
    } else {
      toast({text: t('reminders.saved.silent')});
    }
  };
}
