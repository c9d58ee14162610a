// A sound is a toneless syllable written as one character, so that a name's sounds line up
// with its folded text. Phone books on devices hold these: the coding must not change.
import {CHARACTER_READINGS} from '../vocabulary/readings';
import {SYLLABLE_LINES} from './characters.generated';
import {foldCharacter, isIdeograph} from './fold';
import {once} from '../once';
import {readingOf} from './readingOf';
import {zhuyinOf} from './zhuyin';

const NO_SOUND = ' ';
const FIRST_SOUND = 0x100;
const ZHUYIN_PARTS = [
  'ㄅㄆㄇㄈㄉㄊㄋㄌㄍㄎㄏㄐㄑㄒㄓㄔㄕㄖㄗㄘㄙ',
  'ㄧㄨㄩ',
  'ㄚㄛㄜㄝㄞㄟㄠㄡㄢㄣㄤㄥㄦ',
].map(symbols => [...symbols]);

/** Reads initial, medial and final as the three digits of a number. */
function encode(zhuyin: string): string {
  const number = ZHUYIN_PARTS.reduce(
    (sum, symbols) =>
      sum * (symbols.length + 1) +
      symbols.findIndex(symbol => zhuyin.includes(symbol)) +
      1,
    0,
  );
  return String.fromCharCode(FIRST_SOUND + number);
}

/** Every syllable, by its pinyin. */
export const syllables = once(() => {
  const all = [SYLLABLE_LINES, ...Object.values(CHARACTER_READINGS)].join(' ');
  return new Map(
    [...new Set(all.match(/[a-z]+/g))].map(pinyin => {
      const zhuyin = zhuyinOf(pinyin);
      return [pinyin, {zhuyin, sound: encode(zhuyin)}];
    }),
  );
});

/** Folded text, and the sound of each of its characters. */
export interface Spelling {
  text: string;
  sounds: string;
}

export function spell(name: string): Spelling {
  const reading = readingOf(name);
  const characters = Array.from(name, foldCharacter);
  const sounds = characters.map(
    (folded, at) =>
      (isIdeograph(folded) && syllables().get(reading[at]!)?.sound) ||
      NO_SOUND.repeat(folded.length),
  );
  return {text: characters.join(''), sounds: sounds.join('')};
}
