import type {Response} from 'express';
import type {QueueStatus} from '../../domain/contract/facility';
import type {Directory} from '../facilities/directory';
import {sendSpliced, sendSplicedItems} from './sendSpliced';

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

const NO_FACILITY = Buffer.from('null');

/** Catches up if a record names a place that was imported a moment ago. */
async function summariesOf(directory: Directory, records: PlacedRecord[]) {
  const summaryOf = ({facilityId}: PlacedRecord) =>
    facilityId ? directory.summaryJsonOf(facilityId) : NO_FACILITY;
  const known = records.map(summaryOf);
  if (known.every(summary => summary !== undefined)) {
    return known;
  }
  await directory.refresh();
  return records.map(record => summaryOf(record) ?? NO_FACILITY);
}

/** A record's JSON without its braces. */
const ownFields = (record: PlacedRecord) => JSON.stringify(record).slice(1, -1);

/** Replies with the record, its `facility` added. */
export const sendWithFacility = async (
  response: Response,
  directory: Directory,
  record: PlacedRecord,
) =>
  sendSpliced(
    response,
    [`{${ownFields(record)},"facility":`, '}'],
    await summariesOf(directory, [record]),
  );

/** Replies with `{items}`, each with its `facility` added. */
export async function sendWithFacilities<Item extends PlacedRecord>(
  response: Response,
  directory: Directory,
  items: Item[],
  fieldsOf: (item: Item) => string = ownFields,
) {
  sendSplicedItems(
    response,
    items.map(item => `${fieldsOf(item)},"facility":`),
    await summariesOf(directory, items),
  );
}
