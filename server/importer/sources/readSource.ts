import {createHash} from 'node:crypto';
import {PlainError} from '../../PlainError';
import {readJson} from './json';
import {readList} from './list';
import {readLines, type Bytes} from './readLines';
import {readRecords} from './records';
import {readSessions, WEEK_COLUMN} from './sessions';
import type {Source} from './source';
import {readTable} from './table';

const isRecord = (line: string) =>
  line.trimStart().startsWith('{') && line.includes('"hosP_');

async function* chain(first: string[], rest: AsyncIterable<string>) {
  yield* first;
  yield* rest;
}

async function readByContent(
  file: string,
  bytes: Bytes,
  today: string,
): Promise<Source> {
  const lines = readLines(bytes);
  const read: string[] = [];
  for await (const line of lines) {
    read.push(line);
    // Records are by far the largest format, so they are never held whole.
    if (isRecord(line)) {
      return await readRecords(file, chain(read, lines));
    }
  }

  const text = read.join('\n');
  if (!text.trim()) {
    throw new PlainError('it is empty.');
  }
  if (/^\s*[{[]/.test(text)) {
    return readJson(file, text);
  }
  const table = readTable(text);
  if (table.columns.includes(WEEK_COLUMN)) {
    return {format: 'sessions', ...(await readSessions(file, table))};
  }
  const checksum = createHash('sha256').update(text).digest('hex');
  return {format: 'list', checksum, ...(await readList(file, table, today))};
}

/** Reads any of the Administration's files. `today` is Taiwan's date, for contracts that end. */
export async function readSource(
  file: string,
  bytes: Bytes,
  today: string,
): Promise<Source> {
  try {
    return await readByContent(file, bytes, today);
  } catch (error) {
    throw error instanceof PlainError
      ? new PlainError(`Cannot read ${file}: ${error.message}`)
      : error;
  }
}
