import path from 'node:path';
import {runner} from 'node-pg-migrate';
import type {Database} from './pool';
import {requireMigratable} from './requirements';

const quiet = () => {};

/** Applies the pending migrations in one transaction, and returns their names. */
export async function migrate(db: Database): Promise<string[]> {
  await requireMigratable(db);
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
