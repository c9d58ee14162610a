import {readdir} from 'node:fs/promises';
import path from 'node:path';
import {PlainError} from '../PlainError';
import type {Queryable} from './pool';

export async function requireMigratable(db: Queryable) {
  const {
    rows: [database],
  } = await db.query<{encoding: string; mayCreate: boolean | null}>(
    `SELECT current_setting('server_encoding') AS encoding,
            has_schema_privilege(current_schema(), 'CREATE') AS "mayCreate"`,
  );
  // Under another encoding, length checks count bytes and would refuse valid Chinese text.
  if (database?.encoding !== 'UTF8') {
    throw new PlainError(
      `The database's encoding is ${database?.encoding}, not UTF8. Create it again with \`createdb -T template0 -E UTF8 NAME\`.`,
    );
  }
  if (!database.mayCreate) {
    throw new PlainError(
      "This PostgreSQL role may not create tables in the database. Name the database's owner in DATABASE_URL.",
    );
  }
}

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
