import type {Database} from '../server/database/pool';
import {importFiles} from '../server/importer/importFiles';
import {insertFacilities, SAMPLE_SOURCE, sourcesIn} from './madeUpFacility';
import {generateSample} from './sample/generateSample';

/** An empty schema of this name marks a database whose directory dev loaded itself. */
const MARK = 'loaded_by_dev';

/**
 * Fills an empty directory from `files`, or with the sample when null. One that is
 * already there is kept, so the two never mix. A load is all or nothing.
 */
export async function loadDirectory(
  db: Database,
  files: string[] | null,
  say: (line: string) => void,
) {
  if ((await sourcesIn(db)).size === 0) {
    say(
      `Loading the ${files ? 'real' : 'sample'} directory. This happens once.`,
    );
    await db.query(`CREATE SCHEMA IF NOT EXISTS ${MARK}`);
    await (files
      ? importFiles(db, files, {})
      : insertFacilities(db, generateSample()));
  }

  const isSample = (await sourcesIn(db)).has(SAMPLE_SOURCE);
  if (isSample && files) {
    say(
      'This database holds the sample. For the real data, unset DATABASE_URL or name another database.',
    );
  } else if (!isSample && !files) {
    say(
      'This database holds real places. For the sample, unset DATABASE_URL or name another database.',
    );
  }
  const marks = await db.query('SELECT FROM pg_namespace WHERE nspname = $1', [
    MARK,
  ]);
  return {isSample, loadedByDev: marks.rowCount === 1};
}
