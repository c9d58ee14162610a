import {localTime} from '../localTime';
import {dateAfter, instantOf} from './times';

export const DAYS_SUPPLIED = {min: 7, max: 30};
export const USUAL_DAYS_SUPPLIED = 28;

/** A refill can be collected in the last 10 days of the supply before it (全民健康保險醫療辦法, article 24). */
const WINDOW_DAYS = 10;

const PICKUPS = ['second', 'third'] as const;

export interface PickupWindow {
  pickup: (typeof PICKUPS)[number];
  from: string;
  /** The last day that the medicine in hand covers. */
  to: string;
}

export const pickupWindows = (firstPickup: string, daysSupplied: number) =>
  PICKUPS.map((pickup, index): PickupWindow => {
    const daysCovered = daysSupplied * (index + 1);
    const length = Math.min(WINDOW_DAYS, daysSupplied - 1);
    return {
      pickup,
      from: dateAfter(firstPickup, daysCovered - length),
      to: dateAfter(firstPickup, daysCovered - 1),
    };
  });

/** The window's first day on which this clock time is still ahead; for a window that is over, its last day. */
export function dayToRemind(
  {from, to}: PickupWindow,
  clock: string,
  now: Date,
) {
  const {date} = localTime(now);
  const soonest = instantOf({date, clock}) > now ? date : dateAfter(date, 1);
  if (soonest < from) {
    return from;
  }
  return soonest > to ? to : soonest;
}
