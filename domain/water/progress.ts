import {startOfDay} from 'date-fns/startOfDay';
import {subDays} from 'date-fns/subDays';
import type {WaterEntry} from '../contract/water';
import {localTime} from '../localTime';

const HISTORY_DAYS = 7;

export interface WaterDay {
  /** By the phone's own calendar. */
  date: string;
  totalMl: number;
  /** Newest first. */
  entries: WaterEntry[];
}

export const historyStart = (now: Date) =>
  startOfDay(subDays(now, HISTORY_DAYS - 1));

/** One member's water on the local day that holds `moment`. */
export function waterDay(
  all: WaterEntry[],
  memberId: string,
  moment: Date,
): WaterDay {
  const from = startOfDay(moment).toISOString();
  const to = startOfDay(subDays(moment, -1)).toISOString();
  const entries = all
    .filter(
      entry =>
        entry.memberId === memberId &&
        entry.loggedAt >= from &&
        entry.loggedAt < to,
    )
    .sort((a, b) => Date.parse(a.loggedAt) - Date.parse(b.loggedAt))
    .reverse();
  return {
    date: localTime(moment).date,
    totalMl: entries.reduce((sum, {ml}) => sum + ml, 0),
    entries,
  };
}

/** The last seven days, today last. */
export const waterHistory = (all: WaterEntry[], memberId: string, now: Date) =>
  Array.from({length: HISTORY_DAYS}, (_, index) =>
    waterDay(all, memberId, subDays(now, HISTORY_DAYS - 1 - index)),
  );

/** Rounded down, so that 100% means the goal is met. */
export const percentOfGoal = (totalMl: number, goalMl: number) =>
  Math.min(100, Math.floor((totalMl * 100) / goalMl));
