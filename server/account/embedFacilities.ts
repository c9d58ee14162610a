import type {FacilitySummary} from '../../domain/contract/facility';
import type {ServerContext} from '../context';
import type {Directory} from '../facilities/directory';
import {loadQueues} from '../facilities/queues';

/** Looks up the places that stored records name, first catching up if one was imported a moment ago. */
export async function summariesFor(
  directory: Directory,
  records: {facilityId: string | null}[],
): Promise<(id: string) => FacilitySummary> {
  if (
    records.some(({facilityId}) => facilityId && !directory.find(facilityId))
  ) {
    await directory.refresh();
  }
  return id => {
    const summary = directory.summaryOf(id);
    if (!summary) {
      throw new Error('The directory lacks a stored facility');
    }
    return summary;
  };
}

export async function withFacilitiesAndQueues<Row extends {facilityId: string}>(
  {db, directory}: ServerContext,
  rows: Row[],
) {
  const summaryOf = await summariesFor(directory, rows);
  const queues = await loadQueues(db, [
    ...new Set(rows.map(row => row.facilityId)),
  ]);
  return rows.map(row => ({
    ...row,
    facility: summaryOf(row.facilityId),
    queue: queues.get(row.facilityId) ?? null,
  }));
}
