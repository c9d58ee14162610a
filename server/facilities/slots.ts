import type {Slot, SlotRange} from '../../domain/contract/appointment';
import {DAY_MS, taiwanInstant} from '../../domain/taiwanTime';
import type {Queryable} from '../database/pool';
import {statement} from '../database/statement';

const selectSlots = statement<[facilityId: string, from: Date, to: Date], Slot>(
  'load-slots',
  `SELECT slots.id, facility_id AS "facilityId", starts_at AS start,
          ends_at AS "end", capacity, booked
   FROM slots
   JOIN online_facilities ON online_facilities.id = facility_id
   WHERE facility_id = $1 AND starts_at >= $2 AND starts_at < $3
   ORDER BY starts_at, slots.id`,
);

/** An online place's slots that start on the given days of Taiwan's calendar. */
export function loadSlots(
  db: Queryable,
  facilityId: string,
  {date, days = 1}: SlotRange,
) {
  const from = taiwanInstant(date);
  return selectSlots(
    db,
    facilityId,
    from,
    new Date(from.getTime() + days * DAY_MS),
  );
}
