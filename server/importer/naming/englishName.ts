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

/** Synonyms in a row are said once, and specialties in a row become a list. */
function translateAll(words: string[]): string[] {
  const phrases: string[] = [];
  let previous = {word: '', english: ''};
  for (const word of words) {
    const english = translate(word);
    if (!english || english === previous.english) {
      continue;
    }
    const isListed = isSpecialty(previous.word) && isSpecialty(word);
    phrases.push(
      isListed
        ? `${phrases.pop()} and ${english}`.replace(/ and(?=.* and )/g, ',')
        : english,
    );
    previous = {word, english};
  }
  return phrases;
}

/** Public bodies are named after their city and district. */
function splitOffArea(name: string) {
  const area =
    /衛生[所室]|農會|防治所/.test(name) && splitArea(withFormalTai(name));
  if (!area) {
    return {areaWords: [], rest: name};
  }
  const {regionCode, district, rest} = area;
  const region = REGIONS[regionCode].nameEn.replace(/ (City|County)$/, '');
  const town = DISTRICTS[regionCode][district ?? ''] ?? '';
  return {
    areaWords: town.startsWith(region) ? [town] : [region, town],
    rest: rest.replace(/^立/, ''),
  };
}

/** Anxin Dental Clinic for 安心牙醫診所: the proper name in pinyin, the rest translated. */
export function englishName(name: string, type: FacilityType): string {
  const {areaWords, rest} = splitOffArea(name);
  const words = splitWords(
    rest
      .replace(/(?<=^..|^....|中西|藥師|健保)大藥局/, '藥局')
      .replace(/(?<=藥局.+)分?店$/, '分店'),
  );
  if (!words.some(isKind)) {
    words.push(TYPE_WORDS[type]);
  }
  return [...areaWords, ...translateAll(words)].filter(Boolean).join(' ');
}
