import {DAY_MS, taiwanInstant, taiwanTime} from '../../domain/taiwanTime';
import type {Queryable} from '../../server/database/pool';
import {habitsOf, SLOT_MS, slotStartsOn, type ListedClinic} from './timetable';

const DAYS_AHEAD = 14;

/** Adds those that are missing. */
export async function addSlots(
  db: Queryable,
  clinic: ListedClinic,
  starts: number[],
) {
  await db.query(
    `INSERT INTO slots (facility_id, starts_at, ends_at, capacity)
     SELECT $1, start, start + $3 * interval '1 millisecond', $4
     FROM unnest($2::bigint[]) AS ms, to_timestamp(ms / 1000) AS start
     WHERE start NOT IN (SELECT starts_at FROM slots WHERE facility_id = $1)`,
    [clinic.id, starts, SLOT_MS, habitsOf(clinic).capacity],
  );
}

export async function topUpSlots(
  db: Queryable,
  clinics: ListedClinic[],
  now: number,
) {
  const days = Array.from(
    {length: DAYS_AHEAD + 1},
    (_, day) => now + day * DAY_MS,
  );
  await db.query(
    'DELETE FROM slots WHERE ends_at < $1 AND id NOT IN (SELECT slot_id FROM appointments)',
    [new Date(now - DAY_MS)],
  );
  for (const clinic of clinics.filter(({bookingEnabled}) => bookingEnabled)) {
    const starts = days.flatMap(day => slotStartsOn(clinic, day));
    await addSlots(
      db,
      clinic,
      starts.filter(start => start > now),
    );
  }
}

async function firstFreeDate(db: Queryable, facilityId: string, now: number) {
  const {rows} = await db.query<{start: string}>(
    `SELECT starts_at AS start FROM slots
     WHERE facility_id = $1 AND starts_at > $2 AND booked < capacity
     ORDER BY starts_at LIMIT 1`,
    [facilityId, new Date(now)],
  );
  return rows[0] ? taiwanTime(rows[0].start).date : null;
}

/** Leaves no free place on one day. Only the database writes `booked`, so capacity comes down to it. */
export async function fillSlots(
  db: Queryable,
  request: {facilityId: string; date?: string},
  now: number,
) {
  const date =
    request.date ?? (await firstFreeDate(db, request.facilityId, now));
  const {rowCount} = await db.query(
    `UPDATE slots SET capacity = booked
     WHERE facility_id = $1 AND booked < capacity
       AND starts_at >= $2 AND starts_at < $2::timestamptz + interval '24 hours'`,
    [request.facilityId, date && taiwanInstant(date)],
  );
  return {date, filled: rowCount};
}
