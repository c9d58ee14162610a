import fc from 'fast-check';
import {fold} from '../../domain/readings/fold';
import {readingOf} from '../../domain/readings/readingOf';
import {spell, syllables} from '../../domain/readings/sounds';
import {zhuyinOf} from '../../domain/readings/zhuyin';
import {
  CHARACTER_READINGS,
  WORD_READINGS,
} from '../../domain/vocabulary/readings';

test.each([
  ['沈曾樂', 'shen zeng le'],
  ['長庚', 'chang geng'],
  ['成長', 'cheng zhang'],
  ['重慶', 'chong qing'],
  ['三重體重', 'san chong ti zhong'],
  ['呂', 'lv'],
  ['Ａb１(𠀋)', 'a b 1 ( 𠀋 )'],
])('%s is read %s', (text, reading) => {
  expect(readingOf(text).join(' ')).toBe(reading);
});

test.each(
  Object.entries({
    zhi: 'ㄓ',
    ri: 'ㄖ',
    er: 'ㄦ',
    yi: 'ㄧ',
    you: 'ㄧㄡ',
    yong: 'ㄩㄥ',
    yuan: 'ㄩㄢ',
    wu: 'ㄨ',
    wei: 'ㄨㄟ',
    jun: 'ㄐㄩㄣ',
    lun: 'ㄌㄨㄣ',
    lv: 'ㄌㄩ',
    liu: 'ㄌㄧㄡ',
    zhong: 'ㄓㄨㄥ',
  }),
)('%s is %s in Zhuyin', (pinyin, zhuyin) => {
  expect(zhuyinOf(pinyin)).toBe(zhuyin);
});

test('no two syllables share a sound', () => {
  const sounds = [...syllables().values()].map(({sound}) => sound);
  expect(sounds.length).toBeGreaterThan(400);
  expect(new Set(sounds).size).toBe(sounds.length);
});

test("a word's reading is one that search accepts for each of its characters", () => {
  for (const [word, reading] of Object.entries(WORD_READINGS)) {
    reading.split(' ').forEach((syllable, at) => {
      expect(
        CHARACTER_READINGS[word[at]]?.split(' ') ?? readingOf(word[at]),
      ).toContain(syllable);
    });
  }
});

test.each([
  ['臺灣', '台湾'],
  ['ＡＢＣ１０１', 'abc 101'],
  ["Dà'ān", 'daan'],
  ['峯羣恒', '峰群恆'],
  ['ㄇㄚˇ˙', 'ㄇㄚ'],
  ['\uf9f4', '林'],
])('%s and %s fold alike', (a, b) => {
  expect(fold(a)).toBe(fold(b));
  expect(fold(a)).not.toBe('');
});

test('any text has one reading for each character, and one sound for each folded one', () => {
  const part = fc.oneof(
    fc.string({unit: 'binary', maxLength: 2}),
    fc.constantFrom(...'三重慶𠀋㈱ﬁ Ａ'),
  );
  fc.assert(
    fc.property(fc.string({unit: part}), text => {
      expect(readingOf(text)).toHaveLength([...text].length);
      expect(spell(text).text).toBe(fold(text));
      expect(spell(text).sounds).toHaveLength(fold(text).length);
    }),
  );
});
