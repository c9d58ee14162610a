import type {Appointment} from '../../domain/contract/appointment';
import {statement} from '../database/statement';

export type AppointmentRow = Omit<Appointment, 'facility' | 'queue'>;

/** Selects AppointmentRows from the appointments table, or from rows of its shape. */
export const appointmentsFrom = (source: string) => `
  SELECT visit.id, user_id AS "userId", visit.facility_id AS "facilityId",
    slot_id AS "slotId", ticket_no AS "ticketNo", status, created_at AS "createdAt",
    starts_at AS start, ends_at AS "end",
    CASE WHEN NOT is_self THEN member_id END AS "memberId",
    CASE WHEN NOT is_self THEN members.name END AS "memberName"
  FROM ${source} visit
  JOIN slots ON slots.id = slot_id
  JOIN members ON members.id = member_id AND owner_id = user_id`;

export const selectAppointments = statement<[userId: string], AppointmentRow>(
  'select-appointments',
  `${appointmentsFrom('appointments')} WHERE user_id = $1
   ORDER BY starts_at, added_order, created_at`,
);

export const selectAppointment = statement<
  [userId: string, id: string],
  AppointmentRow
>(
  'select-appointment',
  `${appointmentsFrom('appointments')} WHERE user_id = $1 AND visit.id = $2`,
);
