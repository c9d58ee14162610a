/** A set of row numbers, one bit each. Sets that meet have the same size. */
export type RowSet = Int32Array;

export const noRows = (size: number): RowSet =>
  new Int32Array(Math.ceil(size / 32));

export function allRows(size: number): RowSet {
  const rows = noRows(size).fill(-1);
  if (size % 32) {
    rows[rows.length - 1] = ~(-1 << (size % 32));
  }
  return rows;
}

export function addRow(rows: RowSet, row: number) {
  rows[row >> 5]! |= 1 << (row & 31);
}

export const hasRow = (rows: RowSet, row: number) =>
  (rows[row >> 5]! & (1 << (row & 31))) !== 0;

export function addRows(rows: RowSet, more: RowSet) {
  for (let word = 0; word < rows.length; word++) {
    rows[word]! |= more[word]!;
  }
}

export function addCommonRows(rows: RowSet, a: RowSet, b: RowSet) {
  for (let word = 0; word < rows.length; word++) {
    rows[word]! |= a[word]! & b[word]!;
  }
}

export function keepRows(rows: RowSet, allowed: RowSet) {
  for (let word = 0; word < rows.length; word++) {
    rows[word]! &= allowed[word]!;
  }
}

/** Visits the rows in rising order. */
export function forEachRow(rows: RowSet, visit: (row: number) => void) {
  for (let word = 0; word < rows.length; word++) {
    for (let bits = rows[word]!; bits !== 0; bits &= bits - 1) {
      visit(word * 32 + 31 - Math.clz32(bits & -bits));
    }
  }
}
