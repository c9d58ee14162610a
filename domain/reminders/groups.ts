import type {Reminder} from '../contract/reminder';
import {timesAround} from './times';

/** What one phone has shown, in epoch milliseconds. */
export interface Seen {
  /** What was due before the person signed in here was not this phone's to ring. */
  since: number;
  /** By reminder, the latest due time that was shown. */
  times: Record<string, number>;
}

export interface Listed {
  reminder: Reminder;
  missed: Date | null;
  next: Date | null;
}

/** Only the latest due time counts, however many went by. */
function listed(reminder: Reminder, seen: Seen, now: Date): Listed {
  if (!reminder.active) {
    return {reminder, missed: null, next: null};
  }
  const {last, next} = timesAround(reminder, now);
  const seenUpTo = Math.max(seen.since, seen.times[reminder.id] ?? 0);
  return {reminder, missed: Number(last) > seenUpTo ? last : null, next};
}

/** Each reminder is in one group. A one-off that has been seen joins those that are off. */
export function groupReminders(reminders: Reminder[], seen: Seen, now: Date) {
  const all = reminders.map(reminder => listed(reminder, seen, now));
  return {
    missed: all
      .filter(({missed}) => missed)
      .sort((a, b) => Number(b.missed) - Number(a.missed)),
    upcoming: all
      .filter(({missed, next}) => !missed && next)
      .sort((a, b) => Number(a.next) - Number(b.next)),
    off: all.filter(({missed, next}) => !missed && !next).reverse(),
  };
}
