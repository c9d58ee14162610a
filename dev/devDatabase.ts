import {Client} from 'pg';
import {faultOf} from '../server/database/isDatabaseAway';
import {openDatabase, type Database} from '../server/database/pool';
import {createDatabase} from './localDatabase';

const NO_SUCH_DATABASE = '3D000';

export async function openOrCreateDatabase(url: string): Promise<Database> {
  const db = openDatabase(url);
  try {
    await db.query('SELECT');
  } catch (error) {
    if (faultOf(error).code !== NO_SUCH_DATABASE) {
      throw error;
    }
    await createDatabase(url, new Client(url).database!);
  }
  return db;
}
