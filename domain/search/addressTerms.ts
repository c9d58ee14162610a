import {fold} from '../readings/fold';
import type {Catalogue} from './catalogue';
import {COST} from './costs';
import type {Query} from './query';
import {addRow, forEachRow, noRows} from './rowSet';
import type {Term} from './term';
import {tidy} from './tidy';

const UP_TO_HOUSE_NUMBER = /^.*(\d[巷弄之]?|[号楼])/;

/** Reads on from a district or street to a house number, as in a pasted address. */
export function addressTerms(
  {text}: Query,
  catalogue: Catalogue,
  words: Term[],
): Term[] {
  const to = UP_TO_HOUSE_NUMBER.exec(text)?.[0].length ?? 0;
  const before = words.filter(word => word.cost === COST.plain && word.to < to);
  const district = before.find(word => word.facet === 'district');
  const street = before.find(word => word.facet === 'street');
  // From the district only when a village or the like stands between it and the street.
  const isJoined = before.some(
    word => word.facet === 'district' && word.to === street?.from,
  );

  return [street, isJoined ? undefined : district].flatMap(word => {
    if (!word) {
      return [];
    }
    const typed = text.slice(word.from, to);
    const rows = noRows(catalogue.size);
    forEachRow(word.rows, row => {
      if (fold(tidy(catalogue.addresses()[row]!)).includes(typed)) {
        addRow(rows, row);
      }
    });
    return {facet: 'address', from: word.from, to, cost: COST.plain, rows};
  });
}
