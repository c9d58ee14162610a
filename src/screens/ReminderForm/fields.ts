import {addHours} from 'date-fns/addHours';
import {roundToNearestHours} from 'date-fns/roundToNearestHours';
import type {TFunction} from 'i18next';
import type {Appointment} from '../../../domain/contract/appointment';
import type {FacilitySummary} from '../../../domain/contract/facility';
import {
  MAX_REPEAT_DAYS,
  type Reminder,
  type ReminderDraft,
} from '../../../domain/contract/reminder';
import {localTime} from '../../../domain/localTime';
import {parseDays} from '../../../domain/reminders/parseDays';
import {
  anchorOf,
  nextTime,
  timingFrom,
  type WallTime,
} from '../../../domain/reminders/times';
import {reminderTimeFor} from '../../../domain/reminders/visitReminders';
import {keepsTaiwanTime, taiwanTime} from '../../../domain/taiwanTime';
import {dotted} from '../../language/usePlaceWords';

/** The first two stand at their number of days. */
export const REPEATS = ['none', 'daily', 'custom'] as const;
export const INTERVAL_DAYS = {min: 1, max: MAX_REPEAT_DAYS};

export interface When extends WallTime {
  repeat: (typeof REPEATS)[number];
  /** The days of a custom repeat, as typed. */
  interval: string;
}

export interface Fields extends Pick<
  Reminder,
  'type' | 'title' | 'note' | 'facility' | 'appointmentId'
> {
  when: When;
}

const whenOf = (time: WallTime, repeatDays = 0): When => ({
  ...time,
  repeat: REPEATS[repeatDays] ?? 'custom',
  interval: repeatDays > 1 ? String(repeatDays) : '7',
});

export const repeatDaysOf = ({repeat, interval}: When) =>
  repeat === 'custom'
    ? parseDays(interval, INTERVAL_DAYS)
    : REPEATS.indexOf(repeat);

export const newFields = (
  facility: FacilitySummary | null,
  now: Date,
): Fields => ({
  type:
    facility && facility.type !== 'pharmacy' ? 'appointment' : 'prescription',
  title: '',
  note: '',
  facility,
  appointmentId: null,
  when: whenOf(localTime(roundToNearestHours(addHours(now, 1)))),
});

/** A series shows its next turn. */
export function savedFields(reminder: Reminder, now: Date): Fields {
  const {type, title, note, facility, appointmentId, repeatDays} = reminder;
  const {date} = localTime(nextTime(reminder, now) ?? reminder.fireAt);
  const when = whenOf({...anchorOf(reminder), date}, repeatDays);
  return {type, title, note, facility, appointmentId, when};
}

export function visitFields(visit: Appointment, t: TFunction): Fields {
  const {start, memberName: name, ticketNo: number} = visit;
  const {clock} = taiwanTime(start);
  const time = keepsTaiwanTime(start)
    ? clock
    : `${clock} ${t('calendar.taiwanTime')}`;
  return {
    type: 'appointment',
    title: name
      ? t('reminders.visit.titleFor', {name, time})
      : t('reminders.visit.title', {time}),
    note: dotted(
      number !== null && t('reminders.visit.ticket', {number}),
      t('reminders.visit.note'),
    ),
    facility: visit.facility,
    appointmentId: visit.id,
    when: whenOf(localTime(reminderTimeFor(visit))),
  };
}

/** A new time turns the reminder on. With `kept`, its time and its switch stay as saved. */
export function draftOf(
  {when, facility, ...words}: Fields,
  kept: Reminder | undefined,
  now: Date,
): ReminderDraft {
  const {fireAt, repeatDays, wallClock} =
    kept ?? timingFrom(when, repeatDaysOf(when) ?? 0, now);
  return {
    ...words,
    facilityId: facility?.id ?? null,
    fireAt,
    repeatDays,
    wallClock,
    active: kept?.active ?? true,
  };
}
