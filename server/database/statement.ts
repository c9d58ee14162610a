import type {QueryResultRow} from 'pg';
import type {Queryable} from './pool';

/** A query that each connection plans once. Its name must be unique in the server. */
export const statement =
  <Values extends unknown[], Row extends QueryResultRow = never>(
    name: string,
    text: string,
  ) =>
  async (db: Queryable, ...values: Values) =>
    (await db.query<Row, unknown[]>({name, text, values})).rows;

/** A statement that always gives exactly one row. */
export function rowStatement<
  Values extends unknown[],
  Row extends QueryResultRow,
>(name: string, text: string) {
  const run = statement<Values, Row>(name, text);
  return async (db: Queryable, ...values: Values) => {
    const [row] = await run(db, ...values);
    if (!row) {
      throw new Error(`${name} gave no row`);
    }
    return row;
  };
}

/** Selects an instant as the API writes it, which spares a long list the driver's date parser. */
export const isoInstant = (column: string) =>
  `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
