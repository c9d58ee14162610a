import type {Slot} from '../contract/appointment';
import {DAY_MS, taiwanTime} from '../taiwanTime';

export const BOOKING_DAYS = 28;
const FEWEST_DAYS_SHOWN = 7;

export interface SlotDay {
  /** Taiwan's date. */
  date: string;
  slots: Slot[];
}

export const placesLeft = (slot: Slot) => slot.capacity - slot.booked;

export const hasPlace = (day: SlotDay) =>
  day.slots.some(slot => placesLeft(slot) > 0);

/** The slots still ahead, by day, from today to the last day that has any. */
export function slotDays(slots: Slot[], now: Date): SlotDay[] {
  const days = Array.from({length: BOOKING_DAYS}, (_, offset): SlotDay => ({
    date: taiwanTime(now.getTime() + offset * DAY_MS).date,
    slots: [],
  }));
  for (const slot of slots.filter(
    ({start}) => Date.parse(start) > now.getTime(),
  )) {
    const {date} = taiwanTime(slot.start);
    days.find(day => day.date === date)?.slots.push(slot);
  }
  const lastInUse = days.map(day => day.slots.length > 0).lastIndexOf(true);
  return days.slice(0, Math.max(FEWEST_DAYS_SHOWN, lastInUse + 1));
}
