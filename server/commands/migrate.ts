import {migrate} from '../database/migrate';
import {openDatabase} from '../database/pool';
import {databaseSettings, readSettings} from '../settings';
import {runCommand} from './runCommand';

runCommand(async () => {
  const db = openDatabase(readSettings(databaseSettings).DATABASE_URL);
  const applied = await migrate(db);
  await db.end();
  console.log(
    applied.length > 0
      ? `Applied ${applied.join(', ')}.`
      : 'The database is up to date.',
  );
});
