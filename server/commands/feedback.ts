import {parseArgs} from 'node:util';
import {z} from 'zod';
import {calendarDate, numberParameter} from '../../domain/contract/fields';
import {openDatabase} from '../database/pool';
import {feedbackReport} from '../feedback/report';
import {PlainError} from '../PlainError';
import {databaseSettings, readSettings} from '../settings';
import {runCommand} from './runCommand';

const choices = z.object({
  since: calendarDate.optional(),
  limit: numberParameter(z.int().min(1)).default(100),
});

function readChoices() {
  try {
    const {values} = parseArgs({
      options: {since: {type: 'string'}, limit: {type: 'string'}},
    });
    return choices.parse(values);
  } catch {
    throw new PlainError(
      'Usage: npm run feedback -- [--since YYYY-MM-DD] [--limit COUNT]',
    );
  }
}

runCommand(async () => {
  const chosen = readChoices();
  const db = openDatabase(readSettings(databaseSettings).DATABASE_URL);
  console.log(await feedbackReport(db, chosen));
  await db.end();
});
