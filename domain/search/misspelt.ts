import {spell} from '../readings/sounds';
import {COST} from './costs';
import type {OnWord} from './dictionary';
import {isLetter, isWordEdge, type Query} from './query';
import {isKind} from './term';
import {vocabulary} from './vocabulary';

// Shorter words would be spelt by too many names.
const FEWEST_CHARACTERS = 3;
const FEWEST_CONSONANTS = 4;

const consonantsOf = (word: string) =>
  word.replace(/[aeiouyh]/g, '').replace(/(.)\1/g, '$1');

/** Words for kinds of place with a same-sound typo (耳鼻侯科), or with the wrong vowels (pharmcy). */
export function findMisspeltWords(query: Query, onWord: OnWord) {
  const {text} = query;
  const {sounds} = spell(text);
  for (let from = 0; from + FEWEST_CHARACTERS <= text.length; from++) {
    for (const word of vocabulary().chinese(sounds[from]!)) {
      if (
        word.text.length >= FEWEST_CHARACTERS &&
        isKind(word.meaning) &&
        sounds.startsWith(word.sounds, from) &&
        !text.startsWith(word.text, from)
      ) {
        onWord(word.meaning, from, from + word.text.length, COST.misspeltWord);
      }
    }
    if (isLetter(text[from]) && isWordEdge(query, from)) {
      findEnglishWord(query, from, onWord);
    }
  }
}

function findEnglishWord(query: Query, from: number, onWord: OnWord) {
  let to = from + 1;
  while (!isWordEdge(query, to)) {
    to++;
  }
  const typed = query.text.slice(from, to);
  const consonants = consonantsOf(typed);
  const words = vocabulary().english(typed[0]!);
  if (
    consonants.length >= FEWEST_CONSONANTS &&
    !words.some(word => word.text.startsWith(typed))
  ) {
    words
      .filter(word => isKind(word.meaning))
      .filter(word => consonantsOf(word.text) === consonants)
      .forEach(word => onWord(word.meaning, from, to, COST.misspeltWord));
  }
}
