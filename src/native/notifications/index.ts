import notifee, {EventType, type Event} from 'react-native-notify-kit';
import {
  notificationText,
  type Notifications,
  type PushService,
} from '../../shared/services/push';
import {createChannel} from './channel';
import {exactAlarms, permission} from './permission';
import {changeSchedule, scheduledReminderIds, topUpAlarms} from './schedule';
import {onOpened, reportTap} from './taps';

export const push: PushService = {
  // Alarms are local, so there is no vendor to tell of the device's id.
  register: createChannel,
  schedule(reminder) {
    const {id, fireAt, repeatDays, wallClock} = reminder;
    const text = notificationText(reminder);
    return changeSchedule(schedule =>
      schedule.set(id, {id, fireAt, repeatDays, wallClock, ...text}),
    );
  },
  cancel: id => changeSchedule(schedule => schedule.delete(id)),
  unregister: () => changeSchedule(schedule => schedule.clear()),
};

export const notifications: Notifications = {
  ...permission,
  exactAlarms,
  scheduledReminderIds,
  onOpened,
};

async function onEvent({type, detail}: Event) {
  if (type === EventType.PRESS) {
    reportTap(detail.notification?.id);
  }
  if (type === EventType.PRESS || type === EventType.DELIVERED) {
    // No screen may be there to tell, and the next start plans again.
    await topUpAlarms().catch(() => {});
  }
}

// Set as the bundle loads, because Android runs it without the app for a background event.
notifee.onBackgroundEvent(onEvent);
notifee.onForegroundEvent(onEvent);
