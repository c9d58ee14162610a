import uuid from 'react-native-uuid';
import type {Reminder} from '../../../domain/contract/reminder';
import {
  deviceRegistered,
  deviceUnregistered,
} from '../../shared/redux/reminderMarks';
import type {DeviceStore} from '../../shared/redux/store';
import type {Services} from '../../shared/services';

/** Returns the function that makes the device's alarms a person's, or nobody's. Its calls run one at a time, in order. */
export function createAlarmKeeper(
  {push, notifications}: Pick<Services, 'push' | 'notifications'>,
  store: DeviceStore,
) {
  const marks = () => store.getState().reminderMarks;
  let registeredInThisRun = false;

  async function handOverTo(userId: string | null) {
    const {registration} = marks();
    const someoneElses = registration
      ? registration.userId !== userId
      : (await notifications.scheduledReminderIds()).length > 0;
    if (someoneElses) {
      await push.unregister();
      registeredInThisRun = false;
      store.dispatch(deviceUnregistered());
    }
    if (userId && !registeredInThisRun) {
      const deviceId = marks().deviceId ?? uuid.v4();
      const since = marks().registration?.since ?? Date.now();
      await push.register(deviceId);
      registeredInThisRun = true;
      store.dispatch(deviceRegistered({deviceId, userId, since}));
    }
  }

  async function match(reminders: Reminder[]) {
    const wanted = new Set(reminders.map(({id}) => id));
    const held = await notifications.scheduledReminderIds();
    const calls = [
      ...held.filter(id => !wanted.has(id)).map(id => push.cancel(id)),
      ...reminders.map(reminder => push.schedule(reminder)),
    ];
    // Even after a failure, no call may still be under way at the next turn.
    await Promise.allSettled(calls);
    await Promise.all(calls);
  }

  let last = Promise.resolve();

  /** Without `reminders`, as before they load, the person's alarms stay as they are. */
  return (userId: string | null, reminders?: Reminder[]) => {
    const turn = async () => {
      await handOverTo(userId);
      if (userId && reminders) {
        await match(reminders);
      }
    };
    last = last.then(turn, turn);
    return last;
  };
}
