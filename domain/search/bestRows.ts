import type {Match} from './match';
import {forEachRow} from './rowSet';

interface Ranked {
  row: number;
  cost: number;
  farness: number;
}

const byRank = (a: Ranked, b: Ranked) =>
  a.cost - b.cost || a.farness - b.farness || a.row - b.row;

/** The first `count` allowed rows: better matches, then nearer ones, then lower rows. */
export function bestRows(
  {candidates, costOf, floor}: Match,
  isAllowed: (row: number) => boolean,
  farnessOf: (row: number) => number,
  count: number,
): number[] {
  let kept: Ranked[] = [];
  let last: Ranked = {row: 0, cost: Infinity, farness: -Infinity};
  const trim = () => (kept = kept.sort(byRank).slice(0, count));

  function consider(row: number, farness: number) {
    const cost = isAllowed(row) ? costOf(row) : Infinity;
    if (cost < last.cost || (cost === last.cost && farness < last.farness)) {
      kept.push({row, cost, farness});
      if (kept.length === 2 * count) {
        last = trim()[count - 1]!;
      }
    }
  }

  forEachRow(candidates, row => {
    const farness = farnessOf(row);
    // Once enough rows match as well as any can, farther ones need no scoring.
    if (last.cost > floor || farness < last.farness) {
      consider(row, farness);
    }
  });
  return trim().map(({row}) => row);
}
