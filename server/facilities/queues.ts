import type {QueueStatus} from '../../domain/contract/facility';
import type {Queryable} from '../database/pool';

/** The queues of those places that are online, by facility id. */
export async function loadQueues(
  db: Queryable,
  facilityIds: string[],
): Promise<Map<string, QueueStatus>> {
  if (facilityIds.length === 0) {
    return new Map();
  }
  // The subquery hides the list's length. Seeing it, PostgreSQL would plan every call anew.
  const {rows} = await db.query<QueueStatus>({
    name: 'load-queues',
    text: `
      SELECT facility_id AS "facilityId", session, now_serving AS "nowServing",
             open, updated_at AS "updatedAt"
      FROM queue_status
      JOIN online_facilities ON online_facilities.id = facility_id
      WHERE facility_id = ANY(ARRAY(SELECT unnest($1::text[])))`,
    values: [facilityIds],
  });
  return new Map(rows.map(queue => [queue.facilityId, queue]));
}
