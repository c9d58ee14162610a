import {format} from 'date-fns/format';
import type {Instant} from './taiwanTime';

/** What the phone's own calendar and clock show. The water day and reminders follow it. */
export const localTime = (instant: Instant) => ({
  date: format(instant, 'yyyy-MM-dd'),
  clock: format(instant, 'HH:mm'),
});
