import {useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppState} from 'react-native';
import {outdatedReminders} from '../../../domain/reminders/visitReminders';
import {useNotificationPermission} from '../../shared/hooks/useNotificationPermission';
import {useToast} from '../../shared/messages/toasts';
import {useDeviceState, useDeviceStore} from '../../shared/redux/hooks';
import {useServices} from '../../shared/services';
import {useSession} from '../../shared/session/useSession';
import {useAppointments} from '../appointments/useAppointments';
import {createAlarmKeeper} from './alarmKeeper';
import {useReminders} from './useReminders';

/** The reminders that are on. One whose visit was called off drops out at once, and the list is read again. */
function useActiveReminders() {
  const {data: reminders, refetch} = useReminders();
  const visits = useAppointments().data;
  // As text, so that a poll of the appointments that calls nothing off changes nothing.
  const outdatedIds = outdatedReminders(reminders ?? [], visits ?? [])
    .map(({id}) => id)
    .join();

  useEffect(() => {
    if (outdatedIds) {
      void refetch();
    }
  }, [outdatedIds, refetch]);

  return useMemo(
    () =>
      reminders?.filter(({id, active}) => active && !outdatedIds.includes(id)),
    [reminders, outdatedIds],
  );
}

/** Matches the device's alarms to the reminders at each change and each return to the foreground. */
export function useAlarmUpkeep() {
  const {t} = useTranslation();
  const toast = useToast();
  const services = useServices();
  const store = useDeviceStore();
  const [keepAlarms] = useState(() => createAlarmKeeper(services, store));
  const granted = useNotificationPermission().status === 'granted';

  // The profile, and so the alarms, outlive an expired session.
  const ownerId = useDeviceState(({account}) => account.profile?.id ?? null);
  const active = useActiveReminders();
  const reminders = useSession().userId === ownerId ? active : undefined;

  useEffect(() => {
    const keep = () => {
      keepAlarms(ownerId, reminders).catch(() => {
        // Without permission iOS may refuse alarms, which the list's banner explains.
        if (granted) {
          toast({text: t('reminders.alarmsFailed')});
        }
      });
    };
    keep();
    const foreground = AppState.addEventListener(
      'change',
      state => state === 'active' && keep(),
    );
    return () => foreground.remove();
  }, [keepAlarms, ownerId, reminders, granted, toast, t]);
}
