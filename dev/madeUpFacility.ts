import type {Facility} from '../domain/contract/facility';
import {columnOf} from '../server/database/columnOf';
import type {Queryable} from '../server/database/pool';
import {nameFacility} from '../server/importer/names';
import {UNKNOWN_DETAILS} from '../server/importer/place';

export const SAMPLE_SOURCE = 'sample';
export const SIMULATOR_SOURCE = 'simulator';

export type MadeUpFacility = Omit<Facility, 'updatedAt'>;

export type Site = Pick<
  Facility,
  'regionCode' | 'district' | 'street' | 'address' | 'lat' | 'lng'
>;

/** What a place is, wherever it stands. */
export type Practice = Pick<Facility, 'type' | 'name'> &
  Partial<MadeUpFacility>;

export const madeUpFacility = (
  given: Pick<Facility, 'id' | 'source'> & Site & Practice,
): MadeUpFacility => ({
  ...UNKNOWN_DETAILS,
  hours: [],
  listed: false,
  verified: false,
  bookingEnabled: false,
  closed: false,
  hospitalLevel: null,
  ...nameFacility(given),
  ...given,
});

/** One statement, so either all of them are stored or none. */
export async function insertFacilities(
  db: Queryable,
  facilities: MadeUpFacility[],
) {
  const fields = Object.keys(facilities[0]!) as (keyof MadeUpFacility)[];
  const columns = fields.map(columnOf);
  const rows = facilities.map(facility =>
    Object.fromEntries(fields.map((field, i) => [columns[i], facility[field]])),
  );
  await db.query(
    `INSERT INTO facilities (${columns})
     SELECT ${columns} FROM json_populate_recordset(NULL::facilities, $1)
     ON CONFLICT (id) DO NOTHING`,
    [JSON.stringify(rows)],
  );
}

/** Where the places in a database came from; empty before a directory is loaded. */
export async function sourcesIn(db: Queryable) {
  const {rows} = await db.query<{source: string}>(
    'SELECT DISTINCT source FROM facilities',
  );
  return new Set(rows.map(({source}) => source));
}
