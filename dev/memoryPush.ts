import type {Reminder} from '../domain/contract/reminder';
import {nextTime} from '../domain/reminders/times';
import type {PushService} from '../src/shared/services/push';
import {createSignal} from '../src/shared/services/signal';

interface Pending {
  reminder: Reminder;
  /** Null once a one-off's time has come. */
  time: Date | null;
}

/** A PushService in memory, with the notification tray that it rings into. */
export function createMemoryPush() {
  const deviceId = createSignal<string | null>(null);
  const pending = createSignal<Pending[]>([]);
  /** Newest first. */
  const tray = createSignal<Reminder[]>([]);
  const tapListeners = new Set<(reminderId: string) => void>();

  const others = (id: string) =>
    pending.get().filter(({reminder}) => reminder.id !== id);
  const dismiss = (id: string) =>
    tray.set(tray.get().filter(shown => shown.id !== id));

  function arm(reminder: Reminder) {
    const time = nextTime(reminder, new Date());
    pending.set([...others(reminder.id), {reminder, time}]);
  }

  function ring(reminder: Reminder) {
    dismiss(reminder.id);
    tray.set([reminder, ...tray.get()]);
  }

  /** Rings each reminder that is due, once however late. */
  function ringDue() {
    for (const {reminder, time} of pending.get()) {
      if (time && time.getTime() <= Date.now()) {
        arm(reminder);
        ring(reminder);
      }
    }
  }

  const push: PushService = {
    register: async id => deviceId.set(id),
    async schedule(reminder) {
      ringDue();
      arm(reminder);
    },
    async cancel(id) {
      pending.set(others(id));
      dismiss(id);
    },
    async unregister() {
      deviceId.set(null);
      pending.set([]);
      tray.set([]);
    },
  };

  return {
    push,
    notifications: {
      scheduledReminderIds: async () =>
        pending.get().map(({reminder}) => reminder.id),
      onOpened(listener: (reminderId: string) => void) {
        tapListeners.add(listener);
        return () => {
          tapListeners.delete(listener);
        };
      },
    },
    deviceId,
    pending,
    tray,
    ring,
    ringDue,
    dismiss,
    tap(id: string) {
      dismiss(id);
      tapListeners.forEach(listener => listener(id));
    },
  };
}
