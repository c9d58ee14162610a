import type {QueueStatus} from '../../domain/contract/facility';
import type {Queryable} from '../database/pool';
import {rowStatement, statement} from '../database/statement';

const QUEUES = `
  SELECT facility_id AS "facilityId", session, now_serving AS "nowServing",
         open, updated_at AS "updatedAt"
  FROM queue_status`;

const selectQueue = statement<[facilityId: string], QueueStatus>(
  'select-queue',
  `${QUEUES} JOIN online_facilities ON id = facility_id WHERE facility_id = $1`,
);

const selectUnseen = statement<[snapshot?: string], QueueStatus>(
  'select-unseen-queues',
  `${QUEUES} WHERE pg_visible_in_snapshot(changed_in, $1) IS NOT TRUE`,
);

const countQueues = rowStatement<[], {count: number}>(
  'count-queues',
  'SELECT count(*)::integer FROM queue_status',
);

/** Null unless the place is online. */
export const loadQueue = async (db: Queryable, facilityId: string) =>
  (await selectQueue(db, facilityId))[0] ?? null;

/** Brings a copy of every queue, made at `snapshot`, up to date. */
export async function followQueues(
  db: Queryable,
  queues = new Map<string, QueueStatus>(),
  snapshot?: string,
): Promise<typeof queues> {
  for (const queue of await selectUnseen(db, snapshot)) {
    queues.set(queue.facilityId, queue);
  }
  // A deleted row leaves no trace but the count.
  const isWhole = !snapshot || (await countQueues(db)).count === queues.size;
  return isWhole ? queues : followQueues(db);
}
