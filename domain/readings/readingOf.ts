import {CHARACTER_READINGS, WORD_READINGS} from '../vocabulary/readings';
import {SYLLABLE_LINES} from './characters.generated';

function lookUp(character: string): string | undefined {
  const at = character > 'z' ? SYLLABLE_LINES.indexOf(character) : -1;
  if (at < 0) {
    return undefined;
  }
  const line = SYLLABLE_LINES.lastIndexOf('\n', at) + 1;
  return SYLLABLE_LINES.slice(line, SYLLABLE_LINES.indexOf(' ', line));
}

const known = new Map<string, string>();

function usualReading(character: string): string {
  let reading = known.get(character);
  if (!reading) {
    const plain = character.normalize('NFKC');
    reading = CHARACTER_READINGS[plain]?.split(' ')[0] ?? lookUp(plain);
    if (!reading) {
      return plain.toLowerCase();
    }
    known.set(character, reading);
  }
  return reading;
}

const WORDS = new Map(Object.entries(WORD_READINGS));

/** One toneless pinyin syllable (ü is `v`) for each character, as read in a name. Anything else is itself. */
export function readingOf(text: string): string[] {
  const characters = [...text];
  const syllables = characters.map(usualReading);
  characters.forEach((character, index) => {
    const word = WORDS.get(character + (characters[index + 1] ?? ''));
    if (word) {
      syllables.splice(index, 2, ...word.split(' '));
    }
  });
  return syllables;
}
