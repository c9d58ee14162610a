import {isOpen, type Schedule} from '../../domain/hours';
import {
  DAY_MS,
  MINUTE_MS,
  sessionOfSlot,
  taiwanInstant,
  taiwanTime,
} from '../../domain/taiwanTime';
import type {Queryable} from '../../server/database/pool';
import {createRandom} from '../random';

const SLOT_MINUTES = 30;
export const SLOT_MS = SLOT_MINUTES * MINUTE_MS;

export interface ListedClinic extends Schedule {
  id: string;
  bookingEnabled: boolean;
}

export async function loadListedClinics(db: Queryable) {
  const {rows} = await db.query<ListedClinic>(
    `SELECT id, hours, usual_week AS "usualWeek", closed, booking_enabled AS "bookingEnabled"
     FROM facilities WHERE listed ORDER BY id`,
  );
  return rows;
}

/** Half of each slot's numbers can be booked; the rest go to those who walk in. */
export function habitsOf({id}: ListedClinic) {
  const random = createRandom(id);
  const capacity = random.int(3, 5);
  return {
    capacity,
    numbersPerSlot: capacity * 2,
    runsLateMs: random.int(0, 12 * MINUTE_MS),
  };
}

/** When each slot starts on the Taiwan date of `instant`: every half hour that the place is open. */
export function slotStartsOn(clinic: ListedClinic, instant: number): number[] {
  const day = taiwanTime(instant);
  const midnight = taiwanInstant(day.date).getTime();
  const opensAt = (minute: number) => isOpen(clinic, {...day, minute});
  return Array.from({length: DAY_MS / SLOT_MS}, (_, i) => i * SLOT_MINUTES)
    .filter(minute => opensAt(minute) && opensAt(minute + SLOT_MINUTES - 1))
    .map(minute => midnight + minute * MINUTE_MS);
}

/** The number whose turn it is. Queue and tickets both count this way, from 1 in each session. */
export function numberDue(clinic: ListedClinic, instant: number, lateMs = 0) {
  const session = sessionOfSlot(instant);
  const workedMs = slotStartsOn(clinic, instant)
    .filter(start => sessionOfSlot(start) === session)
    .map(start => Math.min(SLOT_MS, Math.max(0, instant - lateMs - start)))
    .reduce((sum, ms) => sum + ms, 0);
  return 1 + Math.floor((workedMs * habitsOf(clinic).numbersPerSlot) / SLOT_MS);
}
