import {
  checkBooking,
  checkRetry,
  type BookingFacts,
} from '../../domain/booking/rules';
import type {BookingRequest} from '../../domain/contract/appointment';
import {notFound} from '../../domain/refusals';
import {inAccount} from '../account/inAccount';
import type {ServerContext} from '../context';
import {rowStatement, statement} from '../database/statement';
import {
  appointmentsFrom,
  selectAppointment,
  type AppointmentRow,
} from './appointments';

type Request = [userId: string, id: string, slotId: string];

// The lock lines up everyone who wants this slot, and each then reads what the last one left.
const selectFacts = statement<
  [...Request, memberId?: string | null],
  BookingFacts & {patientId: string | null; isSelf: boolean; idInUse: boolean}
>(
  'select-booking-facts',
  `SELECT starts_at AS start, capacity - booked AS "placesLeft",
     patient.id AS "patientId", is_self AS "isSelf",
     EXISTS (SELECT FROM appointments WHERE id = $2) AS "idInUse",
     EXISTS (SELECT FROM online_facilities
             WHERE id = slots.facility_id AND booking_enabled) AS bookable,
     EXISTS (SELECT FROM appointments WHERE slot_id = $3 AND member_id = patient.id
             AND status IN ('pending', 'confirmed')) AS "alreadyBooked",
     (SELECT count(*)::integer FROM appointments WHERE user_id = $1) AS "appointmentCount"
   FROM slots
   LEFT JOIN members patient ON owner_id = $1 AND coalesce(patient.id = $4, is_self)
   WHERE slots.id = $3 FOR NO KEY UPDATE OF slots`,
);

const insertAppointment = rowStatement<
  [...Request, patientId: string, createdAt: Date],
  AppointmentRow
>(
  'insert-appointment',
  `WITH added AS (
     INSERT INTO appointments (user_id, id, slot_id, facility_id, member_id, created_at)
     SELECT $1, $2, id, facility_id, $4, $5 FROM slots WHERE id = $3
     RETURNING *
   ) ${appointmentsFrom('added')}`,
);

export const book = (
  {db, now}: ServerContext,
  userId: string,
  {id, slotId, memberId}: BookingRequest,
) =>
  inAccount(db, userId, async client => {
    const [facts] = await selectFacts(client, userId, id, slotId, memberId);
    if (!facts?.patientId) {
      throw notFound(facts ? 'member' : 'slot');
    }
    if (facts.idInUse) {
      const [earlier] = await selectAppointment(client, userId, id);
      return checkRetry(earlier, slotId, facts.isSelf ? null : facts.patientId);
    }
    checkBooking(facts, now());
    return insertAppointment(
      client,
      userId,
      id,
      slotId,
      facts.patientId,
      now(),
    );
  });
