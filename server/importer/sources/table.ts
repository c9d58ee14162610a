import {CsvError, parse} from 'csv-parse/sync';
import {PlainError} from '../../PlainError';
import {cleanText} from './cells';
import {Skip, type RawRow} from './collectRows';
import {CUT_OFF} from './readLines';

const CODE_COLUMN = '醫事機構代碼';
const SEPARATOR = new RegExp(
  `${CODE_COLUMN}[^\\S\\t\\r\\n]*"? *([,;\\t|])|([,;\\t|])[ "]{0,4}${CODE_COLUMN}`,
);

/** A row's text in the named column; undefined where the file has no such column. */
export type Cells = (column: string) => string | undefined;

export interface Table {
  columns: string[];
  rows: Iterable<RawRow<Cells>>;
}

interface Line {
  number: number;
  cells: string[];
}

function parseLines(text: string, delimiter: string): Line[] {
  const lines: Line[] = [];
  try {
    parse(text, {
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      ltrim: delimiter !== '\t',
      skip_records_with_empty_values: true,
      on_record(cells, info) {
        lines.push({number: info.lines, cells: cells.map(cleanText)});
        return null;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) {
      throw error;
    }
    throw new PlainError(
      error.code === 'CSV_QUOTE_NOT_CLOSED'
        ? `a quotation mark after line ${lines.at(-1)?.number ?? 0} is never closed. ${CUT_OFF}`
        : `it is not valid CSV. ${error.message}`,
    );
  }
  return lines;
}

function* rowsUnder(columns: string[], lines: Line[]): Table['rows'] {
  const width = columns.length - [...columns].reverse().findIndex(Boolean);
  for (const {number, cells} of lines) {
    const cell: Cells = column => cells[columns.indexOf(column)];
    const code = cell(CODE_COLUMN);
    // Files joined end to end repeat their header.
    if (code !== CODE_COLUMN) {
      yield {
        at: `line ${number}`,
        code,
        fields: cells.slice(width).some(Boolean)
          ? new Skip('more cells than the header has')
          : cell,
      };
    }
  }
}

/** One of the Administration's CSV files, with any separator and any titles above its header. */
export function readTable(text: string): Table {
  const [, after, before] = SEPARATOR.exec(text) ?? [];
  const separator = after ?? before;
  const lines = separator ? parseLines(text, separator) : [];
  const headerAt = lines.findIndex(line => line.cells.includes(CODE_COLUMN));
  const columns = lines[headerAt]?.cells;
  const last = lines.at(-1);
  if (!columns || !last) {
    throw new PlainError(
      `it is not one of the NHI Administration's files: no header row has the column ${CODE_COLUMN}.`,
    );
  }
  if (last.cells.length < columns.length && !/[\r\n]/.test(text.slice(-1))) {
    throw new PlainError(`line ${last.number} stops short. ${CUT_OFF}`);
  }
  const twice = columns.find((name, at) => name && columns.indexOf(name) < at);
  if (twice) {
    throw new PlainError(`it has two columns named ${twice}. Remove one.`);
  }
  return {columns, rows: rowsUnder(columns, lines.slice(headerAt + 1))};
}

export function requireColumns({columns}: Table, required: string[]): void {
  const missing = required.filter(column => !columns.includes(column));
  if (missing.length > 0) {
    throw new PlainError(`its header lacks ${missing.join(', ')}.`);
  }
}
