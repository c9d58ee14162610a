import type {Catalogue} from './catalogue';
import type {Step} from './query';
import {addCommonRows, allRows, isEmpty, noRows, type RowSet} from './rowSet';
import type {Term} from './term';

interface Narrowed {
  /** The rows that hold something for every part of the query, in any order. No other row can match. */
  candidates: RowSet;
  /** The rows whose names hold any of it. */
  named: RowSet;
}

export function candidatesOf(
  {size, by}: Catalogue,
  steps: Step[][],
  terms: Term[][],
): Narrowed {
  const reaching = [allRows(size)];
  const named = noRows(size);
  const holding = noRows(size);
  steps.forEach((options, from) => {
    const rows = reaching[from];
    if (!rows || isEmpty(rows)) {
      return;
    }
    for (const {characters, sounds, to} of options) {
      by.character().rowsOf(characters, holding.fill(0));
      if (sounds) {
        by.sound().rowsOf(sounds, holding);
      }
      addCommonRows((reaching[to] ??= noRows(size)), rows, holding);
      addCommonRows(named, rows, holding);
    }
    for (const term of terms[from]!) {
      addCommonRows((reaching[term.to] ??= noRows(size)), rows, term.rows);
    }
  });
  const candidates =
    (steps.length > 0 && reaching[steps.length]) || noRows(size);
  return {candidates, named};
}
