import {COST} from './costs';
import type {Match} from './match';
import type {Nearness} from './nearness';
import {forEachRowInBlock} from './rowSet';

interface Ranked {
  row: number;
  cost: number;
  length: number;
}

const byRank = (a: Ranked, b: Ranked) =>
  a.cost - b.cost || a.length - b.length || a.row - b.row;

/** The first `count` allowed rows: better matches, then nearer ones, then lower rows. */
export function bestRows(
  {candidates, costOf, favoured}: Match,
  isAllowed: (row: number) => boolean,
  {ofRow, ofBlock, nearBlock}: Nearness,
  count: number,
): number[] {
  let kept: Ranked[] = [];
  /** The last of the first `count` so far. */
  let cutOff: Ranked | undefined;
  /** Beyond this, only a favoured row can make the cut. */
  let reach = Infinity;

  function trim() {
    kept = kept.sort(byRank).slice(0, count);
    cutOff = kept[count - 1];
    reach = cutOff && cutOff.cost <= COST.plain ? cutOff.length : Infinity;
  }

  function consider(row: number) {
    const ranked = {
      row,
      cost: isAllowed(row) ? costOf(row) : Infinity,
      length: ofRow(row),
    };
    if (ranked.cost < Infinity && (!cutOff || byRank(ranked, cutOff) < 0)) {
      if (kept.push(ranked) === 2 * count) {
        trim();
      }
    }
  }

  function considerIfNear(row: number) {
    if (ofRow(row) <= reach) {
      consider(row);
    }
  }

  function visit(block: number) {
    const rows = candidates[block]!;
    if (rows !== 0) {
      forEachRowInBlock(block, rows & favoured[block]!, consider);
      if (ofBlock(block) <= reach) {
        forEachRowInBlock(block, rows & ~favoured[block]!, considerIfNear);
      }
    }
  }

  // Outwards from the origin, so that the reach shrinks early.
  for (let step = 0; step < candidates.length; step++) {
    if (nearBlock + step < candidates.length) {
      visit(nearBlock + step);
    }
    if (nearBlock - step > 0) {
      visit(nearBlock - step - 1);
    }
  }
  trim();
  return kept.map(({row}) => row);
}
