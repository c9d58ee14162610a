import type {Catalogue} from './catalogue';
import {COST} from './costs';
import type {Query} from './query';
import {addRow, allRows, forEachRow, keepRows, noRows} from './rowSet';
import type {Term} from './term';

const LONGEST_AREA_CODE = 4;
const SHORTEST_AMONG_WORDS = 3;

// Without a plus, 886 is the country code only before a full number: Hengchun's lines start with it.
const DIALLED_FROM_ABROAD = /^(00\d?)?8860?(?=\d{7})/;

export function digitPairs(digits: string): number[] {
  const pairs = [];
  for (let at = 1; at < digits.length; at++) {
    pairs.push((digits.charCodeAt(at - 1) << 8) | digits.charCodeAt(at));
  }
  return pairs;
}

/** Reads the query's last digits as a phone number, or part of one. */
export function phoneTerms({text}: Query, catalogue: Catalogue): Term[] {
  const [, typed, after] = /(\d+)(\D*)$/.exec(text) ?? [];
  if (!typed || (after && typed.length < SHORTEST_AMONG_WORDS)) {
    return [];
  }
  const from = text.lastIndexOf(typed);
  const termAt = (cost: number): Term => ({
    facet: 'phone',
    from,
    to: from + typed.length,
    cost,
    rows: noRows(catalogue.size),
  });
  const whole = termAt(typed === text ? COST.wholeName : COST.plain);
  const start = termAt(COST.startOfPhone);
  const inside = termAt(COST.insidePhone);

  const digits = typed.replace(DIALLED_FROM_ABROAD, '0');
  const phones = catalogue.phones();
  const likely = allRows(catalogue.size);
  const holding = noRows(catalogue.size);
  for (const pair of digitPairs(digits)) {
    keepRows(likely, catalogue.by.digitPair().rowsOf([pair], holding.fill(0)));
  }
  forEachRow(likely, row => {
    const at = phones[row]!.indexOf(digits);
    if (at > LONGEST_AREA_CODE) {
      addRow(inside.rows, row);
    } else if (at >= 0) {
      addRow(
        (at + digits.length === phones[row]!.length ? whole : start).rows,
        row,
      );
    }
  });
  return [whole, start, inside];
}
