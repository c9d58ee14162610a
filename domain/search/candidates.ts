import type {Catalogue} from './catalogue';
import type {Step} from './query';
import {addCommonRows, allRows, blocksOf, noRows, type RowSet} from './rowSet';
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
    const blocks = rows ? blocksOf(rows) : [];
    if (!rows || blocks.length === 0) {
      return;
    }
    const reach = (to: number, through: RowSet) =>
      addCommonRows((reaching[to] ??= noRows(size)), rows, through, blocks);

    options.forEach(({characters, sounds, to}, option) => {
      by.character().rowsOf(characters, holding);
      if (sounds) {
        by.sound().rowsOf(sounds, holding);
      }
      // A character and its homophones take one pass together.
      if (options[option + 1]?.to !== to) {
        reach(to, holding);
        addCommonRows(named, rows, holding, blocks);
        holding.fill(0);
      }
    });
    terms[from]!.forEach(term => reach(term.to, term.rows));
  });
  const candidates =
    (steps.length > 0 && reaching[steps.length]) || noRows(size);
  return {candidates, named};
}
