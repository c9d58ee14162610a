import {NHI_SOURCE} from '../../domain/contract/facility';
import {columnOf} from '../database/columnOf';
import type {Queryable} from '../database/pool';
import {PlainError} from '../PlainError';
import {PLACE_FIELDS, type Place, type Places} from './place';

const ROWS_PER_STATEMENT = 2000;

const COLUMNS = PLACE_FIELDS.map(columnOf);

const SELECT_PLACES = `
  SELECT ${PLACE_FIELDS.map(field => `${columnOf(field)} AS "${field}"`)}
  FROM facilities WHERE source = $1`;

const UPSERT_PLACES = `
  INSERT INTO facilities (${COLUMNS}, source)
  SELECT ${COLUMNS}, $2 FROM json_populate_recordset(NULL::facilities, $1)
  ON CONFLICT (id) DO UPDATE
  SET ${COLUMNS.filter(column => column !== 'id').map(column => `${column} = excluded.${column}`)}, updated_at = now()
  WHERE facilities.source = $2`;

/** Waits for any other import to end, and keeps later ones out until this transaction does. */
export async function lockDirectory(client: Queryable): Promise<void> {
  await client.query("SELECT pg_advisory_xact_lock(hashtext('import'))");
}

export async function refuseSample(client: Queryable): Promise<void> {
  const {rowCount} = await client.query(
    "SELECT FROM facilities WHERE source = 'sample' LIMIT 1",
  );
  if (rowCount) {
    throw new PlainError(
      'This database holds the made-up sample directory, which must not mix with real places. Set DATABASE_URL to another database.',
    );
  }
}

export async function loadPlaces(client: Queryable): Promise<Places> {
  const {rows} = await client.query<Place>(SELECT_PLACES, [NHI_SOURCE]);
  return new Map(rows.map(place => [place.id, place]));
}

const toRow = (place: Place) =>
  Object.fromEntries(
    PLACE_FIELDS.map((field, at) => [COLUMNS[at], place[field]]),
  );

export async function savePlaces(
  client: Queryable,
  places: Place[],
): Promise<void> {
  for (let start = 0; start < places.length; start += ROWS_PER_STATEMENT) {
    const rows = places.slice(start, start + ROWS_PER_STATEMENT).map(toRow);
    await client.query(UPSERT_PLACES, [JSON.stringify(rows), NHI_SOURCE]);
  }
}
