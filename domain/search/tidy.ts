import {fold} from '../readings/fold';
import {FILLER_WORDS} from '../vocabulary/searchWords';

const FILLERS = new RegExp(
  `${FILLER_WORDS.zh.replace(/ /g, '|')}|\\b(${FILLER_WORDS.en.replace(/, /g, '|')})\\b`,
  'gi',
);
const COUNTRY_CODE = /\+\s*(886[\s()-]*0?|88?$)/;
const EXTENSION = /(\d)\s*(#|ext\.?|分機|轉)\s*\d*$/i;
const STREET_SECTION = /[1-9](?=段)/g;

/** Drops what is typed but never stored, and writes numbers as they are stored. */
export function tidy(typed: string): string {
  const text = typed
    .normalize('NFKC')
    .replace(COUNTRY_CODE, '0')
    .replace(EXTENSION, '$1')
    .replace(STREET_SECTION, digit => '一二三四五六七八九'[Number(digit) - 1]!);
  return text.replace(FILLERS, ' ').trim() || text.trim();
}

/** Most names are one plain word, which spares a phone the general way thousands of times. */
export const englishKey = (phrase: string) =>
  /^[a-z]+$/i.test(phrase) ? phrase.toLowerCase() : fold(tidy(phrase));
