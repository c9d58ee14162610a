import {readdir} from 'node:fs/promises';
import path from 'node:path';
import {PlainError} from '../PlainError';
import type {Queryable} from './pool';

/** Refuses a database that lacks any migration in `folder`. One that is ahead passes, as during a rolling release. */
export async function requireMigrations(db: Queryable, folder: string) {
  const {rows} = await db.query<{name: string}>('SELECT name FROM migrations');
  const missing = (await readdir(folder))
    .filter(file => file.endsWith('.sql'))
    .map(file => path.basename(file, '.sql'))
    .filter(name => !rows.some(applied => applied.name === name));
  if (missing.length > 0) {
    throw new PlainError(
      `The database lacks ${missing.join(', ')}. Run \`npm run migrate\` first.`,
    );
  }
}
