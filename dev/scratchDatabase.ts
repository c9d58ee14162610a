import {randomBytes} from 'node:crypto';
import {openDatabase} from '../server/database/pool';
import {
  createDatabase,
  dropDatabase,
  localDatabaseUrl,
  siblingDatabaseUrl,
} from './localDatabase';

/** A throw-away database beside the one that DATABASE_URL names, for tests and benchmarks. */
export async function createScratchDatabase(template?: string) {
  const serverUrl = process.env.DATABASE_URL || localDatabaseUrl('postgres');
  const name = `zhenhao_scratch_${randomBytes(6).toString('hex')}`;
  await createDatabase(serverUrl, name, template);
  const url = siblingDatabaseUrl(serverUrl, name);
  const db = openDatabase(url);
  return {
    name,
    url,
    db,
    async drop() {
      await db.end();
      await dropDatabase(serverUrl, name);
    },
  };
}
