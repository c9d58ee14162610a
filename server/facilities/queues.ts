import type {QueueStatus} from '../../domain/contract/facility';
import type {Queryable} from '../database/pool';
import {statement} from '../database/statement';

// The subquery hides the list's length. Seeing it, PostgreSQL would plan every call anew.
const selectQueues = statement<[facilityIds: string[]], QueueStatus>(
  'load-queues',
  `SELECT facility_id AS "facilityId", session, now_serving AS "nowServing",
          open, updated_at AS "updatedAt"
   FROM queue_status
   JOIN online_facilities ON online_facilities.id = facility_id
   WHERE facility_id = ANY(ARRAY(SELECT unnest($1::text[])))`,
);

/** The queues of those places that are online, by facility id. */
export async function loadQueues(
  db: Queryable,
  facilityIds: string[],
): Promise<Map<string, QueueStatus>> {
  const queues =
    facilityIds.length > 0 ? await selectQueues(db, facilityIds) : [];
  return new Map(queues.map(queue => [queue.facilityId, queue]));
}
