import {existsSync, readdirSync, statSync} from 'node:fs';
import path from 'node:path';
import {PlainError} from '../server/PlainError';

const FIX =
  'Point DATA_DIR at the folder of real data, or set it empty for the sample.';

/** The NHI Administration's files that lie directly in the data folder. */
export function directoryFilesIn(folder: string): string[] {
  if (!existsSync(folder) || !statSync(folder).isDirectory()) {
    throw new PlainError(`There is no folder ${folder}. ${FIX}`);
  }
  const names = readdirSync(folder).filter(name =>
    /^[^.].*\.(jsonl\.gz|csv|json)$/i.test(name),
  );
  if (names.length === 0) {
    throw new PlainError(
      `${folder} holds no .jsonl.gz, .csv or .json file. ${FIX}`,
    );
  }
  return names.sort().map(name => path.join(folder, name));
}
