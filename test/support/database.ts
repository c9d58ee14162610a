import {createScratchDatabase} from '../../dev/scratchDatabase';
import {HOUR_MS} from '../../domain/taiwanTime';
import {columnOf} from '../../server/database/columnOf';
import {aFacility} from './fixtures';

/** An empty, migrated database: `{url, db, drop}`. */
export const createTestDatabase = () =>
  createScratchDatabase(process.env.TEST_TEMPLATE);

async function insert(db, table, fields, onConflict = '') {
  const names = Object.keys(fields);
  const {rows} = await db.query(
    `INSERT INTO ${table} (${names.map(columnOf)})
     VALUES (${names.map((_, i) => `$${i + 1}`)}) ${onConflict} RETURNING *`,
    Object.values(fields),
  );
  return rows[0];
}

export async function insertFacility(db, overrides) {
  const facility = aFacility(overrides);
  await insert(db, 'facilities', {
    ...facility,
    hours: JSON.stringify(facility.hours),
  });
  return facility;
}

/** What the staff edition does, in its own plain SQL. */
export const staffOf = db => ({
  setLive: (code, live = true) =>
    db.query('UPDATE regions SET live = $2 WHERE code = $1', [code, live]),

  setQueue: (facilityId, queue) =>
    insert(
      db,
      'queue_status',
      {facilityId, session: 'morning', nowServing: 18, ...queue},
      `ON CONFLICT (facility_id) DO UPDATE SET
       (session, now_serving, open, updated_at) =
       (excluded.session, excluded.now_serving, excluded.open, excluded.updated_at)`,
    ),

  /** Returns the slot's id. */
  async addSlot(facilityId, {start, end, capacity = 3}) {
    const startsAt = new Date(start);
    const endsAt = new Date(end ?? startsAt.getTime() + HOUR_MS);
    const fields = {facilityId, startsAt, endsAt, capacity};
    return (await insert(db, 'slots', fields)).id;
  },

  addNews: (facilityId, news) =>
    insert(db, 'news_items', {
      facilityId,
      publishedAt: '2027-01-01T00:00:00Z',
      ...news,
    }),

  answer: (appointmentId, status, ticketNo = null) =>
    db.query(
      'UPDATE appointments SET status = $2, ticket_no = $3 WHERE id = $1',
      [appointmentId, status, ticketNo],
    ),
});
