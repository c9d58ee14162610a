import {addDays} from 'date-fns/addDays';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {parseISO} from 'date-fns/parseISO';
import type {Reminder} from '../contract/reminder';
import {localTime} from '../localTime';

export type Timing = Pick<Reminder, 'fireAt' | 'repeatDays' | 'wallClock'>;

/** A date (YYYY-MM-DD) and a clock (HH:mm) as the phone shows them. */
export type WallTime = ReturnType<typeof localTime>;

/** A time that the clocks skip falls an hour later; one that they repeat is the first. */
function atClock(day: Date, clock: string) {
  const [hours = 0, minutes = 0] = clock.split(':').map(Number);
  return new Date(new Date(day).setHours(hours, minutes));
}

export const instantOf = ({date, clock}: WallTime) =>
  atClock(parseISO(date), clock);

export const dateAfter = (date: string, days: number) =>
  localTime(addDays(parseISO(date), days)).date;

/** Where a series starts. A one-off is an instant, so it moves with the time zone. */
export function anchorOf({fireAt, repeatDays, wallClock}: Timing): WallTime {
  return wallClock && repeatDays > 0
    ? {date: wallClock.slice(0, 10), clock: wallClock.slice(11)}
    : localTime(fireAt);
}

/** The latest time that has come and the next, as `lastTime` and `nextTime` give them. */
export function timesAround(timing: Timing, now: Date) {
  const {fireAt, repeatDays} = timing;
  if (repeatDays === 0) {
    const time = new Date(fireAt);
    return time > now ? {last: null, next: time} : {last: time, next: null};
  }
  const {date, clock} = anchorOf(timing);
  const firstDay = parseISO(date);
  const timeOf = (turn: number) =>
    atClock(addDays(firstDay, turn * repeatDays), clock);
  const days = differenceInCalendarDays(now, firstDay);
  const turn = Math.max(0, Math.floor(days / repeatDays));
  const time = timeOf(turn);
  return time > now
    ? {last: turn > 0 ? timeOf(turn - 1) : null, next: time}
    : {last: time, next: timeOf(turn + 1)};
}

/** Null for a one-off whose time has come. */
export const nextTime = (timing: Timing, now: Date) =>
  timesAround(timing, now).next;

/** The latest time that has come; null before the first. */
export const lastTime = (timing: Timing, now: Date) =>
  timesAround(timing, now).last;

/** Null for a reminder that is off or over. */
export const nextRing = (
  reminder: Timing & Pick<Reminder, 'active'>,
  now: Date,
) => (reminder.active ? nextTime(reminder, now) : null);

/** What to save for a chosen time. A series that starts in the past starts at its next turn instead. */
export function timingFrom(
  start: WallTime,
  repeatDays: number,
  now: Date,
): Timing {
  const at = (date: string) => ({
    fireAt: instantOf({date, clock: start.clock}).toISOString(),
    repeatDays,
    wallClock: `${date}T${start.clock}`,
  });
  const next = nextTime(at(start.date), now);
  return at(next ? localTime(next).date : start.date);
}
