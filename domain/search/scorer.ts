import type {Catalogue} from './catalogue';
import {COST} from './costs';
import {follower} from './follow';
import {createPlacing, type Run} from './placing';
import type {Query} from './query';
import {addRows, hasRow, type RowSet} from './rowSet';
import type {Term} from './term';

export interface Scorer {
  /** The only rows that can cost less than plain. */
  favoured: RowSet;
  /** Infinity when the row does not match. */
  costOf(row: number): number;
}

const NO_MATCH = COST.limit + 1;

/**
 * A row's cost is that of the cheapest way to cover the whole query with terms that
 * describe it and runs of its names. `terms` are grouped by where they start, and
 * only the names of `named` rows are worth reading.
 */
export function createScorer(
  catalogue: Catalogue,
  query: Query,
  terms: Term[][],
  named: RowSet,
): Scorer {
  const {length} = query.text;
  const allNames = catalogue.names();
  const allSounds = catalogue.sounds();
  const {favoured, costOf: costOfPlacing} = createPlacing(
    catalogue,
    query,
    terms,
  );
  terms[0]
    ?.filter(term => term.cost < COST.plain)
    .forEach(term => addRows(favoured, term.rows));

  // Shared by every row and run, as making them anew would be most of the work.
  const run: Run = {
    row: 0,
    names: '',
    from: 0,
    to: 0,
    start: 0,
    end: 0,
    typingCost: 0,
  };
  const cheapestUpTo = new Int32Array(length + 1);

  function cover(from: number, to: number, cost: number) {
    if (cheapestUpTo[from]! + cost < cheapestUpTo[to]!) {
      cheapestUpTo[to] = cheapestUpTo[from]! + cost;
    }
  }

  const follow = follower(query.steps, (to, end, typingCost) => {
    run.to = to;
    run.end = end;
    run.typingCost = typingCost;
    cover(run.from, to, typingCost + costOfPlacing(run));
  });

  function coverWithTerms(row: number, from: number) {
    const starting = terms[from]!;
    for (let at = 0; at < starting.length; at++) {
      const term = starting[at]!;
      if (hasRow(term.rows, row)) {
        cover(from, term.to, term.cost);
      }
    }
  }

  function coverWithNames(row: number, from: number) {
    const names = allNames[row]!;
    const sounds = allSounds[row]!;
    run.row = row;
    run.names = names;
    run.from = from;
    for (let start = 0; start < names.length; start++) {
      run.start = start;
      follow(names, sounds, from, start);
    }
  }

  function cheapestCover(row: number, withNames: boolean) {
    cheapestUpTo.fill(NO_MATCH)[0] = 0;
    for (let from = 0; from < length; from++) {
      // Only a run from the query's start can cost less than nothing.
      if (cheapestUpTo[from]! < cheapestUpTo[length]!) {
        coverWithTerms(row, from);
        if (withNames) {
          coverWithNames(row, from);
        }
      }
    }
    return cheapestUpTo[length]!;
  }

  const startsWithPlainTerm = terms[0]?.some(term => term.cost === COST.plain);

  function costOf(row: number) {
    const isNamed = hasRow(named, row);
    // The thousands that match 牙醫診所 by its words need no look at their names.
    if (
      isNamed &&
      startsWithPlainTerm &&
      !hasRow(favoured, row) &&
      cheapestCover(row, false) === COST.plain
    ) {
      return COST.plain;
    }
    const cost = cheapestCover(row, isNamed);
    return cost < NO_MATCH ? cost : Infinity;
  }

  return {favoured, costOf};
}
