import {openDatabase} from '../database/pool';
import {importFiles} from '../importer/importFiles';
import {describeSummary} from '../importer/summary';
import {PlainError} from '../PlainError';
import {databaseSettings, readSettings} from '../settings';
import {runCommand} from './runCommand';

runCommand(async () => {
  const files = process.argv.slice(2);
  if (files.length === 0 || files.some(file => file.startsWith('--'))) {
    throw new PlainError(
      'Usage: npm run import -- FILE...\ndocs/data.md describes the files, and npm run download fetches them.',
    );
  }
  const db = openDatabase(readSettings(databaseSettings).DATABASE_URL);
  const summary = await importFiles(db, files, {onProgress: console.log});
  await db.end();
  console.log(describeSummary(summary));
});
