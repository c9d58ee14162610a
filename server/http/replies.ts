import type {Response} from 'express';
import type {Facility, QueueStatus} from '../../domain/contract/facility';
import type {ServerContext} from '../context';
import type {Directory} from '../facilities/directory';
import {loadQueues} from '../facilities/queues';

type PlacedRecord = {facilityId: string | null};

/** Catches up if a record names a place that was imported a moment ago. */
async function learnPlaces(directory: Directory, records: PlacedRecord[]) {
  if (records.some(({facilityId: id}) => id && !directory.find(id))) {
    await directory.refresh();
  }
}

/** Gives each record its place's `queue`. */
export async function addQueues(
  {db, directory}: ServerContext,
  records: {facilityId: string; queue?: QueueStatus | null}[],
) {
  const listedIds = records
    .map(record => record.facilityId)
    .filter(id => directory.find(id)?.listed);
  const queues = await loadQueues(db, listedIds);
  for (const record of records) {
    record.queue = queues.get(record.facilityId) ?? null;
  }
}

// Summaries are most of a long list's bytes, so each is encoded once for each version of its place.
const openings = new WeakMap<Facility, Uint8Array>();
const NO_FACILITY = Buffer.from('{"facility":null,');
const COMMA = Buffer.from(',');

/** The start of a record's JSON, up to its own fields. */
function openingOf(directory: Directory, {facilityId}: PlacedRecord) {
  const facility = facilityId && directory.find(facilityId);
  if (!facility) {
    return NO_FACILITY;
  }
  let opening = openings.get(facility);
  if (!opening) {
    const summary = JSON.stringify(directory.summaryOf(facilityId));
    // Buffer.from would keep a whole slab of its pool alive for each.
    opening = new TextEncoder().encode(`{"facility":${summary},`);
    openings.set(facility, opening);
  }
  return opening;
}

async function send(
  response: Response,
  directory: Directory,
  records: PlacedRecord[],
  before = '',
  after = '',
) {
  await learnPlaces(directory, records);
  const parts: Uint8Array[] = [Buffer.from(before)];
  records.forEach((record, index) => {
    if (index > 0) {
      parts.push(COMMA);
    }
    const ownFields = JSON.stringify(record).slice('{'.length);
    parts.push(openingOf(directory, record), Buffer.from(ownFields));
  });
  parts.push(Buffer.from(after));
  response.type('json').send(Buffer.concat(parts));
}

/** Replies with the record, its `facility` added. */
export const sendWithFacility = (
  response: Response,
  directory: Directory,
  record: PlacedRecord,
) => send(response, directory, [record]);

/** Replies with `{items}`, each with its `facility` added. */
export const sendWithFacilities = (
  response: Response,
  directory: Directory,
  records: PlacedRecord[],
) => send(response, directory, records, '{"items":[', ']}');
