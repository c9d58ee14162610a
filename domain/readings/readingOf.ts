import {CHARACTER_READINGS, WORD_READINGS} from '../vocabulary/readings';
import {CHARACTERS_BY_SYLLABLE} from './characters.generated';

const SYLLABLES = Object.entries(CHARACTERS_BY_SYLLABLE);
const known = new Map<string, string[]>();

/** Every reading of one character, the usual one first; none if it is not Chinese. */
export function readingsOfCharacter(character: string): string[] {
  let readings = known.get(character);
  if (!readings) {
    const listed =
      CHARACTER_READINGS[character] ??
      SYLLABLES.find(([, characters]) => characters.includes(character))?.[0];
    if (!listed) {
      return [];
    }
    readings = listed.split(' ');
    known.set(character, readings);
  }
  return readings;
}

/** One toneless pinyin syllable for each character, as read in a name. Anything else is itself. */
export function readingOf(text: string): string[] {
  const characters = [...text];
  const syllables: string[] = [];
  characters.forEach((character, index) => {
    if (index < syllables.length) {
      return;
    }
    const word = WORD_READINGS[character + characters[index + 1]];
    if (word) {
      syllables.push(...word.split(' '));
    } else {
      const plain = character.normalize('NFKC');
      syllables.push(readingsOfCharacter(plain)[0] ?? plain.toLowerCase());
    }
  });
  return syllables;
}
