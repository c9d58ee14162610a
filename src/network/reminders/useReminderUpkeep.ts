import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {ROUTES} from '../../routes/names';
import {useDeviceDispatch} from '../../shared/redux/hooks';
import {remindersListed} from '../../shared/redux/reminderMarks';
import {useServices} from '../../shared/services';
import {useAlarmUpkeep} from './useAlarmUpkeep';
import {usePushEnabledSync} from './usePushEnabledSync';
import {useReminders} from './useReminders';

/** Keeps the device and the profile in step with the reminders, and opens a tapped notification's card. */
export function useReminderUpkeep() {
  const {notifications} = useServices();
  const navigation = useNavigation();
  const dispatch = useDeviceDispatch();
  const reminders = useReminders().data;
  useAlarmUpkeep();
  usePushEnabledSync();

  useEffect(() => {
    if (reminders) {
      dispatch(remindersListed(reminders));
    }
  }, [reminders, dispatch]);

  useEffect(
    () =>
      notifications.onOpened(id =>
        navigation.navigate(ROUTES.ReminderCard, {id}),
      ),
    [notifications, navigation],
  );
}
