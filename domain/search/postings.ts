import {addRow, addRows, noRows, type RowSet} from './rowSet';

/** Which rows have each key. A rare key keeps a list, and a common one a set. */
export class Postings<Key> {
  private readonly size: number;
  private readonly rowsByKey = new Map<Key, number[] | RowSet>();

  constructor(size: number, keysOf: (row: number) => ArrayLike<Key>) {
    this.size = size;
    const lists = new Map<Key, number[]>();
    for (let row = 0; row < size; row++) {
      const keys = keysOf(row);
      for (let at = 0; at < keys.length; at++) {
        append(lists, keys[at]!, row);
      }
    }
    lists.forEach((list, key) => {
      this.rowsByKey.set(key, list);
      if (list.length > size / 64) {
        this.rowsByKey.set(key, this.rowsOf([key]));
      }
    });
  }

  keys = () => [...this.rowsByKey.keys()];

  /** The rows with any of the keys, added to `rows` if that is given. */
  rowsOf(keys: Iterable<Key>, rows = noRows(this.size)): RowSet {
    for (const key of keys) {
      const found = this.rowsByKey.get(key) ?? [];
      if (Array.isArray(found)) {
        found.forEach(row => addRow(rows, row));
      } else {
        addRows(rows, found);
      }
    }
    return rows;
  }
}

export function append<Key, Item>(
  lists: Map<Key, Item[]>,
  key: Key,
  item: Item,
) {
  const list = lists.get(key);
  if (list) {
    list.push(item);
  } else {
    lists.set(key, [item]);
  }
}

/** Postings for the few keys that take a scan, each made when it is first asked for. */
export function scannedPostings(
  size: number,
  has: (row: number, key: string) => boolean,
) {
  const rowsByKey = new Map<string, RowSet>();
  function scan(key: string) {
    const rows = noRows(size);
    for (let row = 0; row < size; row++) {
      if (has(row, key)) {
        addRow(rows, row);
      }
    }
    rowsByKey.set(key, rows);
    return rows;
  }
  return {
    rowsOf: (keys: string[], rows: RowSet) =>
      keys.forEach(key => addRows(rows, rowsByKey.get(key) ?? scan(key))),
  };
}
