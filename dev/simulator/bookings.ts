import {
  MINUTE_MS,
  sessionOfSlot,
  taiwanInstant,
  taiwanTime,
} from '../../domain/taiwanTime';
import type {Queryable} from '../../server/database/pool';
import {numberDue, type ListedClinic} from './timetable';

const ANSWER_AFTER_MS = 3000;
const DONE_AFTER_MS = 45 * MINUTE_MS;

/** The first number, from `ahead` past the one due at `instant`, that nobody holds in that session. */
export async function nextTicket(
  db: Queryable,
  clinic: ListedClinic,
  instant: number,
  ahead = 0,
): Promise<number> {
  const {rows} = await db.query<{ticket: number; start: string}>(
    `SELECT ticket_no AS ticket, starts_at AS start
     FROM slots JOIN appointments ON appointments.slot_id = slots.id
     WHERE slots.facility_id = $1 AND status IN ('confirmed', 'done')
       AND starts_at >= $2 AND starts_at < $2::timestamptz + interval '24 hours'`,
    [clinic.id, taiwanInstant(taiwanTime(instant).date)],
  );
  const held = rows
    .filter(({start}) => sessionOfSlot(start) === sessionOfSlot(instant))
    .map(({ticket}) => ticket);
  let ticket = numberDue(clinic, instant) + ahead;
  while (held.includes(ticket)) {
    ticket++;
  }
  return ticket;
}

/** The clinics' counters: they answer bookings and close past visits. */
export function createCounter(db: Queryable) {
  let rejectFrom = Infinity;

  async function answer(id: string, status: string, ticket: number | null) {
    const {rowCount} = await db.query(
      `UPDATE appointments SET status = $2, ticket_no = $3 WHERE id = $1 AND status = 'pending'`,
      [id, status, ticket],
    );
    return rowCount === 1;
  }

  return {
    rejectNext(now: number) {
      rejectFrom = now;
    },

    async answerBookings(clinics: ListedClinic[], now: number) {
      const {rows} = await db.query<
        Record<'id' | 'facilityId' | 'start' | 'createdAt', string>
      >(
        `SELECT appointments.id, slots.facility_id AS "facilityId",
           starts_at AS start, created_at AS "createdAt"
         FROM appointments JOIN slots ON slots.id = slot_id
         WHERE status = 'pending' AND created_at <= $1 AND slots.facility_id = ANY ($2)
         ORDER BY created_at`,
        [new Date(now - ANSWER_AFTER_MS), clinics.map(({id}) => id)],
      );
      for (const {id, facilityId, start, createdAt} of rows) {
        if (Date.parse(createdAt) < rejectFrom) {
          const clinic = clinics.find(listed => listed.id === facilityId)!;
          await answer(
            id,
            'confirmed',
            await nextTicket(db, clinic, Date.parse(start)),
          );
        } else if (await answer(id, 'rejected', null)) {
          rejectFrom = Infinity;
        }
      }
    },

    async closePastVisits(now: number) {
      await db.query(
        `UPDATE appointments SET status = 'done' FROM slots
         WHERE slots.id = slot_id AND status = 'confirmed' AND ends_at <= $1`,
        [new Date(now - DONE_AFTER_MS)],
      );
    },
  };
}
