import type {Reminder, ReminderDraft} from '../../domain/contract/reminder';
import {notFound} from '../../domain/refusals';
import {
  checkReminder,
  withoutStaleWallClock,
  type ReminderFacts,
} from '../../domain/reminders/rules';
import {inAccount} from '../account/inAccount';
import type {ServerContext} from '../context';
import type {Database} from '../database/pool';
import {isoInstant, rowStatement, statement} from '../database/statement';

export type ReminderRow = Omit<Reminder, 'facility'>;
type Key = [userId: string, id: string];

const REMINDER = `id, user_id AS "userId", type, facility_id AS "facilityId",
  appointment_id AS "appointmentId", title, ${isoInstant('fire_at')} AS "fireAt",
  repeat_days AS "repeatDays", wall_clock AS "wallClock", note, active`;

export const selectReminders = statement<[userId: string], ReminderRow>(
  'select-reminders',
  `SELECT ${REMINDER} FROM reminders WHERE user_id = $1 ORDER BY id`,
);

// The lock holds back a rejection by staff until its trigger can see this reminder.
const selectFacts = rowStatement<
  [...Key, facilityId: string | null, appointmentId: string | null],
  ReminderFacts
>(
  'select-reminder-facts',
  `SELECT
     (SELECT json_build_object('fireAt', ${isoInstant('fire_at')},
        'repeatDays', repeat_days, 'wallClock', wall_clock, 'active', active)
      FROM reminders WHERE user_id = $1 AND id = $2) AS saved,
     (SELECT count(*)::integer FROM reminders WHERE user_id = $1) AS "reminderCount",
     EXISTS (SELECT FROM facilities WHERE id = $3) AS "facilityExists",
     (SELECT status FROM appointments WHERE user_id = $1 AND id = $4 FOR SHARE)
       AS "appointmentStatus"`,
);

const upsertReminder = statement<[...Key, draft: ReminderDraft], ReminderRow>(
  'upsert-reminder',
  `INSERT INTO reminders (user_id, id, type, facility_id, appointment_id, title,
     fire_at, repeat_days, wall_clock, note, active)
   SELECT $1, $2, * FROM json_to_record($3) AS draft (
     type text, "facilityId" text, "appointmentId" uuid, title text,
     "fireAt" timestamptz, "repeatDays" integer, "wallClock" text, note text, active boolean)
   ON CONFLICT (id) DO UPDATE SET
     type = excluded.type, facility_id = excluded.facility_id,
     appointment_id = excluded.appointment_id, title = excluded.title,
     fire_at = excluded.fire_at, repeat_days = excluded.repeat_days,
     wall_clock = excluded.wall_clock, note = excluded.note, active = excluded.active
   WHERE reminders.user_id = excluded.user_id
   RETURNING ${REMINDER}`,
);

const deleteOwnReminder = rowStatement<Key, {someoneElses: boolean}>(
  'delete-reminder',
  `WITH removed AS (DELETE FROM reminders WHERE user_id = $1 AND id = $2)
   SELECT EXISTS (SELECT FROM reminders WHERE user_id <> $1 AND id = $2) AS "someoneElses"`,
);

export const saveReminder = (
  {db, now}: ServerContext,
  userId: string,
  id: string,
  draft: ReminderDraft,
) =>
  inAccount(db, userId, async client => {
    const {facilityId, appointmentId} = draft;
    const facts = await selectFacts(
      client,
      userId,
      id,
      facilityId,
      appointmentId,
    );
    checkReminder(draft, facts, now());
    const [saved] = await upsertReminder(
      client,
      userId,
      id,
      withoutStaleWallClock(draft, facts, now()),
    );
    if (!saved) {
      throw notFound('reminder');
    }
    return saved;
  });

/** Deleting one that is already gone succeeds, so that a retry is harmless. */
export async function deleteReminder(db: Database, userId: string, id: string) {
  if ((await deleteOwnReminder(db, userId, id)).someoneElses) {
    throw notFound('reminder');
  }
}
