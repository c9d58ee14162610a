import {z} from 'zod';
import {ApiError, type ErrorCode} from '../contract/errors';
import {anyInstant, instant} from '../contract/fields';
import {
  MAX_ENTRIES_PER_REPLY,
  MAX_WATER_ENTRIES,
  waterEntry,
  type WaterEntry,
  type WaterReceipt,
} from '../contract/water';
import {checkRoom} from '../refusals';

const entryByAnyClock = waterEntry.extend({loggedAt: anyInstant});
const withId = z.object({id: z.string()});

/** `id` is as the phone wrote it, which is how it looks for it in the receipt. A malformed one has no `entry`. */
export type SentEntry =
  {id: string; entry: WaterEntry} | {id: string | null; entry: null};

/** What the diary already holds, as far as one batch is concerned. */
export interface Diary {
  memberIds: string[];
  /** This account's entries, deleted ones included. */
  ownIds: string[];
  othersIds: string[];
  entriesLogged: number;
}

/** Water from a phone whose clock has reset, say to 1970, counts from when it arrives. */
export const readEntries = (sent: unknown[], now: Date): SentEntry[] =>
  sent.map(raw => {
    const id = withId.safeParse(raw).data?.id ?? null;
    const {data} = entryByAnyClock.safeParse(raw);
    if (!id || !data) {
      return {id, entry: null};
    }
    const loggedAt = instant.safeParse(data.loggedAt).data ?? now.toISOString();
    return {id, entry: {...data, loggedAt}};
  });

/** Judges each entry alone, and returns those to add with the phone's receipt. */
export function takeIn(sent: SentEntry[], diary: Diary) {
  const ownIds = new Set(diary.ownIds);
  const othersIds = new Set(diary.othersIds);
  const added: WaterEntry[] = [];
  const receipt: WaterReceipt = {stored: [], refused: []};

  function take(entry: WaterEntry): ErrorCode | 'stored' {
    if (ownIds.has(entry.id)) {
      return 'stored';
    }
    if (!diary.memberIds.includes(entry.memberId)) {
      return 'not_found';
    }
    if (othersIds.has(entry.id)) {
      return 'id_taken';
    }
    if (diary.entriesLogged + added.length >= MAX_WATER_ENTRIES) {
      return 'record_limit';
    }
    ownIds.add(entry.id);
    added.push(entry);
    return 'stored';
  }

  for (const {id, entry} of sent) {
    const outcome = entry ? take(entry) : 'invalid_request';
    if (entry && outcome === 'stored') {
      receipt.stored.push(id);
    } else {
      receipt.refused.push({id, code: outcome});
    }
  }
  return {added, receipt};
}

/** Deleting an entry that has not arrived leaves a record too. */
export const checkRoomForDeletion = (entriesLogged: number) =>
  checkRoom(entriesLogged, MAX_WATER_ENTRIES, 'water entries');

export function checkReplySize(entryCount: number): void {
  if (entryCount > MAX_ENTRIES_PER_REPLY) {
    throw new ApiError(
      'invalid_request',
      `More than ${MAX_ENTRIES_PER_REPLY} entries match: narrow from and to`,
    );
  }
}
