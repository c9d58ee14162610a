import {existsSync} from 'node:fs';
import path from 'node:path';

const USUAL_FOLDERS = ['../data', '../../shared/data'].map(folder =>
  path.resolve(__dirname, folder),
);

/** The folder of real data, or null for the generated sample. */
export function findDataFolder(): string | null {
  const {DATA_DIR} = process.env;
  if (DATA_DIR !== undefined) {
    return DATA_DIR ? path.resolve(DATA_DIR) : null;
  }
  return USUAL_FOLDERS.find(folder => existsSync(folder)) ?? null;
}
