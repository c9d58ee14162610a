import {isOpen} from '../../domain/hours';
import {MINUTE_MS, sessionOfSlot, taiwanTime} from '../../domain/taiwanTime';
import type {Queryable} from '../../server/database/pool';
import {createRandom} from '../random';
import {STALE_CLINICS} from './allNightClinics';
import {habitsOf, numberDue, type ListedClinic} from './timetable';

const FORGOTTEN_MS = 15 * MINUTE_MS;

/** Now and then, for a minute, a late patient is fitted in and the number goes back. */
function nowServing(clinic: ListedClinic, now: number): number {
  const due = numberDue(clinic, now, habitsOf(clinic).runsLateMs);
  const random = createRandom(`${clinic.id} ${Math.floor(now / MINUTE_MS)}`);
  return random.chance(0.04) ? Math.max(1, due - random.int(3, 9)) : due;
}

function queueOf(clinic: ListedClinic, now: number) {
  const at = STALE_CLINICS.includes(clinic.id)
    ? now - (now % FORGOTTEN_MS) - FORGOTTEN_MS
    : now;
  const open = isOpen(clinic, taiwanTime(at));
  return {
    facility_id: clinic.id,
    session: sessionOfSlot(at),
    now_serving: open ? nowServing(clinic, at) : 0,
    open,
    updated_at: new Date(at),
  };
}

/** A queue follows from the clock alone, so a restart picks it up where it should be. */
export async function moveQueues(
  db: Queryable,
  clinics: ListedClinic[],
  now: number,
) {
  await db.query(
    `INSERT INTO queue_status AS shown (facility_id, session, now_serving, open, updated_at)
     SELECT facility_id, session, now_serving, open, updated_at
     FROM json_populate_recordset(NULL::queue_status, $1)
     ON CONFLICT (facility_id) DO UPDATE
     SET (session, now_serving, open, updated_at) =
       (excluded.session, excluded.now_serving, excluded.open, excluded.updated_at)
     WHERE (shown.session, shown.now_serving, shown.open) <>
         (excluded.session, excluded.now_serving, excluded.open)
       OR shown.updated_at < excluded.updated_at - interval '5 minutes'`,
    [JSON.stringify(clinics.map(clinic => queueOf(clinic, now)))],
  );
}
