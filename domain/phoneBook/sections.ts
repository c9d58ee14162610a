import type {FacilitySummary} from '../contract/facility';
import {fold, foldCharacter, isIdeograph} from '../readings/fold';
import {oncePer} from '../once';
import {readingOf} from '../readings/readingOf';
import {syllables} from '../readings/sounds';
import {append} from '../search/postings';
import type {Order, Section} from './format';

const OTHERS = '#';

/** Unicode has Zhuyin in dictionary order. Each character follows its sound, which keeps a surname together. */
function zhuyinKey({displayName}: FacilitySummary): string {
  const reading = readingOf(displayName);
  return Array.from(displayName, (character, at) => {
    const folded = foldCharacter(character);
    const syllable = isIdeograph(folded) && syllables().get(reading[at]!);
    return syllable ? `${syllable.zhuyin} ${folded}` : folded;
  }).join('');
}

const latinKey = ({nameEn}: FacilitySummary) =>
  nameEn.split(' ').map(fold).join(' ').trim().toUpperCase();

const ORDERS = {
  zhuyin: {keyOf: oncePer(zhuyinKey), letter: /^[ㄅ-ㄩ]/},
  latin: {keyOf: oncePer(latinKey), letter: /^[A-Z]/},
};

/** The rows under their first letter, with # last. */
export function sectionsOf(
  facilities: FacilitySummary[],
  order: Order,
): Section[] {
  const {keyOf, letter} = ORDERS[order];
  const rowsByTitle = new Map<string, number[]>();
  facilities
    .map((facility, row) => ({row, key: keyOf(facility), id: facility.id}))
    .sort((a, b) => ((a.key === b.key ? a.id < b.id : a.key < b.key) ? -1 : 1))
    .forEach(({row, key}) =>
      append(rowsByTitle, letter.exec(key)?.[0] ?? OTHERS, row),
    );
  return [...rowsByTitle]
    .map(([title, rows]) => ({title, rows}))
    .sort((a, b) => Number(a.title === OTHERS) - Number(b.title === OTHERS));
}
