import type {Spelling} from '../readings/sounds';
import {append} from './postings';

/** A set of places: those with any of these values in one of the catalogue's postings. */
export interface Meaning {
  facet:
    | 'type'
    | 'specialty'
    | 'service'
    | 'region'
    | 'district'
    | 'street'
    | 'englishWord'
    | 'englishName';
  values: string[];
  cost: number;
}

/** An English word has no sounds. */
export interface Word extends Spelling {
  meaning: Meaning;
}

export const ENGLISH_KEY_LENGTH = 2;

/** Gives the Chinese words with a first character or sound, or the English ones with two first letters. */
export type Dictionary = (start: string) => Word[];

export function createDictionary(words: Word[]): Dictionary {
  const byStart = new Map<string, Word[]>();
  for (const word of words) {
    if (word.sounds) {
      append(byStart, word.text[0]!, word);
      append(byStart, word.sounds[0]!, word);
    } else if (word.text.length >= ENGLISH_KEY_LENGTH) {
      append(byStart, word.text.slice(0, ENGLISH_KEY_LENGTH), word);
    }
  }
  return start => byStart.get(start) ?? [];
}
