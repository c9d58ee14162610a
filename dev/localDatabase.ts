import {existsSync} from 'node:fs';
import {userInfo} from 'node:os';
import {escapeIdentifier} from 'pg';
import {openDatabase} from '../server/database/pool';

const SOCKET_FOLDERS = ['/var/run/postgresql', '/tmp'];

/** The local server as the current user, found as `psql` finds it: by its socket, else on localhost. */
export function localDatabaseUrl(name: string): string {
  const {PGHOST, PGUSER, PGPORT = '5432'} = process.env;
  const socketFolder = SOCKET_FOLDERS.find(folder =>
    existsSync(`${folder}/.s.PGSQL.${PGPORT}`),
  );
  const options = new URLSearchParams({
    host: PGHOST || socketFolder || 'localhost',
    user: PGUSER || userInfo().username,
  });
  return `postgresql:///${name}?${options}`;
}

/** Another database on the same server. */
export const siblingDatabaseUrl = (url: string, name: string) =>
  url.replace(/^(\w+:\/\/[^/?]*)[^?]*/, (_, server) => `${server}/${name}`);

async function administer(serverUrl: string, statement: string) {
  const db = openDatabase(siblingDatabaseUrl(serverUrl, 'postgres'));
  try {
    await db.query(statement);
  } finally {
    await db.end();
  }
}

/** Built from template0 as UTF-8, whatever the server's default is, unless `template` names a database to copy. */
export const createDatabase = (
  serverUrl: string,
  name: string,
  template = 'template0',
) =>
  administer(
    serverUrl,
    `CREATE DATABASE ${escapeIdentifier(name)} TEMPLATE ${escapeIdentifier(template)} ENCODING 'UTF8' LOCALE 'C'`,
  );

export const dropDatabase = (serverUrl: string, name: string) =>
  administer(
    serverUrl,
    `DROP DATABASE IF EXISTS ${escapeIdentifier(name)} WITH (FORCE)`,
  );
