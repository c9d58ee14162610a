import {addDays, format, setHours, startOfDay} from 'date-fns';
import type {Queryable} from '../../server/database/pool';
import {demoId} from './demoId';
import type {Places} from './favourites';

export async function addReminders(
  db: Queryable,
  userId: string,
  places: Places,
  now: Date,
) {
  const reminders = [
    {
      type: 'prescription',
      facility_id: places.pharmacy,
      title: '幫媽媽領慢性病處方藥',
      note: '第二次領藥，記得帶健保卡和處方箋',
      inDays: 3,
      hour: 10,
      repeat_days: 0,
    },
    {
      type: 'other',
      title: '提醒媽媽量血壓',
      note: '',
      inDays: 1,
      hour: 8,
      repeat_days: 1,
    },
    {
      type: 'other',
      facility_id: places.dentist,
      title: '預約洗牙',
      note: '半年一次',
      inDays: 157,
      hour: 12,
      repeat_days: 180,
    },
  ].map(({inDays, hour, ...reminder}) => {
    const fireAt = setHours(startOfDay(addDays(now, inDays)), hour);
    return {
      ...reminder,
      id: demoId(userId, reminder.title),
      fire_at: fireAt,
      wall_clock: format(fireAt, "yyyy-MM-dd'T'HH:mm"),
    };
  });
  await db.query(
    `INSERT INTO reminders (id, user_id, type, facility_id, title, note, fire_at, wall_clock, repeat_days)
     SELECT id, $1, type, facility_id, title, note, fire_at, wall_clock, repeat_days
     FROM json_populate_recordset(NULL::reminders, $2)
     ON CONFLICT (id) DO UPDATE SET fire_at = excluded.fire_at, wall_clock = excluded.wall_clock
     WHERE reminders.fire_at < $3`,
    [userId, JSON.stringify(reminders), now],
  );
}

/** Two hours before each visit that is far enough ahead. A reminder takes its visit's id. */
export async function remindOfVisits(
  db: Queryable,
  visitIds: string[],
  now: Date,
) {
  await db.query(
    `INSERT INTO reminders (id, appointment_id, user_id, type, facility_id, title, fire_at)
     SELECT visit.id, visit.id, user_id, 'appointment', visit.facility_id,
       '陪' || members.name || '看診', starts_at - interval '2 hours'
     FROM appointments AS visit
     JOIN slots ON slots.id = slot_id
     JOIN members ON members.id = member_id
     WHERE visit.id = ANY ($1) AND starts_at - interval '2 hours' > $2
     ON CONFLICT (id) DO UPDATE
     SET appointment_id = excluded.appointment_id, fire_at = excluded.fire_at, wall_clock = NULL, active = true`,
    [visitIds, now],
  );
}
