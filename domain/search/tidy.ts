import {fold} from '../readings/fold';
import {once} from '../once';
import {FILLER_WORDS} from '../vocabulary/phraseWords';
import type {Synonyms} from '../vocabulary/searchWords';

/** Longest first, the order in which a pattern must try them. */
export const listOf = (...lists: (Synonyms | undefined)[]) =>
  lists
    .flatMap(list => [
      ...(list?.zh?.split(' ') ?? []),
      ...(list?.en?.split(', ') ?? []),
    ])
    .sort((a, b) => b.length - a.length);

/** Finds the Chinese words anywhere and in either script, and the English ones as whole words. */
export const patternOf = (lists: Synonyms[]) =>
  once(() => {
    const chinese = listOf(...lists.map(({zh}) => ({zh}))).flatMap(word => [
      word,
      fold(word),
    ]);
    const english = listOf(...lists.map(({en}) => ({en})));
    return new RegExp(
      `${chinese.join('|')}|\\b(?:${english.join('|')})\\b`,
      'gi',
    );
  });

const fillers = patternOf([FILLER_WORDS]);
const PARTICLE = /['’]s\b|(?!^)[嗎吗][\s?]*$/gi;
const ENGLISH_ROAD = / (?:([NESW])(?:orth|ast|outh|est|\.)? )?(?:road|rd)\b/i;
const COUNTRY_CODE = /\+\s*(886[\s()-]*0?|88?$)/;
const EXTENSION = /(\d)\s*(#|ext\.?|分機|轉)\s*\d*$/i;
const STREET_SECTION = /[1-9](?=段)/g;

/** Drops what is typed but never stored, and writes numbers as they are stored. */
export function tidy(typed: string): string {
  const text = typed
    .normalize('NFKC')
    .replace(PARTICLE, '')
    .replace(ENGLISH_ROAD, (_, side?: string) =>
      side ? `${'北東南西'['NESW'.indexOf(side.toUpperCase())]}路` : '路',
    )
    .replace(/ street\b/i, '街')
    .replace(COUNTRY_CODE, '0')
    .replace(EXTENSION, '$1')
    .replace(STREET_SECTION, digit => '一二三四五六七八九'[Number(digit) - 1]!);
  return (text && text.replace(fillers(), ' ').trim()) || text.trim();
}

/** Most names are one plain word, which spares a phone the general way thousands of times. */
export const englishKey = (phrase: string) =>
  /^[a-z]+$/i.test(phrase) ? phrase.toLowerCase() : fold(tidy(phrase));
