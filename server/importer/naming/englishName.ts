import type {FacilityType} from '../../../domain/contract/facility';
import {REGIONS} from '../../../domain/regions';
import {DISTRICTS} from '../../../domain/vocabulary/districts';
import {splitArea} from '../address';
import {withFormalTai} from '../tidyAddress';
import {KIND_WORDS, OTHER_WORDS, SPECIALTY_WORDS} from './glossary';
import {romanise} from './romanise';

const GLOSSARY = new Map(
  Object.entries({...OTHER_WORDS, ...SPECIALTY_WORDS, ...KIND_WORDS}),
);
const LONGEST_WORD = Math.max(...[...GLOSSARY.keys()].map(word => word.length));

const TYPE_WORDS = {clinic: '診所', pharmacy: '藥局', hospital: '醫院'};

const isKind = (word: string) => Object.hasOwn(KIND_WORDS, word);
const isSpecialty = (word: string) => Object.hasOwn(SPECIALTY_WORDS, word);

function wordEndingAt(name: string, end: number): string | undefined {
  for (let start = Math.max(0, end - LONGEST_WORD); start < end; start++) {
    if (GLOSSARY.has(name.slice(start, end))) {
      return name.slice(start, end);
    }
  }
  return undefined;
}

/** Glossary words and the proper names between them. From the end, so that 台中醫院 holds no 中醫. */
function splitWords(name: string): string[] {
  for (let end = name.length; end > 0; end--) {
    const word = wordEndingAt(name, end);
    if (word) {
      return [
        ...splitWords(name.slice(0, end - word.length)),
        word,
        name.slice(end),
      ];
    }
  }
  return [name];
}

const translate = (word: string) =>
  GLOSSARY.get(word) ??
  (word.match(/[\p{Script=Han}ㄦ]+|[\p{Script=Latin}\d]+/gu) ?? [])
    .map(run => (/^[\p{Script=Latin}\d]/u.test(run) ? run : romanise(run)))
    .join(' ');

/** Public bodies are named after their city and district. */
function splitOffArea(name: string) {
  const area =
    /衛生[所室]|農會|防治所/.test(name) && splitArea(withFormalTai(name));
  if (!area) {
    return {areaWords: [], rest: name};
  }
  const {regionCode, district, rest} = area;
  return {
    areaWords: [
      REGIONS[regionCode].nameEn.replace(/ (City|County)$/, ''),
      DISTRICTS[regionCode][district ?? ''],
    ],
    rest: rest.replace(/^立/, ''),
  };
}

/** Anxin Dental Clinic for 安心牙醫診所: the proper name in pinyin, the rest translated. */
export function englishName(name: string, type: FacilityType): string {
  const {areaWords, rest} = splitOffArea(name);
  const words = splitWords(
    rest
      .replace(/(?<=^..|中西|藥師|健保)大藥局/, '藥局')
      .replace(/(?<=藥局.+)分?店$/, '分店'),
  );
  if (!words.some(isKind)) {
    words.push(TYPE_WORDS[type]);
  }
  const phrases = words
    .map(word => ({word, english: translate(word)}))
    .filter(({english}) => english)
    .map(({word, english}, at, all) => {
      const before = all[at - 1];
      if (!before || !GLOSSARY.has(word)) {
        return english;
      }
      if (before.english === english) {
        return '';
      }
      return isSpecialty(before.word) && isSpecialty(word)
        ? `and ${english}`
        : english;
    });
  return [...areaWords, ...phrases].filter(Boolean).join(' ');
}
