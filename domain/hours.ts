import type {FacilitySummary, OpeningPeriod} from './contract/facility';
import {isPublicHoliday} from './holidays';
import {SESSIONS, type Session, type TaiwanTime} from './taiwanTime';

const DAY = 24 * 60;
const WEEK = 7 * DAY;

/** Public data has no clock times. These only decide which session is current; never show them. */
export const ASSUMED_SESSION_MINUTES: Record<
  Session,
  {from: number; to: number}
> = {
  morning: {from: 8 * 60, to: 12 * 60},
  afternoon: {from: 14 * 60, to: 18 * 60},
  evening: {from: 18 * 60, to: 21 * 60 + 30},
};

export type Schedule = Pick<FacilitySummary, 'hours' | 'usualWeek' | 'closed'>;

export type OpenStatus =
  /** `until` is null when it stays open for a day or more. */
  | {kind: 'open'; until: string | null}
  | {kind: 'closed'; inDays: number; day: number; opensAt: string}
  | {kind: 'usuallyOpen'; session: Session}
  | {kind: 'usuallyClosed'; inDays: number; day: number; session: Session}
  | {kind: 'holiday' | 'unknown' | 'closedDown'};

/** The bit of a facility's `usualWeek` for one session. Day 0 is Sunday. */
export const sessionBit = (day: number, session: Session) =>
  1 << (day * SESSIONS.length + SESSIONS.indexOf(session));

export const usuallyOpens = (week: number, day: number, session: Session) =>
  (week & sessionBit(day, session)) !== 0;

export const minuteOfClock = (clock: string) =>
  Number(clock.slice(0, 2)) * 60 + Number(clock.slice(3));

/** A close that is not after its open runs into the next day. */
export function periodMinutes({open, close}: OpeningPeriod): number {
  const length = minuteOfClock(close) - minuteOfClock(open);
  return length > 0 ? length : length + DAY;
}

const withinWeek = (minutes: number) => ((minutes % WEEK) + WEEK) % WEEK;

const weekMinuteOf = (period: OpeningPeriod) =>
  period.day * DAY + minuteOfClock(period.open);

/** Zero or less when the period does not cover that minute of the week. */
const minutesLeft = (period: OpeningPeriod, weekMinute: number) =>
  periodMinutes(period) - withinWeek(weekMinute - weekMinuteOf(period));

function statusByClock(hours: OpeningPeriod[], now: TaiwanTime): OpenStatus {
  const weekMinute = now.day * DAY + now.minute;

  // Periods that touch or overlap read as one.
  let until: string | undefined;
  for (let at = weekMinute; ;) {
    const period = hours.find(candidate => minutesLeft(candidate, at) > 0);
    if (!period) {
      break;
    }
    at += minutesLeft(period, at);
    until = period.close;
    if (at - weekMinute >= DAY) {
      return {kind: 'open', until: null};
    }
  }
  if (until) {
    return {kind: 'open', until};
  }

  const wait = (period: OpeningPeriod) =>
    withinWeek(weekMinuteOf(period) - weekMinute);
  const next = hours.reduce((a, b) => (wait(b) < wait(a) ? b : a));
  return {
    kind: 'closed',
    inDays: Math.floor((now.minute + wait(next)) / DAY),
    day: next.day,
    opensAt: next.open,
  };
}

function statusByUsualWeek(week: number, now: TaiwanTime): OpenStatus {
  if (isPublicHoliday(now.date)) {
    return {kind: 'holiday'};
  }
  for (let inDays = 0; inDays <= 7; inDays++) {
    const day = (now.day + inDays) % 7;
    for (const session of SESSIONS) {
      const {from, to} = ASSUMED_SESSION_MINUTES[session];
      const minute = now.minute - inDays * DAY;
      if (usuallyOpens(week, day, session) && minute < to) {
        return minute >= from
          ? {kind: 'usuallyOpen', session}
          : {kind: 'usuallyClosed', inDays, day, session};
      }
    }
  }
  return {kind: 'unknown'};
}

/** Staff's clock times come first, then the usual week from public data. */
export function openStatus(schedule: Schedule, now: TaiwanTime): OpenStatus {
  if (schedule.closed) {
    return {kind: 'closedDown'};
  }
  if (schedule.hours.length > 0) {
    return statusByClock(schedule.hours, now);
  }
  return schedule.usualWeek
    ? statusByUsualWeek(schedule.usualWeek, now)
    : {kind: 'unknown'};
}

/** The "open now" filter: unknown hours never pass. */
export function isOpen(schedule: Schedule, now: TaiwanTime): boolean {
  const {kind} = openStatus(schedule, now);
  return kind === 'open' || kind === 'usuallyOpen';
}
