import {taiwanTime} from '../../domain/taiwanTime';
import {inTransaction, type Database} from '../database/pool';
import {merge} from './merge';
import {isSamePlace} from './place';
import {openFile} from './sources/readLines';
import {readSource} from './sources/readSource';
import type {Source} from './sources/source';
import {loadPlaces, lockDirectory, refuseSample, savePlaces} from './store';
import {countChanges, formatCount, type ImportSummary} from './summary';

interface ImportOptions {
  onProgress?: (line: string) => void;
  now?: Date;
}

/** Loads the NHI Administration's files in one transaction, writing only the places that differ. */
export async function importFiles(
  db: Database,
  files: string[],
  {onProgress, now = new Date()}: ImportOptions = {},
): Promise<ImportSummary> {
  const sources: Source[] = [];
  // Sorted, so that the order of the arguments never decides between two files.
  for (const file of [...new Set(files)].sort()) {
    onProgress?.(`Reading ${file}`);
    sources.push(await readSource(file, openFile(file), taiwanTime(now).date));
  }

  return inTransaction(db, async client => {
    await lockDirectory(client);
    await refuseSample(client);
    const stored = await loadPlaces(client);
    const {places, skipped, keptOpen} = merge(stored, sources);
    const changed = [...places.values()].filter(place => {
      const before = stored.get(place.id);
      return !before || !isSamePlace(before, place);
    });
    onProgress?.(
      `Saving ${formatCount(changed.length)} of ${formatCount(places.size)} places`,
    );
    await savePlaces(client, changed);
    return {
      ...countChanges(stored, places, changed),
      keptOpen,
      skipped: sources
        .flatMap(source => (source.format === 'receipt' ? [] : source.skipped))
        .concat(skipped),
    };
  });
}
