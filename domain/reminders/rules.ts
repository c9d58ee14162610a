import {isCalledOff} from '../booking/rules';
import type {Appointment} from '../contract/appointment';
import {ApiError} from '../contract/errors';
import {
  MAX_REMINDERS,
  type Reminder,
  type ReminderDraft,
} from '../contract/reminder';
import {checkRoom, notFound} from '../refusals';
import {DAY_MS} from '../taiwanTime';

type Timing = Pick<Reminder, 'fireAt' | 'repeatDays' | 'active'>;

/** How things stand in the account that is saving a reminder. */
export interface ReminderFacts {
  /** The reminder as last saved, if it ever was. */
  saved: (Timing & Pick<Reminder, 'wallClock'>) | null;
  reminderCount: number;
  facilityExists: boolean;
  /** Null unless the draft names one of the account's own appointments. */
  appointmentStatus: Appointment['status'] | null;
}

/** When a one-off that is on rings; null for any other reminder. */
const ringsOnceAt = (timing: Timing | null) =>
  timing?.active && timing.repeatDays === 0 ? Date.parse(timing.fireAt) : null;

export function checkReminder(
  draft: ReminderDraft,
  {saved, reminderCount, facilityExists, appointmentStatus}: ReminderFacts,
  now: Date,
): void {
  if (draft.facilityId && !facilityExists) {
    throw notFound('facility');
  }
  if (draft.appointmentId) {
    if (!appointmentStatus) {
      throw notFound('appointment');
    }
    if (draft.active && isCalledOff({status: appointmentStatus})) {
      throw new ApiError(
        'appointment_cancelled',
        `The appointment was ${appointmentStatus}, so its reminder stays off`,
      );
    }
  }
  const time =
    draft.active && !saved ? Date.parse(draft.fireAt) : ringsOnceAt(draft);
  // A retry may arrive after the time that it first asked for, and a saved series runs on from any of its turns.
  if (time !== null && time <= now.getTime() && time !== ringsOnceAt(saved)) {
    throw new ApiError('time_has_passed', 'fireAt must be in the future');
  }
  if (!saved) {
    checkRoom(reminderCount, MAX_REMINDERS, 'reminders');
  }
}

/** `fireAt`, moved past `now` by whole repeats. A one-off keeps its time. */
export function nextFireAt({fireAt, repeatDays}: Timing, now: Date): string {
  const first = Date.parse(fireAt);
  if (repeatDays === 0 || first > now.getTime()) {
    return fireAt;
  }
  const period = repeatDays * DAY_MS;
  const repeats = Math.floor((now.getTime() - first) / period) + 1;
  return new Date(first + repeats * period).toISOString();
}

/**
 * The phone rings a series by `wallClock`, so one left behind by a caller
 * who moved only `fireAt` is dropped, also when that request comes again.
 */
export function withoutStaleWallClock(
  draft: ReminderDraft,
  {saved}: ReminderFacts,
  now: Date,
): ReminderDraft {
  // With a new repeat, a phone abroad rightly sends the same wall clock for another instant.
  if (draft.repeatDays !== saved?.repeatDays) {
    return draft;
  }
  const isStale = saved.wallClock
    ? draft.wallClock === saved.wallClock &&
      nextFireAt(draft, now) !== nextFireAt(saved, now)
    : draft.fireAt === saved.fireAt;
  return isStale ? {...draft, wallClock: null} : draft;
}

/** The API's instants are all in UTC, so they sort as text. */
export const soonestFirst = (a: Timing, b: Timing) =>
  Number(a.fireAt > b.fireAt) - Number(a.fireAt < b.fireAt);
