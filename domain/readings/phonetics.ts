import {CHARACTER_READINGS} from '../vocabulary/readings';
import {foldCharacter} from './fold';
import {once} from '../once';
import {readingOf} from './readingOf';
import {syllables} from './sounds';

/** Stands for any of these folded characters, and any character with one of these sounds. */
export interface Choice {
  characters: string;
  sounds: string;
}

const severalReadings = once(
  () =>
    new Map(
      Object.entries(CHARACTER_READINGS).map(([character, readings]) => [
        foldCharacter(character),
        readings.split(' '),
      ]),
    ),
);

function widen(choices: Map<string, Choice>, typed: string, more: Choice) {
  const {characters = '', sounds = ''} = choices.get(typed) ?? {};
  choices.set(typed, {
    characters: characters + more.characters,
    sounds: sounds + more.sounds,
  });
}

/** What pinyin or Zhuyin can stand for: as a whole syllable, and as the start of one. */
export const phonetics = once(() => {
  const alsoRead = new Map<string, Choice>();
  severalReadings().forEach((readings, characters) =>
    readings.forEach(read => widen(alsoRead, read, {characters, sounds: ''})),
  );

  const whole = new Map<string, Choice>();
  const begun = new Map<string, Choice>();
  syllables().forEach(({zhuyin, sound}, pinyin) => {
    const choice = {characters: '', ...alsoRead.get(pinyin), sounds: sound};
    const forms = ['v', 'u', 'yu'].map(umlaut => pinyin.replace('v', umlaut));
    for (const form of new Set([zhuyin, ...forms])) {
      widen(whole, form, choice);
      for (let length = 1; length <= form.length; length++) {
        widen(begun, form.slice(0, length), choice);
      }
    }
  });
  return {whole, begun};
});

/** The characters that an input method offers beside this folded one. */
export function homophonesOf(character: string): Choice[] {
  const readings = severalReadings().get(character) ?? readingOf(character);
  return readings.flatMap(pinyin => {
    const zhuyin = syllables().get(pinyin)?.zhuyin;
    return (zhuyin && phonetics().whole.get(zhuyin)) || [];
  });
}
