import {Platform} from 'react-native';
import notifee from 'react-native-notify-kit';
import type {Notifications} from '../../shared/services/push';
import {storage} from '../storage';
import {reminderIdOf} from './alarmId';

const LAUNCH_KEY = 'notifications:launchedBy';

let open: ((reminderId: string) => void) | undefined;
let tapped: string | undefined;
let opened: string | undefined;

/** A tap waits for the app to listen, and counts once however often the system reports it. */
export function reportTap(alarmId?: string) {
  tapped = alarmId ?? tapped;
  if (open && tapped && tapped !== opened) {
    opened = tapped;
    open(reminderIdOf(tapped));
  }
}

/** iOS reports this tap as an event. Android gives it again at each start from Recents. */
async function reportLaunchingTap() {
  const launch =
    Platform.OS === 'android' ? await notifee.getInitialNotification() : null;
  const id = launch?.notification.id;
  if (id && id !== (await storage.getItem(LAUNCH_KEY))) {
    reportTap(id);
    await storage.setItem(LAUNCH_KEY, id);
  }
}

export const onOpened: Notifications['onOpened'] = listener => {
  open = listener;
  const reportWaitingTap = () => reportTap();
  reportLaunchingTap().then(reportWaitingTap, reportWaitingTap);
  return () => {
    open = undefined;
  };
};
