import {DAY_MS} from '../../domain/taiwanTime';

const [DISPLAYED, TRIGGER] = [1, 2];

/** The native half of react-native-notify-kit, written from its iOS and Android sources. */
export function notificationCentre(limit) {
  const pending = new Map();
  const shown = new Map();
  const removeFrom = map => async ids => ids.forEach(id => map.delete(id));
  const soonestFirst = () =>
    [...pending.values()].sort(
      (a, b) => a.trigger.timestamp - b.trigger.timestamp,
    );

  /** A one-shot is spent, and a repeating alarm moves past the present. */
  function moveOn({notification, trigger}) {
    if (trigger.repeatFrequency === -1) {
      pending.delete(notification.id);
    }
    while (trigger.repeatInterval && trigger.timestamp <= Date.now()) {
      trigger.timestamp += trigger.repeatInterval * DAY_MS;
    }
  }

  return {
    shown,
    pending: soonestFirst,

    /** Moves the clock to the next alarm, and shows it. */
    ringNext() {
      const [alarm] = soonestFirst();
      jest.setSystemTime(alarm.trigger.timestamp);
      shown.set(alarm.notification.id, alarm.notification);
      moveOn(alarm);
      return alarm.notification;
    },

    /** Android shows a one-shot that is up to a day overdue, and skips a repeating alarm. */
    reboot() {
      for (const alarm of soonestFirst()) {
        const overdue = Date.now() - alarm.trigger.timestamp;
        if (overdue > 0) {
          moveOn(alarm);
        }
        if (overdue <= DAY_MS && !pending.has(alarm.notification.id)) {
          shown.set(alarm.notification.id, alarm.notification);
        }
      }
    },

    module: {
      addListener() {},
      removeListeners() {},
      getConstants: () => ({ANDROID_API_LEVEL: 34}),
      createChannel: jest.fn(async () => {}),
      isChannelBlocked: jest.fn(async () => false),
      getNotificationSettings: jest.fn(async () => ({
        authorizationStatus: 1,
        android: {alarm: 1},
      })),
      getInitialNotification: jest.fn(async () => null),
      getTriggerNotificationIds: jest.fn(async () => [...pending.keys()]),
      getDisplayedNotifications: async () =>
        [...shown.keys()].map(id => ({id})),
      createTriggerNotification: jest.fn(async (notification, trigger) => {
        if (pending.size >= limit && !pending.has(notification.id)) {
          throw new Error('Too many pending alarms');
        }
        pending.set(notification.id, {notification, trigger});
      }),
      cancelTriggerNotificationsWithIds: removeFrom(pending),
      cancelDisplayedNotificationsWithIds: removeFrom(shown),
      cancelAllNotificationsWithIds: (ids, kind) =>
        removeFrom({[DISPLAYED]: shown, [TRIGGER]: pending}[kind])(ids),
    },
  };
}
