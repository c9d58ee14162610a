export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Taiwan is UTC+8 all year, so no time-zone database is needed (Hermes's is unreliable).
const TAIWAN_OFFSET_MS = 8 * HOUR_MS;

export const SESSIONS = ['morning', 'afternoon', 'evening'] as const;
export type Session = (typeof SESSIONS)[number];

/** A Date, epoch milliseconds or an ISO 8601 instant. */
export type Instant = Date | number | string;

/** What a calendar and a clock in Taiwan show at some instant. */
export interface TaiwanTime {
  /** YYYY-MM-DD */
  date: string;
  /** HH:mm */
  clock: string;
  /** 0 is Sunday. */
  day: number;
  /** Minutes since midnight. */
  minute: number;
}

export function taiwanTime(instant: Instant): TaiwanTime {
  const shifted = new Date(new Date(instant).getTime() + TAIWAN_OFFSET_MS);
  const iso = shifted.toISOString();
  return {
    date: iso.slice(0, 10),
    clock: iso.slice(11, 16),
    day: shifted.getUTCDay(),
    minute: shifted.getUTCHours() * 60 + shifted.getUTCMinutes(),
  };
}

export const taiwanInstant = (date: string, clock = '00:00') =>
  new Date(`${date}T${clock}:00+08:00`);

export const SLOT_SESSION_HOURS: Record<Session, {from: number; to: number}> = {
  morning: {from: 0, to: 13},
  afternoon: {from: 13, to: 18},
  evening: {from: 18, to: 24},
};

/** The session whose ticket numbers a slot shares. */
export function sessionOfSlot(start: Instant): Session {
  const hour = taiwanTime(start).minute / 60;
  return (
    SESSIONS.find(session => hour < SLOT_SESSION_HOURS[session].to) ?? 'evening'
  );
}

/** False on a phone abroad, where clinic times must be marked as Taiwan's. */
export const keepsTaiwanTime = (instant: Instant) =>
  new Date(instant).getTimezoneOffset() * MINUTE_MS === -TAIWAN_OFFSET_MS;
