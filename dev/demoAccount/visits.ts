import {DAY_MS} from '../../domain/taiwanTime';
import type {Queryable} from '../../server/database/pool';
import {ALWAYS_OPEN_IN_TAINAN} from '../simulator/allNightClinics';
import {nextTicket} from '../simulator/bookings';
import {addSlots} from '../simulator/slots';
import {
  loadListedClinics,
  SLOT_MS,
  slotStartsOn,
  type ListedClinic,
} from '../simulator/timetable';
import {demoId} from './demoId';
import type {Family} from './family';
import type {Places} from './favourites';

const NUMBERS_TO_GO = 6;

/** A slot late on the first day, from `from`, that the place opens. */
function laterSlot(clinic: ListedClinic, from: number) {
  const starts = [0, 1, 2, 3, 4, 5, 6]
    .map(days => slotStartsOn(clinic, from + days * DAY_MS))
    .find(day => day.length > 0);
  return starts?.[Math.floor(starts.length * 0.65)];
}

/** One visit under way, two ahead and two past. They replace those of an earlier call. */
export async function addVisits(
  db: Queryable,
  {userId, family, places}: {userId: string; family: Family; places: Places},
  now: number,
) {
  const visits = [
    {at: ALWAYS_OPEN_IN_TAINAN, patient: family.self, inDays: 0},
    {at: places.paediatrician, patient: family.daughter, inDays: 1},
    {at: places.chineseMedicine, patient: family.mother, inDays: 6},
    {at: places.chineseMedicine, patient: family.mother, inDays: -8},
    {at: places.dentist, patient: family.self, inDays: -23},
  ].map(visit => ({...visit, id: demoId(userId, 'visit', visit.inDays)}));
  const ids = visits.map(({id}) => id);
  await db.query('DELETE FROM appointments WHERE id = ANY ($1)', [ids]);

  const clinics = await loadListedClinics(db);
  for (const {id, at, patient, inDays} of visits) {
    const clinic = clinics.find(listed => listed.id === at);
    const isUnderWay = inDays === 0;
    const due =
      clinic && (isUnderWay ? now : laterSlot(clinic, now + inDays * DAY_MS));
    if (!clinic || !due) {
      continue;
    }
    const start = due - (due % SLOT_MS);
    await addSlots(db, clinic, [start]);
    const {rows} = await db.query<{id: string}>(
      `UPDATE slots SET capacity = greatest(capacity, booked + 1)
       WHERE facility_id = $1 AND starts_at = $2 RETURNING id`,
      [at, new Date(start)],
    );
    const ticket = await nextTicket(
      db,
      clinic,
      due,
      isUnderWay ? NUMBERS_TO_GO : 0,
    );
    const status = inDays < 0 ? 'done' : 'confirmed';
    const bookedAt = new Date(Math.min(start, now) - 2 * DAY_MS);
    await db.query(
      `INSERT INTO appointments (id, user_id, member_id, facility_id, slot_id, ticket_no, status, created_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8) ON CONFLICT DO NOTHING`,
      [id, userId, patient, at, rows[0]!.id, ticket, status, bookedAt],
    );
  }
  return ids;
}
