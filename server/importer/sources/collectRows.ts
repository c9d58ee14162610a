import {PlainError} from '../../PlainError';
import {readCode} from './cells';
import type {Rows} from './source';

/** Why a row is left out. `expected` ones, such as a laboratory, are no fault of the file. */
export class Skip {
  constructor(
    readonly reason: string,
    readonly expected = false,
  ) {}
}

export const otherKind = (kind: string) =>
  new Skip(
    kind
      ? `not a clinic, pharmacy or hospital (${kind})`
      : 'no type of facility',
    kind !== '',
  );

export interface RawRow<Fields> {
  at: string;
  code?: string;
  fields: Fields | Skip;
}

/** Reads each row, noting why any is skipped. A file of nothing but faults is refused. */
export async function collectRows<Fields, Value>(
  file: string,
  rawRows: AsyncIterable<RawRow<Fields>> | Iterable<RawRow<Fields>>,
  read: (id: string, fields: Fields) => Value | Skip,
): Promise<Rows<Value>> {
  const result: Rows<Value> = {file, rows: [], skipped: [], codes: []};
  let faults = 0;

  function readRow({code = '', fields}: RawRow<Fields>) {
    const id = readCode(code);
    result.codes.push(id);
    if (fields instanceof Skip) {
      return fields;
    }
    return id
      ? read(id, fields)
      : new Skip('the code is not ten letters and digits');
  }

  for await (const row of rawRows) {
    const {at} = row;
    try {
      const value = readRow(row);
      if (value instanceof Skip) {
        result.skipped.push({file, at, reason: value.reason});
        faults += value.expected ? 0 : 1;
      } else {
        result.rows.push({at, value});
      }
    } catch (error) {
      throw error instanceof PlainError
        ? new PlainError(`${at}: ${error.message}`)
        : error;
    }
  }

  if (faults === result.codes.length) {
    const [first] = result.skipped;
    throw new PlainError(
      first
        ? `no row can be read. On ${first.at}: ${first.reason}.`
        : 'it has no rows.',
    );
  }
  return result;
}
