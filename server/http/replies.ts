import type {Response} from 'express';
import type {Facility, QueueStatus} from '../../domain/contract/facility';
import type {Directory} from '../facilities/directory';

type PlacedRecord = {facilityId: string | null};

/** Gives each record its place's `queue`. */
export function addQueues(
  directory: Directory,
  records: {facilityId: string; queue?: QueueStatus | null}[],
) {
  for (const record of records) {
    record.queue = directory.queueOf(record.facilityId);
  }
}

// Summaries are most of a long list's bytes, so each is encoded once for each version of its place.
const endings = new WeakMap<Facility, Uint8Array>();
const NO_FACILITY = Buffer.from(',"facility":null}');
const COMMA = ','.charCodeAt(0);
const MOST_BYTES_PER_CHARACTER = 3;

/** The end of a record's JSON, after its own fields. Undefined for a place that the directory lacks. */
function endingOf(directory: Directory, {facilityId}: PlacedRecord) {
  const facility = facilityId && directory.find(facilityId);
  if (!facility) {
    return facilityId ? undefined : NO_FACILITY;
  }
  let ending = endings.get(facility);
  if (!ending) {
    const summary = JSON.stringify(directory.summaryOf(facilityId));
    // Buffer.from would keep a whole slab of its pool alive for each.
    ending = new TextEncoder().encode(`,"facility":${summary}}`);
    endings.set(facility, ending);
  }
  return ending;
}

/** Catches up if a record names a place that was imported a moment ago. */
async function endingsOf(directory: Directory, records: PlacedRecord[]) {
  const known = records.map(record => endingOf(directory, record));
  if (known.every(ending => ending !== undefined)) {
    return known;
  }
  await directory.refresh();
  return records.map(record => endingOf(directory, record) ?? NO_FACILITY);
}

/** Writes into one buffer, since making one for each record takes longer than the writing. */
async function send(
  response: Response,
  directory: Directory,
  records: PlacedRecord[],
  before = '',
  after = '',
) {
  const ends = await endingsOf(directory, records);
  const starts = records.map(record => JSON.stringify(record));
  const room = starts.reduce(
    (sum, start, index) =>
      sum + start.length * MOST_BYTES_PER_CHARACTER + ends[index]!.length,
    before.length + after.length,
  );
  const body = Buffer.allocUnsafe(room);
  let size = body.write(before);
  starts.forEach((start, index) => {
    if (index > 0) {
      body[size++] = COMMA;
    }
    size += body.write(start, size) - '}'.length;
    body.set(ends[index]!, size);
    size += ends[index]!.length;
  });
  size += body.write(after, size);
  response.type('json').send(body.subarray(0, size));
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
