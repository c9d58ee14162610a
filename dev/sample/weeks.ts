import {sessionBit} from '../../domain/hours';
import {SESSIONS, type Session} from '../../domain/taiwanTime';
import type {Random} from '../random';

const SUNDAY = 0;
const WEEKDAYS = [1, 2, 3, 4, 5];
const SATURDAY = 6;
const DAYTIME: Session[] = ['morning', 'afternoon'];

const week = (days: number[], sessions: readonly Session[] = SESSIONS) =>
  days
    .flatMap(day => sessions.map(session => sessionBit(day, session)))
    .reduce((bits, bit) => bits | bit, 0);

export const OFFICE_WEEK = week(WEEKDAYS, DAYTIME);
export const HOSPITAL_WEEK = week(WEEKDAYS) | week([SATURDAY], ['morning']);
export const WHOLE_WEEK = week([SUNDAY, ...WEEKDAYS, SATURDAY]);

/** Three sessions on most weekdays, some time off midweek, and a shorter weekend. */
export function clinicWeek(random: Random): number {
  const weekdays = random.chance(0.88) ? week(WEEKDAYS) : OFFICE_WEEK;
  const timeOff = week(
    [random.pick(WEEKDAYS)],
    random.pick<readonly Session[]>([
      [],
      [],
      ['afternoon'],
      ['evening'],
      ['afternoon', 'evening'],
      SESSIONS,
    ]),
  );
  const saturday = SESSIONS.slice(0, random.pick([0, 1, 1, 1, 2, 2, 3, 3]));
  const sunday = SESSIONS.slice(0, random.chance(0.2) ? random.int(1, 3) : 0);
  return (
    (weekdays & ~timeOff) | week([SATURDAY], saturday) | week([SUNDAY], sunday)
  );
}

export const pharmacyWeek = (random: Random) =>
  random.chance(0.4) ? WHOLE_WEEK : clinicWeek(random) | week(WEEKDAYS);
