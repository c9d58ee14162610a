// The words that come from the places themselves, rather than from the vocabulary.
import {spell} from '../readings/sounds';
import {COST} from './costs';
import type {Meaning, Word} from './dictionary';
import {englishKey, tidy} from './tidy';

/** 長榮路二段 also answers to 長榮路 and, less surely, to 長榮. */
export function streetWords(street: string): Word[] {
  const {text, sounds} = spell(tidy(street));
  const road = text.replace(/.段$/, '');
  const bare = road.replace(/(路|街|大道)$/, '');
  return [...new Set([text, road, bare])]
    .filter(form => form.length > 1)
    .map(form => ({
      text: form,
      sounds,
      meaning: {
        facet: 'street',
        values: [street],
        cost: form.length < road.length ? COST.streetWithoutEnding : COST.plain,
      },
    }));
}

export const englishWordsIn = (name: string) => name.split(' ');

export function englishNameWords(
  words: string[],
  wholeNames: string[],
): Word[] {
  const as = (facet: Meaning['facet'], cost: number) => (value: string) => ({
    text: englishKey(value),
    sounds: '',
    meaning: {facet, values: [value], cost},
  });
  return [
    ...words.map(as('englishWord', COST.englishNameWord)),
    ...wholeNames.map(as('englishName', COST.plain)),
  ];
}
