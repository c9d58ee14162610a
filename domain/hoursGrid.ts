import type {OpeningPeriod} from './contract/facility';
import {
  minuteOfClock,
  periodMinutes,
  usuallyOpens,
  type Schedule,
} from './hours';
import {SESSIONS, type Session} from './taiwanTime';

/** Monday first, as on a clinic's door. Day 0 is Sunday. */
export const GRID_DAYS = [1, 2, 3, 4, 5, 6, 0];

const DAY = 24 * 60;

export type GridRow = {days: number[]} & (
  | {kind: 'session'; session: Session}
  | {kind: 'allDay'}
  | {kind: 'clock'; open: string; close: string; overnight: boolean}
);

function clockRows(hours: OpeningPeriod[]): GridRow[] {
  const sorted = [...hours].sort(
    (a, b) =>
      minuteOfClock(a.open) - minuteOfClock(b.open) ||
      periodMinutes(a) - periodMinutes(b),
  );
  // By length, as midnight is written both 24:00 and 00:00.
  const spanOf = (period: OpeningPeriod) =>
    `${period.open} ${periodMinutes(period)}`;
  const spans = new Map(sorted.map(period => [spanOf(period), period]));
  const held = new Set(hours.map(period => `${period.day} ${spanOf(period)}`));

  return [...spans].map(([span, period]) => {
    const days = GRID_DAYS.filter(day => held.has(`${day} ${span}`));
    const start = minuteOfClock(period.open);
    const end = start + periodMinutes(period);
    return start === 0 && end === DAY
      ? {kind: 'allDay', days}
      : {
          kind: 'clock',
          open: period.open,
          close: period.close,
          overnight: end > DAY,
          days,
        };
  });
}

/** The week as rows of days: one per span of staff's clock times, else the three usual sessions. Empty when unknown. */
export function hoursGrid({
  hours,
  usualWeek,
}: Pick<Schedule, 'hours' | 'usualWeek'>): GridRow[] {
  if (hours.length > 0 || !usualWeek) {
    return clockRows(hours);
  }
  return SESSIONS.map(session => ({
    kind: 'session',
    session,
    days: GRID_DAYS.filter(day => usuallyOpens(usualWeek, day, session)),
  }));
}
