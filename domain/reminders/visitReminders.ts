import {isCalledOff} from '../booking/rules';
import {soonestFirst} from '../booking/visits';
import type {Appointment} from '../contract/appointment';
import type {Reminder} from '../contract/reminder';
import {HOUR_MS} from '../taiwanTime';

const NOTICE_MS = 2 * HOUR_MS;

export const reminderTimeFor = ({start}: Pick<Appointment, 'start'>) =>
  new Date(Date.parse(start) - NOTICE_MS);

/** Confirmed visits that have no reminder while there is still time for one, soonest first. */
export function visitsToRemindOf(
  visits: Appointment[],
  reminders: Reminder[],
  now: Date,
) {
  const reminded = new Set(reminders.map(({appointmentId}) => appointmentId));
  return soonestFirst(
    visits.filter(
      visit =>
        visit.status === 'confirmed' &&
        reminderTimeFor(visit) > now &&
        !reminded.has(visit.id),
    ),
  );
}

/** Reminders that the server has turned off since this list of them was read. */
export function outdatedReminders(
  reminders: Reminder[],
  visits: Appointment[],
) {
  const calledOff = new Set(visits.filter(isCalledOff).map(({id}) => id));
  return reminders.filter(
    ({active, appointmentId}) =>
      active && appointmentId !== null && calledOff.has(appointmentId),
  );
}
