import type {Spelling} from '../readings/sounds';
import {append} from './postings';

/** A set of places: those with any of these values in one of the catalogue's postings. */
export interface Meaning {
  facet:
    | 'type'
    | 'specialty'
    | 'service'
    | 'sign'
    | 'landmark'
    | 'region'
    | 'district'
    | 'street'
    | 'englishWord'
    | 'englishName';
  values: string[];
  cost: number;
  /** Holds only straight after a word for a child. */
  ofChild?: boolean;
}

export type OnWord = (
  meaning: Meaning,
  from: number,
  to: number,
  typingCost: number,
) => void;

/** An English word has no sounds. */
export interface Word extends Spelling {
  meaning: Meaning;
}

/** Gives the words with a first character or sound. */
type Dictionary = (start: string) => Word[];

export function createDictionary(words: Word[]): Dictionary {
  const byStart = new Map<string, Word[]>();
  for (const word of words) {
    append(byStart, word.text.charAt(0), word);
    if (word.sounds) {
      append(byStart, word.sounds.charAt(0), word);
    }
  }
  return start => byStart.get(start) ?? [];
}
