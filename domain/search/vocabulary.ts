import {fold} from '../readings/fold';
import {once} from '../once';
import {spell} from '../readings/sounds';
import {REGION_CODES, REGIONS} from '../regions';
import {DISTRICTS} from '../vocabulary/districts';
import {CHILD_COMPLAINTS} from '../vocabulary/phraseWords';
import {
  DISTRICT_WORDS,
  LANDMARKS,
  REGION_WORDS,
} from '../vocabulary/placeWords';
import {
  EMERGENCY_WORDS,
  GENERAL_PRACTICE,
  SIGN_WORDS,
  SPECIALTY_WORDS,
  TYPE_WORDS,
  type Synonyms,
} from '../vocabulary/searchWords';
import {SPECIALTIES} from '../vocabulary/specialties';
import {COST} from './costs';
import {createDictionary, type Meaning, type Word} from './dictionary';
import {englishKey, listOf} from './tidy';

const SPECIALTY_LIST = Object.entries(SPECIALTIES);

// Later entries win, so a specialty keeps its own names.
const specialtyByWord = once(
  () =>
    new Map([
      ...Object.entries(SPECIALTY_WORDS)
        .reverse()
        .flatMap(([name, words]) =>
          listOf(...andPlurals(words)).map(word => [fold(word), name] as const),
        ),
      ...SPECIALTY_LIST.flatMap(([name, {label = name, nameEn}]) =>
        [name, label, nameEn].map(word => [fold(word), name] as const),
      ),
    ]),
);

/** A specialty, given by any word for it, with those that are part of it. */
export function specialtiesUnder(given: string): string[] {
  const specialty = specialtyByWord().get(fold(given)) ?? given;
  const parts = SPECIALTY_LIST.filter(([, {partOf}]) => partOf === specialty);
  return [specialty, ...parts.map(([name]) => name)];
}

function wordsFor(
  facet: Meaning['facet'],
  values: string[],
  lists: (Synonyms | undefined)[],
  cost = COST.plain,
): Word[] {
  const meaning = {facet, values, cost};
  const chinese = lists.flatMap(list => list?.zh?.split(' ') ?? []);
  const english = lists.flatMap(list => list?.en?.split(', ') ?? []);
  return [
    ...chinese.map(word => ({...spell(word), meaning})),
    ...english.map(word => ({text: englishKey(word), sounds: '', meaning})),
  ].filter(word => word.text.length > 1);
}

const andPlurals = (words?: Synonyms) => [
  words,
  {
    en: words?.en?.replace(/(\w)(?=,|$)/g, last =>
      last === 'y' ? 'ies' : `${last}s`,
    ),
  },
];

function kindWords(): Word[] {
  const specialties = SPECIALTY_LIST.flatMap(
    ([name, {label, nameEn, partOf}]) => {
      const lists = [
        {zh: name, en: nameEn.replace(',', '')},
        {zh: label},
        ...andPlurals(SPECIALTY_WORDS[name]),
      ];
      const {specialty, standsInFor} = GENERAL_PRACTICE;
      const standIn = standsInFor.includes(name) ? specialty : partOf;
      return [
        ...wordsFor('specialty', specialtiesUnder(name), lists),
        ...(standIn
          ? wordsFor('specialty', [standIn], lists, COST.generalPractice)
          : []),
      ];
    },
  );
  const ofChildren = Object.entries(CHILD_COMPLAINTS)
    .flatMap(([name, words]) =>
      wordsFor('specialty', specialtiesUnder(name), [words]),
    )
    .map(word => ({...word, meaning: {...word.meaning, ofChild: true}}));
  const types = Object.entries(TYPE_WORDS).flatMap(([type, words]) =>
    wordsFor('type', [type], andPlurals(words)),
  );
  return [
    ...types,
    ...specialties,
    ...ofChildren,
    ...Object.entries(SIGN_WORDS).flatMap(([sign, words]) =>
      wordsFor('sign', [fold(sign)], [words]),
    ),
    ...wordsFor('service', ['emergency'], [EMERGENCY_WORDS]),
  ];
}

const withAndWithoutEnding = (zh: string, en: string) => [
  {zh, en},
  {zh: zh.slice(0, -1), en: en.replace(/ \w+$/, '')},
];

const placeWords = (): Word[] =>
  REGION_CODES.flatMap(code => [
    ...wordsFor(
      'region',
      [code],
      [
        ...withAndWithoutEnding(REGIONS[code].name, REGIONS[code].nameEn),
        REGION_WORDS[code],
      ],
    ),
    ...Object.entries(DISTRICTS[code]).flatMap(([name, nameEn]) =>
      wordsFor(
        'district',
        [name],
        [...withAndWithoutEnding(name, nameEn), DISTRICT_WORDS[name]],
      ),
    ),
  ]);

const landmarkWords = () =>
  Object.entries(LANDMARKS).flatMap(([name, words]) =>
    wordsFor('landmark', [name], [{zh: name}, words]),
  );

/** The words for types, specialties and places. */
export const vocabulary = once(() => {
  const words = [...kindWords(), ...placeWords(), ...landmarkWords()];
  return {
    chinese: createDictionary(words.filter(word => word.sounds)),
    english: createDictionary(words.filter(word => !word.sounds)),
  };
});
