import {fold} from '../readings/fold';
import type {Catalogue} from './catalogue';
import {COST} from './costs';
import type {Query} from './query';
import {addRow, forEachRow, keepRows, noRows} from './rowSet';
import type {Term} from './term';
import {tidy} from './tidy';

const HOUSE_NUMBER = /^(\d+[巷弄之号]?)+/;

/** Reads a street followed by a house number, or by the start of one. */
export function addressTerms(
  {text}: Query,
  catalogue: Catalogue,
  words: Term[],
): Term[] {
  const exact = words.filter(word => word.cost === COST.plain);
  const street = exact.find(
    word => word.facet === 'street' && HOUSE_NUMBER.test(text.slice(word.to)),
  );
  if (!street) {
    return [];
  }
  const number = HOUSE_NUMBER.exec(text.slice(street.to))![0].replace(
    /号.+/,
    '号',
  );
  const to = street.to + number.length;
  const typed = text.slice(street.from, to).replace(/之/g, '');

  const rows = noRows(catalogue.size);
  forEachRow(street.rows, row => {
    const address = fold(tidy(catalogue.addresses()[row]!));
    if (address.replace(/之/g, '').includes(typed)) {
      addRow(rows, row);
    }
  });
  const house: Term = {
    facet: 'address',
    from: street.from,
    to,
    cost: COST.plain,
    rows,
  };
  if (!number.endsWith('号')) {
    return [house];
  }

  // A pasted address may also hold a postcode, a village or a floor that the directory omits.
  const pasted = {
    ...house,
    from: 0,
    to: text.length,
    cost: COST.pastedAddress,
    rows: rows.slice(),
  };
  const district = exact.find(
    word =>
      word.facet === 'district' &&
      word.to <= street.from &&
      /[区乡镇市]/.test(text[word.to - 1]!),
  );
  if (district) {
    keepRows(pasted.rows, district.rows);
  }
  return [house, pasted];
}
