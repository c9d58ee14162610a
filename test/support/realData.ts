import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {findDataFolder} from '../../scripts/dataFolder';

export const dataFolder = findDataFolder();

const casesFolder = dataFolder && path.join(dataFolder, '../cases');

export const readCases = name =>
  JSON.parse(readFileSync(path.join(casesFolder, name), 'utf8'));

/** Checks that need the archived directory and the model-labelled cases beside it. */
export function describeOnRealData(title, checks) {
  if (casesFolder && existsSync(casesFolder)) {
    describe(title, checks);
  } else {
    process.stderr.write(`Skipped, as the real data is absent: ${title}\n`);
    // eslint-disable-next-line jest/no-disabled-tests
    describe.skip(title, checks);
  }
}
