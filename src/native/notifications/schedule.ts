import notifee from 'react-native-notify-kit';
import {storage} from '../storage';
import {reminderIdOf} from './alarmId';
import {setAlarms, type Scheduled} from './alarms';

/** Every reminder that is on. It is saved, so that alarms can be topped up while the app is closed. */
type Schedule = Map<string, Scheduled>;
type Change = (schedule: Schedule) => void;

/** The number is the format's version. */
const KEY = 'notifications:schedule:1';

let loaded: Promise<Schedule> | undefined;

const load = () =>
  (loaded ??= storage
    .getItem(KEY)
    .then((json): Schedule => new Map(JSON.parse(json ?? '[]')))
    // The app schedules every reminder again at each start.
    .catch(() => new Map()));

async function apply(changes: Change[]) {
  const schedule = await load();
  changes.forEach(change => change(schedule));
  try {
    await storage.setItem(KEY, JSON.stringify([...schedule]));
  } finally {
    await setAlarms(schedule);
  }
}

const waiting: Change[] = [];
let round = Promise.resolve();

/** Rounds run one at a time, and all the changes that wait share the next. */
export function changeSchedule(change: Change) {
  waiting.push(change);
  if (waiting.length === 1) {
    const start = () => apply(waiting.splice(0));
    round = round.then(start, start);
  }
  return round;
}

export async function topUpAlarms() {
  // A schedule that could not be read is no reason to cancel anything.
  if ((await load()).size > 0) {
    await changeSchedule(() => {});
  }
}

export async function scheduledReminderIds() {
  const pending = await notifee.getTriggerNotificationIds();
  const schedule = await load();
  return [...new Set([...schedule.keys(), ...pending.map(reminderIdOf)])];
}
