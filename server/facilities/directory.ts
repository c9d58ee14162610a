import type {Logger} from 'pino';
import type {Facility, QueueStatus} from '../../domain/contract/facility';
import {SUMMARY_FIELDS} from '../../domain/phoneBook/format';
import {
  createSearchIndex,
  type SearchIndex,
} from '../../domain/search/searchIndex';
import type {Queryable} from '../database/pool';
import {encodeToKeep} from '../http/sendSpliced';
import {loadChanges, type Changes, type Checkpoint} from './changes';
import {followQueues} from './queues';

const POLL_MS = 400;

/** Every facility, held in the process and kept in step with PostgreSQL. */
export interface Directory extends Pick<SearchIndex, 'search' | 'matching'> {
  /** Also gives places that have closed down, as does `summaryJsonOf`. */
  find(id: string): Facility | undefined;
  /** Summaries are most of a long list's bytes, so each is encoded once. */
  summaryJsonOf(id: string): Uint8Array | undefined;
  /** Null unless the place is online. */
  queueOf(id: string): QueueStatus | null;
  /** Changes whenever a facility does. */
  readonly version: number;
  /** Catches up with everything committed before the call. */
  refresh(): Promise<void>;
  close(): Promise<void>;
}

const encodeSummary = (facility: Facility) =>
  encodeToKeep(
    JSON.stringify(
      Object.fromEntries(SUMMARY_FIELDS.map(field => [field, facility[field]])),
    ),
  );

export async function openDirectory({
  db,
  log,
}: {
  db: Queryable;
  log: Logger;
}): Promise<Directory> {
  const facilities = new Map<string, Facility>();
  const summaries = new Map<string, Uint8Array>();
  let index = createSearchIndex([]);
  let queues = new Map<string, QueueStatus>();
  let checkpoint: Checkpoint | undefined;
  let version = 0;

  function apply({changed, removedIds}: Changes) {
    changed.forEach(facility => facilities.set(facility.id, facility));
    removedIds.forEach(id => facilities.delete(id));
    [...changed.map(({id}) => id), ...removedIds].forEach(id =>
      summaries.delete(id),
    );
    if (removedIds.length > 0 || !changed.every(index.replace)) {
      index = createSearchIndex([...facilities.values()]);
    }
    version += Math.sign(changed.length + removedIds.length);
  }

  async function catchUp() {
    const changes = await loadChanges(db, checkpoint);
    if (changes.checkpoint === checkpoint) {
      return;
    }
    queues = await followQueues(db, queues, checkpoint?.snapshot);
    apply(changes);
    checkpoint = changes.checkpoint;
  }

  // One read at a time, so that an older one never overwrites a newer.
  let reading = catchUp();
  const refresh = () => (reading = reading.then(catchUp, catchUp));
  await reading;

  let closed = false;
  let behind = false;
  const timer = setTimeout(async () => {
    try {
      await refresh();
      if (behind) {
        log.info('The directory has caught up with the database');
      }
      behind = false;
    } catch (error) {
      if (!behind) {
        log.warn({err: error}, 'The directory cannot follow the database');
      }
      behind = true;
    }
    if (!closed) {
      timer.refresh();
    }
  }, POLL_MS).unref();

  return {
    find: id => facilities.get(id),
    summaryJsonOf(id) {
      let summary = summaries.get(id);
      if (!summary && facilities.has(id)) {
        summary = encodeSummary(facilities.get(id)!);
        summaries.set(id, summary);
      }
      return summary;
    },
    queueOf(id) {
      const queue = queues.get(id);
      return queue && facilities.get(id)?.listed ? queue : null;
    },
    search: (request, now) => index.search(request, now),
    matching: (filters, now) => index.matching(filters, now),
    get version() {
      return version;
    },
    refresh,
    async close() {
      closed = true;
      clearTimeout(timer);
      await Promise.allSettled([reading]);
    },
  };
}
