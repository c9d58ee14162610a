/** A set of row numbers, one bit each. Sets that meet have the same size. */
export type RowSet = Int32Array;

/** The rows in each element of a set. */
export const BLOCK_SIZE = 32;

export const noRows = (size: number): RowSet =>
  new Int32Array(Math.ceil(size / BLOCK_SIZE));

export function allRows(size: number): RowSet {
  const rows = noRows(size).fill(-1);
  if (size % BLOCK_SIZE) {
    rows[rows.length - 1] = ~(-1 << (size % BLOCK_SIZE));
  }
  return rows;
}

export function addRow(rows: RowSet, row: number) {
  rows[row >> 5]! |= 1 << (row & 31);
}

export const hasRow = (rows: RowSet, row: number) =>
  (rows[row >> 5]! & (1 << (row & 31))) !== 0;

/** The blocks that hold any row. */
export function blocksOf(rows: RowSet): number[] {
  const blocks = [];
  for (let block = 0; block < rows.length; block++) {
    if (rows[block] !== 0) {
      blocks.push(block);
    }
  }
  return blocks;
}

export function addRows(rows: RowSet, more: RowSet) {
  for (let block = 0; block < rows.length; block++) {
    rows[block]! |= more[block]!;
  }
}

/** Adds the rows of these blocks that are in both `a` and `b`. */
export function addCommonRows(
  rows: RowSet,
  a: RowSet,
  b: RowSet,
  blocks: number[],
) {
  for (let at = 0; at < blocks.length; at++) {
    const block = blocks[at]!;
    rows[block]! |= a[block]! & b[block]!;
  }
}

export function keepRows(rows: RowSet, allowed: RowSet) {
  for (let block = 0; block < rows.length; block++) {
    rows[block]! &= allowed[block]!;
  }
}

export function forEachRowInBlock(
  block: number,
  rows: number,
  visit: (row: number) => void,
) {
  for (let left = rows; left !== 0; left &= left - 1) {
    visit((block + 1) * BLOCK_SIZE - 1 - Math.clz32(left & -left));
  }
}

/** Visits the rows in rising order. */
export function forEachRow(rows: RowSet, visit: (row: number) => void) {
  for (let block = 0; block < rows.length; block++) {
    forEachRowInBlock(block, rows[block]!, visit);
  }
}
