import {z} from 'zod';
import {facilitySummary} from './facility';
import {calendarDate, facilityId, instant, text, uuid} from './fields';

export const REMINDER_TYPES = ['prescription', 'appointment', 'other'] as const;
export const MAX_REMINDERS = 500;
export const MAX_TITLE_LENGTH = 60;
export const MAX_NOTE_LENGTH = 300;
export const MAX_REPEAT_DAYS = 365;

export const reminderDraft = z.object({
  type: z.enum(REMINDER_TYPES),
  facilityId: facilityId.nullable().default(null),
  appointmentId: uuid.nullable().default(null),
  title: text(1, MAX_TITLE_LENGTH),
  fireAt: instant,
  repeatDays: z.int().min(0).max(MAX_REPEAT_DAYS).default(0),
  wallClock: z
    .string()
    .regex(/^\d{4}-\d\d-\d\dT([01]\d|2[0-3]):[0-5]\d$/)
    .refine(
      value => calendarDate.safeParse(value.slice(0, 10)).success,
      'Must be a real date',
    )
    .nullable()
    .default(null)
    .describe(
      "`fireAt` on the phone's own clock; repeats keep to it in any time zone",
    ),
  note: text(0, MAX_NOTE_LENGTH).default(''),
  active: z.boolean().default(true),
});
export type ReminderDraft = z.infer<typeof reminderDraft>;

export const reminder = reminderDraft.extend({
  id: uuid,
  userId: uuid,
  facility: facilitySummary.nullable(),
});
export type Reminder = z.infer<typeof reminder>;
