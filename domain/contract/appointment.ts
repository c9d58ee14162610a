import {z} from 'zod';
import {facilitySummary, queueStatus} from './facility';
import {
  calendarDate,
  facilityId,
  instant,
  numberParameter,
  uuid,
} from './fields';

/** Past and cancelled ones included. */
export const MAX_APPOINTMENTS = 5000;

export const slot = z.object({
  id: uuid,
  facilityId,
  start: instant,
  end: instant,
  capacity: z.int(),
  booked: z.int(),
});
export type Slot = z.infer<typeof slot>;

export const slotRange = z.object({
  date: calendarDate.describe("Taiwan's date"),
  days: numberParameter(z.int().min(1).max(31))
    .optional()
    .describe('How many days from `date`; 1 by default'),
});
export type SlotRange = z.infer<typeof slotRange>;

export const appointment = z.object({
  id: uuid,
  userId: uuid,
  memberId: uuid.nullable().describe("null is the account's owner"),
  facilityId,
  slotId: uuid,
  ticketNo: z.int().nullable(),
  status: z.enum(['pending', 'confirmed', 'rejected', 'cancelled', 'done']),
  createdAt: instant,
  start: instant,
  end: instant,
  memberName: z.string().nullable(),
  facility: facilitySummary,
  queue: queueStatus.nullable(),
});
export type Appointment = z.infer<typeof appointment>;

export const bookingRequest = z.object({
  id: uuid.describe(
    'Made by the client, so that a retry returns the same booking',
  ),
  slotId: uuid,
  memberId: uuid.nullish(),
});
export type BookingRequest = z.infer<typeof bookingRequest>;
