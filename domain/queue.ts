import type {QueueStatus} from './contract/facility';
import {MINUTE_MS} from './taiwanTime';

export const QUEUE_POLL_MS = 30_000;
const QUEUE_FRESH_MS = 10 * MINUTE_MS;

/** A time well ahead comes from a wrong clock, and says nothing of the number's age. */
export const isQueueStale = (queue: QueueStatus, now: Date) =>
  Math.abs(now.getTime() - Date.parse(queue.updatedAt)) > QUEUE_FRESH_MS;

/** The number to show where there is no room to say that it is old or over. */
export const liveNumber = (queue: QueueStatus | null | undefined, now: Date) =>
  queue?.open && !isQueueStale(queue, now) ? queue.nowServing : null;
