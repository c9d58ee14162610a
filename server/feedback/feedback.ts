import {
  MAX_FEEDBACK_MESSAGES,
  type FeedbackRequest,
} from '../../domain/contract/feedback';
import {checkRoom} from '../../domain/refusals';
import {inAccount} from '../account/inAccount';
import {sha256} from '../auth/sha256';
import type {ServerContext} from '../context';
import {rowStatement, statement} from '../database/statement';

const countOthers = rowStatement<
  [userId: string, fingerprint: Buffer | null],
  {count: number}
>(
  'count-feedback',
  `SELECT count(*)::integer FROM feedback
   WHERE user_id = $1 AND (fingerprint = $2) IS NOT TRUE`,
);

const insertFeedback = statement<
  [
    userId: string | null,
    fingerprint: Buffer | null,
    createdAt: Date,
    feedback: FeedbackRequest,
  ]
>(
  'insert-feedback',
  `INSERT INTO feedback (user_id, fingerprint, created_at, kind, facility_name, region_code, message)
   SELECT $1, $2, $3, kind, nullif("facilityName", ''), "regionCode", message
   FROM json_to_record($4) AS sent (kind text, "facilityName" text, "regionCode" text, message text)
   ON CONFLICT (fingerprint) DO NOTHING`,
);

export async function storeFeedback(
  {db, now}: ServerContext,
  userId: string | null,
  feedback: FeedbackRequest,
) {
  // The words count as well as the id: someone may add to them before sending again.
  const fingerprint = feedback.id ? sha256(JSON.stringify(feedback)) : null;
  if (!userId) {
    await insertFeedback(db, null, fingerprint, now(), feedback);
    return;
  }
  await inAccount(db, userId, async client => {
    const {count} = await countOthers(client, userId, fingerprint);
    checkRoom(count, MAX_FEEDBACK_MESSAGES, 'feedback messages');
    await insertFeedback(client, userId, fingerprint, now(), feedback);
  });
}
