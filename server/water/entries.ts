import {
  MAX_ENTRIES_PER_REPLY,
  type WaterEntry,
  type WaterRange,
} from '../../domain/contract/water';
import {notFound} from '../../domain/refusals';
import {
  checkReplySize,
  checkRoomForDeletion,
  takeIn,
  type Diary,
  type SentEntry,
} from '../../domain/water/intake';
import {inAccount} from '../account/inAccount';
import type {Database} from '../database/pool';
import {rowStatement, statement} from '../database/statement';
import {listMembers} from '../members/members';

// The inner limit stops the scan, so that too wide a range is refused before any sorting of it.
const selectEntries = statement<
  [userId: string, memberId: string | undefined, from: string, to: string],
  WaterEntry
>(
  'select-water',
  `SELECT * FROM (
     SELECT entry.id, member_id AS "memberId", ml, logged_at AS "loggedAt"
     FROM members JOIN water_entries entry ON entry.member_id = members.id
     WHERE owner_id = $1 AND members.id = coalesce($2, members.id)
       AND logged_at >= $3 AND logged_at < $4
     LIMIT ${MAX_ENTRIES_PER_REPLY + 1}
   ) entries ORDER BY "loggedAt", id`,
);

// The subquery hides the list's length. Seeing it, PostgreSQL would plan every call anew.
const SENT_IDS = 'ARRAY(SELECT unnest($2::uuid[]))';

const selectDiary = rowStatement<[userId: string, ids: string[]], Diary>(
  'select-diary',
  `WITH found AS (
     SELECT entry.id, owner_id
     FROM water_entries entry JOIN members ON members.id = entry.member_id
     WHERE entry.id = ANY (${SENT_IDS})
     UNION ALL
     SELECT id, user_id FROM deleted_water_entries WHERE user_id = $1 AND id = ANY (${SENT_IDS})
   )
   SELECT ARRAY(SELECT id FROM members WHERE owner_id = $1) AS "memberIds",
     ARRAY(SELECT id FROM found WHERE owner_id = $1) AS "ownIds",
     ARRAY(SELECT id FROM found WHERE owner_id <> $1) AS "othersIds",
     water_entries_logged AS "entriesLogged"
   FROM users WHERE id = $1`,
);

const insertEntries = statement<[userId: string, entriesJson: string]>(
  'insert-water',
  `WITH added AS (
     INSERT INTO water_entries (id, member_id, ml, logged_at)
     SELECT * FROM json_to_recordset($2)
       AS sent (id uuid, "memberId" uuid, ml integer, "loggedAt" timestamptz)
     ORDER BY id
     RETURNING id
   )
   UPDATE users SET water_entries_logged = water_entries_logged + (SELECT count(*) FROM added)
   WHERE id = $1`,
);

const markDeleted = statement<[userId: string, id: string, isNew: boolean]>(
  'delete-water',
  `WITH removed AS (DELETE FROM water_entries WHERE id = $2 AND NOT $3),
   marked AS (
     INSERT INTO deleted_water_entries (user_id, id) VALUES ($1, $2) ON CONFLICT DO NOTHING
   )
   UPDATE users SET water_entries_logged = water_entries_logged + 1 WHERE id = $1 AND $3`,
);

export async function listEntries(
  db: Database,
  userId: string,
  {memberId, from = '-infinity', to = 'infinity'}: WaterRange,
) {
  const entries = await selectEntries(db, userId, memberId, from, to);
  checkReplySize(entries.length);
  if (memberId && entries.length === 0) {
    const family = await listMembers(db, userId);
    if (!family.some(({id}) => id === memberId)) {
      throw notFound('member');
    }
  }
  return entries;
}

export const storeEntries = (db: Database, userId: string, sent: SentEntry[]) =>
  inAccount(db, userId, async client => {
    const ids = sent.flatMap(({entry}) => entry?.id ?? []);
    const {added, receipt} = takeIn(
      sent,
      await selectDiary(client, userId, ids),
    );
    if (added.length > 0) {
      await insertEntries(client, userId, JSON.stringify(added));
    }
    return receipt;
  });

export const deleteEntry = (db: Database, userId: string, id: string) =>
  inAccount(db, userId, async client => {
    const diary = await selectDiary(client, userId, [id]);
    if (diary.othersIds.length > 0) {
      throw notFound('water entry');
    }
    const isNew = diary.ownIds.length === 0;
    if (isNew) {
      checkRoomForDeletion(diary.entriesLogged);
    }
    await markDeleted(client, userId, id, isNew);
  });
