import {ApiError} from '../../../domain/contract/errors';
import {
  MAX_ENTRIES_PER_BATCH,
  type WaterEntry,
} from '../../../domain/contract/water';
import {historyStart} from '../../../domain/water/progress';
import type {DeviceStore} from '../../shared/redux/store';
import {
  queueLength,
  waterQueueOf,
  waterSettled,
  type WaterQueue,
} from '../../shared/redux/waterQueue';
import type {Backend} from '../Backend';

/** Trying again would get the same answer. */
const FINAL_STATUSES = [400, 404, 409, 422];

/** Sending and deleting are both safe to repeat. Returns how many entries were refused. */
async function send(backend: Backend, {logged, undoneIds}: WaterQueue) {
  let refused = 0;
  for (let start = 0; start < logged.length; start += MAX_ENTRIES_PER_BATCH) {
    const receipt = await backend.sendWaterEntries(
      logged.slice(start, start + MAX_ENTRIES_PER_BATCH),
    );
    refused += receipt.refused.length;
  }
  for (const id of undoneIds) {
    await backend.deleteWaterEntry(id).catch((error: unknown) => {
      if (!(
        error instanceof ApiError && FINAL_STATUSES.includes(error.status)
      )) {
        throw error;
      }
    });
  }
  return refused;
}

interface Sync {
  backend: Backend;
  store: DeviceStore;
  userId: string;
  /** Called before entries leave the queue, so that none is missing from the screen for a moment. */
  onRound(stored: WaterEntry[], refusedCount: number): void;
}

/** Sends the queue and reads the week back, until nothing is left to send. */
export async function syncWater({
  backend,
  store,
  userId,
  onRound,
}: Sync): Promise<WaterEntry[]> {
  const currentQueue = () => waterQueueOf(store.getState(), userId);
  for (;;) {
    const queue = currentQueue();
    const refusedCount = await send(backend, queue);
    const stored = await backend.waterEntries({
      from: historyStart(new Date()).toISOString(),
    });
    onRound(stored, refusedCount);
    if (queueLength(queue) > 0) {
      store.dispatch(waterSettled({userId, ...queue}));
    }
    if (queueLength(currentQueue()) === 0) {
      return stored;
    }
  }
}
