import {checkCancellation} from '../../domain/booking/rules';
import {notFound} from '../../domain/refusals';
import {inAccount} from '../account/inAccount';
import type {ServerContext} from '../context';
import type {Queryable} from '../database/pool';
import {statement} from '../database/statement';
import {appointmentsFrom, type AppointmentRow} from './appointments';

const lockBooking = statement<[userId: string, id: string]>(
  'lock-booking',
  'SELECT lock_bookings(ARRAY[id]) FROM appointments WHERE user_id = $1 AND id = $2',
);

// Gives the appointment as it was. If that may not be cancelled, the transaction rolls back.
const markCancelled = statement<[userId: string, id: string], AppointmentRow>(
  'cancel-appointment',
  `WITH cancelled AS (UPDATE appointments SET status = 'cancelled' WHERE user_id = $1 AND id = $2)
   ${appointmentsFrom('appointments')} WHERE user_id = $1 AND visit.id = $2`,
);

/** The database frees the place and turns the reminder off. */
export const cancel = ({db, now}: ServerContext, userId: string, id: string) =>
  inAccount(db, userId, async (client): Promise<AppointmentRow> => {
    await lockBooking(client, userId, id);
    const [appointment] = await markCancelled(client, userId, id);
    if (!appointment) {
      throw notFound('appointment');
    }
    checkCancellation(appointment, now());
    return {...appointment, status: 'cancelled'};
  });

type Patients = [userId: string, memberId: string | undefined];

const VISITS = `SELECT id FROM appointments
  WHERE user_id = $1 AND member_id = coalesce($2, member_id)`;

/** Gives no row when there is no visit. */
const lockVisits = statement<Patients>(
  'lock-visits',
  `SELECT lock_bookings(array_agg(id)) FROM (${VISITS}) visit HAVING count(*) > 0`,
);

const deleteFutureVisits = statement<[...Patients, now: Date]>(
  'delete-future-visits',
  `DELETE FROM appointments USING slots
   WHERE appointments.id IN (${VISITS})
     AND slots.id = slot_id AND starts_at > $3 AND status <> 'done'`,
);

const unlinkReminders = statement<Patients>(
  'unlink-reminders',
  `UPDATE reminders SET appointment_id = NULL WHERE appointment_id IN (${VISITS})`,
);

/**
 * Run before deleting one member, or the whole family. It frees their future places;
 * the deletion itself then leaves past visits to the clinic with no patient.
 */
export async function releaseVisits(
  client: Queryable,
  {userId, memberId}: {userId: string; memberId?: string},
  now: Date,
) {
  const locked = await lockVisits(client, userId, memberId);
  if (locked.length === 0) {
    return;
  }
  await deleteFutureVisits(client, userId, memberId, now);
  if (memberId) {
    await unlinkReminders(client, userId, memberId);
  }
}
