import path from 'node:path';
import {runner} from 'node-pg-migrate';
import {PlainError} from '../PlainError';
import type {Database, Queryable} from './pool';

const quiet = () => {};

/** Under another encoding, length checks count bytes and would refuse valid Chinese text. */
async function requireUtf8(db: Queryable) {
  const {rows} = await db.query<{server_encoding: string}>(
    'SHOW server_encoding',
  );
  const encoding = rows[0]?.server_encoding;
  if (encoding !== 'UTF8') {
    throw new PlainError(
      `The database's encoding is ${encoding}, not UTF8. Create it again with \`createdb -T template0 -E UTF8 NAME\`.`,
    );
  }
}

/** Applies the pending migrations in one transaction, and returns their names. */
export async function migrate(db: Database): Promise<string[]> {
  await requireUtf8(db);
  const client = await db.connect();
  try {
    const applied = await runner({
      dbClient: client,
      dir: path.join(__dirname, '../migrations'),
      migrationsTable: 'migrations',
      direction: 'up',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      logger: {info: quiet, warn: quiet, error: quiet},
    });
    return applied.map(migration => migration.name);
  } finally {
    client.release();
  }
}
